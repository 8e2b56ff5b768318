import AsyncStorage from '@react-native-async-storage/async-storage';

import type { KeyValueStorage } from './keyValueStorage';

/** The `NODORI_STORAGE` build setting replaces this file. */
export const storage: KeyValueStorage = AsyncStorage;
