import { useRef, type ReactNode } from 'react';
import type { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import type { SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { keepInside } from '@/animation/camera';
import type { Point } from '@/animation/geometry';
import type { Grip } from '@/animation/sampleTransition';
import { useTapOrDrag } from '@/components/useTapOrDrag';
import { useTranslator } from '@/i18n/useTranslator';
import { useKeys } from '@/platform/useKeys';

import { ElementHandle, type HandleProps } from './ElementHandle';

const NUDGE = 24;
const NUDGES = [
  { key: 'ArrowUp', label: 'stage.moveUp', x: 0, y: -NUDGE },
  { key: 'ArrowDown', label: 'stage.moveDown', x: 0, y: NUDGE },
  { key: 'ArrowLeft', label: 'stage.moveLeft', x: -NUDGE, y: 0 },
  { key: 'ArrowRight', label: 'stage.moveRight', x: NUDGE, y: 0 },
] as const;

interface DraggableProps extends HandleProps {
  grip: SharedValue<Grip | null>;
  onDrop: (place: Point) => void;
}

/** A handle that also moves its element: by dragging, by arrow keys, or by a screen reader's actions. */
export function DraggableHandle({ grip, onDrop, onPress, ...props }: DraggableProps): ReactNode {
  const { t } = useTranslator();
  const {
    target: { id, box },
    viewport,
  } = props;
  const ref = useRef<View>(null);

  const movedBy = (x: number, y: number): Point => {
    'worklet';
    return keepInside({ ...box, x: box.x + x, y: box.y + y }, viewport);
  };
  const nudges = Object.fromEntries(NUDGES.map(({ key, x, y }) => [key, () => onDrop(movedBy(x, y))]));
  useKeys(nudges, ref);

  const tapOrDrag = useTapOrDrag(onPress);
  const drag = tapOrDrag.drag
    .onUpdate(({ translationX, translationY }) => {
      'worklet';
      grip.set({ id, ...movedBy(translationX, translationY) });
    })
    .onEnd(({ translationX, translationY }) => {
      'worklet';
      scheduleOnRN(onDrop, movedBy(translationX, translationY));
    });

  return (
    <GestureDetector gesture={drag}>
      <ElementHandle
        {...props}
        ref={ref}
        onPress={tapOrDrag.onPress}
        accessibilityActions={NUDGES.map(({ key, label }) => ({ name: key, label: t(label) }))}
        onAccessibilityAction={({ nativeEvent }) => nudges[nativeEvent.actionName]()}
      />
    </GestureDetector>
  );
}
