import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { space } from '@/theme/tokens';

export function NothingYet({ title, hint }: { title: string; hint: string }): ReactNode {
  return (
    <View style={styles.centre}>
      <AppText weight="semibold" style={styles.text}>
        {title}
      </AppText>
      <AppText variant="caption" color="textSecond" style={styles.text}>
        {hint}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  centre: { flex: 1, justifyContent: 'center', padding: space.md, gap: 2 },
  text: { textAlign: 'center' },
});
