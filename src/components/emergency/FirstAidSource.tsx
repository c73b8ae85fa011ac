import type { ReactElement } from 'react';
import { AppText } from '@/components/ui/display/AppText';

export function FirstAidSource(): ReactElement {
  return (
    <AppText variant="caption" color="muted" className="text-center">
      Based on the 2025 guidelines of the American Heart Association and the American Academy of
      Pediatrics. A hands-on course is the best way to learn.
    </AppText>
  );
}
