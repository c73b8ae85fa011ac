import type { FoodLog } from '@/lib/types';
import { listReactions, listRecentMeals } from '@/services/reactionService';
import { BABY_ID, buildFoodLog, TODAY } from '@tests/support/factories';
import { createSeededSession } from '@tests/support/seededSession';

describe('listRecentMeals', () => {
  it('covers the 3 days before today, newest first', async () => {
    const session = await createSeededSession({
      foodLogs: ['05', '06', '08'].map((day) =>
        buildFoodLog({ eatenAt: `2027-01-${day}T12:00:00.000Z` }),
      ),
    });

    expect(await listRecentMeals(session, BABY_ID, TODAY)).toMatchObject([
      { date: '2027-01-08' },
      { date: '2027-01-06' },
    ]);
  });
});

describe('listReactions', () => {
  it('reads the differing logs of a meal as one reaction', async () => {
    const session = await createSeededSession({
      foodLogs: [
        buildFoodLog({
          mealId: 'meal',
          reaction: 'moderate',
          symptoms: ['localized_urticaria'],
          reactionOnsetAt: '2027-01-08T13:00:00.000Z',
          note: 'Lunch',
        }),
        buildFoodLog({
          mealId: 'meal',
          foodId: 'egg',
          reaction: 'moderate',
          symptoms: ['single_vomiting'],
          reactionOnsetAt: '2027-01-08T12:10:00.000Z',
          reactionNote: 'Sleepy',
        }),
      ],
    });

    expect(await listReactions(session, BABY_ID)).toMatchObject([
      {
        worstReaction: 'severe',
        symptoms: ['localized_urticaria', 'single_vomiting'],
        delayMinutes: 10,
        notes: ['Sleepy', 'Lunch'],
      },
    ]);
  });

  it.each<[Partial<FoodLog>, string[]]>([
    [{ foodId: 'egg', reaction: 'mild' }, ['Z91.0120']],
    [{ foodId: 'oats', reaction: 'mild' }, ['Z91.018']],
    [{ foodId: 'oats', symptoms: ['contact_erythema'] }, ['Z91.018']],
    [{ foodId: 'egg-noodles', reaction: 'mild' }, ['Z91.0120', 'Z91.018']],
    [
      { foodId: 'oats', reaction: 'severe', symptoms: ['repeated_vomiting'] },
      ['Z91.018', 'K52.21'],
    ],
  ])('links %j to %j', async (overrides, expected) => {
    const session = await createSeededSession({ foodLogs: [buildFoodLog(overrides)] });

    const [event] = await listReactions(session, BABY_ID);

    expect(event?.healthTopics.map((topic) => topic.conditionCode)).toEqual(expected);
  });
});
