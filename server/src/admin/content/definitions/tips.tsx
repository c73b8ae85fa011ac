import { getNextDayIndex } from '../../../content/ordering.js';
import { tipInputSchema } from '../../../content/schemas.js';
import type { FormSection } from '../../forms/fields.js';
import { getText } from '../../forms/formValues.js';
import { STAGE_LABELS } from '../../labels.js';
import type { ContentDefinition } from '../definition.js';
import { TipPreview } from '../previews/TipPreview.js';
import {
  PREMIUM_FIELD,
  REVIEWER_ROLE_FIELD,
  STAGE_AND_ACCESS_FILTERS,
  STAGE_FIELD,
} from './sharedFields.js';

const SECTIONS: FormSection[] = [
  {
    title: 'Tip',
    description: 'One practical idea that makes sense on any day of its stage.',
    fields: {
      body: {
        kind: 'text',
        label: 'Text',
        lineCount: 4,
        maxLength: tipInputSchema.shape.body.maxLength,
      },
      stage: { ...STAGE_FIELD, hint: 'A tip joins its stage last. Reorder tips in the list.' },
    },
  },
  {
    title: 'Review and access',
    fields: { reviewerRole: REVIEWER_ROLE_FIELD, premium: PREMIUM_FIELD },
  },
];

export const tipDefinition: ContentDefinition<'tips'> = {
  type: 'tips',
  label: 'Tips',
  noun: 'tip',
  description: 'Parents get one tip a day for their baby’s stage, in this order.',
  icon: 'bulb',
  tone: 'yellow',
  emptyPictureId: 'light_bulb',
  filters: STAGE_AND_ACCESS_FILTERS,
  initialValues: { reviewerRole: 'dietitian' },
  archiveWarning: 'Parents will no longer get this tip.',
  summarizeItem: ({ data }) => ({
    tile: data.dayIndex + 1,
    details: [STAGE_LABELS[data.stage], `Position ${data.dayIndex + 1}`],
  }),
  loadSections: () => SECTIONS,
  async deriveFields(values, { client, stored }) {
    const stage = getText(values, 'stage');
    if (stored?.data.stage === Number(stage)) return {};
    return { dayIndex: await getNextDayIndex(client, stage) };
  },
  renderPreview: (values) => <TipPreview values={values} />,
};
