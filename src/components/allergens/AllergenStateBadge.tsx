import type { ReactElement } from 'react';
import { Badge } from '@/components/ui/display/Badge';
import type { AllergenState } from '@/lib/types';
import { ALLERGEN_STATE_LABELS } from '@/utils/labels';
import { ALLERGEN_STATE_STYLES } from './allergenStyles';

interface AllergenStateBadgeProps {
  state: AllergenState;
}

export function AllergenStateBadge({ state }: AllergenStateBadgeProps): ReactElement {
  return <Badge label={ALLERGEN_STATE_LABELS[state]} {...ALLERGEN_STATE_STYLES[state]} />;
}
