import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { READING_WIDTH, space } from '@/theme/tokens';

import { BackButton } from './BackButton';
import { Screen } from './Screen';

/** A screen that is one scrolling column of readable width, under a back button. */
export function ReadingPage({ children, testID }: { children: ReactNode; testID?: string }): ReactNode {
  const { bottom } = useSafeAreaInsets();
  return (
    <Screen>
      <View style={styles.bar}>
        <BackButton />
      </View>
      <ScrollView
        testID={testID}
        contentContainerStyle={[styles.column, { paddingBottom: bottom + space.xl }]}
      >
        {children}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', paddingHorizontal: space.sm, paddingVertical: 2 },
  column: {
    width: '100%',
    maxWidth: READING_WIDTH + 2 * space.lg,
    alignSelf: 'center',
    paddingHorizontal: space.lg,
    gap: space.md,
  },
});
