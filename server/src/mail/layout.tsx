import { renderToString } from 'hono/jsx/dom/server';
import { lightColors as colors } from '../colors.js';
import type { Mail } from './mailer.js';

interface MailContent {
  to: string;
  subject: string;
  heading: string;
  introduction: string;
  /** What the recipient types into Spoonlet. */
  highlight: { kind: 'code' | 'email'; text: string };
  details: string;
  footer: string;
}

// Many mail clients ignore style sheets, and some lay out only tables.
const HEADING_FONT = "Quicksand, ui-rounded, 'Trebuchet MS', sans-serif";
const BODY_FONT = "Inter, -apple-system, 'Segoe UI', Roboto, Arial, sans-serif";
const HIGHLIGHT_STYLE = `margin: 24px 0; padding: 18px 12px; border-radius: 16px; text-align: center;
  background: ${colors.tint}; color: ${colors.tintText}; font-weight: 700`;
const styles = {
  body: `margin: 0; padding: 32px 16px; background: ${colors.background}`,
  table: `max-width: 480px; font: 16px/1.5 ${BODY_FONT}; color: ${colors.text}`,
  brand: `padding: 0 28px 16px; font: 700 24px ${HEADING_FONT}; color: ${colors.link}`,
  card: `padding: 28px; border: 1px solid ${colors.border}; border-radius: 20px;
    background: ${colors.surface}`,
  heading: `margin: 0 0 12px; font: 700 22px/1.3 ${HEADING_FONT}; color: ${colors.heading}`,
  paragraph: 'margin: 0; word-break: break-word',
  code: `${HIGHLIGHT_STYLE}; font-size: 34px; letter-spacing: 8px`,
  email: `${HIGHLIGHT_STYLE}; font-size: 18px; word-break: break-all`,
  footer: `padding: 16px 28px 0; font-size: 13px; color: ${colors.muted}`,
};

function renderHtml(content: MailContent): string {
  const markup = renderToString(
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>{content.subject}</title>
      </head>
      <body style={styles.body}>
        <table role="presentation" align="center" width="100%" style={styles.table}>
          <tr>
            <td style={styles.brand}>Spoonlet</td>
          </tr>
          <tr>
            <td style={styles.card}>
              <h1 style={styles.heading}>{content.heading}</h1>
              <p style={styles.paragraph}>{content.introduction}</p>
              <p style={styles[content.highlight.kind]}>{content.highlight.text}</p>
              <p style={styles.paragraph}>{content.details}</p>
            </td>
          </tr>
          <tr>
            <td style={styles.footer}>{content.footer}</td>
          </tr>
        </table>
      </body>
    </html>,
  );
  return `<!doctype html>${markup}`;
}

/** Renders the same content as plain text and as HTML. */
export function renderMail(content: MailContent): Mail {
  const { to, subject, heading, introduction, highlight, details, footer } = content;
  const text = [heading, introduction, highlight.text, details, footer].join('\n\n');
  return { to, subject, text, html: renderHtml(content) };
}
