import type { Queryable } from '../db/pool.js';
import { getStatement } from '../db/statements.js';
import { createUnknownHistory, type ChangeHistory } from './changeHistory.js';
import type { RecordTable, Row, SyncedResource } from './resource.js';
import { buildKeyCondition, buildRowSelect, buildUpsert, listKeyFields } from './sql.js';

/** The key fields of a record, and possibly others. */
export type RecordKey = Record<string, unknown>;

export function formatKey(resource: RecordTable, key: RecordKey): string {
  return listKeyFields(resource)
    .map((field) => key[field])
    .join('/');
}

/** A row that was last written by release 1.0 has no history. */
export type SelectedRow<Item> = Omit<Row<Item>, 'history'> & { history: ChangeHistory | null };

export function toRow<Item>({ record, revision, history }: SelectedRow<Item>): Row<Item> {
  return { record, revision, history: history ?? createUnknownHistory(revision) };
}

/** Returns the distinct values of each key field, and then those of the group field. */
export function listKeyValues(resource: RecordTable, keys: RecordKey[]): unknown[][] {
  const fields = listKeyFields(resource).concat(resource.groupField ?? []);
  return fields.map((field) => [...new Set(keys.map((key) => key[field]))]);
}

export function serializeRows<Item>(rows: Row<Item>[]): string {
  return JSON.stringify(
    rows.map(({ record, revision, history }) => ({ revision, history, ...record })),
  );
}

/** $1 of `values` is the household's id. */
async function selectRows<Item>(
  client: Queryable,
  resource: SyncedResource<Item>,
  { name, condition, values }: { name: string; condition: string; values: unknown[] },
): Promise<Row<Item>[]> {
  const statement = getStatement(`${name}_${resource.table}`, () =>
    buildRowSelect(resource, condition),
  );
  const { rows } = await client.query<SelectedRow<Item>>(statement, values);
  return rows.map(toRow);
}

/** Returns the household's rows. `babyId` restricts those of a type that belongs to a baby. */
export function listRows<Item>(
  client: Queryable,
  resource: SyncedResource<Item>,
  householdId: string,
  babyId?: string,
): Promise<Row<Item>[]> {
  const filter =
    babyId && resource.getBabyId
      ? { name: 'list_baby', condition: 'baby_id = $2', values: [householdId, babyId] }
      : { name: 'list', condition: 'true', values: [householdId] };
  return selectRows(client, resource, filter);
}

/**
 * Returns the rows of `keys` and of their groups. With a composite key, it also returns the rows
 * whose key combines parts of several `keys`.
 */
export function findRows<Item>(
  client: Queryable,
  resource: SyncedResource<Item>,
  householdId: string,
  keys: RecordKey[],
): Promise<Row<Item>[]> {
  const condition = buildKeyCondition(resource);
  const values = [householdId, ...listKeyValues(resource, keys)];
  return selectRows(client, resource, { name: 'find', condition, values });
}

/** A field that a record lacks sets its column to null. */
export async function upsertRows<Item>(
  client: Queryable,
  resource: SyncedResource<Item>,
  householdId: string,
  rows: Row<Item>[],
): Promise<void> {
  const statement = getStatement(`upsert_${resource.table}`, () => buildUpsert(resource));
  await client.query(statement, [householdId, serializeRows(rows)]);
}

/** The caller must hold the household's lock. */
export async function setRevision(
  client: Queryable,
  householdId: string,
  revision: number,
): Promise<void> {
  await client.query({
    name: 'set_household_revision',
    text: `UPDATE households
           SET revision = $2
           WHERE id = $1`,
    values: [householdId, revision],
  });
}
