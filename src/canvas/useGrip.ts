import { useLayoutEffect, useRef } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';

import type { Grip } from '@/animation/sampleTransition';
import type { Timeline } from '@/animation/timeline';

interface GripControl {
  grip: SharedValue<Grip | null>;
  /** Keeps a dropped shape in place through the next timeline, in which the others make room for it. */
  holdThroughNext: (dropped: Grip) => void;
}

/** The shape being dragged, which is let go when the timeline changes. */
export function useGrip(timeline: Timeline): GripControl {
  const grip = useSharedValue<Grip | null>(null);
  const held = useRef<Grip | null>(null);
  useLayoutEffect(() => {
    grip.set(held.current);
    held.current = null;
  }, [grip, timeline]);

  return {
    grip,
    holdThroughNext(dropped) {
      held.current = dropped;
    },
  };
}
