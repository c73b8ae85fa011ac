import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ContentList } from '@/components/content/ContentList';
import { Button } from '@/components/ui/buttons/Button';
import { EmptyState } from '@/components/ui/feedback/EmptyState';
import { Notice } from '@/components/ui/feedback/Notice';
import { ActionFooter } from '@/components/ui/layout/ActionFooter';
import { ScreenContent } from '@/components/ui/layout/ScreenContent';
import type { FlaggedRecord } from '@/db/outboxQueries';
import type { Catalog } from '@/domain/foods/catalog';
import { useFlaggedRecordActions } from '@/hooks/profile/useFlaggedRecords';
import { useAsyncAction } from '@/hooks/ui/useAsyncAction';
import { useDateFormatter } from '@/hooks/ui/useDateFormatter';
import { FlaggedRecordCard } from './FlaggedRecordCard';

interface FlaggedRecordListProps {
  records: FlaggedRecord[];
  catalog: Catalog;
}

export function FlaggedRecordList({ records, catalog }: FlaggedRecordListProps): ReactElement {
  const dateFormatter = useDateFormatter();
  const retryAll = useAsyncAction(useFlaggedRecordActions().retryAllRecords);

  if (records.length === 0) {
    return (
      <ScreenContent>
        <EmptyState
          pictureId="sparkles"
          tone="green"
          title="Nothing needs a look"
          message="Anything you edited or retried is sent as soon as Spoonlet can connect."
        >
          <Button label="Back to Profile" onPress={() => router.dismissTo('/profile')} />
        </EmptyState>
      </ScreenContent>
    );
  }
  return (
    <>
      <ContentList
        data={records}
        keyExtractor={(flagged) => String(flagged.entryId)}
        ListHeaderComponent={
          <View className="p-1.5">
            <Notice
              tone="yellow"
              icon="alert-circle"
              message="These changes are saved on this phone only. Other phones can’t see them yet."
            />
          </View>
        }
        renderItem={({ item }) => (
          <View className="p-1.5">
            <FlaggedRecordCard flagged={item} catalog={catalog} dateFormatter={dateFormatter} />
          </View>
        )}
      />
      {records.length > 1 && (
        <ActionFooter>
          <Button
            icon="sync-outline"
            label="Retry all"
            isLoading={retryAll.isRunning}
            onPress={retryAll.run}
          />
        </ActionFooter>
      )}
    </>
  );
}
