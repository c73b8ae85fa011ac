import { useState, type ReactElement } from 'react';
import { DownloadRetry } from '@/components/content/DownloadRetry';
import { AppText } from '@/components/ui/display/AppText';
import { QueryView } from '@/components/ui/feedback/QueryView';
import { SearchField } from '@/components/ui/forms/SearchField';
import { Sheet } from '@/components/ui/overlays/Sheet';
import { useCurrentOverlay, useOpenOverlay } from '@/contexts/OverlayContext';
import type { AvoidanceChange } from '@/domain/foods/avoidance';
import { useAvoidanceOptions } from '@/hooks/babies/useAvoidanceOptions';
import type { AvoidanceOptions } from '@/services/avoidanceService';
import { AvoidFoodResults, type FoodChoice } from './AvoidFoodResults';
import { AvoidReasonSheet } from './AvoidReasonSheet';

interface AvoidFoodSheetProps {
  /** Undefined for a baby that is not saved yet. */
  babyId: string | undefined;
  onAdd: (change: AvoidanceChange) => void;
}

export function AvoidFoodSheet({ babyId, onAdd }: AvoidFoodSheetProps): ReactElement {
  const { close } = useCurrentOverlay();
  const openOverlay = useOpenOverlay();
  const optionsQuery = useAvoidanceOptions(babyId);
  const [searchText, setSearchText] = useState('');
  const query = searchText.trim();

  function requestReason(choice: FoodChoice): void {
    close();
    openOverlay(
      <AvoidReasonSheet
        food={choice.food}
        onSelect={(avoidReason) =>
          onAdd({ ...choice, avoidance: { isAvoided: true, avoidReason } })
        }
      />,
    );
  }

  // Without the library, "oats" would become a family's own food and exclude nothing.
  function renderResults({ catalog, isContentMissing }: AvoidanceOptions): ReactElement {
    if (isContentMissing) return <DownloadRetry title="Foods aren’t on this phone yet" />;
    if (query === '') {
      return <AppText color="muted">We’ll also leave out everything that is made from it.</AppText>;
    }
    return <AvoidFoodResults catalog={catalog} query={query} onSelect={requestReason} />;
  }

  return (
    <Sheet title="Another food to avoid" isFullHeight>
      <SearchField label="Search foods" value={searchText} onChangeText={setSearchText} />
      <QueryView query={optionsQuery}>{renderResults}</QueryView>
    </Sheet>
  );
}
