import { randomUUID } from 'node:crypto';
import { setDisplayName } from '@/services/accountService';
import { deleteBaby, listBabies } from '@/services/babyService';
import { listFavoriteRecipeIds, setFavorite } from '@/services/favoriteService';
import { listMembers, removeMember, startOwnHousehold } from '@/services/householdService';
import { listReceivedInvitations, sendInvitation } from '@/services/invitationService';
import { askQuestion, listQuestions } from '@/services/questionService';
import { getSyncStatus } from '@/services/syncStatusService';
import { BABY_ID, buildBaby, buildFoodLog, NOW } from '@tests/support/factories';
import { listStoredRecords } from '@tests/support/storedRecords';
import type { TestDevice } from '@tests/support/testDevice';
import { dropResponse } from '@tests/support/testNetwork';
import { joinHousehold } from './joinedDevices';
import { setUpRestorableServer } from './restorableServer';

const server = setUpRestorableServer();

const UNCONFIRMED = { code: 'membership_unconfirmed' };
const QUESTION = { babyId: BABY_ID, text: 'Is a rash after egg normal?' };

async function addBaby(device: TestDevice, baby = buildBaby()): Promise<TestDevice> {
  await device.save({ babies: [baby] });
  await device.sync();
  return device;
}

async function createOwner(): Promise<TestDevice> {
  return addBaby(await server.createDevice().signIn());
}

async function createFamily() {
  const owner = await createOwner();
  return { owner, member: await joinHousehold(owner, await server.createDevice().signIn()) };
}

async function logSevereReaction(device: TestDevice): Promise<void> {
  await device.save({ foodLogs: [buildFoodLog({ reaction: 'severe' })] });
  await device.sync();
}

async function signInAfterLostSession(device: TestDevice): Promise<void> {
  await expect(device.sync()).rejects.toMatchObject({ code: 'unauthorized' });
  await device.signIn();
}

/** Returns the session of a new phone, which holds only what the server has. */
async function openServerView({ email }: TestDevice) {
  const device = await server.createDevice(email).signIn();
  await device.sync('personal');
  return device.session;
}

async function listServerReactions(device: TestDevice) {
  const logs = await listStoredRecords(await openServerView(device), 'foodLogs');
  return logs.map((log) => log.reaction);
}

async function listServerBabyNames(device: TestDevice) {
  return (await listBabies(await openServerView(device))).map((baby) => baby.name);
}

describe('a backup older than a phone’s sign-in', () => {
  it('gets the phone’s synced records back', async () => {
    const { email } = await createOwner();
    await server.createBackup();
    const device = await server.createDevice(email).signIn();
    await logSevereReaction(device);

    await server.restoreBackup();
    await signInAfterLostSession(device);

    expect(await listServerReactions(device)).toEqual(['severe']);
  });
});

describe('a backup older than the account', () => {
  let device: TestDevice;

  beforeAll(async () => {
    await server.createBackup();
    device = await createOwner();
    await logSevereReaction(device);
    await setDisplayName(device.session, 'Camille');
    await setFavorite(device.session, 'poached-pear-puree', true, NOW);
    await askQuestion(device.session, QUESTION, NOW);
    await device.sync('personal');
    await server.executeSql(
      "UPDATE questions SET answer = 'Ask a doctor', answered_by_role = 'pediatrician', answered_at = now()",
    );
    await device.sync('personal');

    await server.restoreBackup();
    await signInAfterLostSession(device);
    await device.sync('full');
  });

  it('gets the records back', async () => {
    expect(await listServerReactions(device)).toEqual(['severe']);
  });

  it('gets the display name back', async () => {
    expect((await openServerView(device)).user.displayName).toBe('Camille');
  });

  it('gets the favorites back', async () => {
    expect(await listFavoriteRecipeIds(await openServerView(device))).toEqual([
      'poached-pear-puree',
    ]);
  });

  it('gets the questions back', async () => {
    expect(await listQuestions(await openServerView(device))).toMatchObject([QUESTION]);
  });

  it('leaves a lost answer on the phone', async () => {
    await device.sync('personal');

    expect(await listQuestions(device.session)).toMatchObject([{ answer: 'Ask a doctor' }]);
  });

  it('leaves a phone that opens its records after a restart', async () => {
    await device.restart();

    expect(await listBabies(device.session)).toHaveLength(1);
  });
});

