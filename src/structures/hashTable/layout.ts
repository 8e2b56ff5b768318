import { usableSize } from '@/animation/camera';
import { boundsOf, clamp } from '@/animation/geometry';
import { MIN_FONT_SIZE, textWidth } from '@/animation/lettering';
import { routeHorizontalFirst, routeVerticalFirst } from '@/animation/routes';
import type { Link, Motion, Scene, SceneShape } from '@/animation/scene';
import { formatNumber } from '@/i18n/message';

import type { LayoutContext, Snapshot } from '../core/structure';
import { element } from '../layout/shapes';
import { BUCKET_COUNT, bucketId, say, type Entry, type HashCue, type HashTable } from './model';
import { workingShapes } from './working';

const WIDEST_PANEL = 300;
const BUCKET_WIDTH = 30;
const ARROW_LENGTH = 16;
const INSET = 3;

const formatEntry = ({ key, value }: Entry): string =>
  value === null ? key : `${key} : ${formatNumber(value)}`;

const getEntryWidth = (entry: Entry): number =>
  Math.max(36, textWidth(formatEntry(entry), MIN_FONT_SIZE) + 18);

/** The probe starts centred, or to the right of the longest chain so that it descends without crossing one. */
function getProbeStartLeft(probe: Entry, chainsRight: number, panelWidth: number): number {
  const maxLeft = panelWidth - getEntryWidth(probe);
  return clamp(chainsRight + ARROW_LENGTH, maxLeft / 2, maxLeft);
}

/** The spare row opens before the probe enters it, and closes after the probe has left it. */
function getRowTiming(cue: HashCue | undefined): Motion['timing'] {
  if (!cue) return 'whole';
  return cue.probe ? 'first' : 'last';
}

function arrowsAlong(row: SceneShape[]): Link[] {
  return row.slice(1).map((entry, index) => ({
    id: `${row[index].id}.next`,
    look: 'arrow',
    tone: entry.tone,
    ends: [row[index].id, entry.id],
  }));
}

export function layout(
  { state, tones, cue }: Snapshot<HashTable, HashCue>,
  { viewport, translate }: LayoutContext,
): Scene {
  const available = usableSize(viewport);
  const width = Math.min(available.width, WIDEST_PANEL);
  const formulaShapes = workingShapes(cue?.working, width, translate(say('rule')));
  const tableTop = formulaShapes[0].height + INSET;

  // There is one row more than there are buckets. The key travels in it, so it covers nothing.
  const over = cue?.probe?.over;
  const spareRow = over?.bucket ?? 0;
  const pitch = clamp((available.height - tableTop) / (BUCKET_COUNT + 1), 20, 31);
  const height = pitch - clamp(pitch - 19, 2, 5);
  const rowY = (row: number): number => tableTop + (row + 0.5) * pitch;

  const createEntryShape = (entry: Entry, left: number, y: number, motion: Motion): SceneShape => {
    const entryWidth = getEntryWidth(entry);
    const box = { x: left + entryWidth / 2, y, width: entryWidth, height };
    return element(entry.id, formatEntry(entry), box, tones, {
      radius: height / 2,
      fontSize: MIN_FONT_SIZE,
      motion,
    });
  };

  const rowMotion: Motion = { timing: getRowTiming(cue) };
  const rows = state.buckets.map((chain, bucket) => {
    const y = rowY(bucket < spareRow ? bucket : bucket + 1);
    const row = [
      element(
        bucketId(bucket),
        String(bucket),
        { x: INSET + BUCKET_WIDTH / 2, y, width: BUCKET_WIDTH, height },
        tones,
        { motion: rowMotion },
      ),
    ];
    chain.forEach((entry, index) => {
      const left = boundsOf(row[index]).right + ARROW_LENGTH;
      const motion = tones[entry.id] === 'inserted' ? { route: routeHorizontalFirst } : rowMotion;
      row.push(createEntryShape(entry, left, y, motion));
    });
    return row;
  });

  const table = rows.flat();
  const chainsRight = Math.max(...table.map((shape) => boundsOf(shape).right));

  const createProbeShape = (entry: Entry): SceneShape => {
    const left = over
      ? boundsOf(rows[over.bucket][over.position + 1]).left
      : getProbeStartLeft(entry, chainsRight, width);
    const motion = over?.position === -1 ? { route: routeVerticalFirst } : {};
    return createEntryShape(entry, left, rowY(spareRow), motion);
  };
  const probe = cue?.probe && createProbeShape(cue.probe.entry);
  // A long chain scrolls the buckets off screen, so the formula stays to show the bucket index.
  const stickyFormula = formulaShapes.map((shape) => ({ ...shape, isSticky: true }));

  // Without a focus the camera shows the top left corner, which holds the formula and the probe.
  const isHashing = probe && !over;
  const focus = isHashing ? undefined : (probe ?? table.findLast(({ tone }) => tone !== 'idle'));

  return {
    shapes: [...stickyFormula, ...table, ...(probe ? [probe] : [])],
    links: rows.flatMap(arrowsAlong),
    room: {
      left: 0,
      right: Math.max(width, chainsRight + INSET),
      top: 0,
      bottom: tableTop + (BUCKET_COUNT + 1) * pitch,
    },
    focus,
  };
}
