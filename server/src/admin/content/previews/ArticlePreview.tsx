import { raw } from 'hono/html';
import type { JSX } from 'hono/jsx/jsx-runtime';
import MarkdownIt from 'markdown-it';
import { computeReadingMinutes } from '../../../content/computedFields.js';
import { Picture } from '../../components/Picture.js';
import type { FormValues } from '../../forms/fields.js';
import { getText } from '../../forms/formValues.js';

const markdown = new MarkdownIt({ html: false }).disable('image');

interface ArticlePreviewProps {
  values: FormValues;
}

export function ArticlePreview({ values }: ArticlePreviewProps): JSX.Element {
  const body = values.get('body') || 'Your article will appear here as you write.';
  return (
    <>
      <div class="preview-hero" data-tone="blue">
        <Picture id={getText(values, 'illustrationId')} />
      </div>
      <h3>{values.get('title') || 'Untitled article'}</h3>
      <p class="caption">{computeReadingMinutes(body)} min read</p>
      <div class="prose">{raw(markdown.render(body))}</div>
    </>
  );
}