describe('a backup older than the whole family', () => {
  it('reunites it, also when the member’s phone comes first', async () => {
    await server.createBackup();
    const { owner, member } = await createFamily();
    await logSevereReaction(member);

    await server.restoreBackup();
    await signInAfterLostSession(member);
    await signInAfterLostSession(owner);
    await member.sync();

    expect(await listServerReactions(owner)).toEqual(['severe']);
  });
});

describe('a backup older than a member’s joining', () => {
  async function restoreBeforeJoining() {
    const owner = await createOwner();
    const ownBaby = buildBaby({ id: randomUUID(), name: 'Duplicate' });
    const member = await addBaby(await server.createDevice().signIn(), ownBaby);
    await server.createBackup();
    await deleteBaby(member.session, ownBaby.id, NOW);
    await joinHousehold(owner, member);
    await logSevereReaction(member);
    await server.restoreBackup();
    return { owner, member };
  }

  it('gets the member’s records back once the owner’s phone has synced', async () => {
    const { owner, member } = await restoreBeforeJoining();

    await owner.sync();
    await member.sync();

    expect(await listServerReactions(owner)).toEqual(['severe']);
  });

  it('gets them back when the response to the readmission is lost', async () => {
    const { owner, member } = await restoreBeforeJoining();
    await owner.sync();
    member.network.intercept('POST /account/reconcile', dropResponse);
    await expect(member.sync()).rejects.toThrow('Network Error');

    await member.sync();

    expect(await listServerReactions(owner)).toEqual(['severe']);
  });

  it('gets them back when the owner invites the member from a new phone', async () => {
    const { owner, member } = await restoreBeforeJoining();

    await sendInvitation(await openServerView(owner), member.email);
    await member.sync();

    expect(await listServerReactions(owner)).toEqual(['severe']);
  });

  it('does not admit the member on their own claim', async () => {
    const { owner, member } = await restoreBeforeJoining();

    await expect(member.sync()).rejects.toMatchObject(UNCONFIRMED);

    expect(await listMembers(await openServerView(owner))).toHaveLength(1);
  });

  it('leaves a waiting phone its records, counted as unsynced', async () => {
    const { member } = await restoreBeforeJoining();

    await expect(member.sync()).rejects.toMatchObject(UNCONFIRMED);

    expect(await getSyncStatus(member.session)).toMatchObject({ pendingCount: 3 });
  });

  it('lets a waiting member keep the records in a household of their own', async () => {
    const { member } = await restoreBeforeJoining();

    await startOwnHousehold(member.session);

    expect(await listServerReactions(member)).toEqual(['severe']);
  });
});

