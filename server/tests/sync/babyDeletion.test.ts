import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { signIn } from '../support/accounts.js';
import { findTablesContaining } from '../support/databaseState.js';
import { createOwner } from '../support/households.js';
import {
  buildBaby,
  buildBabyTombstone,
  buildFoodLog,
  buildFoodState,
  buildProgress,
  LATER_INSTANT,
} from '../support/records.js';
import { pullPage, pushRecords, storeRecord } from '../support/sync.js';
import { setUpTestServer } from '../support/testServer.js';

const server = await setUpTestServer();

describe('deleting a baby', () => {
  it('leaves a tombstone without name or birth date', async () => {
    const owner = await signIn(server);
    await storeRecord(owner, '/babies', buildBaby({ name: 'Anouk', birthDate: '2026-05-17' }));

    await pushRecords(owner, '/babies', [buildBabyTombstone()]);

    const { babies } = await pullPage(owner);
    expect(babies).toEqual([{ ...buildBabyTombstone(), revision: 3 }]);
    expect(await findTablesContaining(server.pool, 'Anouk')).toEqual([]);
    expect(await findTablesContaining(server.pool, '2026-05-17')).toEqual([]);
  });

  it("removes that baby's records, and keeps a sibling's", async () => {
    const owner = await createOwner(server);
    const { id: babyId } = await storeRecord(owner, '/babies', buildBaby({ id: randomUUID() }));
    await pushRecords(owner, '/foodlogs', [buildFoodLog(), buildFoodLog({ babyId })]);
    await pushRecords(owner, '/foodstates', [buildFoodState(), buildFoodState({ babyId })]);
    await pushRecords(owner, '/progress', [buildProgress(), buildProgress({ babyId })]);

    await pushRecords(owner, '/babies', [buildBabyTombstone()]);

    expect(await pullPage(owner)).toMatchObject({
      foodLogs: [{ babyId }],
      foodStates: [{ babyId }],
      progress: [{ babyId }],
    });
  });

  it('leaves an empty tombstone of a log that was moved to that baby', async () => {
    const owner = await createOwner(server);
    const twin = await storeRecord(owner, '/babies', buildBaby({ id: randomUUID() }));
    const log = buildFoodLog({ note: 'Rash on the neck', reaction: 'mild' });
    const { revision } = await storeRecord(owner, '/foodlogs', { ...log, babyId: twin.id });
    await storeRecord(owner, '/foodlogs', {
      ...log,
      baseRevision: revision,
      changedFields: ['babyId'],
    });

    await pushRecords(owner, '/babies', [buildBabyTombstone()]);

    const { foodLogs } = await pullPage(owner);
    expect(foodLogs).toMatchObject([{ id: log.id, deleted: true, reaction: 'none' }]);
    expect(await findTablesContaining(server.pool, 'Rash on the neck')).toEqual([]);
  });

  it('removes the baby from GET /babies', async () => {
    const owner = await createOwner(server);
    const sibling = await storeRecord(owner, '/babies', buildBaby({ id: randomUUID() }));

    await pushRecords(owner, '/babies', [buildBabyTombstone()]);

    expect(await owner.api.get('/babies')).toMatchObject({ body: { items: [sibling] } });
  });

  it('wins a conflict with a later edit', async () => {
    const owner = await signIn(server);
    await storeRecord(owner, '/babies', buildBaby({ updatedAt: LATER_INSTANT }));

    const results = await pushRecords(owner, '/babies', [buildBabyTombstone()]);

    expect(results).toMatchObject([{ status: 'merged', item: { deleted: true } }]);
  });

  it('can be retried', async () => {
    const owner = await createOwner(server);
    const firstResults = await pushRecords(owner, '/babies', [buildBabyTombstone()]);

    expect(await pushRecords(owner, '/babies', [buildBabyTombstone()])).toEqual(firstResults);
  });

  it.each([
    { path: '/babies', record: buildBaby() },
    { path: '/foodlogs', record: buildFoodLog() },
    { path: '/foodstates', record: buildFoodState() },
    { path: '/progress', record: buildProgress() },
  ])('makes PUT $path reject later writes for that baby', async ({ path, record }) => {
    const owner = await createOwner(server);
    const [deletion] = await pushRecords(owner, '/babies', [buildBabyTombstone()]);
    const write = { ...record, updatedAt: LATER_INSTANT, baseRevision: deletion?.item?.revision };

    const results = await pushRecords(owner, path, [write]);

    expect(results).toMatchObject([{ status: 'rejected', error: { code: 'baby_deleted' } }]);
  });
});
