import { createContext, use } from 'react';

import type { Locale } from './message';
import { translators, type Translator } from './translator';

export const ActiveLocale = createContext<Locale>('en');

export const useTranslator = (): Translator => translators[use(ActiveLocale)];
