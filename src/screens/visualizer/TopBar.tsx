import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { BackButton } from '@/components/BackButton';
import { IconButton } from '@/components/IconButton';
import { ArrowUpRightIcon, InfoIcon, TrashIcon, UndoIcon } from '@/components/icons';
import { PillButton } from '@/components/Pill';
import { useTranslator } from '@/i18n/useTranslator';
import type { ScreenProps } from '@/navigation/routes';
import { openCompanion } from '@/services/companion';
import { reset, undo } from '@/store/edits';
import { showToast } from '@/store/toast';

import { usePlaybackLock, useStructureTexts, useVisualizer, useWorkspace } from './context';

function CompanionButton({ topic, path }: { topic: string; path: string }): ReactNode {
  const { t } = useTranslator();
  const open = (): void => {
    openCompanion(path).catch(() => showToast({ message: { key: 'companion.failed' }, isError: true }));
  };
  return (
    <PillButton
      testID="related-algorithm"
      text={topic}
      trailingIcon={ArrowUpRightIcon}
      aria-label={t('companion.open', { topic })}
      onPress={open}
    />
  );
}

function UndoButton(): ReactNode {
  const { t } = useTranslator();
  const { kind } = useVisualizer().structure;
  const lock = usePlaybackLock();
  const canUndo = useWorkspace(({ changes }) => changes.length > 0);
  return (
    <IconButton
      testID="undo"
      icon={UndoIcon}
      color="textSecond"
      label={t('edit.undo')}
      {...lock}
      isDisabled={lock.isDisabled || !canUndo}
      onPress={() => undo(kind)}
    />
  );
}

function ResetButton(): ReactNode {
  const { t } = useTranslator();
  const { kind } = useVisualizer().structure;
  return (
    <IconButton
      testID="reset"
      icon={TrashIcon}
      color="textSecond"
      label={t('edit.reset')}
      {...usePlaybackLock()}
      onPress={() => reset(kind)}
    />
  );
}

export const TopBar = memo(function TopBar(): ReactNode {
  const { t } = useTranslator();
  const navigation = useNavigation<ScreenProps<'Visualizer'>['navigation']>();
  const { kind, companionPath } = useVisualizer().structure;
  const { name, companion } = useStructureTexts();

  return (
    <View style={styles.bar}>
      <View style={styles.start}>
        <BackButton />
        <AppText variant="section" heading={1} style={styles.title}>
          {name}
        </AppText>
      </View>
      <View style={styles.end}>
        {companion && companionPath && <CompanionButton topic={companion} path={companionPath} />}
        <UndoButton />
        <IconButton
          testID="open-explanation"
          icon={InfoIcon}
          color="textSecond"
          label={t('edit.explain')}
          onPress={() => navigation.navigate('Explanation', { kind })}
        />
        <ResetButton />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', paddingHorizontal: 6, paddingTop: 2 },
  start: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%' },
  title: { flexShrink: 1 },
  end: { flexDirection: 'row', marginLeft: 'auto' },
});
