import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Message } from '@/i18n/message';
import { useTranslator } from '@/i18n/useTranslator';
import { useAnnouncement } from '@/platform/useAnnouncement';

import { AppText } from './AppText';
import { CircleAlertIcon } from './icons';
import { ThemedIcon } from './ThemedIcon';

export function FieldError({ messages }: { messages: Message[] }): ReactNode {
  const text = messages.map(useTranslator().plain).join(' ');
  useAnnouncement(text);
  return (
    <View testID="field-error" role="alert" aria-live="assertive" collapsable={false} style={styles.row}>
      <ThemedIcon icon={CircleAlertIcon} size={15} color="error" />
      <AppText variant="caption" color="error" style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  text: { flex: 1 },
});
