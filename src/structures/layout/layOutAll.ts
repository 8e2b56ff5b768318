import { fitsReadably, sceneBounds } from '@/animation/camera';
import type { Scene } from '@/animation/scene';

import type { LayoutContext, Snapshot, Structure } from '../core/structure';

/** The heights of an empty structure's hint: with its button, and as one line. */
export const HINT_HEIGHTS = { full: 96, compact: 28 };

function aboveHint(structure: Structure, snapshot: Snapshot, context: LayoutContext): Scene {
  const [full, compact] = [HINT_HEIGHTS.full, HINT_HEIGHTS.compact].map((footer) => {
    const viewport = { ...context.viewport, height: Math.max(1, context.viewport.height - footer) };
    const scene = { ...structure.layout(snapshot, { ...context, viewport }), footer };
    return { scene, fits: viewport.height > footer && fitsReadably(sceneBounds(scene), viewport) };
  });
  return full.fits ? full.scene : compact.scene;
}

/** Lays out a run of snapshots. If it starts or ends empty, that scene leaves room for the hint. */
export function layOutAll(structure: Structure, snapshots: Snapshot[], context: LayoutContext): Scene[] {
  return snapshots.map((snapshot, index) => {
    const isAtRest = index === 0 || index === snapshots.length - 1;
    const needsRoom = isAtRest && structure.size(snapshot.state) === 0 && !structure.hasRoomForHint;
    return needsRoom ? aboveHint(structure, snapshot, context) : structure.layout(snapshot, context);
  });
}
