import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Icon } from '@/components/icons';
import { TileRow } from '@/components/TileRow';
import { Touchable } from '@/components/Touchable';
import { radius, space } from '@/theme/tokens';

interface ChoiceRowProps {
  testID: string;
  icon: Icon;
  title: string;
  hint?: string;
  onPress: () => void;
}

export function ChoiceRow({ testID, onPress, ...row }: ChoiceRowProps): ReactNode {
  return (
    <Touchable testID={testID} onPress={onPress} style={styles.row}>
      <TileRow {...row} />
    </Touchable>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: space.xs / 2, borderRadius: radius.md } });
