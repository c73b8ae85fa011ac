import type { ReactElement } from 'react';
import { Illustration, type PictureId } from '@/components/illustrations/Illustration';
import { ServingIllustration } from '@/components/illustrations/ServingIllustration';
import { ChoiceCards } from '@/components/ui/forms/ChoiceCards';
import { FormField } from '@/components/ui/forms/FormField';
import { createOptions } from '@/components/ui/forms/option';
import type { BabyDraft } from '@/domain/babies/babyDraft';
import type { DraftForm } from '@/hooks/ui/useDraftForm';
import { illustrationColors } from '@/lib/theme';
import type { FeedingStyle, FoodSource } from '@/lib/types';
import { FEEDING_STYLE_LABELS, FOOD_SOURCE_LABELS } from '@/utils/labels';

const FEEDING_STYLE_PICTURES: Record<FeedingStyle, ReactElement> = {
  puree: <Illustration id="puree_bowl" color={illustrationColors.orangePuree} size={52} />,
  blw: (
    <ServingIllustration
      foodId="broccoli"
      cut="floret"
      color={illustrationColors.greenPuree}
      size={52}
    />
  ),
  mix: (
    <ServingIllustration
      foodId="carrot"
      cut="mash"
      color={illustrationColors.orangePuree}
      size={52}
    />
  ),
};

const FOOD_SOURCE_PICTURE_IDS: Record<FoodSource, PictureId> = {
  homemade: 'pot_of_food',
  storebought: 'jar',
  mix: 'shopping_cart',
};

interface BabyFeedingFieldsProps {
  form: DraftForm<BabyDraft>;
}

export function BabyFeedingFields({ form }: BabyFeedingFieldsProps): ReactElement {
  return (
    <>
      <FormField label="Feeding style">
        <ChoiceCards
          label="Feeding style"
          options={createOptions(FEEDING_STYLE_LABELS)}
          value={form.draft.feedingStyle}
          onChange={(feedingStyle) => form.update({ feedingStyle })}
          renderPicture={(feedingStyle) => FEEDING_STYLE_PICTURES[feedingStyle]}
        />
      </FormField>
      <FormField label="Food will be mostly">
        <ChoiceCards
          label="Food will be mostly"
          options={createOptions(FOOD_SOURCE_LABELS)}
          value={form.draft.foodSource}
          onChange={(foodSource) => form.update({ foodSource })}
          renderPicture={(foodSource) => (
            <Illustration id={FOOD_SOURCE_PICTURE_IDS[foodSource]} size={40} />
          )}
        />
      </FormField>
    </>
  );
}
