import { View } from 'react-native';

import type { AdProvider } from '@/services/ads/adProvider';

const EmptyBox = () => <View testID="ad-stand-in" style={{ flex: 1 }} />;

export const adProvider: AdProvider = {
  loadBanner: async () => EmptyBox,
  loadInterstitial: async () => ({ show: async () => {} }),
};
