import { randomUUID } from 'node:crypto';
import { selectDoctorVisits } from '@/db/recordQueries';
import { EMPTY_BABY_DRAFT } from '@/domain/babies/babyDraft';
import { isFoodAvoided } from '@/domain/foods/feedingHistory';
import { createVisitDraft } from '@/domain/visits/visitDraft';
import {
  createBaby,
  deleteBaby,
  listBabies,
  mergeBabies,
  updateBaby,
} from '@/services/babyService';
import { loadFeedingHistory } from '@/services/feedingProfileService';
import { dismissHouseholdNotices, listHouseholdNotices } from '@/services/householdService';
import { getPreference, setPreference } from '@/services/preferenceService';
import { getSyncStatus } from '@/services/syncStatusService';
import { openVisit, saveVisit } from '@/services/visitService';
import {
  BABY_ID,
  buildBaby,
  buildFoodLog,
  buildFoodState,
  buildProgress,
  NOW,
} from '@tests/support/factories';
import type { TestDevice } from '@tests/support/testDevice';
import {
  dropRequest,
  dropResponse,
  respondWithError,
  sendRequest,
} from '@tests/support/testNetwork';
import { createDeviceWithBaby, createMember, signInAgain } from './devices';
import {
  DUPLICATE_ID,
  DUPLICATE_MERGE,
  getAllergenState,
  listLoggedFoodIds,
  readAllRecords,
  syncInOrder,
} from './joinedDevices';

const babyId = DUPLICATE_ID;
const DUPLICATE = buildBaby({ id: babyId, name: 'Bean' });

let owner: TestDevice;
let member: TestDevice;

beforeEach(async () => {
  owner = await createDeviceWithBaby();
  await owner.save({ babies: [DUPLICATE], foodLogs: [buildFoodLog({ babyId })] });
  await owner.sync();
  member = await createMember(owner);
});

