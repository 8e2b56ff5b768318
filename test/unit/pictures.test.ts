import fc from 'fast-check';

import { fitsReadably } from '@/animation/camera';
import { sampleFrame } from '@/animation/sampleFrame';
import { changesBetween } from '@/canvas/web/changes';
import { formatNumber } from '@/i18n/message';
import { structureOf, STRUCTURES } from '@/structures';

import { OPERATIONS } from '../../dev/driver/operations';
import { graphOf, listOf, pairsAmong, treeOf, upTo } from '../../dev/driver/payloads';
import { anyCalls, runs } from '../support/arbitraries';
import { createCalls } from '../support/calls';
import { coveredMarkers, crossings, faultsAtRest, jumps, overlaps } from '../support/faults';
import { exampleTimelines, reelsOf, sampleFrames, timelineOf, VIEWER } from '../support/reels';
import { VIEWPORTS } from '../support/viewports';

const SMALL_PHONE = VIEWPORTS.smallPhone;

/** From a small phone with its keyboard up to a large tablet. */
const anyCanvas = fc.oneof(
  fc.constantFrom(SMALL_PHONE, { width: 324, height: 150 }, VIEWPORTS.phone, { width: 463, height: 175 }),
  fc.record({ width: fc.integer({ min: 284, max: 990 }), height: fc.integer({ min: 150, max: 860 }) }),
);

const markersCoveredIn = ({ timeline }) =>
  sampleFrames(timeline)
    .slice(0, -1)
    .flatMap(([progress, frame]) => coveredMarkers(frame, timeline.transitions[Math.floor(progress)]));

/** Halves the time between two frames until what moves between them is shown to move by degrees. */
function jumpsBetween(timeline, [start, before], [end, after]) {
  const found = jumps(before, after, 16);
  if (found.length === 0 || end - start < 0.001) return found;
  const middle = [(start + end) / 2, sampleFrame(timeline, (start + end) / 2, VIEWER)];
  return [
    ...jumpsBetween(timeline, [start, before], middle),
    ...jumpsBetween(timeline, middle, [end, after]),
  ];
}

describe.each(STRUCTURES)('$kind', (structure) => {
  const forEveryReel = (count, check) =>
    fc.assert(
      fc.property(anyCalls(structure), anyCanvas, fc.constantFrom('en', 'ja'), (calls, viewport, locale) =>
        reelsOf(structure, calls, viewport, locale).forEach(check),
      ),
      // Shrinking a failure here would take minutes.
      { ...runs(count), endOnFailure: true },
    );

  test('every step is tidy: nothing overlaps, labels fit and are readable, arrows are attached', () => {
    const isTree = ['bst', 'heap'].includes(structure.kind);
    const check = (timeline) => {
      for (const step of timeline.shots.keys()) {
        const frame = sampleFrame(timeline, step, VIEWER);
        expect([...faultsAtRest(frame), ...(isTree ? crossings(frame) : [])]).toEqual([]);
      }
    };
    exampleTimelines(structure, SMALL_PHONE).forEach(check);
    forEveryReel(16, ({ timeline }) => check(timeline));
  });

  test('nothing jumps, within an operation or from one to the next', () => {
    forEveryReel(4, ({ timeline }, index, reels) => {
      const frames = sampleFrames(timeline);
      expect(frames.slice(1).flatMap((frame, at) => jumpsBetween(timeline, frames[at], frame))).toEqual([]);
      const previous = index === 0 ? frames[0][1] : sampleFrame(reels[index - 1].timeline, Infinity, VIEWER);
      expect(jumps(previous, frames[0][1], 0.01)).toEqual([]);
    });
  });

  test('no marker passes under a resting element', () => {
    forEveryReel(4, (reel) => expect(markersCoveredIn(reel)).toEqual([]));
  });

  test('every operation shows something at once, and so does a second look or removal', () => {
    const { setup } = structure.examples[0];
    for (const [op, entries] of OPERATIONS[structure.kind] ?? []) {
      const calls = upTo(entries ? 1 : 2).map(() => ({ op, ...entries }));
      for (const { timeline } of reelsOf(structure, [...setup, ...calls], SMALL_PHONE).slice(setup.length)) {
        const [start, soon] = [0, 0.1].map((progress) => sampleFrame(timeline, progress, VIEWER));
        expect([op, changesBetween(start, soon).areas.length > 0]).toEqual([op, true]);
      }
    }
  });

  test('the last frame shows the saved state', () => {
    forEveryReel(8, ({ trace, timeline }) => {
      expect(structure.encode(trace.steps.at(-1).state)).toEqual(structure.encode(trace.state));
      const { sprites } = sampleFrame(timeline, trace.steps.length, VIEWER);
      const shown = (id) => sprites.find(({ to, opacity }) => to.id === id && opacity === 1)?.to.label;
      for (const { id, twinId = id, inputs } of structure.describe(trace.state)) {
        const { a, key, value } = inputs;
        const label = [a, key, value === undefined ? undefined : formatNumber(value)]
          .filter(Boolean)
          .join(' : ');
        expect([shown(id), shown(twinId)]).toEqual([label, label]);
      }
    });
  });

  test('with reduced motion nothing changes place during a fade', () => {
    forEveryReel(3, ({ timeline }) => {
      const placesAt = (progress) => {
        const { sprites, wires } = sampleFrame(timeline, progress, { ...VIEWER, reducedMotion: true });
        return JSON.stringify([
          sprites.map(({ x, y, width }) => [x, y, width]),
          wires.map(({ points }) => points),
        ]);
      };
      for (const step of timeline.transitions.keys()) {
        expect(new Set([0.01, 0.4, 0.99].map((share) => placesAt(step + share))).size).toBe(1);
      }
    });
  });
});

