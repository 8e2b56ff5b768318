import type { SkCanvas } from '@shopify/react-native-skia';

import type { Sprite } from '@/animation/frame';
import { clamp } from '@/animation/geometry';
import type { Tone } from '@/animation/scene';
import { BADGE_STROKE_WIDTHS, BADGE_STROKES } from '@/theme/badges';

import { dip, type Kit } from './kit';

/** How far a rounded corner lies inside a square one, as a share of its radius. */
const CORNER_INSET = 1 - Math.SQRT1_2;

/** Draws a state's symbol on a sprite's upper right corner. `share` grows it from nothing. */
function paintBadge(canvas: SkCanvas, kit: Kit, sprite: Sprite, tone: Tone, share: number): void {
  'worklet';
  if (tone === 'idle' || share <= 0) return;
  const size = clamp(sprite.height * 0.19, 5.5, 11) * share;
  const inset = sprite.radius * CORNER_INSET - 2;
  const x = sprite.x + sprite.width / 2 - inset;
  const y = sprite.y - sprite.height / 2 + inset;
  const color = kit.inks.fills[tone];

  canvas.drawCircle(x, y, size + share, dip(kit.fill, color, sprite.opacity));
  canvas.drawCircle(x, y, size, dip(kit.fill, kit.inks.ink, sprite.opacity));
  const brush = dip(kit.stroke, color, sprite.opacity, BADGE_STROKE_WIDTHS[tone] * size);
  for (const [x1, y1, x2, y2] of BADGE_STROKES[tone]) {
    canvas.drawLine(x + x1 * size, y + y1 * size, x + x2 * size, y + y2 * size, brush);
  }
}

export function paintBadges(canvas: SkCanvas, kit: Kit, sprite: Sprite): void {
  'worklet';
  const { from, to, tint } = sprite;
  if (from.tone !== to.tone) paintBadge(canvas, kit, sprite, from.tone, 1 - tint);
  paintBadge(canvas, kit, sprite, to.tone, from.tone === to.tone ? 1 : tint);
}
