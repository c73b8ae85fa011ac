import type { FoodSummary } from '@/domain/foods/catalog';
import { isMeatOrSeafood } from '@/domain/foods/diets';
import type { FeedingProfile } from '@/domain/foods/feedingProfile';
import { formatFoodName } from '@/domain/foods/verdictText';
import type { Food, Serving } from '@/lib/types';
import { sortByKeys } from '@/utils/collections';
import { formatList } from '@/utils/formatText';
import { capitalizeText } from '@/utils/text';
import { isGround } from './composition';
import type { MealContent } from './plannedMeals';
import { fitsTexture, isFoodPlannable, listFittingServings } from './suitability';

export type TitleSource = {
  meal: MealContent;
  /** Has the baby's age on the meal's date. */
  profile: FeedingProfile;
  foodsById: Map<string, Food>;
};

const SHAPE_NAMES = new Map<Serving['cut'], string>([
  ['strip', 'strips'],
  ['log', 'fingers'],
  ['bar', 'fingers'],
]);

const SERVED_NAMES: Record<string, string> = {
  apple: 'steamed apple',
  blueberry: 'crushed blueberries',
  carrot: 'steamed carrot',
  oats: 'oatmeal',
};

/** The first predicate that a food meets selects the food that starts a plate's title. */
const LEAD_PREDICATES: ((food: FoodSummary) => boolean)[] = [
  (food) => food.group === 'protein' && (food.needsCooking || isMeatOrSeafood(food)),
  ({ group }) => group === 'grain',
  ({ group }) => group === 'protein' || group === 'dairy',
];

export function isBaseFood({ isTopping, isSeasoning }: FoodSummary): boolean {
  return !isTopping && !isSeasoning;
}

/** Returns "Pasta with chickpeas and tomato" or, for an allergen step, "Potato with a taste of cod". */
export function formatPlateTitle(source: TitleSource, foods: FoodSummary[]): string {
  const { allergenStep, sideFoodIds } = source.meal;
  const stepFood = foods.find(({ id }) => id === allergenStep?.foodId);
  const leadFoods = stepFood
    ? foods.filter((food) => food !== stepFood)
    : listLeadFoods(foods.filter(({ id }) => !sideFoodIds.includes(id)));
  const otherFoods = foods.filter((food) => !leadFoods.includes(food));
  const parts = [
    formatServedNames(source, leadFoods),
    `${stepFood ? 'a taste of ' : ''}${formatServedNames(source, otherFoods)}`,
  ];
  return capitalizeText(parts.filter(Boolean).join(' with '));
}

export function formatDishTitle(
  source: TitleSource,
  dishTitle: string,
  sides: FoodSummary[],
): string {
  if (sides.length === 0) return dishTitle;
  const names = formatServedNames(source, sides);
  if (!dishTitle.includes(' with ')) return `${dishTitle} with ${names}`;
  return sides.some(isBaseFood)
    ? `${dishTitle}, and ${names} on the side`
    : `${dishTitle}, and ${names} on top`;
}

/** A bare "almond", "apple" or "carrot" would suggest a choking hazard. */
export function formatServedName(source: TitleSource, food: FoodSummary): string {
  const { id, group, flavor, needsCooking, mealTypes } = food;
  if (id === 'bread' && fitsTexture(source.profile, 'finger')) return 'toast';
  const name = formatFoodName(food).replace(/berry$/, 'berries');
  if (isGround(food)) return `ground ${name}`;
  const shapeName = findShapeName(source, food);
  if (shapeName) return `${name.replace(/s$/, '')} ${shapeName}`;
  const isOftenRaw =
    (group === 'fruit' && flavor === 'sweet') ||
    (group === 'vegetable' && flavor === 'savory' && mealTypes.includes('snack'));
  return SERVED_NAMES[id] ?? (needsCooking && isOftenRaw ? `cooked ${name}` : name);
}

/** Returns the shape of a protein for a baby who has only finger food: "lentil fingers". */
function findShapeName(
  { meal, profile, foodsById }: TitleSource,
  { id }: FoodSummary,
): string | undefined {
  const food = foodsById.get(id);
  if (food?.group !== 'protein' || food.isTopping || id === meal.allergenStep?.foodId) return;
  if (fitsTexture(profile, 'mixed')) return;
  const [serving] = listFittingServings(profile, food, (foodId) =>
    isFoodPlannable(profile, foodId),
  );
  return serving && SHAPE_NAMES.get(serving.cut);
}

/** Fruits and vegetables that have no other food start the title together. */
function listLeadFoods(foods: FoodSummary[]): FoodSummary[] {
  const baseFoods = foods.filter(isBaseFood);
  const [leadFood] = LEAD_PREDICATES.flatMap((predicate) => baseFoods.filter(predicate));
  return leadFood ? [leadFood] : baseFoods;
}

function formatServedNames(source: TitleSource, foods: FoodSummary[]): string {
  const sortedFoods = sortByKeys(foods, (food) => [Number(!isBaseFood(food))]);
  return formatList(sortedFoods.map((food) => formatServedName(source, food)));
}
