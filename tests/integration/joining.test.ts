import { addMinutes } from 'date-fns/addMinutes';
import { listBabies, updateBaby } from '@/services/babyService';
import { getEndedMembership, listHouseholdNotices } from '@/services/householdService';
import { acceptInvitation } from '@/services/invitationService';
import { listPhotos } from '@/services/photoService';
import { getPreference } from '@/services/preferenceService';
import { getSyncStatus } from '@/services/syncStatusService';
import {
  BABY_ID,
  buildBaby,
  buildCustomFood,
  buildFoodLog,
  buildFoodState,
  buildProgress,
  NOW,
} from '@tests/support/factories';
import { addPhoto } from '@tests/support/photos';
import { listStoredRecords } from '@tests/support/storedRecords';
import { dropRequest, dropResponse, runInFlight, sendRequest } from '@tests/support/testNetwork';
import { recordVisit } from '@tests/support/visits';
import { createDevice, createDeviceWithBaby, signInAgain } from './devices';
import {
  DUPLICATE_ID,
  getAllergenState,
  inviteDevice,
  joinHousehold,
  listLoggedFoodIds,
  MERGE_CHOICE,
  readAllRecords,
  syncInOrder,
} from './joinedDevices';
import { syncWithFiles } from './photoDevices';

const babyId = DUPLICATE_ID;
const DUPLICATE = buildBaby({ id: babyId, name: 'Lea' });
const LATER = addMinutes(NOW, 1).toISOString();
const JOIN_REQUEST = { displayName: 'Sam', choices: [MERGE_CHOICE] };

async function createParents() {
  const partner = await createDevice().signIn();
  await partner.save({ babies: [DUPLICATE] });
  await partner.sync();
  return { owner: await createDeviceWithBaby(), partner };
}

describe('merging two parents’ histories', () => {
  it('shows the union on both phones, and a pause or allergy from either side holds', async () => {
    const { owner, partner } = await createParents();
    const introduced = { state: 'introduced', updatedAt: LATER } as const;
    await owner.save({
      foodLogs: [buildFoodLog(), buildFoodLog({ foodId: 'egg', reaction: 'moderate' })],
      progress: [
        buildProgress({ allergenId: 'wheat', state: 'paused' }),
        buildProgress({ allergenId: 'soy', ...introduced }),
        buildProgress({ allergenId: 'peanut', ...introduced }),
        buildProgress({ allergenId: 'milk', ...introduced }),
      ],
    });
    await partner.save({
      babies: [{ ...DUPLICATE, knownAllergenIds: ['milk'] }],
      foodLogs: [buildFoodLog({ babyId, foodId: 'peanut-butter', reaction: 'severe' })],
      progress: [
        buildProgress({ babyId, allergenId: 'soy', state: 'paused' }),
        buildProgress({ babyId, allergenId: 'wheat', ...introduced }),
        buildProgress({ babyId, allergenId: 'egg', ...introduced }),
        buildProgress({ babyId, allergenId: 'fish', ...introduced }),
      ],
    });

    await joinHousehold(owner, partner, [MERGE_CHOICE]);

    const allergenIds = ['egg', 'peanut', 'wheat', 'soy', 'milk', 'fish'] as const;
    for (const device of [owner, partner]) {
      const states = await Promise.all(allergenIds.map((id) => getAllergenState(device, id)));
      expect(states).toEqual(['paused', 'paused', 'paused', 'paused', 'avoid', 'introduced']);
      expect(await listLoggedFoodIds(device)).toEqual(['banana', 'egg', 'peanut-butter']);
      expect(await listBabies(device.session)).toMatchObject([{ name: 'Léa' }]);
    }
    expect(await readAllRecords(partner)).toEqual(await readAllRecords(owner));
  });

  it('does not let one side’s doctor clear the other side’s reaction', async () => {
    const { owner, partner } = await createParents();
    await owner.save({ foodLogs: [buildFoodLog({ foodId: 'egg', reaction: 'moderate' })] });
    await recordVisit(owner.session, { egg: 'cleared' });
    await partner.save({
      foodLogs: [buildFoodLog({ babyId, foodId: 'egg', reaction: 'moderate' })],
    });
    expect(await getAllergenState(owner, 'egg')).toBe('in_progress');

    await joinHousehold(owner, partner, [MERGE_CHOICE]);

    expect(await getAllergenState(owner, 'egg')).toBe('paused');
  });

  it('tells the owner, and not the partner who chose it', async () => {
    const { owner, partner } = await createParents();

    await joinHousehold(owner, partner, [MERGE_CHOICE]);

    expect(await listHouseholdNotices(owner.session)).toMatchObject([
      { type: 'babyMerged', babyName: null, survivorId: BABY_ID },
    ]);
    expect(await listHouseholdNotices(partner.session)).toEqual([]);
  });

  it('succeeds on a retry after a lost response', async () => {
    const { owner, partner } = await createParents();
    await partner.save({ foodLogs: [buildFoodLog({ babyId })] });
    const id = await inviteDevice(owner, partner);
    partner.network.intercept(`POST /invitations/${id}/join`, dropResponse);
    await expect(acceptInvitation(partner.session, id, JOIN_REQUEST)).rejects.toThrow('Network');

    await acceptInvitation(partner.session, id, JOIN_REQUEST);

    expect(await listLoggedFoodIds(partner)).toEqual(['banana']);
  });

  it('keeps a log that is saved during the request, and an unsent photo file', async () => {
    const { owner, partner } = await createParents();
    const log = buildFoodLog({ babyId, reaction: 'mild' });
    await partner.save({ foodLogs: [log] });
    await addPhoto(partner.session, log);
    const id = await inviteDevice(owner, partner);
    partner.network.intercept(
      `POST /invitations/${id}/join`,
      runInFlight(() => partner.save({ foodLogs: [buildFoodLog({ babyId, foodId: 'pear' })] })),
    );

    await acceptInvitation(partner.session, id, JOIN_REQUEST);
    await syncWithFiles(partner, owner);

    expect(await listLoggedFoodIds(owner)).toEqual(['banana', 'pear']);
    expect(await listPhotos(owner.session, BABY_ID)).toMatchObject([{ hasLocalFile: true }]);
  });

  it('leaves the partner their baby while the first pull is interrupted', async () => {
    const { owner, partner } = await createParents();
    const id = await inviteDevice(owner, partner);
    partner.network.intercept('GET /changes', sendRequest, sendRequest, dropRequest);

    await expect(acceptInvitation(partner.session, id, JOIN_REQUEST)).rejects.toThrow('Network');
    await partner.restart();

    expect(partner.session.user.role).toBe('member');
    expect(await listBabies(partner.session)).toMatchObject([{ name: 'Lea' }]);
    await partner.sync();
    expect(await listBabies(partner.session)).toMatchObject([{ name: 'Léa' }]);
  });
});

