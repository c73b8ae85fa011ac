import { expect, it } from 'vitest';
import { asCurrentRelease } from '../support/accounts.js';
import { createOwner } from '../support/households.js';
import { DUPLICATE_ID } from '../support/joining.js';
import { BABY_ID, buildBaby, buildBabyTombstone } from '../support/records.js';
import { pullPage, pushRecords, storeRecord } from '../support/sync.js';
import { setUpTestServer } from '../support/testServer.js';

const server = await setUpTestServer();

const DUPLICATE = buildBaby({ id: DUPLICATE_ID });
const { updatedAt } = buildBabyTombstone();
const RELEASE_1_TOMBSTONE = { id: DUPLICATE_ID, mergedIntoBabyId: BABY_ID, updatedAt };
const EXPECTED_ROW = { ...RELEASE_1_TOMBSTONE, revision: expect.any(Number) as number };

/** The returned account sends no epoch, as release 1.0 does. */
async function createOwnerWithTombstone(tombstone: object) {
  const owner = await createOwner(server);
  await storeRecord(owner, '/babies', DUPLICATE);
  await pushRecords(asCurrentRelease(owner), '/babies', [{ ...tombstone, deleted: true }]);
  return owner;
}

it('sends a 1.0 phone a merged baby without the field that erases its queue', async () => {
  const owner = await createOwnerWithTombstone(RELEASE_1_TOMBSTONE);

  expect((await pullPage(owner)).babies.at(-1)).toEqual(EXPECTED_ROW);
});

it('omits that field from the result of a rejected edit too', async () => {
  const owner = await createOwnerWithTombstone(RELEASE_1_TOMBSTONE);

  const [result] = await pushRecords(owner, '/babies', [{ ...DUPLICATE, name: '' }]);

  expect(result?.item).toEqual(EXPECTED_ROW);
});

it('sends a deleted baby as deleted', async () => {
  const owner = await createOwnerWithTombstone({ id: DUPLICATE_ID, updatedAt });

  expect((await pullPage(owner)).babies.at(-1)).toMatchObject({ deleted: true });
});

it('sends the merged baby again after an edit that was queued during the pull', async () => {
  const owner = await createOwnerWithTombstone(RELEASE_1_TOMBSTONE);
  const { cursor } = await pullPage(owner);

  await pushRecords(owner, '/babies', [{ ...DUPLICATE, name: 'Bean' }]);

  expect((await pullPage(owner, cursor)).babies.at(-1)).toEqual(EXPECTED_ROW);
});

it('merges again when a 1.0 phone returns that row to a server that lost the merge', async () => {
  const owner = await createOwner(server);
  await storeRecord(owner, '/babies', DUPLICATE);

  await pushRecords(owner, '/babies', [RELEASE_1_TOMBSTONE]);

  const { babies } = await pullPage(asCurrentRelease(owner));
  expect(babies.at(-1)).toEqual({ ...EXPECTED_ROW, deleted: true });
});
