import { getFood } from '@/domain/foods/catalog';
import { getFoodStatus } from '@/domain/foods/foodStatus';
import { updateAllFoods } from '@/domain/logging/foodValues';
import { readFoodValues, serializeFoodValues } from '@/domain/logging/recordedValues';
import type { FoodLog } from '@/lib/types';
import { renderDoctorReport } from '@/reports/doctorReport';
import { loadFeedingProfile } from '@/services/feedingProfileService';
import { getDaycareSheet, getDoctorReport } from '@/services/reportService';
import { createDateFormatter } from '@/utils/formatDate';
import { formatLogSummary } from '@/utils/formatText';
import { BABY_ID, buildFoodLog, TODAY } from '@tests/support/factories';
import { editLogs, listLogs, type MealEdit } from '@tests/support/mealEdits';
import { createSeededSession } from '@tests/support/seededSession';

const LOG = buildFoodLog({
  eatenAt: '2027-01-08T00:00:00.000Z',
  ...serializeFoodValues({ form: null, amount: null, liking: null }, false),
});

async function loadStatus(foodLogs: FoodLog[]) {
  const profile = await loadFeedingProfile(await createSeededSession({ foodLogs }), BABY_ID, TODAY);
  return getFoodStatus(profile, getFood(profile.catalog, LOG.foodId));
}

async function listFieldsAfterEdit(edit: MealEdit) {
  const session = await createSeededSession({ foodLogs: [LOG] });
  await editLogs(session, [LOG], edit);
  return (await listLogs(session)).map((log) => log.unrecordedFields);
}

it('puts a food in neither Liked nor To Retry', async () => {
  expect(await loadStatus([LOG])).toMatchObject({
    isTried: true,
    isLiked: false,
    isToRetry: false,
    latestLiking: null,
  });
});

it('keeps the latest liking that was recorded', async () => {
  const lovedLog = buildFoodLog({ liking: 'loved', eatenAt: '2027-01-05T12:00:00.000Z' });

  expect(await loadStatus([lovedLog, LOG])).toMatchObject({ isLiked: true, isToRetry: false });
});

it('names the missing values in a summary', () => {
  expect(formatLogSummary({ ...readFoodValues(LOG), liking: 'loved' })).toBe(
    'Loved · Texture and amount not recorded',
  );
});

it('prints no placeholder in the reports', async () => {
  const session = await createSeededSession({
    foodLogs: [{ ...LOG, reaction: 'mild', reactionOnsetAt: '2027-01-08T14:00:00.000Z' }],
  });
  const formatter = createDateFormatter({ languageTag: 'en-US', uses24HourClock: true }, TODAY);

  const html = renderDoctorReport(await getDoctorReport(session, BABY_ID, TODAY), formatter);

  expect(html).toContain('Jan 8, 2027, time not recorded');
  expect(html).toContain('Amount: not recorded');
  expect(html).not.toContain('after the meal');
  expect((await getDaycareSheet(session, BABY_ID, TODAY)).textures).toEqual([]);
});

describe('an edit', () => {
  it('records a liking that equals its placeholder, and nothing else', async () => {
    const fields = await listFieldsAfterEdit((draft) =>
      updateAllFoods(draft, { liking: 'neutral' }),
    );

    expect(fields).toEqual([['form', 'amount', 'time']]);
  });

  it.each([
    ['2027-01-08T09:30:00.000Z', ['form', 'amount', 'liking']],
    ['2027-01-07T00:00:00.000Z', ['form', 'amount', 'liking', 'time']],
  ])('that moves the meal to %s leaves %j unrecorded', async (eatenAt, expectedFields) => {
    const fields = await listFieldsAfterEdit({ time: { eatenAt, utcOffsetMinutes: 0 } });

    expect(fields).toEqual([expectedFields]);
  });

  it('gives an added food no time or texture either', async () => {
    const [, addedFields] = await listFieldsAfterEdit({ foodIds: ['banana', 'pear'] });

    expect(addedFields).toEqual(['form', 'time']);
  });
});
