import { applyRecords } from '@/domain/planning/batchRepair';
import { setMeal } from '@/domain/planning/mealEdits';
import { checkPlan, type CheckedMeal } from '@/domain/planning/mealProblems';
import { listBabyMeals, type PlanContext } from '@/domain/planning/planContext';
import { planWeek } from '@/domain/planning/planWeek';
import { replaceMeals } from '@/domain/planning/replaceMeals';
import { listShortfalls } from '@/domain/planning/shortfalls';
import { listStorageNotes } from '@/domain/planning/storageNotes';
import { NOW, TODAY } from '@tests/support/factories';
import { loadStarterPlanContext } from '@tests/support/starterPlans';
import {
  listGaps,
  listHouseholdViolations,
  listOmissions,
  listThawDates,
  listViolations,
  type Week,
} from './oracle';
import { DATES, isPlanExpected, listFoods } from './oracleFacts';
import {
  buildScenarioRecords,
  generateScenarios,
  type BabyScenario,
  type Scenario,
} from './scenarios';

const BABIES_PER_SEED = 25;
const SEEDS = Array.from({ length: 20 }, (_, index) => index + 1);

function loadContext(scenario: Scenario): Promise<PlanContext> {
  return loadStarterPlanContext(buildScenarioRecords(scenario), scenario.isPremium);
}

function listBabyIds({ babies }: Scenario): string[] {
  return babies.map(({ baby }) => baby.id);
}

async function planScenario(scenario: Scenario, seed: number): Promise<PlanContext> {
  const context = await loadContext(scenario);
  return applyRecords(context, planWeek(context, listBabyIds(scenario), { seed, now: NOW }));
}

function getWeek(context: PlanContext, scenario: BabyScenario): Week {
  return {
    scenario,
    meals: listBabyMeals(context, scenario.baby.id),
    isPremium: context.isPremium,
  };
}

function listShortfallNames(context: PlanContext, babyId: string): string[] {
  return listShortfalls(context, babyId).flatMap((shortfall) => {
    if (shortfall.type === 'allergen') return `allergen ${shortfall.allergenId}`;
    if (shortfall.type === 'iron') return shortfall.dates.map((date) => `iron ${date}`);
    return shortfall.slots.map(({ date }) => `slot ${date}`);
  });
}

function listThawNoteDates(context: PlanContext, checkedMeals: CheckedMeal[], babyId: string) {
  const babyMeals = checkedMeals.filter(({ meal }) => meal.babyId === babyId);
  return DATES.filter((date) =>
    listStorageNotes(context, babyMeals, date).some(({ type }) => type === 'thaw'),
  );
}

/** Returns the baby with a reaction to one of its planned foods, unless it has one already. */
function addReaction(context: PlanContext, baby: BabyScenario, seed: number): BabyScenario {
  const foods = listFoods(getWeek(context, baby).meals).filter(
    (food) => food.sourceFoodIds.length === 0 && !food.isStapleDrink,
  );
  const foodId = foods[seed % foods.length]?.id;
  if (baby.reaction || baby.loggedIds.length === 0 || !foodId) return baby;
  return { ...baby, reaction: { foodId, severity: 'moderate' } };
}

describe.each(SEEDS)(`${BABIES_PER_SEED} babies of seed %i`, (seed) => {
  const scenarios = generateScenarios(seed, BABIES_PER_SEED);

  it('get weeks that follow the rules and name each unavoidable shortfall', async () => {
    for (const scenario of scenarios) {
      const context = await planScenario(scenario, seed);

      const checkedMeals = checkPlan(context);
      expect(checkedMeals.filter(({ problem }) => problem)).toEqual([]);
      expect(
        listHouseholdViolations(scenario.babies.map((baby) => getWeek(context, baby))),
      ).toEqual([]);
      for (const baby of scenario.babies) {
        const week = getWeek(context, baby);
        const gaps = isPlanExpected(baby) ? listGaps(week) : [];
        expect(week.meals.length > 0).toBe(isPlanExpected(baby));
        expect(listViolations(week)).toEqual([]);
        expect(isPlanExpected(baby) ? listOmissions(week) : []).toEqual([]);
        expect(listThawNoteDates(context, checkedMeals, baby.baby.id)).toEqual(listThawDates(week));
        expect(gaps.filter(({ isAvoidable }) => isAvoidable)).toEqual([]);
        expect(listShortfallNames(context, baby.baby.id).sort()).toEqual(
          gaps.map(({ name }) => name).sort(),
        );
      }
    }
  });

  it('keep to the limit on new foods after a parent removes a meal', async () => {
    for (const scenario of scenarios.slice(-4)) {
      const planned = await planScenario(scenario, seed);
      const target = {
        babyIds: listBabyIds(scenario),
        date: DATES[seed % 2] ?? TODAY,
        slot: 'lunch',
      } as const;

      const context = applyRecords(planned, setMeal(planned, target, null, { seed, now: NOW }));

      const violations = scenario.babies.flatMap((baby) => listViolations(getWeek(context, baby)));
      expect(violations.filter((text) => text.endsWith('has too many new foods'))).toEqual([]);
    }
  });

  it('get replacements that follow the rules after a reaction', async () => {
    for (const scenario of scenarios.slice(0, 4)) {
      const planned = await planScenario(scenario, seed);
      const babies = scenario.babies.map((baby) => addReaction(planned, baby, seed));
      const marked = applyRecords(await loadContext({ ...scenario, babies }), planned.meals);

      const records = replaceMeals(marked, listBabyIds(scenario), { seed, now: NOW });

      const context = applyRecords(marked, records);
      expect(babies.flatMap((baby) => listViolations(getWeek(context, baby)))).toEqual([]);
      expect(checkPlan(context).filter(({ problem }) => problem)).toEqual([]);
    }
  });
});

it('has an oracle that rejects weeks planned for other babies', async () => {
  const scenarios = generateScenarios(0, BABIES_PER_SEED);
  const violations: string[] = [];

  for (const [index, scenario] of scenarios.slice(1).entries()) {
    const context = await planScenario(scenario, 0);
    const otherBabies = scenarios[index]?.babies ?? [];
    const weeks = otherBabies.map((baby) => ({ ...getWeek(context, baby), isPremium: false }));
    violations.push(...weeks.flatMap(listViolations));
  }

  expect(violations.map((violation) => violation.split(': ')[1])).toEqual(
    expect.arrayContaining([
      'has a forbidden food',
      'is locked',
      'has a snack in place of a meal',
      'starts an allergen',
      'has the wrong texture',
      'is not the allergen in progress',
      'has too many new foods',
      'has too many cooking days',
    ]),
  );
});
