import * as v from 'valibot';

export const VALUE_LIMIT = 999;

/** How many items the stack, queue, array, list, heap and hash table hold. */
export const ITEM_CAPACITY = 12;
const OUTPUTS_KEPT = 12;

/** A value with an identity, so that equal values can be told apart as they move. */
export interface Item {
  id: string;
  value: number;
}

let issuedIds = 0;

/** Ids last while the app runs. Decoding gives new ones and encoding drops them. */
export function newId(): string {
  return `e${++issuedIds}`;
}

export const newItem = (value: number): Item => ({ id: newId(), value });
export const valuesOf = (items: Item[]): number[] => items.map(({ value }) => value);

/** Adds to the output strip, which keeps the latest values. */
export function output(draft: { outputs: Item[] }, item: Item): void {
  draft.outputs = [...draft.outputs, item].slice(-OUTPUTS_KEPT);
}

export const valueSchema = v.pipe(v.number(), v.integer(), v.minValue(-VALUE_LIMIT), v.maxValue(VALUE_LIMIT));

export const itemsSchema = v.pipe(
  v.array(valueSchema),
  v.maxLength(ITEM_CAPACITY),
  v.mapItems((value) => newItem(value)),
);

/** The strip is a learning aid, so damage to it does not cost the structure. */
export const outputsSchema = v.fallback(v.optional(itemsSchema, []), () => []);

export function decodeWith<Output>(
  schema: v.GenericSchema<unknown, Output>,
  payload: unknown,
): Output | null {
  const result = v.safeParse(schema, payload, { abortEarly: true });
  return result.success ? result.output : null;
}
