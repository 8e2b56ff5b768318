import dayjs from 'dayjs';
import pTimeout from 'p-timeout';
import type { ComponentType } from 'react';

import type { AdProvider, BannerProps } from './adProvider';

const INTERSTITIAL_GAP_MINUTES = 5;
const INTERSTITIAL_TIMEOUT_MS = 1000;
const BANNER_TIMEOUT_MS = 10_000;

/** The only way to an ad. While an animation plays it refuses every load and show. */
export interface AdGate {
  showBanner(): Promise<void>;
  hideBanner(): void;
  /** Resolves to whether an ad was shown. */
  maybeShowInterstitial(now: Date): Promise<boolean>;
  isAnimating(): boolean;
}

export interface BannerState {
  /** While there is an ad its space is kept, even if it is hidden. */
  Banner: ComponentType<BannerProps> | null;
  isVisible: boolean;
}

/** What the gate needs from the rest of the app. */
export interface AdHost {
  isAnimating(): boolean;
  /** Names the current stay on Home if it began by leaving a Visualizer, and is null otherwise. */
  homecoming(): number | null;
  lastInterstitialAt(): string | null;
  setLastInterstitialAt(time: string): void;
  banner(): BannerState;
  setBanner(state: Partial<BannerState>): void;
}

/** Turns every way that a provider can fail into null. */
async function attempt<T>(load: () => Promise<T>, milliseconds: number): Promise<T | null> {
  try {
    return await pTimeout(load(), { milliseconds });
  } catch {
    return null;
  }
}

export function createAdGate(provider: AdProvider | null, host: AdHost): AdGate {
  let isBannerWanted = false;
  let isLoadingBanner = false;
  let isBusyWithInterstitial = false;

  function isInterstitialDue(now: Date): boolean {
    const last = host.lastInterstitialAt();
    if (last === null) return true;
    // After the clock is set back, the wait starts again instead of lasting until it catches up.
    if (dayjs(last).isAfter(now)) host.setLastInterstitialAt(now.toISOString());
    return dayjs(now).diff(last, 'minute') >= INTERSTITIAL_GAP_MINUTES;
  }

  return {
    isAnimating: host.isAnimating,

    async showBanner() {
      if (!provider || host.isAnimating()) return;
      isBannerWanted = true;
      if (isLoadingBanner) return;

      isLoadingBanner = true;
      const Banner = host.banner().Banner ?? (await attempt(() => provider.loadBanner(), BANNER_TIMEOUT_MS));
      isLoadingBanner = false;
      if (Banner && isBannerWanted && !host.isAnimating()) host.setBanner({ Banner, isVisible: true });
    },

    hideBanner() {
      isBannerWanted = false;
      if (host.banner().isVisible) host.setBanner({ isVisible: false });
    },

    async maybeShowInterstitial(now) {
      const stay = host.homecoming();
      const isAllowed = (): boolean => stay !== null && host.homecoming() === stay && !host.isAnimating();
      if (!provider || isBusyWithInterstitial || !isAllowed() || !isInterstitialDue(now)) return false;

      isBusyWithInterstitial = true;
      const ad = await attempt(() => provider.loadInterstitial(), INTERSTITIAL_TIMEOUT_MS);
      const wasShown = ad !== null && isAllowed() && (await attempt(() => ad.show(), Infinity)) !== null;
      isBusyWithInterstitial = false;
      if (wasShown) host.setLastInterstitialAt(now.toISOString());
      return wasShown;
    },
  };
}
