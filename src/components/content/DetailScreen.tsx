import type { ReactElement, ReactNode } from 'react';
import { QueryView } from '@/components/ui/feedback/QueryView';
import { Screen } from '@/components/ui/layout/Screen';
import { ScreenContent } from '@/components/ui/layout/ScreenContent';
import { ScreenHeader } from '@/components/ui/layout/ScreenHeader';
import type { Query } from '@/hooks/session/useSessionQuery';

interface DetailScreenProps<Item> {
  query: Query<Item | null>;
  /** Shown when the result of `query` is null. */
  missingState: ReactNode;
  /** Renders the item with its own header. */
  children: (item: Item) => ReactNode;
}

/** The screen of one food, allergen, recipe or article, with its loading and error states. */
export function DetailScreen<Item>({
  query,
  missingState,
  children,
}: DetailScreenProps<Item>): ReactElement {
  if (query.data && !query.error) return <Screen>{children(query.data)}</Screen>;

  return (
    <Screen>
      <ScreenHeader />
      <QueryView query={query}>{() => <ScreenContent>{missingState}</ScreenContent>}</QueryView>
    </Screen>
  );
}
