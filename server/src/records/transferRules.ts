/** The new id of each baby and custom food, by its former id. */
export interface IdMap {
  babyIds: Record<string, string>;
  foodIds: Record<string, string>;
}

/** Each function returns its argument for an id that stays. */
export interface IdResolver {
  getBabyId: (babyId: string) => string;
  getFoodId: (foodId: string) => string;
}

/** Two records of separate histories that now have one key. */
export interface Combination<Item> {
  /** The result of `mergeRules`. */
  merged: Item;
  stored: Item;
  /** Has the stored value in each field that it is known not to have changed. */
  incoming: Item;
  /** False if `incoming` is a late edit of the stored record itself. */
  isDuplicate: boolean;
}

/** How a record moves into another household, or to the baby that its own was merged into. */
export interface TransferRules<Item> {
  /** Must replace every reference to a baby or a food, at any depth. */
  replaceIds: (item: Item, ids: IdResolver) => Item;
  /** Null if `mergeRules` lose nothing of either record. */
  combineRecords: ((combination: Combination<Item>) => Item) | null;
}

function createLookup(newIds: Record<string, string>): (id: string) => string {
  const newIdsById = new Map(Object.entries(newIds));
  return (id) => newIdsById.get(id) ?? id;
}

export function createIdResolver({ babyIds = {}, foodIds = {} }: Partial<IdMap>): IdResolver {
  return { getBabyId: createLookup(babyIds), getFoodId: createLookup(foodIds) };
}

export function replaceBabyId<Item extends { babyId: string }>(item: Item, ids: IdResolver): Item {
  return { ...item, babyId: ids.getBabyId(item.babyId) };
}

export function replaceFoodId<Item extends { foodId: string | null }>(
  item: Item,
  ids: IdResolver,
): Item {
  return { ...item, foodId: item.foodId && ids.getFoodId(item.foodId) };
}
