/** A map that makes each entry when it is first asked for. */
export function entryOf<Key, Value>(
  map: Map<Key, Value>,
  key: Key,
  Empty: new () => NoInfer<Value>,
): Value {
  let value = map.get(key);
  if (!value) {
    value = new Empty();
    map.set(key, value);
  }
  return value;
}
