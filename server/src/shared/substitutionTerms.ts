interface TermSubstitution {
  replacedTerm: string;
  term: string;
}

const LETTER = '[a-zà-ÿ]';

/** Replaces in one pass, so that no substitute's own term is replaced again. */
export function createTermReplacer(substitutions: TermSubstitution[]): (text: string) => string {
  const termsByReplacedTerm = new Map(
    substitutions.map(({ replacedTerm, term }) => [replacedTerm.toLowerCase(), term]),
  );
  const alternatives = [...termsByReplacedTerm.keys()]
    .sort((first, second) => second.length - first.length)
    .map((term) => term.replace(/[.*+?^${}()|[\]\\]/g, '\\$&'));
  const pattern = new RegExp(`(?<!${LETTER})(?:${alternatives.join('|')})(?!${LETTER})`, 'gi');
  return (text) =>
    text.replace(pattern, (match) => {
      const term = termsByReplacedTerm.get(match.toLowerCase()) ?? match;
      const isCapitalized = match.charAt(0) !== match.charAt(0).toLowerCase();
      return isCapitalized ? term.charAt(0).toUpperCase() + term.slice(1) : term;
    });
}
