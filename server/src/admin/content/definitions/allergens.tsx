import type { AllergenId } from '../../../content/vocabulary.js';
import { Picture } from '../../components/Picture.js';
import type { FormSection } from '../../forms/fields.js';
import type { PictureReference } from '../../pictures.js';
import type { ContentDefinition } from '../definition.js';
import { AllergenPreview } from '../previews/AllergenPreview.js';
import {
  createFoodLinksField,
  DIET_FIELD,
  loadItemOptions,
  MIN_AGE_FIELD,
  REVIEWER_ROLE_FIELD,
} from './sharedFields.js';

const ALLERGEN_PICTURES: Record<AllergenId, PictureReference> = {
  egg: { id: 'egg' },
  peanut: { id: 'peanut' },
  milk: { id: 'milk_carton', color: '#58AEEA' },
  wheat: { id: 'wheat', color: '#EDB548' },
  sesame: { id: 'sesame', color: '#E8D1A0' },
  treenut: { id: 'mixed_nuts', color: '#C27A43' },
  soy: { id: 'edamame', color: '#86C440' },
  fish: { id: 'fish', color: '#58A8DE' },
  shellfish: { id: 'shrimp' },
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
    tile: <Picture {...ALLERGEN_PICTURES[data.id]} />,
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
    {
      title: 'In the week’s plan',
      fields: {
        stepFoodIds: createFoodLinksField(
          'Introduced with',
          'Food',
          await loadItemOptions(client, 'foods'),
        ),
        stepAmounts: {
          kind: 'text',
          label: 'Amount by day',
          hint: 'One day per line. The last line repeats.',
          lineCount: 4,
        },
      },
    },
    { title: 'Review', fields: { reviewerRole: REVIEWER_ROLE_FIELD } },
  ],
  renderPreview: (values, { stored }) => (
    <AllergenPreview values={values} picture={stored && ALLERGEN_PICTURES[stored.data.id]} />
  ),
};
