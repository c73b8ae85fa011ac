import { describe, expect, it } from 'vitest';
import type { BabyRecord } from '../../src/babies/schemas.js';
import type { PushResult } from '../../src/sync/batchResolver.js';
import { asCurrentRelease, type Account } from '../support/accounts.js';
import { createSharedHousehold } from '../support/households.js';
import { DUPLICATE_ID } from '../support/joining.js';
import {
  BABY_ID,
  buildBaby,
  buildBabyTombstone,
  buildFoodLog,
  buildFoodState,
  buildProgress,
  buildQuestionRequest,
  EARLIER_INSTANT,
  LATER_INSTANT,
} from '../support/records.js';
import { pullPage, pushRecords, storeRecord } from '../support/sync.js';
import { setUpTestServer } from '../support/testServer.js';

const server = await setUpTestServer();

const BOTH_ORDERS = [
  { pausedId: BABY_ID, introducedId: DUPLICATE_ID },
  { pausedId: DUPLICATE_ID, introducedId: BABY_ID },
];

/** The member has added DUPLICATE_ID beside the owner's baby. */
async function createDuplicates(): Promise<{ owner: Account; member: Account }> {
  const { owner, member } = await createSharedHousehold(server);
  await storeRecord(member, '/babies', buildBaby({ id: DUPLICATE_ID, name: 'Bean' }));
  return { owner: asCurrentRelease(owner), member: asCurrentRelease(member) };
}

async function pushTombstone(
  account: Account,
  fields: { id: string; mergedIntoBabyId?: string; baseRevision?: number },
): Promise<PushResult<BabyRecord> | undefined> {
  const [result] = await pushRecords(account, '/babies', [{ ...buildBabyTombstone(), ...fields }]);
  return result;
}

function mergeDuplicate(account: Account): ReturnType<typeof pushTombstone> {
  return pushTombstone(account, { id: DUPLICATE_ID, mergedIntoBabyId: BABY_ID });
}

async function listBabyIds(account: Account): Promise<string[]> {
  const { babies } = await pullPage(account);
  return babies.filter((baby) => !baby.deleted).map(({ id }) => id);
}

