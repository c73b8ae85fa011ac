import type { ReactElement } from 'react';
import type { AllergenId } from '@/lib/types';
import { FoodIllustration } from './FoodIllustration';
import { ALLERGEN_PICTURES, UNKNOWN_ALLERGEN_PICTURE } from './foodPictures';

interface AllergenIllustrationProps {
  allergenId: AllergenId;
  size: number;
}

export function AllergenIllustration({
  allergenId,
  size,
}: AllergenIllustrationProps): ReactElement {
  return (
    <FoodIllustration
      food={ALLERGEN_PICTURES[allergenId] ?? UNKNOWN_ALLERGEN_PICTURE}
      size={size}
    />
  );
}
