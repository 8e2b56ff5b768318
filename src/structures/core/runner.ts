import type { Message } from '@/i18n/message';

import {
  COST_UNITS,
  type Call,
  type Cost,
  type Inputs,
  type Operation,
  type Refusal,
  type Tones,
} from './operation';
import type { NamedStructure, Snapshot, Structure } from './structure';

/** One sentence of an operation, with the picture, code line and cost that go with it. */
export interface Step extends Snapshot {
  say: Message;
  /** Missing on the sentence that introduces an example. */
  source?: { call: Call; line: string };
  /** The operation's total so far. */
  cost: Cost;
  brief: boolean;
}

export interface Trace {
  call: Call;
  result: 'ok' | 'error';
  state: unknown;
  steps: Step[];
}

export function operationOf(structure: Structure, name: string): Operation<unknown, unknown> {
  const operation = structure.operations.find((candidate) => candidate.name === name);
  if (!operation) throw new Error(`${structure.texts.en.name} has no operation named ${name}`);
  return operation;
}

/** The first check of every operation, made before its input is even read. */
export function refuseIfEmpty(structure: NamedStructure, state: unknown, op: string): Refusal | undefined {
  const { whenEmpty } = operationOf(structure, op);
  if (!whenEmpty || structure.size(state) > 0) return undefined;
  const message = { key: `${structure.kind}.say.empty` };
  return whenEmpty === 'shake'
    ? { reason: 'empty', message }
    : { reason: 'input', field: whenEmpty, message };
}

function addCosts(total: Cost, more: Cost = {}): Cost {
  const sum = { ...total };
  for (const unit of COST_UNITS) {
    const count = more[unit];
    if (count !== undefined) sum[unit] = (sum[unit] ?? 0) + count;
  }
  return sum;
}

/** Runs an algorithm to its end on a copy of `state`, keeping a snapshot for each sentence. */
export function runCall(structure: NamedStructure, state: unknown, call: Call): Trace | Refusal {
  const refusal = refuseIfEmpty(structure, state, call.op);
  if (refusal) return refusal;

  const draft = structuredClone(state);
  // A call holds the inputs that its operation lists, and the operation reads no others.
  const script = operationOf(structure, call.op).run(draft, call as Inputs);
  const steps: Step[] = [];
  let marks: Tones = {};
  let total: Cost = {};

  let next = script.next();
  for (; !next.done; next = script.next()) {
    const { say, line, mark, light, cost, cue, brief = false } = next.value;
    marks = { ...marks, ...mark };
    total = addCosts(total, cost);
    steps.push({
      state: structuredClone(draft),
      cue: structuredClone(cue),
      tones: { ...marks, ...light },
      say,
      source: { call, line },
      cost: total,
      brief,
    });
  }

  const ending = next.value;
  if (ending === 'full') {
    const args = { limit: structure.capacity };
    return { reason: 'full', message: { key: `${structure.kind}.say.full`, args } };
  }
  if (typeof ending === 'object') return ending;
  return { call, result: ending === 'failed' ? 'error' : 'ok', state: draft, steps };
}

export const isRefusal = (outcome: object): outcome is Refusal => 'reason' in outcome;

/** Runs calls one after another. A refused call changes nothing, and the rest still run. */
export function runCalls(
  structure: NamedStructure,
  start: unknown,
  calls: Call[],
): { state: unknown; outcomes: (Trace | Refusal)[] } {
  let state = start;
  const outcomes = calls.map((call) => {
    const outcome = runCall(structure, state, call);
    if (!isRefusal(outcome)) state = outcome.state;
    return outcome;
  });
  return { state, outcomes };
}
