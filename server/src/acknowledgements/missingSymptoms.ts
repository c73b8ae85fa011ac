import type { Queryable } from '../db/pool.js';
import type { CompleteRecord } from '../records/resource.js';
import type { SymptomId } from '../shared/severity.js';
import type { AcknowledgedReaction } from './schemas.js';

interface AcknowledgingRecord {
  acknowledgedReactions: AcknowledgedReaction[];
}

async function findSymptomsByLogId(
  client: Queryable,
  householdId: string,
  logIds: string[],
): Promise<Map<string, SymptomId[]>> {
  if (logIds.length === 0) return new Map();

  const { rows } = await client.query<{ id: string; symptoms: SymptomId[] }>(
    `SELECT id, symptoms
     FROM food_logs
     WHERE household_id = $1 AND id = ANY($2)`,
    [householdId, logIds],
  );
  return new Map(rows.map(({ id, symptoms }) => [id, symptoms]));
}

/**
 * Release 1.0 acknowledges a severity without symptoms. Such an entry covers the symptoms that its
 * log has when the entry first arrives, and keeps them when it is pushed again.
 */
export async function loadSymptomCompletion<Item extends AcknowledgingRecord>(
  client: Queryable,
  householdId: string,
  pushedRecords: Item[],
): Promise<CompleteRecord<Item>> {
  const logIds = pushedRecords
    .flatMap((record) => record.acknowledgedReactions)
    .filter((entry) => !entry.symptoms)
    .map((entry) => entry.logId);
  const symptomsByLogId = await findSymptomsByLogId(client, householdId, logIds);

  return (pushed, stored) => ({
    ...pushed,
    acknowledgedReactions: pushed.acknowledgedReactions.map((entry) => {
      const storedEntry = stored?.acknowledgedReactions.find(
        ({ logId, reaction }) => logId === entry.logId && reaction === entry.reaction,
      );
      const symptoms = entry.symptoms ?? storedEntry?.symptoms ?? symptomsByLogId.get(entry.logId);
      return { ...entry, symptoms: symptoms ?? [] };
    }),
  });
}
