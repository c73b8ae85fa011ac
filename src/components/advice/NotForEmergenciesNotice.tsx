import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/buttons/Button';
import { Notice } from '@/components/ui/feedback/Notice';

export function NotForEmergenciesNotice(): ReactElement {
  return (
    <Notice
      tone="yellow"
      icon="warning"
      title="Not for emergencies"
      message="Replies take time. For trouble breathing, a swollen face or lips, or repeated vomiting, call emergency services now."
    >
      <Button
        variant="destructiveLink"
        label="Get emergency help"
        onPress={() => router.navigate('/urgent-notice')}
        className="-mb-2 max-w-full self-start"
      />
    </Notice>
  );
}
