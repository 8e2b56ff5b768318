import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';

import { Sentence } from '@/components/Sentence';
import type { Message } from '@/i18n/message';
import { useTranslator } from '@/i18n/useTranslator';
import { useAnnouncement } from '@/platform/useAnnouncement';
import { currentStep, stepCount, usePlayback, type Playback } from '@/store/playback';
import { useTextScale } from '@/theme/textScale';
import { space, typeScale, type TextVariant } from '@/theme/tokens';
import { themedStyles } from '@/theme/useTheme';

import { useWorkspace } from '../context';
import { Legend, type LegendState } from './Legend';

const LOCKED: Message = { key: 'playback.locked' };
const AT_START: Message = { key: 'playback.atStart' };
const UNREADABLE: Message = { key: 'stage.unreadable' };

function sentenceOf(playback: Playback): Message | undefined {
  if (playback.isPointingAtSkip) return LOCKED;
  return (
    playback.notice?.message ?? currentStep(playback)?.say ?? (stepCount(playback) > 0 ? AT_START : undefined)
  );
}

/** The current sentence, or the legend while there is none or it has been asked for. */
export function Narration({
  isLegendOpen,
  onLegendChange,
  variant,
  children,
}: LegendState & { variant: TextVariant; children: ReactNode }): ReactNode {
  const styles = useStyles();
  const { plain } = useTranslator();
  const wasUnreadable = useWorkspace((workspace) => workspace.wasUnreadable);
  const sentence = usePlayback(sentenceOf) ?? (wasUnreadable ? UNREADABLE : undefined);
  useAnnouncement(sentence && plain(sentence));

  // The legend gives way to the next action's sentence.
  useEffect(
    () =>
      usePlayback.subscribe(
        (now, before) => (now.take !== before.take || now.notice !== before.notice) && onLegendChange(false),
      ),
    [onLegendChange],
  );

  // Room for the longest sentence, so that the drawing is not resized from step to step.
  const textScale = useTextScale();
  const minHeight = Math.ceil(2 * textScale) * typeScale[variant].line * textScale + 12;

  return (
    <View style={[styles.row, { minHeight }]}>
      <View
        testID="narration"
        aria-live="polite"
        collapsable={false}
        style={[styles.words, Boolean(children) && styles.besideButton]}
      >
        {sentence && !isLegendOpen ? <Sentence message={sentence} variant={variant} /> : <Legend />}
      </View>
      {children}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', borderTopWidth: 1, borderColor: colors.divider },
  words: { flex: 1, paddingHorizontal: 12 },
  besideButton: { paddingRight: space.sm },
}));
