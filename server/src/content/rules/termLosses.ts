import { isDeepStrictEqual } from 'node:util';
import { buildPhraseIndex, getPhraseKey, removeNameQualifier } from '../../shared/phraseIndex.js';
import { cleanText, tokenizeText } from '../../shared/phraseTokens.js';
import { removeNegatedTokens } from '../../shared/phraseNegations.js';
import { ALLERGEN_LABELS } from '../labels.js';
import type { RuleContext, RuleItem, TermEntry, TermIndex } from './ruleContext.js';

/** A phrase that will warn of less on a label. */
interface TermLoss {
  phrase: string;
  /** The names of the allergens, or "Honey". */
  warnings: string[];
  /** It is the name of one of those, or of a food that has one. */
  isProtected: boolean;
}

const HONEY_WARNING = 'Honey';

function listEntryWarnings({ allergenIds, group }: TermEntry): string[] {
  return [
    ...allergenIds.map((id) => ALLERGEN_LABELS[id]),
    ...(group === 'honey' ? [HONEY_WARNING] : []),
  ];
}

function listWarnings(index: TermIndex, phrase: string): Set<string> {
  const tokens = removeNegatedTokens(tokenizeText(index, cleanText(phrase)));
  return new Set(
    tokens.flatMap((token) => ('entry' in token ? listEntryWarnings(token.entry) : [])),
  );
}

function listProtectedKeys(context: RuleContext, warning: string): string[] {
  const foodNames = [...context.foods.values()]
    .filter(({ allergenIds }) => allergenIds.some((id) => ALLERGEN_LABELS[id] === warning))
    .map(({ name }) => removeNameQualifier(name));
  return [warning, ...foodNames].map(getPhraseKey);
}

/** Covers an edit, a withdrawal, and a longer phrase that hides the words of another term. */
export function listTermLosses(
  context: RuleContext,
  { data: term, status }: RuleItem<'terms'>,
): TermLoss[] {
  const storedTerms = context.terms.filter(({ id }) => id === term.id);
  const nextTerms = status === 'published' ? [term] : [];
  if (isDeepStrictEqual(storedTerms, nextTerms)) return [];

  const otherTerms = context.terms.filter(({ id }) => id !== term.id);
  const nextIndex = buildPhraseIndex([...otherTerms, ...nextTerms], []);
  const phrases = [...storedTerms, ...nextTerms].flatMap(({ name, aliases }) => [name, ...aliases]);
  return [...new Set(phrases)].flatMap((phrase) => {
    const nextWarnings = listWarnings(nextIndex, phrase);
    const warnings = [...listWarnings(context.termIndex, phrase)].filter(
      (warning) => !nextWarnings.has(warning),
    );
    if (warnings.length === 0) return [];
    const isProtected = warnings.some((warning) =>
      listProtectedKeys(context, warning).includes(getPhraseKey(phrase)),
    );
    return { phrase, warnings, isProtected };
  });
}
