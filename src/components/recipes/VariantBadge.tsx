import type { ReactNode } from 'react';
import { Badge } from '@/components/ui/display/Badge';
import type { RecipeListing } from '@/domain/recipes/recipeListing';
import { formatVariantLabel } from '@/domain/recipes/variantText';

interface VariantBadgeProps {
  listing: RecipeListing;
}

export function VariantBadge({ listing }: VariantBadgeProps): ReactNode {
  const label = formatVariantLabel(listing);
  return label !== null && <Badge tone="blue" icon="swap-horizontal" label={label} />;
}
