import { clamp, type Box, type Point } from '@/animation/geometry';
import { MIN_FONT_SIZE, textWidth } from '@/animation/lettering';
import type { Direction, SceneShape } from '@/animation/scene';
import { formatNumber } from '@/i18n/message';

import type { Item } from '../core/item';
import type { Tones } from '../core/operation';

const LABEL_PADDING = 5;
const LARGEST_LABEL = 16;
const CAPTION_HEIGHT = 14;
const MARKER_HEIGHT = 18;
/** The space between a marker and what it points at, where its arrowhead is drawn. */
const MARKER_TIP = 7;

/** The height that a marker above or below something takes up. */
export const MARKER_BAND = MARKER_HEIGHT + MARKER_TIP;

type Extras = Partial<SceneShape>;

/** The narrowest shape that holds each of these values. */
export function widthToHold(values: number[], least: number): number {
  // Digits differ in width; measuring the widest keeps shapes the same size from value to value.
  const widest = (value: number): string => formatNumber(value).replace(/\d/g, '0');
  const widths = values.map((value) => textWidth(widest(value), MIN_FONT_SIZE) + LABEL_PADDING);
  return Math.floor(Math.max(least, ...widths));
}

/** A filled, labelled shape. Its label is as large as fits. */
export function element(id: string, label: string, box: Box, tones: Tones, extras: Extras = {}): SceneShape {
  const { x, y, width, height } = box;
  const labelRoom = (width - (extras.pointerCell ?? 0)) * 0.8;
  const fitting = Math.min(labelRoom / textWidth(label, 1), height * 0.46);
  return {
    id,
    look: 'element',
    x,
    y,
    width,
    height,
    radius: Math.min(9, height * 0.3),
    label,
    fontSize: clamp(Math.floor(fitting), MIN_FONT_SIZE, LARGEST_LABEL),
    tone: tones[id] ?? 'idle',
    ...extras,
  };
}

export function itemShape(item: Item, box: Box, tones: Tones, extras?: Extras): SceneShape {
  return element(item.id, formatNumber(item.value), box, tones, extras);
}

/** A dashed place that an element can fill. */
export function slot(id: string, box: Box, tones: Tones, extras?: Extras): SceneShape {
  return element(id, '', box, tones, { look: 'slot', ...extras });
}

export function caption(id: string, label: string, { x, y }: Point, extras?: Extras): SceneShape {
  const fontSize = extras?.fontSize ?? MIN_FONT_SIZE;
  const box = { x, y, width: textWidth(label, fontSize), height: CAPTION_HEIGHT };
  return element(id, label, box, {}, { look: 'caption', fontSize, ...extras });
}

/** A caption that starts at `start` instead of being centred on it. */
export function heading(id: string, label: string, start: Point): SceneShape {
  return caption(id, label, { x: start.x + textWidth(label, MIN_FONT_SIZE) / 2, y: start.y });
}

/** A named pointer, such as `top`, whose arrowhead touches `target`. */
export function marker(
  id: string,
  label: string,
  target: Point,
  pointing: Direction,
  extras?: Extras,
): SceneShape {
  const width = textWidth(label, MIN_FONT_SIZE) + 12;
  const sideways = width / 2 + MARKER_TIP;
  const upright = MARKER_HEIGHT / 2 + MARKER_TIP;
  const [dx, dy] = { up: [0, upright], down: [0, -upright], left: [sideways, 0], right: [-sideways, 0] }[
    pointing
  ];
  const box = { x: target.x + dx, y: target.y + dy, width, height: MARKER_HEIGHT };
  return element(id, label, box, {}, { look: 'marker', radius: MARKER_HEIGHT / 2, pointing, ...extras });
}
