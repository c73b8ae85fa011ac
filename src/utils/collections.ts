import { memoizeByIdentity } from './memoize';

export type NonEmptyArray<Item> = [Item, ...Item[]];

/** Groups and their items keep the input order. Hermes has no Map.groupBy. */
export function groupBy<Item, Key>(
  items: Item[],
  getKey: (item: Item) => Key,
): Map<Key, NonEmptyArray<Item>> {
  const groups = new Map<Key, NonEmptyArray<Item>>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

export function indexBy<Item, Key>(items: Item[], getKey: (item: Item) => Key): Map<Key, Item> {
  return new Map(items.map((item) => [getKey(item), item]));
}

/** Returns the same map for the same array. */
export const getItemsById = memoizeByIdentity(
  <Item extends { id: string }>(items: Item[]): Map<string, Item> => indexBy(items, ({ id }) => id),
);

export function removeDuplicates<Item>(items: Item[]): Item[] {
  return [...new Set(items)];
}

/** Returns the first `maxCount` results of `mapItem` that are not null, and maps no later item. */
export function mapFirstMatches<Item, Result>(
  items: Item[],
  maxCount: number,
  mapItem: (item: Item) => Result | null,
): Result[] {
  const results: Result[] = [];
  for (const item of items) {
    if (results.length >= maxCount) break;
    const result = mapItem(item);
    if (result !== null) results.push(result);
  }
  return results;
}

/** The last chunk can be shorter than `chunkSize`. */
export function splitIntoChunks<Item>(items: Item[], chunkSize: number): Item[][] {
  return Array.from({ length: Math.ceil(items.length / chunkSize) }, (_, chunkIndex) =>
    items.slice(chunkIndex * chunkSize, (chunkIndex + 1) * chunkSize),
  );
}

/** Removes `item` if it is present, and appends it otherwise. */
export function toggleItem<Item>(items: Item[], item: Item): Item[] {
  return items.includes(item) ? items.filter((other) => other !== item) : [...items, item];
}

/** Returns a copy in ascending order of the keys. A later key breaks ties of the earlier ones. */
export function sortByKeys<Item>(items: Item[], getKeys: (item: Item) => number[]): Item[] {
  return items
    .map((item) => ({ item, keys: getKeys(item) }))
    .sort((first, second) => compareKeys(first.keys, second.keys))
    .map((entry) => entry.item);
}

function compareKeys(firstKeys: number[], secondKeys: number[]): number {
  for (let index = 0; index < firstKeys.length; index += 1) {
    const difference = (firstKeys[index] ?? 0) - (secondKeys[index] ?? 0);
    if (difference !== 0) return difference;
  }
  return 0;
}

/** Returns a copy that starts at index `offset` modulo the length. `offset` can be negative. */
export function rotateItems<Item>(items: Item[], offset: number): Item[] {
  const startIndex = offset % items.length;
  return [...items.slice(startIndex), ...items.slice(0, startIndex)];
}

export function hasSameJson(first: unknown, second: unknown): boolean {
  return first === second || JSON.stringify(first) === JSON.stringify(second);
}

/** Returns the fields of `after` whose values differ from those of `before`. */
export function getChangedFields<Fields extends object>(
  before: Fields,
  after: Fields,
): Partial<Fields> {
  const changedFields: Partial<Fields> = {};
  for (const key in after) {
    if (!hasSameJson(after[key], before[key])) changedFields[key] = after[key];
  }
  return changedFields;
}
