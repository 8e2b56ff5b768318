import { upTo } from '../../dev/driver/payloads';

/** Twelve two-digit values. Each one sifts up to the root of a min-heap. */
export const DESCENDING_VALUES = [96, 88, 80, 72, 64, 56, 48, 40, 32, 24, 16, 10];

export const createCalls = (op, values) => values.map((value) => ({ op, value }));

export const repeatCall = (op, count) => upTo(count).map(() => ({ op }));
