import { STAGE_LABELS } from '../../../content/labels.js';
import { getNextDayIndex } from '../../../content/ordering.js';
import { tipInputSchema } from '../../../content/schemas.js';
import type { ContentDefinition, ItemFields } from '../definition.js';
import { TipPreview } from '../previews/TipPreview.js';
import { REVIEW_AND_ACCESS_FIELDS, STAGE_AND_ACCESS_FILTERS, STAGE_FIELD } from './sharedFields.js';

const FIELDS: ItemFields['tips'] = {
  body: {
    startsSection: {
      title: 'Tip',
      description: 'One practical idea that makes sense on any day of its stage.',
    },
    kind: 'text',
    label: 'Text',
    lineCount: 4,
    maxLength: tipInputSchema.shape.body.maxLength,
  },
  stage: { ...STAGE_FIELD, hint: 'A tip joins its stage last. Reorder tips in the list.' },
  ...REVIEW_AND_ACCESS_FIELDS,
};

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
  withdrawalWarning: 'Parents will no longer get this tip.',
  summarizeItem: ({ data }) => ({
    tile: data.dayIndex + 1,
    details: [STAGE_LABELS[data.stage], `Position ${data.dayIndex + 1}`],
  }),
  loadFields: () => FIELDS,
  async deriveFields({ stage }, { client, stored }) {
    if (stored?.data.stage === stage) return {};
    return { dayIndex: await getNextDayIndex(client, stage) };
  },
  renderPreview: (tip) => <TipPreview tip={tip} />,
};
