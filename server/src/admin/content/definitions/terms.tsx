import type { TermGroup } from '../../../content/termSchema.js';
import { Picture } from '../../components/Picture.js';
import type { FormSection, Options } from '../../forms/fields.js';
import { ALLERGEN_LABELS, formatAllergens, formatNounCount } from '../../labels.js';
import type { ContentDefinition } from '../definition.js';
import { TermPreview } from '../previews/TermPreview.js';
import { createFilter, DIET_FIELD, loadItemOptions, REVIEWER_ROLE_FIELD } from './sharedFields.js';

const TERM_GROUP_LABELS: Record<TermGroup, string> = {
  ingredient: 'Ingredient',
  compound: 'Prepared food',
  additive: 'Additive',
  descriptor: 'Harmless word',
  salt: 'Salt',
  sugar: 'Sugar',
  honey: 'Honey',
};

function createWordsSection(foodOptions: Options): FormSection {
  return {
    title: 'On the label',
    fields: {
      name: { kind: 'text', label: 'Name', hint: 'Parents see this name.', width: 'half' },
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
      foodId: {
        kind: 'select',
        label: 'Made from',
        options: foodOptions,
        emptyLabel: 'No food in the catalog',
        width: 'half',
      },
      diet: DIET_FIELD,
    },
  };
}

const ALLERGENS_SECTION: FormSection = {
  title: 'Safety',
  fields: {
    allergenIds: {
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
  },
};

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
  archiveWarning:
    'The label check will no longer recognize these words or warn of their allergens.',
  summarizeItem: ({ data }) => ({
    tile: <Picture id="label" />,
    details: [
      TERM_GROUP_LABELS[data.group],
      formatNounCount(data.aliases.length + 1, 'name'),
      formatAllergens([...data.allergenIds, ...data.possibleAllergenIds]),
    ],
  }),
  loadSections: async ({ client }) => [
    createWordsSection(await loadItemOptions(client, 'foods')),
    ALLERGENS_SECTION,
    { title: 'Review', fields: { reviewerRole: REVIEWER_ROLE_FIELD } },
  ],
  renderPreview: (values) => <TermPreview values={values} />,
};
