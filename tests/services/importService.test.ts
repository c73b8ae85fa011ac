import { randomUUID } from 'node:crypto';
import { getFood } from '@/domain/foods/catalog';
import { NO_CHOICES } from '@/domain/imports/importedLogs';
import type { ImportPreview } from '@/domain/imports/importPreview';
import { EMPTY_REACTION_DRAFT } from '@/domain/reactions/reactionDraft';
import type { Reaction } from '@/lib/types';
import { loadCatalog } from '@/services/catalogService';
import { commitImport } from '@/services/importService';
import { listPastImports } from '@/services/importUndoService';
import { deleteLogs } from '@/services/mealService';
import type { Session } from '@/services/session';
import { acceptConfirmation, declineConfirmation } from '@tests/support/confirmations';
import { getCustomFood, loadPausedAllergenIds } from '@tests/support/dishes';
import { BABY_ID, buildBaby, NOW } from '@tests/support/factories';
import {
  buildLargeExport,
  IMPORT_TIME,
  importCsv,
  previewCsv,
  readImportFixture,
  undoLatestImport,
} from '@tests/support/imports';
import { editLogs, listLogs } from '@tests/support/mealEdits';
import { buildNewPhoto } from '@tests/support/photos';
import { createStarterSession } from '@tests/support/starterSession';
import { listStoredRecords } from '@tests/support/storedRecords';
import { setTimeZone } from '@tests/support/timeZone';

const HUCKLEBERRY = readImportFixture('huckleberry');
const HEADER = 'Date;Food;Reaction;Note';
const TWIN = buildBaby({ id: randomUUID(), name: 'Noé' });

let session: Session;

beforeEach(async () => {
  session = await createStarterSession({ babies: [buildBaby(), TWIN] });
});

async function listFoodLogs(foodId: string) {
  return (await listLogs(session)).filter((log) => log.foodId === foodId);
}

function chooseSeverity(severity: Reaction) {
  return ({ meals }: ImportPreview) => ({
    severitiesByMealKey: Object.fromEntries(meals.map(({ key }) => [key, severity])),
  });
}

async function chooseAvocado() {
  const avocado = getFood(await loadCatalog(session), 'avocado');
  return () => ({ matchesByFoodId: { 'custom:avacado': avocado } });
}

