import { raw } from 'hono/html';
import type { JSX } from 'hono/jsx/jsx-runtime';
import MarkdownIt from 'markdown-it';
import { computeReadingMinutes } from '../../../content/computedFields.js';
import type { StoredItem } from '../../../content/contentTypes.js';
import { STAGE_LABELS, TOPIC_LABELS } from '../../../content/labels.js';
import { Picture } from '../../components/Picture.js';
import type { ItemDrafts } from '../definition.js';
import { PreviewCaption, PreviewList, PreviewText } from './PreviewParts.js';

const markdown = new MarkdownIt({ html: false }).disable('image');

// The preview's title is an h3, so the body's headings rank below it.
markdown.core.ruler.push('demote_headings', ({ tokens }) => {
  for (const token of tokens) if (token.type.startsWith('heading_')) token.tag = 'h4';
});

function listPublishedTitles(items: StoredItem[]): string[] {
  return items.filter(({ status }) => status === 'published').map(({ title }) => title);
}

interface ArticlePreviewProps {
  article: ItemDrafts['articles'];
  foods: StoredItem<'foods'>[];
  recipes: StoredItem<'recipes'>[];
}

export function ArticlePreview({ article, foods, recipes }: ArticlePreviewProps): JSX.Element {
  const { topic, stage, summary } = article;
  const body = article.body || 'Your article will appear here as you write.';
  const readingTime = `${computeReadingMinutes(body)} min read`;
  return (
    <>
      <div class="preview-hero" data-tone="blue">
        <Picture id={article.illustrationId} />
      </div>
      <h3>{article.title || 'Untitled article'}</h3>
      <PreviewCaption
        parts={[topic && TOPIC_LABELS[topic], stage && STAGE_LABELS[stage], readingTime]}
      />
      <PreviewText title="In short" text={summary} tone="blue" />
      <div class="prose">{raw(markdown.render(body))}</div>
      <PreviewList title="Foods in this article" lines={listPublishedTitles(foods)} />
      <PreviewList title="Recipes in this article" lines={listPublishedTitles(recipes)} />
    </>
  );
}
