import { useState, type ReactNode } from 'react';
import { RecipeRow } from '@/components/recipes/RecipeRow';
import { TrackerRow } from '@/components/tracker/TrackerRow';
import { Button } from '@/components/ui/buttons/Button';
import { RowGroup } from '@/components/ui/layout/RowGroup';
import { Section } from '@/components/ui/layout/Section';
import type { LinkedItems } from '@/domain/advice/linkedItems';
import { useDateFormatter } from '@/hooks/ui/useDateFormatter';

const PREVIEW_ROW_COUNT = 5;

interface LinkedItemSectionProps extends Partial<LinkedItems> {
  title: string;
  /** Shows only the first rows until the parent asks for all. */
  startsCollapsed?: boolean;
}

export function LinkedItemSection({
  title,
  foods = [],
  recipes = [],
  startsCollapsed = false,
}: LinkedItemSectionProps): ReactNode {
  const dateFormatter = useDateFormatter();
  const [isCollapsed, setIsCollapsed] = useState(startsCollapsed);
  const rows = [
    ...foods.map((status) => (
      <TrackerRow key={`food:${status.food.id}`} status={status} dateFormatter={dateFormatter} />
    )),
    ...recipes.map((listing) => (
      <RecipeRow key={`recipe:${listing.recipe.id}`} listing={listing} />
    )),
  ];
  const visibleRows = isCollapsed ? rows.slice(0, PREVIEW_ROW_COUNT) : rows;

  if (rows.length === 0) return null;
  return (
    <Section title={title}>
      <RowGroup>{visibleRows}</RowGroup>
      {visibleRows.length < rows.length && (
        <Button
          variant="link"
          label={`Show all ${rows.length}`}
          onPress={() => setIsCollapsed(false)}
        />
      )}
    </Section>
  );
}
