import { z } from '@hono/zod-openapi';
import type { Pool } from 'pg';
import { reactionSchema, symptomsSchema } from '../foodLogs/schemas.js';
import { createHouseholdChangedError } from '../households/access.js';
import { withFormerHouseholdLock } from '../households/formerAccess.js';
import { findRows } from '../records/queries.js';
import type { SyncedRecord } from '../records/record.js';
import type { Row, SyncedResource } from '../records/resource.js';
import { exceedsReaction, hasReaction } from '../shared/severity.js';
import { MINUTE_MS } from '../time.js';
import type { User } from '../user.js';
import type { PushResult } from './batchResolver.js';
import { listItemKeys, parseItem, type ParsedItem } from './parseItem.js';
import { storeItems } from './pushBatch.js';
import { followTransfer } from './redirectItems.js';

/** A record seems younger by the time that its request was in transit. */
const TRANSIT_TOLERANCE_MS = MINUTE_MS;

const reactionValuesSchema = z.object({ reaction: reactionSchema, symptoms: symptomsSchema });

interface Delivery {
  householdId: string;
  /** The phone's clock when it sent the request. */
  sentAt: string;
  items: unknown[];
}

/** Compares ages and not times, so that a wrong clock on the phone cancels out. */
function wasWrittenBeforeEnd(record: SyncedRecord, sentAt: string, minAgeMs: number): boolean {
  const ageMs = Date.parse(sentAt) - Date.parse(record.updatedAt);
  const wasClockCorrected = ageMs < 0;
  return wasClockCorrected || ageMs >= minAgeMs - TRANSIT_TOLERANCE_MS;
}

/** True for a log with a severity or a symptom that the household lacks. */
function hasUnreportedReaction(record: SyncedRecord, storedRows: Row<SyncedRecord>[]): boolean {
  const reaction = reactionValuesSchema.safeParse(record).data;
  if (!reaction) return false;

  const storedRow = storedRows.find((row) => row.record.id === record.id);
  if (!storedRow) return hasReaction(reaction);
  return exceedsReaction(reaction, reactionValuesSchema.parse(storedRow.record));
}

/** A deletion is never delivered, because setting the clock back would make it seem old enough. */
function isDeliverable(
  item: ParsedItem<SyncedRecord>,
  storedRows: Row<SyncedRecord>[],
  { sentAt, minAgeMs }: { sentAt: string; minAgeMs: number },
): boolean {
  if (!item.isValid || item.record.deleted) return false;
  if (item.pushFields.isReturned || hasUnreportedReaction(item.record, storedRows)) return true;
  return wasWrittenBeforeEnd(item.record, sentAt, minAgeMs);
}

/**
 * Stores a former member's reactions, and the records that they made before their membership ended,
 * with a member's rights. The results hold neither the household's rows nor the reason for a
 * rejection.
 */
export function deliverBatch<Item extends SyncedRecord>(
  pool: Pool,
  sessionUser: User,
  resource: SyncedResource<Item>,
  { householdId, sentAt, items: inputs }: Delivery,
  now: Date,
): Promise<PushResult<Item>[]> {
  const error = createHouseholdChangedError(householdId);
  const pushedItems = inputs.map((input) => parseItem(resource, input));

  return withFormerHouseholdLock(
    pool,
    sessionUser,
    { householdId, now },
    async (client, { user }, endedAt) => {
      const origin = { user, formerHouseholdId: householdId };
      const items = await followTransfer(client, origin, resource, pushedItems);
      const storedRows = await findRows(client, resource, user.householdId, listItemKeys(items));
      const timing = { sentAt, minAgeMs: now.getTime() - endedAt.getTime() };
      const deliverableItems = items.filter((item) => isDeliverable(item, storedRows, timing));
      const results = await storeItems(client, user, resource, deliverableItems);

      const storedItems = new Set(deliverableItems.filter((_, index) => !results[index]?.error));
      return items.map((item) =>
        storedItems.has(item)
          ? { status: 'accepted', item: null }
          : { status: 'rejected', item: null, error: error.body },
      );
    },
  );
}
