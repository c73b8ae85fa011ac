import type { ReactElement } from 'react';
import { ImportFlowView } from '@/components/imports/ImportFlowView';
import { Screen } from '@/components/ui/layout/Screen';
import { useActiveBaby } from '@/contexts/BabiesContext';

export default function ImportScreen(): ReactElement {
  const baby = useActiveBaby();

  return (
    <Screen>
      <ImportFlowView key={baby.id} baby={baby} />
    </Screen>
  );
}
