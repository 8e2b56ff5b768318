import type { Point } from '@/animation/geometry';
import type { en } from '@/i18n/en';
import { messagesIn, type Message } from '@/i18n/message';
import type { LogEntry } from '@/services/storage/records';
import { structureOf, type StructureKind } from '@/structures';
import { runExample } from '@/structures/core/example';
import { runCalls } from '@/structures/core/runner';
import { addTypedList } from '@/structures/input/addTypedList';

import { logEntry, traceEntry } from './logEntries';
import { closePlayback, glide, isBusy, playSteps, skip } from './playback';
import { showToast, useToast } from './toast';
import { clearWorkspaces, commit, record, workspaceOf } from './workspaces';

// Ways to change a structure other than its own operations. None works during playback.

const say = messagesIn<typeof en.edit>('edit');

export function undo(kind: StructureKind): void {
  const { state, changes } = workspaceOf(kind);
  const change = changes.at(-1);
  if (!change || isBusy()) return;
  const message = say('undone', { undone: change.op });
  glide(kind, state, change.before, { message });
  record(kind, [logEntry(kind, { op: 'undo' }, message)], {
    state: change.before,
    changes: changes.slice(0, -1),
  });
}

/** Commits a state that takes the place of the learner's own, and offers to bring theirs back. */
function replace(kind: StructureKind, state: unknown, entries: LogEntry[], message: Message): void {
  const { changes } = workspaceOf(kind);
  commit(kind, state, entries);
  if (workspaceOf(kind).changes === changes || useToast.getState().toast?.isError) return;
  const onUndo = (): void => {
    skip();
    undo(kind);
  };
  showToast({ message, onUndo });
}

function replaceAtOnce(kind: StructureKind, op: string, state: unknown, message: Message): void {
  if (isBusy()) return;
  glide(kind, workspaceOf(kind).state, state, { message });
  replace(kind, state, [logEntry(kind, { op }, message)], message);
}

const emptied = (kind: StructureKind): unknown => structureOf(kind).empty(workspaceOf(kind).state);

export function reset(kind: StructureKind): void {
  replaceAtOnce(kind, 'reset', emptied(kind), say('wasReset'));
}

export function fillRandom(kind: StructureKind): void {
  const structure = structureOf(kind);
  const { state } = runCalls(structure, emptied(kind), structure.randomCalls(Math.random));
  replaceAtOnce(kind, 'fillRandom', state, say('filled'));
}

export function playExample(kind: StructureKind, id: string): void {
  if (isBusy()) return;
  const { state, traces, steps } = runExample(structureOf(kind), id);
  const entries = [
    logEntry(kind, { op: 'example' }, steps[0].say),
    ...traces.map((trace) => traceEntry(kind, trace)),
  ];
  playSteps(kind, workspaceOf(kind).state, steps, entries.length);
  replace(kind, state, entries, say('exampleLoaded'));
}

/** Returns what is wrong with the list, if anything is. */
export function addList(kind: StructureKind, text: string): Message[] {
  if (isBusy()) return [];
  const { state } = workspaceOf(kind);
  const outcome = addTypedList(structureOf(kind), state, text);
  if ('errors' in outcome) return outcome.errors;

  const message = say('listAdded', { items: outcome.items, count: outcome.items.length });
  glide(kind, state, outcome.state, { message });
  commit(kind, outcome.state, [logEntry(kind, { op: 'addList' }, message)]);
  return [];
}

/** A drag is not an operation: it is not logged, and undo leaves the element where it was put. */
export function pinElement(kind: StructureKind, id: string, place: Point): void {
  const { pin } = structureOf(kind);
  if (!pin || isBusy()) return;
  const { state, changes } = workspaceOf(kind);
  const pinned = pin(state, id, place);
  glide(kind, state, pinned, null);
  record(kind, [], {
    state: pinned,
    changes: changes.map(({ op, before }) => ({ op, before: pin(before, id, place) })),
  });
}

export function clearAll(): void {
  closePlayback();
  showToast({ message: { key: 'settings.cleared' } });
  clearWorkspaces();
}