describe('an import', () => {
  it('writes nothing for a preview', async () => {
    await previewCsv(session, HUCKLEBERRY);

    expect(await listLogs(session)).toEqual([]);
    expect(await listStoredRecords(session, 'customFoods')).toEqual([]);
  });

  it('is refused until the library is on the phone', async () => {
    const emptySession = await createStarterSession({ isContentMissing: true });

    await expect(previewCsv(emptySession, HUCKLEBERRY)).rejects.toThrow('food guide');
  });

  it('pauses the allergens of a reaction left unanswered', async () => {
    await importCsv(session, HUCKLEBERRY);

    expect(await loadPausedAllergenIds(session)).toEqual(['peanut', 'wheat']);
  });

  it.each([
    ['mild', { reaction: 'mild', reactionNote: 'made a face', note: null }],
    ['none', { reaction: 'none', reactionNote: null, note: 'made a face' }],
  ] as const)('applies the answer %s, also after a repeat', async (severity, expected) => {
    const csv = `${HEADER}\n2026-12-01;egg;made a face;`;

    await importCsv(session, csv, { getChoices: chooseSeverity(severity) });
    await importCsv(session, csv);

    expect(await listLogs(session)).toMatchObject([expected]);
  });

  it('gives an unmatched name the allergens that it suggests, past the limit of a name too', async () => {
    const longName = `${'very '.repeat(12)}nice sesame thing`;

    await importCsv(session, `${HEADER}\n2026-12-01;peanut butter toast, ${longName};hives;`);

    expect(await loadPausedAllergenIds(session)).toEqual(['peanut', 'wheat', 'sesame']);
    expect(await listLogs(session)).toMatchObject([{ note: null }, { note: longName }]);
  });

  it('stores no food for a name that the parent matched', async () => {
    await importCsv(session, HUCKLEBERRY, { getChoices: await chooseAvocado() });

    expect(await listFoodLogs('avocado')).toHaveLength(1);
    expect(await listStoredRecords(session, 'customFoods')).toMatchObject([
      { name: "Nonna's cheese risotto" },
    ]);
  });

  it('takes each Nara time in its own zone, and rules out the foods without a reaction', async () => {
    await importCsv(session, readImportFixture('nara'));

    expect(await listLogs(session)).toMatchObject([
      {
        foodId: 'mango',
        eatenAt: '2026-12-07T05:10:00.000Z',
        utcOffsetMinutes: -480,
        isRuledOut: true,
      },
      { foodId: 'tahini', isRuledOut: false },
      { foodId: 'pear', eatenAt: '2026-10-24T05:05:00.000Z', utcOffsetMinutes: 120 },
    ]);
  });

  it('reports a row from before the birth', async () => {
    const { omittedRows } = await previewCsv(
      session,
      `${HEADER}\n2026-05-24;egg;;\n2026-05-25;egg;;`,
    );

    expect(omittedRows).toMatchObject([{ rowNumber: 2, cause: 'beforeBirth' }]);
  });

  it('keeps the reaction and both notes of a food that a row lists twice', async () => {
    await importCsv(
      session,
      `Type,Start Date/time,[Solid Feed] Food
Solid Feed,2026-12-01 08:00,"Egg: note=Boiled\nEgg: allergy=true; note=Omelet"`,
    );

    expect(await listLogs(session)).toMatchObject([
      { reaction: 'moderate', note: 'Boiled\nOmelet' },
    ]);
  });

  it('reports progress, and notifies screens once', async () => {
    const preview = await previewCsv(session, buildLargeExport(500));
    const onProgress = jest.fn();
    const onChange = jest.fn();
    session.changes.subscribe(onChange);

    await commitImport(session, { preview, choices: NO_CHOICES }, onProgress, IMPORT_TIME);

    expect(onProgress.mock.calls.flat()).toEqual([0, 0.5]);
    expect(onChange.mock.calls.filter(([scope]) => scope === 'household')).toHaveLength(1);
  });

  it('has its reactions when it is interrupted, and a repeat completes it', async () => {
    const csv = buildLargeExport(300);
    const preview = await previewCsv(session, csv);
    const failAfterFirstChunk = (fraction: number) => {
      if (fraction > 0) throw new Error('Killed');
    };

    await expect(
      commitImport(session, { preview, choices: NO_CHOICES }, failAfterFirstChunk, IMPORT_TIME),
    ).rejects.toThrow('Killed');
    expect(await loadPausedAllergenIds(session)).toEqual(['egg', 'wheat']);

    await importCsv(session, csv);
    expect(await listLogs(session)).toHaveLength(420);
  });
});

