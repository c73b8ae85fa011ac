export function getOnlyItem<Item>(items: Item[]): Item {
  const [item] = items;
  if (item === undefined || items.length > 1) {
    throw new Error(`items.length must be 1, received ${items.length}`);
  }
  return item;
}
