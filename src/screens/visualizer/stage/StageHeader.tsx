import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { LibraryBigIcon } from '@/components/icons';
import { Pill, PillButton } from '@/components/Pill';
import { useTranslator } from '@/i18n/useTranslator';
import { currentStep, usePlayback } from '@/store/playback';
import { operationOf } from '@/structures/core/runner';
import { useTextScale } from '@/theme/textScale';
import { CROWDED_TEXT_SCALE, space } from '@/theme/tokens';

import { usePlaybackLock, useShownState, useVisualizer } from '../context';
import { ExamplesSheet } from '../controls/ExamplesSheet';
import { costText } from '../costText';
import { LegendButton, type LegendState } from './Legend';

function Figures({ isNarrow }: { isNarrow: boolean }): ReactNode {
  const translator = useTranslator();
  const { t, plain } = translator;
  const { structure } = useVisualizer();
  const state = useShownState();
  const isCrowded = useTextScale() > CROWDED_TEXT_SCALE && isNarrow;
  const step = usePlayback((playback) => (playback.notice ? undefined : currentStep(playback)));

  const join = (...parts: (string | undefined)[]): string =>
    parts.filter(Boolean).join(isNarrow ? '\n' : ' · ');
  const fact = structure.fact?.(state);
  const size = t('stage.size', { size: structure.size(state), capacity: structure.capacity });
  const operation = step?.source && operationOf(structure, step.source.call.op);

  return (
    <View style={[styles.figures, isCrowded && styles.stacked]}>
      <Pill testID="size" text={join(size, fact && plain(fact))} />
      {step && operation && (
        <Pill
          testID="cost"
          text={join(
            operation.isAverage ? t('stage.average', { bigO: operation.bigO }) : operation.bigO,
            costText(step.cost, translator),
          )}
          style={styles.cost}
        />
      )}
    </View>
  );
}

function ExamplesButton({ isNarrow }: { isNarrow: boolean }): ReactNode {
  const { t } = useTranslator();
  const [isOpen, setOpen] = useState(false);
  // On a phone its word gives way to the counts.
  const isCrowded = usePlayback(
    ({ reel }) => isNarrow && Object.keys(reel?.steps.at(-1)?.cost ?? {}).length > 0,
  );
  return (
    <>
      <PillButton
        testID="open-examples"
        icon={LibraryBigIcon}
        text={isCrowded ? undefined : t('examples.title')}
        aria-label={t('examples.title')}
        {...usePlaybackLock()}
        onPress={() => setOpen(true)}
      />
      {isOpen && <ExamplesSheet onClose={() => setOpen(false)} />}
    </>
  );
}

export function StageHeader({ isNarrow, ...legend }: LegendState & { isNarrow: boolean }): ReactNode {
  return (
    <View style={styles.header}>
      <Figures isNarrow={isNarrow} />
      <LegendButton {...legend} />
      <ExamplesButton isNarrow={isNarrow} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: space.sm },
  figures: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.xs },
  stacked: { flexDirection: 'column', alignItems: 'flex-start', paddingVertical: space.sm },
  cost: { flexShrink: 1, paddingHorizontal: space.sm },
});
