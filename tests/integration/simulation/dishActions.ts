import { selectCustomFoods } from '@/db/recordQueries';
import { createCustomFoodDraft, type CustomFoodDraft } from '@/domain/foods/customFood';
import { createIngredient } from '@/domain/foods/dishIngredients';
import { listBabies } from '@/services/babyService';
import { saveCustomFood } from '@/services/catalogService';
import { setCustomFoodStatus, updateCustomFood } from '@/services/customFoodService';
import { openMealDraft, saveMeal } from '@/services/mealService';
import { toggleItem } from '@/utils/collections';
import { buildFood } from '@tests/support/factories';
import { confirmAlways, type Action, type ActionContext } from './actionContext';
import { getMealTime } from './mealActions';

const INGREDIENTS = [
  buildFood({ id: 'pear', name: 'Pear' }),
  buildFood({ id: 'egg', name: 'Egg', allergenIds: ['egg'] }),
].map(createIngredient);

function editCustomFood(
  getChanges: (
    draft: Required<CustomFoodDraft>,
    context: ActionContext,
  ) => Partial<CustomFoodDraft>,
): Action {
  return async (context) => {
    const [food] = await selectCustomFoods(context.session.database);
    if (!food) return;
    const draft = createCustomFoodDraft(food);
    const changes = getChanges(draft, context);
    await context.waitForInput();
    await updateCustomFood(
      context.session,
      food,
      { ...draft, ...changes },
      confirmAlways,
      context.now,
    );
  };
}

export const DISH_ACTIONS = {
  saveCustomFood: ({ session, now, pickValue }) =>
    saveCustomFood(
      session,
      {
        name: 'Injera',
        group: pickValue(['grain', 'other']),
        allergenIds: [pickValue(['wheat', 'soy', 'sesame'])],
      },
      now,
    ),
  renameCustomFood: editCustomFood((_, { text }) => ({ name: text })),
  toggleFoodAllergen: editCustomFood(({ allergenIds }, { pickValue }) => ({
    allergenIds: toggleItem(allergenIds, pickValue(['wheat', 'soy'])),
  })),
  toggleIngredient: editCustomFood(({ ingredients }, { pickValue }) => {
    const ingredient = pickValue(INGREDIENTS);
    const storedIngredient = ingredients.find(({ foodId }) => foodId === ingredient.foodId);
    return { ingredients: toggleItem(ingredients, storedIngredient ?? ingredient) };
  }),
  async toggleArchived({ session, now }) {
    const [food] = await selectCustomFoods(session.database);
    if (!food) return;
    await setCustomFoodStatus(
      session,
      food.id,
      food.status === 'active' ? 'archived' : 'active',
      now,
    );
  },
  async logCustomFood({ session, now, pickTarget }) {
    const [food] = await selectCustomFoods(session.database);
    if (!food) return;
    const { id: babyId } = pickTarget(await listBabies(session));
    const draft = await openMealDraft(
      session,
      { babyId, foodIds: [food.id], time: getMealTime(10) },
      now,
    );
    await saveMeal(session, draft, confirmAlways, now);
  },
} satisfies Record<string, Action>;
