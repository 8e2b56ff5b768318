import type { ReactNode } from 'react';

import { BottomSheet } from '@/components/BottomSheet';
import { PlayIcon, ShuffleIcon } from '@/components/icons';
import { useTranslator } from '@/i18n/useTranslator';
import { fillRandom, playExample } from '@/store/edits';

import { useStructureTexts, useVisualizer } from '../context';
import { ChoiceRow } from './ChoiceRow';
import { ListEntry } from './ListEntry';

export function ExamplesSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslator();
  const { kind, examples, listCall } = useVisualizer().structure;
  const texts = useStructureTexts().examples;
  const closeAnd = (action: () => void) => (): void => {
    onClose();
    action();
  };

  return (
    <BottomSheet
      title={t('examples.title')}
      onClose={onClose}
      footer={listCall && <ListEntry onAdded={onClose} />}
    >
      {examples.map(({ id }) => (
        <ChoiceRow
          key={id}
          testID={`example-${id}`}
          icon={PlayIcon}
          title={texts[id].title}
          hint={texts[id].watch}
          onPress={closeAnd(() => playExample(kind, id))}
        />
      ))}
      <ChoiceRow
        testID="fill-random"
        icon={ShuffleIcon}
        title={t('examples.random')}
        onPress={closeAnd(() => fillRandom(kind))}
      />
    </BottomSheet>
  );
}
