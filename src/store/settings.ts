import { create } from 'zustand';

import { decodeSettings, encodeSettings, SETTINGS_KEY, type Settings } from '@/services/storage/records';

import { archive } from './archive';

export const useSettings = create<Settings>(() => decodeSettings({}));

export async function loadSettings(): Promise<void> {
  const reading = await archive.read(SETTINGS_KEY);
  useSettings.setState(decodeSettings(reading.status === 'found' ? reading.json : {}));
}

export function changeSettings(changes: Partial<Settings>): void {
  useSettings.setState(changes);
  archive.write({ [SETTINGS_KEY]: encodeSettings(useSettings.getState()) });
}