describe('merging two babies', () => {
  async function queueRecordsAndMerge() {
    await member.save({
      foodLogs: [buildFoodLog({ babyId, foodId: 'egg', reaction: 'severe' })],
      progress: [buildProgress({ babyId, allergenId: 'soy', state: 'paused' })],
    });
    await updateBaby(member.session, DUPLICATE, { ...DUPLICATE, knownAllergenIds: ['milk'] }, NOW);
    await owner.save({ progress: [buildProgress({ allergenId: 'soy', state: 'introduced' })] });
    await mergeBabies(owner.session, DUPLICATE_MERGE, NOW);
  }

  async function expectQueuedRecordsOnSurvivor() {
    await syncInOrder(member, owner);

    expect(await listBabies(owner.session)).toMatchObject([
      { name: 'Léa', knownAllergenIds: ['milk'] },
    ]);
    expect(await listLoggedFoodIds(owner)).toEqual(['banana', 'egg']);
    expect(await getAllergenState(owner, 'soy')).toBe('paused');
    expect(await readAllRecords(member)).toEqual(await readAllRecords(owner));
    expect(await getSyncStatus(member.session)).toMatchObject({ pendingCount: 0, flaggedCount: 0 });
  }

  it('gives the survivor the records that another phone pushes late', async () => {
    await queueRecordsAndMerge();

    await expectQueuedRecordsOnSurvivor();
  });

  it('keeps the queue of a phone that pulls the merge before it can push', async () => {
    await queueRecordsAndMerge();
    member.network.intercept('PUT /babies', respondWithError(503));

    await expect(member.sync()).rejects.toMatchObject({ status: 503 });

    expect(await getAllergenState(member, 'egg')).toBe('paused');
    expect(await getAllergenState(member, 'milk')).toBe('avoid');
    expect(await getAllergenState(member, 'soy')).toBe('paused');
    await expectQueuedRecordsOnSurvivor();
  });

  it('keeps a food avoided on a phone whose push fails', async () => {
    await member.save({
      foodStates: [buildFoodState({ babyId, foodId: 'kiwi', isAvoided: true })],
    });
    await mergeBabies(owner.session, DUPLICATE_MERGE, NOW);
    member.network.intercept('PUT /foodstates', respondWithError(503));

    await expect(member.sync()).rejects.toMatchObject({ status: 503 });

    expect(isFoodAvoided(await loadFeedingHistory(member.session, BABY_ID), 'kiwi')).toBe(true);
    await syncInOrder(member, owner);
    expect(await readAllRecords(member)).toEqual(await readAllRecords(owner));
  });

  it.each([
    { description: 'between a moved reaction and the tombstone', movedCount: 996, laterCount: 0 },
    { description: 'between the tombstone and a moved pause', movedCount: 0, laterCount: 1_000 },
  ])(
    'keeps the pauses of a phone whose pull ends $description',
    async ({ movedCount, laterCount }) => {
      const pause = buildProgress({ babyId, allergenId: 'soy', state: 'paused' });
      const reaction = buildFoodLog({ babyId, foodId: 'egg', reaction: 'moderate' });
      const movedLogs = Array.from({ length: movedCount }, () => buildFoodLog({ babyId }));
      await owner.save({ foodLogs: [reaction, ...movedLogs], progress: [pause] });
      await syncInOrder(owner, member);
      await mergeBabies(owner.session, DUPLICATE_MERGE, NOW);
      if (laterCount > 0) {
        const foodLogs = Array.from({ length: laterCount }, () => buildFoodLog());
        const progress = [{ ...pause, babyId: BABY_ID, toleranceReportedAt: NOW.toISOString() }];
        await owner.save({ foodLogs, progress });
        await owner.sync();
      }
      member.network.intercept('GET /changes', sendRequest, dropRequest);

      await expect(member.sync()).rejects.toMatchObject({ code: 'network_error' });

      expect(await getAllergenState(member, 'egg', babyId)).toBe('paused');
      expect(await getAllergenState(member, 'soy', babyId)).toBe('paused');
      await member.sync();
      expect(await readAllRecords(member)).toEqual(await readAllRecords(owner));
    },
  );

  it('saves a visit whose form was opened before the merge', async () => {
    const snapshot = await openVisit(member.session, { babyId }, NOW);
    await mergeBabies(owner.session, DUPLICATE_MERGE, NOW);
    await member.sync();

    await saveVisit(
      member.session,
      snapshot,
      { ...createVisitDraft(snapshot.visit), note: 'All well' },
      NOW,
    );

    expect(await selectDoctorVisits(member.session.database, BABY_ID)).toMatchObject([
      { note: 'All well' },
    ]);
  });

  it('moves the active baby and a late log through two merges', async () => {
    const survivor = buildBaby({ id: randomUUID() });
    await setPreference(member.session, 'activeBabyId', babyId);
    await member.save({ foodLogs: [buildFoodLog({ babyId, foodId: 'pear' })] });
    await owner.save({ babies: [survivor] });
    await mergeBabies(owner.session, DUPLICATE_MERGE, NOW);
    await mergeBabies(owner.session, { duplicateId: BABY_ID, survivorId: survivor.id }, NOW);

    await member.sync();

    expect(await getPreference(member.session, 'activeBabyId')).toBe(survivor.id);
    expect(await listLoggedFoodIds(member, survivor.id)).toEqual(['banana', 'pear']);
  });

  it('can be retried after a lost response', async () => {
    owner.network.intercept('PUT /babies', dropResponse);
    await expect(mergeBabies(owner.session, DUPLICATE_MERGE, NOW)).rejects.toThrow('Network');

    await mergeBabies(owner.session, DUPLICATE_MERGE, NOW);

    expect(await listLoggedFoodIds(owner)).toEqual(['banana']);
  });

  it('tells a caregiver, but neither the owner nor someone who joins later', async () => {
    await mergeBabies(owner.session, DUPLICATE_MERGE, NOW);
    await member.sync();

    expect(await listHouseholdNotices(member.session)).toEqual([
      { type: 'babyMerged', id: babyId, babyName: 'Bean', survivorId: BABY_ID },
    ]);
    expect(await listHouseholdNotices(owner.session)).toEqual([]);
    expect(await listHouseholdNotices((await createMember(owner)).session)).toEqual([]);
  });
});

