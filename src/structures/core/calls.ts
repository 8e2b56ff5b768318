import type { Call } from './operation';
import type { Random } from './structure';

/** Two digits at most, so that suggested and random values are quick to compare. */
export const FRIENDLY_VALUES = Array.from({ length: 99 }, (_, index) => index + 1);

export const FRIENDLY_KEYS =
  'cat dog sun sea fox owl bee ant map key tea ice moon star fish bird tree rain leaf wind'.split(' ');

const RANDOM_FILL_SIZE = 7;

export const callsWith = (op: string, values: number[]): Call[] => values.map((value) => ({ op, value }));

export const repeated = (op: string, times: number): Call[] => Array.from({ length: times }, () => ({ op }));

/** Draws without putting back. */
export function draw<T>(pool: readonly T[], random: Random, count: number = RANDOM_FILL_SIZE): T[] {
  const left = [...pool];
  return Array.from({ length: count }, () => left.splice(Math.floor(random() * left.length), 1)[0]);
}

export function randomValuesFor(op: string): (random: Random) => Call[] {
  return (random) => callsWith(op, draw(FRIENDLY_VALUES, random));
}
