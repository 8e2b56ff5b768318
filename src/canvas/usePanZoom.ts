import { useLayoutEffect, useMemo, useState } from 'react';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { confine, fitsReadably, scaleToFit, type Camera } from '@/animation/camera';
import { clamp, type Size } from '@/animation/geometry';
import type { Shot } from '@/animation/timeline';

const CLOSEST_SCALE = 2.5;

export interface PanZoom {
  gesture: ComposedGesture;
  /** The learner's own view as it changes under their fingers, or null while the app frames the scene. */
  liveCamera: SharedValue<Camera | null>;
  /** The view in force when no gesture is under way. */
  camera: Camera;
  isOwn: boolean;
  isOverflowing: boolean;
  setCamera: (camera: Camera | null) => void;
}

/** Lets the learner move round a scene that is too large to show whole. A new `subject` hands the view back. */
export function usePanZoom(shot: Shot, viewport: Size, subject: unknown): PanZoom {
  const [chosen, choose] = useState<{ camera: Camera | null; subject: unknown }>();
  const own = chosen && chosen.subject === subject ? chosen.camera : null;
  const liveCamera = useSharedValue(own);
  useLayoutEffect(() => liveCamera.set(own), [liveCamera, own]);

  const isOverflowing = !fitsReadably(shot.bounds, viewport);
  const movable = isOverflowing ? shot : null;
  const gesture = useMemo(() => {
    const settle = (): void => choose({ camera: liveCamera.get(), subject });
    const adjust = (change: (camera: Camera, smallest: number) => Camera): void => {
      'worklet';
      if (!movable) return;
      const changed = change(liveCamera.get() ?? movable.camera, scaleToFit(movable.bounds, viewport));
      liveCamera.set(confine(changed, movable.bounds, viewport));
    };
    const pan = Gesture.Pan()
      .enabled(movable !== null)
      .onChange(({ changeX, changeY }) =>
        adjust(({ x, y, scale }) => ({ x: x + changeX, y: y + changeY, scale })),
      )
      .onEnd(() => scheduleOnRN(settle));
    const pinch = Gesture.Pinch()
      .enabled(movable !== null)
      .onChange(({ scaleChange, focalX, focalY }) =>
        adjust(({ x, y, scale }, smallest) => {
          const growth = clamp(scale * scaleChange, smallest, CLOSEST_SCALE) / scale;
          return {
            x: focalX + (x - focalX) * growth,
            y: focalY + (y - focalY) * growth,
            scale: scale * growth,
          };
        }),
      )
      .onEnd(() => scheduleOnRN(settle));
    return Gesture.Simultaneous(pan, pinch);
  }, [movable, viewport, liveCamera, subject]);

  return {
    gesture,
    liveCamera,
    camera: own ? confine(own, shot.bounds, viewport) : shot.camera,
    isOwn: own !== null,
    isOverflowing,
    setCamera: (camera) => choose({ camera, subject }),
  };
}