describe('a repeat', () => {
  it('derives the key that stored imports have', async () => {
    await importCsv(session, `${HEADER}\n2026-12-01;2 tsp Pear;;`);

    expect(await listLogs(session)).toMatchObject([
      { importMetadata: { keys: ['01c8c480-b278-8d2e-89a2-f69b364c2fe9'] } },
    ]);
  });

  it('adds nothing in another time zone, with a name matched differently', async () => {
    const csv = `${HEADER}\n2026-12-01 23:30;avocado, avacado;;Messy`;
    setTimeZone('America/New_York');
    await importCsv(session, csv, { getChoices: await chooseAvocado() });

    setTimeZone('Asia/Tokyo');

    expect(await previewCsv(session, csv)).toMatchObject({ logCount: 0, duplicateCount: 2 });
  });

  it.each(['oldest', 'newest'])(
    'adds only the second egg of a day from a longer file, %s first',
    async (order) => {
      const lines = [
        '2026-11-30;pear;;',
        '2026-12-01;egg;;Breakfast',
        '2026-12-01;egg;hives;Dinner',
      ];
      const formatCsv = (rows: string[]) =>
        [HEADER, ...(order === 'oldest' ? rows : rows.reverse())].join('\n');
      await importCsv(session, formatCsv(lines.slice(0, 2)));

      expect(await importCsv(session, formatCsv(lines))).toBe(1);
      expect(
        (await listFoodLogs('egg')).map((log) => `${log.note} ${log.reaction}`).sort(),
      ).toEqual(['Breakfast none', 'Dinner moderate']);
    },
  );

  it('adds a reaction that an old row has gained, and keeps the parent’s edit', async () => {
    await importCsv(session, `${HEADER}\n2026-12-01;egg;;`);
    await editLogs(session, await listLogs(session), { note: 'Omelet' });

    await importCsv(session, `${HEADER}\n2026-12-01;egg;hives;`);

    expect(await listLogs(session)).toMatchObject([
      { reaction: 'moderate', reactionNote: 'hives', note: 'Omelet' },
    ]);
  });

  it('leaves edited, deleted and moved logs alone', async () => {
    await importCsv(session, HUCKLEBERRY);
    await editLogs(session, await listFoodLogs('bread'), EMPTY_REACTION_DRAFT);
    await editLogs(session, await listFoodLogs('parsnip'), { babyIds: [TWIN.id] });
    await deleteLogs(
      session,
      (await listFoodLogs('banana')).map(({ id }) => id),
      acceptConfirmation,
      NOW,
    );

    expect(await previewCsv(session, HUCKLEBERRY)).toMatchObject({
      logCount: 0,
      duplicateCount: 7,
    });
  });

  it('writes nothing if the logs arrived after its preview', async () => {
    const preview = await previewCsv(session, HUCKLEBERRY);
    await importCsv(session, HUCKLEBERRY);

    const result = await commitImport(session, { preview, choices: NO_CHOICES }, () => {}, NOW);

    expect(result.logCount).toBe(0);
  });

  it('gives a twin logs of her own', async () => {
    await importCsv(session, HUCKLEBERRY);

    expect(await importCsv(session, HUCKLEBERRY, { babyId: TWIN.id })).toBe(7);
    expect(await listLogs(session)).toHaveLength(7);
  });
});

describe('an undo', () => {
  beforeEach(() => importCsv(session, HUCKLEBERRY));

  it('removes the logs and new foods of one import only', async () => {
    await importCsv(session, `${HEADER}\n2026-12-01;Papa’s goulash;;`, { now: NOW });

    await undoLatestImport(session);

    expect(await listPastImports(session, BABY_ID)).toMatchObject([
      { source: 'huckleberry', logCount: 7 },
    ]);
    expect(await getCustomFood(session, 'custom:papas goulash')).toMatchObject({
      status: 'deleted',
    });
  });

  it('removes nothing if the parent keeps a pause', async () => {
    expect(await undoLatestImport(session, declineConfirmation)).toBe(false);
    expect(await listLogs(session)).toHaveLength(7);
  });

  it('spares an edited log with its food, and a reaction with a photo', async () => {
    await editLogs(session, await listFoodLogs('custom:avacado'), { note: 'Ripe' });
    await editLogs(session, await listFoodLogs('bread'), { addedPhotos: [buildNewPhoto()] });

    await undoLatestImport(session, declineConfirmation);

    expect((await listLogs(session)).map((log) => log.foodId)).toEqual([
      'custom:avacado',
      'bread',
      'peanut-butter',
    ]);
    expect(await getCustomFood(session, 'custom:avacado')).toMatchObject({ status: 'active' });
  });

  it('lets the file be imported again', async () => {
    await undoLatestImport(session);

    expect(await importCsv(session, HUCKLEBERRY, { now: NOW })).toBe(7);
    expect(await loadPausedAllergenIds(session)).toEqual(['peanut', 'wheat']);
    expect(await getCustomFood(session, 'custom:avacado')).toMatchObject({ status: 'active' });
  });
});
