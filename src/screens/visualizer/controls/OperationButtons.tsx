import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { textWidth } from '@/animation/lettering';
import { ActionButton } from '@/components/ActionButton';
import { submit } from '@/store/form';
import { currentStep, isBusy, usePlayback } from '@/store/playback';
import type { Operation } from '@/structures/core/operation';
import { useTextScale } from '@/theme/textScale';
import { typeScale, type TextVariant } from '@/theme/tokens';

import { usePlaybackLock, useStructureTexts, useVisualizer } from '../context';
import { ModeSheet } from './ModeSheet';

const GAP = 6;
/** A button's borders and padding. */
const FRAME = 12;
const VARIANTS: TextVariant[] = ['label', 'small', 'caption', 'tag'];

/** The least width at which a label breaks only where it is written to. */
const widthFor = (label: string, fontSize: number): number =>
  Math.max(44, ...label.split('\n').map((line) => textWidth(line, fontSize) + FRAME));

/** The largest text at which all the buttons fit on one row. Labels of two lines start smaller. */
function variantFor(labels: string[], width: number): TextVariant {
  const fits = (variant: TextVariant): boolean =>
    variant === 'label'
      ? labels.every(
          (label) =>
            !label.includes('\n') &&
            textWidth(label, typeScale.label.size) + FRAME + GAP <= (width + GAP) / labels.length,
        )
      : labels.reduce((sum, label) => sum + widthFor(label, typeScale[variant].size) + GAP, -GAP) <= width;
  return VARIANTS.find(fits) ?? 'tag';
}

export function OperationButtons({ width }: { width: number }): ReactNode {
  const { kind, operations, currentMode } = useVisualizer().structure;
  const { buttons } = useStructureTexts();
  const lock = usePlaybackLock();
  const textScale = useTextScale();
  const running = usePlayback((playback) => isBusy(playback) && currentStep(playback)?.source?.call.op);
  const [choosing, setChoosing] = useState<Operation<unknown, unknown>>();

  // An operation that sets the structure's mode is a toggle among the fields.
  const shown = operations.filter(({ modes }) => !(modes && currentMode));
  const variant = variantFor(
    shown.map(({ name }) => buttons[name]),
    width / textScale,
  );

  return (
    <View style={styles.row}>
      {shown.map((operation, index) => {
        const { name, modes } = operation;
        return (
          <ActionButton
            key={name}
            testID={`op-${name}`}
            label={buttons[name]}
            textVariant={variant}
            emphasis={running === name ? 'running' : index === 0 && !lock.isDisabled ? 'main' : 'plain'}
            {...lock}
            onPress={() => (modes ? setChoosing(operation) : submit(kind, name))}
            style={[
              styles.button,
              { minWidth: widthFor(buttons[name], typeScale[variant].size * textScale) },
            ]}
          />
        );
      })}
      {choosing && <ModeSheet operation={choosing} onClose={() => setChoosing(undefined)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: GAP },
  button: { flexGrow: 1, flexBasis: 0, paddingHorizontal: 2 },
});
