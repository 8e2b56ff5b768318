import type { ReactNode } from 'react';
import type { SharedValue } from 'react-native-reanimated';

import type { Point, Size } from '@/animation/geometry';
import type { Grip } from '@/animation/sampleTransition';
import { DraggableHandle } from '@/canvas/DraggableHandle';
import { ElementHandle, type HandleProps } from '@/canvas/ElementHandle';
import type { TouchTarget } from '@/canvas/touchTargets';
import type { PanZoom } from '@/canvas/usePanZoom';
import { pinElement } from '@/store/edits';
import { fillFrom, useForms } from '@/store/form';
import { usePlayback } from '@/store/playback';

import { useVisualizer } from '../context';

interface ElementsProps {
  targets: TouchTarget[];
  viewport: Size;
  view: PanZoom;
  grip: SharedValue<Grip | null>;
  onDrop: (dropped: Grip) => void;
}

/** The handles over the elements. They are away while the elements move. */
export function Elements({ targets, viewport, view, grip, onDrop }: ElementsProps): ReactNode {
  const { kind, pin } = useVisualizer().structure;
  const status = usePlayback((playback) => playback.status);
  const tapped = useForms((forms) => forms[kind].tapped);
  if (status === 'playing') return null;

  return targets.map((target) => {
    const { id, info, box, beyond } = target;
    const { x, y, scale } = view.camera;
    const centred = { scale, x: x + viewport.width / 2 - box.x, y: y + viewport.height / 2 - box.y };
    const handle: HandleProps = {
      target,
      viewport,
      isPicked: tapped.some((label) => label === info.inputs.a),
      onPress: () => fillFrom(kind, info.inputs),
      onFocus: () => beyond && view.setCamera(centred),
    };
    if (!pin || status !== 'rest') return <ElementHandle key={id} {...handle} />;

    const drop = (place: Point): void => {
      onDrop({ id, ...place });
      pinElement(kind, id, { x: place.x / viewport.width, y: place.y / viewport.height });
    };
    return <DraggableHandle key={id} {...handle} grip={grip} onDrop={drop} />;
  });
}
