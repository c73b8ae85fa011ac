import { createOptions, type Option } from '@/components/ui/forms/option';
import { STAGES } from '@/domain/babies/age';
import { PREP_MINUTES_OPTIONS, type RecipeFilter } from '@/domain/recipes/recipeFilter';
import type { RecipeFeature } from '@/domain/recipes/recipeFeatures';
import type { Stage } from '@/lib/types';
import { DIET_LABELS, TEXTURE_LABELS } from '@/utils/labels';

const STAGE_END_LABELS: Record<Stage, string> = { 1: '6 mo', 2: '8 mo', 3: '11 mo', 4: '3 years' };

type ChoiceField = Exclude<
  keyof RecipeFilter,
  'features' | 'excludedAllergenIds' | 'excludedFoods'
>;

interface FilterChoice {
  field: ChoiceField;
  label: string;
  options: Option<RecipeFilter[ChoiceField]>[];
}

/** The single-choice filters, in the order of the filter sheet and the chip row. */
export const FILTER_CHOICES: FilterChoice[] = [
  {
    field: 'stage',
    label: 'Stage',
    options: STAGES.map((stage) => ({ value: stage, label: `Up to ${STAGE_END_LABELS[stage]}` })),
  },
  {
    field: 'mealType',
    label: 'Meal',
    options: createOptions({
      breakfast: 'Breakfast',
      lunch: 'Lunch',
      dinner: 'Dinner',
      snack: 'Snack',
    }),
  },
  { field: 'texture', label: 'Texture', options: createOptions(TEXTURE_LABELS) },
  {
    field: 'audience',
    label: 'Who it’s for',
    options: createOptions({ baby: 'For baby', family: 'For the family' }),
  },
  {
    field: 'maxPrepMinutes',
    label: 'Prep time',
    options: PREP_MINUTES_OPTIONS.map((minutes) => ({
      value: minutes,
      label: `${minutes} min or less`,
    })),
  },
  {
    field: 'diet',
    label: 'Diet',
    options: createOptions(DIET_LABELS).filter((option) => option.value !== 'omnivore'),
  },
];

export const FEATURE_OPTIONS = createOptions<RecipeFeature>({
  ironRich: 'Iron-rich',
  noCooking: 'No cooking',
  freezable: 'Freezes well',
});
