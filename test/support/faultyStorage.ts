/** Storage whose writes work, fail or wait to be released, as its `mode` says. */
export function faultyStorage(entries = {}) {
  const disk = new Map(Object.entries(entries));
  const storage = {
    disk,
    mode: 'working',
    waiting: [],
    failedKeys: new Set(),
    getItem: async (key) => disk.get(key) ?? null,
    setItem: (key, value) => write(key, () => disk.set(key, value)),
    removeItem: (key) => write(key, () => disk.delete(key)),
    json: (key) => JSON.parse(disk.get(key) ?? 'null'),
  };

  async function write(key, land) {
    if (storage.mode === 'slow') await new Promise((release) => storage.waiting.push(release));
    if (storage.mode === 'failing') {
      storage.failedKeys.add(key);
      throw new Error('The disk is full');
    }
    storage.failedKeys.delete(key);
    land();
  }

  return storage;
}
