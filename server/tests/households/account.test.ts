import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { generateEmail, signIn, subscribe } from '../support/accounts.js';
import { findTablesContaining } from '../support/databaseState.js';
import {
  createOwner,
  createSharedHousehold,
  inviteAccount,
  refreshAccount,
} from '../support/households.js';
import {
  buildCustomFood,
  buildFoodLog,
  buildFoodState,
  buildProgress,
  buildQuestionRequest,
} from '../support/records.js';
import { pullPage, storeRecord } from '../support/sync.js';
import { setUpTestServer } from '../support/testServer.js';

const server = await setUpTestServer();

describe('PATCH /account', () => {
  it('changes only the fields in the request', async () => {
    const { api } = await signIn(server);
    await api.patch('/account', { displayName: ' Camille ' });

    await api.patch('/account', { tipNotifications: true });

    const { body } = await api.get('/account');
    expect(body).toMatchObject({ displayName: 'Camille', tipNotifications: true });
  });

  it('clears the display name with null', async () => {
    const { api } = await signIn(server);
    await api.patch('/account', { displayName: 'Camille', tipNotifications: true });

    const { body } = await api.patch('/account', { displayName: null });

    expect(body).toMatchObject({ displayName: null, tipNotifications: true });
  });

  it('ignores a role or a household in the request', async () => {
    const { member } = await createSharedHousehold(server);

    const { body } = await member.api.patch('/account', {
      role: 'owner',
      householdId: randomUUID(),
    });

    expect(body).toEqual(member.user);
  });
});

describe('DELETE /account', () => {
  it("leaves no row with the user's id, household or address", async () => {
    const owner = await createOwner(server);
    await storeRecord(owner, '/customfoods', buildCustomFood());
    await storeRecord(owner, '/foodlogs', buildFoodLog());
    await storeRecord(owner, '/foodstates', buildFoodState());
    await storeRecord(owner, '/progress', buildProgress());
    await owner.api.put('/favorites', { recipeId: 'pear-puree' });
    await owner.api.post('/questions', buildQuestionRequest());
    await owner.api.post('/household/invitations', { email: generateEmail() });
    await inviteAccount(await signIn(server), owner);
    await subscribe(server, owner);

    await owner.api.delete('/account');

    for (const value of [owner.user.id, owner.user.householdId, owner.user.email]) {
      expect(await findTablesContaining(server.pool, value)).toEqual([]);
    }
  });

  it("ends the sessions on the user's other devices", async () => {
    const first = await signIn(server);
    const second = await signIn(server, first.user.email);

    await first.api.delete('/account');

    expect(await second.api.get('/account')).toMatchObject({ status: 401 });
  });

  it("keeps a member's logs in the household, without an author", async () => {
    const { owner, member } = await createSharedHousehold(server);
    const { id } = await storeRecord(member, '/foodlogs', buildFoodLog());

    await member.api.delete('/account');

    expect(await pullPage(owner)).toMatchObject({
      foodLogs: [{ id, createdByUserId: null }],
      members: [{ userId: owner.user.id }],
    });
  });

  it('rejects a member who asks to delete the household', async () => {
    const { member } = await createSharedHousehold(server);

    const response = await member.api.delete('/account?deleteHousehold=true');

    expect(response).toMatchObject({ status: 403, body: { code: 'owner_required' } });
  });
});

describe('DELETE /account by an owner with members', () => {
  it.each([
    { choice: 'no choice', query: '', code: 'household_choice_required' },
    { choice: 'a false flag', query: 'deleteHousehold=false', code: 'household_choice_required' },
    { choice: 'an unknown successor', query: `successorUserId=${randomUUID()}`, code: 'not_found' },
    {
      choice: 'both choices',
      query: `successorUserId=${randomUUID()}&deleteHousehold=true`,
      code: 'invalid_request',
    },
  ])('deletes nothing with $choice', async ({ query, code }) => {
    const { owner } = await createSharedHousehold(server);

    const response = await owner.api.delete(`/account?${query}`);

    expect(response.body).toMatchObject({ code });
    expect(await owner.api.get('/account')).toMatchObject({ body: owner.user });
  });

  it('hands the household and its records to the successor', async () => {
    const { owner, member } = await createSharedHousehold(server);
    const { cursor } = await pullPage(member);
    const { id } = await storeRecord(owner, '/foodlogs', buildFoodLog());

    await owner.api.delete(`/account?successorUserId=${member.user.id}`);

    expect(await pullPage(member, cursor)).toMatchObject({
      foodLogs: [{ id }],
      members: [{ userId: member.user.id, role: 'owner' }],
    });
    expect(await findTablesContaining(server.pool, owner.user.id)).toEqual([]);
  });

  it('deletes the household, and gives each member an empty one', async () => {
    const { owner, member } = await createSharedHousehold(server);
    await storeRecord(member, '/foodlogs', buildFoodLog());

    await owner.api.delete('/account?deleteHousehold=true');

    const changes = await pullPage(await refreshAccount(member));
    expect(changes).toMatchObject({ babies: [], foodLogs: [], members: [{ role: 'owner' }] });
    expect(await findTablesContaining(server.pool, owner.user.householdId)).toEqual([]);
  });
});
