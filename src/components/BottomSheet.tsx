import type { ReactNode } from 'react';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTranslator } from '@/i18n/useTranslator';
import { useBackToClose } from '@/platform/useBackToClose';
import { useKeyboard } from '@/platform/useKeyboard';
import { radius, space } from '@/theme/tokens';
import { themedStyles } from '@/theme/useTheme';

import { AppText } from './AppText';
import { Entrance } from './Entrance';
import { IconButton } from './IconButton';
import { XIcon } from './icons';

const RISE = 120;
/** The sheet runs this far off the screen, so that no gap shows when its entrance overshoots. */
const SKIRT = 16;

interface BottomSheetProps {
  title: string;
  subtitle?: string;
  onClose: () => void;
  children: ReactNode;
  /** Stays in view under the scrolling part, and so above the keyboard. */
  footer?: ReactNode;
}

/** Open for as long as it is mounted. It keeps the focus, and gives it back when it goes. */
export function BottomSheet({ title, subtitle, onClose, children, footer }: BottomSheetProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslator();
  const insets = useSafeAreaInsets();
  const keyboard = useKeyboard();
  useBackToClose(onClose);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      onRequestClose={onClose}
    >
      <View style={[styles.frame, { paddingTop: insets.top + space.lg, paddingBottom: keyboard.overlap }]}>
        <View
          testID="scrim"
          style={StyleSheet.absoluteFill}
          onStartShouldSetResponder={() => true}
          onResponderRelease={onClose}
        />
        <Entrance
          offset={RISE}
          onAccessibilityEscape={onClose}
          style={[styles.sheet, { paddingBottom: SKIRT + (keyboard.isUp ? 0 : insets.bottom) + space.sm }]}
        >
          <View style={styles.header}>
            <View style={styles.titles}>
              <AppText variant="heading" heading={2}>
                {title}
              </AppText>
              {subtitle !== undefined && <AppText color="textSecond">{subtitle}</AppText>}
            </View>
            <IconButton testID="close-sheet" icon={XIcon} label={t('app.close')} onPress={onClose} />
          </View>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
          {footer && <View style={[styles.content, styles.footer]}>{footer}</View>}
        </Entrance>
      </View>
    </Modal>
  );
}

const useStyles = themedStyles(({ colors, borderWidth }) => ({
  frame: {
    flex: 1,
    justifyContent: 'flex-end',
    alignItems: 'center',
    overflow: 'hidden',
    backgroundColor: colors.scrim,
  },

  sheet: {
    width: '100%',
    maxWidth: 560,
    flexShrink: 1,
    marginBottom: -SKIRT,
    backgroundColor: colors.sheet,
    borderColor: colors.cardBorder,
    borderWidth,
    borderTopLeftRadius: radius.xl,
    borderTopRightRadius: radius.xl,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    padding: 12,
    paddingBottom: 0,
    paddingLeft: space.lg,
  },
  titles: { flex: 1, paddingTop: 7, gap: 2 },
  content: { paddingHorizontal: space.lg, paddingVertical: 12, gap: space.sm },
  footer: { borderTopWidth: 1, borderColor: colors.divider },
}));
