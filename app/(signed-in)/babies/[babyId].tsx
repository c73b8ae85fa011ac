import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { BabyEditor } from '@/components/babies/BabyEditor';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useBabies } from '@/contexts/BabiesContext';

export default function EditBabyScreen(): ReactElement {
  const { babyId } = useLocalSearchParams<{ babyId: string }>();
  const { babies } = useBabies();
  const [originalBaby] = useState(() => babies.find((baby) => baby.id === babyId));

  return (
    <Screen>
      <ScreenHeader title="Baby details" />
      {originalBaby ? (
        <BabyEditor baby={originalBaby} />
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
