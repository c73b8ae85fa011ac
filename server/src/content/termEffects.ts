import { formatNounCount } from './labels.js';
import type { RuleContext, RuleItem } from './rules/ruleContext.js';
import { listTermLosses } from './rules/termLosses.js';
import type { SaveEffect } from './saveEffects.js';

export function listTermEffects(context: RuleContext, item: RuleItem<'terms'>): SaveEffect[] {
  const losses = listTermLosses(context, item);
  if (losses.length === 0) return [];
  const lossTexts = losses.map(({ phrase, warnings }) => `${warnings.join(' or ')} in “${phrase}”`);
  return [
    {
      description: `The label check and the publishing rules will no longer find ${lossTexts.join(', ')}.`,
      actionLabel: `drop ${formatNounCount(losses.length, 'warning')}`,
      items: [],
    },
  ];
}
