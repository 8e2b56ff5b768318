import type { ReactNode } from 'react';
import { create } from 'zustand';

import type { AdProvider } from '@/services/ads/adProvider';

import { SampleBanner } from './SampleBanner';
import { SampleInterstitial } from './SampleInterstitial';

const useIsShowing = create(() => false);

function Overlay(): ReactNode {
  return useIsShowing() && <SampleInterstitial onClose={() => useIsShowing.setState(false)} />;
}

/** What `npm start` and `npm run build:preview` plug in. It makes no request. */
export const adProvider: AdProvider = {
  loadBanner: async () => SampleBanner,
  loadInterstitial: async () => ({ show: async () => useIsShowing.setState(true) }),
  Overlay,
};
