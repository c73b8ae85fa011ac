import { indexBy } from './collections';

/** Applies the additions and removals between `baseItems` and `editedItems` to `storedItems`. */
export function mergeListEdit<Item>(
  baseItems: Item[],
  storedItems: Item[],
  editedItems: Item[],
  getKey: (item: Item) => string = String,
): Item[] {
  const baseKeys = new Set(baseItems.map(getKey));
  const storedKeys = new Set(storedItems.map(getKey));
  const editedKeys = new Set(editedItems.map(getKey));
  return [
    ...storedItems.filter((item) => editedKeys.has(getKey(item)) || !baseKeys.has(getKey(item))),
    ...editedItems.filter((item) => !baseKeys.has(getKey(item)) && !storedKeys.has(getKey(item))),
  ];
}

/** Each of `newItems` replaces the item with its key, or is appended. */
export function upsertItems<Item>(
  items: Item[],
  newItems: Item[],
  getKey: (item: Item) => string,
): Item[] {
  return [...indexBy([...items, ...newItems], getKey).values()];
}
