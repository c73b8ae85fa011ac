import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { AppText } from '@/components/ui/display/AppText';
import { Icon } from '@/components/ui/display/Icon';
import { Sheet } from '@/components/ui/overlays/Sheet';
import { useBabies } from '@/contexts/BabiesContext';
import { useCurrentOverlay } from '@/contexts/OverlayContext';
import { useAsyncAction } from '@/hooks/ui/useAsyncAction';
import { useBabyActions } from '@/hooks/babies/useBabyActions';
import { BabyPickerCard } from './BabyPickerCard';

export function BabyPickerSheet(): ReactElement {
  const { babies, activeBaby } = useBabies();
  const { selectBaby } = useBabyActions();
  const { close } = useCurrentOverlay();

  const switchBaby = useAsyncAction(async (babyId: string) => {
    await selectBaby(babyId);
    close();
  });

  function openNewBabyForm(): void {
    close();
    router.navigate('/babies/new');
  }

  return (
    <Sheet title="Who’s eating?">
      <View role="radiogroup" aria-label="Babies" className="gap-2">
        {babies.map((baby) => (
          <BabyPickerCard
            key={baby.id}
            baby={baby}
            isSelected={baby.id === activeBaby?.id}
            onPress={() => switchBaby.run(baby.id)}
          />
        ))}
      </View>
      <Pressable
        role="button"
        aria-label="Add a baby"
        onPress={openNewBabyForm}
        className="min-h-16 flex-row items-center justify-center gap-2 rounded-card border-2 border-dashed border-track active:opacity-60"
      >
        <Icon name="add" color="link" />
        <AppText variant="label" color="link">
          Add a baby
        </AppText>
      </Pressable>
    </Sheet>
  );
}
