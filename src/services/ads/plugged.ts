import type { AdProvider } from './adProvider';

/** No ads, until the `NODORI_ADS` build setting replaces this file. */
export const adProvider: AdProvider | null = null;
