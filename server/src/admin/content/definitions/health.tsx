import { healthInfoInputSchema } from '../../../content/schemas.js';
import { Picture } from '../../components/Picture.js';
import type { Fields, FormSection } from '../../forms/fields.js';
import type { ContentDefinition } from '../definition.js';
import { HealthInfoPreview } from '../previews/HealthInfoPreview.js';
import { REVIEWER_ROLE_FIELD } from './sharedFields.js';

const SUMMARY_FIELDS: Fields = {
  title: { kind: 'text', label: 'Title' },
  summary: {
    kind: 'text',
    label: 'Text',
    hint: 'Leave an empty line between paragraphs.',
    lineCount: 8,
    maxLength: healthInfoInputSchema.shape.summary.maxLength,
  },
};

const NEW_SUMMARY_FIELDS: Fields = {
  id: {
    kind: 'text',
    label: 'Condition code',
    hint: 'The ICD-10-CM code. Parents never see it, and it can’t be changed later.',
    width: 'half',
  },
  ...SUMMARY_FIELDS,
};

const SOURCE_SECTION: FormSection = {
  title: 'Source and review',
  fields: {
    url: { kind: 'text', label: 'Link to the full text', inputMode: 'url' },
    sourceName: { kind: 'text', label: 'Source name', width: 'half' },
    reviewerRole: REVIEWER_ROLE_FIELD,
  },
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
  archiveWarning: 'Parents will no longer be able to load it.',
  summarizeItem: ({ data }) => ({
    tile: <Picture id="stethoscope" />,
    details: [data.id, data.sourceName],
  }),
  loadSections: ({ stored }) => [
    { title: 'Summary', fields: stored ? SUMMARY_FIELDS : NEW_SUMMARY_FIELDS },
    SOURCE_SECTION,
  ],
  renderPreview: (values) => <HealthInfoPreview values={values} />,
};
