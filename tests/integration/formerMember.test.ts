import { getEndedMembership, removeMember } from '@/services/householdService';
import { buildFoodLog } from '@tests/support/factories';
import { listStoredRecords } from '@tests/support/storedRecords';
import { dropRequest, sendRequest } from '@tests/support/testNetwork';
import { createDeviceWithBaby, createMember, executeServerSql } from './devices';

async function removeMemberWithQueuedReaction() {
  const owner = await createDeviceWithBaby();
  const member = await createMember(owner);
  const updatedAt = new Date().toISOString();
  await member.save({ foodLogs: [buildFoodLog({ reaction: 'severe', updatedAt })] });
  await removeMember(owner.session, member.session.user.id);
  return { owner, member };
}

describe('a reaction that a caregiver logged offline before their removal', () => {
  it('reaches the family', async () => {
    const { owner, member } = await removeMemberWithQueuedReaction();

    await member.sync();
    await owner.sync();

    expect(await listStoredRecords(owner.session, 'foodLogs')).toMatchObject([
      { reaction: 'severe' },
    ]);
    expect(await getEndedMembership(member.session)).toMatchObject({ lostRecordCount: 0 });
  });

  it('stays on the phone while its delivery fails', async () => {
    const { member } = await removeMemberWithQueuedReaction();
    member.network.intercept('PUT /foodlogs', sendRequest, dropRequest);

    await expect(member.sync()).rejects.toThrow('Network Error');

    expect(await listStoredRecords(member.session, 'foodLogs')).toHaveLength(1);
  });

  it('is reported as lost when the phone reconnects too late', async () => {
    const { member } = await removeMemberWithQueuedReaction();
    await executeServerSql(
      "UPDATE ended_memberships SET ended_at = now() - interval '15 days' WHERE user_id = $1",
      [member.session.user.id],
    );

    await member.sync();

    expect(await getEndedMembership(member.session)).toMatchObject({ lostRecordCount: 1 });
  });
});
