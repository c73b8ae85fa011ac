import type { ReactElement } from 'react';
import { FeedingOverviewContent } from '@/components/feedingSummary/FeedingOverviewContent';
import { Button } from '@/components/ui/buttons/Button';
import { IconButton } from '@/components/ui/buttons/IconButton';
import { QueryView } from '@/components/ui/feedback/QueryView';
import { ActionFooter } from '@/components/ui/layout/ActionFooter';
import { Screen } from '@/components/ui/layout/Screen';
import { ScreenHeader } from '@/components/ui/layout/ScreenHeader';
import { useActiveBaby } from '@/contexts/BabiesContext';
import { useFeedingOverview } from '@/hooks/feedingSummary/useFeedingSummary';
import { useReportSharing } from '@/hooks/reports/useReportSharing';
import { useAsyncAction } from '@/hooks/ui/useAsyncAction';
import { openUrgentNotice } from '@/lib/navigation';

export default function FeedingSummaryScreen(): ReactElement {
  const baby = useActiveBaby();
  const overviewQuery = useFeedingOverview(baby.id);
  const shareSheet = useAsyncAction(useReportSharing(baby.id).shareDaycareSheet);

  return (
    <Screen>
      <ScreenHeader
        title={`What ${baby.name} can eat`}
        action={
          <IconButton
            icon="share-outline"
            label="Share as a PDF"
            isDisabled={shareSheet.isRunning}
            onPress={shareSheet.run}
          />
        }
      />
      <QueryView query={overviewQuery}>
        {(overview) => <FeedingOverviewContent overview={overview} />}
      </QueryView>
      <ActionFooter>
        <Button
          variant="destructive"
          icon="medkit"
          label="Emergency help"
          onPress={openUrgentNotice}
        />
      </ActionFooter>
    </Screen>
  );
}
