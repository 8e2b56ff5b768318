import type { RefObject } from 'react';
import type { View } from 'react-native';

/** Actions by the name of a key, as `KeyboardEvent.key` gives it. */
export type KeyMap = Partial<Record<string, () => void>>;

/** React Native has no key events outside text fields, so on a phone a keyboard works through focus alone. */
export function useKeys(_keys: KeyMap, _within?: RefObject<View | null>): void {}
