import type { Queryable } from '../db/pool.js';
import type { FieldIssue } from './publishingRules.js';
import { findItem, listItems } from './queries.js';
import type { TermInput } from './termSchema.js';

/** The app matches a phrase only between punctuation marks, so one that holds any never matches. */
const PHRASE_PATTERN = /^[\p{L}\p{N}][\p{L}\p{M}\p{N} '’-]*$/u;

/** Returns the terms that phones check labels with. */
export async function listPublishedTerms(client: Queryable): Promise<TermInput[]> {
  const items = await listItems(client, 'terms');
  return items.filter(({ status }) => status === 'published').map(({ data }) => data);
}

/** Ignores case, accents, hyphens, apostrophes and a plural ending. */
function getPhraseKey(phrase: string): string {
  return phrase
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{M}'’]/gu, '')
    .replace(/[ -]+/g, ' ')
    .replace(/(?<=..[^s])s$/, '')
    .replace(/ie$/, 'y')
    .replace(/(?<=o|ch|sh|ss|x)e$/, '');
}

function checkPhrase(phrase: string, termNamesByKey: Map<string, string>): string | null {
  if (!PHRASE_PATTERN.test(phrase)) {
    return `Write “${phrase}” as one name, without commas, brackets or other punctuation.`;
  }
  const termName = termNamesByKey.get(getPhraseKey(phrase));
  return termName === undefined ? null : `“${phrase}” already belongs to the term ${termName}.`;
}

/** A phrase has one meaning, so a new term cannot hide the allergens of another. */
function findPhraseIssues(term: TermInput, otherTerms: TermInput[]): FieldIssue[] {
  const termNamesByKey = new Map(
    otherTerms.flatMap(({ name, aliases }) =>
      [name, ...aliases].map((phrase) => [getPhraseKey(phrase), name] as const),
    ),
  );
  return [term.name, ...term.aliases].flatMap((phrase, index) => {
    const message = checkPhrase(phrase, termNamesByKey);
    return message === null ? [] : { path: index === 0 ? 'name' : 'aliases', message };
  });
}

function findGroupIssues(term: TermInput): FieldIssue[] {
  const isHarmless =
    term.foodId === null && [...term.allergenIds, ...term.possibleAllergenIds].length === 0;
  if (term.group !== 'descriptor' || isHarmless) return [];
  return [{ path: 'group', message: 'A harmless word can’t have an allergen or a linked food.' }];
}

async function findFoodLinkIssues(client: Queryable, { foodId }: TermInput): Promise<FieldIssue[]> {
  if (foodId === null) return [];
  const food = await findItem(client, 'foods', foodId);
  if (food && food.status !== 'draft') return [];
  return [{ path: 'foodId', message: 'Publish this food first, or choose another.' }];
}

/** Returns what prevents publishing `term`. */
export async function findTermIssues(client: Queryable, term: TermInput): Promise<FieldIssue[]> {
  const otherTerms = (await listPublishedTerms(client)).filter(({ id }) => id !== term.id);
  return [
    ...findPhraseIssues(term, otherTerms),
    ...findGroupIssues(term),
    ...(await findFoodLinkIssues(client, term)),
  ];
}
