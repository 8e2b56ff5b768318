import { createContext, use } from 'react';
import type { SharedValue } from 'react-native-reanimated';

import { useTranslator } from '@/i18n/useTranslator';
import { isBusy, pointAtSkip, usePlayback } from '@/store/playback';
import { useWorkspaces, type Workspace } from '@/store/workspaces';
import type { RegisteredStructure } from '@/structures';
import type { StructureTexts } from '@/structures/core/structure';

interface Visualizer {
  structure: RegisteredStructure;
  /** How far the reel has played, in steps. The clock and the scrubber move it; the canvas draws it. */
  progress: SharedValue<number>;
}

export const VisualizerContext = createContext<Visualizer | null>(null);

export function useVisualizer(): Visualizer {
  const visualizer = use(VisualizerContext);
  if (!visualizer) throw new Error('This part belongs inside the Visualizer');
  return visualizer;
}

export function useStructureTexts(): StructureTexts {
  return useVisualizer().structure.texts[useTranslator().locale];
}

export function useWorkspace<T>(select: (workspace: Workspace) => T): T {
  const { kind } = useVisualizer().structure;
  return useWorkspaces((workspaces) => select(workspaces[kind]));
}

/** The state at the step on screen, which lags the saved one until the animation ends. */
export function useShownState(): unknown {
  const saved = useWorkspace(({ state }) => state);
  return usePlayback(({ reel, position }) => reel?.snapshots[position].state) ?? saved;
}

/** Props for a control that is locked from an operation's first step until its last one ends. */
export function usePlaybackLock(): { isDisabled: boolean; onDisabledPress: () => void } {
  return { isDisabled: usePlayback(isBusy), onDisabledPress: pointAtSkip };
}
