import { TEXTURE_LABELS } from '../../../content/labels.js';
import { RECIPE_LIST_LIMITS, type RecipeInput } from '../../../content/schemas.js';
import type { FormValues } from '../../forms/fields.js';
import { getText } from '../../forms/formValues.js';
import { findTargetId, type LinkTargets } from '../../forms/linkTargets.js';
import type { FieldFor, FieldsFor } from '../../forms/schemaFields.js';
import type { DishContext } from '../../pictures.js';
import type { ItemFields } from '../definition.js';
import {
  createFieldsByStage,
  createLinkListField,
  MEAL_TYPES_FIELD,
  REVIEW_AND_ACCESS_FIELDS,
  STAGE_FIELD,
} from './sharedFields.js';

type RecipeFields = ItemFields['recipes'];

const BASIC_FIELDS = {
  title: { startsSection: { title: 'Basics' }, kind: 'text', label: 'Title' },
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
  mealTypes: {
    ...MEAL_TYPES_FIELD,
    hint: 'Choose none to keep it out of plans, as for an allergen’s first taste.',
  },
  needsCooking: {
    kind: 'toggle',
    label: 'Needs cooking',
    hint: 'Off if no step needs a stove, oven or microwave.',
  },
} satisfies Partial<RecipeFields>;

const SERVING_FIELDS = {
  servingNoteByStage: {
    startsSection: {
      title: 'Serving',
      description: 'Write a note for the earliest stage and for each later one.',
    },
    kind: 'group',
    label: 'Serving notes',
    fields: createFieldsByStage<string | null>((label) => ({
      kind: 'text',
      label,
      lineCount: 2,
      isNullable: true,
    })),
  },
  storageNote: { kind: 'text', label: 'Storage note', lineCount: 2 },
  refrigeratorDays: {
    kind: 'integer',
    label: 'Days in the refrigerator',
    hint: 'Up to 2, as the note says. With 0, a plan offers no leftovers.',
    width: 'half',
  },
  isFreezable: { kind: 'toggle', label: 'Freezes well', width: 'half' },
} satisfies Partial<RecipeFields>;

function createDishFields(
  targets: LinkTargets,
  recipeId: string,
): Pick<RecipeFields, 'dishShape' | 'color'> {
  function readContext(values: FormValues): DishContext {
    function readFoodIds(pathPattern: RegExp): string[] {
      return [...values]
        .filter(([path]) => pathPattern.test(path))
        .flatMap(([, text]) => findTargetId(targets, text) ?? []);
    }
    return {
      recipeId,
      stage: Number(getText(values, 'stage')),
      textures: values.getAll('textures'),
      foodIds: readFoodIds(/^ingredients\.\d+\.foodId$/),
      featuredFoodIds: readFoodIds(/^featuredFoodIds\.\d+$/),
    };
  }

  return {
    dishShape: {
      startsSection: {
        title: 'Picture',
        description: 'The dish shows pieces of its linked foods, unless it is a purée.',
      },
      kind: 'picture',
      label: 'Dish',
      pictureSet: 'dishes',
      colorPath: 'color',
      readContext,
      width: 'half',
    },
    color: { kind: 'color', label: 'Color of the food', width: 'half' },
  };
}

function createIngredientFields(
  targets: LinkTargets,
): FieldsFor<RecipeInput['ingredients'][number]> {
  return {
    qty: { kind: 'quantity', label: 'Amount', width: 'sixth' },
    unit: { kind: 'text', label: 'Unit', width: 'sixth' },
    name: { kind: 'text', label: 'Name', width: 'twoThirds' },
    gramsPerCup: { kind: 'quantity', label: 'Grams per cup', isNullable: true, width: 'third' },
    foodId: { kind: 'link', label: 'Linked food', targets, isNullable: true, width: 'twoThirds' },
  };
}

function createIngredientsField(targets: LinkTargets): RecipeFields['ingredients'] {
  return {
    startsSection: {
      title: 'Method',
      description:
        'Link every ingredient but water to a food. Allergens and age follow from those.',
    },
    kind: 'list',
    label: 'Ingredients',
    hint: 'Amounts can be 0.5, 0,5, 1/2 or ½. Leave the unit empty for a count, as in 2 pears. Grams per cup is optional: with it, US parents see cups instead of ounces.',
    row: { kind: 'group', label: 'Ingredient', fields: createIngredientFields(targets) },
    maxRowCount: RECIPE_LIST_LIMITS.ingredients,
  };
}

function createSubstitutionField(
  targets: LinkTargets,
): FieldFor<RecipeInput['substitutions'][number]> {
  return {
    kind: 'group',
    label: 'Substitute',
    fields: {
      replacedFoodId: { kind: 'link', label: 'Food it replaces', targets },
      ...createIngredientFields(targets),
      replacedTerm: { kind: 'text', label: 'Where the text says', width: 'half' },
      term: { kind: 'text', label: 'Say instead', width: 'half' },
      extraStep: {
        kind: 'text',
        label: 'Extra first step, if any',
        lineCount: 2,
        isNullable: true,
      },
    },
  };
}

export function createRecipeFields(targets: LinkTargets, recipeId = ''): RecipeFields {
  return {
    ...BASIC_FIELDS,
    ingredients: createIngredientsField(targets),
    steps: {
      kind: 'list',
      label: 'Steps',
      row: { kind: 'text', label: 'Step', lineCount: 2 },
      maxRowCount: RECIPE_LIST_LIMITS.steps,
    },
    substitutions: {
      startsSection: {
        title: 'Variants',
        description:
          'A baby who can’t have an ingredient gets its first substitute that fits. Each must work alone and together with the others.',
      },
      kind: 'list',
      label: 'Substitutes',
      row: createSubstitutionField(targets),
      maxRowCount: RECIPE_LIST_LIMITS.substitutions,
    },
    ...SERVING_FIELDS,
    ...createDishFields(targets, recipeId),
    featuredFoodIds: {
      ...createLinkListField({
        label: 'Foods beside the dish',
        rowLabel: 'Pictured food',
        targets,
        maxRowCount: RECIPE_LIST_LIMITS.featuredFoodIds,
      }),
      hint: 'If you choose none, the first two linked ingredients are pictured.',
    },
    ...REVIEW_AND_ACCESS_FIELDS,
  };
}
