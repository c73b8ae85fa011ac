import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import type { JoinPreview } from '../../src/joining/schemas.js';
import { signIn, type Account } from '../support/accounts.js';
import { createSharedHousehold, inviteAccount, joinHousehold } from '../support/households.js';
import { createParents, DUPLICATE_ID } from '../support/joining.js';
import { BABY_ID, buildBaby } from '../support/records.js';
import { storeRecord } from '../support/sync.js';
import { setUpTestServer } from '../support/testServer.js';

const server = await setUpTestServer();

async function fetchPreview(owner: Account, invitee: Account): Promise<JoinPreview> {
  const path = `/invitations/${await inviteAccount(owner, invitee)}/preview`;
  return (await invitee.api.get<JoinPreview>(path)).body;
}

it('suggests the same name and birth date, and shows no sibling, date or address', async () => {
  const { owner, partner } = await createParents(server, { name: 'LEA' });
  const sibling = buildBaby({ id: randomUUID(), name: 'Noé', birthDate: '2024-09-01' });
  await storeRecord(owner, '/babies', sibling);
  await joinHousehold(owner, await signIn(server));

  expect(await fetchPreview(owner, partner)).toEqual({
    obstacle: null,
    caregiverNames: [null],
    babies: [
      {
        id: DUPLICATE_ID,
        name: 'LEA',
        candidates: [{ id: BABY_ID, name: 'Léa', hasSameBirthDate: true }],
        suggestedBabyId: BABY_ID,
      },
    ],
  });
});

it.each([
  { description: 'a twin', baby: { name: 'Noé' } },
  { description: 'another birth date', baby: { birthDate: '2025-06-20' } },
])('offers but does not suggest a merge for $description', async ({ baby }) => {
  const { owner, partner } = await createParents(server, baby);

  const { babies } = await fetchPreview(owner, partner);

  expect(babies).toMatchObject([{ candidates: [{ id: BABY_ID }], suggestedBabyId: null }]);
});

it.each(['owner', 'partner'] as const)(
  'suggests nothing when the %s has two babies of that name and date',
  async (role) => {
    const parents = await createParents(server);
    await storeRecord(parents[role], '/babies', buildBaby({ id: randomUUID() }));

    const { babies } = await fetchPreview(parents.owner, parents.partner);

    expect(new Set(babies.map((baby) => baby.suggestedBabyId))).toEqual(new Set([null]));
  },
);

it('tells an invitee without a baby nothing about the household', async () => {
  const { owner } = await createSharedHousehold(server);

  const preview = await fetchPreview(owner, await signIn(server));

  expect(preview).toEqual({ obstacle: null, caregiverNames: [], babies: [] });
});

it.each([
  { role: 'owner', obstacle: 'household_has_members' },
  { role: 'member', obstacle: 'household_not_empty' },
] as const)('reports $obstacle to the $role of a shared household', async ({ role, obstacle }) => {
  const household = await createSharedHousehold(server);

  const preview = await fetchPreview(await signIn(server), household[role]);

  expect(preview).toEqual({ obstacle, caregiverNames: [], babies: [] });
});
