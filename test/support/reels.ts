import { sampleFrame } from '@/animation/sampleFrame';
import { buildTimeline } from '@/animation/timeline';
import { translators } from '@/i18n/translator';
import { structureOf } from '@/structures';
import { runExample } from '@/structures/core/example';
import { isRefusal, runCalls } from '@/structures/core/runner';
import { layOutAll } from '@/structures/layout/layOutAll';

import { upTo } from '../../dev/driver/payloads';

export const VIEWER = { reducedMotion: false, camera: null, grip: null };

export const tracesOf = (structure, calls) =>
  runCalls(structure, structure.empty(), calls).outcomes.filter((outcome) => !isRefusal(outcome));

export function timelineOf(structure, snapshots, viewport, locale = 'en') {
  const scenes = layOutAll(structure, snapshots, { viewport, translate: translators[locale].plain });
  return buildTimeline(scenes, viewport);
}

/** Each operation as the app plays it: starting from the picture that the one before it left. */
export function reelsOf(structure, calls, viewport, locale) {
  let opening = { state: structure.empty(), tones: {} };
  return tracesOf(structure, calls).map((trace) => {
    const timeline = timelineOf(structure, [opening, ...trace.steps], viewport, locale);
    opening = trace.steps.at(-1);
    return { trace, timeline };
  });
}

export const createTimelines = (kind, calls, viewport) =>
  reelsOf(structureOf(kind), calls, viewport).map(({ timeline }) => timeline);

export const exampleTimelines = (structure, viewport) =>
  structure.examples.map(({ id }) => timelineOf(structure, runExample(structure, id).steps, viewport));

/** Returns `[progress, frame]` pairs at even intervals, including the first and the last frame. */
export function sampleFrames(timeline, framesPerStep = 10) {
  const frameCount = timeline.transitions.length * framesPerStep + 1;
  return upTo(frameCount).map((frameIndex) => {
    const progress = frameIndex / framesPerStep;
    return [progress, sampleFrame(timeline, progress, VIEWER)];
  });
}
