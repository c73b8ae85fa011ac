import {
  AISLE_LABELS,
  ALLERGEN_LABELS,
  FLAVOR_LABELS,
  FOOD_GROUP_LABELS,
  TEXTURE_LABELS,
} from '../../../content/labels.js';
import type { FoodInput } from '../../../content/schemas.js';
import { textureSchema } from '../../../content/vocabulary.js';
import type { FormValues } from '../../forms/fields.js';
import { getText } from '../../forms/formValues.js';
import { findTargetId, type LinkTargets } from '../../forms/linkTargets.js';
import type { FieldFor } from '../../forms/schemaFields.js';
import type { ServingContext } from '../../pictures.js';
import type { ItemFields } from '../definition.js';
import {
  createFieldsByStage,
  createLinkListField,
  DIET_FIELD,
  MEAL_TYPES_FIELD,
  MIN_AGE_FIELD,
  REVIEWER_ROLE_FIELD,
} from './sharedFields.js';

type FoodFields = ItemFields['foods'];
type Serving = FoodInput['servingByStage'][1][number];

const BASIC_FIELDS = {
  name: { startsSection: { title: 'Basics' }, kind: 'text', label: 'Name', width: 'half' },
  group: { kind: 'select', label: 'Food group', options: FOOD_GROUP_LABELS, width: 'half' },
  aliases: {
    kind: 'lines',
    label: 'Other names',
    hint: 'One per line. Parents find the food by these too, as “courgette” finds zucchini.',
  },
  diet: DIET_FIELD,
  isIronRich: { kind: 'toggle', label: 'Rich in iron', width: 'half' },
  isSeasoning: {
    kind: 'toggle',
    label: 'Seasoning',
    hint: 'An oil, herb or spice.',
    width: 'half',
  },
  isCommon: {
    kind: 'toggle',
    label: 'Common food',
    hint: 'Most families know it, so lists and plans lead with it.',
    width: 'half',
  },
} satisfies Partial<FoodFields>;

const SAFETY_FIELDS = {
  allergenIds: {
    startsSection: { title: 'Safety' },
    kind: 'checkboxes',
    label: 'Allergens',
    hint: 'A correction also updates every recipe that uses this food, and sends it back to review.',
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
} satisfies Partial<FoodFields>;

const COLOR_FIELDS = {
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
} satisfies Partial<FoodFields>;

const PLANNING_FIELDS = {
  mealTypes: {
    ...MEAL_TYPES_FIELD,
    startsSection: { title: 'Planning' },
    hint: 'When a plan may offer it without a recipe. Choose none for flour, lemon or candy.',
  },
  flavor: {
    kind: 'radios',
    label: 'Flavor',
    hint: 'A plan pairs sweet with sweet and savory with savory. Neutral goes with both.',
    options: FLAVOR_LABELS,
  },
  isTopping: {
    kind: 'toggle',
    label: 'Topping',
    hint: 'A spread or sprinkle, served on another food.',
    width: 'half',
  },
  needsCooking: {
    kind: 'toggle',
    label: 'Needs cooking',
    hint: 'Off if peeling, mashing or cutting is enough.',
    width: 'half',
  },
} satisfies Partial<FoodFields>;

const SHOPPING_FIELDS = {
  aisle: {
    startsSection: { title: 'Shopping' },
    kind: 'select',
    label: 'Aisle',
    options: AISLE_LABELS,
    width: 'half',
  },
  shoppingName: {
    kind: 'text',
    label: 'Name on the list',
    hint: 'Only if it differs, like “Onions”.',
    isNullable: true,
    width: 'half',
  },
  portion: {
    kind: 'group',
    label: 'Portion',
    isNullable: true,
    fields: {
      qty: {
        kind: 'quantity',
        label: 'Amount to buy',
        hint: 'Optional. For one serving without a recipe.',
        width: 'half',
      },
      unit: { kind: 'text', label: 'Unit', hint: 'Leave it empty for a count.', width: 'half' },
    },
  },
  isPackaged: {
    kind: 'toggle',
    label: 'Differs by brand',
    hint: 'The shopping list says what to look for on the label.',
  },
} satisfies Partial<FoodFields>;

function createServingField(targets: LinkTargets, foodId: string): FieldFor<Serving> {
  function readServing(values: FormValues, cutPath: string): ServingContext {
    const servingPath = cutPath.slice(0, cutPath.lastIndexOf('.'));
    const foodIds = [...values]
      .filter(([path]) => path.startsWith(`${servingPath}.foodIds.`))
      .flatMap(([, text]) => findTargetId(targets, text) ?? []);
    return { foodId, texture: getText(values, `${servingPath}.texture`) || 'finger', foodIds };
  }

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
        readContext: readServing,
        hint: 'A coat, dip or sprinkle is drawn on a named food.',
        width: 'half',
      },
      text: { kind: 'text', label: 'Instructions', lineCount: 2 },
      foodIds: createLinkListField({
        label: 'Other foods it names',
        rowLabel: 'Named food',
        targets,
      }),
    },
  };
}

function createServingsField(targets: LinkTargets, foodId: string): FoodFields['servingByStage'] {
  return {
    startsSection: {
      title: 'How to serve',
      description:
        'Give at least one way for each stage from the minimum age, one per texture. Link the other foods that it names, so that it is hidden from a baby who can’t have them.',
    },
    kind: 'group',
    label: 'Servings',
    fields: createFieldsByStage<Serving[]>((label) => ({
      kind: 'list',
      label,
      row: createServingField(targets, foodId),
      maxRowCount: textureSchema.options.length,
    })),
  };
}

export function createFoodFields(
  targets: LinkTargets,
  optionColors: Map<string, string>,
  foodId = '',
): FoodFields {
  return {
    ...BASIC_FIELDS,
    ...SAFETY_FIELDS,
    sourceFoodIds: {
      ...createLinkListField({ label: 'Made from', rowLabel: 'Source food', targets }),
      hint: 'A baby who can’t have oats can’t have oat cereal, and a reaction to it pauses oats.',
    },
    illustrationId: {
      startsSection: { title: 'Pictures' },
      kind: 'picture',
      label: 'Illustration',
      pictureSet: 'pictures',
      colorPath: 'color',
      optionColors,
    },
    ...COLOR_FIELDS,
    servingByStage: createServingsField(targets, foodId),
    ...PLANNING_FIELDS,
    ...SHOPPING_FIELDS,
    reviewerRole: REVIEWER_ROLE_FIELD,
  };
}
