import dayjs from 'dayjs';
import * as v from 'valibot';

import { COST_UNITS } from '@/structures/core/operation';
import type { NamedStructure } from '@/structures/core/structure';

// The stored format, which docs/stored-data.md describes. Every later release must open it.

const VERSION = 1;
export const LOG_LIMIT = 100;
export const SPEEDS = [0.5, 1, 2] as const;
export const APPEARANCES = ['system', 'light', 'dark'] as const;

export const SETTINGS_KEY = 'nodori.settings';
export const structureKey = (kind: string): string => `nodori.structure.${kind}`;
export const logKey = (kind: string): string => `nodori.log.${kind}`;

const timeSchema = v.pipe(
  v.string(),
  v.isoTimestamp(),
  v.check((time) => dayjs(time).isValid()),
);
const scalarSchema = v.union([v.string(), v.number()]);
const argsSchema = v.record(v.string(), v.union([scalarSchema, v.array(scalarSchema)]));

const logEntrySchema = v.object({
  id: v.string(),
  kind: v.string(),
  op: v.string(),
  /** JSON: the operation's inputs and the arguments of its message. */
  args: v.pipe(
    v.string(),
    v.check((text) => v.is(v.pipe(v.string(), v.parseJson(), argsSchema), text)),
  ),
  messageKey: v.string(),
  result: v.picklist(['ok', 'error']),
  at: timeSchema,
  steps: v.optional(v.array(v.object({ key: v.string(), args: v.optional(argsSchema) }))),
  cost: v.optional(v.record(v.picklist(COST_UNITS), v.pipe(v.number(), v.integer(), v.minValue(0)))),
});
export type LogEntry = v.InferOutput<typeof logEntrySchema>;

const logSchema = v.object({ version: v.literal(VERSION), entries: v.array(v.unknown()) });
const structureSchema = v.object({ version: v.literal(VERSION), kind: v.string(), payload: v.unknown() });

const settingsSchema = v.object({
  speed: v.fallback(v.picklist(SPEEDS), 1),
  reducedMotion: v.fallback(v.boolean(), false),
  appearance: v.fallback(v.picklist(APPEARANCES), 'system'),
  lastInterstitialAt: v.fallback(v.nullable(timeSchema), null),
});
export type Settings = v.InferOutput<typeof settingsSchema>;

export function encodeStructure(structure: NamedStructure, state: unknown): object {
  return {
    version: VERSION,
    kind: structure.kind,
    payload: structure.encode(state),
    updatedAt: dayjs().toISOString(),
  };
}

/** Returns null for a record that cannot be used. */
export function decodeStructure(structure: NamedStructure, json: unknown): unknown {
  return v.is(structureSchema, json) && json.kind === structure.kind ? structure.decode(json.payload) : null;
}

export const encodeLog = (entries: LogEntry[]): object => ({ version: VERSION, entries });

/** A bad entry costs only itself. */
export function decodeLog(kind: string, json: unknown): LogEntry[] {
  if (!v.is(logSchema, json)) return [];
  const entries = new Map<string, LogEntry>();
  for (const stored of json.entries) {
    const { success, output } = v.safeParse(logEntrySchema, stored);
    if (success && output.kind === kind && !entries.has(output.id)) entries.set(output.id, output);
    if (entries.size === LOG_LIMIT) break;
  }
  return [...entries.values()];
}

export const encodeSettings = (settings: Settings): object => ({ version: VERSION, ...settings });

/** A bad or missing setting takes its default. */
export function decodeSettings(json: unknown): Settings {
  const { success, output } = v.safeParse(settingsSchema, json);
  return success ? output : v.getFallbacks(settingsSchema);
}
