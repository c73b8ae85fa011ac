import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { DELETION_TEXT } from '@shared/deletionText';
import { ManageSubscriptionButton } from '@/components/subscription/ManageSubscriptionButton';
import { IconTile } from '@/components/ui/display/IconTile';
import { ListRow } from '@/components/ui/layout/ListRow';
import { RowGroup } from '@/components/ui/layout/RowGroup';
import { Section } from '@/components/ui/layout/Section';
import { useBabies } from '@/contexts/BabiesContext';

export function DeletionChecklist(): ReactElement {
  const { babies } = useBabies();

  return (
    <Section title="Before you go">
      <RowGroup>
        <ListRow
          title={DELETION_TEXT.subscriptionTitle}
          subtitle={DELETION_TEXT.subscriptionDetail}
          leading={<IconTile icon="card-outline" tone="yellow" />}
        />
        <ManageSubscriptionButton />
      </RowGroup>
      {babies.length > 0 && (
        <RowGroup>
          <ListRow
            title="Keep a copy"
            subtitle="Export your logs and reactions"
            leading={<IconTile icon="document-text-outline" tone="blue" />}
            onPress={() => router.navigate('/reports')}
          />
        </RowGroup>
      )}
    </Section>
  );
}
