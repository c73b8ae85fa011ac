import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import type { Stored } from '../../src/records/record.js';
import { expireCursors } from '../../src/sync/expireCursors.js';
import { MINUTE_MS } from '../../src/time.js';
import { ARRIVAL_ORDERS, buildEdit, pushInOrder } from '../support/conflicts.js';
import { createSharedHousehold } from '../support/households.js';
import { buildBaby, buildFoodLog, DEFAULT_INSTANT, LATER_INSTANT } from '../support/records.js';
import { storeRecord } from '../support/sync.js';
import { setUpTestServer } from '../support/testServer.js';

const server = await setUpTestServer();

/** Returns a household as it is after the restore of a backup that holds `record`. */
async function restoreHousehold<Item extends object>(path: string, record: Item) {
  const { owner, member } = await createSharedHousehold(server);
  const backupRow = await storeRecord(owner, path, record);
  server.clock.advance(MINUTE_MS);
  await expireCursors(server.pool, server.clock.now());

  /** Returns a version that was stored `revisionCount` revisions after the backup. */
  function buildLostRow(revisionCount: number, changes: Partial<Item>): Stored<Item> {
    return { ...backupRow, ...changes, revision: backupRow.revision + revisionCount };
  }

  return { owner, member, backupRow, buildLostRow };
}

function buildReturn<Item extends object>(row: Stored<Item>): Item {
  return { ...row, baseRevision: row.revision, isReturned: true };
}

describe.each(ARRIVAL_ORDERS)(
  'after a restore, with the $order item arriving first',
  ({ orderItems }) => {
    it('the highest returned revision wins whole', async () => {
      const { owner, buildLostRow } = await restoreHousehold('/foodlogs', buildFoodLog());
      const reported = buildLostRow(1, {
        reaction: 'severe',
        note: 'Wheezing',
        updatedAt: LATER_INSTANT,
      });
      const corrected = buildLostRow(2, { reaction: 'mild' });

      const row = await pushInOrder(
        owner,
        '/foodlogs',
        orderItems([reported, corrected]).map(buildReturn),
      );

      expect(row).toMatchObject({ reaction: 'mild', note: null });
    });

    it('an edit made since merges with a returned row', async () => {
      const { owner, backupRow, buildLostRow } = await restoreHousehold(
        '/foodlogs',
        buildFoodLog(),
      );
      const lostRow = buildLostRow(1, {
        reaction: 'severe',
        amount: 'lots',
        updatedAt: LATER_INSTANT,
      });
      const items = [buildEdit(backupRow, { liking: 'loved' }), buildReturn(lostRow)];

      const row = await pushInOrder(owner, '/foodlogs', orderItems(items));

      expect(row).toMatchObject({ reaction: 'severe', amount: 'lots', liking: 'loved' });
    });

    it('a returned reaction note undoes a deletion made since', async () => {
      const log = buildFoodLog({ reaction: 'moderate' });
      const { owner, backupRow, buildLostRow } = await restoreHousehold('/foodlogs', log);
      const items = [
        buildEdit(backupRow, { deleted: true }),
        buildReturn(buildLostRow(1, { reactionNote: 'Spread to the neck' })),
      ];

      const row = await pushInOrder(owner, '/foodlogs', orderItems(items));

      expect(row).toMatchObject({ reactionNote: 'Spread to the neck', deleted: false });
    });

    it('a reaction made since undoes a returned deletion', async () => {
      const { owner, backupRow, buildLostRow } = await restoreHousehold(
        '/foodlogs',
        buildFoodLog(),
      );
      const items = [
        buildEdit(backupRow, { reaction: 'severe' }),
        buildReturn(buildLostRow(1, { deleted: true })),
      ];

      const row = await pushInOrder(owner, '/foodlogs', orderItems(items));

      expect(row).toMatchObject({ reaction: 'severe', deleted: false });
    });
  },
);

describe('a returned row', () => {
  it('changes nothing when the backup has its revision', async () => {
    const { owner, backupRow } = await restoreHousehold('/foodlogs', buildFoodLog());

    expect(await pushInOrder(owner, '/foodlogs', [buildReturn(backupRow)])).toEqual(backupRow);
  });

  it('does not undo a correction of the same version', async () => {
    const { owner, buildLostRow } = await restoreHousehold('/foodlogs', buildFoodLog());
    const lostRow = buildLostRow(1, { reaction: 'severe' });
    const items = [
      buildReturn(lostRow),
      buildEdit(lostRow, { reaction: 'none' }),
      buildReturn(lostRow),
    ];

    expect(await pushInOrder(owner, '/foodlogs', items)).toMatchObject({ reaction: 'none' });
  });

  it('keeps its author when another member returns it', async () => {
    const { owner, member, buildLostRow } = await restoreHousehold('/foodlogs', buildFoodLog());

    const row = await pushInOrder(member, '/foodlogs', [
      buildReturn(buildLostRow(1, { id: randomUUID() })),
    ]);

    expect(row.createdByUserId).toBe(owner.user.id);
  });
});

describe('a returned baby', () => {
  const baby = buildBaby({ id: randomUUID(), knownAllergenIds: ['milk'] });

  it("keeps a removed allergy when it is a member's", async () => {
    const { member, buildLostRow } = await restoreHousehold('/babies', baby);
    const item = buildReturn(buildLostRow(1, { name: 'Noé', knownAllergenIds: ['egg'] }));

    const row = await pushInOrder(member, '/babies', [item]);

    expect(row).toMatchObject({ name: 'Noé', knownAllergenIds: ['milk', 'egg'] });
  });

  it('loses the removed allergy once the owner returns it too', async () => {
    const { owner, member, buildLostRow } = await restoreHousehold('/babies', baby);
    const item = buildReturn(buildLostRow(1, { knownAllergenIds: [] }));
    await pushInOrder(member, '/babies', [item]);

    expect(await pushInOrder(owner, '/babies', [item])).toMatchObject({ knownAllergenIds: [] });
  });

  it("is not deleted by a member's tombstone", async () => {
    const { member, backupRow } = await restoreHousehold('/babies', baby);
    const tombstone = {
      id: baby.id,
      updatedAt: DEFAULT_INSTANT,
      deleted: true,
      revision: backupRow.revision + 1,
    };

    const row = await pushInOrder(member, '/babies', [buildReturn(tombstone)]);

    expect(row).toMatchObject({ name: 'Léa', deleted: false });
  });
});
