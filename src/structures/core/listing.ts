import type { Call } from './operation';
import type { StructureTexts } from './structure';

/** A call's pseudocode, line by name: its mode's own if there is one, or else its operation's. */
export function listingOf({ code }: StructureTexts, { op, mode = op }: Call): Record<string, string> {
  return code[mode] ?? code[op];
}
