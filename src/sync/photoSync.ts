import { subMinutes } from 'date-fns/subMinutes';
import type { Queryable } from '@/db/database';
import {
  deleteFilesDetachedBefore,
  insertFile,
  markUploadRejected,
  selectAreAttachmentsCurrent,
  selectDownloadIds,
  selectFile,
  selectUploadIds,
  updateDetachmentTimes,
} from '@/db/photoFileQueries';
import { markFileStored, selectHasPhotos, selectUnlistedLogIds } from '@/db/photoQueries';
import { writeLocalChanges } from '@/db/recordWrites';
import { hasErrorCode, isOfflineError, isPermanentError } from '@/lib/apiClient';
import type { SyncContext } from '@/sync/syncContext';

/** The server erases a file with its reaction, so Undo needs the phone's copy. */
export const DETACHED_FILE_RETENTION_MINUTES = 10;

export async function syncPhotoFiles(context: SyncContext, now: Date): Promise<void> {
  const { database } = context;
  if (!(await selectHasPhotos(database))) return;

  if (!(await selectAreAttachmentsCurrent(database))) {
    await database.runTransaction(async (transaction) => {
      await addUnlistedLogs(transaction, now);
      await deleteExpiredFiles(transaction, now);
    });
  }

  await runTransfers(context, [
    ...(await selectUploadIds(database)).map((id) => () => uploadFile(context, id)),
    ...(await selectDownloadIds(database)).map((id) => () => downloadFile(context, id)),
  ]);
}

/** The last uploads to a household whose membership has ended. */
export async function deliverPhotoFiles(context: SyncContext): Promise<void> {
  const { database, user } = context;
  const photoIds = await selectUploadIds(database);
  const uploads = photoIds.map((id) => () => uploadFile(context, id, user.householdId));
  await runTransfers(context, uploads);
}

/** One at a time. A failed file does not hold back the others, unless the phone is offline. */
async function runTransfers(
  { changes }: SyncContext,
  transfers: (() => Promise<void>)[],
): Promise<void> {
  let firstError: unknown;
  for (const transferFile of transfers) {
    try {
      await transferFile();
      changes.emit('syncStatus');
    } catch (error) {
      if (isOfflineError(error)) throw error;
      // After not_found, the next pull brings the deletion that caused it.
      if (!hasErrorCode(error, 'not_found')) firstError ??= error;
    }
  }
  if (firstError) throw firstError;
}

/** Lets a photo follow its reaction even after every original food has left the meal. */
async function addUnlistedLogs(transaction: Queryable, now: Date): Promise<void> {
  const reactionPhotos = (await selectUnlistedLogIds(transaction)).map(({ photo, logIds }) => ({
    ...photo,
    logIds: [...photo.logIds, ...logIds],
    updatedAt: now.toISOString(),
  }));
  await writeLocalChanges(transaction, { reactionPhotos });
}

async function deleteExpiredFiles(transaction: Queryable, now: Date): Promise<void> {
  const cutoff = subMinutes(now, DETACHED_FILE_RETENTION_MINUTES);
  await updateDetachmentTimes(transaction, now.toISOString());
  await deleteFilesDetachedBefore(transaction, cutoff.toISOString());
}

async function uploadFile(
  { api, database }: SyncContext,
  id: string,
  formerHouseholdId?: string,
): Promise<void> {
  const base64 = await selectFile(database, id);
  if (base64 === null) return;

  try {
    const { revision } = await api.put('/photos/{id}/file', {
      path: { id },
      query: { formerHouseholdId },
      body: { base64 },
    });
    await markFileStored(database, id, revision);
  } catch (error) {
    if (!isPermanentError(error) || error.code === 'not_found') throw error;
    await markUploadRejected(database, id);
  }
}

async function downloadFile({ api, database }: SyncContext, id: string): Promise<void> {
  const { base64 } = await api.get('/photos/{id}/file', { path: { id } });
  await insertFile(database, id, base64);
}
