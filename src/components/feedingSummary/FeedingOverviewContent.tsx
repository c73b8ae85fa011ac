import { useState, type ReactElement } from 'react';
import { ContactsSection } from '@/components/contacts/ContactsSection';
import { DownloadRetry } from '@/components/content/DownloadRetry';
import { useSyncRefreshControl } from '@/components/ui/feedback/useSyncRefreshControl';
import { SearchField } from '@/components/ui/forms/SearchField';
import { ScreenContent } from '@/components/ui/layout/ScreenContent';
import type { FeedingOverview } from '@/services/feedingSummaryService';
import { DontGiveSection } from './DontGiveSection';
import { EatenFoodsSection } from './EatenFoodsSection';
import { FoodCheckResults } from './FoodCheckResults';
import { NotYetSection } from './NotYetSection';

interface FeedingOverviewContentProps {
  overview: FeedingOverview;
}

export function FeedingOverviewContent({ overview }: FeedingOverviewContentProps): ReactElement {
  const refreshControl = useSyncRefreshControl();
  const [searchText, setSearchText] = useState('');
  const query = searchText.trim();

  return (
    <ScreenContent refreshControl={refreshControl}>
      <SearchField
        label="Check a food or paste a label"
        value={searchText}
        onChangeText={setSearchText}
      />
      {query === '' ? (
        <>
          <DontGiveSection overview={overview} />
          <NotYetSection summary={overview} />
          <EatenFoodsSection overview={overview} />
        </>
      ) : (
        <FoodCheckResults profile={overview.profile} query={query} />
      )}
      <ContactsSection contacts={overview.contacts} />
      {overview.isContentMissing && <DownloadRetry title="Foods aren’t on this phone yet" />}
    </ScreenContent>
  );
}
