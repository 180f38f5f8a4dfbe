import fc from 'fast-check';

/** Set `FUZZ_SEED` to explore other random input. */
const FUZZ_SEED = Number(process.env.FUZZ_SEED ?? 1);

const ID_PATTERN = /[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}(?=")/g;

const EDGE_VALUES: unknown[] = [
  undefined,
  null,
  true,
  [],
  {},
  '',
  'a\0b',
  'a\ud800b',
  "%_\\' & (:* | !",
  // NFKD expands each of these to 18 characters.
  '\ufdfa'.repeat(40),
  // Too long for an index entry, even compressed.
  sampleValues(fc.uuid(), 110).join(''),
  -1,
  0,
  0.5,
  2 ** 31 - 1,
  2 ** 31,
  Number.MAX_SAFE_INTEGER,
  Number.MAX_VALUE,
  '0000-01-01T00:00:00Z',
  '9999-12-31T23:59:59.999-12:00',
  '2090-01-01T00:00:00+23:59',
  `2090-01-01T00:00:00.${'1'.repeat(200)}Z`,
  '00000000-0000-0000-0000-000000000000',
  ...sampleValues(fc.string({ unit: 'binary', minLength: 4 }), 1),
  ...sampleValues(fc.jsonValue(), 2),
];

/** Returns copies of `value` in which it, or one value nested in it, is replaced. */
export function listMutations(value: unknown): unknown[] {
  if (typeof value === 'string') {
    return [...EDGE_VALUES, `${value}\0`, value.slice(0, -1)];
  }
  if (Array.isArray(value)) {
    const [first, ...rest] = value as unknown[];
    return [
      ...EDGE_VALUES,
      [first, first, ...rest],
      [first, first, ...rest.slice(1)],
      ...listMutations(first).map(mutation => [mutation, ...rest]),
    ];
  }
  if (typeof value === 'object' && value !== null && !(value instanceof Date)) {
    const fieldMutations = Object.entries(value).flatMap(([field, fieldValue]) =>
      listMutations(fieldValue).map(mutation => ({ ...value, [field]: mutation })),
    );
    return [...EDGE_VALUES, ...fieldMutations];
  }
  return EDGE_VALUES;
}

/** Converts each id that ends a string, which includes that of a file URL. */
export function convertIdsToUpperCase(input: object): unknown {
  return JSON.parse(JSON.stringify(input).replace(ID_PATTERN, id => id.toUpperCase()));
}

export function sampleValues<Value>(arbitrary: fc.Arbitrary<Value>, count: number): Value[] {
  return fc.sample(arbitrary, { seed: FUZZ_SEED, numRuns: count, unbiased: true });
}
