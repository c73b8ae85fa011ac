import { FOOD_GROUP_LABELS, formatAllergens } from '../../../content/labels.js';
import {
  countRecipesWithFood,
  listItems,
  loadIllustrationColors,
} from '../../../content/queries.js';
import { Picture } from '../../components/Picture.js';
import { DEFAULT_TINT } from '../../pictures.js';
import type { ContentDefinition } from '../definition.js';
import { FoodPreview } from '../previews/FoodPreview.js';
import { createFoodFields } from './foodFields.js';
import { createFilter, loadLinkTargets } from './sharedFields.js';

export const foodDefinition: ContentDefinition<'foods'> = {
  type: 'foods',
  label: 'Foods',
  noun: 'food',
  description: 'The catalog that parents log from and that recipes link to.',
  icon: 'nutrition',
  tone: 'green',
  emptyPictureId: 'avocado',
  filters: { category: createFilter('Food group', FOOD_GROUP_LABELS) },
  initialValues: {
    minAgeMonths: 6,
    flavor: 'savory',
    needsCooking: true,
    aisle: 'other',
    color: DEFAULT_TINT,
    servingColor: DEFAULT_TINT,
    reviewerRole: 'dietitian',
  },
  withdrawalWarning:
    'Parents will no longer find it in the catalog. Meals they already logged keep its name and allergens.',
  summarizeItem: ({ data }) => ({
    tile: <Picture id={data.illustrationId} color={data.color} />,
    details: [
      FOOD_GROUP_LABELS[data.group],
      `From ${data.minAgeMonths} months`,
      formatAllergens(data.allergenIds),
    ],
  }),
  async loadFields({ client, stored }) {
    const targets = await loadLinkTargets(client, 'foods', 'food');
    return createFoodFields(targets, await loadIllustrationColors(client), stored?.id);
  },
  async renderPreview(food, { client, stored }) {
    const recipeCount = stored ? await countRecipesWithFood(client, stored.id) : 0;
    const sourceFoods = await listItems(client, 'foods', food.sourceFoodIds);
    return (
      <FoodPreview
        foodId={stored?.id ?? ''}
        food={food}
        sourceFoods={sourceFoods}
        recipeCount={recipeCount}
      />
    );
  },
};
