import { normalizeText } from '@shared/words';
import { TODDLER_STAGE } from '@/domain/babies/age';
import type { Article, ArticleTopic, Stage } from '@/lib/types';
import { sortByKeys } from '@/utils/collections';
import { memoizeByIdentity } from '@/utils/memoize';

const SAFETY_TOPICS: ArticleTopic[] = ['gagging_choking', 'allergens'];

/** Words that a typed question has and that select no article. */
const STOP_WORDS = new Set(
  'a after an and baby can child do does for has her his how i if in is it just my of on or should the to what when why with'.split(
    ' ',
  ),
);

/** Each word of the articles, with a pattern for the other ways that parents type it. */
const SYNONYM_PATTERNS: Record<string, RegExp> = {
  vomit: /\b(?:(?:threw|throw\w*) up|puk(?:e|ed|es|ing))\b/g,
  epinephrine: /\b(?:epi[- ]?pens?|adrenaline?|auto[- ]?injectors?)\b/g,
  choking: /\bchock\w*/g,
  diarrhea: /\bdiarr?h?o?ea\b/g,
  emergency: /\b(?:ambulance|911|999|112)\b/g,
};

/** Endings that the forms of one word differ in: choked and choking, allergy and allergic. */
const SUFFIXES = '(?:ing|ion|ies|ed|es|e|s|y|ctic|xis|ic)';
/** Captures a stem of 3 or more letters, without the doubled consonant of "gagged". */
const INFLECTED_WORD = new RegExp(`^(\\w{2,}?(\\w))\\2?${SUFFIXES}$`);

type SearchableListing = { article: Article; isLocked: boolean };

/** Bodies are long and often never searched, so each is normalized on first use. */
const getNormalizedFields = memoizeByIdentity(({ title, summary, body }: Article): string[] =>
  [title, summary, body ?? ''].map(normalizeText),
);

/**
 * Returns the listings that have a form of every word of `query`. A match in the title ranks above
 * one in the summary, then one in an unlocked body. Ties favor the safety topics, and then articles
 * from the same side of the first birthday as `stage`, since first aid changes on that day.
 */
export function searchArticles<Listing extends SearchableListing>(
  listings: Listing[],
  query: string,
  stage: Stage,
): Listing[] {
  const patterns = listQueryWords(query).map(buildWordPattern);
  if (patterns.length === 0) return [];

  const matches = listings.flatMap((listing) => {
    const fields = getSearchedFields(listing);
    const fieldIndexes = patterns.map((pattern) => fields.findIndex((text) => pattern.test(text)));
    if (fieldIndexes.includes(-1)) return [];
    return { listing, fieldRank: fieldIndexes.reduce((sum, index) => sum + index) };
  });
  return sortByKeys(matches, ({ listing: { article }, fieldRank }) => [
    fieldRank,
    Number(!SAFETY_TOPICS.includes(article.topic)),
    Number((article.stage === TODDLER_STAGE) !== (stage === TODDLER_STAGE)),
    article.stage,
    // The shorter of two matching titles is the more specific one.
    article.title.length,
  ]).map(({ listing }) => listing);
}

/** Keeps the stop words of a query that has no other word. */
function listQueryWords(query: string): string[] {
  const words: string[] = replaceSynonyms(normalizeText(query)).match(/[a-z0-9]+/g) ?? [];
  const keywords = words.filter((word) => !STOP_WORDS.has(word));
  return keywords.length > 0 ? keywords : words;
}

function replaceSynonyms(normalizedText: string): string {
  return Object.entries(SYNONYM_PATTERNS).reduce(
    (text, [word, pattern]) => text.replace(pattern, word),
    normalizedText,
  );
}

/** Matches a word that starts with `word`, which may be partly typed, or that shares its stem. */
function buildWordPattern(word: string): RegExp {
  const stem = word.replace(INFLECTED_WORD, '$1');
  return new RegExp(`\\b(?:${word}|${stem}(?:${stem.slice(-1)}?${SUFFIXES}?)\\b)`);
}

function getSearchedFields({ article, isLocked }: SearchableListing): string[] {
  const fields = getNormalizedFields(article);
  return isLocked ? fields.slice(0, -1) : fields;
}
