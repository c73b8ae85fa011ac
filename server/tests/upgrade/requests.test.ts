import { describe, expect, it } from 'vitest';
import { RELEASE_HOUSEHOLD_ID, setUpUpgradedServer } from '../support/releaseFixture.js';

// These literals are what a 1.0 phone sends. Never add a field to them, or build them by factory.

const BABY_ID = '00000000-0000-4000-8000-0000000000c1';
const UPDATED_AT = '2027-01-09T10:00:00.000Z';
const ACKNOWLEDGEMENT = { logId: '00000000-0000-4000-8000-0000000000d3', reaction: 'mild' };

const BABY = {
  id: '00000000-0000-4000-8000-0000000000f1',
  name: 'Zoé',
  birthDate: '2026-06-01',
  dueDate: null,
  feedingStyle: 'puree',
  foodSource: 'storebought',
  knownAllergenIds: ['milk'],
  eczemaSeverity: 'mild',
  diet: 'pescatarian',
  createdAt: UPDATED_AT,
  updatedAt: UPDATED_AT,
  deleted: false,
};

const CUSTOM_FOOD = {
  id: 'custom:socca',
  name: 'Socca',
  group: 'grain',
  allergenIds: ['sesame'],
  updatedAt: UPDATED_AT,
};

const FOOD_LOG = {
  id: '00000000-0000-4000-8000-0000000000f2',
  babyId: BABY_ID,
  foodId: 'egg',
  mealId: '00000000-0000-4000-8000-0000000000f3',
  eatenAt: '2027-01-09T09:00:00.000Z',
  utcOffsetMinutes: 60,
  form: 'mashed',
  amount: 'taste',
  liking: 'neutral',
  reaction: 'mild',
  symptoms: ['localized_urticaria'],
  reactionOnsetAt: '2027-01-09T09:20:00.000Z',
  note: 'On her chin',
  recipeId: 'first-egg-with-avocado',
  createdByUserId: '9e1384f1-56df-49a1-b156-ec16e3f8cf1e',
  updatedAt: UPDATED_AT,
  deleted: false,
};

const FOOD_STATE = {
  babyId: BABY_ID,
  foodId: 'avocado',
  retryOverride: 'retry',
  retryOverrideAt: UPDATED_AT,
  isAvoided: true,
  acknowledgedReactions: [ACKNOWLEDGEMENT],
  updatedAt: UPDATED_AT,
};

const PROGRESS = {
  babyId: BABY_ID,
  allergenId: 'wheat',
  state: 'in_progress',
  startedAt: UPDATED_AT,
  introducedAt: null,
  acknowledgedReactions: [ACKNOWLEDGEMENT],
  updatedAt: UPDATED_AT,
};

const RECEIPT =
  '{"store":"fake","transactionId":"anna-1","planId":"yearly","expiresAt":"2099-01-01T00:00:00.000Z"}';

const { server, ownerApi } = await setUpUpgradedServer();

interface PushResult {
  item: { revision: number };
}

async function pushItem(path: string, item: object): Promise<PushResult | undefined> {
  const { body } = await ownerApi.put<{ results: PushResult[] }>(path, {
    householdId: RELEASE_HOUSEHOLD_ID,
    items: [item],
  });
  return body.results[0];
}

describe('a 1.0 push', () => {
  it.each([
    { path: '/babies', record: BABY, edit: { knownAllergenIds: [] } },
    { path: '/customfoods', record: CUSTOM_FOOD, edit: { group: 'protein' } },
    { path: '/foodlogs', record: FOOD_LOG, edit: { deleted: true } },
    { path: '/foodstates', record: FOOD_STATE, edit: { isAvoided: false } },
    { path: '/progress', record: PROGRESS, edit: { state: 'paused' } },
  ])('to $path creates a record that it can then edit', async ({ path, record, edit }) => {
    const created = await pushItem(path, { ...record, baseRevision: null });
    const baseRevision = created?.item.revision;
    const updatedAt = '2027-01-09T11:00:00.000Z';

    const edited = await pushItem(path, { ...record, ...edit, updatedAt, baseRevision });

    expect([created, edited]).toMatchObject([
      { status: 'accepted', item: record },
      { status: 'accepted', item: edit },
    ]);
  });

  it('of a baby’s tombstone is accepted', async () => {
    const id = '00000000-0000-4000-8000-0000000000f4';
    const created = await pushItem('/babies', { ...BABY, id, baseRevision: null });
    const tombstone = { id, updatedAt: '2027-01-09T11:00:00.000Z', deleted: true };

    const result = await pushItem('/babies', {
      ...tombstone,
      baseRevision: created?.item.revision,
    });

    expect(result).toMatchObject({ status: 'accepted', item: tombstone });
  });
});

it.each([
  ['PUT', '/favorites', { recipeId: 'first-peanut-with-banana' }],
  ['DELETE', '/favorites?recipeId=poached-pear-puree', undefined],
  [
    'POST',
    '/questions',
    { id: '00000000-0000-4000-8000-0000000000f5', babyId: BABY_ID, text: 'Is socca a good idea?' },
  ],
  ['PATCH', '/account', { displayName: 'Maman', tipNotifications: true }],
  ['POST', '/entitlement', { receipt: RECEIPT }],
  ['POST', '/household/invitations', { email: 'dora@spoonlet.test' }],
])('accepts the 1.0 request %s %s', async (method, path, body) => {
  const { status } = await ownerApi.send(method, path, body);

  expect(status).toBeOneOf([200, 201, 204]);
});

it('signs a 1.0 phone in to its account', async () => {
  const email = 'ben@spoonlet.test';
  await server.api.post('/auth/code', { email });
  const code = server.mailer.findLatestCode(email);

  const { body } = await server.api.post('/auth/verify', { email, code });

  expect(body).toMatchObject({ user: { displayName: 'Ben', householdId: RELEASE_HOUSEHOLD_ID } });
});
