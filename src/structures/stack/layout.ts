import { usableSize } from '@/animation/camera';
import { clamp, type Box } from '@/animation/geometry';
import { roundCorners } from '@/animation/polyline';
import { viaLane, type Route } from '@/animation/routes';
import type { Link, Scene } from '@/animation/scene';

import { ITEM_CAPACITY } from '../core/item';
import type { LayoutContext, Snapshot } from '../core/structure';
import { outputStrip, stripHeight } from '../layout/outputStrip';
import { caption, itemShape, marker, slot } from '../layout/shapes';
import { say, type Stack, type StackCue } from './model';

const ITEM_WIDTH = 84;
const WALL_X = ITEM_WIDTH / 2 + 6;
const SCENE_LEFT = -126;
const STRIP_X = WALL_X + 12;
const STRIP_WIDTH = 86;
/** The lane above and to the right of the output strip. It fits the widest output. */
const OUTPUT_LANE_WIDTH = 38;
const OUTPUT_LANE_RIGHT = STRIP_X + STRIP_WIDTH + OUTPUT_LANE_WIDTH;
const FEWEST_ROWS = 3;
/** The space over the bin, in rows, where values pass on their way in and out. */
const HEADROOM = 1.4;

function bin(rimY: number): Link {
  const corners = [
    { x: -WALL_X, y: rimY },
    { x: -WALL_X, y: 4 },
    { x: WALL_X, y: 4 },
    { x: WALL_X, y: rimY },
  ];
  return { id: 'bin', look: 'wall', tone: 'idle', course: roundCorners(corners, 12) };
}

/** Passes above the stack and the output strip, then enters the strip's last row from the right. */
function createPopRoute(overheadY: number, stripTop: number): Route {
  const laneX = OUTPUT_LANE_RIGHT - OUTPUT_LANE_WIDTH / 2;
  const laneY = Math.min(overheadY, stripTop - OUTPUT_LANE_WIDTH / 2);
  return (from, to) =>
    roundCorners(
      [from, { x: from.x, y: laneY }, { x: laneX, y: laneY }, { x: laneX, y: to.y }, to],
      OUTPUT_LANE_WIDTH / 2,
    );
}

export function layout(
  { state, tones, cue = {} }: Snapshot<Stack, StackCue>,
  { viewport, translate }: LayoutContext,
): Scene {
  const { items, outputs } = state;
  const top = items.length - (cue.waiting ? 0 : 1);
  const isLeaving = tones[outputs.at(-1)?.id ?? ''] === 'removed';
  // The bin keeps its height while a value is lifted out over the rim.
  const rows = clamp(top + (isLeaving ? 3 : 2), FEWEST_ROWS, ITEM_CAPACITY);
  const pitch = clamp((usableSize(viewport).height - 6) / (rows + HEADROOM), 17, 42);
  const height = pitch - clamp(pitch / 8, 2, 4);
  const rowBox = (index: number): Box => ({ x: 0, y: -(index + 0.5) * pitch, width: ITEM_WIDTH, height });
  const overheadY = -(rows + HEADROOM - 0.6) * pitch;
  const pushMotion = { route: viaLane(overheadY, pitch * 0.7) };

  const shapes = items.map((item, index) => {
    const box = rowBox(index === top && cue.isRaised ? index + 0.45 : index);
    return itemShape(item, box, tones, tones[item.id] === 'inserted' ? { motion: pushMotion } : {});
  });
  for (let index = 0; index < rows; index++) {
    const box = rowBox(index);
    shapes.push(caption(`index.${index}`, String(index), { x: -WALL_X - 13, y: box.y }));
    if (index >= items.length + (cue.isRaised ? 1 : 0)) shapes.push(slot(`slot.${index}`, box, tones));
  }
  if (top >= 0) shapes.push(marker('top', 'top', { x: -WALL_X - 24, y: rowBox(top).y }, 'right'));
  const links = [bin(-rows * pitch)];
  if (cue.waiting) {
    const box = { ...rowBox(0), x: SCENE_LEFT + ITEM_WIDTH / 2 + 4, y: overheadY };
    shapes.push(itemShape(cue.waiting, box, tones));
    // Drawn from the free place outwards, so that the value uses it up as it goes.
    const course = pushMotion.route({ x: 0, y: rowBox(top).y }, { x: box.x + ITEM_WIDTH / 2, y: overheadY });
    links.push({ id: 'wayIn', look: 'dashed', tone: 'inserted', course });
  }

  const strip = { title: translate(say('outputs')), items: outputs, width: STRIP_WIDTH };
  const stripTop = 4 - stripHeight(strip);
  const popMotion = isLeaving ? { route: createPopRoute(overheadY, stripTop) } : undefined;
  shapes.push(...outputStrip(strip, { x: STRIP_X, y: stripTop }, tones, popMotion));
  const sceneRight = outputs.length > 0 ? OUTPUT_LANE_RIGHT : -SCENE_LEFT;
  const sceneTop = Math.min(-(rows + HEADROOM) * pitch, stripTop - OUTPUT_LANE_WIDTH);

  return {
    shapes,
    links,
    room: { left: SCENE_LEFT, right: sceneRight, top: sceneTop, bottom: 6 },
    focus: rowBox(top),
  };
}
