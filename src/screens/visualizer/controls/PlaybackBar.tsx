import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { ActionButton } from '@/components/ActionButton';
import { IconButton } from '@/components/IconButton';
import {
  ChevronsRightIcon,
  PauseIcon,
  PlayIcon,
  RotateCcwIcon,
  StepBackIcon,
  StepForwardIcon,
} from '@/components/icons';
import { useTranslator } from '@/i18n/useTranslator';
import {
  cycleSpeed,
  isBusy,
  skip,
  speedOf,
  stepBy,
  stepCount,
  togglePlay,
  usePlayback,
} from '@/store/playback';
import { radius } from '@/theme/tokens';
import { themedStyles } from '@/theme/useTheme';

import { Scrubber } from './Scrubber';

const MAIN_BUTTON = {
  playing: { icon: PauseIcon, label: 'playback.pause' },
  paused: { icon: PlayIcon, label: 'playback.play' },
  rest: { icon: RotateCcwIcon, label: 'playback.replay' },
} as const;

function SpeedButton(): ReactNode {
  const { t } = useTranslator();
  const speed = usePlayback(speedOf);
  return (
    <ActionButton
      testID="speed"
      label={`${speed}×`}
      aria-label={t('playback.speed', { speed })}
      textVariant="small"
      onPress={cycleSpeed}
      style={useStyles().speed}
    />
  );
}

function Transport(): ReactNode {
  const styles = useStyles();
  const { t } = useTranslator();
  const status = usePlayback((playback) => playback.status);
  const hasSteps = usePlayback((playback) => stepCount(playback) > 0);
  const isAtStart = usePlayback(({ position }) => position === 0);
  const isUnderWay = status !== 'rest';
  const { icon, label } = MAIN_BUTTON[hasSteps ? status : 'paused'];

  return (
    <>
      <IconButton
        testID="step-back"
        icon={StepBackIcon}
        size={20}
        label={t('playback.stepBack')}
        isDisabled={!hasSteps || isAtStart}
        onPress={() => stepBy(-1)}
      />
      <IconButton
        testID="play-pause"
        icon={icon}
        size={20}
        color={isUnderWay ? 'ink' : 'text'}
        label={t(label)}
        isDisabled={!hasSteps}
        onPress={togglePlay}
        style={[styles.main, isUnderWay && styles.lit]}
      />
      <IconButton
        testID="step-forward"
        icon={StepForwardIcon}
        size={20}
        label={t('playback.stepForward')}
        isDisabled={!isUnderWay}
        onPress={() => stepBy(1)}
      />
    </>
  );
}

function SkipButton(): ReactNode {
  const styles = useStyles();
  const { t } = useTranslator();
  const isUnderWay = usePlayback(isBusy);
  const isPointedAt = usePlayback((playback) => playback.isPointingAtSkip);
  return (
    <IconButton
      testID="skip"
      icon={ChevronsRightIcon}
      color={isPointedAt ? 'onBrand' : 'text'}
      label={t('playback.skip')}
      isDisabled={!isUnderWay}
      onPress={skip}
      style={isPointedAt && styles.pointedAt}
    />
  );
}

export const PlaybackBar = memo(function PlaybackBar(): ReactNode {
  return (
    <View style={useStyles().bar}>
      <Transport />
      <Scrubber />
      <SkipButton />
      <SpeedButton />
    </View>
  );
});

const useStyles = themedStyles(({ colors, borderWidth, shadows, isDark }) => ({
  bar: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  main: {
    width: 48,
    height: 48,
    borderRadius: radius.pill,
    borderWidth,
    borderColor: colors.cardBorder,
    backgroundColor: colors.card,
  },
  lit: {
    backgroundColor: colors.action,
    borderColor: isDark ? colors.action : colors.ink,
    boxShadow: shadows.action,
  },
  pointedAt: { backgroundColor: colors.brand, transform: [{ scale: 0.9 }] },
  speed: { minWidth: 48, paddingHorizontal: 4 },
}));
