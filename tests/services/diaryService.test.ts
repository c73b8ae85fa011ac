import type { DiaryWeek } from '@/domain/diary/diary';
import { getDiaryWeek } from '@/services/diaryService';
import { BABY_ID, buildFoodLog } from '@tests/support/factories';
import { createSeededSession, type SessionSeed } from '@tests/support/seededSession';

/** The week starts on the default log's date. */
async function loadWeek(seed: SessionSeed): Promise<DiaryWeek> {
  return getDiaryWeek(await createSeededSession(seed), BABY_ID, '2027-01-08');
}

describe('getDiaryWeek', () => {
  it('groups a day’s logs into meals, earliest first', async () => {
    const { days } = await loadWeek({
      foodLogs: [
        buildFoodLog({ mealId: 'lunch' }),
        buildFoodLog({ mealId: 'lunch', foodId: 'egg', reaction: 'mild' }),
        buildFoodLog({ mealId: 'breakfast', eatenAt: '2027-01-08T07:00:00.000Z' }),
      ],
    });

    expect(days[0]?.meals).toMatchObject([
      { mealId: 'breakfast' },
      {
        mealId: 'lunch',
        worstReaction: 'mild',
        entries: [{ food: { id: 'banana' } }, { food: { id: 'egg' } }],
      },
    ]);
  });

  it('assigns each log to the date where it was logged', async () => {
    const { days } = await loadWeek({
      foodLogs: [
        buildFoodLog({ eatenAt: '2027-01-07T10:00:00.000Z', utcOffsetMinutes: 840 }),
        buildFoodLog({ eatenAt: '2027-01-08T04:59:59.999Z', utcOffsetMinutes: -300 }),
        buildFoodLog({ eatenAt: '2027-01-15T04:59:59.999Z', utcOffsetMinutes: -300 }),
      ],
    });

    expect(days.map((day) => day.meals.length)).toEqual([1, 0, 0, 0, 0, 0, 1]);
  });

  it('counts different foods by group', async () => {
    const { variety } = await loadWeek({
      foodLogs: ['banana', 'banana', 'pear', 'oats'].map((foodId) => buildFoodLog({ foodId })),
    });

    expect(variety.map(({ group, foods }) => [group, foods.length])).toEqual([
      ['fruit', 2],
      ['vegetable', 0],
      ['grain', 1],
      ['protein', 0],
      ['dairy', 0],
    ]);
  });

  it.each([
    ['some', 1, ['egg', 'wheat']],
    ['none', 0, []],
  ] as const)(
    'summarizes iron and allergens for the amount %s',
    async (amount, ironRichDayCount, allergenIds) => {
      const week = await loadWeek({
        foodLogs: ['beef', 'egg-noodles'].map((foodId) => buildFoodLog({ foodId, amount })),
      });

      expect(week.ironRichDayCount).toBe(ironRichDayCount);
      expect(week.days[0]?.allergenIds).toEqual(allergenIds);
    },
  );

  it('marks a day with a food missing from the catalog', async () => {
    const { days } = await loadWeek({ foodLogs: [buildFoodLog({ foodId: 'satay' })] });

    expect(days[0]?.hasUnknownFood).toBe(true);
  });
});
