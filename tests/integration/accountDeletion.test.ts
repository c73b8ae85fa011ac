import { listBabies } from '@/services/babyService';
import { buildFoodLog } from '@tests/support/factories';
import { listStoredRecords } from '@tests/support/storedRecords';
import { createDeviceWithBaby, createMember, signInAgain } from './devices';

describe('account deletion', () => {
  it('removes the data from the phone and the server', async () => {
    const device = await createDeviceWithBaby();

    await device.manager.deleteAccount();

    expect(device.manager.getState()).toEqual({ status: 'signedOut', hasExpired: false });
    expect(device.databaseStore.listNames()).toEqual([]);
    expect(await listBabies((await signInAgain(device)).session)).toEqual([]);
  });

  it('changes nothing without a connection', async () => {
    const device = await createDeviceWithBaby();
    device.network.setOnline(false);

    await expect(device.manager.deleteAccount()).rejects.toMatchObject({ code: 'network_error' });
    expect(await listBabies(device.session)).toHaveLength(1);
  });

  it('needs a choice from an owner with members', async () => {
    const owner = await createDeviceWithBaby();
    await createMember(owner);

    await expect(owner.manager.deleteAccount()).rejects.toMatchObject({
      code: 'household_choice_required',
    });
    expect(owner.manager.getState().status).toBe('signedIn');
  });

  it('hands the household over with the owner’s queued logs', async () => {
    const owner = await createDeviceWithBaby();
    const member = await createMember(owner);
    await owner.save({ foodLogs: [buildFoodLog()] });

    await owner.manager.deleteAccount({ successorUserId: member.session.user.id });
    await member.sync();

    expect(member.session.user.role).toBe('owner');
    expect(await listStoredRecords(member.session, 'foodLogs')).toHaveLength(1);
  });

  it('clears the members’ phones when the household is deleted too', async () => {
    const owner = await createDeviceWithBaby();
    const member = await createMember(owner);

    await owner.manager.deleteAccount({ deleteHousehold: true });
    await member.sync();

    expect(await listBabies(member.session)).toEqual([]);
  });
});
