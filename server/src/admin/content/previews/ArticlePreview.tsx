import { raw } from 'hono/html';
import type { JSX } from 'hono/jsx/jsx-runtime';
import MarkdownIt from 'markdown-it';
import { computeReadingMinutes } from '../../../content/computedFields.js';
import { STAGE_LABELS, TOPIC_LABELS } from '../../../content/labels.js';
import { Picture } from '../../components/Picture.js';
import type { ItemDrafts } from '../definition.js';
import { PreviewCaption } from './PreviewParts.js';

const markdown = new MarkdownIt({ html: false }).disable('image');

interface ArticlePreviewProps {
  article: ItemDrafts['articles'];
}

export function ArticlePreview({ article }: ArticlePreviewProps): JSX.Element {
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
      {summary && <p class="preview-summary">{summary}</p>}
      <div class="prose">{raw(markdown.render(body))}</div>
    </>
  );
}
