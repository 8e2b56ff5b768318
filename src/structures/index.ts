import type { NamedStructure, Structure } from './core/structure';
import * as registry from './registry';

export type StructureKind = keyof typeof registry;
export type RegisteredStructure = NamedStructure<StructureKind>;

export const GROUPS: Structure['group'][] = ['basic', 'advanced'];

/** In the order of Home. */
export const STRUCTURES: RegisteredStructure[] = Object.entries<Structure>(registry)
  .map(([kind, structure]) => ({ ...structure, kind: kind as StructureKind }))
  .sort((a, b) => GROUPS.indexOf(a.group) - GROUPS.indexOf(b.group) || a.position - b.position);

/** Builds a record with an entry for every structure. */
export function byKind<T>(valueOf: (structure: RegisteredStructure) => T): Record<StructureKind, T> {
  const entries = STRUCTURES.map((structure) => [structure.kind, valueOf(structure)]);
  return Object.fromEntries(entries) as Record<StructureKind, T>;
}

const registered = byKind((structure) => structure);

export const structureOf = (kind: StructureKind): RegisteredStructure => registered[kind];
