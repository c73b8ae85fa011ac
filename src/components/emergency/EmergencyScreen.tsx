import type { ReactElement, ReactNode } from 'react';
import { ActionFooter } from '@/components/ui/layout/ActionFooter';
import { Screen } from '@/components/ui/layout/Screen';
import { ScreenContent } from '@/components/ui/layout/ScreenContent';
import { EmergencyCallButton } from './EmergencyCallButton';

interface EmergencyScreenProps {
  header: ReactNode;
  children: ReactNode;
}

/** Pins the call button under the scrolling `children`. */
export function EmergencyScreen({ header, children }: EmergencyScreenProps): ReactElement {
  return (
    <Screen>
      {header}
      <ScreenContent>{children}</ScreenContent>
      <ActionFooter>
        <EmergencyCallButton />
      </ActionFooter>
    </Screen>
  );
}
