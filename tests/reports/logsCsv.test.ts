import { randomUUID } from 'node:crypto';
import { renderLogsCsv } from '@/reports/logsCsv';
import { listExportRows } from '@/services/reportService';
import { CAREGIVER } from '@tests/support/accountFixtures';
import { buildBaby, buildCustomFood, buildFoodLog } from '@tests/support/factories';
import { createSeededSession, type SessionSeed } from '@tests/support/seededSession';

async function exportCsv(seed: SessionSeed) {
  return renderLogsCsv(await listExportRows(await createSeededSession(seed)));
}

it('starts with a byte order mark and the header', async () => {
  expect(await exportCsv({})).toMatch(/^\uFEFF"Date","Time","Baby","Food",/);
});

it('writes a log with the date and time of its location', async () => {
  const log = buildFoodLog({
    foodId: 'egg-noodles',
    eatenAt: '2027-01-08T02:50:00.000Z',
    utcOffsetMinutes: -300,
    reaction: 'moderate',
    symptoms: ['eyelid_swelling'],
    reactionOnsetAt: '2027-01-08T03:15:00.000Z',
  });

  const [, line] = (await exportCsv({ foodLogs: [log] })).split('\r\n');

  expect(line).toBe(
    `"2027-01-07","21:50","Léa","Egg noodles","Grains","Egg, Wheat","Mashed","Some","Liked","Moderate","Puffy eyes","25","","","","","","","","","UTC-05:00","${log.id}","${log.mealId}","egg-noodles","","","",""`,
  );
});

it('writes the details of a reaction, its reporter and a ruled-out food', async () => {
  const suspectLog = buildFoodLog({
    mealId: 'meal',
    reaction: 'mild',
    reactionDurationMinutes: 30,
    treatments: ['skin_cleaning', 'doctor_call'],
    reactionNote: '=red',
    reportedByUserId: CAREGIVER.userId,
  });
  const ruledOutLog = buildFoodLog({ mealId: 'meal', foodId: 'pear', isRuledOut: true });

  const csv = await exportCsv({
    foodLogs: [suspectLog, ruledOutLog],
    members: [{ ...CAREGIVER, displayName: 'Sam' }],
  });

  expect(csv).toContain(`"30","Washed the skin / Called the doctor","'=red","Sam","",`);
  expect(csv).toMatch(/"Pear",.*,"Yes",/);
});

it.each([
  ['a, "b"\nc', '"a, ""b""\nc"'],
  ['好吃 لذيذ', '"好吃 لذيذ"'],
  ['=1+1', `"'=1+1"`],
  ['+33 6 12', `"'+33 6 12"`],
  ['-ish', `"'-ish"`],
  ['\t@SUM(A1)', `"'\t@SUM(A1)"`],
  ['1/2', `"'1/2"`],
])('keeps the note %j as text', async (note, expectedCell) => {
  expect(await exportCsv({ foodLogs: [buildFoodLog({ note })] })).toContain(`,${expectedCell},`);
});

it('keeps the names of a baby and a custom food as text', async () => {
  const csv = await exportCsv({
    baby: { name: '=A1' },
    customFoods: [buildCustomFood({ id: 'custom:=b2', name: '=B2' })],
    foodLogs: [buildFoodLog({ foodId: 'custom:=b2' })],
  });

  expect(csv).toContain(`"'=A1","'=B2"`);
});

it('includes the logs of every baby', async () => {
  const twin = buildBaby({ id: randomUUID(), name: 'Noé' });

  const csv = await exportCsv({
    babies: [buildBaby(), twin],
    foodLogs: [buildFoodLog(), buildFoodLog({ babyId: twin.id })],
  });

  expect(csv.match(/Léa|Noé/g)?.sort()).toEqual(['Léa', 'Noé']);
});
