import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import { IconButton } from '@/components/ui/buttons/IconButton';
import { AppText } from '@/components/ui/display/AppText';
import { HeaderBar } from '@/components/ui/layout/HeaderBar';
import { Icon } from '@/components/ui/display/Icon';
import { useIsCompactLayout } from '@/hooks/ui/useIsCompactLayout';
import { navigateBack } from '@/lib/navigation';

const FIRST_AID_LABEL = 'Choking? First aid';

export function UrgentNoticeHeader(): ReactElement {
  const isCompact = useIsCompactLayout();

  return (
    <HeaderBar>
      <IconButton icon="close" label="Close" onPress={navigateBack} />
      <Pressable
        role="button"
        aria-label={FIRST_AID_LABEL}
        onPress={() => router.navigate('/first-aid')}
        className="min-h-12 shrink flex-row items-center gap-1 rounded-sheet border-2 border-red bg-surface py-1 pl-4 pr-2.5 active:opacity-70"
      >
        <AppText variant="label" color="red" className="shrink">
          {isCompact ? 'Choking?' : FIRST_AID_LABEL}
        </AppText>
        <Icon name="chevron-forward" size={18} color="red" />
      </Pressable>
    </HeaderBar>
  );
}