describe('deleting a baby', () => {
  it('tells a caregiver until they dismiss the notice', async () => {
    await deleteBaby(owner.session, babyId, NOW);
    await syncInOrder(owner, member);
    await member.restart();

    expect(await listHouseholdNotices(owner.session)).toEqual([]);
    expect(await listHouseholdNotices(member.session)).toMatchObject([
      { type: 'babyDeleted', babyName: 'Bean' },
    ]);
    await dismissHouseholdNotices(member.session, [babyId]);
    await member.sync('full');
    expect(await listHouseholdNotices(member.session)).toEqual([]);
  });

  it.each(['synced', 'unsynced'])(
    'is open to the caregiver who added a baby that is %s',
    async (state) => {
      const draft = { ...EMPTY_BABY_DRAFT, name: 'Noé', birthDate: '2026-04-01' };
      const { id } = await createBaby(member.session, draft, NOW);
      if (state === 'synced') await member.sync();

      await deleteBaby(member.session, id, NOW);
      await syncInOrder(member, owner);

      expect(await listBabies(owner.session)).toHaveLength(2);
      expect(await getSyncStatus(member.session)).toMatchObject({ flaggedCount: 0 });
    },
  );

  it('removes a log that was moved to that baby from a phone that never saw the move', async () => {
    const log = buildFoodLog({ foodId: 'egg', reaction: 'moderate' });
    await owner.save({ foodLogs: [log] });
    await syncInOrder(owner, member);
    await owner.save({ foodLogs: [{ ...log, babyId }] });
    await owner.sync();

    await deleteBaby(owner.session, babyId, NOW);
    await syncInOrder(owner, member);

    expect(await listLoggedFoodIds(member)).toEqual([]);
  });

  it('removes that log when the move and the deletion are queued together', async () => {
    const log = buildFoodLog({ foodId: 'egg' });
    await owner.save({ foodLogs: [log] });
    await syncInOrder(owner, member);
    await owner.save({ foodLogs: [{ ...log, babyId }] });

    await deleteBaby(owner.session, babyId, NOW);
    await syncInOrder(owner, member);

    expect(await listLoggedFoodIds(member)).toEqual([]);
    expect(await getSyncStatus(owner.session)).toMatchObject({ pendingCount: 0, flaggedCount: 0 });
  });

  it.each(['before', 'after'])(
    'removes that log from a third phone when its move arrives %s the deletion',
    async (order) => {
      const log = buildFoodLog({ foodId: 'egg' });
      await owner.save({ foodLogs: [log] });
      await syncInOrder(owner, member);
      const thirdDevice = await signInAgain(member);
      await member.save({ foodLogs: [{ ...log, babyId }] });
      await deleteBaby(owner.session, babyId, NOW);

      if (order === 'before') await member.sync();
      await syncInOrder(owner, member, member, owner, thirdDevice);

      for (const device of [owner, member, thirdDevice]) {
        expect(await listLoggedFoodIds(device)).toEqual([]);
      }
    },
  );

  it('keeps a reaction that such a phone added to the log meanwhile', async () => {
    const log = buildFoodLog({ foodId: 'egg' });
    await owner.save({ foodLogs: [log] });
    await syncInOrder(owner, member);
    await member.save({ foodLogs: [{ ...log, reaction: 'severe' }] });
    await owner.save({ foodLogs: [{ ...log, babyId }] });
    await owner.sync();

    await deleteBaby(owner.session, babyId, NOW);
    await syncInOrder(owner, member, owner);

    expect(await getAllergenState(owner, 'egg')).toBe('paused');
  });
});

it('tells the caregiver who becomes the owner', async () => {
  await owner.sync();
  await owner.manager.deleteAccount('owner', { successorUserId: member.session.user.id });

  await member.sync();

  expect(await listHouseholdNotices(member.session)).toMatchObject([{ type: 'ownership' }]);
});
