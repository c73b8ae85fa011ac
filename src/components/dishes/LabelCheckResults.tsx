import type { ReactElement } from 'react';
import { Button } from '@/components/ui/buttons/Button';
import { ErrorNotice } from '@/components/ui/feedback/ErrorNotice';
import { QueryView } from '@/components/ui/feedback/QueryView';
import { listLabelIngredients } from '@/domain/dishes/suggestedIngredients';
import type { FeedingProfile } from '@/domain/foods/feedingProfile';
import { checkLabel, type LabelCheck } from '@/domain/labels/labelCheck';
import { LABEL_TOO_LONG_MESSAGE } from '@/domain/labels/labelText';
import { getLabelVerdict } from '@/domain/labels/labelVerdict';
import { useDishActions, useDishOptions } from '@/hooks/dishes/useDishes';
import { createCustomFoodDraft } from '@/domain/foods/customFood';
import { openFoodDetail } from '@/lib/navigation';
import type { CustomFood } from '@/lib/types';
import { IngredientsCard } from './IngredientsCard';
import { LabelNotices } from './LabelNotices';
import { useDishSheets } from './useDishSheets';

interface LabelCheckResultsProps {
  profile: FeedingProfile;
  labelText: string;
}

export function LabelCheckResults({ profile, labelText }: LabelCheckResultsProps): ReactElement {
  const optionsQuery = useDishOptions();
  const { openNewDish } = useDishSheets();
  const { saveCustomFood } = useDishActions();

  async function saveProduct(food: CustomFood): Promise<void> {
    openFoodDetail(await saveCustomFood(createCustomFoodDraft(food)));
  }

  function renderCheck(labelCheck: LabelCheck): ReactElement {
    if (labelCheck.status === 'tooLong') return <ErrorNotice message={LABEL_TOO_LONG_MESSAGE} />;
    if (labelCheck.status !== 'checked')
      return <LabelNotices hasText labelCheck={labelCheck} verdicts={[]} />;
    return (
      <>
        <LabelNotices
          hasText
          labelCheck={labelCheck}
          verdicts={[{ profile, verdict: getLabelVerdict(profile, labelCheck) }]}
        />
        <IngredientsCard
          ingredients={listLabelIngredients(profile.catalog, labelCheck, labelText)}
        />
        <Button
          variant="outline"
          icon="bookmark-outline"
          label="Save as a product"
          onPress={() =>
            openNewDish({ initialValues: { labelText, isProduct: true }, onCreate: saveProduct })
          }
        />
      </>
    );
  }

  return (
    <QueryView query={optionsQuery}>
      {({ labelIndex }) => renderCheck(checkLabel(labelIndex, labelText))}
    </QueryView>
  );
}
