import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { AppText, type AppTextProps } from '@/components/AppText';
import { useTranslator } from '@/i18n/useTranslator';
import type { AdjacencyRow } from '@/structures/core/structure';
import { radius, space } from '@/theme/tokens';
import { themedStyles } from '@/theme/useTheme';

import { useShownState, useVisualizer } from '../context';
import { NothingYet } from './NothingYet';

function Cell(props: AppTextProps): ReactNode {
  return (
    <AppText
      variant="caption"
      weight="semibold"
      maxFontSizeMultiplier={1.4}
      {...props}
      style={[useStyles().cell, props.style]}
    />
  );
}

function List({ rows }: { rows: AdjacencyRow[] }): ReactNode {
  const styles = useStyles();
  return rows.map(({ label, neighbours }) => (
    <View key={label} testID={`adjacency-${label}`} accessible style={styles.row}>
      <Cell color="onBrand" style={styles.joined}>
        {label}
      </Cell>
      <Cell color="textSecond">→</Cell>
      {neighbours.map((neighbour) => (
        <Cell key={neighbour} style={styles.tile}>
          {neighbour}
        </Cell>
      ))}
    </View>
  ));
}

function Matrix({ rows }: { rows: AdjacencyRow[] }): ReactNode {
  const styles = useStyles();
  return (
    <>
      <View accessible style={styles.row}>
        <Cell />
        {rows.map(({ label }) => (
          <Cell key={label}>{label}</Cell>
        ))}
      </View>
      {rows.map(({ label, neighbours }) => (
        <View key={label} testID={`matrix-${label}`} accessible style={styles.row}>
          <Cell>{label}</Cell>
          {rows.map((column) => {
            const isJoined = neighbours.includes(column.label);
            return (
              <Cell
                key={column.label}
                color={isJoined ? 'onBrand' : 'textSecond'}
                style={isJoined ? styles.joined : styles.tile}
              >
                {Number(isJoined)}
              </Cell>
            );
          })}
        </View>
      ))}
    </>
  );
}

/** The graph's adjacency list and matrix, as they stand at the step being shown. */
export function AdjacencyTables(): ReactNode {
  const styles = useStyles();
  const { t } = useTranslator();
  const state = useShownState();
  const rows = useVisualizer().structure.adjacency?.(state) ?? [];
  if (rows.length === 0) return <NothingYet title={t('drawer.list')} hint={t('drawer.noAdjacency')} />;

  return (
    <ScrollView testID="adjacency" tabIndex={0} contentContainerStyle={styles.tables}>
      <View style={styles.table}>
        <AppText variant="caption" weight="bold" color="textSecond">
          {t('drawer.list')}
        </AppText>
        <List rows={rows} />
      </View>
      <View style={styles.table}>
        <AppText variant="caption" weight="bold" color="textSecond">
          {t('drawer.matrix')}
        </AppText>
        <Matrix rows={rows} />
      </View>
    </ScrollView>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  tables: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: 12,
    padding: space.md,
    paddingTop: 0,
  },
  table: { gap: 2 },
  row: { flexDirection: 'row', gap: 2 },
  cell: {
    width: 23,
    paddingVertical: 2,
    textAlign: 'center',
    borderRadius: radius.sm - 2,
    overflow: 'hidden',
  },
  tile: { backgroundColor: colors.tile },
  joined: { backgroundColor: colors.brand },
}));
