import { router } from 'expo-router';
import { ContactSheet } from '@/components/contacts/ContactSheet';
import { useDishSheets } from '@/components/dishes/useDishSheets';
import { useOpenLogSheet } from '@/components/logging/useOpenLogSheet';
import { useOpenVisitSheet } from '@/components/visits/useOpenVisitSheet';
import { useOpenOverlay } from '@/contexts/OverlayContext';
import type { FlaggedRecord } from '@/db/outboxQueries';
import { useAsyncAction } from '@/hooks/ui/useAsyncAction';
import { useBabyActions } from '@/hooks/babies/useBabyActions';
import { openAllergenStep, openFoodDetail } from '@/lib/navigation';
import type { Baby } from '@/lib/types';

type OpenEditor = () => void;

/** Returns null when there is nothing to edit: a deletion, or a record whose baby is gone. */
export function useFlaggedRecordEditor(
  { type, record }: FlaggedRecord,
  baby: Baby | undefined,
): OpenEditor | null {
  const openOverlay = useOpenOverlay();
  const openLogSheet = useOpenLogSheet();
  const openVisitSheet = useOpenVisitSheet();
  const { openDishEditor } = useDishSheets();
  const { selectBaby } = useBabyActions();

  const openForBaby = useAsyncAction(async (babyId: string, openScreen: OpenEditor) => {
    await selectBaby(babyId);
    openScreen();
  });

  if (type === 'customFoods') return () => openDishEditor(record);
  if (type === 'shoppingItems') return () => router.navigate('/shopping');
  if (type === 'contacts') {
    return record.deleted ? null : () => openOverlay(<ContactSheet contact={record} />);
  }
  if (!baby) return null;
  switch (type) {
    case 'babies':
      return () => router.navigate(`/babies/${baby.id}`);
    case 'doctorVisits':
      return record.deleted ? null : () => openVisitSheet({ babyId: baby.id, visitId: record.id });
    case 'foodLogs':
      return record.deleted ? null : () => openLogSheet({ logIds: [record.id] });
    case 'foodStates':
      return () => openForBaby.run(baby.id, () => openFoodDetail(record.foodId));
    case 'progress':
      return () => openForBaby.run(baby.id, () => openAllergenStep(record.allergenId));
    case 'plannedMeals':
    case 'planSettings':
      return () => openForBaby.run(baby.id, () => router.navigate('/plan'));
    case 'reactionPhotos':
      return null;
  }
}
