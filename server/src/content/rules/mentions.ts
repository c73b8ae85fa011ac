import { tokenizeText, type PhraseToken } from '../../shared/phraseTokens.js';
import type { TermGroup } from '../termSchema.js';
import type { AllergenId, Diet } from '../vocabulary.js';
import { FIXED_TERM_INDEX } from './fixedTerms.js';
import { tokenizeProse } from './proseTokens.js';
import type { RuleContext, TermEntry, TermIndex } from './ruleContext.js';

/** A food that a text names. */
export interface Mention {
  /** In lower case. */
  text: string;
  foodId: string | null;
  allergenIds: AllergenId[];
  diet: Diet;
  minAgeMonths: number;
  group: TermGroup;
  /** Up to two words or phrases that directly precede it. */
  previousTexts: string[];
}

const MIN_AGES_BY_GROUP: Partial<Record<TermGroup, number>> = { honey: 12, salt: 12, sugar: 12 };

/** Reads the words of `tokens` again, so that no term can hide a fixed one. */
export function listFixedMentions(tokens: PhraseToken<TermEntry>[]): Mention[] {
  const text = tokens.map((token) => ('text' in token ? token.text : ',')).join(' ');
  return tokenizeText(FIXED_TERM_INDEX, text).flatMap((token): Mention[] =>
    token.kind === 'term'
      ? [
          {
            ...token.entry,
            text: token.text,
            foodId: null,
            diet: 'vegan',
            group: 'ingredient',
            previousTexts: [],
          },
        ]
      : [],
  );
}

function listTermMentions(context: RuleContext, tokens: PhraseToken<TermEntry>[]): Mention[] {
  return tokens.flatMap((token, tokenIndex) => {
    if (token.kind !== 'term' || token.entry.group === 'descriptor') return [];
    const { foodId, allergenIds, diet, group } = token.entry;
    const food = context.foods.get(foodId ?? '');
    const minAgeMonths = Math.max(food?.minAgeMonths ?? 0, MIN_AGES_BY_GROUP[group] ?? 0);
    const previousTexts = tokens
      .slice(Math.max(tokenIndex - 2, 0), tokenIndex)
      .reduce<string[]>(
        (texts, previous) => ('text' in previous ? [...texts, previous.text] : []),
        [],
      );
    return { text: token.text, foodId, allergenIds, diet, minAgeMonths, group, previousTexts };
  });
}

export function listMentions(
  context: RuleContext,
  text: string,
  index: TermIndex = context.index,
): Mention[] {
  const tokens = tokenizeProse(index, text);
  return [...listTermMentions(context, tokens), ...listFixedMentions(tokens)];
}
