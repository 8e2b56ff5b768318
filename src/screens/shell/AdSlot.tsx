import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/AppText';
import { useTranslator } from '@/i18n/useTranslator';
import { BANNER_HEIGHT } from '@/services/ads/adProvider';
import { adGate, dropBanner, useBanner } from '@/store/ads';
import { isBusy, usePlayback } from '@/store/playback';
import { radius, space } from '@/theme/tokens';
import { themedStyles } from '@/theme/useTheme';

export const AD_SLOT_HEIGHT = BANNER_HEIGHT + 10;

/** The foot of a screen: the banner if there is one, and the space that the home bar needs. */
export function AdSlot({ isUnderSheet }: { isUnderSheet?: boolean }): ReactNode {
  const styles = useStyles();
  const { t } = useTranslator();
  const { bottom } = useSafeAreaInsets();
  const { Banner, isVisible } = useBanner();
  const isFocused = useIsFocused();
  const isWanted = !usePlayback(isBusy) && isFocused;

  useEffect(() => {
    if (!isWanted) return undefined;
    void adGate.showBanner();
    return adGate.hideBanner;
  }, [isWanted]);

  if (!Banner) return <View style={[{ height: bottom }, isUnderSheet && styles.sheet]} />;
  return (
    <View testID="ad-slot" style={[styles.slot, { marginBottom: bottom }]}>
      {isVisible && isWanted && (
        <View testID="ad-banner" role="group" aria-label={t('app.ad')} style={styles.banner}>
          <AppText variant="tag" color="textSecond" maxFontSizeMultiplier={1} style={styles.label}>
            {t('app.ad')}
          </AppText>
          <View style={styles.creative}>
            <ErrorBoundary fallback={null} onError={dropBanner}>
              <Banner onError={dropBanner} />
            </ErrorBoundary>
          </View>
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  sheet: { backgroundColor: colors.sheet },
  slot: { height: AD_SLOT_HEIGHT, justifyContent: 'center', borderTopWidth: 1, borderColor: colors.divider },
  banner: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: space.xs },
  label: {
    width: 22,
    fontSize: 12,
    lineHeight: 15,
    textAlign: 'center',
    paddingVertical: 2,
    borderRadius: radius.sm / 2,
    backgroundColor: colors.tile,
  },
  creative: { width: 320, flexShrink: 1, height: BANNER_HEIGHT, overflow: 'hidden' },
}));
