export function getItemModulo<Item>(items: Item[], index: number): Item {
  const item = items[index % items.length];
  if (item === undefined) throw new RangeError('items.length must be at least 1, received 0');
  return item;
}
