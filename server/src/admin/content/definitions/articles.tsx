import { STAGE_LABELS, TOPIC_LABELS } from '../../../content/labels.js';
import { articleInputSchema } from '../../../content/schemas.js';
import { Picture } from '../../components/Picture.js';
import type { ContentDefinition, ItemFields } from '../definition.js';
import { ArticlePreview } from '../previews/ArticlePreview.js';
import {
  createFilter,
  PREMIUM_FIELD,
  REVIEW_AND_ACCESS_FIELDS,
  STAGE_AND_ACCESS_FILTERS,
  STAGE_FIELD,
} from './sharedFields.js';

const FIELDS: ItemFields['articles'] = {
  title: { startsSection: { title: 'Basics' }, kind: 'text', label: 'Title' },
  summary: {
    kind: 'text',
    label: 'Summary',
    hint: 'Every parent can read this, even when the article is premium.',
    lineCount: 2,
    maxLength: articleInputSchema.shape.summary.maxLength,
  },
  stage: STAGE_FIELD,
  topic: { kind: 'select', label: 'Topic', options: TOPIC_LABELS, width: 'half' },
  illustrationId: { kind: 'picture', label: 'Picture', pictureSet: 'pictures' },
  body: {
    startsSection: {
      title: 'Article',
      description:
        'Start a line with ## for a heading or - for a list item. Put ** on each side of bold words, and an empty line between paragraphs.',
    },
    kind: 'text',
    label: 'Text',
    lineCount: 16,
  },
  ...REVIEW_AND_ACCESS_FIELDS,
  premium: { ...PREMIUM_FIELD, hint: 'Choking and allergen articles stay free.' },
};

export const articleDefinition: ContentDefinition<'articles'> = {
  type: 'articles',
  label: 'Articles',
  noun: 'article',
  description: 'The reading in the app’s Advice tab, by stage and topic.',
  icon: 'book',
  tone: 'blue',
  emptyPictureId: 'books',
  filters: { category: createFilter('Topic', TOPIC_LABELS), ...STAGE_AND_ACCESS_FILTERS },
  initialValues: { reviewerRole: 'dietitian' },
  withdrawalWarning: 'It will leave the Advice tab on every phone.',
  summarizeItem: ({ data }) => ({
    tile: <Picture id={data.illustrationId} />,
    details: [STAGE_LABELS[data.stage], TOPIC_LABELS[data.topic]],
  }),
  loadFields: () => FIELDS,
  renderPreview: (article) => <ArticlePreview article={article} />,
};
