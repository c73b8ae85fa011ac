import type { ReactElement } from 'react';
import { AppText } from '@/components/ui/display/AppText';
import { PictureTile } from '@/components/ui/display/PictureTile';
import { ListRow } from '@/components/ui/layout/ListRow';
import { RowGroup } from '@/components/ui/layout/RowGroup';
import { Sheet } from '@/components/ui/overlays/Sheet';
import type { DailyAmounts } from '@/domain/dashboard/dailyAmounts';

const ROWS = [
  { field: 'meals', title: 'Meals', pictureId: 'fork_and_knife_plate', tone: 'coral' },
  { field: 'portion', title: 'Each meal', pictureId: 'bowl_with_spoon', tone: 'yellow' },
  { field: 'texture', title: 'Textures', pictureId: 'broccoli', tone: 'green' },
  { field: 'milk', title: 'Milk', pictureId: 'baby_bottle', tone: 'purple' },
  { field: 'water', title: 'Water', pictureId: 'droplet', tone: 'blue' },
] as const;

interface DailyAmountsSheetProps {
  amounts: DailyAmounts;
}

export function DailyAmountsSheet({ amounts }: DailyAmountsSheetProps): ReactElement {
  return (
    <Sheet title="A day at this age">
      <AppText>
        {amounts.ageRange}, this is usual to offer. It isn’t a target: your child’s appetite
        decides.
      </AppText>
      <RowGroup>
        {ROWS.map(({ field, title, pictureId, tone }) => (
          <ListRow
            key={field}
            title={title}
            subtitle={amounts[field]}
            leading={<PictureTile pictureId={pictureId} tone={tone} size="small" />}
          />
        ))}
      </RowGroup>
      <AppText variant="caption" color="muted">
        Based on guidance from the WHO, UNICEF, the NHS and US pediatric groups. Your doctor’s
        advice comes first.
      </AppText>
    </Sheet>
  );
}
