import type { PhraseIndex } from '../../shared/phraseIndex.js';
import { removeNegatedTokens } from '../../shared/phraseNegations.js';
import { cleanText, tokenizeText, type PhraseToken } from '../../shared/phraseTokens.js';
import { correctSpelling } from './misspellings.js';

type Token = PhraseToken<{ group: string }>;

/** The point of an amount, such as 0.5 or .5, does not end a sentence. */
export const SENTENCE_PATTERN = /(?:(?<!\p{L})\.\d|[^.!?\n])+/gu;

/** Warnings and comparisons. Like "no", each excludes only the food that follows it. */
const NEGATIONS = [
  /(?<!why )\b(never|not|don[’']t)( (add|use|give|offer|serve|need|sweeten with|with))?\b(?! \w+[- ]free)/g,
  /\b(instead of|in place of|rather than|minus|avoid|skip|omit|leav(e|ing) (out|off))\b/g,
  /\b(size|width|length|thickness|texture|consistency|shape|color) of\b/g,
  /\b((look|feel|taste|smell|cook|spread|pour)(s|ing)?( \w+){0,2}|shaped|much|just|it|them) like\b/g,
  /\blike\b(?<!\b(you|add|use|try|offer|serve|with|in|into|on|something)\b[^.]*)/g,
  /(?<!\b(?:more|less|better) )\bthan\b|\bunlike\b|\bas (?!well|much|soon|long)\w+ as\b|\byou would( use)?\b/g,
];

/** Food words that are used for a size, a shape, a texture, a tool, an action or a condition. */
const NON_FOOD_PHRASES = [
  /\p{L}+-(sized?|like|shaped|style|colored|thin)\b/gu,
  /\p{L}+ (allerg(y|ies|ic)|intolerance|masher|grater|cutter|baller|cooker|brush)\b/gu,
  /\p{L}+ (must wait|(is|are) (not safe|unsafe|(a )?choking))\b/gu,
  /\b(muffin|cake|cookie|bread|pizza|egg) (tin|pan|cup|tray|sheet|case|liner|wheel|knife)s?\b/g,
  /\b(tea towel|fish (it |them )?out|fish slice|label (it |them )?with the date|(?<!use |add |in )half and half with|orange (flesh|color)|(low|less)[- ](salt|sugar))/g,
  /\b(cream|flour|butter)(?<=\b(?:to|into|make|is) an? (?:(?!with |of |and )[\p{L}-]+,? ){0,2}\w+)(?=[.,]| and | of )/gu,
  /(?<=^|[.,;] |\b(?:and|then|to|lightly) )(toast|sandwich)(?= (the|it|them|a|until|lightly|in a|for \d+)\b)/g,
];

/** Breast milk or formula, which a baby has whatever else it avoids. */
const USUAL_MILK_PATTERN = /\b(baby[’']s|their) usual milk\b/g;

const PREPOSITIONS = new Set(
  'with in into on to for but plus over as at by from just only'.split(' '),
);

/** The descriptor terms hold the modifiers that labels use. */
const MODIFIERS = new Set('runny usual regular ordinary your much'.split(' '));

/** Such as the "any runny" of "without any runny honey". */
function isModifier(token: Token): boolean {
  if (token.kind === 'number' || ('text' in token && MODIFIERS.has(token.text))) return true;
  return (
    token.kind === 'term' && token.entry.group === 'descriptor' && !PREPOSITIONS.has(token.text)
  );
}

/** A label's negation covers one word, so this drops the modifiers between a negation and its food. */
function removeModifiers<Item extends Token>(tokens: Item[]): Item[] {
  let isAfterNegation = false;
  let isSkipping = false;
  return tokens.filter((token, index) => {
    const nextToken = tokens[index + 1];
    const isFollowedByNoun = nextToken && 'text' in nextToken && !PREPOSITIONS.has(nextToken.text);
    if (isSkipping && isModifier(token) && isFollowedByNoun) return false;
    if (token.kind === 'no') isAfterNegation = true;
    if (token.kind === 'sentenceEnd') isAfterNegation = false;
    isSkipping = token.kind === 'no' || (isAfterNegation && token.kind === 'or');
    return true;
  });
}

/** Reads an editor's text with the label matcher, without the foods that it only excludes. */
export function tokenizeProse<Entry extends { group: string }>(
  index: PhraseIndex<Entry>,
  text: string,
): PhraseToken<Entry>[] {
  let prose = cleanText(text).replace(USUAL_MILK_PATTERN, 'item');
  for (const pattern of NON_FOOD_PHRASES) prose = prose.replace(pattern, 'item');
  for (const pattern of NEGATIONS) prose = prose.replace(pattern, 'no');
  // As in "do not skip the egg".
  prose = prose.replace(/\bno no\b/g, '');
  const correctedTokens = tokenizeText(index, prose, (word) => [correctSpelling(index, word)]);
  // A negation at the start of a clause covers a whole list, as in "without wheat, milk or soy".
  const tokens = removeModifiers(correctedTokens).flatMap((token): PhraseToken<Entry>[] =>
    token.kind === 'no' ? [{ kind: 'sentenceEnd' }, token] : [token],
  );
  return removeNegatedTokens(tokens);
}
