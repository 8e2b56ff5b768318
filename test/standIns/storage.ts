import type { KeyValueStorage } from '@/services/storage/keyValueStorage';

export const stored = new Map<string, string>();

export const storage: KeyValueStorage = {
  getItem: async (key) => stored.get(key) ?? null,
  setItem: async (key, value) => void stored.set(key, value),
  removeItem: async (key) => void stored.delete(key),
};
