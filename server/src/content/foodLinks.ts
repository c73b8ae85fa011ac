import type { Queryable } from '../db/pool.js';
import { listIssues, type FieldIssue } from './publishingRules.js';
import { listItems } from './queries.js';
import type { FoodInput } from './schemas.js';
import { STAGES } from './vocabulary.js';

interface FoodLink {
  path: string;
  foodId: string;
  isSource: boolean;
}

function listFoodLinks(food: FoodInput): FoodLink[] {
  const sourceLinks = food.sourceFoodIds.map((foodId, index) => ({
    path: `sourceFoodIds.${index}`,
    foodId,
    isSource: true,
  }));
  const servingLinks = STAGES.flatMap((stage) =>
    food.servingByStage[stage].flatMap(({ foodIds }, servingIndex) =>
      foodIds.map((foodId, index) => ({
        path: `servingByStage.${stage}.${servingIndex}.foodIds.${index}`,
        foodId,
        isSource: false,
      })),
    ),
  );
  return [...sourceLinks, ...servingLinks];
}

function checkLink(food: FoodInput, link: FoodLink, target: FoodInput | undefined): string | null {
  if (!target || target.id === food.id) return 'Choose another food from the list.';
  if (!link.isSource || target.allergenIds.every((id) => food.allergenIds.includes(id)))
    return null;
  return `${target.name} has an allergen that isn’t ticked for this food. Tick it under Safety.`;
}

/** Checks the foods that `food` is made from, and those that its servings name. */
export async function findFoodLinkIssues(
  client: Queryable,
  food: FoodInput,
): Promise<FieldIssue[]> {
  const links = listFoodLinks(food);
  const targetIds = links.map((link) => link.foodId);
  const targets = await listItems(client, 'foods', targetIds);
  return links.flatMap((link) => {
    const target = targets.find(({ data }) => data.id === link.foodId);
    return listIssues(link.path, checkLink(food, link, target?.data));
  });
}
