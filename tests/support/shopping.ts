import { createRecipeContent } from '@/domain/planning/dishContent';
import type { ShoppingLine } from '@/domain/shopping/lines';
import { formatLineAmount } from '@/domain/shopping/lineText';
import type { PlannedMeal, Recipe } from '@/lib/types';
import type { Session } from '@/services/session';
import { loadHouseholdList, setLineChecked } from '@/services/shoppingService';
import { addCalendarDays } from '@/utils/dates';
import { buildRecipe, NOW, TODAY } from '@tests/support/factories';
import { getOnlyItem } from '@tests/support/getOnlyItem';
import { buildPlannedMeal } from '@tests/support/planRecords';

export type IngredientRow = [qty: number, unit: string, name: string, foodId: string | null];

export function buildRecipeWith(
  title: string,
  rows: IngredientRow[],
  overrides: Partial<Recipe> = {},
) {
  return buildRecipe({
    id: title.toLowerCase(),
    title,
    ingredients: rows.map(([qty, unit, name, foodId]) => ({
      qty,
      unit,
      name,
      foodId,
      gramsPerCup: null,
    })),
    foodIds: [...new Set(rows.flatMap(([, , , foodId]) => foodId ?? []))],
    featuredFoodIds: [],
    ...overrides,
  });
}

/** Returns a dinner that is cooked `dayOffset` days after TODAY. */
export function planRecipe(
  recipe: Recipe,
  dayOffset: number,
  overrides: Partial<PlannedMeal> = {},
) {
  const date = addCalendarDays(TODAY, dayOffset);
  const content = createRecipeContent(recipe, [], date);
  return buildPlannedMeal({ ...content, date, slot: 'dinner', isChosen: true, ...overrides });
}

/** Returns "Onions, 3", with "✓ " before a ticked line. */
function formatLine(line: ShoppingLine): string {
  const amount = line.type === 'planned' ? formatLineAmount(line, 'metric') : '';
  return `${line.isChecked ? '✓ ' : ''}${line.name}${amount && `, ${amount}`}`;
}

export async function listLineTexts(session: Session, now = NOW) {
  return (await loadHouseholdList(session, now)).lines.map(formatLine);
}

export async function findLine(session: Session, name: string, now = NOW) {
  const { lines } = await loadHouseholdList(session, now);
  return getOnlyItem(lines.filter((line) => line.name === name));
}

export async function toggleLine(session: Session, name: string, now = NOW) {
  const line = await findLine(session, name, now);
  await setLineChecked(session, line, !line.isChecked, now);
}
