export const splitIntoChunks = <Item>(
  items: Item[],
  chunkSize: number,
): Item[][] =>
  Array.from({ length: Math.ceil(items.length / chunkSize) }, (_, index) =>
    items.slice(index * chunkSize, (index + 1) * chunkSize),
  );

/** Keeps the order of `items`, among the groups and inside each. Hermes lacks `Map.groupBy`. */
export const groupByKey = <Item, Key>(
  items: Item[],
  getKey: (item: Item) => Key,
): Map<Key, [Item, ...Item[]]> => {
  const groups = new Map<Key, [Item, ...Item[]]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) {
      group.push(item);
    } else {
      groups.set(key, [item]);
    }
  }
  return groups;
};

export const indexById = <Item extends { id: string }>(
  items: Item[],
): Map<string, Item> => new Map(items.map(item => [item.id, item]));

export const removeDuplicates = <Item>(items: Item[]): Item[] => [
  ...new Set(items),
];
