import { create } from 'zustand';

import { formatNumber, type Message } from '@/i18n/message';
import { byKind, structureOf, type StructureKind } from '@/structures';
import { draw, FRIENDLY_KEYS, FRIENDLY_VALUES } from '@/structures/core/calls';
import type { FieldName, Inputs } from '@/structures/core/operation';
import { isRefusal } from '@/structures/core/runner';
import { TEXT_LIMIT, TEXT_TOO_LONG } from '@/structures/input/parse';

import { perform } from './perform';
import { workspaceOf } from './workspaces';

/** What stands in one structure's fields. */
export interface Form {
  texts: Record<FieldName, string>;
  list: string;
  /** Fields that still hold the app's suggestion. What the learner typed is never replaced. */
  suggested: FieldName[];
  error: { field: FieldName; message: Message } | null;
  /** The one or two nodes tapped since the last operation, which are the ends of an edge. */
  tapped: string[];
}

const SUGGESTIONS: Partial<Record<FieldName, (number | string)[]>> = {
  value: FRIENDLY_VALUES,
  key: FRIENDLY_KEYS,
};

/** Something that the structure does not hold yet. */
function suggestion(kind: StructureKind, field: FieldName, current?: string): string {
  const held = structureOf(kind)
    .describe(workspaceOf(kind).state)
    .map(({ inputs }) => inputs[field]);
  const fresh = (SUGGESTIONS[field] ?? []).filter((item) => !held.includes(item) && String(item) !== current);
  return String(draw(fresh, Math.random, 1)[0]);
}

const freshForms = (): Record<StructureKind, Form> =>
  byKind(({ kind }) => ({
    texts: { value: suggestion(kind, 'value'), key: suggestion(kind, 'key'), index: '0', a: '', b: '' },
    list: '',
    suggested: ['value', 'key'],
    error: null,
    tapped: [],
  }));

export const useForms = create(freshForms);

export const resetForms = (): void => useForms.setState(freshForms());

const formOf = (kind: StructureKind): Form => useForms.getState()[kind];

function update(kind: StructureKind, changes: Partial<Form>): void {
  useForms.setState({ [kind]: { ...formOf(kind), ...changes } });
}

export function enter(kind: StructureKind, field: FieldName, text: string): void {
  const { texts, suggested } = formOf(kind);
  if (text.length > TEXT_LIMIT) return update(kind, { error: { field, message: TEXT_TOO_LONG } });
  update(kind, {
    texts: { ...texts, [field]: text },
    suggested: suggested.filter((name) => name !== field),
    error: null,
    tapped: [],
  });
}

export const enterList = (kind: StructureKind, list: string): void => update(kind, { list });

export function suggest(kind: StructureKind, field: FieldName): void {
  enter(kind, field, suggestion(kind, field, formOf(kind).texts[field]));
  update(kind, { suggested: [...formOf(kind).suggested, field] });
}

/** The picked ends of an edge. One that is not in the graph gives way to the first node that is. */
export function endsAmong(labels: string[], picked: Pick<Inputs, 'a' | 'b'>): Pick<Inputs, 'a' | 'b'> {
  const firstBesides = (other: string): string =>
    labels.find((label) => label !== other) ?? labels.at(0) ?? '';
  const a = labels.includes(picked.a) ? picked.a : firstBesides(picked.b);
  return { a, b: labels.includes(picked.b) ? picked.b : firstBesides(a) };
}

export const nodeLabels = (kind: StructureKind, state: unknown): string[] =>
  structureOf(kind)
    .adjacency?.(state)
    .map(({ label }) => label) ?? [];

/** Puts a tapped element's value, index, key or label in the fields. */
export function fillFrom(kind: StructureKind, { a: label, ...inputs }: Partial<Inputs>): void {
  if (label !== undefined) {
    const { tapped } = formOf(kind);
    const isSecond = tapped.length === 1 && tapped[0] !== label;
    enter(kind, isSecond ? 'b' : 'a', label);
    update(kind, { tapped: isSecond ? [...tapped, label] : [label] });
  }
  for (const [field, input] of Object.entries(inputs)) {
    enter(kind, field as FieldName, typeof input === 'number' ? formatNumber(input) : input);
  }
}

/** Runs an operation on what the fields hold. */
export function submit(kind: StructureKind, op: string, mode?: string): void {
  const { size } = structureOf(kind);
  const { state } = workspaceOf(kind);
  const { texts, suggested } = formOf(kind);
  const outcome = perform(kind, op, { ...texts, ...endsAmong(nodeLabels(kind, state), texts), mode });
  if (!outcome) return;

  const isBadInput = isRefusal(outcome) && outcome.reason === 'input';
  update(kind, { error: isBadInput ? outcome : null, tapped: [] });
  if (!isRefusal(outcome) && size(outcome.state) > size(state)) {
    suggested.filter((field) => field in outcome.call).forEach((field) => suggest(kind, field));
  }
}
