import { randomUUID } from 'node:crypto';
import { deleteBaby, listBabies } from '@/services/babyService';
import { leaveHousehold, listMembers, removeMember } from '@/services/householdService';
import {
  acceptInvitation,
  declineInvitation,
  fetchSentInvitations,
  listReceivedInvitations,
  withdrawInvitation,
} from '@/services/invitationService';
import type { Session } from '@/services/session';
import { getSyncStatus } from '@/services/syncStatusService';
import { BABY_ID, buildBaby, buildCustomFood, buildFoodLog, NOW } from '@tests/support/factories';
import { getOnlyItem } from '@tests/support/getOnlyItem';
import { listStoredRecords } from '@tests/support/storedRecords';
import type { TestDevice } from '@tests/support/testDevice';
import { dropRequest, dropResponse, sendWithInvalidToken } from '@tests/support/testNetwork';
import {
  createDeviceWithBaby,
  createInvitee,
  createMember,
  JOIN_WITHOUT_BABIES,
  signInAgain,
} from './devices';
import { inviteDevice } from './joinedDevices';

/** Returns a member who was removed while a baby edit, a custom food and a log were queued. */
async function createRemovedMember() {
  const owner = await createDeviceWithBaby();
  const member = await createMember(owner);
  await member.save({
    babies: [buildBaby({ name: 'Edited' })],
    customFoods: [buildCustomFood()],
    foodLogs: [buildFoodLog()],
  });
  await removeMember(owner.session, member.session.user.id);
  return { owner, member };
}

function readDatabaseText({ databaseStore }: TestDevice): string {
  return Buffer.from(databaseStore.exportFile(getOnlyItem(databaseStore.listNames()))).toString();
}

function acceptWithoutBabies(session: Session, invitationId: string) {
  return acceptInvitation(session, invitationId, JOIN_WITHOUT_BABIES);
}

describe('invitations', () => {
  it('gives the invitee the household’s babies and members on acceptance', async () => {
    const { invitee, invitation } = await createInvitee(await createDeviceWithBaby());

    await acceptWithoutBabies(invitee.session, invitation.id);

    expect(invitee.session.user.role).toBe('member');
    expect(await listBabies(invitee.session)).toMatchObject([{ id: BABY_ID }]);
    expect(await listMembers(invitee.session)).toHaveLength(2);
    expect(await listReceivedInvitations(invitee.session)).toEqual([]);
  });

  it('can be accepted again after the response was lost', async () => {
    const { invitee, invitation } = await createInvitee(await createDeviceWithBaby());
    invitee.network.intercept(`POST /invitations/${invitation.id}/join`, dropResponse);
    await expect(acceptWithoutBabies(invitee.session, invitation.id)).rejects.toThrow(
      'Network Error',
    );

    await acceptWithoutBabies(invitee.session, invitation.id);

    expect(await listBabies(invitee.session)).toMatchObject([{ id: BABY_ID }]);
  });

  it('keeps a baby that the server has refused on the phone, flagged', async () => {
    const { invitee, invitation } = await createInvitee(await createDeviceWithBaby());
    const rejectedBaby = buildBaby({ id: randomUUID(), name: 'x'.repeat(31) });
    await invitee.save({ babies: [rejectedBaby] });

    await acceptWithoutBabies(invitee.session, invitation.id);

    expect(await listBabies(invitee.session)).toContainEqual(rejectedBaby);
    expect(await getSyncStatus(invitee.session)).toMatchObject({ flaggedCount: 1 });
  });

  it('admits an invitee whose baby deletion is still queued', async () => {
    const { invitee, invitation } = await createInvitee(await createDeviceWithBaby());
    await invitee.save({ babies: [buildBaby()] });
    await invitee.sync();
    await deleteBaby(invitee.session, BABY_ID, NOW);

    await acceptWithoutBabies(invitee.session, invitation.id);

    expect(await listBabies(invitee.session)).toMatchObject([{ id: BABY_ID }]);
  });

  it('arrives and leaves with an ordinary sync, which is otherwise one request', async () => {
    const [owner, invitee] = [await createDeviceWithBaby(), await createDeviceWithBaby()];
    const invitationId = await inviteDevice(owner, invitee);

    const idleRoutes = await invitee.network.recordRoutes(() => invitee.sync());
    await withdrawInvitation(owner.session, invitationId);
    await invitee.sync();

    expect(idleRoutes).toEqual(['GET /changes']);
    expect(await listReceivedInvitations(invitee.session)).toEqual([]);
  });

  it('removes a declined invitation on both sides', async () => {
    const owner = await createDeviceWithBaby();
    const { invitee, invitation } = await createInvitee(owner);

    await declineInvitation(invitee.session, invitation.id);

    expect(await listReceivedInvitations(invitee.session)).toEqual([]);
    expect(await fetchSentInvitations(owner.session)).toEqual([]);
  });

  it('lists a sent invitation until it is withdrawn', async () => {
    const owner = await createDeviceWithBaby();
    const { invitee, invitation } = await createInvitee(owner);
    const sentInvitations = await fetchSentInvitations(owner.session);

    await withdrawInvitation(owner.session, invitation.id);

    expect(sentInvitations).toMatchObject([{ email: invitee.email }]);
    expect(await fetchSentInvitations(owner.session)).toEqual([]);
  });

  it.each([
    ['accepting', acceptWithoutBabies],
    ['declining', declineInvitation],
  ])('drops a withdrawn invitation from the list when %s it fails', async (_name, respond) => {
    const owner = await createDeviceWithBaby();
    const { invitee, invitation } = await createInvitee(owner);
    await withdrawInvitation(owner.session, invitation.id);

    await expect(respond(invitee.session, invitation.id)).rejects.toMatchObject({
      code: 'not_found',
    });
    expect(await listReceivedInvitations(invitee.session)).toEqual([]);
  });
});

