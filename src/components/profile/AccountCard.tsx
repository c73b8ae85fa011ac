import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/display/AppText';
import { Avatar } from '@/components/ui/display/Avatar';
import { Card } from '@/components/ui/layout/Card';
import { Icon } from '@/components/ui/display/Icon';
import { useOpenOverlay } from '@/contexts/OverlayContext';
import { useSignedInUser } from '@/contexts/SessionContext';
import { useIsCompactLayout } from '@/hooks/ui/useIsCompactLayout';
import { formatMemberName } from '@/utils/formatMember';
import { DisplayNameSheet } from './DisplayNameSheet';

/** The lower edge of the profile's coral band, and the card that overlaps it. */
export function AccountCard(): ReactElement {
  const user = useSignedInUser();
  const openOverlay = useOpenOverlay();
  const isCompact = useIsCompactLayout();

  return (
    <View className="px-4 pb-3 pt-4">
      {/* The band extends far above the content, so that iOS's overscroll shows no gap. */}
      <View className="absolute inset-x-0 -top-[600px] h-[672px] rounded-b-sheet bg-band" />
      <Card
        accessibilityLabel={`Edit your name. ${user.displayName ?? 'No name yet'}, ${user.email}`}
        onPress={() => openOverlay(<DisplayNameSheet />)}
        className="flex-row items-center gap-3"
      >
        {!isCompact && <Avatar name={formatMemberName(user)} size="large" />}
        <View className="flex-1 gap-0.5">
          <AppText variant="section">{user.displayName ?? 'Add your name'}</AppText>
          <AppText variant="caption" color="muted">
            {user.email}
          </AppText>
        </View>
        <Icon name="create-outline" size={22} color="link" />
      </Card>
    </View>
  );
}
