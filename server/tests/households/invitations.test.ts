import { describe, expect, it, vi } from 'vitest';
import { DAY_MS } from '../../src/time.js';
import { generateEmail, signIn, type Account } from '../support/accounts.js';
import { findTablesContaining } from '../support/databaseState.js';
import {
  createOwner,
  createSharedHousehold,
  inviteAccount,
  joinHousehold,
} from '../support/households.js';
import { BABY_ID, buildBabyTombstone } from '../support/records.js';
import { pullPage, pushRecords } from '../support/sync.js';
import { setUpTestServer } from '../support/testServer.js';

const server = await setUpTestServer({ INVITATION_LIMIT_PER_USER: '2' });

async function createInvitation(): Promise<{ owner: Account; invitee: Account; id: string }> {
  const [owner, invitee] = [await createOwner(server), await signIn(server)];
  return { owner, invitee, id: await inviteAccount(owner, invitee) };
}

describe('sending an invitation', () => {
  it('shows the inviter to an invitee who signs up later', async () => {
    const owner = await createOwner(server);
    await owner.api.patch('/account', { displayName: 'Camille' });
    await owner.api.post('/household/invitations', { email: ' Nanny@Example.com' });
    const invitee = await signIn(server, 'nanny@example.com');

    const { body } = await invitee.api.get('/invitations');

    expect(body).toMatchObject({
      items: [{ inviterName: 'Camille', inviterEmail: owner.user.email }],
    });
  });

  it("mails the invitee, with the inviter's name escaped", async () => {
    const owner = await createOwner(server);
    const email = generateEmail();
    await owner.api.patch('/account', { displayName: '<b>Sam</b>' });

    await owner.api.post('/household/invitations', { email });

    const [mail] = server.mailer.listMails(email);
    expect(mail?.text).toContain('<b>Sam</b>');
    expect(mail?.html).toContain('&lt;b&gt;Sam&lt;/b&gt;');
    expect(mail?.html).not.toContain('<b>');
  });

  it('renews the earlier invitation to the same address', async () => {
    const { owner, invitee, id } = await createInvitation();
    server.clock.advance(6 * DAY_MS);

    await inviteAccount(owner, invitee);
    server.clock.advance(6 * DAY_MS);

    expect(await invitee.api.get('/invitations')).toMatchObject({ body: { items: [{ id }] } });
  });

  it("is rejected for a member's address", async () => {
    const { owner, member } = await createSharedHousehold(server);

    const response = await owner.api.post('/household/invitations', { email: member.user.email });

    expect(response).toMatchObject({ status: 409, body: { code: 'already_member' } });
  });

  it('is rejected when the invitee accepts an earlier one during mail delivery', async () => {
    const { owner, invitee, id } = await createInvitation();
    vi.spyOn(server.mailer, 'send').mockImplementationOnce(async () => {
      await invitee.api.post(`/invitations/${id}/accept`);
    });

    const response = await owner.api.post('/household/invitations', { email: invitee.user.email });

    expect(response).toMatchObject({ status: 409, body: { code: 'already_member' } });
    expect(await owner.api.get('/household')).toMatchObject({ body: { invitations: [] } });
  });

  it('is rate-limited', async () => {
    const { owner, invitee } = await createInvitation();
    await inviteAccount(owner, invitee);
    const email = generateEmail();

    const response = await owner.api.post('/household/invitations', { email });

    expect(response.status).toBe(429);
    expect(server.mailer.listMails(email)).toEqual([]);
  });

  it('leaves nothing pending when the mail fails', async () => {
    const owner = await createOwner(server);
    vi.spyOn(server.mailer, 'send').mockRejectedValueOnce(new Error('Connection refused'));

    const response = await owner.api.post('/household/invitations', { email: generateEmail() });

    expect(response).toMatchObject({ status: 503, body: { code: 'mail_unavailable' } });
    expect(await owner.api.get('/household')).toMatchObject({ body: { invitations: [] } });
  });
});

