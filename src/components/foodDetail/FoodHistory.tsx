import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { LogHistory } from '@/components/logging/LogHistory';
import { DoctorDisclaimer } from '@/components/reactions/DoctorDisclaimer';
import { ReportedEntryCard } from '@/components/triedFoods/ReportedEntryCard';
import { AppText } from '@/components/ui/display/AppText';
import { IconTile } from '@/components/ui/display/IconTile';
import { ListRow } from '@/components/ui/layout/ListRow';
import { RowGroup } from '@/components/ui/layout/RowGroup';
import { Section } from '@/components/ui/layout/Section';
import type { FoodDetail } from '@/services/foodService';
import { formatCount } from '@/utils/formatText';
import { formatOfferCount } from '@/components/foods/foodText';

interface FoodHistoryProps {
  detail: FoodDetail;
}

export function FoodHistory({
  detail: { food, entries, reactions, isReported },
}: FoodHistoryProps): ReactElement {
  const reportCard = isReported ? (
    <ReportedEntryCard entry={{ type: 'food', id: food.id }} />
  ) : null;

  if (entries.length === 0) {
    return (
      <Section title="History">
        {reportCard ?? (
          <AppText color="muted">Not offered yet. Each taste you log will appear here.</AppText>
        )}
      </Section>
    );
  }
  return (
    <Section
      title="History"
      action={
        <AppText variant="caption" color="muted">
          {formatOfferCount(entries.length)}
        </AppText>
      }
    >
      {reactions.length > 0 && (
        <RowGroup>
          <ListRow
            title={`${formatCount(reactions.length, 'reaction')} recorded`}
            subtitle="Open the reaction history"
            leading={<IconTile icon="pulse" tone="purple" />}
            onPress={() => router.navigate('/reactions')}
          />
        </RowGroup>
      )}
      <LogHistory
        entries={entries}
        onSeeAll={() =>
          router.navigate({ pathname: '/foods/[foodId]/logs', params: { foodId: food.id } })
        }
      />
      {reportCard}
      {reactions.length > 0 && <DoctorDisclaimer />}
    </Section>
  );
}
