import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useTranslator } from '@/i18n/useTranslator';
import { space } from '@/theme/tokens';

import { ActionButton } from './ActionButton';
import { AppText } from './AppText';
import { RotateCcwIcon, TriangleAlertIcon } from './icons';
import { Tile } from './TileRow';

/** Fills the place of something that failed: what happened, why, and a way to try again. */
export function Problem({
  title,
  body,
  onRetry,
}: {
  title: string;
  body: string;
  onRetry: () => void;
}): ReactNode {
  const { t } = useTranslator();
  return (
    <ScrollView testID="problem" contentContainerStyle={styles.centre}>
      <Tile icon={TriangleAlertIcon} />
      <View role="alert" style={styles.words}>
        <AppText variant="section" style={styles.text}>
          {title}
        </AppText>
        <AppText color="textSecond" style={styles.text}>
          {body}
        </AppText>
      </View>
      <ActionButton
        testID="retry"
        emphasis="soft"
        icon={RotateCcwIcon}
        label={t('app.retry')}
        onPress={onRetry}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  centre: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 12, padding: space.md },
  words: { gap: space.xs, maxWidth: 360 },
  text: { textAlign: 'center' },
});