describe('the end of a membership', () => {
  it('clears the removed member’s phone, queued writes included', async () => {
    const { member } = await createRemovedMember();

    await member.sync();

    expect(await listStoredRecords(member.session, 'babies')).toEqual([]);
    expect(await listStoredRecords(member.session, 'foodLogs')).toEqual([]);
    expect(await listMembers(member.session)).toMatchObject([{ email: member.email }]);
    expect(await getSyncStatus(member.session)).toMatchObject({ pendingCount: 0, flaggedCount: 0 });
  });

  it('sends the queued writes to the former household only, also across a restart', async () => {
    const { owner, member } = await createRemovedMember();
    member.network.intercept('POST /account/reconcile', dropRequest);
    await expect(member.sync()).rejects.toMatchObject({ code: 'network_error' });

    await member.restart();
    await member.sync();
    await owner.sync();

    const { session } = await signInAgain(member);
    expect(await listStoredRecords(session, 'babies')).toEqual([]);
    expect(await listStoredRecords(session, 'customFoods')).toEqual([]);
    expect(await listStoredRecords(owner.session, 'babies')).toMatchObject([{ name: 'Edited' }]);
  });

  it('clears the writes that a 401 kept when the next sign-in has another household', async () => {
    const { member } = await createRemovedMember();
    member.network.intercept('PUT /babies', sendWithInvalidToken);
    await expect(member.sync()).rejects.toMatchObject({ status: 401 });

    await member.signIn();

    expect(await listStoredRecords(member.session, 'babies')).toEqual([]);
    expect(await listStoredRecords(member.session, 'customFoods')).toEqual([]);
  });

  it('deletes the removed member’s exports', async () => {
    const { member } = await createRemovedMember();
    member.exportedFileNames.add('report.pdf');

    await member.sync();

    expect(member.exportedFileNames.size).toBe(0);
  });

  it('leaves neither the baby’s name nor the owner’s email in the database file', async () => {
    const { owner, member } = await createRemovedMember();
    const personalData = new RegExp(`Edited|${owner.email}`);
    expect(readDatabaseText(member)).toMatch(personalData);

    await member.sync();

    expect(readDatabaseText(member)).not.toMatch(personalData);
  });

  it('succeeds when the owner removes a member who has just left', async () => {
    const owner = await createDeviceWithBaby();
    const member = await createMember(owner);
    await owner.sync();
    await leaveHousehold(member.session);

    await removeMember(owner.session, member.session.user.id);

    expect(await listMembers(owner.session)).toHaveLength(1);
  });

  it('succeeds when a member retries leaving after a lost response', async () => {
    const member = await createMember(await createDeviceWithBaby());
    member.network.intercept(`DELETE /household/members/${member.session.user.id}`, dropResponse);
    await expect(leaveHousehold(member.session)).rejects.toThrow('Network Error');

    await leaveHousehold(member.session);

    expect(await listBabies(member.session)).toEqual([]);
  });

  it('sends the queued logs of a member who leaves', async () => {
    const owner = await createDeviceWithBaby();
    const member = await createMember(owner);
    await member.save({ foodLogs: [buildFoodLog()] });

    await leaveHousehold(member.session);
    await owner.sync();

    expect(await listBabies(member.session)).toEqual([]);
    expect(await listStoredRecords(owner.session, 'foodLogs')).toMatchObject([
      { createdByUserId: member.session.user.id },
    ]);
  });
});
