import { listRecipesWithFood, loadIllustrationColors } from '../../../content/queries.js';
import { textureSchema } from '../../../content/vocabulary.js';
import { Picture } from '../../components/Picture.js';
import type { Field, FormSection } from '../../forms/fields.js';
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
  DIET_FIELD,
  MIN_AGE_FIELD,
  REVIEWER_ROLE_FIELD,
} from './sharedFields.js';

const SERVING_FIELD: Field = {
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
  },
};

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
    minAgeMonths: { ...MIN_AGE_FIELD, hint: 'Over 36 marks a food to avoid at every stage.' },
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

const SERVING_SECTION: FormSection = {
  title: 'How to serve',
  description: 'Give at least one way for each stage from the minimum age, one per texture.',
  fields: {
    servingByStage: {
      kind: 'group',
      label: 'Servings',
      fields: createFieldsByStage((label) => ({
        kind: 'list',
        label,
        row: SERVING_FIELD,
        maxRowCount: textureSchema.options.length,
      })),
    },
  },
};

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
  loadSections: async ({ client }) => [
    BASICS_SECTION,
    SAFETY_SECTION,
    createPicturesSection(await loadIllustrationColors(client)),
    SERVING_SECTION,
    { title: 'Review', fields: { reviewerRole: REVIEWER_ROLE_FIELD } },
  ],
  async renderPreview(values, { client, stored }) {
    const recipes = stored ? await listRecipesWithFood(client, stored.data.id) : [];
    return <FoodPreview values={values} recipeCount={recipes.length} />;
  },
};
