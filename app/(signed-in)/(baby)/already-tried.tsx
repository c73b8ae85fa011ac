import { useState, type ReactElement } from 'react';
import { getSurvivorId } from '@shared/babyMerges';
import { DownloadRetry } from '@/components/content/DownloadRetry';
import { TriedReportForm } from '@/components/triedFoods/TriedReportForm';
import { QueryView } from '@/components/ui/feedback/QueryView';
import { Screen } from '@/components/ui/layout/Screen';
import { ScreenHeader } from '@/components/ui/layout/ScreenHeader';
import { useActiveBaby, useBabies } from '@/contexts/BabiesContext';
import { useTriedReportOptions } from '@/hooks/triedFoods/useTriedReport';

export default function AlreadyTriedScreen(): ReactElement {
  const baby = useActiveBaby();
  const { tombstones } = useBabies();
  const [initialBabyId] = useState(baby.id);
  const optionsQuery = useTriedReportOptions(baby.id);
  const options = optionsQuery.data;

  /** The selection outlives a merge of its baby, but not a deletion. */
  function getFormKey(babyId: string): string {
    const isSameChild =
      getSurvivorId(tombstones, babyId) === getSurvivorId(tombstones, initialBabyId);
    return isSameChild ? initialBabyId : babyId;
  }

  return (
    <Screen>
      {options ? (
        <TriedReportForm key={getFormKey(options.profile.baby.id)} options={options} />
      ) : (
        <>
          <ScreenHeader title={`What has ${baby.name} tried?`} />
          <QueryView query={optionsQuery}>
            {() => <DownloadRetry title="The food guide isn’t on this phone yet" />}
          </QueryView>
        </>
      )}
    </Screen>
  );
}
