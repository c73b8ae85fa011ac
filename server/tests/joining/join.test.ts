import { randomUUID } from 'node:crypto';
import { describe, expect, it, onTestFinished } from 'vitest';
import { RECORD_TYPES, RESOURCES, type RecordByType } from '../../src/sync/resources.js';
import { DAY_MS } from '../../src/time.js';
import { signIn, subscribe } from '../support/accounts.js';
import { createOwner, inviteAccount, joinHousehold } from '../support/households.js';
import {
  createParents,
  DUPLICATE_ID,
  joinWithChoices,
  MERGE_CHOICE,
  requestJoin,
} from '../support/joining.js';
import {
  buildJpegBase64,
  buildReactionPhoto,
  downloadFile,
  uploadFile,
} from '../support/photos.js';
import {
  buildPlannedMeal,
  buildPlanSettings,
  buildShoppingRecord,
} from '../support/planRecords.js';
import {
  BABY_ID,
  buildBaby,
  buildBabyTombstone,
  buildContact,
  buildCustomFood,
  buildDoctorVisit,
  buildFoodLog,
  buildFoodState,
  buildProgress,
  buildQuestionRequest,
  LATER_INSTANT,
} from '../support/records.js';
import { pullPage, pushRecords, requestPush, storeRecord } from '../support/sync.js';
import { setUpTestServer } from '../support/testServer.js';

const server = await setUpTestServer();

const babyId = DUPLICATE_ID;
const SEPARATE_CHOICE = { babyId, mergeIntoBabyId: null };

/** Refers to the duplicate and to custom:injera wherever a record can. */
function buildRecordOfEachType(): Omit<RecordByType, 'babies'> {
  const foodId = 'custom:injera';
  const log = buildFoodLog({ babyId, foodId, dishId: foodId, reaction: 'mild' });
  const outcome = {
    type: 'food' as const,
    foodId,
    answer: 'waiting' as const,
    reactions: [
      { logId: log.id, foodId, date: '2027-01-04', reaction: log.reaction, symptoms: [] },
    ],
    previousAvoidance: { isAvoided: false, avoidReason: null },
  };
  return {
    contacts: buildContact(),
    customFoods: buildCustomFood({ allergenIds: ['wheat'] }),
    doctorVisits: buildDoctorVisit({ babyId, outcomes: [outcome] }),
    foodLogs: log,
    foodStates: buildFoodState({ babyId, foodId }),
    plannedMeals: buildPlannedMeal({
      babyId,
      dishId: foodId,
      foodIds: [foodId],
      sideFoodIds: [foodId],
    }),
    planSettings: buildPlanSettings({ babyId }),
    shoppingItems: buildShoppingRecord({ id: `food:${foodId}`, text: null }),
    progress: buildProgress({ babyId }),
    reactionPhotos: buildReactionPhoto(log),
  };
}

