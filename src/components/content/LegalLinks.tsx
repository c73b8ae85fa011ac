import type { ReactElement } from 'react';
import { Button } from '@/components/ui/buttons/Button';
import { useOpenLegalPage } from '@/hooks/content/useOpenLegalPage';

export function LegalLinks(): ReactElement {
  const openLegalPage = useOpenLegalPage();

  return (
    <>
      <Button variant="link" label="Terms" onPress={() => openLegalPage('terms')} />
      <Button variant="link" label="Privacy" onPress={() => openLegalPage('privacy')} />
    </>
  );
}
