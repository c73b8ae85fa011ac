import type { PhraseToken } from './phraseTokens.ts';

type AnyToken = PhraseToken<{ group: string }>;
type TokenKind = AnyToken['kind'];

const CLAUSE_STARTS: TokenKind[] = ['sentenceEnd', 'openingBracket'];
const ITEM_STARTS: TokenKind[] = [...CLAUSE_STARTS, 'separator', 'closingBracket'];

/**
 * Removes the words that a text denies: "dairy-free", "no egg", "free from milk and soy". Where
 * the reach of a negation is ambiguous, the words stay.
 */
export function removeNegatedTokens<Token extends AnyToken>(allTokens: Token[]): Token[] {
  const tokens = allTokens.filter(({ kind }) => kind !== 'colon');
  const negatedTokens = new Set<AnyToken | undefined>();
  let hasIngredientInClause = false;
  // As in "not nut-free" and "cannot guarantee nut free".
  let isClaimDenied = false;

  tokens.forEach((token, index) => {
    if (CLAUSE_STARTS.includes(token.kind)) hasIngredientInClause = false;
    if (ITEM_STARTS.includes(token.kind)) isClaimDenied = false;
    if (isIngredient(token) && tokens[index + 1]?.kind !== 'free') hasIngredientInClause = true;
    if (token.kind === 'not' || token.kind === 'precaution') isClaimDenied = true;
    if (isClaimDenied) return;

    if (token.kind === 'free' && isWord(tokens[index - 1])) negatedTokens.add(tokens[index - 1]);
    if (token.kind === 'no' || token.kind === 'freeFrom') {
      const words = listNegatedWords(tokens, index, hasIngredientInClause);
      words.forEach((word) => negatedTokens.add(word));
    }
  });
  return tokens.filter((token) => !negatedTokens.has(token));
}

/**
 * Returns the word after the negation at `negationIndex`, and the rest of a list that "or" closes,
 * or "and" after "free from". Among ingredients, a comma or "and" starts the next one instead.
 */
function listNegatedWords(
  tokens: AnyToken[],
  negationIndex: number,
  isAmongIngredients: boolean,
): AnyToken[] {
  const acceptsAnd = tokens[negationIndex]?.kind === 'freeFrom' && !isAmongIngredients;
  const firstIndex = negationIndex + 1;
  if (!isWord(tokens[firstIndex])) return [];

  let lastIndex = firstIndex;
  for (let index = firstIndex + 2; isWord(tokens[index]); index += 2) {
    const link = tokens[index - 1]?.kind;
    const isListOpen = link === 'separator' && !isAmongIngredients && lastIndex === firstIndex;
    if (link === 'or' || (link === 'and' && acceptsAnd)) lastIndex = index;
    else if (!isListOpen) break;
  }
  return tokens.slice(firstIndex, lastIndex + 1).filter(isWord);
}

function isWord(token: AnyToken | undefined): boolean {
  return token?.kind === 'term' || token?.kind === 'unknown';
}

function isIngredient(token: AnyToken): boolean {
  return token.kind === 'unknown' || (token.kind === 'term' && token.entry.group !== 'descriptor');
}
