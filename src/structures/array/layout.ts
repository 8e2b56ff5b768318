import type { Box } from '@/animation/geometry';
import { arc, wrapping } from '@/animation/routes';
import type { Scene, SceneShape } from '@/animation/scene';

import { formatNumber } from '@/i18n/message';

import { ITEM_CAPACITY } from '../core/item';
import type { LayoutContext, Snapshot } from '../core/structure';
import { caption, itemShape, marker, slot } from '../layout/shapes';
import type { ArrayCue, ArrayState } from './model';

const CELL = { width: 40, height: 36 };
const COLUMN_PITCH = 45;
/** Leaves a lane between the rows, for the element that shifts from one to the other. */
const ROW_PITCH = CELL.height * 2 + 10;
const INDEX_OFFSET = CELL.height / 2 + 11;
const HELD_ABOVE = -CELL.height - 12;
const HELD_BELOW = CELL.height + 22;

export function layout(
  { state, tones, cue }: Snapshot<ArrayState, ArrayCue>,
  { viewport }: LayoutContext,
): Scene {
  const isOneRow = viewport.width > Math.max(viewport.height * 2.2, ITEM_CAPACITY * COLUMN_PITCH + 12);
  const columns = isOneRow ? ITEM_CAPACITY : ITEM_CAPACITY / 2;
  const boxAt = (index: number): Box => ({
    x: (index % columns) * COLUMN_PITCH,
    y: Math.floor(index / columns) * ROW_PITCH,
    ...CELL,
  });
  const hop = { route: wrapping(arc(8), COLUMN_PITCH) };

  const shapes: SceneShape[] = [];
  for (let index = 0; index < ITEM_CAPACITY; index++) {
    const box = boxAt(index);
    const item = state.cells.at(index);
    shapes.push(
      caption(`index.${index}`, String(index), { x: box.x, y: box.y + INDEX_OFFSET }),
      item
        ? itemShape(item, box, tones, tones[item.id] === 'inserted' ? {} : { motion: hop })
        : slot(`slot.${index}`, box, tones),
    );
  }

  if (cue) {
    // The lower row is reached from below and has its own pointer, so nothing passes through the upper one.
    const box = boxAt(cue.index);
    const isUpper = box.y === 0;
    if (cue.held) {
      shapes.push(itemShape(cue.held, { ...box, y: box.y + (isUpper ? HELD_ABOVE : HELD_BELOW) }, tones));
    } else {
      const pointer = marker(
        isUpper ? 'pointer.upper' : 'pointer.lower',
        `a[${cue.index}]${cue.read === undefined ? '' : ` = ${formatNumber(cue.read)}`}`,
        { x: box.x, y: box.y - CELL.height / 2 - 1 },
        'down',
      );
      const drop = isUpper ? 14 : 0;
      shapes.push({ ...pointer, motion: { enterFrom: { x: pointer.x, y: pointer.y - drop } } });
    }
  }

  const last = boxAt(ITEM_CAPACITY - 1);
  const hasRoomToHold = viewport.height > 220;
  return {
    shapes,
    links: [],
    room: {
      left: -CELL.width / 2 - 6,
      right: last.x + CELL.width / 2 + 6,
      top: (hasRoomToHold ? HELD_ABOVE : 0) - CELL.height / 2 - 4,
      bottom: last.y + (hasRoomToHold ? HELD_BELOW : 0) + CELL.height / 2 + 4,
    },
    focus: shapes.find(({ tone }) => tone === 'active') ?? (cue && boxAt(cue.index)),
  };
}
