import { create } from 'zustand';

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

export const usePlace = create<Place>(() => ({ screen: 'Home' }));

export function changePlace(to: Place): void {
  const from = usePlace.getState();
  // In a browser, closing a sheet is a navigation too.
  if (to.screen === from.screen && to.kind === from.kind) return;
  usePlace.setState(to, true);
  const isHomecoming = from.screen === 'Visualizer' && to.screen === 'Home' && !isBusy();
  if (to.kind !== from.kind) closePlayback();
  else if (to.screen !== 'Visualizer') pause();
  if (from.screen === 'Visualizer') withdrawUndoOffer();
  noteArrival(isHomecoming);
}
