import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { CUT_DRAWINGS, DISH_DRAWINGS, FOOD_DRAWINGS } from '@/components/illustrations/drawings';
import {
  buildSvgDocument,
  CUT_CANVAS,
  DISH_CANVAS,
  FOOD_CANVAS,
} from '@/components/illustrations/drawings/svgDocument';

export const EXPORT_DIRECTORY = path.join(__dirname, '../server/public/illustrations');

const ASSET_DIRECTORY = path.join(__dirname, '../assets/illustrations');
const CONTENT_EMOJI_DIRECTORY = path.join(ASSET_DIRECTORY, 'content');
const DRAWING_SETS = [
  { directory: 'pictures', drawings: FOOD_DRAWINGS, canvas: FOOD_CANVAS },
  { directory: 'cuts', drawings: CUT_DRAWINGS, canvas: CUT_CANVAS },
  { directory: 'dishes', drawings: DISH_DRAWINGS, canvas: DISH_CANVAS },
];

/** Returns the editor site's picture files, keyed by their path relative to EXPORT_DIRECTORY. */
export function buildIllustrationFiles(): Map<string, Buffer> {
  const files = new Map<string, Buffer>();
  files.set('pictures/LICENSE', readFileSync(path.join(ASSET_DIRECTORY, 'LICENSE')));
  for (const fileName of readdirSync(CONTENT_EMOJI_DIRECTORY)) {
    files.set(`pictures/${fileName}`, readFileSync(path.join(CONTENT_EMOJI_DIRECTORY, fileName)));
  }
  for (const { directory, drawings, canvas } of DRAWING_SETS) {
    for (const [id, markup] of Object.entries(drawings)) {
      const idPrefix = `${directory}-${id}`;
      const svg = buildSvgDocument(markup, { canvas, tint: 'currentColor', idPrefix });
      files.set(`${directory}/${id}.svg`, Buffer.from(svg.replace(/>\s+</g, '><')));
    }
  }
  return files;
}
