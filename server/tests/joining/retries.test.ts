import { describe, expect, it } from 'vitest';
import { createOwner, createSharedHousehold, inviteAccount } from '../support/households.js';
import { buildBabyTombstone } from '../support/records.js';
import { pullPage, pushRecords } from '../support/sync.js';
import { setUpTestServer } from '../support/testServer.js';

const server = await setUpTestServer();

const REQUEST = { displayName: 'Sam', choices: [] };

/** The invitee is a member of another household, which has no babies. */
async function inviteMember(action: string) {
  const { owner: formerOwner, member } = await createSharedHousehold(server);
  await pushRecords(formerOwner, '/babies', [buildBabyTombstone()]);
  const owner = await createOwner(server);
  return { owner, member, path: `/invitations/${await inviteAccount(owner, member)}/${action}` };
}

describe.each(['join', 'accept'])('a repeated %s', (action) => {
  it('returns the same user', async () => {
    const { member, path } = await inviteMember(action);
    const { body } = await member.api.post(path, REQUEST);

    expect(await member.api.post(path, REQUEST)).toMatchObject({ status: 200, body });
  });

  it('leaves the household unchanged', async () => {
    const { owner, member, path } = await inviteMember(action);
    await member.api.post(path, REQUEST);
    const { cursor } = await pullPage(owner);

    await member.api.post(path, REQUEST);

    expect(await pullPage(owner, cursor)).toMatchObject({ cursor });
  });

  it('succeeds while the first request is in progress', async () => {
    const { member, path } = await inviteMember(action);

    const responses = [member.api.post(path, REQUEST), member.api.post(path, REQUEST)];

    expect(await Promise.all(responses)).toMatchObject([{ status: 200 }, { status: 200 }]);
  });

  it('is refused after the owner has removed the member', async () => {
    const { owner, member, path } = await inviteMember(action);
    await member.api.post(path, REQUEST);

    await owner.api.delete(`/household/members/${member.user.id}`);

    expect(await member.api.post(path, REQUEST)).toMatchObject({ status: 404 });
  });

  it('is refused for another user', async () => {
    const { owner, member, path } = await inviteMember(action);
    await member.api.post(path, REQUEST);

    expect(await owner.api.post(path, REQUEST)).toMatchObject({ status: 404 });
  });
});
