import fc from 'fast-check';

/** Fixed, so that a run can be repeated. Set `SEED` to try others, and `RUNS` to multiply their number. */
export const runs = (count) => ({
  seed: Number(process.env.SEED ?? 2027),
  numRuns: count * Number(process.env.RUNS ?? 1),
});

const pick = (...choices) => fc.noBias(fc.constantFrom(...choices));
const between = (min, max) => fc.noBias(fc.integer({ min, max }));

export const AWKWARD_KEYS = ['toString', 'valueOf', '0', '%{key}', '**a**', '<b>', '$&', 'ねこ', '猫', '😀'];

// Narrow ranges, so that duplicates, hits and collisions are common.
const INPUTS = {
  value: fc.oneof({ arbitrary: between(-3, 20), weight: 4 }, between(-999, 999), pick(-999, 999)),
  index: fc.oneof(between(0, 2), between(-1, 13)),
  key: pick(...AWKWARD_KEYS, 'ab', 'ba', 'c', 'k', 's', 'WWWWWWWM', 'WWWWWWMW', 'あいうえおかきく'),
  a: pick(...'AABBCCDEFGHIJ'),
  b: pick(...'AABBCCDEFGHIJ'),
};

/** The inserting operation is as likely as all the others together, so structures fill up. */
export function anyCall({ operations }) {
  return fc.oneof(
    ...operations.map(({ name, inputs, optional, modes }, index) => ({
      weight: index === 0 ? operations.length : 1,
      arbitrary: fc.record(
        {
          op: fc.constant(name),
          ...Object.fromEntries(
            inputs.map((input) => [input, input === 'mode' ? pick(...modes) : INPUTS[input]]),
          ),
        },
        { requiredKeys: ['op', ...inputs.filter((input) => input !== optional)] },
      ),
    })),
  );
}

export const anyCalls = (structure) => fc.array(anyCall(structure), { maxLength: 60, size: 'max' });
