import { randomBytes, randomUUID } from 'node:crypto';
import type { FoodLog } from '../../src/foodLogs/schemas.js';
import type { ReactionPhoto } from '../../src/photos/schemas.js';
import type { Stored } from '../../src/records/record.js';
import type { Account } from './accounts.js';
import type { ApiResponse } from './apiClient.js';
import { buildFoodLog, DEFAULT_INSTANT } from './records.js';
import { storeRecord } from './sync.js';

/** Returns `byteCount` bytes in base64: random data between a JPEG's outer markers. */
export function buildJpegBase64(byteCount = 64): string {
  const start = Buffer.from('ffd8ff', 'hex');
  const end = Buffer.from('ffd9', 'hex');
  const data = randomBytes(byteCount - start.length - end.length);
  return Buffer.concat([start, data, end]).toString('base64');
}

export function buildReactionPhoto({ id, babyId, mealId }: FoodLog): ReactionPhoto {
  return {
    id: randomUUID(),
    babyId,
    mealId,
    logIds: [id],
    fileStatus: 'pending',
    createdAt: DEFAULT_INSTANT,
    updatedAt: DEFAULT_INSTANT,
    deleted: false,
  };
}

/** Stores a reaction and the record of its photo, without a file. */
export async function storeReactionPhoto(
  account: Account,
): Promise<{ log: Stored<FoodLog>; photo: Stored<ReactionPhoto> }> {
  const log = await storeRecord(account, '/foodlogs', buildFoodLog({ reaction: 'mild' }));
  return { log, photo: await storeRecord(account, '/photos', buildReactionPhoto(log)) };
}

export function uploadFile(
  account: Account,
  photoId: string,
  base64 = buildJpegBase64(),
): Promise<ApiResponse> {
  return account.api.put(`/photos/${photoId}/file`, { base64 });
}

export function downloadFile(account: Account, photoId: string): Promise<ApiResponse> {
  return account.api.get(`/photos/${photoId}/file`);
}
