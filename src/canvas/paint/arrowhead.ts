import type { SkCanvas } from '@shopify/react-native-skia';

import type { Point } from '@/animation/geometry';

import { dip, type Kit, type Rgba } from './kit';

/** Draws a triangle of the given length with its point at `tip`, aimed at `angle` radians. */
export function paintArrowhead(
  canvas: SkCanvas,
  kit: Kit,
  tip: Point,
  angle: number,
  length: number,
  color: Rgba,
  opacity: number,
): void {
  'worklet';
  canvas.save();
  canvas.translate(tip.x, tip.y);
  canvas.rotate((angle * 180) / Math.PI, 0, 0);
  canvas.scale(length, length);
  canvas.drawPath(kit.arrowhead, dip(kit.fill, color, opacity));
  canvas.restore();
}
