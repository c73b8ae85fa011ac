import { describe, expect, it } from 'vitest';
import { ARRIVAL_ORDERS, pushConcurrentEdits, pushInOrder } from '../support/conflicts.js';
import { createOwner } from '../support/households.js';
import { buildFoodState, buildProgress, LATER_INSTANT } from '../support/records.js';
import { storeRecord } from '../support/sync.js';
import { setUpTestServer } from '../support/testServer.js';

const server = await setUpTestServer();

const UNSTARTED_PROGRESS = buildProgress({
  state: 'not_started',
  startedAt: null,
  updatedAt: LATER_INSTANT,
});
const REPORTED_PROGRESS = { ...UNSTARTED_PROGRESS, toleranceReportedAt: LATER_INSTANT };

describe.each(ARRIVAL_ORDERS)('a later report, with the $order push first', ({ orderItems }) => {
  it.each(['paused', 'in_progress', 'introduced'] as const)(
    'keeps the state %s of a record that both phones created',
    async (state) => {
      const items = orderItems([buildProgress({ state }), REPORTED_PROGRESS]);

      const row = await pushInOrder(await createOwner(server), '/progress', items);

      expect(row).toMatchObject({ state, toleranceReportedAt: LATER_INSTANT });
    },
  );

  it('keeps a pause when the report was undone before its first push', async () => {
    const items = orderItems([buildProgress({ state: 'paused' }), UNSTARTED_PROGRESS]);

    const row = await pushInOrder(await createOwner(server), '/progress', items);

    expect(row.state).toBe('paused');
  });

  it('keeps a pause of a stored record', async () => {
    const changes = orderItems([
      { state: 'paused' as const },
      { toleranceReportedAt: LATER_INSTANT, updatedAt: LATER_INSTANT },
    ]);

    const row = await pushConcurrentEdits(
      await createOwner(server),
      '/progress',
      buildProgress(),
      changes,
    );

    expect(row).toMatchObject({ state: 'paused', toleranceReportedAt: LATER_INSTANT });
  });

  it('keeps a food allergy', async () => {
    const items = orderItems([
      buildFoodState({ isAvoided: true, avoidReason: 'allergy' }),
      buildFoodState({ triedReportedAt: LATER_INSTANT, updatedAt: LATER_INSTANT }),
    ]);

    const row = await pushInOrder(await createOwner(server), '/foodstates', items);

    expect(row).toMatchObject({
      isAvoided: true,
      avoidReason: 'allergy',
      triedReportedAt: LATER_INSTANT,
    });
  });
});

it('keeps a report when an earlier release pushes the record without it', async () => {
  const owner = await createOwner(server);
  const { revision } = await storeRecord(owner, '/progress', REPORTED_PROGRESS);

  const row = await pushInOrder(owner, '/progress', [
    { ...buildProgress(), toleranceReportedAt: undefined, baseRevision: revision },
  ]);

  expect(row).toMatchObject({ state: 'in_progress', toleranceReportedAt: LATER_INSTANT });
});
