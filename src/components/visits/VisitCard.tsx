import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/display/AppText';
import { Badge } from '@/components/ui/display/Badge';
import { Card } from '@/components/ui/layout/Card';
import { VISIT_ANSWER_LABELS } from '@/domain/visits/visitOutcomes';
import type { VisitSummary } from '@/domain/visits/visitSummary';
import { useDateFormatter } from '@/hooks/ui/useDateFormatter';
import { formatList } from '@/utils/formatText';
import { capitalizeText } from '@/utils/text';
import { VISIT_ANSWER_STYLES } from './visitStyles';

interface VisitCardProps {
  visit: VisitSummary;
  onPress: () => void;
}

export function VisitCard({ visit, onPress }: VisitCardProps): ReactElement {
  const { formatDate } = useDateFormatter();

  return (
    <Card onPress={onPress} className="gap-2">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <AppText variant="item">{formatDate(visit.date)}</AppText>
        <AppText variant="control" color="link">
          Edit
        </AppText>
      </View>
      {visit.answers.map(({ answer, names }) => (
        <View key={answer} className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
          <Badge {...VISIT_ANSWER_STYLES[answer]} label={VISIT_ANSWER_LABELS[answer]} />
          <AppText className="shrink">{capitalizeText(formatList(names).toLowerCase())}</AppText>
        </View>
      ))}
      {visit.note !== null && <AppText color="muted">{visit.note}</AppText>}
    </Card>
  );
}
