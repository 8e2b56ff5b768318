import { aim, sceneBounds, type Camera } from './camera';
import { diffScenes, type Transition } from './diff';
import { enclose, type Bounds, type Point, type Size } from './geometry';
import type { Scene } from './scene';

/** How one scene is framed. */
export interface Shot {
  camera: Camera;
  bounds: Bounds;
}

/** Everything needed to draw any moment of an operation. Progress `n` shows scene `n`. */
export interface Timeline {
  viewport: Size;
  shots: Shot[];
  /** `transitions[n]` leads from scene `n` to scene `n + 1`. */
  transitions: Transition[];
}

/**
 * The steps share one framing, so the drawing does not breathe between them. The first and last
 * scenes are framed alone, so each operation starts exactly where the one before it ended.
 */
function frameScenes(scenes: Scene[], viewport: Size): Shot[] {
  const own = scenes.map(sceneBounds);
  const shared = enclose(own.slice(1));
  return scenes.map((scene, index) => {
    const bounds = index === 0 || index === scenes.length - 1 ? own[index] : shared;
    const focus: Point = scene.focus ?? { x: bounds.left, y: bounds.top };
    return {
      bounds,
      camera: aim(bounds, { ...viewport, height: viewport.height - (scene.footer ?? 0) }, focus),
    };
  });
}

/** Takes two scenes or more. */
export function buildTimeline(scenes: Scene[], viewport: Size): Timeline {
  return {
    viewport,
    shots: frameScenes(scenes, viewport),
    transitions: scenes.slice(1).map((scene, index) => diffScenes(scenes[index], scene)),
  };
}
