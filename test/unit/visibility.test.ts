import { fitsReadably } from '@/animation/camera';
import { boundsOf, distance } from '@/animation/geometry';
import { sampleFrame } from '@/animation/sampleFrame';

import { createCalls, DESCENDING_VALUES, repeatCall } from '../support/calls';
import { createTimelines, sampleFrames, VIEWER } from '../support/reels';
import { VIEWPORTS } from '../support/viewports';

const isMovingElement = ({ from, to }) => to.look === 'element' && distance(from, to) > 0;

describe.each(Object.entries(VIEWPORTS))('on the %s viewport', (_, viewport) => {
  function isClipped(sprite) {
    const { left, top, right, bottom } = boundsOf(sprite);
    return left < 0 || top < 0 || right > viewport.width || bottom > viewport.height;
  }

  function getVisibleLabels(timeline, progress) {
    const { sprites } = sampleFrame(timeline, progress, VIEWER);
    return sprites.filter((sprite) => !isClipped(sprite)).map((sprite) => sprite.to.label);
  }

  describe.each([
    ['stack', 'push', 'pop'],
    ['queue', 'enqueue', 'dequeue'],
    ['heap', 'insert', 'extractTop'],
  ])('filling and emptying the %s', (kind, insertOp, removeOp) => {
    const calls = [...createCalls(insertOp, DESCENDING_VALUES), ...repeatCall(removeOp, 12)];

    test('never requires panning', () => {
      const shots = createTimelines(kind, calls, viewport).flatMap((timeline) => timeline.shots);
      expect(shots.filter(({ bounds }) => !fitsReadably(bounds, viewport))).toEqual([]);
    });

    test('never clips a moving element', () => {
      const frames = createTimelines(kind, calls, viewport).flatMap((timeline) => sampleFrames(timeline));
      const sprites = frames.flatMap(([, frame]) => frame.sprites.filter(isMovingElement));
      expect(sprites.filter(isClipped).map((sprite) => sprite.to.id)).toEqual([]);
    });
  });

  test('a full heap of two-digit values shows its last index in both the tree and the array', () => {
    const timeline = createTimelines('heap', createCalls('insert', DESCENDING_VALUES), viewport).at(-1);
    const labels = getVisibleLabels(timeline, timeline.transitions.length);
    expect(labels.filter((label) => label === '11')).toHaveLength(2);
  });

  describe('appending to a hash chain that is wider than the canvas', () => {
    const collidingKeys = ['WWWWWWWM', 'WWWWWWMW', 'WWWWWMWW', 'WWWWMWWW', 'WWWMWWWW', 'WWMWWWWW'];
    const calls = collidingKeys.map((key) => ({ op: 'put', key }));

    test('shows the key and the buckets while the key is hashed', () => {
      const timeline = createTimelines('hashTable', calls, viewport).at(-1);
      expect(getVisibleLabels(timeline, 1)).toEqual(expect.arrayContaining([collidingKeys.at(-1), '0', '6']));
    });

    test('shows the formula after the buckets scroll off screen', () => {
      const timeline = createTimelines('hashTable', calls, viewport).at(-1);
      const labels = getVisibleLabels(timeline, timeline.transitions.length);
      expect(labels).not.toContain('6');
      expect(labels).toContain('686 mod 8 = 6');
    });
  });
});

test('in landscape, the hash result is on screen when it appears', () => {
  const landscapeViewport = { width: 463, height: 175 };
  const [timeline] = createTimelines('hashTable', [{ op: 'put', key: 'sun' }], landscapeViewport);
  const remainderStep = 3;
  const { sprites } = sampleFrame(timeline, remainderStep, VIEWER);
  const remainder = sprites.find((sprite) => sprite.to.label === '342 mod 8 = 6');
  expect(boundsOf(remainder).top).toBeGreaterThan(0);
});
