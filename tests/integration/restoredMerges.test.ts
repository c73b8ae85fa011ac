import { listBabies, mergeBabies } from '@/services/babyService';
import { removeMember, startOwnHousehold } from '@/services/householdService';
import { getSyncStatus } from '@/services/syncStatusService';
import {
  BABY_ID,
  buildBaby,
  buildCustomFood,
  buildFoodLog,
  buildProgress,
  NOW,
} from '@tests/support/factories';
import { listStoredRecords } from '@tests/support/storedRecords';
import type { TestDevice } from '@tests/support/testDevice';
import {
  DUPLICATE_ID,
  DUPLICATE_MERGE,
  getAllergenState,
  joinHousehold,
  listLoggedFoodIds,
  MERGE_CHOICE,
  readAllRecords,
  syncInOrder,
} from './joinedDevices';
import { setUpRestorableServer } from './restorableServer';

const server = setUpRestorableServer();

const babyId = DUPLICATE_ID;
const EGG_LOG = buildFoodLog({ babyId, foodId: 'egg', reaction: 'moderate' });
const DUPLICATE_HISTORY = {
  babies: [buildBaby({ id: babyId, name: 'Bean', knownAllergenIds: ['milk'] })],
  foodLogs: [EGG_LOG],
  progress: [buildProgress({ babyId, allergenId: 'soy', state: 'paused' })],
};

async function createOwner() {
  const owner = await server.createDevice().signIn();
  await owner.save({
    babies: [buildBaby()],
    customFoods: [buildCustomFood()],
    foodLogs: [buildFoodLog()],
    progress: [
      buildProgress({ allergenId: 'soy', state: 'introduced', updatedAt: NOW.toISOString() }),
    ],
  });
  await owner.sync();
  return owner;
}

async function expectOneMergedBaby(devices: TestDevice[], expectedFoodIds: string[]) {
  await syncInOrder(...devices, ...devices);

  const [expectedRecords] = await Promise.all(devices.map(readAllRecords));
  for (const device of devices) {
    expect(await listBabies(device.session)).toMatchObject([
      { name: 'Léa', knownAllergenIds: ['milk'] },
    ]);
    expect(await listLoggedFoodIds(device)).toEqual(expectedFoodIds);
    expect(await getAllergenState(device, 'soy')).toBe('paused');
    expect(await getSyncStatus(device.session)).toMatchObject({ pendingCount: 0, flaggedCount: 0 });
    expect(await readAllRecords(device)).toEqual(expectedRecords);
  }
}

describe('a backup older than a merge', () => {
  it.each(['owner', 'member', 'unaware'] as const)(
    'ends with one baby when the %s phone syncs first',
    async (firstName) => {
      const owner = await createOwner();
      await owner.save(DUPLICATE_HISTORY);
      const member = await joinHousehold(owner, await server.createDevice().signIn());
      const unaware = await server.createDevice(member.email).signIn();
      await server.createBackup();
      await mergeBabies(owner.session, DUPLICATE_MERGE, NOW);
      await member.sync();
      await unaware.save({ foodLogs: [buildFoodLog({ babyId, foodId: 'pear' })] });

      await server.restoreBackup();
      await { owner, member, unaware }[firstName].sync();

      await expectOneMergedBaby([owner, member, unaware], ['banana', 'egg', 'pear']);
    },
  );
});

describe('a restore after joining with a baby', () => {
  async function createParents() {
    const partner = await server.createDevice().signIn();
    await partner.save({
      ...DUPLICATE_HISTORY,
      customFoods: [buildCustomFood({ allergenIds: ['wheat'] })],
    });
    await partner.sync();
    const unaware = await server.createDevice(partner.email).signIn();
    await unaware.save({ foodLogs: [buildFoodLog({ babyId, foodId: 'custom:injera' })] });
    return { owner: await createOwner(), partner, unaware };
  }

  it.each(['owner', 'unaware'] as const)(
    'repeats the merge when the %s phone syncs first',
    async (firstName) => {
      const { owner, partner, unaware } = await createParents();
      await server.createBackup();
      await joinHousehold(owner, partner, [MERGE_CHOICE]);

      await server.restoreBackup();
      await { owner, unaware }[firstName].sync();

      await expectOneMergedBaby([owner, partner, unaware], ['banana', 'custom:injera~2', 'egg']);
      expect(await listStoredRecords(owner.session, 'customFoods')).toMatchObject([
        { name: 'Injera' },
        { name: 'Injera (Sam)' },
      ]);
    },
  );

  it('takes the queue of a phone that missed a join which the backup holds', async () => {
    const { owner, partner, unaware } = await createParents();
    await joinHousehold(owner, partner, [MERGE_CHOICE]);
    await server.createBackup();

    await server.restoreBackup();

    await expectOneMergedBaby([unaware, owner, partner], ['banana', 'custom:injera~2', 'egg']);
  });

  it('keeps a correction made since, and removes a former caregiver again', async () => {
    const { owner, partner } = await createParents();
    const caregiver = await joinHousehold(partner, await server.createDevice().signIn());
    await server.createBackup();
    await removeMember(partner.session, caregiver.session.user.id);
    await joinHousehold(owner, partner, [MERGE_CHOICE]);
    await owner.save({ foodLogs: [{ ...EGG_LOG, babyId: BABY_ID, reaction: 'none' }] });
    await owner.sync();

    await server.restoreBackup();

    await expectOneMergedBaby([owner, partner], ['banana', 'egg']);
    expect(await getAllergenState(partner, 'egg')).toBe('not_started');
    await caregiver.sync();
    expect(await listBabies(caregiver.session)).toEqual([]);
  });

  it('leaves one baby to a partner who continues on their own', async () => {
    const { owner, partner } = await createParents();
    await server.createBackup();
    await joinHousehold(owner, partner, [MERGE_CHOICE]);

    await server.restoreBackup();
    await startOwnHousehold(partner.session);

    await expectOneMergedBaby([partner], ['banana', 'egg']);
  });
});
