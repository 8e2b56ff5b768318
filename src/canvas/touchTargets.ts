import { projectShape, type Camera } from '@/animation/camera';
import { clamp, type Box, type Size } from '@/animation/geometry';
import type { Direction, Scene } from '@/animation/scene';
import type { ElementInfo } from '@/structures/core/structure';
import { TOUCH_TARGET } from '@/theme/tokens';

/** An element as it lies on the screen. */
export interface TouchTarget {
  id: string;
  info: ElementInfo;
  box: Box;
  /** Grown towards thumb size, as far as the neighbours allow. */
  reach: Size;
  /** The side of the canvas beyond which it lies, if it is out of view. */
  beyond?: Direction;
}

function reachOf(box: Box, others: Box[]): Size {
  const reach = { width: Math.max(box.width, TOUCH_TARGET), height: Math.max(box.height, TOUCH_TARGET) };
  for (const other of others) {
    const gapX = Math.abs(other.x - box.x) - (other.width + box.width) / 2;
    const gapY = Math.abs(other.y - box.y) - (other.height + box.height) / 2;
    if (gapX > gapY) reach.width = clamp(box.width + gapX, box.width, reach.width);
    else reach.height = clamp(box.height + gapY, box.height, reach.height);
  }
  return reach;
}

function sideBeyond({ x, y }: Box, { width, height }: Size): Direction | undefined {
  if (y < 0 || y > height) return y < 0 ? 'up' : 'down';
  if (x < 0 || x > width) return x < 0 ? 'left' : 'right';
  return undefined;
}

export function touchTargets(
  elements: ElementInfo[],
  scene: Scene,
  camera: Camera,
  viewport: Size,
): TouchTarget[] {
  const placed = elements.flatMap((info) =>
    scene.shapes
      .filter(({ id }) => id === info.id || id === info.twinId)
      .map((shape) => ({ id: shape.id, info, box: projectShape(shape, camera) })),
  );
  const boxes = placed.map(({ box }) => box);
  return placed.map((target) => ({
    ...target,
    reach: reachOf(
      target.box,
      boxes.filter((box) => box !== target.box),
    ),
    beyond: sideBeyond(target.box, viewport),
  }));
}
