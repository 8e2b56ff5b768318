import type { Step } from '@/structures/core/runner';

const READING_MS = 1000;
const GLANCE_MS = 450;
const INTRODUCTION_MS = 2200;

/** How long step `position` holds at 1× once it has moved. The last needs no time, since it stays. */
export function holdMs(steps: Step[], position: number): number {
  if (position < 1 || position >= steps.length) return 0;
  const step = steps[position - 1];
  if (!step.source) return INTRODUCTION_MS;
  const isFamiliar = steps.slice(0, position - 1).some(({ say }) => say.key === step.say.key);
  return step.brief || isFamiliar ? GLANCE_MS : READING_MS;
}
