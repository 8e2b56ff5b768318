import type { Skia as SkiaApi, SkFont, SkPaint, SkPath, SkTypeface } from '@shopify/react-native-skia';

import { mix } from '@/animation/geometry';
import type { Tone } from '@/animation/scene';
import type { Theme } from '@/theme/themes';

/** Passed in, not imported, because the web build loads Skia after the app has started. */
export type SkiaModule = Pick<
  typeof import('@shopify/react-native-skia'),
  'Skia' | 'PaintStyle' | 'StrokeCap' | 'StrokeJoin'
>;

export type Rgba = number[];

/** Made once and reused for every frame. */
export interface Brushes {
  Skia: typeof SkiaApi;
  fill: SkPaint;
  stroke: SkPaint;
  /** A stroke with square ends. */
  band: SkPaint;
  dashes: SkPaint;
  font: SkFont;
  /** One unit long, pointing right, with its tip at the origin. */
  arrowhead: SkPath;
}

export interface Inks {
  fills: Record<Tone, Rgba>;
  lines: Record<Tone, Rgba>;
  labels: Record<Tone, Rgba>;
  ink: Rgba;
  text: Rgba;
  caption: Rgba;
  border: Rgba;
  floor: Rgba;
  brand: Rgba;
  onBrand: Rgba;
}

export interface Kit extends Brushes {
  inks: Inks;
}

export function makeBrushes(
  { Skia, PaintStyle, StrokeCap, StrokeJoin }: SkiaModule,
  typeface: SkTypeface,
): Brushes {
  const fill = Skia.Paint();
  const band = fill.copy();
  band.setStyle(PaintStyle.Stroke);
  const stroke = band.copy();
  stroke.setStrokeCap(StrokeCap.Round);
  stroke.setStrokeJoin(StrokeJoin.Round);
  const dashes = band.copy();
  dashes.setPathEffect(Skia.PathEffect.MakeDash([4, 4]));
  const font = Skia.Font(typeface);
  // Unrounded advances, which are what layouts measure with.
  font.setLinearMetrics(true);
  const arrowhead = Skia.PathBuilder.Make().moveTo(0, 0).lineTo(-1, -0.6).lineTo(-1, 0.6).close().build();
  return { Skia, fill, stroke, band, dashes, font, arrowhead };
}

export function makeKit(brushes: Brushes, { colors, toneFills, toneLines }: Theme): Kit {
  const rgba = (color: string): Rgba => [...brushes.Skia.Color(color)];
  const byTone = (colorOf: (tone: Tone) => string): Record<Tone, Rgba> => ({
    idle: rgba(colorOf('idle')),
    active: rgba(colorOf('active')),
    inserted: rgba(colorOf('inserted')),
    removed: rgba(colorOf('removed')),
    visited: rgba(colorOf('visited')),
  });
  const inks: Inks = {
    fills: byTone((tone) => toneFills[tone]),
    lines: byTone((tone) => toneLines[tone]),
    labels: byTone((tone) => (tone === 'idle' ? colors.text : colors.ink)),
    ink: rgba(colors.ink),
    text: rgba(colors.text),
    caption: rgba(colors.textSecond),
    border: rgba(colors.elementBorder),
    floor: rgba(colors.floor),
    brand: rgba(colors.brand),
    onBrand: rgba(colors.onBrand),
  };
  return { ...brushes, inks };
}

export function mixColors(from: Rgba, to: Rgba, share: number): Rgba {
  'worklet';
  return from === to ? to : from.map((channel, index) => mix(channel, to[index], share));
}

/** Loads a brush with a colour, and a width if it strokes. */
export function dip(brush: SkPaint, color: Rgba, opacity: number, width?: number): SkPaint {
  'worklet';
  brush.setColor(Float32Array.of(color[0], color[1], color[2], color[3] * opacity));
  if (width !== undefined) brush.setStrokeWidth(width);
  return brush;
}
