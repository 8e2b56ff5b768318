import type { StructureKind } from '@/structures';

import { noteArrival } from './ads';
import { resetForms } from './form';
import { closePlayback, isBusy, pause } from './playback';
import { loadSettings } from './settings';
import { withdrawUndoOffer } from './toast';
import { loadWorkspaces } from './workspaces';

/** A screen, and the structure that it is about. */
export interface Place {
  screen: string;
  kind?: StructureKind;
}

/** No screen is shown until this resolves, so nothing can be written over unread data. */
export async function loadSavedData(): Promise<void> {
  await Promise.all([loadSettings(), loadWorkspaces()]);
  resetForms();
}

export function changePlace(from: Place, to: Place): void {
  const isHomecoming = from.screen === 'Visualizer' && to.screen === 'Home' && !isBusy();
  if (to.kind !== from.kind) {
    closePlayback();
    withdrawUndoOffer();
  } else if (to.screen !== 'Visualizer') {
    pause();
  }
  noteArrival(isHomecoming);
}
