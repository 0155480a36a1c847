export function groupItems<Item, Key>(
  items: readonly Item[],
  getKey: (item: Item) => Key,
): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  // An indexed loop, because a forEach callback doubles the cost per entry on Hermes.
  for (let index = 0; index < items.length; index++) {
    const item = items[index] as Item;
    const key = getKey(item);
    const group = groups.get(key);
    if (group) {
      group.push(item);
    } else {
      groups.set(key, [item]);
    }
  }
  return groups;
}

/** Returns one result per key, in the order of each key's first item. */
export function mapGroups<Item, Key, Result>(
  items: readonly Item[],
  getKey: (item: Item) => Key,
  transformGroup: (key: Key, group: Item[]) => Result,
): Result[] {
  const results: Result[] = [];
  groupItems(items, getKey).forEach((group, key) => results.push(transformGroup(key, group)));
  return results;
}

/** Like `Array.flat`, which is several times slower on Hermes. It suits up to a few thousand arrays. */
export function concatenateArrays<Item>(arrays: readonly (readonly Item[])[]): Item[] {
  return ([] as Item[]).concat(...arrays);
}

/** Returns the first `count` items of the sorted order, without sorting the rest. */
export function selectFirstItems<Item>(
  items: readonly Item[],
  count: number,
  compare: (left: Item, right: Item) => number,
): Item[] {
  const selection: Item[] = [];
  items.forEach(item => {
    let index = selection.length;
    while (index > 0 && compare(item, selection[index - 1] as Item) < 0) {
      index -= 1;
    }
    if (index < count) {
      selection.splice(index, 0, item);
      selection.length = Math.min(selection.length, count);
    }
  });
  return selection;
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
