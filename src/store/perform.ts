import { structureOf, type StructureKind } from '@/structures';
import type { Call, Refusal } from '@/structures/core/operation';
import { isRefusal, refuseIfEmpty, runCall, type Trace } from '@/structures/core/runner';
import { readCall, type TypedInputs } from '@/structures/input/readCall';

import { logEntry, traceEntry } from './logEntries';
import { announce, isBusy, playSteps } from './playback';
import { commit, record, workspaceOf } from './workspaces';

function refuse(kind: StructureKind, call: Call, refusal: Refusal): Refusal {
  if (refusal.reason !== 'input') record(kind, [logEntry(kind, call, refusal.message, 'error')]);
  announce(refusal);
  return refusal;
}

/** Checks an operation, saves its result, then plays it. Does nothing while another is playing. */
export function perform(kind: StructureKind, op: string, typed: TypedInputs): Trace | Refusal | undefined {
  if (isBusy()) return undefined;
  const structure = structureOf(kind);
  const { state } = workspaceOf(kind);

  const call = readCall(structure, op, typed);
  if (isRefusal(call)) return refuse(kind, { op }, refuseIfEmpty(structure, state, op) ?? call);
  const outcome = runCall(structure, state, call);
  if (isRefusal(outcome)) return refuse(kind, call, outcome);

  playSteps(kind, state, outcome.steps, 1);
  commit(kind, outcome.state, [traceEntry(kind, outcome)]);
  return outcome;
}
