import { selectFirstJson, type Queryable } from '@/db/database';
import type { ErrorDetails } from '@/lib/apiClient';

export type ReceiptResult =
  { status: 'pending' } | { status: 'accepted' } | { status: 'refused'; error: ErrorDetails };

/** Makes `receipt` the latest receipt, and pending even if the server has answered it before. */
export async function queueReceipt(database: Queryable, receipt: string): Promise<void> {
  await database.runAsync(
    `INSERT OR REPLACE INTO receipts (receipt)
     VALUES (?)`,
    [receipt],
  );
}

export async function requeueLatestAcceptedReceipt(transaction: Queryable): Promise<void> {
  await transaction.runAsync(
    `UPDATE receipts
     SET result = '{"status":"pending"}'
     WHERE id = (SELECT max(id) FROM receipts WHERE status = 'accepted')`,
    [],
  );
}

export async function selectPendingReceipts(database: Queryable): Promise<string[]> {
  const rows = await database.getAllAsync<{ receipt: string }>(
    `SELECT receipt
     FROM receipts
     WHERE status = 'pending'
     ORDER BY id`,
    [],
  );
  return rows.map((row) => row.receipt);
}

export async function updateReceiptResult(
  database: Queryable,
  receipt: string,
  result: ReceiptResult,
): Promise<void> {
  await database.runAsync(
    `UPDATE receipts
     SET result = ?
     WHERE receipt = ?`,
    [JSON.stringify(result), receipt],
  );
}

export function selectReceiptResult(
  database: Queryable,
  receipt: string,
): Promise<ReceiptResult | null> {
  return selectFirstJson(
    database,
    `SELECT result AS data
     FROM receipts
     WHERE receipt = ?`,
    [receipt],
  );
}

export async function selectLatestReceiptResult(
  database: Queryable,
): Promise<ReceiptResult | null> {
  const [result] = await database.selectCachedJson<ReceiptResult>(
    `SELECT result AS data
     FROM receipts
     ORDER BY id DESC
     LIMIT 1`,
    [],
  );
  return result ?? null;
}
