import { addMinutes } from 'date-fns/addMinutes';
import { selectBabyLogs } from '@/db/foodLogQueries';
import { createReactionReport, type ReactionReport } from '@/domain/reactions/reactionReport';
import type { FoodLog } from '@/lib/types';
import {
  listMealReactions,
  listReactions,
  listRecentMeals,
  reportReaction,
} from '@/services/reactionService';
import type { Session } from '@/services/session';
import { BABY_ID, buildBaby, buildFoodLog, NOW, TODAY } from '@tests/support/factories';
import { createSeededSession } from '@tests/support/seededSession';

const eggLog = buildFoodLog({ mealId: 'meal', foodId: 'egg', note: 'Lunch' });
const oatsLog = buildFoodLog({ mealId: 'meal', foodId: 'oats' });
const twinLog = buildFoodLog({ mealId: 'meal', foodId: 'egg', babyId: 'twin' });

function createMealSession(): Promise<Session> {
  return createSeededSession({
    babies: [buildBaby(), buildBaby({ id: 'twin' })],
    foodLogs: [eggLog, oatsLog, twinLog],
  });
}

async function reportLatestMeal(
  session: Session,
  changes: Partial<ReactionReport>,
): Promise<string | null> {
  const [meal] = await listRecentMeals(session, BABY_ID, TODAY);
  if (!meal) throw new Error('The session has no recent meal');
  return reportReaction(session, { ...createReactionReport(meal, NOW), ...changes }, NOW);
}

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

describe('reportReaction', () => {
  it('pauses every food of the meal, for one baby only', async () => {
    const session = await createMealSession();

    expect(await reportLatestMeal(session, { symptoms: ['localized_urticaria'] })).toBe('moderate');
    expect(await listMealReactions(session, 'meal')).toMatchObject([
      {
        baby: { id: BABY_ID },
        pauses: { allergenIds: ['egg'], foods: [{ id: 'egg' }, { id: 'oats' }] },
      },
    ]);
  });

  it('records the delay, and a deselected food as the rest of the meal', async () => {
    const session = await createMealSession();

    await reportLatestMeal(session, {
      logIds: [eggLog.id],
      onsetAt: new Date('2027-01-08T13:30:00Z'),
    });

    expect(await listReactions(session, BABY_ID)).toMatchObject([
      { logIds: [eggLog.id], otherFoods: [{ id: 'oats' }], delayMinutes: 90 },
    ]);
  });

  it('combines a second report with the first, and keeps the first onset', async () => {
    const session = await createMealSession();
    await reportLatestMeal(session, {
      symptoms: ['localized_urticaria'],
      onsetAt: new Date('2027-01-08T12:10:00Z'),
    });

    expect(await reportLatestMeal(session, { symptoms: ['single_vomiting'] })).toBe('urgent');
    expect(await listReactions(session, BABY_ID)).toMatchObject([
      { symptoms: ['localized_urticaria', 'single_vomiting'], delayMinutes: 10 },
    ]);
  });

  it('accepts a meal that another device’s clock dated in the future', async () => {
    const eatenAt = addMinutes(NOW, 5).toISOString();
    const session = await createSeededSession({ foodLogs: [{ ...eggLog, eatenAt }] });

    expect(await reportLatestMeal(session, { symptoms: ['wheeze'] })).toBe('urgent');
  });

  it('appends its note once, however often it is saved', async () => {
    const session = await createMealSession();

    await reportLatestMeal(session, { note: 'Red cheeks' });
    await reportLatestMeal(session, { note: 'Red cheeks' });

    expect(await selectBabyLogs(session.database, BABY_ID)).toMatchObject([
      { note: 'Lunch\nRed cheeks' },
      { note: 'Red cheeks' },
    ]);
  });

  it.each<[keyof ReactionReport, Partial<ReactionReport>]>([
    ['logIds', { logIds: [] }],
    ['reaction', { reaction: 'none' }],
    ['onsetAt', { onsetAt: new Date('2027-01-08T11:00:00Z') }],
    ['onsetAt', { onsetAt: new Date('2027-01-11T12:00:00Z') }],
    ['note', { note: 'x'.repeat(500) }],
  ])('refuses an invalid %s (case %#)', async (field, changes) => {
    const session = await createMealSession();

    await expect(reportLatestMeal(session, changes)).rejects.toHaveProperty(['fieldErrors', field]);
    expect(await listReactions(session, BABY_ID)).toEqual([]);
  });
});

describe('listReactions', () => {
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
