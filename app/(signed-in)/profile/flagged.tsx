import type { ReactElement } from 'react';
import { FlaggedRecordList } from '@/components/profile/FlaggedRecordList';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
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
