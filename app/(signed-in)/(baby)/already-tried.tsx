import type { ReactElement } from 'react';
import { DownloadRetry } from '@/components/content/DownloadRetry';
import { TriedReportForm } from '@/components/triedFoods/TriedReportForm';
import { QueryView } from '@/components/ui/feedback/QueryView';
import { Screen } from '@/components/ui/layout/Screen';
import { ScreenHeader } from '@/components/ui/layout/ScreenHeader';
import { useActiveBaby } from '@/contexts/BabiesContext';
import { useTriedReportOptions } from '@/hooks/triedFoods/useTriedReport';

export default function AlreadyTriedScreen(): ReactElement {
  const baby = useActiveBaby();
  const optionsQuery = useTriedReportOptions(baby.id);
  const options = optionsQuery.data;

  return (
    <Screen>
      {options ? (
        <TriedReportForm key={options.profile.baby.id} options={options} />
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