describe('joining with a baby', () => {
  it('moves a record of every type, and replaces each former id', async () => {
    const { owner, partner } = await createParents(server);
    const records = buildRecordOfEachType();
    const types = RECORD_TYPES.filter((type) => type !== 'babies');
    for (const type of types) await storeRecord(partner, RESOURCES[type].path, records[type]);
    await storeRecord(owner, '/customfoods', buildCustomFood());
    const { cursor } = await pullPage(owner);

    await joinWithChoices(owner, partner);

    const page = await pullPage(owner, cursor);
    const lists = types.map((type) => page[type]);
    expect(lists.map((list) => list.length)).toEqual(types.map(() => 1));
    expect(JSON.stringify(lists)).not.toMatch(new RegExp(`${babyId}|[":]custom:injera"`));
  });

  it('keeps authors, photo files, questions and the subscription', async () => {
    const { owner, partner } = await createParents(server);
    const log = await storeRecord(partner, '/foodlogs', buildFoodLog({ babyId, reaction: 'mild' }));
    const photo = await storeRecord(partner, '/photos', buildReactionPhoto(log));
    const base64 = buildJpegBase64();
    await uploadFile(partner, photo.id, base64);
    await partner.api.post('/questions', buildQuestionRequest({ babyId }));
    await subscribe(server, partner);

    await joinWithChoices(owner, partner);

    const authorId = partner.user.id;
    expect(await pullPage(owner)).toMatchObject({
      foodLogs: [{ createdByUserId: authorId, reportedByUserId: authorId }],
      members: [{ role: 'owner' }, { displayName: 'Sam' }],
    });
    expect((await downloadFile(owner, photo.id)).body).toEqual({ base64 });
    expect((await partner.api.get('/questions')).body).toMatchObject({
      items: [{ babyId: BABY_ID }],
    });
    expect((await owner.api.get('/entitlement')).body).toMatchObject({ entitlement: 'premium' });
  });

  it("keeps the household's name and style, and the more cautious of the rest", async () => {
    const cautiousValues = {
      knownAllergenIds: ['milk' as const],
      eczemaSeverity: 'severe' as const,
      diet: 'vegetarian' as const,
      dueDate: '2026-08-01',
    };
    const { owner, partner } = await createParents(server, {
      ...cautiousValues,
      name: 'Bean',
      feedingStyle: 'blw',
      updatedAt: LATER_INSTANT,
    });

    await joinWithChoices(owner, partner);

    expect((await owner.api.get('/babies')).body).toMatchObject({
      items: [{ ...cautiousValues, name: 'Léa', feedingStyle: 'mix', createdByUserId: null }],
    });
  });

  it('changes nothing when its last statement fails', async () => {
    const { owner, partner } = await createParents(server, { knownAllergenIds: ['milk'] });
    await storeRecord(partner, '/foodlogs', buildFoodLog({ babyId }));
    const ownerPage = await pullPage(owner);
    await server.pool.query(
      'ALTER TABLE ended_memberships ADD CONSTRAINT fail CHECK (false) NOT VALID',
    );
    onTestFinished(async () => {
      await server.pool.query('ALTER TABLE ended_memberships DROP CONSTRAINT fail');
    });

    expect(await requestJoin(owner, partner)).toMatchObject({ status: 500 });

    expect(await pullPage(owner)).toEqual(ownerPage);
    expect(await pullPage(partner)).toMatchObject({ foodLogs: [{ babyId }] });
  });

  it('can be retried', async () => {
    const { owner, partner } = await createParents(server);
    const path = `/invitations/${await inviteAccount(owner, partner)}/join`;
    const request = { displayName: 'Sam', choices: [MERGE_CHOICE] };
    const { body } = await partner.api.post(path, request);

    expect(await partner.api.post(path, request)).toMatchObject({ status: 200, body });
  });

  it('withdraws the invitations that the user had sent', async () => {
    const { owner, partner } = await createParents(server);
    const invitee = await signIn(server);
    await inviteAccount(partner, invitee);

    await joinWithChoices(owner, partner);

    expect(await pullPage(invitee)).toMatchObject({ invitationIds: [] });
  });

  it('gives a separate baby a new id if the household has its id', async () => {
    const [owner, partner] = [await createOwner(server), await createOwner(server)];
    await storeRecord(partner, '/foodlogs', buildFoodLog());

    await joinWithChoices(owner, partner, [{ babyId: BABY_ID, mergeIntoBabyId: null }]);

    const { babies, foodLogs } = await pullPage(owner);
    expect(babies).toMatchObject([{ id: BABY_ID, deleted: false }, { id: foodLogs[0]?.babyId }]);
  });

  it('lets the user delete a baby that stayed separate', async () => {
    const { owner, partner } = await createParents(server);
    const member = await joinWithChoices(owner, partner, [SEPARATE_CHOICE]);

    await pushRecords(member, '/babies', [{ ...buildBabyTombstone(), id: babyId }]);

    expect((await owner.api.get('/babies')).body).toMatchObject({ items: [{ id: BABY_ID }] });
  });

  it.each([
    { choices: [], code: 'household_not_empty' },
    { choices: [{ babyId, mergeIntoBabyId: randomUUID() }], code: 'baby_not_found' },
    { choices: [MERGE_CHOICE, { ...MERGE_CHOICE, babyId: randomUUID() }], code: 'invalid_request' },
  ])('is refused with $code for outdated or invalid choices', async ({ choices, code }) => {
    const { owner, partner } = await createParents(server);

    expect(await requestJoin(owner, partner, choices)).toMatchObject({ body: { code } });
  });

  it('is refused for the owner and for a member of a shared household', async () => {
    const { owner, partner } = await createParents(server);
    const member = await joinHousehold(partner, await signIn(server));

    expect([await requestJoin(owner, partner), await requestJoin(owner, member)]).toMatchObject([
      { body: { code: 'household_has_members' } },
      { body: { code: 'household_not_empty' } },
    ]);
  });
});

describe('a push to a household that has moved', () => {
  it('is refused from any other user', async () => {
    const { owner, partner } = await createParents(server);
    await joinWithChoices(owner, partner);

    const response = await requestPush({ ...owner, user: partner.user }, '/contacts', [
      buildContact(),
    ]);

    expect(response.body).toMatchObject({ code: 'household_changed' });
  });

  it("delivers a removed caregiver's reaction, also after a second move", async () => {
    const { owner, partner } = await createParents(server);
    const caregiver = await joinHousehold(partner, await signIn(server));
    await partner.api.delete(`/household/members/${caregiver.user.id}`);
    await joinWithChoices(owner, partner);
    await owner.api.delete(`/household/members/${partner.user.id}`);
    const lastOwner = await signIn(server);
    const { id } = await storeRecord(lastOwner, '/babies', buildBaby({ id: randomUUID() }));
    await joinWithChoices(lastOwner, owner, [{ babyId: BABY_ID, mergeIntoBabyId: id }]);

    await caregiver.api.put('/foodlogs', {
      householdId: caregiver.user.householdId,
      sentAt: LATER_INSTANT,
      items: [{ ...buildFoodLog({ babyId, reaction: 'severe' }), baseRevision: null }],
    });

    expect(await pullPage(lastOwner)).toMatchObject({ foodLogs: [{ babyId: id }] });
  });

  it("reaches the merged baby from the user's 1.0 phone, after any time", async () => {
    const { owner, partner } = await createParents(server);
    await joinWithChoices(owner, partner);
    server.clock.advance(30 * DAY_MS);

    const results = await pushRecords(partner, '/foodlogs', [buildFoodLog({ babyId })]);

    expect(results).toEqual([{ status: 'accepted', item: null }]);
    expect(await pullPage(owner)).toMatchObject({ foodLogs: [{ babyId: BABY_ID }] });
  });
});
