import type { Queryable } from '../db/pool.js';
import { createIdResolver, type IdMap } from '../records/transferRules.js';
import type { User } from '../user.js';

/** The move of a household's records into the household that its owner joined. */
export interface Transfer {
  formerHouseholdId: string;
  householdId: string;
  /** Null once that account is deleted. */
  userId: string | null;
  invitationId: string;
  idMap: IdMap;
}

const SELECT_TRANSFERS = `
  SELECT former_household_id AS "formerHouseholdId", household_id AS "householdId",
         user_id AS "userId", invitation_id AS "invitationId", id_map AS "idMap"
  FROM household_transfers`;

export async function findTransfer(
  client: Queryable,
  formerHouseholdId: string,
): Promise<Transfer | null> {
  const { rows } = await client.query<Transfer>(
    `${SELECT_TRANSFERS}
     WHERE former_household_id = $1`,
    [formerHouseholdId],
  );
  return rows[0] ?? null;
}

/** Newest first. */
async function listTransfers(client: Queryable, householdId: string): Promise<Transfer[]> {
  const { rows } = await client.query<Transfer>(
    `${SELECT_TRANSFERS}
     WHERE household_id = $1
     ORDER BY transferred_at DESC`,
    [householdId],
  );
  return rows;
}

/** Returns the transfers by which the user brought records into their household, newest first. */
export async function listOwnTransfers(client: Queryable, user: User): Promise<Transfer[]> {
  const transfers = await listTransfers(client, user.householdId);
  return transfers.filter(({ userId }) => userId === user.id);
}

export async function hasTransferredHousehold(
  client: Queryable,
  user: User,
  formerHouseholdId: string,
): Promise<boolean> {
  if (formerHouseholdId === user.householdId) return false;
  const transfers = await listOwnTransfers(client, user);
  return transfers.some((transfer) => transfer.formerHouseholdId === formerHouseholdId);
}

export async function upsertTransfer(client: Queryable, transfer: Transfer): Promise<void> {
  const { formerHouseholdId, householdId, userId, invitationId, idMap } = transfer;
  await client.query(
    `INSERT INTO household_transfers (former_household_id, household_id, user_id, invitation_id, id_map)
     VALUES ($1, $2, $3, $4, $5)
     ON CONFLICT (former_household_id) DO UPDATE
     SET household_id = $2, id_map = $5`,
    [formerHouseholdId, householdId, userId, invitationId, idMap],
  );
}

function mapValues(
  ids: Record<string, string>,
  getNewId: (id: string) => string,
): Record<string, string> {
  return Object.fromEntries(Object.entries(ids).map(([key, id]) => [key, getNewId(id)]));
}

/** Also extends the earlier transfers into the former household. */
export async function recordTransfer(client: Queryable, transfer: Transfer): Promise<void> {
  const ids = createIdResolver(transfer.idMap);
  for (const earlier of await listTransfers(client, transfer.formerHouseholdId)) {
    const idMap = {
      babyIds: mapValues(earlier.idMap.babyIds, ids.getBabyId),
      foodIds: mapValues(earlier.idMap.foodIds, ids.getFoodId),
    };
    await upsertTransfer(client, { ...earlier, householdId: transfer.householdId, idMap });
  }
  await upsertTransfer(client, transfer);
}
