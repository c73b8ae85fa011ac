import { listFoodIds, type RecipeOutline } from '../../../content/computedFields.js';
import { loadRecipeFoods } from '../../../content/recipeFoods.js';
import { RECIPE_LIST_LIMITS } from '../../../content/schemas.js';
import { stageSchema } from '../../../content/vocabulary.js';
import { Picture } from '../../components/Picture.js';
import type { Field, FormSection, FormValues, Options } from '../../forms/fields.js';
import { formatAllergens, STAGE_LABELS, TEXTURE_LABELS } from '../../labels.js';
import { DEFAULT_TINT } from '../../pictures.js';
import type { ContentDefinition } from '../definition.js';
import { RecipePreview } from '../previews/RecipePreview.js';
import {
  createFieldsByStage,
  loadItemOptions,
  PREMIUM_FIELD,
  REVIEWER_ROLE_FIELD,
  STAGE_AND_ACCESS_FILTERS,
  STAGE_FIELD,
} from './sharedFields.js';

const BASICS_SECTION: FormSection = {
  title: 'Basics',
  fields: {
    title: { kind: 'text', label: 'Title' },
    stage: { ...STAGE_FIELD, label: 'Earliest stage' },
    audience: {
      kind: 'radios',
      label: 'Made for',
      options: { baby: 'Baby', family: 'Whole family' },
      width: 'half',
    },
    baseServings: { kind: 'integer', label: 'Servings', width: 'half' },
    prepMinutes: { kind: 'integer', label: 'Total time in minutes', width: 'half' },
    textures: { kind: 'checkboxes', label: 'Textures', options: TEXTURE_LABELS },
  },
};

const SERVING_SECTION: FormSection = {
  title: 'Serving and storage',
  description: 'Write a note for the earliest stage and for each later one.',
  fields: {
    servingNoteByStage: {
      kind: 'group',
      label: 'Serving notes',
      fields: createFieldsByStage((label) => ({
        kind: 'text',
        label,
        lineCount: 2,
        isNullable: true,
      })),
    },
    storageNote: { kind: 'text', label: 'Storage note', lineCount: 2 },
    isFreezable: { kind: 'toggle', label: 'Freezes well' },
  },
};

function createMethodSection(foodOptions: Options): FormSection {
  const ingredient: Field = {
    kind: 'group',
    label: 'Ingredient',
    fields: {
      qty: { kind: 'quantity', label: 'Amount', width: 'sixth' },
      unit: { kind: 'text', label: 'Unit', width: 'sixth' },
      name: { kind: 'text', label: 'Name', width: 'third' },
      foodId: {
        kind: 'select',
        label: 'Linked food',
        options: foodOptions,
        emptyLabel: 'Not linked',
        width: 'third',
      },
    },
  };
  return {
    title: 'Method',
    description: 'Link every ingredient but water to a food. Allergens and age follow from those.',
    fields: {
      ingredients: {
        kind: 'list',
        label: 'Ingredients',
        hint: 'Amounts can be 0.5, 0,5, 1/2 or ½. Leave the unit empty for a count, as in 2 pears.',
        row: ingredient,
        maxRowCount: RECIPE_LIST_LIMITS.ingredients,
      },
      steps: {
        kind: 'list',
        label: 'Steps',
        row: { kind: 'text', label: 'Step', lineCount: 2 },
        maxRowCount: RECIPE_LIST_LIMITS.steps,
      },
    },
  };
}

function createPictureSection(foodOptions: Options): FormSection {
  return {
    title: 'Picture',
    fields: {
      dishShape: {
        kind: 'picture',
        label: 'Dish',
        pictureSet: 'dishes',
        colorPath: 'color',
        width: 'half',
      },
      color: { kind: 'color', label: 'Color of the food', width: 'half' },
      featuredFoodIds: {
        kind: 'list',
        label: 'Foods beside the dish',
        hint: 'If you choose none, the first two linked ingredients are pictured.',
        row: { kind: 'select', label: 'Pictured food', options: foodOptions },
        maxRowCount: RECIPE_LIST_LIMITS.featuredFoodIds,
      },
    },
  };
}

function listFilledValues(values: FormValues, pathPattern: RegExp): string[] {
  return [...values].flatMap(([path, text]) => (pathPattern.test(path) && text ? text : []));
}

/** Reads what the computed fields depend on from a form that may be incomplete. */
function readOutline(values: FormValues): RecipeOutline {
  const foodIds = listFilledValues(values, /^ingredients\.\d+\.foodId$/);
  return {
    stage: stageSchema.catch(1).parse(Number(values.get('stage'))),
    ingredients: foodIds.map((foodId) => ({ foodId })),
  };
}

function readFeaturedFoodIds(values: FormValues): string[] {
  const chosenIds = listFilledValues(values, /^featuredFoodIds\.\d+$/);
  if (chosenIds.length > 0) return chosenIds;
  return listFoodIds(readOutline(values)).slice(0, RECIPE_LIST_LIMITS.featuredFoodIds);
}

export const recipeDefinition: ContentDefinition<'recipes'> = {
  type: 'recipes',
  label: 'Recipes',
  noun: 'recipe',
  description: 'From first purées to family meals.',
  icon: 'restaurant',
  tone: 'coral',
  emptyPictureId: 'pot_of_food',
  filters: STAGE_AND_ACCESS_FILTERS,
  initialValues: {
    audience: 'baby',
    ingredients: [{}],
    steps: [''],
    dishShape: 'puree_bowl',
    color: DEFAULT_TINT,
    reviewerRole: 'dietitian',
  },
  archiveWarning: 'It will leave every phone, and parents’ favorites too.',
  summarizeItem: ({ data, computedFields }) => ({
    tile: <Picture set="dishes" id={data.dishShape} color={data.color} />,
    details: [
      STAGE_LABELS[data.stage],
      `${data.prepMinutes} min`,
      formatAllergens(computedFields?.allergenIds ?? []),
    ],
  }),
  async loadSections({ client }) {
    const foodOptions = await loadItemOptions(client, 'foods');
    return [
      BASICS_SECTION,
      createMethodSection(foodOptions),
      SERVING_SECTION,
      createPictureSection(foodOptions),
      {
        title: 'Review and access',
        fields: { reviewerRole: REVIEWER_ROLE_FIELD, premium: PREMIUM_FIELD },
      },
    ];
  },
  deriveFields: (values) => ({ featuredFoodIds: readFeaturedFoodIds(values) }),
  async renderPreview(values, { client }) {
    const recipe = { ...readOutline(values), featuredFoodIds: readFeaturedFoodIds(values) };
    const foods = await loadRecipeFoods(client, [recipe]);
    return <RecipePreview values={values} recipe={recipe} foodsById={foods.all} />;
  },
};
