import * as valibot from 'valibot';

import * as structures from '@/structures';

/** Starts the stores afresh on the given storage and ads, as a relaunch of the app does. */
export async function launchStore(storage, adProvider = null) {
  jest.resetModules();
  jest.doMock('@/services/storage/backend', () => ({ storage }));
  jest.doMock('@/services/ads/plugged', () => ({ adProvider }));
  // These hold no state, and loading them again would take most of a test's time.
  jest.doMock('@/structures', () => structures);
  jest.doMock('valibot', () => valibot);

  const modules = [
    'ads',
    'edits',
    'form',
    'perform',
    'playback',
    'session',
    'settings',
    'toast',
    'workspaces',
  ];
  const app = Object.assign({}, ...modules.map((name) => jest.requireActual(`@/store/${name}`)));
  await app.loadSavedData();
  return { ...app, payloadOf: (kind) => structures.structureOf(kind).encode(app.workspaceOf(kind).state) };
}

/** Lets every promise that can settle do so. */
export const settle = () => new Promise(jest.requireActual('node:timers').setImmediate);
