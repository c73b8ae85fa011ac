import { conditionCodeSchema, healthInfoInputSchema } from '../../../content/schemas.js';
import { Picture } from '../../components/Picture.js';
import type { TextField } from '../../forms/fields.js';
import type { ContentDefinition, ItemFields } from '../definition.js';
import { HealthInfoPreview } from '../previews/HealthInfoPreview.js';
import { REVIEWER_ROLE_FIELD } from './sharedFields.js';

const CODE_FIELD: TextField = {
  startsSection: { title: 'Condition' },
  kind: 'text',
  label: 'Condition code',
  hint: 'The ICD-10-CM code. Parents never see it, and it can’t be changed later.',
  width: 'half',
};

const FIELDS: ItemFields['health'] = {
  title: { startsSection: { title: 'Summary' }, kind: 'text', label: 'Title' },
  summary: {
    kind: 'text',
    label: 'Text',
    hint: 'Leave an empty line between paragraphs.',
    lineCount: 8,
    maxLength: healthInfoInputSchema.shape.summary.maxLength,
  },
  url: {
    startsSection: { title: 'Source' },
    kind: 'text',
    label: 'Link to the full text',
    inputMode: 'url',
  },
  sourceName: { kind: 'text', label: 'Source name' },
  reviewerRole: REVIEWER_ROLE_FIELD,
};

export const healthInfoDefinition: ContentDefinition<'health'> = {
  type: 'health',
  label: 'Health summaries',
  noun: 'health summary',
  description: 'Short explanations that parents can open after a reaction.',
  icon: 'medkit',
  tone: 'blue',
  emptyPictureId: 'stethoscope',
  filters: {},
  initialValues: { reviewerRole: 'allergist' },
  withdrawalWarning: 'Parents will no longer be able to load it.',
  summarizeItem: ({ data }) => ({
    tile: <Picture id="stethoscope" />,
    details: [data.id, data.sourceName],
  }),
  // A draft has a generated id until its first complete save makes the code its id.
  loadFields: ({ stored }) =>
    conditionCodeSchema.safeParse(stored?.id).success ? FIELDS : { id: CODE_FIELD, ...FIELDS },
  renderPreview: (healthInfo) => <HealthInfoPreview healthInfo={healthInfo} />,
};
