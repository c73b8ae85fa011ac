import { sanitizeText } from '@/utils/text';

/** A longer text is no food's name, and the patterns below are not linear in its length. */
const MAX_ENTRY_LENGTH = 200;

const NUMBER = String.raw`(?:about |approx\.? |~ ?)?\.?[\d¼-¾⅓-⅞][\d¼-¾⅓-⅞.,/ –-]*?`;
const QUANTITY_WORD = '(?:half an?|half|a few|a little|an?|one|two|three|four|some)';
const UNIT = String.raw`(?:${`
  tsp tbsp tbs teaspoon tablespoon spoonful spoon oz ounce g gr gram ml cup bowl jar pouch pouches
  serving portion handful piece pc slice cube bite bit taste scoop x`
  .trim()
  .split(/\s+/)
  .join('|')}|fl\.? ?oz)(?:s|\(s\))?\.?`;

const LEADING_AMOUNT = new RegExp(
  `^(?:${NUMBER}(?:${UNIT})?|${QUANTITY_WORD}(?: ${UNIT})?) (?:of )?(?:an? )?(?![\\d¼-¾⅓-⅞]|${UNIT} )`,
  'i',
);
const TRAILING_AMOUNT = new RegExp(`[ :(–-]+(?:${NUMBER}${UNIT}\\)?|${NUMBER}\\)|x ?\\d+)$`, 'i');
const BARE_AMOUNT = new RegExp(`^${NUMBER}${UNIT}$`, 'i');

/** A decimal comma, and a separator in parentheses, are part of their entry. */
const LIST_ENTRY = /(?:\([^()\n]*\)|\d,\d|[^,;\r\n])+/g;
const SPACED_SEPARATOR = / \+ | \/ (?!\d)/g;
const LIST_MARKER = /^(?:[-–•*]|\d+[.)]) /;

/** Returns the entries of a list that commas, semicolons, " + ", " / " or line breaks separate. "Pear, 2 tsp" has one. */
export function splitFoodList(text: string): string[] {
  return (text.replace(SPACED_SEPARATOR, ', ').match(LIST_ENTRY) ?? [])
    .map((entry) => entry.trim().replace(LIST_MARKER, ''))
    .filter((entry) => entry !== '' && !BARE_AMOUNT.test(entry));
}

/** Returns "Pear" for "2 tsp of Pear" and for "Pear (30 g)". */
export function removeAmount(entry: string): string {
  const text = sanitizeText(entry).replace(/\s+/g, ' ');
  if (text.length > MAX_ENTRY_LENGTH) return text;
  return text.replace(LEADING_AMOUNT, '').replace(TRAILING_AMOUNT, '') || text;
}
