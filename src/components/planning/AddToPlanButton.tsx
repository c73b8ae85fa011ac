import type { ReactElement } from 'react';
import { Button } from '@/components/ui/buttons/Button';
import { useOpenOverlay } from '@/contexts/OverlayContext';
import type { RecipeVariant } from '@/domain/recipes/recipeVariants';
import type { Baby } from '@/lib/types';
import { AddToPlanSheet } from './AddToPlanSheet';

interface AddToPlanButtonProps {
  baby: Baby;
  recipe: RecipeVariant;
}

export function AddToPlanButton({ baby, recipe }: AddToPlanButtonProps): ReactElement {
  const openOverlay = useOpenOverlay();

  return (
    <Button
      variant="outline"
      label="Add to plan"
      onPress={() => openOverlay(<AddToPlanSheet baby={baby} recipe={recipe} />)}
    />
  );
}
