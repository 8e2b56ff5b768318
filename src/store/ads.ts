import { create } from 'zustand';

import { createAdGate, type BannerState } from '@/services/ads/adGate';
import { adProvider } from '@/services/ads/plugged';

import { isBusy, usePlayback } from './playback';
import { changeSettings, useSettings } from './settings';

export const useBanner = create<BannerState>(() => ({ Banner: null, isVisible: false }));

/** Collapses the space of a banner that failed. One that is hidden keeps it, so nothing jumps mid-animation. */
export function dropBanner(): void {
  if (!isBusy()) useBanner.setState({ Banner: null, isVisible: false });
}

let homecomings = 0;
let isBackHome = false;

export const adGate = createAdGate(adProvider, {
  isAnimating: () => isBusy(),
  homecoming: () => (isBackHome ? homecomings : null),
  lastInterstitialAt: () => useSettings.getState().lastInterstitialAt,
  setLastInterstitialAt: (lastInterstitialAt) => changeSettings({ lastInterstitialAt }),
  banner: useBanner.getState,
  setBanner: useBanner.setState,
});

// In the same update that starts an animation, so that not one frame shows both.
usePlayback.subscribe((playback) => {
  if (isBusy(playback)) adGate.hideBanner();
});

/** Call on every change of screen. Only a return to Home from a Visualizer at rest may bring an ad. */
export function noteArrival(isHomecoming: boolean): void {
  isBackHome = isHomecoming;
  homecomings++;
  void adGate.maybeShowInterstitial(new Date());
}
