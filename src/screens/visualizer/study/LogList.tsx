import { FlashList } from '@shopify/flash-list';
import { memo, useCallback, useDeferredValue, useState, type ReactNode } from 'react';

import { useTranslator } from '@/i18n/useTranslator';
import type { LogEntry } from '@/services/storage/records';

import { LogRow } from './LogRow';
import { NothingYet } from './NothingYet';
import { useLog } from './useLog';

/** New entries go on top, and the list must show them instead of holding its place. */
const FOLLOW_NEWEST = { disabled: true };

const Entries = memo(function Entries({ entries }: { entries: LogEntry[] }): ReactNode {
  const { t } = useTranslator();
  const [openId, setOpenId] = useState<string>();
  const toggle = useCallback((id: string) => setOpenId((open) => (open === id ? undefined : id)), []);
  if (entries.length === 0)
    return <NothingYet title={t('drawer.noEntries')} hint={t('drawer.noEntriesHint')} />;

  return (
    <FlashList
      testID="log"
      data={entries}
      extraData={openId}
      keyExtractor={({ id }) => id}
      maintainVisibleContentPosition={FOLLOW_NEWEST}
      renderItem={({ item }) => <LogRow entry={item} isOpen={item.id === openId} onToggle={toggle} />}
    />
  );
});

export function LogList(): ReactNode {
  // Deferred, so that a long log never holds up an operation's first frame.
  return <Entries entries={useDeferredValue(useLog())} />;
}
