import { cancelAnimation, Easing, ReduceMotion, withTiming, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { MOVE_MS } from '@/animation/diff';
import { holdMs } from '@/store/pacing';
import { advance, speedOf, type Playback } from '@/store/playback';

/** One frame's worth of a step, so that the first frame after a tap has already moved. */
const HEAD_START = 16 / MOVE_MS;

export interface PlaybackClock {
  follow(playback: Playback): void;
  stop(): void;
}

/**
 * Moves `progress` to the store's position, waits while the sentence is read, then asks the store
 * to go on. Nothing runs during a hold or at rest.
 */
export function createClock(progress: SharedValue<number>): PlaybackClock {
  let before: Playback | undefined;
  let order = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;
  /** What is left of the current hold, at 1×. */
  let holdLeft: (() => number) | undefined;

  function hold(milliseconds: number, speed: number): void {
    const since = Date.now();
    holdLeft = () => milliseconds - (Date.now() - since) * speed;
    timer = setTimeout(advance, milliseconds / speed);
  }

  function obey(playback: Playback): void {
    const { reel, status, position, approach, take } = playback;
    const speed = speedOf(playback);
    const isNewTake = before !== undefined && take !== before.take;
    const isSameStep = !isNewTake && before?.position === position;

    const thisOrder = ++order;
    const unfinishedHold = isSameStep ? (holdLeft?.() ?? 0) : 0;
    holdLeft = undefined;
    clearTimeout(timer);
    cancelAnimation(progress);
    if (approach === 'freeze') return;
    if (approach === 'jump') return progress.set(position);

    if (isNewTake) progress.set(HEAD_START);
    const distance = Math.abs(position - (isNewTake ? HEAD_START : progress.get()));
    if (distance === 0) return hold(unfinishedHold, speed);

    // The UI thread's word can arrive after a newer order has been given.
    const arrive = (): void => {
      if (thisOrder === order) hold(status === 'playing' ? holdMs(reel?.steps ?? [], position) : 0, speed);
    };
    const timing = {
      duration: (Math.min(1, distance) * MOVE_MS) / speed,
      easing: Easing.linear,
      reduceMotion: ReduceMotion.Never,
    };
    progress.set(withTiming(position, timing, (isFinished) => isFinished && scheduleOnRN(arrive)));
  }

  function stop(): void {
    order++;
    before = undefined;
    clearTimeout(timer);
  }

  return {
    stop,
    follow(playback) {
      obey(playback);
      before = playback;
    },
  };
}