describe('a backup older than a member’s removal', () => {
  async function restoreBeforeRemoval() {
    const { owner, member } = await createFamily();
    const staleOwnerDevice = await server.createDevice(owner.email).signIn();
    const staleMemberDevice = await server.createDevice(member.email).signIn();
    await server.createBackup();
    await removeMember(owner.session, member.session.user.id);
    await member.sync();
    await addBaby(member, buildBaby({ id: randomUUID(), name: 'Noé' }));
    await server.restoreBackup();
    return { owner, member, staleOwnerDevice, staleMemberDevice };
  }

  it('keeps the two families apart once the former member’s phone has synced', async () => {
    const { owner, member } = await restoreBeforeRemoval();

    await member.sync();

    expect(await listServerBabyNames(member)).toEqual(['Noé']);
    expect(await listServerBabyNames(owner)).toEqual(['Léa']);
  });

  it('ends the access again once the owner’s phone has synced', async () => {
    const { owner, member } = await restoreBeforeRemoval();

    await owner.sync();

    expect(await listServerBabyNames(member)).toEqual([]);
  });

  it('gets the former member’s new baby back after the owner’s phone has synced', async () => {
    const { owner, member } = await restoreBeforeRemoval();

    await owner.sync();
    await member.sync();

    expect(await listServerBabyNames(member)).toEqual(['Noé']);
  });

  it.each(['owner', 'member'] as const)(
    'does not let two phones that missed the removal undo the %s’s report',
    async (reporter) => {
      const devices = await restoreBeforeRemoval();
      await devices[reporter].sync();

      await devices.staleOwnerDevice.sync();
      await devices.staleMemberDevice.sync();

      expect(await listServerBabyNames(devices.member)).not.toContain('Léa');
    },
  );

  it('does not revive the invitation that the former member had used', async () => {
    const owner = await createOwner();
    const member = await server.createDevice().signIn();
    await sendInvitation(owner.session, member.email);
    await server.createBackup();
    await joinHousehold(owner, member);
    await removeMember(owner.session, member.session.user.id);

    await server.restoreBackup();

    expect(await listReceivedInvitations(await openServerView(member))).toEqual([]);
  });
});

describe('a backup that holds a removal', () => {
  it('erases the phone that had not heard of it', async () => {
    const { owner, member } = await createFamily();
    await removeMember(owner.session, member.session.user.id);
    await server.createBackup();

    await server.restoreBackup();
    await member.sync();

    expect(await listBabies(member.session)).toEqual([]);
  });

  it('gets the reaction that was queued on that phone', async () => {
    const { owner, member } = await createFamily();
    const updatedAt = new Date().toISOString();
    await member.save({ foodLogs: [buildFoodLog({ reaction: 'severe', updatedAt })] });
    await removeMember(owner.session, member.session.user.id);
    await server.createBackup();

    await server.restoreBackup();
    await member.sync();

    expect(await listServerReactions(owner)).toEqual(['severe']);
  });

  it('gets back the records of a member who had rejoined since', async () => {
    const { owner, member } = await createFamily();
    await removeMember(owner.session, member.session.user.id);
    await server.createBackup();
    await logSevereReaction(await joinHousehold(owner, member));

    await server.restoreBackup();
    await expect(member.sync()).rejects.toMatchObject(UNCONFIRMED);
    await owner.sync();
    await member.sync();

    expect(await listServerReactions(owner)).toEqual(['severe']);
  });
});

describe('a phone that is older than the backup', () => {
  it('does not remove a member whom it has not seen', async () => {
    const owner = await createOwner();
    const staleDevice = await server.createDevice(owner.email).signIn();
    await joinHousehold(owner, await server.createDevice().signIn());
    await server.createBackup();

    await server.restoreBackup();
    await staleDevice.sync();

    expect(await listMembers(staleDevice.session)).toHaveLength(2);
  });
});

describe('a restore across an account deletion', () => {
  it('does not erase a phone that used the account after an earlier restore undid it', async () => {
    const first = await createOwner();
    const second = await server.createDevice(first.email).signIn();
    await server.createBackup('before');
    await first.manager.deleteAccount('owner');
    await server.createBackup('after');
    await server.restoreBackup('before');
    await logSevereReaction(second);

    await server.restoreBackup('after');
    await signInAfterLostSession(second);

    expect(await listServerReactions(second)).toEqual(['severe']);
  });

  it('keeps a former owner’s new account apart from the family that they handed over', async () => {
    const { owner, member } = await createFamily();
    await server.createBackup();
    await owner.manager.deleteAccount('owner', { successorUserId: member.session.user.id });
    await addBaby(await owner.signIn(), buildBaby({ id: randomUUID(), name: 'Noé' }));

    await server.restoreBackup();
    await signInAfterLostSession(owner);

    expect(await listServerBabyNames(owner)).toEqual(['Noé']);
    expect(await listServerBabyNames(member)).toEqual(['Léa']);
  });
});
