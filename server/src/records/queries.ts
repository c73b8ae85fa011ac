import type { Queryable } from '../db/pool.js';
import { createUnknownHistory, type ChangeHistory } from './changeHistory.js';
import type { Column, RecordTable, Row, SyncedResource } from './resource.js';

/** The key fields of a record, and possibly others. */
export type RecordKey = Record<string, unknown>;

function listKeyFields({ keySchema }: RecordTable): string[] {
  return Object.keys(keySchema.shape);
}

export function formatKey(resource: RecordTable, key: RecordKey): string {
  return listKeyFields(resource)
    .map((field) => key[field])
    .join('/');
}

function getColumn({ table, columns }: RecordTable, field: string): Column {
  const column = columns[field];
  if (!column) throw new Error(`field must be a column of ${table}, received ${field}`);
  return column;
}

/** Returns a select list that names each column by its field, and formats instants. */
export function buildFieldList({ columns }: RecordTable): string {
  const expressions = Object.entries(columns).map(([field, [name, sqlType]]) =>
    sqlType === 'timestamptz' ? `format_instant(${name}) AS "${field}"` : `${name} AS "${field}"`,
  );
  return expressions.join(', ');
}

/** Returns an expression for the JSON of `item`, a row of the fields of buildFieldList. */
export function buildItemJson({ tombstoneField }: RecordTable): string {
  if (!tombstoneField) return 'to_json(item)';
  return `CASE
            WHEN item.deleted THEN json_strip_nulls(to_json(item))
            ELSE to_json(to_jsonb(item) - '${tombstoneField}')
          END`;
}

/** $1 of `values` is the household's id. */
async function selectRows<Item>(
  client: Queryable,
  resource: SyncedResource<Item>,
  { name, condition, values }: { name: string; condition: string; values: unknown[] },
): Promise<Row<Item>[]> {
  const { rows } = await client.query<
    Omit<Row<Item>, 'history'> & { history: ChangeHistory | null }
  >({
    name: `${name}_${resource.table}`,
    text: `SELECT ${buildItemJson(resource)} AS record, revision, change_history AS history
           FROM ${resource.table} AS stored, LATERAL (SELECT ${buildFieldList(resource)}) AS item
           WHERE household_id = $1 AND (${condition})`,
    values,
  });
  return rows.map((row) => ({
    ...row,
    history: row.history ?? createUnknownHistory(row.revision),
  }));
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
  const values: unknown[] = [householdId];

  function buildCondition(field: string): string {
    values.push([...new Set(keys.map((key) => key[field]))]);
    return `stored.${getColumn(resource, field)[0]} = ANY($${values.length})`;
  }

  const keyCondition = listKeyFields(resource).map(buildCondition).join(' AND ');
  const groupCondition = resource.groupField ? buildCondition(resource.groupField) : 'false';
  const condition = `${keyCondition} OR ${groupCondition}`;
  return selectRows(client, resource, { name: 'find', condition, values });
}

/** A field that a record lacks sets its column to null. */
export async function upsertRows<Item>(
  client: Queryable,
  resource: SyncedResource<Item>,
  householdId: string,
  rows: Row<Item>[],
): Promise<void> {
  const columns = Object.entries<Column>({
    ...resource.columns,
    revision: ['revision', 'bigint'],
    history: ['change_history', 'json'],
  });
  const names = columns.map(([, [name]]) => name);
  const definitions = columns.map(([field, [, sqlType]]) => `"${field}" ${sqlType}`);
  const keyNames = listKeyFields(resource).map((field) => getColumn(resource, field)[0]);
  const items = rows.map(({ record, revision, history }) => ({ revision, history, ...record }));

  await client.query({
    name: `upsert_${resource.table}`,
    text: `INSERT INTO ${resource.table} (household_id, ${names.join(', ')})
           SELECT $1, item.*
           FROM json_to_recordset($2) AS item (${definitions.join(', ')})
           ON CONFLICT (household_id, ${keyNames.join(', ')}) DO UPDATE
           SET ${names.map((name) => `${name} = excluded.${name}`).join(', ')}`,
    values: [householdId, JSON.stringify(items)],
  });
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
