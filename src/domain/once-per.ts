/** Works a value out once for each object, and keeps it for as long as that object lives. */
export function oncePer<Key extends object, Value extends object>(
  build: (key: Key) => Value,
): (key: Key) => Value {
  const built = new WeakMap<Key, Value>();
  return (key) => {
    const value = built.get(key) ?? build(key);
    built.set(key, value);
    return value;
  };
}
