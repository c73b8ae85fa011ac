import { describe, expect, it } from 'vitest';
import { buildEdit, pushInOrder } from '../support/conflicts.js';
import { createOwner } from '../support/households.js';
import { buildFoodLog, buildFoodState, buildProgress, LATER_INSTANT } from '../support/records.js';
import { storeRecord } from '../support/sync.js';
import { setUpTestServer } from '../support/testServer.js';

const server = await setUpTestServer();

const log = buildFoodLog({ reaction: 'moderate', symptoms: ['localized_urticaria'] });
const acknowledgedReactions = [{ logId: log.id, reaction: 'moderate' as const }];

describe.each([
  { path: '/progress', record: buildProgress({ acknowledgedReactions }) },
  { path: '/foodstates', record: buildFoodState({ acknowledgedReactions }) },
])('an acknowledgement without symptoms in $path', ({ path, record }) => {
  it('covers the symptoms that its log has on arrival', async () => {
    const owner = await createOwner(server);
    await storeRecord(owner, '/foodlogs', log);

    const row = await storeRecord(owner, path, record);

    expect(row.acknowledgedReactions).toMatchObject([{ symptoms: ['localized_urticaria'] }]);
  });

  it('does not cover a later symptom when it is pushed again', async () => {
    const owner = await createOwner(server);
    const logRow = await storeRecord(owner, '/foodlogs', log);
    const { revision } = await storeRecord(owner, path, record);
    const logEdit = buildEdit(logRow, { symptoms: ['localized_urticaria', 'bloody_stool'] });
    await pushInOrder(owner, '/foodlogs', [logEdit]);

    const row = await pushInOrder(owner, path, [
      { ...record, updatedAt: LATER_INSTANT, baseRevision: revision },
    ]);

    expect(row.acknowledgedReactions).toMatchObject([{ symptoms: ['localized_urticaria'] }]);
  });

  it('reads no log of another household', async () => {
    await storeRecord(await createOwner(server), '/foodlogs', log);

    const row = await storeRecord(await createOwner(server), path, record);

    expect(row.acknowledgedReactions).toMatchObject([{ symptoms: [] }]);
  });
});
