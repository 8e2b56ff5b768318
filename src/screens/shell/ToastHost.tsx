import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/AppText';
import { Entrance } from '@/components/Entrance';
import { CircleAlertIcon, CircleCheckIcon } from '@/components/icons';
import { Sentence } from '@/components/Sentence';
import { ThemedIcon } from '@/components/ThemedIcon';
import { Touchable } from '@/components/Touchable';
import { useSafeFrame } from '@/components/useSafeFrame';
import { useTranslator } from '@/i18n/useTranslator';
import { useAnnouncement } from '@/platform/useAnnouncement';
import { useBanner } from '@/store/ads';
import { usePlace } from '@/store/session';
import { dismissToast, useToast } from '@/store/toast';
import { radius, space } from '@/theme/tokens';
import { themedStyles } from '@/theme/useTheme';

import { controlsWidthIn } from '../visualizer/arrangement';
import { AD_SLOT_HEIGHT } from './AdSlot';

const SHOWN_MS = 5000;
const ERROR_SHOWN_MS = 8000;

/** Toasts sit just above the banner, over the edge of the log, where they cover no control and no ad. */
export function ToastHost(): ReactNode {
  const styles = useStyles();
  const { t, plain } = useTranslator();
  const { toast } = useToast();
  const { screen } = usePlace();
  const insets = useSafeAreaInsets();
  const frame = useSafeFrame();
  const hasBanner =
    useBanner(({ Banner }) => Banner !== null) && (screen === 'Home' || screen === 'Visualizer');
  const place = {
    bottom: insets.bottom + (hasBanner ? AD_SLOT_HEIGHT : screen === 'Visualizer' ? 0 : space.sm),
    right: insets.right,
    width: screen === 'Visualizer' ? controlsWidthIn(frame) + 2 * space.md : frame.width,
  };
  useAnnouncement(toast ? plain(toast.message) : undefined);

  useEffect(() => {
    if (!toast) return undefined;
    const timer = setTimeout(dismissToast, toast.isError ? ERROR_SHOWN_MS : SHOWN_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <View role="status" aria-live="polite" style={[styles.host, place]}>
      {toast && (
        <Entrance key={toast.message.key} testID="toast" offset={space.md} style={styles.toast}>
          <View style={styles.words}>
            <ThemedIcon
              icon={toast.isError ? CircleAlertIcon : CircleCheckIcon}
              size={18}
              color={toast.isError ? 'error' : 'brand'}
            />
            <Sentence message={toast.message} variant="caption" style={styles.text} />
          </View>
          {toast.onUndo && (
            <Touchable testID="toast-undo" onPress={toast.onUndo} style={styles.undo}>
              <AppText weight="bold" color="brand">
                {t('edit.undo')}
              </AppText>
            </Touchable>
          )}
        </Entrance>
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colors, borderWidth, isDark }) => ({
  host: {
    position: 'absolute',
    paddingHorizontal: space.sm,
    paddingBottom: 2,
    alignItems: 'center',
    overflow: 'hidden',
    pointerEvents: 'box-none',
  },
  toast: {
    width: '100%',
    maxWidth: 520,
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.md,
    borderWidth,
    borderColor: isDark ? colors.brand : colors.cardBorder,
    backgroundColor: colors.sheet,
    pointerEvents: 'box-none',
  },
  words: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: 12,
    paddingVertical: space.xs,
    pointerEvents: 'none',
  },
  text: { flex: 1 },
  undo: { justifyContent: 'center', paddingHorizontal: 12, borderRadius: radius.md },
}));
