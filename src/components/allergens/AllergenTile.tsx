import type { ReactElement } from 'react';
import { AllergenIllustration } from '@/components/illustrations/AllergenIllustration';
import { Tile } from '@/components/ui/display/Tile';
import type { TimelineEntry } from '@/domain/allergens/allergenTimeline';
import { ALLERGEN_STATE_STYLES } from './allergenStyles';

interface AllergenTileProps {
  entry: TimelineEntry;
}

export function AllergenTile({ entry }: AllergenTileProps): ReactElement {
  return (
    <Tile tone={ALLERGEN_STATE_STYLES[entry.state].tone} size="small">
      <AllergenIllustration allergenId={entry.allergenId} size={30} />
    </Tile>
  );
}
