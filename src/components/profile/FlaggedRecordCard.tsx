import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ReactionBadge } from '@/components/reactions/ReactionBadge';
import { AppText } from '@/components/ui/display/AppText';
import { Button } from '@/components/ui/buttons/Button';
import { Card } from '@/components/ui/layout/Card';
import { useConfirm } from '@/components/ui/overlays/useConfirm';
import { useBabies } from '@/contexts/BabiesContext';
import type { FlaggedRecord } from '@/db/outboxQueries';
import type { Catalog } from '@/domain/foods/catalog';
import { useAsyncAction } from '@/hooks/ui/useAsyncAction';
import { useFlaggedRecordActions } from '@/hooks/profile/useFlaggedRecords';
import type { DateFormatter } from '@/utils/formatDate';
import { formatDiscardWarning, formatRejection, getFlaggedTitle } from './flaggedRecordText';
import { useFlaggedRecordEditor } from './useFlaggedRecordEditor';

interface FlaggedRecordCardProps {
  flagged: FlaggedRecord;
  catalog: Catalog;
  dateFormatter: DateFormatter;
}

export function FlaggedRecordCard({
  flagged,
  catalog,
  dateFormatter,
}: FlaggedRecordCardProps): ReactElement {
  const { type, record, entryId } = flagged;
  const babyId = 'babyId' in record ? record.babyId : record.id;
  const baby = useBabies().babies.find(({ id }) => id === babyId);
  const openEditor = useFlaggedRecordEditor(flagged, baby);
  const recordActions = useFlaggedRecordActions();
  const requestConfirmation = useConfirm();
  const title = getFlaggedTitle(flagged, catalog);
  const details = [
    type !== 'babies' && baby?.name,
    type === 'foodLogs' && dateFormatter.formatLogTime(record),
  ].filter(Boolean);

  const retryRecord = useAsyncAction(() => recordActions.retryRecord(entryId));
  const discardRecord = useAsyncAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: 'Discard this change?',
      message: formatDiscardWarning(flagged),
      confirmLabel: 'Discard',
      cancelLabel: 'Keep it',
      isDestructive: true,
    });
    if (isConfirmed) await recordActions.discardRecord(entryId);
  });

  return (
    <Card padding="none" className="gap-2 px-4 pb-1 pt-4">
      <View className="flex-row flex-wrap items-start justify-between gap-2">
        <View className="max-w-full">
          <AppText variant="item">{title}</AppText>
          {details.length > 0 && (
            <AppText variant="caption" color="muted">
              {details.join(' · ')}
            </AppText>
          )}
        </View>
        {type === 'foodLogs' && <ReactionBadge reaction={record.reaction} />}
      </View>
      <AppText>{formatRejection(flagged)}</AppText>
      <View className="flex-row flex-wrap gap-x-5 border-t border-border pt-1">
        {openEditor && (
          <Button
            variant="link"
            icon="create-outline"
            label="Edit"
            accessibilityLabel={`Edit ${title}`}
            onPress={openEditor}
          />
        )}
        <Button
          variant="link"
          icon="refresh"
          label="Retry"
          accessibilityLabel={`Retry ${title}`}
          onPress={retryRecord.run}
        />
        <Button
          variant="destructiveLink"
          label="Discard"
          accessibilityLabel={`Discard ${title}`}
          className="ml-auto"
          onPress={discardRecord.run}
        />
      </View>
    </Card>
  );
}
