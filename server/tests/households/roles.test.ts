import { describe, expect, it } from 'vitest';
import { signIn } from '../support/accounts.js';
import type { ApiClient } from '../support/apiClient.js';
import {
  createApiScenario,
  listApiOperations,
  sendOperation,
  type ApiScenario,
} from '../support/apiOperations.js';
import { createSharedHousehold, joinHousehold } from '../support/households.js';
import { setUpTestServer } from '../support/testServer.js';

const server = await setUpTestServer();

const ROLES = ['owner', 'member', 'invitee', 'nonMember', 'anonymous'] as const;
const ANY_SESSION = [200, 200, 200, 200, 401];
const HOUSEHOLD_ONLY = [200, 200, 409, 409, 401];

/** The status for each of ROLES, of a request about the owner's household. */
const EXPECTED_STATUSES: Record<string, number[]> = {
  'GET /livez': [200, 200, 200, 200, 200],
  'GET /readyz': [200, 200, 200, 200, 200],
  'POST /auth/code': [204, 204, 204, 204, 204],
  'POST /auth/verify': [400, 400, 400, 400, 400],
  'POST /auth/signout': [204, 204, 204, 204, 401],
  'GET /account': ANY_SESSION,
  'POST /account/reconcile': [200, 200, 200, 409, 401],
  'PATCH /account': ANY_SESSION,
  'DELETE /account': [204, 403, 404, 404, 401],
  'GET /household': ANY_SESSION,
  'DELETE /household/members/{userId}': [204, 204, 404, 404, 401],
  'POST /household/invitations': [200, 403, 200, 200, 401],
  'DELETE /household/invitations/{id}': [204, 403, 404, 404, 401],
  'GET /invitations': ANY_SESSION,
  'POST /invitations/{id}/accept': [404, 404, 200, 404, 401],
  'GET /invitations/{id}/preview': [404, 404, 200, 404, 401],
  'POST /invitations/{id}/join': [404, 404, 200, 404, 401],
  'POST /invitations/{id}/decline': [404, 404, 204, 404, 401],
  'GET /babies': ANY_SESSION,
  'PUT /babies': HOUSEHOLD_ONLY,
  'PUT /contacts': HOUSEHOLD_ONLY,
  'PUT /customfoods': HOUSEHOLD_ONLY,
  'PUT /doctorvisits': HOUSEHOLD_ONLY,
  'PUT /foodlogs': HOUSEHOLD_ONLY,
  'PUT /foodstates': HOUSEHOLD_ONLY,
  'PUT /plannedmeals': HOUSEHOLD_ONLY,
  'PUT /plansettings': HOUSEHOLD_ONLY,
  'PUT /shoppingitems': HOUSEHOLD_ONLY,
  'PUT /progress': HOUSEHOLD_ONLY,
  'PUT /photos': HOUSEHOLD_ONLY,
  'PUT /photos/{id}/file': [200, 200, 404, 404, 401],
  'GET /photos/{id}/file': [200, 200, 404, 404, 401],
  'GET /changes': HOUSEHOLD_ONLY,
  'GET /favorites': ANY_SESSION,
  'GET /overview': ANY_SESSION,
  'PUT /favorites': ANY_SESSION,
  'DELETE /favorites': [204, 204, 204, 204, 401],
  'GET /questions': ANY_SESSION,
  'POST /questions': ANY_SESSION,
  'GET /entitlement': ANY_SESSION,
  'POST /entitlement': ANY_SESSION,
  'GET /content/tips': ANY_SESSION,
  'GET /content/articles': ANY_SESSION,
  'GET /content/recipes': ANY_SESSION,
  'GET /content/foods': ANY_SESSION,
  'GET /content/allergens': ANY_SESSION,
  'GET /content/terms': ANY_SESSION,
  'GET /health/{conditionCode}': [404, 404, 404, 404, 401],
};

async function getClient(scenario: ApiScenario, role: (typeof ROLES)[number]): Promise<ApiClient> {
  if (role === 'anonymous') return server.api;
  const account = role === 'nonMember' ? await signIn(server) : scenario[role];
  return account.api;
}

describe('access by role', () => {
  it('is specified for every operation', () => {
    expect(Object.keys(EXPECTED_STATUSES).sort()).toEqual(listApiOperations().sort());
  });

  it.each(Object.entries(EXPECTED_STATUSES))('to %s is %j', async (operation, expectedStatuses) => {
    const statuses = ROLES.map(async (role) => {
      const scenario = await createApiScenario(server);
      return sendOperation(
        await getClient(scenario, role),
        operation,
        scenario.requests[operation],
      );
    });

    expect(await Promise.all(statuses)).toEqual(expectedStatuses);
  });

  it('keeps a member from removing another member', async () => {
    const { owner, member } = await createSharedHousehold(server);
    const otherMember = await joinHousehold(owner, await signIn(server));

    const response = await member.api.delete(`/household/members/${otherMember.user.id}`);

    expect(response).toMatchObject({ status: 403, body: { code: 'owner_required' } });
  });

  it('keeps the owner from leaving', async () => {
    const { owner } = await createSharedHousehold(server);

    const response = await owner.api.delete(`/household/members/${owner.user.id}`);

    expect(response).toMatchObject({ status: 409, body: { code: 'owner_cannot_leave' } });
  });
});
