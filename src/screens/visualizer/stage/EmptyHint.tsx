import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ActionButton } from '@/components/ActionButton';
import { AppText } from '@/components/AppText';
import { useTranslator } from '@/i18n/useTranslator';
import { playExample } from '@/store/edits';
import { isBusy, usePlayback } from '@/store/playback';
import { HINT_HEIGHTS } from '@/structures/layout/layOutAll';
import { useTextScale } from '@/theme/textScale';
import { CROWDED_TEXT_SCALE, space } from '@/theme/tokens';
import { themedStyles } from '@/theme/useTheme';

import { useStructureTexts, useVisualizer, useWorkspace } from '../context';

/** `footer` is the room that the scene has left for the hint; with none, it lies in the middle. */
export function EmptyHint({ footer }: { footer?: number }): ReactNode {
  const styles = useStyles();
  const { t } = useTranslator();
  const isCrowded = useTextScale() > CROWDED_TEXT_SCALE;
  const { emptyHint } = useStructureTexts();
  const { structure } = useVisualizer();
  const isEmpty = useWorkspace(({ state }) => structure.size(state) === 0);
  if (usePlayback(isBusy) || !isEmpty) return null;

  const isCompact = footer === HINT_HEIGHTS.compact;
  return (
    <View
      testID="empty-hint"
      style={[
        styles.hint,
        footer === undefined ? styles.overMiddle : { minHeight: footer },
        isCrowded && styles.covering,
      ]}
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

const useStyles = themedStyles(({ colors }) => ({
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
  covering: {
    top: 0,
    left: 0,
    right: 0,
    padding: space.md,
    justifyContent: 'center',
    backgroundColor: colors.sheet,
  },
  text: { textAlign: 'center' },
}));
