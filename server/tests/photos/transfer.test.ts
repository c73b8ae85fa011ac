import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import type { FoodLog } from '../../src/foodLogs/schemas.js';
import type { Account } from '../support/accounts.js';
import { createOwner, createSharedHousehold } from '../support/households.js';
import {
  buildJpegBase64,
  buildReactionPhoto,
  downloadFile,
  storeReactionPhoto,
  uploadFile,
} from '../support/photos.js';
import { pullPage, pushRecords, storeRecord } from '../support/sync.js';
import { setUpTestServer } from '../support/testServer.js';

const MEBIBYTE = 1024 * 1024;

const server = await setUpTestServer();

async function uploadPhotos(account: Account, logs: FoodLog[]): Promise<number[]> {
  const photos = logs.map(buildReactionPhoto);
  await pushRecords(account, '/photos', photos);
  const statuses = new Set<number>();
  for (const { id } of photos) statuses.add((await uploadFile(account, id)).status);
  return [...statuses];
}

describe("a photo's file", () => {
  it('reaches another member unchanged', async () => {
    const { owner, member } = await createSharedHousehold(server);
    const { photo } = await storeReactionPhoto(owner);
    const base64 = buildJpegBase64(2 * MEBIBYTE);

    await uploadFile(owner, photo.id, base64);

    expect((await downloadFile(member, photo.id)).body).toEqual({ base64 });
  });

  it('is announced by the next pull', async () => {
    const owner = await createOwner(server);
    const { photo } = await storeReactionPhoto(owner);
    const { cursor } = await pullPage(owner);

    await uploadFile(owner, photo.id);

    const { reactionPhotos } = await pullPage(owner, cursor);
    expect(reactionPhotos).toMatchObject([{ id: photo.id, fileStatus: 'stored' }]);
  });

  it('is pending whatever status a phone pushes', async () => {
    const owner = await createOwner(server);
    const { log } = await storeReactionPhoto(owner);

    const pushed = { ...buildReactionPhoto(log), fileStatus: 'stored' };

    expect(await storeRecord(owner, '/photos', pushed)).toMatchObject({ fileStatus: 'pending' });
  });

  it('is not replaced by a repeated upload', async () => {
    const owner = await createOwner(server);
    const { photo } = await storeReactionPhoto(owner);
    const base64 = buildJpegBase64();
    await uploadFile(owner, photo.id, base64);

    expect((await uploadFile(owner, photo.id)).status).toBe(200);

    expect((await downloadFile(owner, photo.id)).body).toEqual({ base64 });
  });

  it('stays out of HTTP caches', async () => {
    const owner = await createOwner(server);
    const { photo } = await storeReactionPhoto(owner);
    await uploadFile(owner, photo.id);

    expect((await downloadFile(owner, photo.id)).headers.get('Cache-Control')).toBe('no-store');
  });

  it("is missing for another household, even after it pushes a record with the photo's id", async () => {
    const owner = await createOwner(server);
    const { photo } = await storeReactionPhoto(owner);
    await uploadFile(owner, photo.id);
    const otherOwner = await createOwner(server);
    const { log } = await storeReactionPhoto(otherOwner);

    await storeRecord(otherOwner, '/photos', { ...buildReactionPhoto(log), id: photo.id });

    expect((await downloadFile(otherOwner, photo.id)).status).toBe(404);
  });
});

describe('an upload', () => {
  it.each([
    { problem: 'empty', base64: '' },
    { problem: 'an SVG file', base64: btoa('<svg></svg>') },
    { problem: 'truncated', base64: buildJpegBase64().slice(0, 40) },
    { problem: 'not base64', base64: buildJpegBase64().replace('/9j/', '/9j/"<> ') },
  ])('gets a 400 when it is $problem', async ({ base64 }) => {
    const owner = await createOwner(server);
    const { photo } = await storeReactionPhoto(owner);

    expect((await uploadFile(owner, photo.id, base64)).status).toBe(400);
  });

  it('gets a 409 for a former household that the user never belonged to', async () => {
    const owner = await createOwner(server);
    const { photo } = await storeReactionPhoto(owner);
    const otherOwner = await createOwner(server);

    const path = `/photos/${photo.id}/file?formerHouseholdId=${owner.user.householdId}`;

    expect((await otherOwner.api.put(path, { base64: buildJpegBase64() })).status).toBe(409);
  });

  it('gets a 413 past 2 MiB', async () => {
    const owner = await createOwner(server);
    const { photo } = await storeReactionPhoto(owner);

    expect((await uploadFile(owner, photo.id, buildJpegBase64(2 * MEBIBYTE + 1))).status).toBe(413);
  });

  it("is refused after a reaction's 12th file", async () => {
    const owner = await createOwner(server);
    const { log, photo } = await storeReactionPhoto(owner);
    const logs = Array.from({ length: 12 }, () => log);

    expect(await uploadPhotos(owner, logs)).toEqual([200]);
    expect((await uploadFile(owner, photo.id)).body).toMatchObject({ code: 'photo_limit_reached' });
  });

  it("is refused after a household's 300th file", async () => {
    const owner = await createOwner(server);
    const { log, photo } = await storeReactionPhoto(owner);
    const logs = Array.from({ length: 300 }, () => ({ ...log, mealId: randomUUID() }));

    expect(await uploadPhotos(owner, logs)).toEqual([200]);
    expect((await uploadFile(owner, photo.id)).body).toMatchObject({ code: 'photo_limit_reached' });
  });
});
