import type { Tone } from '@/animation/scene';

export type StateTone = Exclude<Tone, 'idle'>;

/** Each state's symbol, as strokes in a circle of radius 1, so that none is told by colour alone. */
export const BADGE_STROKES: Record<StateTone, [x1: number, y1: number, x2: number, y2: number][]> = {
  active: [[0, 0, 0.01, 0]],
  inserted: [
    [-0.45, 0, 0.45, 0],
    [0, -0.45, 0, 0.45],
  ],
  removed: [
    [-0.32, -0.32, 0.32, 0.32],
    [0.32, -0.32, -0.32, 0.32],
  ],
  visited: [
    [-0.4, 0.03, -0.12, 0.32],
    [-0.12, 0.32, 0.42, -0.28],
  ],
};

/** The dot is one short, fat stroke. */
export const BADGE_STROKE_WIDTHS: Record<StateTone, number> = {
  active: 0.7,
  inserted: 0.24,
  removed: 0.24,
  visited: 0.24,
};
