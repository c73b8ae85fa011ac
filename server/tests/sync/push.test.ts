import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { buildEdit, pushConcurrentEdits } from '../support/conflicts.js';
import { createOwner, createSharedHousehold } from '../support/households.js';
import {
  buildBaby,
  buildCustomFood,
  buildFoodLog,
  buildFoodState,
  buildProgress,
  EARLIER_INSTANT,
  LATER_INSTANT,
} from '../support/records.js';
import { pullPage, pushRecords, requestPush, storeRecord } from '../support/sync.js';
import { setUpTestServer } from '../support/testServer.js';

const server = await setUpTestServer();

const acknowledgedReactions = [
  { logId: randomUUID(), reaction: 'moderate', symptoms: ['single_vomiting'] },
];
const RESOURCES = [
  {
    path: '/babies',
    listName: 'babies',
    record: buildBaby({ id: randomUUID() }),
    edit: {
      name: 'Noé',
      birthDate: '2026-08-31',
      dueDate: '2026-10-01',
      feedingStyle: 'blw',
      foodSource: 'mix',
      knownAllergenIds: ['milk'],
      eczemaSeverity: 'severe',
      diet: 'vegan',
    },
  },
  {
    path: '/customfoods',
    listName: 'customFoods',
    record: buildCustomFood(),
    edit: { name: 'INJERA', group: 'other', allergenIds: ['wheat'] },
  },
  {
    path: '/foodlogs',
    listName: 'foodLogs',
    record: buildFoodLog({ reaction: 'severe' }),
    edit: {
      foodId: 'custom:injera',
      mealId: randomUUID(),
      eatenAt: EARLIER_INSTANT,
      utcOffsetMinutes: 345,
      form: 'finger',
      amount: 'none',
      liking: 'refused',
      reaction: 'mild',
      symptoms: ['pruritic_rash'],
      reactionOnsetAt: LATER_INSTANT,
      note: ' =1+1, "ごはん" 🥑\n<b>\\\'; --',
      reactionDurationMinutes: 45,
      treatments: ['antihistamine'],
      reactionNote: 'On the cheeks',
      recipeId: 'flatbread',
      deleted: true,
    },
  },
  {
    path: '/foodstates',
    listName: 'foodStates',
    record: buildFoodState(),
    edit: {
      retryOverride: 'done',
      retryOverrideAt: LATER_INSTANT,
      isAvoided: true,
      avoidReason: 'fpies',
      acknowledgedReactions,
    },
  },
  {
    path: '/progress',
    listName: 'progress',
    record: buildProgress(),
    edit: {
      state: 'introduced',
      startedAt: EARLIER_INSTANT,
      introducedAt: LATER_INSTANT,
      acknowledgedReactions,
    },
  },
] as const;

describe.each(RESOURCES)('PUT $path', ({ path, listName, record, edit }) => {
  it('returns the row that a pull then returns', async () => {
    const owner = await createOwner(server);

    const stored = await storeRecord(owner, path, record);

    const changes = await pullPage(owner);
    expect(changes[listName]).toContainEqual(stored);
  });

  it("stores an edit of the current revision, although the device's clock is a year behind", async () => {
    const owner = await createOwner(server);
    const stored = await storeRecord(owner, path, record);
    const edited = { ...stored, ...edit, updatedAt: '2026-01-04T12:00:00.000Z' };

    await storeRecord(owner, path, { ...edited, baseRevision: stored.revision });

    const changes = await pullPage(owner);
    expect(changes[listName]).toContainEqual({ ...edited, revision: stored.revision + 1 });
  });

  it('changes nothing when a push is retried', async () => {
    const owner = await createOwner(server);
    const stored = await storeRecord(owner, path, { ...record, ...edit });

    const results = await pushRecords(owner, path, [{ ...record, ...edit }]);

    expect(results).toEqual([{ status: 'merged', item: stored }]);
  });

  it('accepts any baseRevision when no row is stored', async () => {
    const owner = await createOwner(server);

    const results = await pushRecords(owner, path, [{ ...record, baseRevision: 812 }]);

    expect(results).toMatchObject([{ status: 'accepted' }]);
  });

  it("leaves another household's row with the same key unchanged", async () => {
    const [owner, nonMember] = [await createOwner(server), await createOwner(server)];
    const stored = await storeRecord(owner, path, record);

    await storeRecord(nonMember, path, { ...record, ...edit, baseRevision: stored.revision });

    const changes = await pullPage(owner);
    expect(changes[listName]).toContainEqual(stored);
  });

  it("refuses a householdId that is not the user's", async () => {
    const [owner, nonMember] = [await createOwner(server), await createOwner(server)];

    const response = await requestPush({ ...nonMember, user: owner.user }, path, [record]);

    expect(response).toMatchObject({ status: 409, body: { code: 'household_changed' } });
  });
});

describe("a log's author", () => {
  it('is the user who first pushed it, whatever the item says', async () => {
    const { owner, member } = await createSharedHousehold(server);
    const log = buildFoodLog({ createdByUserId: owner.user.id });

    const stored = await storeRecord(member, '/foodlogs', log);

    expect(stored.createdByUserId).toBe(member.user.id);
  });

  it('stays the same when another member edits the log', async () => {
    const { owner, member } = await createSharedHousehold(server);
    const log = await storeRecord(member, '/foodlogs', buildFoodLog());
    const edit = { ...log, note: 'Edited', createdByUserId: null, baseRevision: log.revision };

    const stored = await storeRecord(owner, '/foodlogs', edit);

    expect(stored).toMatchObject({ note: 'Edited', createdByUserId: member.user.id });
  });
});

describe("a reaction's reporter", () => {
  it("is the member who added it to the owner's log", async () => {
    const { owner, member } = await createSharedHousehold(server);
    const log = await storeRecord(owner, '/foodlogs', buildFoodLog());

    const stored = await storeRecord(member, '/foodlogs', buildEdit(log, { reaction: 'mild' }));

    expect(stored.reportedByUserId).toBe(member.user.id);
  });

  it('stays the same when another member edits the reaction', async () => {
    const { owner, member } = await createSharedHousehold(server);
    const log = await storeRecord(member, '/foodlogs', buildFoodLog({ reaction: 'mild' }));

    const stored = await storeRecord(owner, '/foodlogs', buildEdit(log, { reaction: 'severe' }));

    expect(stored.reportedByUserId).toBe(member.user.id);
  });
});

describe('a merged note of more than 500 characters', () => {
  it('is accepted from a phone that merged it before its first push', async () => {
    const log = buildFoodLog({ note: 'a'.repeat(801) });
    const edits = [{ id: randomUUID(), fields: null }];

    const stored = await storeRecord(await createOwner(server), '/foodlogs', { ...log, edits });

    expect(stored.note).toHaveLength(801);
  });

  it('can be edited', async () => {
    const owner = await createOwner(server);
    const notes = [{ note: 'a'.repeat(400) }, { note: 'b'.repeat(400) }];
    const log = await pushConcurrentEdits(owner, '/foodlogs', buildFoodLog(), notes);

    const stored = await storeRecord(owner, '/foodlogs', buildEdit(log, { note: `${log.note}c` }));

    expect(stored.note).toHaveLength(802);
  });
});
