import type { ComponentType } from 'react';

/** The slot is this high and at least 320 dp wide: the standard phone banner. */
export const BANNER_HEIGHT = 50;

export interface BannerProps {
  /** For a network whose view finds out only once it is mounted that it has no ad. */
  onError: () => void;
}

interface FullScreenAd {
  /** Resolves as soon as the ad is on screen, and rejects if it could not be shown. */
  show(): Promise<void>;
}

/** What an ad network must supply. Either load may be slow, reject, throw or never answer. */
export interface AdProvider {
  loadBanner(): Promise<ComponentType<BannerProps>>;
  loadInterstitial(): Promise<FullScreenAd>;
  /** Mounted above the whole app, for a provider that draws its full-screen ad with React. */
  Overlay?: ComponentType;
}
