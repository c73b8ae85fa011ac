import type { Side } from '../records/merge.js';
import type { SyncedResource } from '../records/resource.js';
import type { Combination, IdResolver } from '../records/transferRules.js';
import { FOOD_RECORD_PREFIX } from '../shared/shoppingRecords.js';
import { shoppingRecordKeySchema, shoppingRecordSchema, type ShoppingRecord } from './schemas.js';

/** A removal loses to the same item being typed again or unticked, if it had not seen that. */
function keepReopenedItem(
  merged: ShoppingRecord,
  ...sides: Side<ShoppingRecord>[]
): ShoppingRecord {
  const isReopened = sides.some(
    ({ record, changedFields }) => record.status === 'open' && changedFields.includes('status'),
  );
  return merged.status === 'deleted' && isReopened ? { ...merged, status: 'open' } : merged;
}

function replaceRecordIds(record: ShoppingRecord, ids: IdResolver): ShoppingRecord {
  if (!record.id.startsWith(FOOD_RECORD_PREFIX)) return record;
  const foodId = record.id.slice(FOOD_RECORD_PREFIX.length);
  return { ...record, id: FOOD_RECORD_PREFIX + ids.getFoodId(foodId) };
}

/** An item that either family still has to buy stays open. */
function combineItems({
  merged,
  stored,
  incoming,
  isDuplicate,
}: Combination<ShoppingRecord>): ShoppingRecord {
  const isOpen = isDuplicate && (stored.status === 'open' || incoming.status === 'open');
  return isOpen ? { ...merged, status: 'open' } : merged;
}

export const shoppingRecordResource: SyncedResource<ShoppingRecord> = {
  name: 'ShoppingRecord',
  path: '/shoppingitems',
  table: 'shopping_items',
  keySchema: shoppingRecordKeySchema,
  schema: shoppingRecordSchema,
  columns: {
    id: ['id', 'text'],
    text: ['item_text', 'text'],
    status: ['status', 'text'],
    stock: ['stock', 'jsonb'],
    updatedAt: ['updated_at', 'timestamptz'],
  },
  getBabyId: null,
  mergeRules: { cautiousFields: {}, applyRecordRules: keepReopenedItem },
  transferRules: { replaceIds: replaceRecordIds, combineRecords: combineItems },
};
