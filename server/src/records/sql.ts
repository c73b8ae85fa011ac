import type { Column, RecordTable } from './resource.js';

export function listKeyFields({ keySchema }: RecordTable): string[] {
  return Object.keys(keySchema.shape);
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

/** Selects the SelectedRow of each row of household $1 that meets `condition`. */
export function buildRowSelect(resource: RecordTable, condition: string): string {
  return `SELECT ${buildItemJson(resource)} AS record, revision, change_history AS history
          FROM ${resource.table} AS stored, LATERAL (SELECT ${buildFieldList(resource)}) AS item
          WHERE household_id = $1 AND (${condition})`;
}

/** Returns a condition on `stored`, which takes the values of listKeyValues from `firstParameter` on. */
export function buildKeyCondition(resource: RecordTable, firstParameter = 2): string {
  function buildCondition(field: string, index: number): string {
    const [name, sqlType] = getColumn(resource, field);
    // The subquery hides the array's length. PostgreSQL would plan anew for every short array.
    return `stored.${name} = ANY(ARRAY(SELECT unnest($${firstParameter + index}::${sqlType}[])))`;
  }

  const { groupField } = resource;
  const keyConditions = listKeyFields(resource).map(buildCondition);
  const groupCondition = groupField ? buildCondition(groupField, keyConditions.length) : 'false';
  return `${keyConditions.join(' AND ')} OR ${groupCondition}`;
}

function listRowColumns(resource: RecordTable): [field: string, column: Column][] {
  return Object.entries<Column>({
    ...resource.columns,
    revision: ['revision', 'bigint'],
    history: ['change_history', 'json'],
  });
}

/** Inserts `rowsParameter`, a result of serializeRows, into household $1. A WHERE clause may follow. */
export function buildInsert(resource: RecordTable, rowsParameter: string): string {
  const columns = listRowColumns(resource);
  const names = columns.map(([, [name]]) => name);
  const definitions = columns.map(([field, [, sqlType]]) => `"${field}" ${sqlType}`);
  return `INSERT INTO ${resource.table} (household_id, ${names.join(', ')})
          SELECT $1, item.*
          FROM json_to_recordset(${rowsParameter}) AS item (${definitions.join(', ')})`;
}

/** Writes $2, a result of serializeRows, into household $1. */
export function buildUpsert(resource: RecordTable): string {
  const keyNames = listKeyFields(resource).map((field) => getColumn(resource, field)[0]);
  const assignments = listRowColumns(resource).map(([, [name]]) => `${name} = excluded.${name}`);
  return `${buildInsert(resource, '$2')}
          ON CONFLICT (household_id, ${keyNames.join(', ')}) DO UPDATE
          SET ${assignments.join(', ')}`;
}
