import type { ReactElement } from 'react';
import { FlaggedRecordList } from '@/components/profile/FlaggedRecordList';
import { QueryView } from '@/components/ui/feedback/QueryView';
import { Screen } from '@/components/ui/layout/Screen';
import { ScreenHeader } from '@/components/ui/layout/ScreenHeader';
import { useFlaggedRecords } from '@/hooks/profile/useFlaggedRecords';

export default function FlaggedRecordsScreen(): ReactElement {
  const query = useFlaggedRecords();

  return (
    <Screen>
      <ScreenHeader title="Needs a look" />
      <QueryView query={query}>{(data) => <FlaggedRecordList {...data} />}</QueryView>
    </Screen>
  );
}
