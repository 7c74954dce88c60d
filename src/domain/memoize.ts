const MAX_CACHE_SIZE = 10_000;

/** Caches `compute` by its argument. The cache is emptied when it is full. */
export function memoize<Key, Value>(compute: (key: Key) => Value): (key: Key) => Value {
  const cache = new Map<Key, Value>();
  return key => {
    let value = cache.get(key);
    if (value === undefined) {
      if (cache.size === MAX_CACHE_SIZE) {
        cache.clear();
      }
      value = compute(key);
      cache.set(key, value);
    }
    return value;
  };
}
