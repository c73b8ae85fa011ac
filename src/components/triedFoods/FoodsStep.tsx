import { router } from 'expo-router';
import { useMemo, type Dispatch, type ReactElement, type SetStateAction } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/buttons/Button';
import { AppText } from '@/components/ui/display/AppText';
import { ErrorNotice } from '@/components/ui/feedback/ErrorNotice';
import { SearchField } from '@/components/ui/forms/SearchField';
import { ActionFooter } from '@/components/ui/layout/ActionFooter';
import { ScreenHeader } from '@/components/ui/layout/ScreenHeader';
import type { FeedingProfile } from '@/domain/foods/feedingProfile';
import { buildFoodOptions } from '@/domain/triedFoods/foodOptions';
import { MAX_LIST_LENGTH } from '@/domain/triedFoods/pastedList';
import { setDraftQuery, type TriedDraft } from '@/domain/triedFoods/triedDraft';
import { listReportedFoodIds } from '@/domain/triedFoods/triedReport';
import { useIsCompactLayout } from '@/hooks/ui/useIsCompactLayout';
import { useKeyboardHeight } from '@/hooks/ui/useKeyboardHeight';
import { formatCount } from '@/utils/formatText';
import { TriedFoodGrid } from './TriedFoodGrid';

interface FoodsStepProps {
  profile: FeedingProfile;
  draft: TriedDraft;
  onDraftChange: Dispatch<SetStateAction<TriedDraft>>;
  onContinue: () => void;
}

export function FoodsStep({
  profile,
  draft,
  onDraftChange,
  onContinue,
}: FoodsStepProps): ReactElement {
  const foodOptions = useMemo(() => buildFoodOptions(profile), [profile]);
  const isKeyboardVisible = useKeyboardHeight() > 0;
  const isCompact = useIsCompactLayout();
  const foodCount = listReportedFoodIds(draft.report).length;
  const continueLabel =
    foodCount > 0 ? `Continue with ${formatCount(foodCount, 'food')}` : 'Continue to allergens';
  const importLink = (
    <Button
      variant="link"
      label="Import from another app"
      onPress={() => router.navigate('/import')}
    />
  );

  return (
    <>
      <ScreenHeader title={`What has ${profile.baby.name} tried?`} />
      <TriedFoodGrid
        foodOptions={foodOptions}
        draft={draft}
        onDraftChange={onDraftChange}
        header={
          <View className="gap-2.5 px-1.5 pb-1">
            <AppText color="muted">Tap what you remember. No dates needed.</AppText>
            <SearchField
              label="Search, or paste a list"
              lineCount={draft.list ? 2 : 1}
              value={draft.query}
              onChangeText={(query) =>
                onDraftChange((current) => setDraftQuery(current, query, foodOptions.index))
              }
            />
            {draft.query.length > MAX_LIST_LENGTH && (
              <ErrorNotice
                message={`A list can have up to ${MAX_LIST_LENGTH} characters. Paste it in parts.`}
              />
            )}
            {isCompact && draft.query === '' && importLink}
          </View>
        }
      />
      <ActionFooter>
        <Button
          label={isCompact ? 'Continue' : continueLabel}
          accessibilityLabel={continueLabel}
          onPress={onContinue}
        />
        {!isKeyboardVisible && !isCompact && <View className="-mb-2 -mt-1.5">{importLink}</View>}
      </ActionFooter>
    </>
  );
}
