import type { ComponentType, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from '@/components/AppText';
import { Segmented } from '@/components/Segmented';
import { useTranslator } from '@/i18n/useTranslator';
import { space } from '@/theme/tokens';

import type { StudyTab } from '../arrangement';
import { useVisualizer } from '../context';
import { AdjacencyTables } from './AdjacencyTables';
import { CodeListing } from './CodeListing';
import { LogList } from './LogList';

const CONTENTS: Record<StudyTab, ComponentType> = {
  log: LogList,
  code: CodeListing,
  adjacency: AdjacencyTables,
};

interface StudyTabsProps {
  /** Those that the structure has no use for are left out; a lone one gets a heading instead of a tab. */
  tabs: StudyTab[];
  selected: StudyTab;
  onSelect?: (tab: StudyTab) => void;
  tabsStyle?: StyleProp<ViewStyle>;
}

export function StudyTabs({ tabs, selected, onSelect, tabsStyle }: StudyTabsProps): ReactNode {
  const { t } = useTranslator();
  const { adjacency } = useVisualizer().structure;
  const offered = tabs.filter((tab) => tab !== 'adjacency' || adjacency);
  const Content = CONTENTS[selected];

  return (
    <>
      {onSelect && offered.length > 1 ? (
        <Segmented
          isTabs
          testID="tab"
          label={t('drawer.tabs')}
          options={offered}
          selected={selected}
          labelOf={(tab) => t(`drawer.${tab}`)}
          onSelect={onSelect}
          style={[styles.head, tabsStyle]}
        />
      ) : (
        <AppText variant="label" weight="bold" heading={2} style={styles.head}>
          {t(`drawer.${selected}`)}
        </AppText>
      )}
      <View style={styles.content}>
        <Content />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  head: { marginHorizontal: space.md, marginBottom: 6 },
  content: { flex: 1, overflow: 'hidden' },
});
