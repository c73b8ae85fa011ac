import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import type { LogEntry } from '@/domain/meals';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { LogRow } from './LogRow';

const INITIAL_ROW_COUNT = 5;
const PAGE_SIZE = 20;

interface LogHistoryProps {
  /** Newest first. */
  entries: LogEntry[];
  showsFood?: boolean;
}

/** Mounts its rows a page at a time, since it scrolls with a screen and cannot be virtualized. */
export function LogHistory({ entries, showsFood }: LogHistoryProps): ReactElement {
  const dateFormatter = useDateFormatter();
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const hiddenCount = entries.length - rowCount;

  return (
    <View className="gap-2">
      {entries.slice(0, rowCount).map((entry) => (
        <LogRow
          key={entry.log.id}
          entry={entry}
          dateFormatter={dateFormatter}
          showsFood={showsFood}
        />
      ))}
      {hiddenCount > 0 && (
        <Button
          variant="link"
          label={`Show earlier (${hiddenCount})`}
          onPress={() => setRowCount(rowCount + PAGE_SIZE)}
        />
      )}
    </View>
  );
}
