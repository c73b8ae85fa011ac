import type { ReactElement } from 'react';
import { View } from 'react-native';
import { VerdictNotice } from '@/components/foods/VerdictNotice';
import { Button } from '@/components/ui/buttons/Button';
import type { Verdict } from '@/domain/foods/verdict';
import { openAllergenStep } from '@/lib/navigation';
import { removeDuplicates } from '@/utils/collections';
import { formatAllergenList } from '@/utils/formatText';

interface RecipeVerdictNoticeProps {
  verdict: Verdict;
  babyName: string;
}

export function RecipeVerdictNotice({ verdict, babyName }: RecipeVerdictNoticeProps): ReactElement {
  const allergenIds = verdict.reasons.flatMap((reason) =>
    reason.type === 'first_allergen' ? reason.allergenId : [],
  );

  return (
    <VerdictNotice verdict={verdict} babyName={babyName}>
      {verdict.level === 'first_allergen' && (
        <View className="-mb-2 flex-row flex-wrap gap-x-5">
          {removeDuplicates(allergenIds).map((allergenId) => (
            <Button
              key={allergenId}
              variant="link"
              label={`About ${formatAllergenList([allergenId])}`}
              onPress={() => openAllergenStep(allergenId)}
              className="max-w-full"
            />
          ))}
        </View>
      )}
    </VerdictNotice>
  );
}