it('keeps a separate baby active, with its avoidance of a dish whose id changed', async () => {
  const { owner, partner } = await createParents();
  await owner.save({ customFoods: [buildCustomFood()] });
  await partner.save({
    customFoods: [buildCustomFood({ allergenIds: ['wheat'] })],
    foodStates: [buildFoodState({ babyId, foodId: 'custom:injera', isAvoided: true })],
  });

  await joinHousehold(owner, partner, [{ babyId, mergeIntoBabyId: null }]);

  expect(await getPreference(partner.session, 'activeBabyId')).toBe(babyId);
  expect(await listStoredRecords(partner.session, 'foodStates')).toMatchObject([
    { babyId, foodId: 'custom:injera~2', isAvoided: true },
  ]);
  expect(await readAllRecords(partner)).toEqual(await readAllRecords(owner));
});

it('delivers everything that the partner’s second phone had queued offline', async () => {
  const { owner, partner } = await createParents();
  const [editedLog, deletedLog] = [
    buildFoodLog({ babyId }),
    buildFoodLog({ babyId, foodId: 'pear' }),
  ];
  await partner.save({ foodLogs: [editedLog, deletedLog] });
  await partner.sync();
  const second = await signInAgain(partner);
  const createdByUserId = partner.session.user.id;
  const reactionLog = buildFoodLog({ babyId, foodId: 'egg', reaction: 'severe' });
  await second.save({
    foodLogs: [
      reactionLog,
      { ...editedLog, createdByUserId, note: 'Gagged once' },
      { ...deletedLog, createdByUserId, deleted: true },
    ],
    progress: [buildProgress({ babyId, allergenId: 'soy', state: 'paused' })],
  });
  await addPhoto(second.session, reactionLog);
  await updateBaby(second.session, DUPLICATE, { ...DUPLICATE, knownAllergenIds: ['milk'] }, NOW);
  await owner.save({
    progress: [buildProgress({ allergenId: 'soy', state: 'introduced', updatedAt: LATER })],
  });
  await joinHousehold(owner, partner, [MERGE_CHOICE]);
  await owner.save({
    foodLogs: [
      { ...editedLog, createdByUserId, babyId: BABY_ID, liking: 'loved', updatedAt: LATER },
    ],
  });

  await syncWithFiles(owner, second, owner);
  await syncInOrder(second);

  expect(await listLoggedFoodIds(owner)).toEqual(['banana', 'egg']);
  expect(await listStoredRecords(owner.session, 'foodLogs')).toContainEqual(
    expect.objectContaining({ note: 'Gagged once', liking: 'loved' }),
  );
  expect(await getAllergenState(owner, 'soy')).toBe('paused');
  expect(await getAllergenState(owner, 'milk')).toBe('avoid');
  expect(await listPhotos(owner.session, BABY_ID)).toMatchObject([{ hasLocalFile: true }]);
  expect(await readAllRecords(second)).toEqual(await readAllRecords(owner));
  expect(await getSyncStatus(second.session)).toMatchObject({ pendingCount: 0, flaggedCount: 0 });
  expect(await getEndedMembership(second.session)).toBeNull();
});
