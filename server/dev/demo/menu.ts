import type { FoodLog } from '../../src/foodLogs/schemas.js';

/** Foods that alternate in one part of a meal, each with the index of its first day. */
export type Rotation = Record<string, number>;

interface DailyMeal {
  hours: number;
  rotations: Rotation[];
}

const FRUITS: Rotation = {
  banana: 8,
  pear: 12,
  apple: 17,
  peach: 26,
  mango: 40,
  blueberry: 52,
  plum: 61,
  raspberry: 74,
};
const BREAKFAST_STAPLES: Rotation = { oats: 9, 'peanut-butter': 22, yogurt: 34, bread: 46 };
const LUNCH_VEGETABLES: Rotation = {
  carrot: 0,
  'sweet-potato': 2,
  zucchini: 4,
  avocado: 6,
  'green-beans': 11,
  broccoli: 19,
  'butternut-squash': 30,
  peas: 43,
};
const PROTEINS: Rotation = { 'red-lentils': 5, egg: 14, chicken: 28, 'ground-beef': 55 };
const DINNER_STAPLES: Rotation = { potato: 58, pasta: 64, rice: 70, quinoa: 85 };
const DINNER_VEGETABLES: Rotation = { parsnip: 59, leek: 67, pumpkin: 77 };

export const DAILY_MEALS: DailyMeal[] = [
  { hours: 8, rotations: [FRUITS, BREAKFAST_STAPLES] },
  { hours: 12, rotations: [LUNCH_VEGETABLES, PROTEINS] },
  { hours: 18, rotations: [DINNER_STAPLES, DINNER_VEGETABLES] },
];

export const LOVED_FOOD_IDS = ['banana', 'mango', 'sweet-potato', 'avocado', 'yogurt', 'pasta'];

type Snack = Pick<FoodLog, 'foodId'> & Partial<FoodLog> & { dayIndex: number };

/** Single offers, which provide the refusals, the reactions and the allergen in progress. */
export const SNACKS: Snack[] = [
  { dayIndex: 32, foodId: 'spinach', liking: 'refused', amount: 'none' },
  { dayIndex: 50, foodId: 'cauliflower', liking: 'neutral' },
  { dayIndex: 57, foodId: 'spinach', liking: 'neutral', note: 'Two spoonfuls this time.' },
  { dayIndex: 63, foodId: 'watermelon', liking: 'loved', amount: 'lots' },
  {
    dayIndex: 69,
    foodId: 'strawberry',
    reaction: 'mild',
    symptoms: ['pruritic_rash'],
    note: 'Small rash on her neck, gone by bath time.',
  },
  {
    dayIndex: 76,
    foodId: 'beet',
    liking: 'refused',
    amount: 'none',
    note: 'Painted the tray with it.',
  },
  { dayIndex: 80, foodId: 'almond', form: 'puree' },
  {
    dayIndex: 83,
    foodId: 'cashew',
    form: 'puree',
    reaction: 'moderate',
    symptoms: ['localized_urticaria'],
    note: 'A few hives on her chest. Called the pediatrician and booked a visit.',
  },
  { dayIndex: 87, foodId: 'kiwi', liking: 'refused', amount: 'none' },
  { dayIndex: 89, foodId: 'asparagus', liking: 'neutral' },
  { dayIndex: 91, foodId: 'salmon', liking: 'loved', note: 'Picked up the flakes by herself!' },
];

export const FINGER_FOOD_IDS = [
  'banana',
  'mango',
  'bread',
  'broccoli',
  'carrot',
  'egg',
  'pasta',
  'watermelon',
  'asparagus',
  'salmon',
];
