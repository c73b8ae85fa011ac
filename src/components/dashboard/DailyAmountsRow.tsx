import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import { Illustration } from '@/components/illustrations/Illustration';
import { AppText } from '@/components/ui/display/AppText';
import { Icon } from '@/components/ui/display/Icon';
import { memoByValue } from '@/components/ui/memoByValue';
import { useOpenOverlay } from '@/contexts/OverlayContext';
import type { DailyAmounts } from '@/domain/dashboard/dailyAmounts';
import { DailyAmountsSheet } from './DailyAmountsSheet';

interface DailyAmountsRowProps {
  amounts: DailyAmounts;
}

export const DailyAmountsRow = memoByValue(function DailyAmountsRow({
  amounts,
}: DailyAmountsRowProps): ReactElement {
  const openOverlay = useOpenOverlay();

  return (
    <Pressable
      role="button"
      aria-label={`A day at this age: ${amounts.summary}`}
      onPress={() => openOverlay(<DailyAmountsSheet amounts={amounts} />)}
      className="-mx-1 min-h-11 flex-row items-center gap-2 py-2 active:opacity-60"
    >
      <Illustration id="baby_bottle" size={22} />
      <AppText variant="caption" color="muted" className="flex-1">
        {amounts.summary}
      </AppText>
      <Icon name="chevron-forward" size={18} color="muted" />
    </Pressable>
  );
});
