import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/display/AppText';
import { Icon } from '@/components/ui/display/Icon';
import { RowGroup } from '@/components/ui/layout/RowGroup';
import { useBabies } from '@/contexts/BabiesContext';
import { useCurrentOverlay } from '@/contexts/OverlayContext';
import { isCaution, needsAttention } from '@/domain/foods/verdict';
import type { MealChoice } from '@/domain/planning/mealChoices';
import type { MealContent } from '@/domain/planning/plannedMeals';
import { openRecipe } from '@/lib/recipeNavigation';
import { MealBadges } from './MealBadges';
import { MealTile } from './MealTile';
import { MenuRow } from './MenuRow';
import { formatVariantNote } from './menuText';

interface MealChoiceRowProps {
  choice: MealChoice;
  onSelect: (content: MealContent) => void;
}

function MealChoiceRow({ choice, onSelect }: MealChoiceRowProps): ReactElement {
  const { key, content, summary, verdict, isLocked } = choice;
  const { babies } = useBabies();
  const { close } = useCurrentOverlay();
  const isPermitted = !isCaution(verdict.level);
  const babyName = babies.find(({ id }) => id === key.babyId)?.name;

  function selectChoice(): void {
    if (!isLocked || content.recipeId === null) return onSelect(content);
    close();
    openRecipe(content.recipeId, { isLocked });
  }

  return (
    <MenuRow
      tile={
        <MealTile recipe={summary.recipe} foods={summary.mainFoods} leadFood={summary.leadFood} />
      }
      title={summary.title}
      details={[
        isPermitted && summary.preparation,
        isLocked && 'Premium',
        babies.length > 1 && needsAttention(verdict) && `For ${babyName}`,
      ]}
      badges={<MealBadges verdict={verdict} tags={summary.tags} />}
      note={isPermitted && !isLocked ? formatVariantNote(summary.recipe) : null}
      trailing={
        isPermitted &&
        (isLocked ? (
          <Icon name="lock-closed" color="muted" />
        ) : (
          <Icon name="add-circle-outline" size={24} color="link" />
        ))
      }
      onPress={isPermitted ? selectChoice : undefined}
    />
  );
}

interface MealChoiceListProps {
  title: string;
  choices: MealChoice[];
  onSelect: (content: MealContent) => void;
}

export function MealChoiceList({ title, choices, onSelect }: MealChoiceListProps): ReactNode {
  if (choices.length === 0) return null;
  return (
    <View role="group" aria-label={title} className="gap-2">
      <AppText role="heading" variant="overline" color="muted">
        {title}
      </AppText>
      <RowGroup>
        {choices.map((choice) => (
          <MealChoiceRow key={JSON.stringify(choice.content)} choice={choice} onSelect={onSelect} />
        ))}
      </RowGroup>
    </View>
  );
}
