import type { AllergenId } from '../../../content/vocabulary.js';
import { Picture } from '../../components/Picture.js';
import type { FormSection } from '../../forms/fields.js';
import type { ContentDefinition } from '../definition.js';
import { AllergenPreview } from '../previews/AllergenPreview.js';
import { DIET_FIELD, loadItemOptions, MIN_AGE_FIELD, REVIEWER_ROLE_FIELD } from './sharedFields.js';

const ALLERGEN_PICTURE_IDS: Record<AllergenId, string> = {
  egg: 'egg',
  peanut: 'peanut',
  milk: 'milk_glass',
  wheat: 'wheat',
  sesame: 'sesame',
  treenut: 'almond',
  soy: 'edamame',
  fish: 'fish',
  shellfish: 'shrimp',
};

const INTRODUCTION_SECTION: FormSection = {
  title: 'Introducing it',
  fields: {
    howTo: { kind: 'text', label: 'Steps', hint: 'One step per line.', lineCount: 8 },
    startAmount: { kind: 'text', label: 'Starting amount', lineCount: 2 },
    maintenanceInstructions: { kind: 'text', label: 'Keeping it on the menu', lineCount: 2 },
  },
};

export const allergenDefinition: ContentDefinition<'allergens'> = {
  type: 'allergens',
  label: 'Allergens',
  noun: 'allergen',
  description:
    'The timeline suggests the nine allergens in this order. They always stay published.',
  icon: 'shield-checkmark',
  tone: 'purple',
  emptyPictureId: 'peanut',
  filters: {},
  initialValues: null,
  archiveWarning: null,
  summarizeItem: ({ data }) => ({
    tile: <Picture id={ALLERGEN_PICTURE_IDS[data.id]} />,
    details: [`Position ${data.order}`, `From ${data.minAgeMonths} months`],
  }),
  loadSections: async ({ client }) => [
    {
      title: 'Basics',
      fields: {
        name: { kind: 'text', label: 'Name', width: 'half' },
        minAgeMonths: MIN_AGE_FIELD,
        diet: DIET_FIELD,
        conditionCode: {
          kind: 'select',
          label: 'Health summary',
          hint: 'Parents can open it after a reaction.',
          options: await loadItemOptions(client, 'health'),
          width: 'half',
        },
      },
    },
    INTRODUCTION_SECTION,
    { title: 'Review', fields: { reviewerRole: REVIEWER_ROLE_FIELD } },
  ],
  renderPreview: (values, { stored }) => (
    <AllergenPreview
      values={values}
      pictureId={stored ? ALLERGEN_PICTURE_IDS[stored.data.id] : ''}
    />
  ),
};
