import { getPlanBaby } from '@/domain/planning/planContext';
import { buildPlanDay, checkWeek } from '@/domain/planning/weekView';
import { renderWeekSheet } from '@/reports/weekSheet';
import { loadPlanContext } from '@/services/planContextService';
import { createDateFormatter } from '@/utils/formatDate';
import { BABY_ID, NOW, TODAY } from '@tests/support/factories';
import { buildPlannedMeal } from '@tests/support/planRecords';
import { createSeededSession } from '@tests/support/seededSession';

const formatter = createDateFormatter({ languageTag: 'en-US', uses24HourClock: false }, TODAY);

async function renderChosenDay(lunchFoodIds: string[], dinnerFoodIds: string[]) {
  const plannedMeals = [
    buildPlannedMeal({ slot: 'lunch', foodIds: lunchFoodIds, isChosen: true }),
    buildPlannedMeal({ slot: 'dinner', foodIds: dinnerFoodIds, isChosen: true }),
  ];
  const context = await loadPlanContext(await createSeededSession({ plannedMeals }), NOW);
  const week = context && checkWeek(context, BABY_ID);
  if (!week) throw new Error('The session has no planned week');
  const { profile } = getPlanBaby(context, BABY_ID);
  return renderWeekSheet(profile, [buildPlanDay(context, week, TODAY)], formatter);
}

it('cautions once on a day with too many new foods', async () => {
  const markup = await renderChosenDay(['banana', 'pear'], ['oats']);

  expect(markup.match(/Several foods are new on this day/g)).toHaveLength(1);
});

it('has no caution on a day within the limit on new foods', async () => {
  expect(await renderChosenDay(['banana'], ['banana'])).not.toContain('Several foods are new');
});
