import type { ReactElement } from 'react';
import { getRecipeTone } from '@/components/foods/recipeTone';
import { ReviewerNote } from '@/components/content/ReviewerNote';
import { UnavailableBody } from '@/components/content/UnavailableBody';
import { UnlockFooter } from '@/components/content/UnlockFooter';
import { useOpenLogSheet } from '@/components/logging/useOpenLogSheet';
import { ActionFooter } from '@/components/ui/layout/ActionFooter';
import { AppText } from '@/components/ui/display/AppText';
import { Button } from '@/components/ui/buttons/Button';
import { Columns } from '@/components/ui/layout/Columns';
import { HeroContent } from '@/components/ui/layout/HeroContent';
import type { RecipeDetail } from '@/domain/recipes/recipeDetail';
import type { Baby } from '@/lib/types';
import { FavoriteButton } from './FavoriteButton';
import { RecipeInstructions } from './RecipeInstructions';
import { RecipePicture } from './RecipePicture';
import { RecipeTags } from './RecipeTags';
import { RecipeVerdictNotice } from './RecipeVerdictNotice';
import { VariantNotices } from './VariantNotices';

const PICTURE_WIDTH = 280;

interface RecipeDetailViewProps {
  detail: RecipeDetail;
  baby: Baby;
  /** Shown beside "Log as eaten". */
  secondaryAction: ReactElement;
}

export function RecipeDetailView({
  detail,
  baby,
  secondaryAction,
}: RecipeDetailViewProps): ReactElement {
  const { recipe, body, verdict, isLocked, mealPrefill } = detail;
  const openLogSheet = useOpenLogSheet();

  return (
    <>
      <HeroContent
        title={recipe.title}
        gradient={getRecipeTone(recipe.id)}
        picture={<RecipePicture listing={detail} width={PICTURE_WIDTH} />}
        action={<FavoriteButton listing={detail} size="large" />}
      >
        <AppText role="heading" variant="headline" color="heading">
          {recipe.title}
        </AppText>
        <RecipeTags listing={detail} />
        <RecipeVerdictNotice verdict={verdict} babyName={baby.name} />
        <VariantNotices detail={detail} />
        {body ? (
          <RecipeInstructions detail={detail} body={body} babyName={baby.name} />
        ) : (
          <UnavailableBody noun="recipe" isLocked={isLocked} />
        )}
        <ReviewerNote item={recipe} />
      </HeroContent>
      {isLocked && <UnlockFooter />}
      {body && (
        <ActionFooter>
          <Columns>
            {secondaryAction}
            <Button
              label="Log as eaten"
              variant={verdict.level === 'dont_give' ? 'outline' : 'primary'}
              onPress={() => openLogSheet({ babyId: baby.id, ...mealPrefill })}
            />
          </Columns>
        </ActionFooter>
      )}
    </>
  );
}
