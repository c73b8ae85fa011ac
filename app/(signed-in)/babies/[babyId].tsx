import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { BabyEditor } from '@/components/babies/BabyEditor';
import { EmptyState } from '@/components/ui/feedback/EmptyState';
import { Screen } from '@/components/ui/layout/Screen';
import { ScreenHeader } from '@/components/ui/layout/ScreenHeader';
import { useBabies } from '@/contexts/BabiesContext';

export default function EditBabyScreen(): ReactElement {
  const { babyId } = useLocalSearchParams<{ babyId: string }>();
  const baby = useBabies().babies.find(({ id }) => id === babyId);

  return (
    <Screen>
      <ScreenHeader title="Baby details" />
      {baby ? (
        <BabyEditor baby={baby} />
      ) : (
        <EmptyState
          pictureId="teddy_bear"
          title="We can’t find this baby"
          message="They may have been removed on another phone."
        />
      )}
    </Screen>
  );
}
