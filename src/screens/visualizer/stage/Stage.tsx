import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Panel } from '@/components/Panel';

import { Narration } from './Narration';
import { StageCanvas } from './StageCanvas';
import { StageHeader } from './StageHeader';

interface StageProps {
  hasNarration: boolean;
  isNarrow: boolean;
  /** In a scrolling page the drawing cannot take what is left over, so it asks for its least height. */
  keepsHeight: boolean;
  narrationButton: ReactNode;
}

/** The card that holds the drawing, with its figures above and its sentence below. */
export function Stage({ hasNarration, isNarrow, keepsHeight, narrationButton }: StageProps): ReactNode {
  const [isLegendOpen, setLegendOpen] = useState(false);
  return (
    <Panel testID="stage" style={keepsHeight ? styles.grow : styles.fill}>
      <StageHeader isNarrow={isNarrow} isLegendOpen={isLegendOpen} onLegendChange={setLegendOpen} />
      <StageCanvas keepsHeight={keepsHeight} />
      {hasNarration && (
        <Narration
          variant={isNarrow ? 'small' : 'body'}
          isLegendOpen={isLegendOpen}
          onLegendChange={setLegendOpen}
        >
          {narrationButton}
        </Narration>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, grow: { flexGrow: 1 } });
