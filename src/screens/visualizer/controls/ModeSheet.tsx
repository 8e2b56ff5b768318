import type { ReactNode } from 'react';

import { BottomSheet } from '@/components/BottomSheet';
import { PlayIcon } from '@/components/icons';
import { submit } from '@/store/form';
import type { Operation } from '@/structures/core/operation';

import { useStructureTexts, useVisualizer } from '../context';
import { ChoiceRow } from './ChoiceRow';

/** Asks which variant of an operation to run, such as which traversal. */
export function ModeSheet({
  operation: { name, modes = [] },
  onClose,
}: {
  operation: Operation<unknown, unknown>;
  onClose: () => void;
}): ReactNode {
  const { kind } = useVisualizer().structure;
  const { buttons, modeHints } = useStructureTexts();
  const run = (mode: string): void => {
    onClose();
    submit(kind, name, mode);
  };
  return (
    <BottomSheet title={buttons[name]} onClose={onClose}>
      {modes.map((mode) => (
        <ChoiceRow
          key={mode}
          testID={`choice-${mode}`}
          icon={PlayIcon}
          title={buttons[mode]}
          hint={modeHints?.[mode]}
          onPress={() => run(mode)}
        />
      ))}
    </BottomSheet>
  );
}
