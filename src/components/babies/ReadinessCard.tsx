import type { ReactElement } from 'react';
import { AppText } from '@/components/ui/display/AppText';
import { Card } from '@/components/ui/layout/Card';
import { CheckList } from '@/components/ui/display/CheckList';

const READINESS_SIGNS = [
  'Stays seated with a steady head',
  'Sees food, grasps it and brings it to the mouth',
  'Swallows food instead of pushing it out',
];

export function ReadinessCard(): ReactElement {
  return (
    <Card className="gap-3">
      <AppText role="heading" variant="item">
        Ready for solids? Look for all three
      </AppText>
      <CheckList items={READINESS_SIGNS} />
      <AppText variant="caption" color="muted">
        Most babies get there at about 6 months. Ask your baby’s doctor before starting earlier.
      </AppText>
    </Card>
  );
}
