import { useEffect, useLayoutEffect, useMemo } from 'react';

import { usePlayback } from '@/store/playback';

import { useVisualizer } from '../context';
import { createClock } from './createClock';

/** Runs the clock from React's commit, so that progress restarts together with the timeline that it belongs to. */
export function Clock(): null {
  const { progress } = useVisualizer();
  const playback = usePlayback();
  const clock = useMemo(() => createClock(progress), [progress]);
  useLayoutEffect(() => clock.follow(playback), [clock, playback]);
  useEffect(() => clock.stop, [clock]);
  return null;
}
