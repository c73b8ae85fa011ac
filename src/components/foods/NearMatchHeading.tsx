import type { ReactElement } from 'react';
import { AppText } from '@/components/ui/display/AppText';

export function NearMatchHeading(): ReactElement {
  return (
    <AppText role="heading" variant="overline" color="muted">
      Did you mean
    </AppText>
  );
}
