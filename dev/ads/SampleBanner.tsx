import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import companion from '@/constants/companion.json';
import { useTranslator } from '@/i18n/useTranslator';
import { radius } from '@/theme/tokens';
import { themedStyles } from '@/theme/useTheme';

import { AD_COPY } from './copy';
import { SortingBars } from './SortingBars';

/** Like a real banner, it is a fixed picture that does not grow with the text size. */
export function SampleBanner(): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.banner}>
      <SortingBars height={26} />
      <View>
        <AppText weight="bold" script="en" allowFontScaling={false} style={styles.name}>
          {companion.name}
        </AppText>
        <AppText color="textSecond" allowFontScaling={false} style={styles.pitch}>
          {AD_COPY[useTranslator().locale].pitch}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  banner: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 14,
    borderRadius: radius.md,
    backgroundColor: colors.tile,
  },
  name: { fontSize: 14, lineHeight: 19 },
  pitch: { fontSize: 12, lineHeight: 17 },
}));
