import { selectShoppingRecords } from '@/db/shoppingQueries';
import { buildHouseholdList } from '@/domain/shopping/householdList';
import { selectPlanContext } from '@/services/planContextService';
import {
  addTypedItems,
  deleteTypedItems,
  renameTypedItem,
  setLineChecked,
} from '@/services/shoppingService';
import { buildPlannedMeal } from '@tests/support/planRecords';
import type { Action, ActionContext } from './actionContext';

const EMPTY_LIBRARY = {
  foodsById: new Map(),
  recipesById: new Map(),
  allergens: [],
  isPremium: false,
  favoriteRecipeIds: [],
};

/** Picks from the typed items and from the line of one planned banana, which every device has. */
async function pickLine({ session, now, pickTarget }: ActionContext) {
  const context = await selectPlanContext(session.database, EMPTY_LIBRARY, now);
  const meals = context.babies.map(({ profile }) =>
    buildPlannedMeal({ babyId: profile.baby.id, date: context.today }),
  );
  const records = await selectShoppingRecords(session.database);
  const matchers = { foodIndexes: [], labelIndex: null };
  return pickTarget(buildHouseholdList({ ...context, meals }, records, matchers).lines);
}

export const SHOPPING_ACTIONS = {
  async editTypedItem({ session, now, pickValue }) {
    const editItem = pickValue([
      () => addTypedItems(session, 'apples', now),
      () => addTypedItems(session, 'Apples, wipes', now),
      () => renameTypedItem(session, 'text:apples', 'wipes', now),
      () => deleteTypedItems(session, ['text:apples'], now),
    ]);
    await editItem();
  },
  async toggleShoppingLine(context) {
    const line = await pickLine(context);
    await setLineChecked(context.session, line, !line.isChecked, context.now);
  },
} satisfies Record<string, Action>;
