import { useRef, type ReactElement } from 'react';
import { View } from 'react-native';
import { EmergencyIconButton } from '@/components/emergency/EmergencyIconButton';
import { AppText } from '@/components/ui/display/AppText';
import { HeaderBar } from '@/components/ui/layout/HeaderBar';
import { PictureTile } from '@/components/ui/display/PictureTile';
import { Screen } from '@/components/ui/layout/Screen';
import type { BabyFormDraft } from '@/domain/babies/babyDraft';
import { useBabyActions } from '@/hooks/babies/useBabyActions';
import { useBabyForm } from '@/hooks/babies/useBabyForm';
import { useIsCompactLayout } from '@/hooks/ui/useIsCompactLayout';
import { BabyForm } from './BabyForm';

const MIN_FULL_HEADER_WIDTH = 385;

interface BabySetupProps {
  headerAction: ReactElement;
  notices: ReactElement;
}

export function BabySetup({ headerAction, notices }: BabySetupProps): ReactElement {
  const form = useBabyForm();
  const { createBaby } = useBabyActions();
  const isCompact = useIsCompactLayout(MIN_FULL_HEADER_WIDTH);
  const isCreatedRef = useRef(false);

  // This form stays mounted after a save, until the babies query has reloaded.
  async function createBabyOnce(draft: BabyFormDraft): Promise<void> {
    if (isCreatedRef.current) return;
    await createBaby(draft);
    isCreatedRef.current = true;
  }

  return (
    <Screen>
      <HeaderBar>
        {!isCompact && <PictureTile pictureId="baby" tone="yellow" />}
        <View className="flex-1 pl-1">
          <AppText role="heading" variant="headline" color="heading">
            Meet your baby
          </AppText>
          {!isCompact && (
            <AppText variant="caption" color="muted">
              You can edit this later.
            </AppText>
          )}
        </View>
        <EmergencyIconButton />
        {headerAction}
      </HeaderBar>
      <BabyForm form={form} notices={notices} onSave={createBabyOnce} />
    </Screen>
  );
}
