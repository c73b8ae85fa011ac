import { useFocusEffect } from 'expo-router';
import type { ReactElement } from 'react';
import { AppText } from '@/components/ui/display/AppText';
import { Card } from '@/components/ui/layout/Card';
import { IconTile } from '@/components/ui/display/IconTile';
import { Notice } from '@/components/ui/feedback/Notice';
import { Section } from '@/components/ui/layout/Section';
import { StepList } from '@/components/ui/display/StepList';
import { usePlatformServices } from '@/contexts/PlatformServicesContext';
import type { RecipeBody, RecipeDetail } from '@/domain/recipes/recipeDetail';
import { formatFeedingAge } from '@/domain/babies/formatAgeSpan';
import { isRecommendable } from '@/domain/foods/verdict';
import { RecipeIngredients } from './RecipeIngredients';
import { SubstitutionChoices } from './SubstitutionChoices';

interface RecipeInstructionsProps {
  detail: RecipeDetail;
  body: RecipeBody;
  babyName: string;
}

export function RecipeInstructions({
  detail,
  body,
  babyName,
}: RecipeInstructionsProps): ReactElement {
  useFocusEffect(usePlatformServices().acquireWakeLock);
  const { recipe, age, verdict } = detail;
  // Under a caution, naming the baby would read as a recommendation.
  const servingTitle = isRecommendable(verdict)
    ? `For ${babyName}, at ${formatFeedingAge(age)}`
    : 'How it’s served';

  return (
    <>
      {body.servingNote !== null && (
        <Notice tone="blue" title={servingTitle} message={body.servingNote} />
      )}
      <RecipeIngredients recipe={recipe} ingredients={body.ingredients} />
      <SubstitutionChoices detail={detail} />
      <Section title="Steps">
        <StepList steps={body.steps} />
      </Section>
      {body.storageNote !== null && (
        <Section title="Storage">
          <Card className="flex-row gap-3">
            <IconTile icon={recipe.isFreezable ? 'snow' : 'cube-outline'} tone="blue" />
            <AppText className="flex-1 self-center">{body.storageNote}</AppText>
          </Card>
        </Section>
      )}
    </>
  );
}
