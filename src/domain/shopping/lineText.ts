import type { MeasurementSystem } from '@/domain/measures/amounts';
import { removeDuplicates } from '@/utils/collections';
import type { IsoDate } from '@/utils/dates';
import { groupIntoSections } from './householdList';
import type { PlannedLine, ShoppingLine } from './lines';
import { formatPurchaseAmounts } from './purchaseAmounts';

export const AFFECTED_LINE_TEXT = 'For a meal to replace';

/** Returns "3" or, when more is needed after a tick, "1 more". It is empty if no amount is known. */
export function formatLineAmount(line: PlannedLine, system: MeasurementSystem): string {
  const { missingAmounts, hasStock } = line.coverage;
  if (missingAmounts.length === 0) {
    return formatPurchaseAmounts(
      line.demands.map(({ amount }) => amount),
      system,
    );
  }
  const text = formatPurchaseAmounts(missingAmounts, system);
  return hasStock ? `${text || 'Some'} more` : text;
}

/** Names the dishes that need the line, then the days on which it is served by itself. */
export function formatLineMeals(
  { demands }: PlannedLine,
  formatWeekday: (date: IsoDate) => string,
): string {
  const titles = demands.flatMap(({ dishTitle }) => dishTitle ?? []);
  const dates = demands.filter(({ dishTitle }) => dishTitle === null).map(({ date }) => date);
  const weekdays = removeDuplicates(dates).map(formatWeekday).join(', ');
  return [...removeDuplicates(titles), weekdays].filter(Boolean).join(' · ');
}

/** Returns the lines that are not ticked as plain text, with their warnings. */
export function formatSharedList(lines: ShoppingLine[], system: MeasurementSystem): string {
  const sections = groupIntoSections(lines.filter(({ isChecked }) => !isChecked)).map((section) =>
    [section.title, ...section.lines.map((line) => formatSharedLine(line, system))].join('\n'),
  );
  return ['Shopping list', ...sections].join('\n\n');
}

export function listLineNotes(line: ShoppingLine): string[] {
  return [
    ...line.cautions.map(({ text }) => text),
    ...(line.type === 'planned' && line.isAffected ? [AFFECTED_LINE_TEXT] : []),
    ...(line.labelHint === null ? [] : [line.labelHint]),
  ];
}

function formatSharedLine(line: ShoppingLine, system: MeasurementSystem): string {
  const amount = line.type === 'planned' ? formatLineAmount(line, system) : '';
  const notes = listLineNotes(line).join('. ');
  return `- ${line.name}${amount && `, ${amount}`}${notes && ` (${notes})`}`;
}
