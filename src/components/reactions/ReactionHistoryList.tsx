import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ContentList } from '@/components/content/ContentList';
import { EmptyState } from '@/components/ui/feedback/EmptyState';
import { IconTile } from '@/components/ui/display/IconTile';
import { ListRow } from '@/components/ui/layout/ListRow';
import { RowGroup } from '@/components/ui/layout/RowGroup';
import type { ReactionEvent } from '@/domain/reactions/reactionHistory';
import { useDateFormatter } from '@/hooks/ui/useDateFormatter';
import { ReactionCard } from './ReactionCard';

function DoctorReportLink(): ReactElement {
  return (
    <View className="px-1.5 pb-3 pt-1">
      <RowGroup>
        <ListRow
          title="Share with your doctor"
          subtitle="A report of foods, symptoms and times"
          leading={<IconTile icon="document-text" tone="purple" />}
          onPress={() => router.navigate('/reports')}
        />
      </RowGroup>
    </View>
  );
}

interface ReactionHistoryListProps {
  events: ReactionEvent[];
}

export function ReactionHistoryList({ events }: ReactionHistoryListProps): ReactElement {
  const dateFormatter = useDateFormatter();

  return (
    <ContentList
      data={events}
      keyExtractor={(event) => event.key}
      ListHeaderComponent={events.length > 0 ? DoctorReportLink : null}
      ListEmptyComponent={
        <EmptyState
          pictureId="rainbow"
          tone="blue"
          title="No reactions logged"
          message="If you notice something after a meal, even hours later, you can add it here."
        />
      }
      renderItem={({ item }) => (
        <View className="px-1.5 pb-3">
          <ReactionCard event={item} dateFormatter={dateFormatter} />
        </View>
      )}
    />
  );
}
