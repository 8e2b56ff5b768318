import type { SkCanvas, SkPicture } from '@shopify/react-native-skia';

import type { Frame } from '@/animation/frame';

import type { Kit } from './kit';
import { paintBadges } from './paintBadges';
import { paintSprite } from './paintSprite';
import { paintWire } from './paintWire';

export function paintFrame(canvas: SkCanvas, kit: Kit, { wires, sprites }: Frame): void {
  'worklet';
  for (const wire of wires) paintWire(canvas, kit, wire);
  for (const sprite of sprites) paintSprite(canvas, kit, sprite);
  // Last, so that a neighbour never covers one.
  for (const sprite of sprites) paintBadges(canvas, kit, sprite);
}

export function recordFrame(kit: Kit, frame: Frame): SkPicture {
  'worklet';
  const recorder = kit.Skia.PictureRecorder();
  paintFrame(recorder.beginRecording(), kit, frame);
  const picture = recorder.finishRecordingAsPicture();
  recorder.dispose();
  return picture;
}
