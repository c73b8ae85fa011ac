import { listRecipesWithFood, loadIllustrationColors } from '../../../content/queries.js';
import { textureSchema } from '../../../content/vocabulary.js';
import { Picture } from '../../components/Picture.js';
import type { Field, FormSection, Options } from '../../forms/fields.js';
import {
  ALLERGEN_LABELS,
  FOOD_GROUP_LABELS,
  formatAllergens,
  TEXTURE_LABELS,
} from '../../labels.js';
import { DEFAULT_TINT } from '../../pictures.js';
import type { ContentDefinition } from '../definition.js';
import { FoodPreview } from '../previews/FoodPreview.js';
import {
  createFieldsByStage,
  createFilter,
  createFoodLinksField,
  DIET_FIELD,
  loadItemOptions,
  MIN_AGE_FIELD,
  REVIEWER_ROLE_FIELD,
} from './sharedFields.js';

function createServingField(foodOptions: Options): Field {
  return {
    kind: 'group',
    label: 'Serving',
    fields: {
      texture: { kind: 'select', label: 'Texture', options: TEXTURE_LABELS, width: 'half' },
      cut: {
        kind: 'picture',
        label: 'Cut picture',
        pictureSet: 'cuts',
        colorPath: 'servingColor',
        width: 'half',
      },
      text: { kind: 'text', label: 'Instructions', lineCount: 2 },
      foodIds: createFoodLinksField('Other foods it names', 'Named food', foodOptions),
    },
  };
}

const BASICS_SECTION: FormSection = {
  title: 'Basics',
  fields: {
    name: { kind: 'text', label: 'Name', width: 'half' },
    group: { kind: 'select', label: 'Food group', options: FOOD_GROUP_LABELS, width: 'half' },
    aliases: {
      kind: 'lines',
      label: 'Other names',
      hint: 'One per line. Parents find the food by these too, as “courgette” finds zucchini.',
    },
    diet: DIET_FIELD,
    isIronRich: { kind: 'toggle', label: 'Rich in iron', width: 'half' },
    isSeasoning: { kind: 'toggle', label: 'Seasoning', hint: 'An oil, herb or spice.' },
  },
};

const SAFETY_SECTION: FormSection = {
  title: 'Safety',
  fields: {
    allergenIds: {
      kind: 'checkboxes',
      label: 'Allergens',
      hint: 'A correction also updates every recipe that uses this food.',
      options: ALLERGEN_LABELS,
    },
    isLowInAllergenProtein: {
      kind: 'toggle',
      label: 'Too little protein to introduce',
      hint: 'Like butter: it warns of its allergen, but never counts as a taste of it.',
      width: 'half',
    },
    isSpecies: {
      kind: 'toggle',
      label: 'One species',
      hint: 'Like cashew or cod: it gets its own first taste.',
      width: 'half',
    },
    minAgeMonths: { ...MIN_AGE_FIELD, hint: 'Over 36 marks a food to avoid at every stage.' },
    isStapleDrink: {
      kind: 'toggle',
      label: 'Never paused',
      hint: 'Only for a drink that a baby depends on, like formula.',
      width: 'half',
    },
    minAgeReason: {
      kind: 'text',
      label: 'Reason to wait',
      hint: 'Needed when the minimum age is over 6 months.',
      lineCount: 2,
      isNullable: true,
    },
    chokingNote: { kind: 'text', label: 'Choking note', lineCount: 2 },
    generalNote: {
      kind: 'text',
      label: 'General note',
      hint: 'Optional advice on labels, hygiene or nutrition.',
      lineCount: 2,
      isNullable: true,
    },
  },
};

function createSourcesSection(foodOptions: Options): FormSection {
  return {
    title: 'What it’s made from',
    description:
      'A baby who can’t have oats can’t have oat cereal, and a reaction to it pauses oats.',
    fields: { sourceFoodIds: createFoodLinksField('Made from', 'Source food', foodOptions) },
  };
}

function createPicturesSection(optionColors: Map<string, string>): FormSection {
  return {
    title: 'Pictures',
    fields: {
      illustrationId: {
        kind: 'picture',
        label: 'Illustration',
        pictureSet: 'pictures',
        colorPath: 'color',
        optionColors,
      },
      color: {
        kind: 'color',
        label: 'Illustration color',
        hint: 'Some illustrations keep their own colors.',
        width: 'half',
      },
      servingColor: {
        kind: 'color',
        label: 'Color when prepared',
        hint: 'Colors the cut pictures.',
        width: 'half',
      },
    },
  };
}

function createServingSection(foodOptions: Options): FormSection {
  return {
    title: 'How to serve',
    description:
      'Give at least one way for each stage from the minimum age, one per texture. Link the other foods that it names, so that it is hidden from a baby who can’t have them.',
    fields: {
      servingByStage: {
        kind: 'group',
        label: 'Servings',
        fields: createFieldsByStage((label) => ({
          kind: 'list',
          label,
          row: createServingField(foodOptions),
          maxRowCount: textureSchema.options.length,
        })),
      },
    },
  };
}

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
    color: DEFAULT_TINT,
    servingColor: DEFAULT_TINT,
    reviewerRole: 'dietitian',
  },
  archiveWarning:
    'Parents will no longer find it in the catalog. Meals they already logged keep its name and allergens.',
  summarizeItem: ({ data }) => ({
    tile: <Picture id={data.illustrationId} color={data.color} />,
    details: [
      FOOD_GROUP_LABELS[data.group],
      `From ${data.minAgeMonths} months`,
      formatAllergens(data.allergenIds),
    ],
  }),
  async loadSections({ client }) {
    const foodOptions = await loadItemOptions(client, 'foods');
    return [
      BASICS_SECTION,
      SAFETY_SECTION,
      createSourcesSection(foodOptions),
      createPicturesSection(await loadIllustrationColors(client)),
      createServingSection(foodOptions),
      { title: 'Review', fields: { reviewerRole: REVIEWER_ROLE_FIELD } },
    ];
  },
  async renderPreview(values, { client, stored }) {
    const recipes = stored ? await listRecipesWithFood(client, stored.data.id) : [];
    return <FoodPreview values={values} recipeCount={recipes.length} />;
  },
};
