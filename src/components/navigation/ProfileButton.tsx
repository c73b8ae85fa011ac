import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/display/Icon';
import { IconButton } from '@/components/ui/buttons/IconButton';
import { useSyncStatus } from '@/hooks/session/useSyncStatus';
import type { SyncStatus } from '@/services/syncStatusService';

const INDICATORS = {
  flagged: { icon: 'alert-circle', color: 'yellow', label: 'Profile, some changes need a look' },
  unconfirmed: {
    icon: 'alert-circle',
    color: 'yellow',
    label: 'Profile, waiting to rejoin your family',
  },
  offline: { icon: 'cloud-offline', color: 'muted', label: 'Profile, not syncing right now' },
} as const;

type IndicatorName = keyof typeof INDICATORS | null;

function getIndicatorName(status: SyncStatus | undefined): IndicatorName {
  if (status && status.flaggedCount > 0) return 'flagged';
  if (status?.lastFailure?.kind === 'unconfirmedMembership') return 'unconfirmed';
  return status?.lastFailure ? 'offline' : null;
}

interface IndicatorButtonProps {
  indicatorName: IndicatorName;
}

const IndicatorButton = memo(function IndicatorButton({
  indicatorName,
}: IndicatorButtonProps): ReactElement {
  const indicator = indicatorName && INDICATORS[indicatorName];

  return (
    <View>
      <IconButton
        icon="person-outline"
        label={indicator?.label ?? 'Profile'}
        onPress={() => router.navigate('/profile')}
      />
      {indicator && (
        <View className="pointer-events-none absolute -right-1 -top-1 rounded-full bg-background p-0.5">
          <Icon name={indicator.icon} size={16} color={indicator.color} />
        </View>
      )}
    </View>
  );
});

export function ProfileButton(): ReactElement {
  return <IndicatorButton indicatorName={getIndicatorName(useSyncStatus().data)} />;
}
