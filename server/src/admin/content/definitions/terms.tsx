import {
  ALLERGEN_LABELS,
  formatAllergens,
  formatNounCount,
  TERM_GROUP_LABELS,
} from '../../../content/labels.js';
import { findItem } from '../../../content/queries.js';
import { Picture } from '../../components/Picture.js';
import type { ContentDefinition, ItemFields } from '../definition.js';
import { TermPreview } from '../previews/TermPreview.js';
import { createFilter, DIET_FIELD, loadLinkTargets, REVIEWER_ROLE_FIELD } from './sharedFields.js';

const NAME_FIELDS = {
  name: {
    startsSection: { title: 'On the label' },
    kind: 'text',
    label: 'Name',
    hint: 'Parents see this name.',
    width: 'half',
  },
  group: {
    kind: 'select',
    label: 'Kind',
    hint: 'A prepared food gives way to its own list in brackets.',
    options: TERM_GROUP_LABELS,
    width: 'half',
  },
  aliases: {
    kind: 'lines',
    label: 'Other names',
    hint: 'One per line. Plurals match too, and the longest name wins: “cocoa butter” over “butter”.',
  },
} satisfies Partial<ItemFields['terms']>;

const SAFETY_FIELDS = {
  allergenIds: {
    startsSection: { title: 'Safety' },
    kind: 'checkboxes',
    label: 'Allergens',
    hint: 'The allergens of the food that it is made from count too.',
    options: ALLERGEN_LABELS,
  },
  possibleAllergenIds: {
    kind: 'checkboxes',
    label: 'Allergens in some products only',
    hint: 'Parents see these as “may contain”, like soy in lecithin.',
    options: ALLERGEN_LABELS,
  },
  isSpecies: {
    kind: 'toggle',
    label: 'One species',
    hint: 'Without this, a nut, fish or shellfish means every species.',
    width: 'half',
  },
  isLowInAllergenProtein: {
    kind: 'toggle',
    label: 'Low in allergen protein',
    hint: 'It warns, but never counts as a taste of the allergen.',
    width: 'half',
  },
} satisfies Partial<ItemFields['terms']>;

export const termDefinition: ContentDefinition<'terms'> = {
  type: 'terms',
  label: 'Label terms',
  noun: 'label term',
  description: 'The words that the app looks for when a parent checks an ingredient list.',
  icon: 'pricetag',
  tone: 'yellow',
  emptyPictureId: 'label',
  filters: { category: createFilter('Kind', TERM_GROUP_LABELS) },
  initialValues: { group: 'ingredient', reviewerRole: 'allergist' },
  withdrawalWarning:
    'The label check will no longer recognize these words or warn of their allergens.',
  summarizeItem: ({ data }) => ({
    tile: <Picture id="label" />,
    details: [
      TERM_GROUP_LABELS[data.group],
      formatNounCount(data.aliases.length + 1, 'name'),
      formatAllergens([...data.allergenIds, ...data.possibleAllergenIds]),
    ],
  }),
  async loadFields({ client }) {
    const targets = await loadLinkTargets(client, 'foods', 'food');
    return {
      ...NAME_FIELDS,
      foodId: { kind: 'link', label: 'Made from', targets, isNullable: true, width: 'half' },
      diet: DIET_FIELD,
      ...SAFETY_FIELDS,
      reviewerRole: REVIEWER_ROLE_FIELD,
    };
  },
  async renderPreview(term, { client }) {
    const food = term.foodId === null ? null : await findItem(client, 'foods', term.foodId);
    return <TermPreview term={term} food={food?.data} />;
  },
};
