import { useMemo } from 'react';

import type { Size } from '@/animation/geometry';
import type { Scene } from '@/animation/scene';
import { buildTimeline, type Timeline } from '@/animation/timeline';
import { useTranslator } from '@/i18n/useTranslator';
import { usePlayback } from '@/store/playback';
import type { Snapshot } from '@/structures/core/structure';
import { layOutAll } from '@/structures/layout/layOutAll';

import { useVisualizer, useWorkspace } from '../context';

interface LaidOutReel {
  snapshots: Snapshot[];
  scenes: Scene[];
  timeline: Timeline;
}

/** The current reel laid out for a canvas. With none, a still of the saved state. */
export function useReel(viewport: Size): LaidOutReel {
  const { structure } = useVisualizer();
  const { plain } = useTranslator();
  const reel = usePlayback((playback) => playback.reel);
  const saved = useWorkspace(({ state }) => (reel ? null : state));

  return useMemo(() => {
    const still = { state: saved, tones: {} };
    const snapshots = reel?.snapshots ?? [still, still];
    const scenes = layOutAll(structure, snapshots, { viewport, translate: plain });
    return { snapshots, scenes, timeline: buildTimeline(scenes, viewport) };
  }, [structure, reel, saved, viewport, plain]);
}
