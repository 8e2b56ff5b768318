import type { ReactNode } from 'react';
import { View } from 'react-native';

import { radius } from '@/theme/tokens';
import { themedStyles } from '@/theme/useTheme';

import { AppText } from './AppText';
import type { Icon } from './icons';
import { ThemedIcon } from './ThemedIcon';

interface TileProps {
  icon?: Icon;
  /** In place of an icon. */
  picture?: ReactNode;
}

export function Tile({ icon, picture }: TileProps): ReactNode {
  return (
    <View style={useStyles().tile}>
      {icon ? <ThemedIcon icon={icon} color="brand" size={20} /> : picture}
    </View>
  );
}

interface TileRowProps extends TileProps {
  title: string;
  hint?: string;
  /** What stands at the row's end. */
  children?: ReactNode;
}

/** The row that lists are made of: an icon tile, two lines, and something at the end. */
export function TileRow({ title, hint, children, ...tile }: TileRowProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <Tile {...tile} />
      <View style={styles.lines}>
        <AppText variant="label">{title}</AppText>
        {hint !== undefined && (
          <AppText variant="caption" color="textSecond">
            {hint}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  tile: {
    width: 44,
    height: 44,
    borderRadius: radius.md,
    backgroundColor: colors.tile,
    alignItems: 'center',
    justifyContent: 'center',
  },
  lines: { flex: 1 },
}));
