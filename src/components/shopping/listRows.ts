import type { RowPosition } from '@/components/tracker/CardRow';
import { groupIntoSections, type ListSection } from '@/domain/shopping/householdList';
import type { ShoppingLine } from '@/domain/shopping/lines';

export type ShoppingRow = { key: string } & (
  | { type: 'heading' | 'staplesHeading'; section: ListSection }
  | { type: 'line'; line: ShoppingLine; position: RowPosition }
);

/** The heading of the staples is the first row of their card. */
export function listShoppingRows(lines: ShoppingLine[], showsStaples: boolean): ShoppingRow[] {
  return groupIntoSections(lines).flatMap((section): ShoppingRow[] => {
    const isStaples = section.id === 'staples';
    const shownLines = isStaples && !showsStaples ? [] : section.lines;
    return [
      { type: isStaples ? 'staplesHeading' : 'heading', key: section.id, section },
      ...shownLines.map((line, index): ShoppingRow => {
        const position = {
          isFirst: index === 0 && !isStaples,
          isLast: index === shownLines.length - 1,
        };
        return { type: 'line', key: line.id, line, position };
      }),
    ];
  });
}
