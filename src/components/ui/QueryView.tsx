import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Query } from '@/hooks/useSessionQuery';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Skeleton } from './Skeleton';

interface QueryViewProps<Data> {
  query: Query<Data>;
  children: (data: Data) => ReactNode;
}

/** Renders a query's data, or its loading or error state inside the screen's gutter. */
export function QueryView<Data>({ query, children }: QueryViewProps<Data>): ReactNode {
  if (query.error) {
    return (
      <EmptyState
        pictureId="cloud"
        tone="blue"
        title="This didn’t load"
        message="Everything you saved is still on this phone."
      >
        <Button label="Try again" icon="refresh" onPress={query.reload} />
      </EmptyState>
    );
  }
  if (query.data === undefined) {
    return (
      <View className="flex-1 overflow-hidden p-4">
        <Skeleton />
      </View>
    );
  }
  return children(query.data);
}
