import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/buttons/Button';
import type { LogEntry } from '@/domain/logging/meals';
import { useDateFormatter } from '@/hooks/ui/useDateFormatter';
import { LogRow } from './LogRow';

const PREVIEW_LOG_COUNT = 5;

interface LogHistoryProps {
  /** Newest first. */
  entries: LogEntry[];
  showsFood?: boolean;
  onSeeAll: () => void;
}

/** Previews the latest logs. LogList shows all of them, virtualized. */
export function LogHistory({ entries, showsFood, onSeeAll }: LogHistoryProps): ReactElement {
  const dateFormatter = useDateFormatter();

  return (
    <View className="gap-2">
      {entries.slice(0, PREVIEW_LOG_COUNT).map((entry) => (
        <LogRow
          key={entry.log.id}
          entry={entry}
          dateFormatter={dateFormatter}
          showsFood={showsFood}
        />
      ))}
      {entries.length > PREVIEW_LOG_COUNT && (
        <Button variant="link" label={`See all ${entries.length} logs`} onPress={onSeeAll} />
      )}
    </View>
  );
}
