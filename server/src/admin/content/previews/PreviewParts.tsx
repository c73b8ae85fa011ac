import type { Child } from 'hono/jsx';
import type { JSX } from 'hono/jsx/jsx-runtime';
import type { Tone } from '../../components/Badge.js';

interface PreviewCaptionProps {
  /** Empty parts are left out. */
  parts: (string | false | null)[];
}

export function PreviewCaption({ parts }: PreviewCaptionProps): JSX.Element | null {
  const text = parts.filter(Boolean).join(' · ');
  return text ? <p class="caption">{text}</p> : null;
}

interface PreviewTextProps {
  title: string;
  text: string | null;
  /** Shows it as a tinted notice. */
  tone?: Tone;
}

export function PreviewText({ title, text, tone }: PreviewTextProps): JSX.Element | null {
  if (!text) return null;
  return (
    <div class="preview-section" data-tone={tone}>
      <h4>{title}</h4>
      <p class="plain-text">{text}</p>
    </div>
  );
}

interface PreviewListProps {
  title: string;
  /** Empty lines are left out. */
  lines: Child[];
  isNumbered?: boolean;
}

export function PreviewList({ title, lines, isNumbered }: PreviewListProps): JSX.Element | null {
  const items = lines.filter(Boolean).map((line) => <li>{line}</li>);
  if (items.length === 0) return null;
  return (
    <div class="preview-section prose">
      <h4>{title}</h4>
      {isNumbered ? <ol>{items}</ol> : <ul>{items}</ul>}
    </div>
  );
}
