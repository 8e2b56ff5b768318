import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { clamp } from '@/animation/geometry';
import { AppText } from '@/components/AppText';
import { ChevronDownIcon } from '@/components/icons';
import { ThemedIcon } from '@/components/ThemedIcon';
import { Touchable } from '@/components/Touchable';
import { useTapOrDrag } from '@/components/useTapOrDrag';
import { useTranslator } from '@/i18n/useTranslator';
import { useTextScale } from '@/theme/textScale';
import { radius, space, TOUCH_TARGET, typeScale } from '@/theme/tokens';
import { useInterfaceTiming } from '@/theme/useInterfaceTiming';
import { themedStyles } from '@/theme/useTheme';

import type { StudyTab } from '../arrangement';
import { LogLine } from './LogRow';
import { StudyTabs } from './StudyTabs';
import { useLog } from './useLog';

const GRABBER_BAND = 20;
/** How far a flick is taken to carry the drawer, in seconds of its speed. */
const FLICK = 0.15;

function NewestEntry(): ReactNode {
  const { t } = useTranslator();
  const entry = useLog().at(0);
  return (
    <View testID={entry && 'log-entry'} style={useStyles().newest}>
      {entry ? (
        <LogLine entry={entry} numberOfLines={1} />
      ) : (
        <AppText variant="caption" color="textSecond" numberOfLines={1}>
          {t('drawer.noEntries')}
        </AppText>
      )}
    </View>
  );
}

interface DrawerProps {
  openTab: StudyTab | null;
  onChange: (tab: StudyTab | null) => void;
  openHeight: number;
  isDocked: boolean;
  /** Beside the drawing, it is only as wide as the controls. */
  cornerWidth?: number;
}

/** Shows the newest log entry, and pulls up to the whole log, the code and the adjacency tables. */
export function Drawer({ openTab, onChange, openHeight, isDocked, cornerWidth }: DrawerProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslator();
  const timing = useInterfaceTiming();
  const [isPulling, setPulling] = useState(false);
  const closedHeight = GRABBER_BAND + typeScale.caption.line * useTextScale() + space.sm;
  const restingHeight = openTab ? openHeight : closedHeight;
  const shownTab = openTab ?? (isPulling ? 'log' : null);

  const height = useSharedValue(restingHeight);
  useEffect(() => {
    if (!isPulling) height.set(withTiming(restingHeight, timing));
  }, [height, restingHeight, isPulling, timing]);
  // Over the drawing, the handle's touch target reaches above the drawer. Docked, it stands beside the tabs.
  const reach = shownTab && !isDocked ? TOUCH_TARGET - GRABBER_BAND : 0;
  const sized = useAnimatedStyle(() => ({ height: height.get() }));

  const release = (isOpen: boolean): void => {
    setPulling(false);
    onChange(isOpen ? (openTab ?? 'log') : null);
  };
  const { drag, onPress } = useTapOrDrag(() => onChange(openTab ? null : 'log'));
  const pull = drag
    .onChange(({ changeY }) => {
      'worklet';
      if (!isPulling) scheduleOnRN(setPulling, true);
      height.set(clamp(height.get() - changeY, closedHeight, openHeight));
    })
    .onEnd(({ velocityY }) => {
      'worklet';
      scheduleOnRN(release, height.get() - velocityY * FLICK > (closedHeight + openHeight) / 2);
    });

  return (
    <>
      {cornerWidth === undefined && <View style={{ height: isDocked ? openHeight : closedHeight }} />}
      <Animated.View
        testID="drawer"
        style={[
          styles.drawer,
          cornerWidth === undefined ? styles.wide : { width: cornerWidth, right: space.md },
          sized,
        ]}
      >
        <GestureDetector gesture={pull}>
          <View collapsable={false} style={isDocked ? styles.besideTabs : { marginTop: -reach }}>
            <Touchable
              testID="drawer-handle"
              aria-label={t(openTab ? 'drawer.close' : 'drawer.open')}
              aria-expanded={openTab !== null}
              onPress={onPress}
              style={isDocked ? styles.centred : { paddingTop: reach }}
              pressedStyle={styles.pressed}
            >
              {isDocked ? <ThemedIcon icon={ChevronDownIcon} /> : <View style={styles.grabber} />}
              {!shownTab && <NewestEntry />}
            </Touchable>
          </View>
        </GestureDetector>
        <View style={styles.body}>
          {shownTab && (
            <StudyTabs
              tabs={['log', 'code', 'adjacency']}
              selected={shownTab}
              onSelect={onChange}
              tabsStyle={isDocked && styles.dockedTabs}
            />
          )}
        </View>
      </Animated.View>
    </>
  );
}

const useStyles = themedStyles(({ colors, borderWidth }) => ({
  drawer: {
    position: 'absolute',
    bottom: 0,
    backgroundColor: colors.sheet,
    borderColor: colors.cardBorder,
    borderWidth,
    borderBottomWidth: 0,
    borderTopLeftRadius: radius.lg,
    borderTopRightRadius: radius.lg,
  },
  wide: { left: 0, right: 0, borderLeftWidth: 0, borderRightWidth: 0 },
  grabber: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginVertical: (GRABBER_BAND - 4) / 2,
    borderRadius: 2,
    backgroundColor: colors.fieldBorder,
  },
  besideTabs: { position: 'absolute', top: space.sm, right: space.xs, zIndex: 1 },
  dockedTabs: { marginTop: space.sm, marginRight: TOUCH_TARGET + space.sm },
  centred: { alignItems: 'center', justifyContent: 'center' },
  pressed: { opacity: 0.6 },
  newest: { paddingHorizontal: space.md },
  body: { flex: 1, overflow: 'hidden' },
}));
