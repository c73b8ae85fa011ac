import type { ReactElement } from 'react';
import { AppText } from '@/components/ui/display/AppText';

export function DoctorDisclaimer(): ReactElement {
  return (
    <AppText variant="caption" color="muted" className="text-center">
      Spoonlet can’t diagnose. Talk to your doctor.
    </AppText>
  );
}
