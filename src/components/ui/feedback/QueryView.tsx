import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Query } from '@/hooks/session/useSessionQuery';
import { RetryState } from './RetryState';
import { Skeleton } from './Skeleton';

interface QueryViewProps<Data> {
  query: Query<Data>;
  children: (data: Data) => ReactNode;
}

/** Renders a query's data, or its loading or error state inside the screen's gutter. */
export function QueryView<Data>({ query, children }: QueryViewProps<Data>): ReactNode {
  if (query.error) {
    return (
      <RetryState message="Everything you saved is still on this phone." onRetry={query.reload} />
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
