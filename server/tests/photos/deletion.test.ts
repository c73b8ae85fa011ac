import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import type { FoodLog } from '../../src/foodLogs/schemas.js';
import type { ReactionPhoto } from '../../src/photos/schemas.js';
import type { Stored } from '../../src/records/record.js';
import type { Account } from '../support/accounts.js';
import { createOwner } from '../support/households.js';
import { storeReactionPhoto, uploadFile } from '../support/photos.js';
import { buildBaby, buildBabyTombstone, buildFoodLog } from '../support/records.js';
import { pullPage, pushRecords, storeRecord } from '../support/sync.js';
import { setUpTestServer } from '../support/testServer.js';

const server = await setUpTestServer();

let owner: Account;
let log: Stored<FoodLog>;
let photo: Stored<ReactionPhoto>;

async function isFileStored(): Promise<boolean> {
  const sql = 'SELECT FROM photo_files WHERE photo_id = $1';
  return (await server.pool.query(sql, [photo.id])).rowCount === 1;
}

async function editLog(changes: Partial<FoodLog>): Promise<void> {
  log = await storeRecord(owner, '/foodlogs', { ...log, ...changes, baseRevision: log.revision });
}

beforeEach(async () => {
  owner = await createOwner(server);
  ({ log, photo } = await storeReactionPhoto(owner));
  await uploadFile(owner, photo.id);
});

describe("a photo's file is erased", () => {
  it('with the photo', async () => {
    await pushRecords(owner, '/photos', [{ ...photo, deleted: true }]);

    expect(await isFileStored()).toBe(false);
  });

  it('with the last log of its reaction', async () => {
    await editLog({ deleted: true });

    expect(await isFileStored()).toBe(false);
    expect((await pullPage(owner)).reactionPhotos).toMatchObject([{ fileStatus: 'erased' }]);
  });

  it("when its reaction is removed, though the twin's reaction to that meal stays", async () => {
    const twin = await storeRecord(owner, '/babies', buildBaby({ id: randomUUID() }));
    const twinLog = buildFoodLog({ babyId: twin.id, mealId: log.mealId, reaction: 'mild' });
    await storeRecord(owner, '/foodlogs', twinLog);

    await editLog({ reaction: 'none' });

    expect(await isFileStored()).toBe(false);
  });

  it('with its baby', async () => {
    await pushRecords(owner, '/babies', [buildBabyTombstone()]);

    expect(await isFileStored()).toBe(false);
  });

  it('with the account', async () => {
    await owner.api.delete('/account');

    expect(await isFileStored()).toBe(false);
  });
});

describe("a photo's file stays", () => {
  it('while another food of the meal has the reaction', async () => {
    const otherLog = buildFoodLog({ foodId: 'pear', mealId: log.mealId, reaction: 'mild' });
    await pushRecords(owner, '/foodlogs', [otherLog]);

    await editLog({ deleted: true });

    expect(await isFileStored()).toBe(true);
  });

  it('when its meal moves to the twin and the first baby is deleted', async () => {
    const twin = await storeRecord(owner, '/babies', buildBaby({ id: randomUUID() }));
    await editLog({ babyId: twin.id });

    await pushRecords(owner, '/babies', [buildBabyTombstone()]);

    expect(await isFileStored()).toBe(true);
  });
});

describe('an erased file', () => {
  it('cannot be uploaded while its reaction is deleted', async () => {
    await editLog({ deleted: true });

    expect((await uploadFile(owner, photo.id)).status).toBe(404);
  });

  it('can be uploaded once its reaction is restored', async () => {
    await editLog({ deleted: true });
    await editLog({ deleted: false });

    await uploadFile(owner, photo.id);

    expect(await isFileStored()).toBe(true);
  });
});
