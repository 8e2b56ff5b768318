import type { SkCanvas, SkPaint } from '@shopify/react-native-skia';

import type { Wire } from '@/animation/frame';
import { mix } from '@/animation/geometry';
import { leadingPart, lengthOf, type Polyline } from '@/animation/polyline';
import type { Tone } from '@/animation/scene';

import { paintArrowhead } from './arrowhead';
import { dip, mixColors, type Kit } from './kit';

const ARROWHEAD = 7;

function widthOf(tone: Tone): number {
  'worklet';
  return tone === 'idle' ? 1.5 : 2.75;
}

function strokeLine(canvas: SkCanvas, { Skia }: Kit, line: Polyline, brush: SkPaint): void {
  'worklet';
  if (line.length === 2) return canvas.drawLine(line[0].x, line[0].y, line[1].x, line[1].y, brush);
  const path = Skia.Path.Polygon(line, false);
  canvas.drawPath(path, brush);
  path.dispose();
}

export function paintWire(
  canvas: SkCanvas,
  kit: Kit,
  { link, points, oldTone, blend, opacity, scale }: Wire,
): void {
  'worklet';
  const { lines, floor } = kit.inks;
  const length = lengthOf(points);
  if (length === 0) return;
  if (link.look === 'floor') {
    return strokeLine(canvas, kit, points, dip(kit.band, floor, opacity, (link.thickness ?? 0) * scale));
  }

  const head = link.look === 'arrow' ? Math.min(ARROWHEAD * scale, length) : 0;
  const shaft = leadingPart(points, 1 - (head * 0.8) / length);
  const brush = link.look === 'dashed' ? kit.dashes : kit.band;
  const color = mixColors(lines[oldTone], lines[link.tone], blend);

  // A state's colour runs along the wire; going back to idle it just fades.
  if (oldTone !== link.tone && link.tone !== 'idle' && blend < 1) {
    strokeLine(canvas, kit, shaft, dip(brush, lines[oldTone], opacity, widthOf(oldTone) * scale));
    if (blend > 0) {
      strokeLine(
        canvas,
        kit,
        leadingPart(shaft, blend),
        dip(brush, lines[link.tone], opacity, widthOf(link.tone) * scale),
      );
    }
  } else {
    strokeLine(
      canvas,
      kit,
      shaft,
      dip(brush, color, opacity, mix(widthOf(oldTone), widthOf(link.tone), blend) * scale),
    );
  }

  if (head > 0) {
    const [base, tip] = [shaft[shaft.length - 1], points[points.length - 1]];
    paintArrowhead(canvas, kit, tip, Math.atan2(tip.y - base.y, tip.x - base.x), head, color, opacity);
  }
}
