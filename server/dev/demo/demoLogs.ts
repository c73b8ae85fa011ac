import { randomUUID } from 'node:crypto';
import type { FoodLog } from '../../src/foodLogs/schemas.js';
import { addMilliseconds, MINUTE_MS } from '../../src/time.js';
import { getDemoInstant, TODAY_INDEX } from './calendar.js';
import { DEMO_DISH_FOOD_IDS, DEMO_DISH_ID } from './demoDish.js';
import { DAILY_MEALS, FINGER_FOOD_IDS, LOVED_FOOD_IDS, SNACKS, type Rotation } from './menu.js';

const FIRST_MASHED_DAY_INDEX = 28;
const FIRST_FINGER_FOOD_DAY_INDEX = 45;
const REACTION_DELAY_MS = 20 * MINUTE_MS;

type Offer = Pick<FoodLog, 'foodId'> & Partial<FoodLog>;

interface Meal {
  dayIndex: number;
  eatenAt: Date;
  offers: Offer[];
}

function selectTexture(foodId: string, dayIndex: number): FoodLog['form'] {
  if (dayIndex >= FIRST_FINGER_FOOD_DAY_INDEX && FINGER_FOOD_IDS.includes(foodId)) return 'finger';
  return dayIndex >= FIRST_MASHED_DAY_INDEX ? 'mashed' : 'puree';
}

/** Selects a taste of the food that is new on this day, or else the next familiar food. */
function selectOffer(rotation: Rotation, dayIndex: number): Offer | undefined {
  const entries = Object.entries(rotation).map(([foodId, firstDayIndex]) => ({
    foodId,
    firstDayIndex,
  }));
  const newFood = entries.find((entry) => entry.firstDayIndex === dayIndex);
  if (newFood) return { foodId: newFood.foodId, liking: 'neutral' };

  const familiarFoods = entries.filter((entry) => entry.firstDayIndex < dayIndex);
  const foodId = familiarFoods[dayIndex % familiarFoods.length]?.foodId;
  if (!foodId) return undefined;
  if (LOVED_FOOD_IDS.includes(foodId)) return { foodId, liking: 'loved', amount: 'lots' };
  return { foodId, amount: 'some' };
}

function listDailyMeals(now: Date, dayIndex: number): Meal[] {
  return DAILY_MEALS.map(({ hours, rotations }) => {
    const minutes = ((dayIndex + hours) % 4) * 10;
    const offers = rotations.flatMap((rotation) => selectOffer(rotation, dayIndex) ?? []);
    return { dayIndex, eatenAt: getDemoInstant(now, dayIndex, hours, minutes), offers };
  });
}

function listSnacks(now: Date): Meal[] {
  return SNACKS.map(({ dayIndex, ...offer }) => ({
    dayIndex,
    eatenAt: getDemoInstant(now, dayIndex, 10, 15),
    offers: [offer],
  }));
}

function buildDishMeal(now: Date): Meal {
  const dayIndex = TODAY_INDEX - 1;
  return {
    dayIndex,
    eatenAt: getDemoInstant(now, dayIndex, 15, 30),
    offers: DEMO_DISH_FOOD_IDS.map((foodId) => ({
      foodId,
      dishId: DEMO_DISH_ID,
      form: 'mashed',
      amount: 'some',
    })),
  };
}

function buildMealLogs(babyId: string, { dayIndex, eatenAt, offers }: Meal): FoodLog[] {
  const mealId = randomUUID();
  const reactionOnsetAt = addMilliseconds(eatenAt, REACTION_DELAY_MS).toISOString();
  return offers.map((offer) => ({
    id: randomUUID(),
    babyId,
    mealId,
    eatenAt: eatenAt.toISOString(),
    utcOffsetMinutes: -eatenAt.getTimezoneOffset(),
    form: selectTexture(offer.foodId, dayIndex),
    amount: 'taste',
    liking: 'liked',
    reaction: 'none',
    symptoms: [],
    reactionOnsetAt: offer.reaction ? reactionOnsetAt : null,
    reactionDurationMinutes: null,
    treatments: [],
    reactionNote: null,
    isRuledOut: false,
    note: null,
    recipeId: null,
    dishId: null,
    unrecordedFields: [],
    importMetadata: null,
    reportedByUserId: null,
    createdByUserId: null,
    updatedAt: eatenAt.toISOString(),
    deleted: false,
    ...offer,
  }));
}

/** Builds the logs from the first solid food until `now`. */
export function buildDemoLogs(babyId: string, now: Date): FoodLog[] {
  const dayIndexes = Array.from({ length: TODAY_INDEX + 1 }, (_, dayIndex) => dayIndex);
  const dailyMeals = dayIndexes.flatMap((dayIndex) => listDailyMeals(now, dayIndex));
  return [...dailyMeals, ...listSnacks(now), buildDishMeal(now)]
    .filter((meal) => meal.eatenAt <= now)
    .flatMap((meal) => buildMealLogs(babyId, meal));
}
