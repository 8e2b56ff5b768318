import { createCalls, DESCENDING_VALUES, repeatCall } from '../support/calls';
import { overlaps } from '../support/faults';
import { createTimelines, sampleFrames } from '../support/reels';
import { VIEWPORTS } from '../support/viewports';

/** One sample for each display frame of a 500 ms step at 60 Hz. */
const FRAMES_PER_STEP = 30;

/** Plays `calls` from an empty structure and lists the overlaps between visible shapes that pass `shapeFilter`. */
function findCollisions(kind, calls, viewport, shapeFilter = () => true) {
  const frames = createTimelines(kind, calls, viewport).flatMap((timeline) =>
    sampleFrames(timeline, FRAMES_PER_STEP),
  );
  const collisions = frames.flatMap(([, frame]) => {
    const sprites = frame.sprites.filter((sprite) => sprite.opacity > 0.5 && shapeFilter(sprite.to));
    return overlaps({ sprites });
  });
  return [...new Set(collisions)];
}

describe.each(Object.entries(VIEWPORTS))('on the %s viewport', (_, viewport) => {
  test.each([
    ['two-digit', DESCENDING_VALUES],
    ['maximum-width', DESCENDING_VALUES.map(() => -999)],
  ])('a popped %s value avoids the output strip', (_, values) => {
    const calls = [...createCalls('push', values), ...repeatCall('pop', 12)];
    expect(findCollisions('stack', calls, viewport)).toEqual([]);
  });

  test('a dequeued value avoids the front marker', () => {
    const calls = [...createCalls('enqueue', DESCENDING_VALUES), ...repeatCall('dequeue', 10)];
    expect(findCollisions('queue', calls, viewport)).toEqual([]);
  });

  test('a swapped heap array cell avoids the other cells', () => {
    const calls = [...createCalls('insert', DESCENDING_VALUES), { op: 'setMode', mode: 'max' }];
    const isArrayCell = (shape) => shape.id.endsWith('.cell');
    expect(findCollisions('heap', calls, viewport, isArrayCell)).toEqual([]);
  });

  test('a swapped value avoids the other values in a three-level heap', () => {
    const calls = createCalls('insert', DESCENDING_VALUES.slice(0, 7));
    const isElement = (shape) => shape.look === 'element';
    expect(findCollisions('heap', calls, viewport, isElement)).toEqual([]);
  });

  test('a hashed key avoids the chains of the buckets that it skips', () => {
    const keys = ['cat', 'dog', 'god', 'ab', 'ba', 'sun', 'orange', 'lemon'];
    const calls = keys.map((key) => ({ op: 'put', key, value: 1 }));
    expect(findCollisions('hashTable', calls, viewport)).toEqual([]);
  });
});
