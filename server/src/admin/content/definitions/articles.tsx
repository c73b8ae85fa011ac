import { STAGE_LABELS, TOPIC_LABELS } from '../../../content/labels.js';
import { listItems } from '../../../content/queries.js';
import { ARTICLE_LIST_LIMITS, articleInputSchema } from '../../../content/schemas.js';
import { Picture } from '../../components/Picture.js';
import type { LinkTargets } from '../../forms/linkTargets.js';
import type { ContentDefinition, ItemFields } from '../definition.js';
import { ArticlePreview } from '../previews/ArticlePreview.js';
import {
  createFilter,
  createLinkListField,
  loadLinkTargets,
  PREMIUM_FIELD,
  REVIEW_AND_ACCESS_FIELDS,
  STAGE_AND_ACCESS_FILTERS,
  STAGE_FIELD,
} from './sharedFields.js';

function createFields(foods: LinkTargets, recipes: LinkTargets): ItemFields['articles'] {
  return {
    title: { startsSection: { title: 'Basics' }, kind: 'text', label: 'Title' },
    summary: {
      kind: 'text',
      label: 'Summary',
      hint: 'Give the answer in a sentence or two. Every parent can read it, even when the article is premium.',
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
    foodIds: {
      ...createLinkListField({
        label: 'Foods in this article',
        rowLabel: 'Food',
        targets: foods,
        maxRowCount: ARTICLE_LIST_LIMITS.foodIds,
      }),
      startsSection: {
        title: 'Links',
        description:
          'Link what the text names. The app sets apart whatever a baby can’t have, and leaves out whatever isn’t published.',
      },
    },
    recipeIds: createLinkListField({
      label: 'Recipes in this article',
      rowLabel: 'Recipe',
      targets: recipes,
      maxRowCount: ARTICLE_LIST_LIMITS.recipeIds,
    }),
    ...REVIEW_AND_ACCESS_FIELDS,
    premium: { ...PREMIUM_FIELD, hint: 'Choking and allergen articles stay free.' },
  };
}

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
  async loadFields({ client }) {
    const foods = await loadLinkTargets(client, 'foods', 'food');
    return createFields(foods, await loadLinkTargets(client, 'recipes', 'recipe'));
  },
  async renderPreview(article, { client }) {
    const foods = await listItems(client, 'foods', article.foodIds);
    const recipes = await listItems(client, 'recipes', article.recipeIds);
    return <ArticlePreview article={article} foods={foods} recipes={recipes} />;
  },
};
