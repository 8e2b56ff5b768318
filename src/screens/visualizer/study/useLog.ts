import { useMemo } from 'react';

import type { LogEntry } from '@/services/storage/records';
import { usePlayback } from '@/store/playback';

import { useWorkspace } from '../context';

/** The log without the entries whose animation has yet to end. */
export function useLog(): LogEntry[] {
  const log = useWorkspace((workspace) => workspace.log);
  const held = usePlayback(({ heldEntries }) => heldEntries);
  return useMemo(() => log.slice(held), [log, held]);
}
