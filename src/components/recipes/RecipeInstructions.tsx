import type { ReactElement } from 'react';
import { AppText } from '@/components/ui/display/AppText';
import { Card } from '@/components/ui/layout/Card';
import { IconTile } from '@/components/ui/display/IconTile';
import { Notice } from '@/components/ui/feedback/Notice';
import { Section } from '@/components/ui/layout/Section';
import { StepList } from '@/components/ui/display/StepList';
import type { RecipeBody, RecipeDetail } from '@/domain/recipes/recipeDetail';
import { formatCount } from '@/utils/formatText';
import { RecipeIngredients } from './RecipeIngredients';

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
  const { recipe, age, warnings } = detail;
  // Under a warning, naming the baby would read as a recommendation.
  const servingTitle =
    warnings.length > 0
      ? 'How it’s served'
      : `For ${babyName}, at ${formatCount(age.actual.months, 'month')}`;

  return (
    <>
      {body.servingNote !== null && (
        <Notice tone="blue" title={servingTitle} message={body.servingNote} />
      )}
      <RecipeIngredients recipe={recipe} ingredients={body.ingredients} babyName={babyName} />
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
