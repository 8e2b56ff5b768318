import { confine, mixCameras, type Camera } from './camera';
import type { Frame } from './frame';
import { clamp } from './geometry';
import { ease, sampleTransition, type Grip } from './sampleTransition';
import type { Timeline } from './timeline';

/** What the learner adds to the picture. */
export interface Viewer {
  reducedMotion: boolean;
  /** Set once they have panned or pinched. */
  camera: Camera | null;
  grip: Grip | null;
}

function cameraOfScene({ shots, viewport }: Timeline, index: number, own: Camera | null): Camera {
  'worklet';
  return own ? confine(own, shots[index].bounds, viewport) : shots[index].camera;
}

function transitionAt({ transitions }: Timeline, progress: number): number {
  'worklet';
  return clamp(Math.ceil(progress) - 1, 0, transitions.length - 1);
}

function cameraAt(timeline: Timeline, progress: number, own: Camera | null): Camera {
  'worklet';
  const index = transitionAt(timeline, progress);
  return mixCameras(
    cameraOfScene(timeline, index, own),
    cameraOfScene(timeline, index + 1, own),
    ease(clamp(progress - index, 0, 1)),
  );
}

/** The new picture is solid before the old one starts to go, so what they share never dims. */
function crossFade<T extends { opacity: number }>(leaving: T[], coming: T[], share: number): T[] {
  'worklet';
  const faded = (parts: T[], opacity: number): T[] =>
    opacity > 0 ? parts.map((part) => ({ ...part, opacity: Math.min(1, opacity) })) : [];
  return [...faded(leaving, 2 - 2 * share), ...faded(coming, 2 * share)];
}

/** The whole picture as a pure function of progress, which counts steps. */
export function sampleFrame(timeline: Timeline, progress: number, viewer: Viewer): Frame {
  'worklet';
  const index = transitionAt(timeline, progress);
  const sampleAt = (share: number): Frame =>
    sampleTransition(
      timeline.transitions[index],
      share,
      cameraAt(timeline, index + share, viewer.camera),
      viewer.grip,
    );

  const share = clamp(progress - index, 0, 1);
  if (!viewer.reducedMotion) return sampleAt(share);

  const before = sampleAt(0);
  const after = sampleAt(1);
  return {
    wires: crossFade(before.wires, after.wires, share),
    sprites: crossFade(before.sprites, after.sprites, share),
  };
}
