import type { ReactElement } from 'react';
import { Illustration } from '@/components/illustrations/Illustration';
import { Banner } from '@/components/ui/feedback/Banner';

export function SharingIntro(): ReactElement {
  return (
    <Banner
      picture={<Illustration id="house" size={60} />}
      title="Feed as a team"
      message="A partner, grandparent or nanny sees the same meals, reactions and allergies on their own phone."
    />
  );
}
