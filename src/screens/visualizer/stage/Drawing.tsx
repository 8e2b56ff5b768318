import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import type { Size } from '@/animation/geometry';
import { Picture } from '@/canvas/Picture';
import { touchTargets } from '@/canvas/touchTargets';
import { useGrip } from '@/canvas/useGrip';
import { usePanZoom } from '@/canvas/usePanZoom';
import { useTranslator } from '@/i18n/useTranslator';
import { usePlayback } from '@/store/playback';

import { useStructureTexts, useVisualizer } from '../context';
import { Elements } from './Elements';
import { EmptyHint } from './EmptyHint';
import { OverflowControls } from './OverflowControls';
import { useReel } from './useReel';

/** The picture, with everything that lies over it. */
export function Drawing({ size }: { size: Size }): ReactNode {
  const { t } = useTranslator();
  const { name } = useStructureTexts();
  const { structure, progress } = useVisualizer();
  const { snapshots, scenes, timeline } = useReel(size);
  const position = usePlayback((playback) => playback.position);
  const view = usePanZoom(timeline.shots[position], size, timeline);
  const { grip, holdThroughNext } = useGrip(timeline);

  const targets = touchTargets(
    structure.describe(snapshots[position].state),
    scenes[position],
    view.camera,
    size,
  );

  return (
    <>
      <GestureDetector gesture={view.gesture} touchAction={view.isOverflowing ? 'none' : 'auto'}>
        <View
          role="group"
          aria-label={t('stage.drawing', { name })}
          collapsable={false}
          style={StyleSheet.absoluteFill}
        >
          <Picture timeline={timeline} progress={progress} camera={view.liveCamera} grip={grip} />
          <Elements targets={targets} viewport={size} view={view} grip={grip} onDrop={holdThroughNext} />
        </View>
      </GestureDetector>
      {(view.isOverflowing || view.isOwn) && (
        <OverflowControls
          shapes={scenes[position].shapes}
          targets={targets}
          view={view}
          bounds={timeline.shots[position].bounds}
          viewport={size}
        />
      )}
      <EmptyHint footer={scenes[scenes.length - 1].footer} />
    </>
  );
}
