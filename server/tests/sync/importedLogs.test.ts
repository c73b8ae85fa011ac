import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import type { FoodLog } from '../../src/foodLogs/schemas.js';
import { getImportState, PLACEHOLDER_VALUES } from '../../src/shared/importedLogs.js';
import { ARRIVAL_ORDERS, pushConcurrentEdits, pushInOrder } from '../support/conflicts.js';
import { createOwner } from '../support/households.js';
import {
  buildFoodLog,
  DEFAULT_INSTANT,
  EARLIER_INSTANT,
  LATER_INSTANT,
} from '../support/records.js';
import { storeRecord } from '../support/sync.js';
import { setUpTestServer } from '../support/testServer.js';

const server = await setUpTestServer();
const LOG_ID = randomUUID();

function buildImportedLog(importedAt = DEFAULT_INSTANT, overrides: Partial<FoodLog> = {}) {
  return buildFoodLog({
    ...PLACEHOLDER_VALUES,
    id: LOG_ID,
    mealId: LOG_ID,
    eatenAt: '2026-11-05T05:00:00.000Z',
    unrecordedFields: ['form', 'amount', 'liking', 'time'],
    importMetadata: { source: 'spreadsheet', importedAt, keys: [LOG_ID], hasReaction: false },
    updatedAt: importedAt,
    ...overrides,
  });
}

async function pushNewLogs(logs: FoodLog[]) {
  const items = logs.map((log) => ({
    ...log,
    baseRevision: null,
    edits: [{ id: randomUUID(), fields: null }],
  }));
  return pushInOrder(await createOwner(server), '/foodlogs', items);
}

it.each([
  [{ liking: 'loved' }, ['form', 'amount', 'time']],
  [{ eatenAt: '2026-11-05T17:30:00.000Z' }, ['form', 'amount', 'liking']],
  [{ eatenAt: '2026-11-04T05:00:00.000Z', note: 'Messy' }, ['form', 'amount', 'liking', 'time']],
])(
  'leaves only the untouched values unrecorded after release 1.0 sets %j',
  async (edit, fields) => {
    const owner = await createOwner(server);
    const stored = await storeRecord(owner, '/foodlogs', buildImportedLog());

    const row = await pushInOrder(owner, '/foodlogs', [
      { ...stored, ...edit, updatedAt: LATER_INSTANT, baseRevision: stored.revision },
    ]);

    expect(row.unrecordedFields).toEqual(fields);
  },
);

describe.each(ARRIVAL_ORDERS)('when the edit arrives $order', ({ orderItems }) => {
  async function pushEdits(changes: Partial<FoodLog>[]) {
    const owner = await createOwner(server);
    return pushConcurrentEdits(owner, '/foodlogs', buildImportedLog(), orderItems(changes));
  }

  it('records the values that two phones set', async () => {
    const row = await pushEdits([
      { unrecordedFields: ['form', 'amount', 'time'], updatedAt: LATER_INSTANT },
      { unrecordedFields: ['form', 'liking', 'time'], updatedAt: LATER_INSTANT },
    ]);

    expect(row.unrecordedFields).toEqual(['form', 'time']);
  });

  it.each([EARLIER_INSTANT, LATER_INSTANT])(
    'keeps an edit of %s over an undo',
    async (updatedAt) => {
      const row = await pushEdits([{ note: 'Messy', updatedAt }, { deleted: true }]);

      expect(row).toMatchObject({ note: 'Messy', deleted: false });
      expect(getImportState(row)).toBe('changed');
    },
  );

  it.each([{ reaction: 'mild', note: 'Only drool rash' }, { deleted: true }] as const)(
    'keeps %j over a later repeat of the import',
    async (edit) => {
      const edited = buildImportedLog(EARLIER_INSTANT, { ...edit, updatedAt: DEFAULT_INSTANT });
      const repeated = buildImportedLog(LATER_INSTANT, { reaction: 'moderate', note: 'Spots' });

      expect(await pushNewLogs(orderItems([edited, repeated]))).toMatchObject(edit);
    },
  );

  it.each([{ liking: 'loved' }, { liking: 'loved', deleted: true }] as const)(
    'adds the reaction that only a later file has to a log with %j',
    async (edit) => {
      const edited = buildImportedLog(EARLIER_INSTANT, { ...edit, updatedAt: DEFAULT_INSTANT });
      const reaction = { reaction: 'severe', reactionNote: 'Swollen lips' } as const;
      const repeated = buildImportedLog(LATER_INSTANT, reaction);
      const importMetadata = repeated.importMetadata && {
        ...repeated.importMetadata,
        hasReaction: true,
      };

      const row = await pushNewLogs(orderItems([edited, { ...repeated, importMetadata }]));

      expect(row).toMatchObject({
        ...reaction,
        liking: 'loved',
        deleted: false,
        importMetadata: { hasReaction: true },
      });
      expect(getImportState(row)).toBe('changed');
    },
  );

  it('keeps an import undoable after another phone imported and undid the same file', async () => {
    const logs = [buildImportedLog(), buildImportedLog(LATER_INSTANT, { deleted: true })];

    expect(getImportState(await pushNewLogs(orderItems(logs)))).toBe('unchanged');
  });

  it('gives two unchanged imports the more severe answer', async () => {
    const row = await pushNewLogs(
      orderItems([
        buildImportedLog(EARLIER_INSTANT, { reaction: 'severe' }),
        buildImportedLog(LATER_INSTANT, { reaction: 'mild' }),
      ]),
    );

    expect(row.reaction).toBe('severe');
    expect(getImportState(row)).toBe('unchanged');
  });
});
