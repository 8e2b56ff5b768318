import type { Call, FieldName, InputName, Refusal } from '../core/operation';
import { operationOf } from '../core/runner';
import type { Structure } from '../core/structure';
import { parseInteger, parseKey, parseValue, type Parsed } from './parse';

/** The fields as typed, and the mode that was picked. */
export type TypedInputs = Partial<Record<InputName, string>>;

const picked = (label: string): Parsed<string> => ({ value: label });

export const FIELD_PARSERS: Record<FieldName, (text: string) => Parsed<number | string>> = {
  value: parseValue,
  index: parseInteger,
  key: parseKey,
  a: picked,
  b: picked,
};

/** Reads the fields that an operation uses, left to right, and ignores the others. */
export function readCall(structure: Structure, op: string, typed: TypedInputs): Call | Refusal {
  const { inputs, optional } = operationOf(structure, op);
  let call: Call = inputs.includes('mode') ? { op, mode: typed.mode } : { op };

  for (const field of structure.fields.filter((name) => inputs.includes(name))) {
    const text = typed[field] ?? '';
    if (field === optional && text.trim() === '') continue;
    const parsed = FIELD_PARSERS[field](text);
    if ('error' in parsed) return { reason: 'input', field, message: parsed.error };
    call = { ...call, [field]: parsed.value };
  }
  return call;
}
