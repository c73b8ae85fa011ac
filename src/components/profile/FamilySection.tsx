import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Avatar } from '@/components/ui/display/Avatar';
import { IconTile } from '@/components/ui/display/IconTile';
import { ListRow } from '@/components/ui/layout/ListRow';
import { RowGroup } from '@/components/ui/layout/RowGroup';
import { Section } from '@/components/ui/layout/Section';
import { useBabies } from '@/contexts/BabiesContext';
import { getBabyAge } from '@/domain/babies/age';
import type { IsoDate } from '@/utils/dates';
import { useOtherMembers } from '@/hooks/caregivers/useMembers';
import { useToday } from '@/hooks/ui/useToday';
import type { Baby, Member } from '@/lib/types';
import { formatAgeSpan } from '@/domain/babies/formatAgeSpan';
import { formatMemberName } from '@/utils/formatMember';
import { formatAllergenList, formatList } from '@/utils/formatText';

function formatBabyCaption(baby: Baby, today: IsoDate): string {
  const age = formatAgeSpan(getBabyAge(baby, today).actual);
  if (baby.knownAllergenIds.length === 0) return age;
  return `${age} · Avoids ${formatAllergenList(baby.knownAllergenIds)}`;
}

function formatCaregivers(otherMembers: Member[]): string {
  if (otherMembers.length === 0) return 'Share with a partner or nanny';
  return `You share with ${formatList(otherMembers.map(formatMemberName))}`;
}

export function FamilySection(): ReactElement {
  const { babies } = useBabies();
  const today = useToday();
  const otherMembers = useOtherMembers();

  return (
    <Section title="Family">
      <RowGroup>
        {babies.map((baby) => (
          <ListRow
            key={baby.id}
            title={baby.name}
            subtitle={formatBabyCaption(baby, today)}
            leading={<Avatar name={baby.name} />}
            onPress={() => router.navigate(`/babies/${baby.id}`)}
          />
        ))}
        <ListRow
          title="Add a baby"
          leading={<IconTile icon="add" tone="coral" />}
          onPress={() => router.navigate('/babies/new')}
        />
        <ListRow
          title="Caregivers"
          subtitle={otherMembers && formatCaregivers(otherMembers)}
          leading={<IconTile icon="people-outline" tone="purple" />}
          onPress={() => router.navigate('/profile/caregivers')}
        />
        {babies.length > 0 && (
          <ListRow
            title="Reports and export"
            subtitle="For the doctor or daycare"
            leading={<IconTile icon="document-text-outline" tone="blue" />}
            onPress={() => router.navigate('/reports')}
          />
        )}
      </RowGroup>
    </Section>
  );
}
