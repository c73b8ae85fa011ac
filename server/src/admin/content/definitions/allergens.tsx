import { listItems, listTitles } from '../../../content/queries.js';
import { allergenIdSchema, type AllergenId } from '../../../content/vocabulary.js';
import type { Queryable } from '../../../db/pool.js';
import { Picture } from '../../components/Picture.js';
import type { Options } from '../../forms/fields.js';
import type { LinkTargets } from '../../forms/linkTargets.js';
import type { PictureReference } from '../../pictures.js';
import type { ContentDefinition, ItemFields } from '../definition.js';
import { AllergenPreview } from '../previews/AllergenPreview.js';
import {
  createLinkListField,
  DIET_FIELD,
  loadLinkTargets,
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

/** Marks the summaries that are not published. */
async function loadSummaryOptions(client: Queryable): Promise<Options> {
  const summaries = await listTitles(client, 'health');
  return Object.fromEntries(
    summaries.map(({ id, title, status }) => [
      id,
      status === 'published' ? title : `${title} (${status})`,
    ]),
  );
}

function createFields(summaryOptions: Options, targets: LinkTargets): ItemFields['allergens'] {
  return {
    name: { startsSection: { title: 'Basics' }, kind: 'text', label: 'Name', width: 'half' },
    minAgeMonths: MIN_AGE_FIELD,
    diet: DIET_FIELD,
    conditionCode: {
      kind: 'select',
      label: 'Health summary',
      hint: 'Parents can open it after a reaction.',
      options: summaryOptions,
      width: 'half',
    },
    howTo: {
      startsSection: { title: 'Introducing it' },
      kind: 'text',
      label: 'Steps',
      hint: 'One step per line.',
      lineCount: 8,
    },
    startAmount: { kind: 'text', label: 'Starting amount', lineCount: 2 },
    maintenanceInstructions: { kind: 'text', label: 'Keeping it on the menu', lineCount: 2 },
    stepFoodIds: {
      ...createLinkListField({ label: 'Introduced with', rowLabel: 'Food', targets }),
      startsSection: { title: 'In the week’s plan' },
      hint: 'Put the best choice first.',
    },
    stepAmounts: {
      kind: 'text',
      label: 'Amount by day',
      hint: 'One day per line. The last line repeats.',
      lineCount: 4,
    },
    reviewerRole: REVIEWER_ROLE_FIELD,
  };
}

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
  withdrawalWarning: null,
  summarizeItem: ({ data }) => ({
    tile: <Picture {...ALLERGEN_PICTURES[data.id]} />,
    details: [`Position ${data.order}`, `From ${data.minAgeMonths} months`],
  }),
  async loadFields({ client }) {
    const targets = await loadLinkTargets(client, 'foods', 'food');
    return createFields(await loadSummaryOptions(client), targets);
  },
  async renderPreview(allergen, { client, stored }) {
    const stepFoods = await listItems(client, 'foods', allergen.stepFoodIds);
    const picture = ALLERGEN_PICTURES[allergenIdSchema.parse(stored?.id)];
    return <AllergenPreview allergen={allergen} picture={picture} stepFoods={stepFoods} />;
  },
};
