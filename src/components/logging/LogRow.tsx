import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ReactionBadge } from '@/components/reactions/ReactionBadge';
import { formatSymptoms } from '@/components/reactions/reactionText';
import { AppText } from '@/components/ui/display/AppText';
import { Card } from '@/components/ui/layout/Card';
import { IconButton } from '@/components/ui/buttons/IconButton';
import { useOpenOverlay } from '@/contexts/OverlayContext';
import type { LogEntry } from '@/domain/logging/meals';
import { readFoodValues } from '@/domain/logging/recordedValues';
import { hasReaction } from '@/domain/reactions/reactions';
import { useAuthorName } from '@/hooks/caregivers/useAuthorName';
import type { DateFormatter } from '@/utils/formatDate';
import { formatLogSummary } from '@/utils/formatText';
import { LikingFace } from './LikingFace';
import { LogActionsSheet } from './LogActionsSheet';
import { SwipeableLog } from './SwipeableLog';

interface LogRowProps {
  entry: LogEntry;
  dateFormatter: DateFormatter;
  showsFood?: boolean;
}

export function LogRow({
  entry: { log, food },
  dateFormatter,
  showsFood = false,
}: LogRowProps): ReactElement {
  const openOverlay = useOpenOverlay();
  const getAuthorName = useAuthorName();
  const authorName = getAuthorName(log.createdByUserId);
  const reporterName = getAuthorName(log.reportedByUserId);
  const timeText = dateFormatter.formatLogTime(log);
  const values = readFoodValues(log);

  return (
    <SwipeableLog logIds={[log.id]}>
      <Card padding="none" className="flex-row items-center gap-3 py-3 pl-3.5 pr-1">
        {values.liking && <LikingFace liking={values.liking} size={32} />}
        <View accessible className="flex-1 gap-0.5">
          {showsFood && <AppText variant="item">{food.name}</AppText>}
          <AppText variant={showsFood ? 'caption' : 'label'}>{timeText}</AppText>
          <AppText variant="caption" color="muted">
            {formatLogSummary(values)}
          </AppText>
          {hasReaction(log) && (
            <View className="items-start gap-1 py-1">
              <ReactionBadge reaction={log.reaction} />
              {log.symptoms.length > 0 && (
                <AppText variant="caption">{formatSymptoms(log.symptoms)}</AppText>
              )}
              {reporterName !== null && (
                <AppText variant="caption" color="muted">
                  Reaction reported by {reporterName}
                </AppText>
              )}
            </View>
          )}
          {log.note !== null && <AppText variant="caption">“{log.note}”</AppText>}
          {authorName !== null && (
            <AppText variant="caption" color="muted">
              Logged by {authorName}
            </AppText>
          )}
        </View>
        <IconButton
          variant="plain"
          icon="ellipsis-horizontal"
          label={`Edit or delete: ${food.name}, ${timeText}`}
          onPress={() => openOverlay(<LogActionsSheet title={timeText} logIds={[log.id]} />)}
        />
      </Card>
    </SwipeableLog>
  );
}
