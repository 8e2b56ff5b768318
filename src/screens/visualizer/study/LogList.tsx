import { FlashList } from '@shopify/flash-list';
import { memo, useCallback, useDeferredValue, useState, type ReactNode } from 'react';

import { useTranslator } from '@/i18n/useTranslator';
import type { LogEntry } from '@/services/storage/records';

import { LogRow } from './LogRow';
import { NothingYet } from './NothingYet';
import { useLog } from './useLog';

const Entries = memo(function Entries({ entries }: { entries: LogEntry[] }): ReactNode {
  const { t } = useTranslator();
  const [openId, setOpenId] = useState<string>();
  const toggle = useCallback((id: string) => setOpenId((open) => (open === id ? undefined : id)), []);
  if (entries.length === 0)
    return <NothingYet title={t('drawer.noEntries')} hint={t('drawer.noEntriesHint')} />;

  return (
    <FlashList
      // A new entry starts the list afresh: at the top, and with its rows in reading order.
      key={entries[0].id}
      testID="log"
      data={entries}
      extraData={openId}
      keyExtractor={({ id }) => id}

      renderItem={({ item }) => <LogRow entry={item} isOpen={item.id === openId} onToggle={toggle} />}
    />
  );
});

export function LogList(): ReactNode {
  // Deferred, so that a long log never holds up an operation's first frame.
  return <Entries entries={useDeferredValue(useLog())} />;
}
