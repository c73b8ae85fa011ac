import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { EmergencyRow } from '@/components/emergency/EmergencyRow';
import { HealthTopicRow } from '@/components/reactions/HealthTopicRow';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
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
