export function requireValue<Value>(value: Value | undefined): Value {
  if (value === undefined) {
    throw new Error('Expected a value, but received undefined');
  }
  return value;
}
