import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { LogList } from '@/components/logging/LogList';
import { QueryView } from '@/components/ui/feedback/QueryView';
import { Screen } from '@/components/ui/layout/Screen';
import { ScreenHeader } from '@/components/ui/layout/ScreenHeader';
import { useActiveBaby } from '@/contexts/BabiesContext';
import { useAllergenStep } from '@/hooks/allergens/useAllergens';

export default function AllergenLogsScreen(): ReactElement {
  const { allergenId } = useLocalSearchParams<{ allergenId: string }>();
  const stepQuery = useAllergenStep(useActiveBaby().id, allergenId);

  return (
    <Screen>
      <ScreenHeader title={stepQuery.data?.allergen.name} />
      <QueryView query={stepQuery}>
        {(step) => <LogList entries={step?.entries ?? []} showsFood />}
      </QueryView>
    </Screen>
  );
}
