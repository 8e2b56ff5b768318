import type { SkCanvas, SkRRect } from '@shopify/react-native-skia';

import type { Sprite } from '@/animation/frame';
import { mix } from '@/animation/geometry';
import { CAP_HEIGHT, isCanvasText, textWidth } from '@/animation/lettering';

import { paintArrowhead } from './arrowhead';
import { dip, mixColors, type Kit, type Rgba } from './kit';

const BORDER = 1.4;
const HALO = 3;
const HALO_OPACITY = 0.26;
const POINTING_ANGLES = { right: 0, down: Math.PI / 2, left: Math.PI, up: -Math.PI / 2 };

function outlineOf({ x, y, width, height, radius }: Sprite, grow: number): SkRRect {
  'worklet';
  const rect = {
    x: x - width / 2 - grow,
    y: y - height / 2 - grow,
    width: width + 2 * grow,
    height: height + 2 * grow,
  };
  return { rect, rx: radius + grow, ry: radius + grow };
}

function paintLabel(canvas: SkCanvas, kit: Kit, sprite: Sprite, color: Rgba): void {
  'worklet';
  const { from, to, blend } = sprite;
  // A changing label fades out, and the new one in.
  const label = blend < 0.5 ? from.label : to.label;
  if (label === '' || !isCanvasText(label)) return;
  const opacity = sprite.opacity * (from.label === to.label ? 1 : Math.abs(2 * blend - 1));
  // Half-dp sizes keep the glyph cache small while the camera zooms.
  const size = Math.floor(sprite.fontSize * 2 + 0.01) / 2;
  const x = sprite.x - ((to.pointerCell ?? 0) * sprite.scale + textWidth(label, size)) / 2;
  kit.font.setSize(size);
  canvas.drawText(label, x, sprite.y + (size * CAP_HEIGHT) / 2, dip(kit.fill, color, opacity), kit.font);
}

function paintPointer(canvas: SkCanvas, kit: Kit, sprite: Sprite, color: Rgba): void {
  'worklet';
  if (!sprite.to.pointing) return;
  const angle =
    POINTING_ANGLES[sprite.blend < 0.5 ? (sprite.from.pointing ?? sprite.to.pointing) : sprite.to.pointing];
  const reach = (sprite.to.look === 'marker' ? 5 : 9) * sprite.scale;
  const tip = {
    x: sprite.x + Math.cos(angle) * (sprite.width / 2 + reach),
    y: sprite.y + Math.sin(angle) * (sprite.height / 2 + reach),
  };
  paintArrowhead(canvas, kit, tip, angle, 6.5 * sprite.scale, color, sprite.opacity);
}

function paintElement(canvas: SkCanvas, kit: Kit, sprite: Sprite): void {
  'worklet';
  const { from, to, tint, opacity, scale, x, y, width, height } = sprite;
  const { fills, labels, border } = kit.inks;
  const fill = mixColors(fills[from.tone], fills[to.tone], tint);
  // Not blended: half-way, it would match the fill and could not be read.
  const label = labels[tint < 0.5 ? from.tone : to.tone];
  const glow = mix(Number(from.tone !== 'idle'), Number(to.tone !== 'idle'), tint);

  if (glow > 0)
    canvas.drawRRect(outlineOf(sprite, HALO * scale), dip(kit.fill, fill, opacity * glow * HALO_OPACITY));
  // The border is a fill too, which costs far less than a stroke. It fades first, so as not to show through.
  canvas.drawRRect(outlineOf(sprite, BORDER / 2), dip(kit.fill, border, opacity ** 4));
  canvas.drawRRect(outlineOf(sprite, -BORDER / 2), dip(kit.fill, fill, opacity));
  if (to.pointerCell) {
    const divider = x + width / 2 - to.pointerCell * scale;
    canvas.drawLine(divider, y - height / 2, divider, y + height / 2, dip(kit.band, border, opacity, BORDER));
    canvas.drawCircle(divider + (to.pointerCell * scale) / 2, y, 2.4 * scale, dip(kit.fill, label, opacity));
  }
  paintLabel(canvas, kit, sprite, label);
}

export function paintSprite(canvas: SkCanvas, kit: Kit, sprite: Sprite): void {
  'worklet';
  const { inks } = kit;
  const { look } = sprite.to;
  if (look === 'element') return paintElement(canvas, kit, sprite);
  if (look === 'slot') {
    return canvas.drawRRect(
      outlineOf(sprite, -1),
      dip(kit.dashes, inks.lines.idle, sprite.opacity * 0.75, 1.2),
    );
  }

  const [ground, ink] = {
    panel: [inks.floor, inks.text],
    marker: [inks.brand, inks.onBrand],
    bubble: [inks.text, inks.onBrand],
    note: [null, inks.text],
    caption: [null, inks.caption],
  }[look] as [Rgba | null, Rgba];
  if (ground) canvas.drawRRect(outlineOf(sprite, 0), dip(kit.fill, ground, sprite.opacity));
  paintPointer(canvas, kit, sprite, ground ?? ink);
  paintLabel(canvas, kit, sprite, ink);
}
