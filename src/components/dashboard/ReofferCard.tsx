import type { ReactNode } from 'react';
import { formatCaution, formatLastOffer } from '@/components/allergens/allergenText';
import { AllergenTile } from '@/components/allergens/AllergenTile';
import { ListRow } from '@/components/ui/layout/ListRow';
import { RowGroup } from '@/components/ui/layout/RowGroup';
import { Section } from '@/components/ui/layout/Section';
import { memoByValue } from '@/components/ui/memoByValue';
import type { TimelineEntry } from '@/domain/allergens/allergenTimeline';
import { openAllergenStep } from '@/lib/navigation';

function getReminderTitle(entry: TimelineEntry): string {
  const { name } = entry.allergen;
  const caution = formatCaution(entry);
  return caution ? `${name}: ${caution.toLowerCase()}` : `Offer ${name.toLowerCase()} again`;
}

interface ReofferCardProps {
  entries: TimelineEntry[];
}

export const ReofferCard = memoByValue(function ReofferCard({
  entries,
}: ReofferCardProps): ReactNode {
  if (entries.length === 0) return null;
  return (
    <Section title="It’s been a little while">
      <RowGroup>
        {entries.map((entry) => (
          <ListRow
            key={entry.allergenId}
            title={getReminderTitle(entry)}
            subtitle={formatLastOffer(entry)}
            leading={<AllergenTile entry={entry} />}
            onPress={() => openAllergenStep(entry.allergenId)}
          />
        ))}
      </RowGroup>
    </Section>
  );
});
