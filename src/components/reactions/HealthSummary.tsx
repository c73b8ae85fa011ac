import { openBrowserAsync } from 'expo-web-browser';
import type { ReactElement } from 'react';
import { ReviewerNote } from '@/components/content/ReviewerNote';
import { AppText } from '@/components/ui/display/AppText';
import { Card } from '@/components/ui/layout/Card';
import { Icon } from '@/components/ui/display/Icon';
import { IconTile } from '@/components/ui/display/IconTile';
import { ListRow } from '@/components/ui/layout/ListRow';
import { PageIntro } from '@/components/ui/layout/PageIntro';
import { RowGroup } from '@/components/ui/layout/RowGroup';
import { useAsyncAction } from '@/hooks/ui/useAsyncAction';
import type { HealthInfo } from '@/lib/types';
import { splitLines } from '@/utils/formatText';

interface HealthSummaryProps {
  healthInfo: HealthInfo;
}

export function HealthSummary({ healthInfo }: HealthSummaryProps): ReactElement {
  const openSource = useAsyncAction(() => openBrowserAsync(healthInfo.url));

  return (
    <>
      <PageIntro
        pictureId="open_book"
        tone="blue"
        title={healthInfo.title}
        message="General reading, not a diagnosis."
      />
      <Card className="gap-3">
        {splitLines(healthInfo.summary).map((paragraph, index) => (
          <AppText key={index}>{paragraph}</AppText>
        ))}
        <ReviewerNote item={healthInfo} />
      </Card>
      <RowGroup>
        <ListRow
          title="Read the full text"
          subtitle={healthInfo.sourceName}
          leading={<IconTile icon="globe-outline" tone="blue" />}
          trailing={<Icon name="open-outline" size={18} color="muted" />}
          onPress={openSource.run}
        />
      </RowGroup>
    </>
  );
}
