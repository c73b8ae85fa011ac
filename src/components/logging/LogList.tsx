import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ContentList } from '@/components/content/ContentList';
import { EmptyState } from '@/components/ui/feedback/EmptyState';
import type { LogEntry } from '@/domain/logging/meals';
import { useDateFormatter } from '@/hooks/ui/useDateFormatter';
import { LogRow } from './LogRow';

interface LogListProps {
  entries: LogEntry[];
  showsFood?: boolean;
}

export function LogList({ entries, showsFood }: LogListProps): ReactElement {
  const dateFormatter = useDateFormatter();

  return (
    <ContentList
      data={entries}
      keyExtractor={({ log }) => log.id}
      renderItem={({ item }) => (
        <View className="px-1.5 py-1">
          <LogRow entry={item} dateFormatter={dateFormatter} showsFood={showsFood} />
        </View>
      )}
      ListEmptyComponent={
        <EmptyState
          pictureId="bowl_with_spoon"
          title="No logs"
          message="Each taste you log will appear here."
        />
      }
    />
  );
}
