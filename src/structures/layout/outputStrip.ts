import type { Point } from '@/animation/geometry';
import { straight, wrapping } from '@/animation/routes';
import type { Motion, SceneShape } from '@/animation/scene';

import { valuesOf, type Item } from '../core/item';
import type { Tones } from '../core/operation';
import { heading, itemShape, widthToHold } from './shapes';

const TITLE_HEIGHT = 18;
const CHIP_HEIGHT = 22;
const GAP = 3;

export interface Strip {
  title: string;
  items: Item[];
  /** All that the strip will come to hold, so that it keeps its size as it fills. */
  expected?: Item[];
  width: number;
}

function measure({ items, expected = items, width }: Strip): {
  chipWidth: number;
  columns: number;
  rows: number;
} {
  const chipWidth = widthToHold(valuesOf(expected), 26);
  const columns = Math.max(1, Math.floor((width + GAP) / (chipWidth + GAP)));
  return { chipWidth, columns, rows: Math.ceil(expected.length / columns) };
}

export function stripHeight(strip: Strip): number {
  const { rows } = measure(strip);
  return rows === 0 ? 0 : TITLE_HEIGHT + rows * (CHIP_HEIGHT + GAP) - GAP;
}

/** What has come out of a structure, in order. `arrival` is how the newest item gets there. */
export function outputStrip(strip: Strip, topLeft: Point, tones: Tones, arrival?: Motion): SceneShape[] {
  const { title, items } = strip;
  if (items.length === 0) return [];
  const { chipWidth, columns } = measure(strip);
  // Existing outputs finish moving before the newest one arrives.
  const reflowMotion: Motion = { route: wrapping(straight, chipWidth + GAP), timing: 'early' };

  const chips = items.map((item, index) => {
    const box = {
      x: topLeft.x + (index % columns) * (chipWidth + GAP) + chipWidth / 2,
      y: topLeft.y + TITLE_HEIGHT + Math.floor(index / columns) * (CHIP_HEIGHT + GAP) + CHIP_HEIGHT / 2,
      width: chipWidth,
      height: CHIP_HEIGHT,
    };
    const motion = index === items.length - 1 && arrival ? arrival : reflowMotion;
    return itemShape(item, box, tones, { motion });
  });
  const titleShape = heading('outputs', title, { x: topLeft.x, y: topLeft.y + 7 });
  return [{ ...titleShape, motion: reflowMotion }, ...chips];
}
