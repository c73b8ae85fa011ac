import { createDeletedBabyError, findBabyError } from '../babies/errors.js';
import type { BabyRecord } from '../babies/schemas.js';
import { planFoodTransfer } from '../customFoods/foodTransfer.js';
import { customFoodSchema } from '../customFoods/schemas.js';
import type { Queryable } from '../db/pool.js';
import { findTransfer, upsertTransfer, type Transfer } from '../households/transfers.js';
import type { ErrorBody } from '../http/errors.js';
import type { SyncedRecord } from '../records/record.js';
import type { SyncedResource } from '../records/resource.js';
import { createIdResolver, type IdMap } from '../records/transferRules.js';
import { getSurvivorId } from '../shared/babyMerges.js';
import type { User } from '../user.js';
import { replaceItemIds, type ParsedItem } from './parseItem.js';
import { RESOURCES } from './resources.js';

/** A merge without a live survivor would delete the baby's records. */
function findMergeError(
  { id, mergedIntoBabyId: survivorId }: SyncedRecord,
  babies: BabyRecord[],
  items: ParsedItem<SyncedRecord>[],
): ErrorBody | undefined {
  if (typeof survivorId !== 'string') return undefined;
  if (!babies.some((baby) => baby.id === id && !baby.deleted)) return undefined;
  if (survivorId === id) return createDeletedBabyError(survivorId);

  const error = findBabyError(babies, survivorId);
  const isInBatch = items.some((item) => item.isValid && item.record.id === survivorId);
  return isInBatch && error?.code === 'baby_not_found' ? undefined : error;
}

/** Gives each item of a merged baby to its survivor, and rejects a merge that has none. */
export function followBabyMerges<Item extends SyncedRecord>(
  resource: SyncedResource<Item>,
  items: ParsedItem<Item>[],
  babies: BabyRecord[],
): ParsedItem<Item>[] {
  const merges = babies
    .map(({ id }) => [id, getSurvivorId(babies, id)] as const)
    .filter(([id, survivorId]) => id !== survivorId);
  const ids = createIdResolver({ babyIds: Object.fromEntries(merges) });

  return items.map((pushedItem) => {
    const item = merges.length > 0 ? replaceItemIds(resource, pushedItem, ids) : pushedItem;
    const error = item.isValid && findMergeError(item.record, babies, items);
    return error ? { isValid: false, key: item.key, error } : item;
  });
}

/** Adds the foods that the phone created before it heard of `transfer` to its id map. */
async function transferLateFoods<Item extends SyncedRecord>(
  client: Queryable,
  user: User,
  transfer: Transfer,
  items: ParsedItem<Item>[],
): Promise<{ idMap: IdMap; items: ParsedItem<Item>[] }> {
  const foods = items.flatMap((item) => (item.isValid ? customFoodSchema.parse(item.record) : []));
  const { foodIds, newNames } = await planFoodTransfer(client, user, foods, transfer.idMap.foodIds);
  const idMap = { ...transfer.idMap, foodIds };
  await upsertTransfer(client, { ...transfer, idMap });

  const renamedItems = items.map((item) => {
    const name = item.isValid && newNames.get(String(item.record.id));
    return name ? { ...item, record: { ...item.record, name } } : item;
  });
  return { idMap, items: renamedItems };
}

/**
 * Gives items of `formerHouseholdId` the ids that they have in the user's household, if its records
 * moved there. The caller must hold the lock of the user's household.
 */
export async function followTransfer<Item extends SyncedRecord>(
  client: Queryable,
  { user, formerHouseholdId }: { user: User; formerHouseholdId: string },
  resource: SyncedResource<Item>,
  pushedItems: ParsedItem<Item>[],
): Promise<ParsedItem<Item>[]> {
  const transfer = await findTransfer(client, formerHouseholdId);
  if (!transfer) return pushedItems;

  const { idMap, items } =
    resource.table === RESOURCES.customFoods.table
      ? await transferLateFoods(client, user, transfer, pushedItems)
      : { idMap: transfer.idMap, items: pushedItems };
  const ids = createIdResolver(idMap);
  return items.map((item) => replaceItemIds(resource, item, ids));
}
