import dayjs from 'dayjs';
import { nanoid } from 'nanoid/non-secure';

import { formatNumber, type Message, type MessageArgs } from '@/i18n/message';
import type { LogEntry } from '@/services/storage/records';
import type { Call } from '@/structures/core/operation';
import type { Trace } from '@/structures/core/runner';
import type { Structure } from '@/structures/core/structure';

export function logEntry(
  kind: string,
  { op, ...inputs }: Call,
  message: Message,
  result: LogEntry['result'] = 'ok',
): LogEntry {
  const args = JSON.stringify({ ...inputs, ...message.args });
  return { id: nanoid(), kind, op, args, messageKey: message.key, result, at: dayjs().toISOString() };
}

/** An operation's closing sentence is its summary. */
export function traceEntry(kind: string, { call, steps, result }: Trace): LogEntry {
  const { say, cost } = steps[steps.length - 1];
  return { ...logEntry(kind, call, say, result), steps: steps.map((step) => step.say), cost };
}

export const summaryOf = ({ messageKey, args }: LogEntry): Required<Message> => ({
  key: messageKey,
  args: JSON.parse(args) as MessageArgs,
});

/** Writes a call as code: `insertAt(2, 20)`. */
export function writeCall({ operations }: Structure, op: string, args: Partial<MessageArgs>): string {
  const inputs = operations.find(({ name }) => name === op)?.inputs ?? [];
  const written = inputs
    .flatMap((name) => args[name] ?? [])
    .map((arg) => (typeof arg === 'number' ? formatNumber(arg) : arg));
  return `${op}(${written.join(', ')})`;
}
