import pTimeout from 'p-timeout';

import type { KeyValueStorage } from './keyValueStorage';

const READ_TIMEOUT_MS = 8000;
/** Well above the longest log that the app can write. */
const LONGEST_VALUE = 1_000_000;

type Reading = { status: 'missing' } | { status: 'unreadable' } | { status: 'found'; json: unknown };

/** JSON storage that never throws, and whose writes to a key land in order. */
export interface Archive {
  read(key: string): Promise<Reading>;
  /** Null removes the key. Every write also retries those that failed before it. */
  write(changes: Record<string, object | null>): void;
}

export function createArchive(storage: KeyValueStorage, onWriteFailed: () => void): Archive {
  /** The newest unsaved value of each key. Older ones are never written. */
  const unsaved = new Map<string, string | null>();
  const writing = new Set<string>();

  async function save(key: string, value: string | null): Promise<void> {
    writing.add(key);
    let isSaved = true;
    try {
      await (value === null ? storage.removeItem(key) : storage.setItem(key, value));
    } catch {
      isSaved = false;
    }
    writing.delete(key);

    const newest = unsaved.get(key);
    if (newest !== undefined && newest !== value) await save(key, newest);
    else if (isSaved) unsaved.delete(key);
    else onWriteFailed();
  }

  return {
    async read(key) {
      try {
        const text = await pTimeout(storage.getItem(key), { milliseconds: READ_TIMEOUT_MS });
        if (text === null) return { status: 'missing' };
        return text.length > LONGEST_VALUE
          ? { status: 'unreadable' }
          : { status: 'found', json: JSON.parse(text) };
      } catch {
        return { status: 'unreadable' };
      }
    },

    write(changes) {
      for (const [key, json] of Object.entries(changes)) unsaved.set(key, json && JSON.stringify(json));
      for (const [key, value] of [...unsaved]) {
        if (!writing.has(key)) void save(key, value);
      }
    },
  };
}
