import { listBabies } from '@/services/babyService';
import { getEndedMembership } from '@/services/householdService';
import { buildFoodLog } from '@tests/support/factories';
import { listStoredRecords } from '@tests/support/storedRecords';
import { dropResponse } from '@tests/support/testNetwork';
import {
  createDevicePair,
  createDeviceWithBaby,
  createMember,
  expireSession,
  signInAgain,
} from './devices';

describe('account deletion', () => {
  it('removes the data from the phone and the server', async () => {
    const device = await createDeviceWithBaby();

    await device.manager.deleteAccount('owner');

    expect(device.manager.getState()).toEqual({ status: 'signedOut', reason: 'accountDeleted' });
    expect(device.databaseStore.listNames()).toEqual([]);
    expect(await listBabies((await signInAgain(device)).session)).toEqual([]);
  });

  it('erases the user’s other phone when it reconnects', async () => {
    const { first, second } = await createDevicePair();
    await first.manager.deleteAccount('owner');

    await expect(second.sync()).rejects.toMatchObject({ status: 401 });

    expect(await second.getSettledState()).toEqual({
      status: 'signedOut',
      reason: 'accountDeleted',
    });
    expect(second.databaseStore.listNames()).toEqual([]);
  });

  it('erases what a lost session kept when the email signs up again', async () => {
    const { first, second } = await createDevicePair();
    await expireSession(second);
    await first.manager.deleteAccount('owner');

    await second.signIn();

    expect(await listBabies(second.session)).toEqual([]);
    expect(await getEndedMembership(second.session)).toMatchObject({ isAccountDeleted: true });
  });

  it('succeeds on a retry after its response was lost', async () => {
    const device = await createDeviceWithBaby();
    device.network.intercept('DELETE /account', dropResponse);
    await expect(device.manager.deleteAccount('owner')).rejects.toThrow('Network Error');

    await device.manager.deleteAccount('owner');

    expect(device.databaseStore.listNames()).toEqual([]);
  });

  it('is refused to a member who has since become the owner', async () => {
    const owner = await createDeviceWithBaby();
    const member = await createMember(owner);
    await owner.manager.deleteAccount('owner', { successorUserId: member.session.user.id });

    await expect(member.manager.deleteAccount('member')).rejects.toMatchObject({
      code: 'role_changed',
    });

    expect(await listBabies((await signInAgain(member)).session)).toHaveLength(1);
  });

  it('changes nothing without a connection', async () => {
    const device = await createDeviceWithBaby();
    device.network.setOnline(false);

    await expect(device.manager.deleteAccount('owner')).rejects.toMatchObject({
      code: 'network_error',
    });
    expect(await listBabies(device.session)).toHaveLength(1);
  });

  it('needs a choice from an owner with members', async () => {
    const owner = await createDeviceWithBaby();
    await createMember(owner);

    await expect(owner.manager.deleteAccount('owner')).rejects.toMatchObject({
      code: 'household_choice_required',
    });
    expect(owner.manager.getState().status).toBe('signedIn');
  });

  it('hands the household over with the owner’s queued logs', async () => {
    const owner = await createDeviceWithBaby();
    const member = await createMember(owner);
    await owner.save({ foodLogs: [buildFoodLog()] });

    await owner.manager.deleteAccount('owner', { successorUserId: member.session.user.id });
    await member.sync();

    expect(member.session.user.role).toBe('owner');
    expect(await listStoredRecords(member.session, 'foodLogs')).toHaveLength(1);
  });

  it('clears the members’ phones when the household is deleted too', async () => {
    const owner = await createDeviceWithBaby();
    const member = await createMember(owner);

    await owner.manager.deleteAccount('owner', { deleteHousehold: true });
    await member.sync();

    expect(await listBabies(member.session)).toEqual([]);
  });
});
