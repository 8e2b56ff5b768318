import { usableSize } from '@/animation/camera';
import { boundsOf, clamp } from '@/animation/geometry';
import { MIN_FONT_SIZE, textWidth } from '@/animation/lettering';
import { acrossFirst, routeVerticalFirst } from '@/animation/routes';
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

const labelOf = ({ key, value }: Entry): string => (value === null ? key : `${key} : ${formatNumber(value)}`);

const getEntryWidth = (entry: Entry): number => Math.max(36, textWidth(labelOf(entry), MIN_FONT_SIZE) + 18);

/** The probe starts centred, or to the right of the longest chain so that it descends without crossing one. */
function getProbeStartLeft(probe: Entry, chainsRight: number, panelWidth: number): number {
  const maxLeft = panelWidth - getEntryWidth(probe);
  return clamp(chainsRight + ARROW_LENGTH, maxLeft / 2, maxLeft);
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
  const working = workingShapes(cue?.working, width, translate(say('rule')));
  const tableTop = working[0].height + INSET;

  // There is one row more than there are buckets. The key travels in it, so it covers nothing.
  const over = cue?.probe?.over;
  const spareRow = over?.bucket ?? 0;
  const pitch = clamp((available.height - tableTop) / (BUCKET_COUNT + 1), 20, 31);
  const height = pitch - clamp(pitch - 19, 2, 5);
  const rowY = (row: number): number => tableTop + (row + 0.5) * pitch;

  const pill = (entry: Entry, left: number, y: number, motion: Motion): SceneShape => {
    const label = labelOf(entry);
    const pillWidth = Math.max(36, textWidth(label, MIN_FONT_SIZE) + 18);
    const box = { x: left + pillWidth / 2, y, width: pillWidth, height };
    return element(entry.id, label, box, tones, {
      radius: height / 2,
      fontSize: MIN_FONT_SIZE,
      motion,
    });
  };

  // The spare row opens before the probe enters it, and closes after the probe has left it.
  const rowMotion: Motion = { timing: cue && !cue.probe ? 'last' : over ? 'first' : 'whole' };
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
      row.push(pill(entry, left, y, tones[entry.id] === 'inserted' ? { route: acrossFirst } : rowMotion));
    });
    return row;
  });

  const table = rows.flat();
  const chainsRight = Math.max(...table.map((shape) => boundsOf(shape).right));

  const createProbeShape = (entry: Entry): SceneShape => {
    const left = over
      ? boundsOf(rows[over.bucket][over.position + 1]).left
      : getProbeStartLeft(entry, chainsRight, width);
    return pill(entry, left, rowY(spareRow), over?.position === -1 ? { route: routeVerticalFirst } : {});
  };
  const probe = cue?.probe && createProbeShape(cue.probe.entry);
  // A long chain scrolls the buckets off screen, so the formula stays to show the bucket index.
  const stickyFormula = working.map((shape) => ({ ...shape, isSticky: true }));

  return {
    shapes: [...stickyFormula, ...table, ...(probe ? [probe] : [])],
    links: rows.flatMap(arrowsAlong),
    room: {
      left: 0,
      right: Math.max(width, chainsRight + INSET),
      top: 0,
      bottom: tableTop + (BUCKET_COUNT + 1) * pitch,
    },
    focus: over ? probe : table.findLast(({ tone }) => tone !== 'idle'),
  };
}
