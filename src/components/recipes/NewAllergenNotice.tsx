import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/buttons/Button';
import { Notice } from '@/components/ui/feedback/Notice';
import { openAllergenStep } from '@/lib/navigation';
import type { AllergenId } from '@/lib/types';
import { formatAllergenList } from '@/utils/formatText';

interface NewAllergenNoticeProps {
  allergenIds: AllergenId[];
  babyName: string;
}

export function NewAllergenNotice({ allergenIds, babyName }: NewAllergenNoticeProps): ReactElement {
  return (
    <Notice
      tone="yellow"
      icon="shield-outline"
      title={`${babyName} hasn’t started ${formatAllergenList(allergenIds)} yet`}
      message="Introduce one allergen at a time, beginning with a small amount."
    >
      <View className="-mb-2 flex-row flex-wrap gap-x-5">
        {allergenIds.map((allergenId) => (
          <Button
            key={allergenId}
            variant="link"
            label={`About ${formatAllergenList([allergenId])}`}
            onPress={() => openAllergenStep(allergenId)}
            className="max-w-full"
          />
        ))}
      </View>
    </Notice>
  );
}
