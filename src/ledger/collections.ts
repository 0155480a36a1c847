export function groupItems<Item, Key>(
  items: readonly Item[],
  getKey: (item: Item) => Key,
): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  items.forEach(item => {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) {
      group.push(item);
    } else {
      groups.set(key, [item]);
    }
  });
  return groups;
}

export function splitIntoBatches<Item>(items: readonly Item[], batchSize: number): Item[][] {
  return Array.from({length: Math.ceil(items.length / batchSize)}, (_batch, index) =>
    items.slice(index * batchSize, (index + 1) * batchSize),
  );
}

/** Caches the result for as long as the argument, which must be immutable, is reachable. */
export function memoizeByIdentity<Argument extends object, Result extends object>(
  compute: (argument: Argument) => Result,
): (argument: Argument) => Result {
  const cache = new WeakMap<Argument, Result>();
  return argument => {
    let result = cache.get(argument);
    if (!result) {
      result = compute(argument);
      cache.set(argument, result);
    }
    return result;
  };
}

/** Caches every result, so create one per task. It suits a column whose values repeat. */
export function memoizeByText<Result, Text extends string = string>(
  compute: (text: Text) => Result,
): (text: Text) => Result {
  const cache = new Map<Text, Result>();
  return text => {
    let result = cache.get(text);
    if (result === undefined) {
      result = compute(text);
      cache.set(text, result);
    }
    return result;
  };
}
