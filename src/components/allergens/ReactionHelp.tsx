import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { EmergencyRow } from '@/components/emergency/EmergencyRow';
import { HealthTopicRow } from '@/components/reactions/HealthTopicRow';
import { IconTile } from '@/components/ui/display/IconTile';
import { ListRow } from '@/components/ui/layout/ListRow';
import { RowGroup } from '@/components/ui/layout/RowGroup';
import { Section } from '@/components/ui/layout/Section';
import type { Allergen } from '@/lib/types';

interface ReactionHelpProps {
  allergen: Allergen;
}

export function ReactionHelp({ allergen: { id, conditionCode } }: ReactionHelpProps): ReactElement {
  return (
    <Section title="If you see a reaction">
      <RowGroup>
        <EmergencyRow />
        <ListRow
          title="Report a reaction"
          leading={<IconTile icon="add-circle" tone="coral" />}
          onPress={() => router.navigate('/reactions/report')}
        />
        <HealthTopicRow topic={{ conditionCode, type: 'allergy', allergenIds: [id] }} />
      </RowGroup>
    </Section>
  );
}
