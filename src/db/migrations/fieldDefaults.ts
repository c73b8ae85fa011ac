/** Adds fields to stored records and their queued server rows. `defaults` are json_insert arguments. */
export function buildDefaultsSql(table: string, recordType: string, defaults: string): string {
  return `UPDATE ${table} SET data = json_insert(data, ${defaults});
  UPDATE outbox
  SET server_row = json_insert(server_row, ${defaults})
  WHERE record_type = '${recordType}';`;
}
