import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { FOOD_DRAWINGS } from '@/components/illustrations/drawings';
import { shiftHexColor, TONE_OFFSETS, type Tone } from '@shared/drawing/colors';
import { buildSvgDocument, FOOD_CANVAS } from '@shared/drawing/svgDocument';

export const EXPORT_DIRECTORY = path.join(__dirname, '../server/public/illustrations');

const ASSET_DIRECTORY = path.join(__dirname, '../assets/illustrations');
const CONTENT_EMOJI_DIRECTORY = path.join(ASSET_DIRECTORY, 'content');

/** The editor site tints a drawing through CSS, so only the browser can compute its tones. */
function shiftColor(color: string, tone: Tone): string {
  if (color !== 'currentColor') return shiftHexColor(color, tone);
  const [red, green, blue] = TONE_OFFSETS[tone];
  return `rgb(from currentColor calc(r + ${red}) calc(g + ${green}) calc(b + ${blue}))`;
}

/** A browser resolves gradient ids across the page. */
function prefixGradientIds(svg: string, prefix: string): string {
  return svg.replace(/ id="|url\(#/g, `$&${prefix}-`);
}

/** Returns the editor site's picture files, keyed by their path relative to EXPORT_DIRECTORY. */
export function buildIllustrationFiles(): Map<string, Buffer> {
  const files = new Map<string, Buffer>();
  files.set('pictures/LICENSE', readFileSync(path.join(ASSET_DIRECTORY, 'LICENSE')));
  for (const fileName of readdirSync(CONTENT_EMOJI_DIRECTORY)) {
    files.set(`pictures/${fileName}`, readFileSync(path.join(CONTENT_EMOJI_DIRECTORY, fileName)));
  }
  for (const [id, drawFood] of Object.entries(FOOD_DRAWINGS)) {
    const document = buildSvgDocument(drawFood(), {
      canvas: FOOD_CANVAS,
      tint: 'currentColor',
      shiftColor,
    });
    const svg = prefixGradientIds(document, `pictures-${id}`);
    files.set(`pictures/${id}.svg`, Buffer.from(svg.replace(/>\s+</g, '><')));
  }
  return files;
}
