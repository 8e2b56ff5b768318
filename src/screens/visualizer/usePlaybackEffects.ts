import { useIsFocused } from '@react-navigation/native';
import { useEffect, type RefObject } from 'react';
import { AppState, Keyboard, type ScrollView } from 'react-native';

import { useKeys } from '@/platform/useKeys';
import { tapLightly } from '@/services/haptics';
import { pause, rewind, skip, stepBy, togglePlay, usePlayback } from '@/store/playback';

const SHORTCUTS = {
  ' ': togglePlay,
  ArrowLeft: (): void => stepBy(-1),
  ArrowRight: (): void => stepBy(1),
  Home: rewind,
  End: skip,
};

/** Connects playback to the device: its keys, its keyboard, its haptics, and going to the background. */
export function usePlaybackEffects(isKeyboardUp: boolean, page: RefObject<ScrollView | null>): void {
  useKeys(useIsFocused() ? SHORTCUTS : {});

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => state !== 'active' && pause());
    return () => subscription.remove();
  }, []);

  useEffect(
    () =>
      usePlayback.subscribe((now, before) => {
        const refusal = now.notice === before.notice ? undefined : now.notice?.reason;
        const hasResult = now.reel !== null && before.heldEntries > 0 && now.heldEntries === 0;
        if (refusal || hasResult) tapLightly();
        // With large text the drawing may have been scrolled away to reach the buttons.
        if (now.take !== before.take) page.current?.scrollTo({ y: 0, animated: false });
        // After bad input the keyboard stays, for the correction.
        if (isKeyboardUp && (now.take !== before.take || (refusal && refusal !== 'input')))
          Keyboard.dismiss();
      }),
    [isKeyboardUp, page],
  );
}