describe('merging two babies', () => {
  it.each(BOTH_ORDERS)(
    'keeps a pause over a later introduction',
    async ({ pausedId, introducedId }) => {
      const { owner } = await createDuplicates();
      await pushRecords(owner, '/progress', [
        buildProgress({ babyId: pausedId, state: 'paused', startedAt: EARLIER_INSTANT }),
        buildProgress({ babyId: introducedId, state: 'introduced', updatedAt: LATER_INSTANT }),
      ]);

      await mergeDuplicate(owner);

      expect((await pullPage(owner)).progress).toMatchObject([
        { babyId: BABY_ID, state: 'paused', startedAt: EARLIER_INSTANT },
      ]);
    },
  );

  describe.each(BOTH_ORDERS)(
    'with an introduction queued for $introducedId',
    ({ pausedId, introducedId }) => {
      const introduction = buildProgress({
        babyId: introducedId,
        state: 'introduced',
        updatedAt: LATER_INSTANT,
      });

      it.each(['a new record', 'an edit'])('keeps the pause over %s', async (kind) => {
        const { owner, member } = await createDuplicates();
        await storeRecord(owner, '/progress', buildProgress({ babyId: pausedId, state: 'paused' }));
        const base =
          kind === 'an edit'
            ? await storeRecord(member, '/progress', buildProgress({ babyId: introducedId }))
            : null;
        await mergeDuplicate(owner);

        const pushFields = { baseRevision: base?.revision ?? null, changedFields: ['state'] };
        await pushRecords(member, '/progress', [{ ...introduction, ...pushFields }]);

        expect((await pullPage(owner)).progress).toMatchObject([{ state: 'paused' }]);
      });
    },
  );

  it('lets a parent who has seen the merged pause resume it', async () => {
    const { owner } = await createDuplicates();
    const pause = buildProgress({ babyId: DUPLICATE_ID, state: 'paused' });
    await pushRecords(owner, '/progress', [buildProgress(), pause]);
    await mergeDuplicate(owner);
    const baseRevision = (await pullPage(owner)).progress[0]?.revision;

    const results = await pushRecords(owner, '/progress', [
      { ...buildProgress(), baseRevision, changedFields: ['state'] },
    ]);

    expect(results).toMatchObject([{ status: 'accepted', item: { state: 'in_progress' } }]);
  });

  it("keeps a food's allergy and a report that it was tried", async () => {
    const { owner } = await createDuplicates();
    await pushRecords(owner, '/foodstates', [
      buildFoodState({ triedReportedAt: LATER_INSTANT, updatedAt: LATER_INSTANT }),
      buildFoodState({ babyId: DUPLICATE_ID, isAvoided: true, avoidReason: 'allergy' }),
    ]);

    await mergeDuplicate(owner);

    expect((await pullPage(owner)).foodStates).toMatchObject([
      { isAvoided: true, avoidReason: 'allergy', triedReportedAt: LATER_INSTANT },
    ]);
  });

  it('gives the survivor a late allergy of the duplicate, but not its name', async () => {
    const { owner, member } = await createDuplicates();
    await mergeDuplicate(owner);

    const results = await pushRecords(member, '/babies', [
      buildBaby({
        id: DUPLICATE_ID,
        name: 'Bean',
        knownAllergenIds: ['egg'],
        updatedAt: LATER_INSTANT,
      }),
    ]);

    expect(results).toMatchObject([
      { item: { id: BABY_ID, name: 'Léa', knownAllergenIds: ['egg'] } },
    ]);
  });

  it('gives the survivor a late question', async () => {
    const { owner, member } = await createDuplicates();
    await mergeDuplicate(owner);

    const { body } = await member.api.post(
      '/questions',
      buildQuestionRequest({ babyId: DUPLICATE_ID }),
    );

    expect(body).toMatchObject({ babyId: BABY_ID });
  });

  it('issues the tombstone after every moved row', async () => {
    const { owner } = await createDuplicates();
    await storeRecord(owner, '/foodlogs', buildFoodLog({ babyId: DUPLICATE_ID }));

    await mergeDuplicate(owner);

    const { babies, cursor } = await pullPage(owner);
    expect(babies.at(-1)).toEqual({
      ...buildBabyTombstone(),
      id: DUPLICATE_ID,
      mergedIntoBabyId: BABY_ID,
      revision: Number(cursor.split('.')[1]),
    });
  });

  it('issues a moved reaction directly before the tombstone', async () => {
    const { owner } = await createDuplicates();
    await storeRecord(
      owner,
      '/foodlogs',
      buildFoodLog({ babyId: DUPLICATE_ID, reaction: 'severe' }),
    );
    await storeRecord(owner, '/foodlogs', buildFoodLog({ babyId: DUPLICATE_ID }));
    await storeRecord(owner, '/progress', buildProgress({ babyId: DUPLICATE_ID }));

    await mergeDuplicate(owner);

    const { babies, foodLogs } = await pullPage(owner);
    expect(foodLogs.map(({ reaction }) => reaction)).toEqual(['none', 'severe']);
    expect(babies.at(-1)?.revision).toBe((foodLogs.at(-1)?.revision ?? 0) + 1);
  });

  it('is refused for a member, who may still delete the baby that they added', async () => {
    const { member } = await createDuplicates();

    expect(await mergeDuplicate(member)).toMatchObject({ error: { code: 'owner_required' } });
    expect(await pushTombstone(member, { id: DUPLICATE_ID })).toMatchObject({
      item: { deleted: true },
    });
  });

  it("ends the member's right to delete a survivor that they added", async () => {
    const { owner, member } = await createDuplicates();
    await pushTombstone(owner, { id: BABY_ID, mergedIntoBabyId: DUPLICATE_ID });
    const baseRevision = (await pullPage(member)).babies[0]?.revision;

    const result = await pushTombstone(member, { id: DUPLICATE_ID, baseRevision });

    expect(result).toMatchObject({ error: { code: 'owner_required' } });
  });

  it.each([
    { description: 'deletion of the duplicate', fields: { id: DUPLICATE_ID } },
    { description: 'deletion of the survivor', fields: { id: BABY_ID, baseRevision: 2 } },
    {
      description: 'merge in the other direction',
      fields: { id: BABY_ID, mergedIntoBabyId: DUPLICATE_ID },
    },
    { description: 'repeat', fields: { id: DUPLICATE_ID, mergedIntoBabyId: BABY_ID } },
  ])('keeps the survivor after a concurrent $description', async ({ fields }) => {
    const { owner } = await createDuplicates();
    await mergeDuplicate(owner);

    await pushTombstone(owner, fields);

    expect(await listBabyIds(owner)).toEqual([BABY_ID]);
  });

  it('lets the owner delete the survivor afterward', async () => {
    const { owner } = await createDuplicates();
    await mergeDuplicate(owner);
    const baseRevision = (await pullPage(owner)).babies[0]?.revision;

    await pushTombstone(owner, { id: BABY_ID, baseRevision });

    expect(await listBabyIds(owner)).toEqual([]);
  });

  it('is refused for a deleted survivor', async () => {
    const { owner } = await createDuplicates();
    await pushTombstone(owner, { id: BABY_ID });

    expect(await mergeDuplicate(owner)).toMatchObject({ error: { code: 'baby_deleted' } });
    expect(await listBabyIds(owner)).toEqual([DUPLICATE_ID]);
  });

  it('is refused for a deleted duplicate, whose records cannot move', async () => {
    const { owner, member } = await createDuplicates();
    await pushTombstone(member, { id: DUPLICATE_ID });

    expect(await mergeDuplicate(owner)).toMatchObject({ error: { code: 'baby_deleted' } });
  });
});

it('ignores the creator that a member claims for a baby', async () => {
  const { owner, member } = await createSharedHousehold(server);
  const claim = buildBaby({ createdByUserId: member.user.id, updatedAt: LATER_INSTANT });

  const results = await pushRecords(member, '/babies', [claim]);

  expect(results).toMatchObject([{ item: { createdByUserId: owner.user.id } }]);
});
