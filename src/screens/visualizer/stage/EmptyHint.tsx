import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/ActionButton';
import { AppText } from '@/components/AppText';
import { useTranslator } from '@/i18n/useTranslator';
import { playExample } from '@/store/edits';
import { isBusy, usePlayback } from '@/store/playback';
import { HINT_HEIGHTS } from '@/structures/layout/layOutAll';
import { space } from '@/theme/tokens';

import { useStructureTexts, useVisualizer, useWorkspace } from '../context';

/** `footer` is the room that the scene has left for the hint; with none, it lies in the middle. */
export function EmptyHint({ footer }: { footer?: number }): ReactNode {
  const { t } = useTranslator();
  const { emptyHint } = useStructureTexts();
  const { structure } = useVisualizer();
  const isEmpty = useWorkspace(({ state }) => structure.size(state) === 0);
  if (usePlayback(isBusy) || !isEmpty) return null;

  const isCompact = footer === HINT_HEIGHTS.compact;
  return (
    <View
      testID="empty-hint"
      style={[styles.hint, footer === undefined ? styles.overMiddle : { minHeight: footer }]}
    >
      <AppText variant={isCompact ? 'small' : 'section'} weight="bold" style={styles.text}>
        {emptyHint}
      </AppText>
      {!isCompact && (
        <ActionButton
          testID="watch-example"
          emphasis="soft"
          label={t('stage.firstExample')}
          onPress={() => playExample(structure.kind, structure.examples[0].id)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  hint: {
    position: 'absolute',
    left: space.md,
    right: space.md,
    bottom: 0,
    alignItems: 'center',
    gap: space.sm,
    pointerEvents: 'box-none',
  },
  overMiddle: { top: space.xxl, left: space.xxl, justifyContent: 'center' },
  text: { textAlign: 'center' },
});
