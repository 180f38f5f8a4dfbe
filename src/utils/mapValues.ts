export function mapValues<Value, Result>(
  record: Record<string, Value>,
  mapValue: (value: Value) => Result,
): Record<string, Result> {
  return Object.fromEntries(Object.entries(record).map(([key, value]) => [key, mapValue(value)]));
}
