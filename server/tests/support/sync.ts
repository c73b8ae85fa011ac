import type { PushResult } from '../../src/sync/batchResolver.js';
import type { Stored } from '../../src/records/record.js';
import type { Changes } from '../../src/sync/schemas.js';
import type { Account } from './accounts.js';
import type { ApiResponse } from './apiClient.js';

function getSuccessBody<Body>({ status, body }: ApiResponse<Body>): Body {
  if (status !== 200) {
    throw new Error(`Expected status 200, received ${status}: ${JSON.stringify(body)}`);
  }
  return body;
}

/** Sends each record as new, unless it has a baseRevision. */
export function requestPush<Item extends object>(
  account: Account,
  path: string,
  records: Item[],
): Promise<ApiResponse<{ results: PushResult<Item>[] }>> {
  const items = records.map((record) => ({ baseRevision: null, ...record }));
  return account.api.put(path, { householdId: account.user.householdId, items });
}

export async function pushRecords<Item extends object>(
  account: Account,
  path: string,
  records: Item[],
): Promise<PushResult<Item>[]> {
  return getSuccessBody(await requestPush(account, path, records)).results;
}

/** Pushes a record that must be accepted, and returns its stored row. */
export async function storeRecord<Item extends object>(
  account: Account,
  path: string,
  record: Item,
): Promise<Stored<Item>> {
  const [result] = await pushRecords(account, path, [record]);
  if (result?.status !== 'accepted' || !result.item) {
    throw new Error(`Expected an accepted result, received ${JSON.stringify(result)}`);
  }
  return result.item;
}

export function requestPull(account: Account, since = '0'): Promise<ApiResponse<Changes>> {
  return account.api.get(`/changes?householdId=${account.user.householdId}&since=${since}`);
}

export async function pullPage(account: Account, since = '0'): Promise<Changes> {
  return getSuccessBody(await requestPull(account, since));
}
