import { useState, type ReactElement, type ReactNode } from 'react';
import { Button } from '@/components/ui/buttons/Button';
import { AppText } from '@/components/ui/display/AppText';
import { RowGroup } from '@/components/ui/layout/RowGroup';
import { Section } from '@/components/ui/layout/Section';

const PAGE_SIZE = 10;

interface PagedSectionProps<Item> {
  title: string;
  hint?: string;
  items: Item[];
  /** Returns an element with a key. */
  renderRow: (item: Item) => ReactElement;
}

/** Shows a list of any length a page at a time, and nothing for an empty one. */
export function PagedSection<Item>({
  title,
  hint,
  items,
  renderRow,
}: PagedSectionProps<Item>): ReactNode {
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);

  if (items.length === 0) return null;
  return (
    <Section title={title}>
      {hint !== undefined && (
        <AppText variant="caption" color="muted">
          {hint}
        </AppText>
      )}
      <RowGroup>{items.slice(0, visibleCount).map(renderRow)}</RowGroup>
      {items.length > visibleCount && (
        <Button
          variant="link"
          label={`Show more (${items.length - visibleCount} left)`}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </Section>
  );
}
