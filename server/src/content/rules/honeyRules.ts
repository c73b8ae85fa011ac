import { listIssues, type FieldIssue } from './issues.js';
import { listMentions } from './mentions.js';
import { SENTENCE_PATTERN } from './proseTokens.js';
import type { RuleContext } from './ruleContext.js';

const HONEY_MIN_AGE_MONTHS = 12;

const WARNING_PATTERN =
  /\b(botulism|waits?|(12|twelve) months|first birthday|(age|under|over|turns?) (1|2|one|two))\b/i;
/** An instruction, an amount or a benefit, unlike "some loaves contain honey". */
const SUGGESTION_PATTERNS = [
  /(^\W*(\w+ )?|, |\b(then|you can) )(add|stir|drizzle|sweeten|mix|mash|blend|give|offer|try|serve|spread|top|dip|use|rub|put|thin)\b.*\bhoney/i,
  /\b(little|(\w*spoon(ful)?|tsp|drop|drizzle|dab|touch|bit)s? of)( \w+)? honey/i,
  /\bhoney( \w+){0,3} (soothes?|helps?|eases?|sweetens?|is (fine|safe|good))\b/i,
];

function suggestsHoney(context: RuleContext, sentence: string): boolean {
  return (
    SUGGESTION_PATTERNS.some((pattern) => pattern.test(sentence)) &&
    !WARNING_PATTERN.test(sentence) &&
    listMentions(context, sentence).some(({ text }) => text === 'honey')
  );
}

/** Refuses advice that suggests honey to parents of a baby of `minAgeMonths`. */
export function findHoneyIssues(
  context: RuleContext,
  minAgeMonths: number,
  textsByPath: Record<string, string | null>,
): FieldIssue[] {
  if (minAgeMonths >= HONEY_MIN_AGE_MONTHS) return [];
  return Object.entries(textsByPath).flatMap(([path, text]) => {
    const sentence = text?.match(SENTENCE_PATTERN)?.find((part) => suggestsHoney(context, part));
    if (!sentence) return [];
    return listIssues(
      path,
      `“${sentence.trim()}” suggests honey, and parents of young babies read this. Take it out, or say in that sentence that honey waits until ${HONEY_MIN_AGE_MONTHS} months.`,
    );
  });
}
