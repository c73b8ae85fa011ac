import type { ReactElement, ReactNode } from 'react';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { ScreenContent } from '@/components/ui/ScreenContent';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import type { Query } from '@/hooks/useSessionQuery';
import { MissingContent, type ContentNoun } from './MissingContent';

interface ContentScreenProps<Item> {
  noun: ContentNoun;
  query: Query<Item | null>;
  /** Renders the item with its own header. */
  children: (item: Item) => ReactNode;
}

/** The screen of one recipe or article, with its loading, error and missing states. */
export function ContentScreen<Item>({
  noun,
  query,
  children,
}: ContentScreenProps<Item>): ReactElement {
  if (query.data && !query.error) return <Screen>{children(query.data)}</Screen>;
  return (
    <Screen>
      <ScreenHeader />
      <QueryView query={query}>
        {() => (
          <ScreenContent>
            <MissingContent noun={noun} />
          </ScreenContent>
        )}
      </QueryView>
    </Screen>
  );
}