describe('accepting an invitation', () => {
  it("gives the invitee the household's babies and members", async () => {
    const { owner, member } = await createSharedHousehold(server);

    expect(await pullPage(member)).toMatchObject({
      babies: [{ id: BABY_ID }],
      members: [
        { userId: owner.user.id, role: 'owner' },
        { userId: member.user.id, role: 'member' },
      ],
    });
  });

  it("adds the member to the owner's next pull", async () => {
    const { owner, invitee, id } = await createInvitation();
    const { cursor } = await pullPage(owner);

    await invitee.api.post(`/invitations/${id}/accept`);

    const { members } = await pullPage(owner, cursor);
    expect(members).toHaveLength(2);
  });

  it("deletes the invitation and the invitee's empty household", async () => {
    const { invitee, id } = await createInvitation();

    await invitee.api.post(`/invitations/${id}/accept`);

    expect(await findTablesContaining(server.pool, id)).toEqual(['users']);
    expect(await findTablesContaining(server.pool, invitee.user.householdId)).toEqual([]);
  });

  it('is rejected until the invitee has removed their own babies', async () => {
    const [owner, invitee] = [await createOwner(server), await createOwner(server)];
    const path = `/invitations/${await inviteAccount(owner, invitee)}/accept`;

    const withBaby = await invitee.api.post(path);
    await pushRecords(invitee, '/babies', [buildBabyTombstone()]);
    const withoutBaby = await invitee.api.post(path);

    expect(withBaby).toMatchObject({ status: 409, body: { code: 'household_not_empty' } });
    expect(withoutBaby.body).toMatchObject({ householdId: owner.user.householdId, role: 'member' });
  });

  it('is rejected for an owner who would leave members behind', async () => {
    const { invitee, id } = await createInvitation();
    await joinHousehold(invitee, await signIn(server));

    const response = await invitee.api.post(`/invitations/${id}/accept`);

    expect(response).toMatchObject({ status: 409, body: { code: 'household_has_members' } });
  });

  it('succeeds for one of two users who accept each other at once', async () => {
    const [first, second] = [await signIn(server), await signIn(server)];
    const firstPath = `/invitations/${await inviteAccount(second, first)}/accept`;
    const secondPath = `/invitations/${await inviteAccount(first, second)}/accept`;

    const responses = await Promise.all([first.api.post(firstPath), second.api.post(secondPath)]);

    const statusClasses = responses.map(({ status }) => Math.floor(status / 100));
    expect(statusClasses.sort()).toEqual([2, 4]);
  });
});

describe('an invitation', () => {
  it.each([
    { elapsedMs: 7 * DAY_MS - 1, expectedStatus: 200 },
    { elapsedMs: 7 * DAY_MS, expectedStatus: 404 },
  ])(
    'is answered with $expectedStatus after $elapsedMs ms',
    async ({ elapsedMs, expectedStatus }) => {
      const { invitee, id } = await createInvitation();

      server.clock.advance(elapsedMs);

      expect(await invitee.api.post(`/invitations/${id}/accept`)).toMatchObject({
        status: expectedStatus,
      });
    },
  );

  it('leaves both lists when it expires', async () => {
    const { owner, invitee } = await createInvitation();

    server.clock.advance(7 * DAY_MS);

    expect(await owner.api.get('/household')).toMatchObject({ body: { invitations: [] } });
    expect(await invitee.api.get('/invitations')).toMatchObject({ body: { items: [] } });
  });

  it('cannot be accepted after it is withdrawn', async () => {
    const { owner, invitee, id } = await createInvitation();

    await owner.api.delete(`/household/invitations/${id}`);

    expect(await invitee.api.post(`/invitations/${id}/accept`)).toMatchObject({ status: 404 });
  });

  it('cannot be accepted after it is declined', async () => {
    const { invitee, id } = await createInvitation();

    await invitee.api.post(`/invitations/${id}/decline`);

    expect(await invitee.api.post(`/invitations/${id}/accept`)).toMatchObject({ status: 404 });
  });

  it('is listed for the owner and not for a member', async () => {
    const { owner, id } = await createInvitation();
    const member = await joinHousehold(owner, await signIn(server));

    expect(await owner.api.get('/household')).toMatchObject({ body: { invitations: [{ id }] } });
    expect(await member.api.get('/household')).toMatchObject({ body: { invitations: [] } });
  });
});
