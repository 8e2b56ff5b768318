import { boundsOf, clamp, type Bounds } from '@/animation/geometry';
import { MIN_FONT_SIZE, textWidth } from '@/animation/lettering';
import { via } from '@/animation/routes';
import type { Motion, SceneShape } from '@/animation/scene';

import type { Tones } from '../core/operation';
import { element, itemShape, widthToHold } from '../layout/shapes';
import type { TreeCue } from './model';

const GAP = 3;

interface Surroundings {
  host: SceneShape;
  hostParent?: SceneShape;
  original?: SceneShape;
  /** The clear height between two levels, which is where a visitor hovers. */
  levelGap: number;
  room: Bounds;
}

function motionOf(width: number, { host, hostParent, original }: Surroundings): Motion {
  if (original) {
    const { top, right, bottom } = boundsOf(host);
    const [beside, below] = [right + width / 2 + GAP * 2, bottom + width / 2 + GAP];
    const route = via(
      { x: host.x, y: below + width },
      { x: beside, y: below },
      { x: beside, y: top - width / 2 },
    );
    return { enterFrom: original, route, exitTo: host };
  }
  if (!hostParent) return {};
  const x = hostParent.x + Math.sign(host.x - hostParent.x) * ((host.width + width) / 2 + GAP * 2);
  return {
    route: via({ x, y: boundsOf(hostParent).top - width / 2 }, { x, y: boundsOf(hostParent).bottom }),
  };
}

/** The hovering value with its comparison beside it, so that together they read `40 > 30`. */
export function visitorShapes(
  { item, comparison }: NonNullable<TreeCue['visitor']>,
  tones: Tones,
  surroundings: Surroundings,
): SceneShape[] {
  const { host, hostParent, levelGap, room } = surroundings;
  const height = Math.min(26, levelGap - 4);
  const width = widthToHold([item.value], height);
  const bubbleWidth = comparison ? textWidth(comparison, MIN_FONT_SIZE) + 14 : 0;
  const span = comparison ? width + GAP + bubbleWidth : width;

  // It keeps to the side away from the edge that comes down from the parent.
  const outward = hostParent ? Math.sign(host.x - hostParent.x) : 0;
  const left = clamp(host.x + ((outward - 1) * span) / 2, room.left, room.right - span);
  const y = boundsOf(host).top - 2 - height / 2;
  const radius = height / 2;

  const shapes = [
    itemShape(item, { x: left + width / 2, y, width, height }, tones, {
      radius,
      motion: motionOf(width, surroundings),
    }),
  ];
  if (comparison) {
    const box = { x: left + span - bubbleWidth / 2, y, width: bubbleWidth, height: Math.min(height, 20) };
    shapes.push(
      element(`comparison.${host.id}`, comparison, box, {}, { look: 'bubble', radius: box.height / 2 }),
    );
  }
  return shapes;
}
