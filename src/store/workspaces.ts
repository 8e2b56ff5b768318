import { create } from 'zustand';

import {
  decodeLog,
  decodeStructure,
  encodeLog,
  encodeStructure,
  LOG_LIMIT,
  logKey,
  structureKey,
  type LogEntry,
} from '@/services/storage/records';
import { byKind, structureOf, STRUCTURES, type RegisteredStructure, type StructureKind } from '@/structures';

import { archive } from './archive';
import { withdrawUndoOffer } from './toast';

const UNDO_LIMIT = 20;

/** A change that can be taken back: its name, and the state before it. */
interface Change {
  op: string;
  before: unknown;
}

/** All that the learner has done with one structure. */
export interface Workspace {
  state: unknown;
  /** Newest first. */
  log: LogEntry[];
  changes: Change[];
  /** What was saved could not be read, and nothing has been done since. */
  wasUnreadable: boolean;
}

const emptyWorkspace = (structure: RegisteredStructure): Workspace => ({
  state: structure.empty(),
  log: [],
  changes: [],
  wasUnreadable: false,
});

export const useWorkspaces = create<Record<StructureKind, Workspace>>(() => byKind(emptyWorkspace));

export const workspaceOf = (kind: StructureKind): Workspace => useWorkspaces.getState()[kind];

async function loadWorkspace(structure: RegisteredStructure): Promise<void> {
  const { kind } = structure;
  const [saved, log] = await Promise.all([archive.read(structureKey(kind)), archive.read(logKey(kind))]);
  const state = saved.status === 'found' ? decodeStructure(structure, saved.json) : null;
  const workspace: Workspace = {
    state: state ?? structure.empty(),
    log: log.status === 'found' ? decodeLog(kind, log.json) : [],
    changes: [],
    wasUnreadable: saved.status !== 'missing' && state === null,
  };
  useWorkspaces.setState({ [kind]: workspace });
}

export async function loadWorkspaces(): Promise<void> {
  await Promise.all(STRUCTURES.map(loadWorkspace));
}

/** Adds entries (oldest first) to the log and saves it, with the state if the update has one. */
export function record(
  kind: StructureKind,
  entries: LogEntry[],
  update?: Pick<Workspace, 'state' | 'changes'>,
): void {
  const workspace = workspaceOf(kind);
  const log = [...[...entries].reverse(), ...workspace.log].slice(0, LOG_LIMIT);
  withdrawUndoOffer();
  useWorkspaces.setState({ [kind]: { ...workspace, ...update, log, wasUnreadable: false } });
  archive.write({
    ...(update && { [structureKey(kind)]: encodeStructure(structureOf(kind), update.state) }),
    [logKey(kind)]: encodeLog(log),
  });
}

/** Saves a new state with its log entries. If it differs from the old one, it can be undone. */
export function commit(kind: StructureKind, state: unknown, entries: LogEntry[]): void {
  const { encode } = structureOf(kind);
  const { state: before, changes } = workspaceOf(kind);
  const isChange = JSON.stringify(encode(state)) !== JSON.stringify(encode(before));
  record(kind, entries, {
    state,
    changes: isChange ? [...changes, { op: entries[0].op, before }].slice(-UNDO_LIMIT) : changes,
  });
}

export function clearWorkspaces(): void {
  withdrawUndoOffer();
  useWorkspaces.setState(byKind(emptyWorkspace));
  const keys = STRUCTURES.flatMap(({ kind }) => [structureKey(kind), logKey(kind)]);
  archive.write(Object.fromEntries(keys.map((key) => [key, null])));
}