const WIDEST = upTo(12).map(() => -999);
const stillOf = (kind, payload) => {
  const still = { state: structureOf(kind).decode(payload), tones: {} };
  return timelineOf(structureOf(kind), [still, still], SMALL_PHONE);
};

test.each([
  ['stack', { items: WIDEST, outputs: WIDEST }],
  ['queue', { items: WIDEST, outputs: WIDEST }],
  ['array', { items: WIDEST }],
  ['linkedList', listOf(WIDEST)],
  ['heap', { items: WIDEST, mode: 'min' }],
  ['bst', treeOf([8, 4, 12, 2, 6, 10, 14, 1, 3, 5, 7, 9, 11, 13, 15].map((value) => value - 1000))],
  ['graph', graphOf('ABCDEFGHIJ', pairsAmong('ABCDEFGHIJ'))],
])('the widest %s fits a small phone whole', (kind, payload) => {
  const timeline = stillOf(kind, payload);
  expect(fitsReadably(timeline.shots[1].bounds, SMALL_PHONE)).toBe(true);
  expect(faultsAtRest(sampleFrame(timeline, 1, VIEWER))).toEqual([]);
});

test('an only child sits clearly to its own side', () => {
  const { sprites } = sampleFrame(stillOf('bst', treeOf([10, 90, 20])), 1, VIEWER);
  const [root, right, left] = ['10', '90', '20'].map((label) => sprites.find(({ to }) => to.label === label));
  expect(right.x - root.x).toBeGreaterThan(root.width / 2);
  expect(right.x - left.x).toBeGreaterThan(root.width / 2);
});

test.each([
  ['bst', createCalls('insert', upTo(15))],
  [
    'hashTable',
    upTo(12).map((index) => ({ op: 'put', key: `WWWWWWW${String.fromCharCode(33 + index * 8)}` })),
  ],
])('the view follows the new element down the longest %s', (kind, calls) => {
  const { timeline, trace } = reelsOf(structureOf(kind), calls, SMALL_PHONE).at(-1);
  expect(fitsReadably(timeline.shots.at(-1).bounds, SMALL_PHONE)).toBe(false);
  for (const index of trace.steps.keys()) {
    const { x, y } = sampleFrame(timeline, index + 1, VIEWER).sprites.find(
      ({ to }) => to.tone === 'inserted',
    );
    expect(Math.min(x, y, SMALL_PHONE.width - x, SMALL_PHONE.height - y)).toBeGreaterThan(10);
  }
});

test('the array’s pointer keeps clear of values and indices, going left and changing rows', () => {
  const calls = [
    ...upTo(12).map((index) => ({ op: 'insert', index, value: index })),
    ...[5, 0, 11, 1].map((index) => ({ op: 'get', index })),
  ];
  const reels = reelsOf(structureOf('array'), calls, SMALL_PHONE);
  expect(reels.flatMap(markersCoveredIn)).toEqual([]);
  const framesOfGets = reels.slice(-4).flatMap(({ timeline }) => sampleFrames(timeline));
  expect(framesOfGets.flatMap(([, frame]) => overlaps(frame))).toEqual([]);
});
