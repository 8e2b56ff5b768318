import { memo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Panel } from '@/components/Panel';
import { space } from '@/theme/tokens';

import type { StudyTab } from '../arrangement';
import { StudyTabs } from './StudyTabs';

/** Code and log, always open, on a screen with room for both. */
export const StudyPanes = memo(function StudyPanes({
  direction,
}: {
  direction: 'column' | 'row';
}): ReactNode {
  const [tab, setTab] = useState<StudyTab>('log');
  return (
    <View style={[styles.panes, styles[direction]]}>
      <Panel style={styles.pane}>
        <StudyTabs tabs={['code']} selected="code" />
      </Panel>
      <Panel style={styles.pane}>
        <StudyTabs tabs={['log', 'adjacency']} selected={tab} onSelect={setTab} />
      </Panel>
    </View>
  );
});

const styles = StyleSheet.create({
  panes: { gap: 12, marginVertical: space.xs },
  column: { flex: 1 },
  row: { flexDirection: 'row', height: 224 },
  pane: { flex: 1, paddingTop: 12, paddingBottom: space.sm },
});
