import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/buttons/Button';
import { AppText } from '@/components/ui/display/AppText';
import { Card } from '@/components/ui/layout/Card';
import { useActiveBaby } from '@/contexts/BabiesContext';
import type { ReportEntry } from '@/domain/triedFoods/triedReport';
import { useTriedReportActions } from '@/hooks/triedFoods/useTriedReport';
import { useAsyncAction } from '@/hooks/ui/useAsyncAction';
import { useUndoToast } from './useUndoToast';

interface ReportedEntryCardProps {
  entry: ReportEntry;
}

export function ReportedEntryCard({ entry }: ReportedEntryCardProps): ReactElement {
  const baby = useActiveBaby();
  const { withdrawEntry } = useTriedReportActions(baby.id);
  const showUndoToast = useUndoToast(baby.id);
  const withdrawal = useAsyncAction(async () =>
    showUndoToast('Taken back', await withdrawEntry(entry)),
  );

  return (
    <Card className="gap-0.5">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <AppText variant="item">Reported by you</AppText>
        <Button variant="link" label="Take back" className="-my-2" onPress={withdrawal.run} />
      </View>
      <AppText variant="caption" color="muted">
        {entry.type === 'allergen'
          ? `${baby.name} already ate this with no reaction, so it counts as introduced.`
          : `${baby.name} had already tried this. No date needed.`}
      </AppText>
    </Card>
  );
}
