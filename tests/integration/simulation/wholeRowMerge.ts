import type { AxiosAdapter } from 'axios';
import {
  getRecordKey,
  RECORD_DESCRIPTORS,
  RECORD_TYPES,
  type ServerRow,
  type SyncedRecord,
} from '@/db/recordTypes';
import type { FoodLog, PushFields } from '@/lib/types';
import { sendRequest } from '@tests/support/testNetwork';
import type { Values } from './saveHistory';

const REACTIONS = ['none', 'mild', 'moderate', 'severe'];

function compareReactions(first: FoodLog, second: FoodLog): number {
  const severityDifference = REACTIONS.indexOf(first.reaction) - REACTIONS.indexOf(second.reaction);
  return severityDifference || first.symptoms.length - second.symptoms.length;
}

/** The later row wins, with the allergens of both and the worse reaction. */
function mergeRows(stored: SyncedRecord, pushed: SyncedRecord): Values {
  const merged: Values = { ...(pushed.updatedAt > stored.updatedAt ? pushed : stored) };
  const rows: Values[] = [stored, pushed];
  for (const field of ['knownAllergenIds', 'allergenIds']) {
    if (field in merged) merged[field] = [...new Set(rows.flatMap((row) => row[field]))];
  }
  if ('isAvoided' in merged) merged.isAvoided = rows.some((row) => row.isAvoided);
  if (!('symptoms' in stored && 'symptoms' in pushed) || compareReactions(pushed, stored) === 0)
    return merged;

  const worse = compareReactions(pushed, stored) > 0 ? pushed : stored;
  const { reaction, symptoms, reactionOnsetAt, babyId, foodId, deleted } = worse;
  return { ...merged, reaction, symptoms, reactionOnsetAt, babyId, foodId, deleted };
}

/** Resolves each conflict as release 1.0 does, and sends the result as an edit without a conflict. */
export const sendWithWholeRowMerge: AxiosAdapter = async (config) => {
  const type = RECORD_TYPES.find((candidate) => RECORD_DESCRIPTORS[candidate].path === config.url);
  if (!type) return sendRequest(config);

  const { householdId, items } = JSON.parse(config.data);
  const params = { householdId, since: '0' };
  const changes = await sendRequest({
    ...config,
    method: 'get',
    url: '/changes',
    params,
    data: undefined,
  });
  const rows: ServerRow[] = JSON.parse(changes.data)[type];

  const mergedItems = items.map((item: SyncedRecord & PushFields) => {
    const row = rows.find((other) => getRecordKey(type, other) === getRecordKey(type, item));
    const isConflict = row && (item.isReturned || row.revision !== item.baseRevision);
    return {
      ...(isConflict ? mergeRows(row, item) : item),
      baseRevision: row?.revision ?? null,
      changedFields: undefined,
      edits: undefined,
      isReturned: undefined,
    };
  });
  return sendRequest({ ...config, data: JSON.stringify({ householdId, items: mergedItems }) });
};
