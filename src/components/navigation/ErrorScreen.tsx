import type { ErrorBoundaryProps } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { EmergencyHelpLink } from '@/components/emergency/EmergencyHelpLink';
import { InlineEmergencyHelp } from '@/components/emergency/InlineEmergencyHelp';
import { Button } from '@/components/ui/buttons/Button';
import { MessageScreen } from '@/components/ui/feedback/MessageScreen';

export function ErrorScreen({ retry }: ErrorBoundaryProps): ReactElement {
  const [isHelpOpen, setIsHelpOpen] = useState(false);

  if (isHelpOpen) return <InlineEmergencyHelp onClose={() => setIsHelpOpen(false)} />;
  return (
    <MessageScreen
      pictureId="adhesive_bandage"
      title="Something went wrong"
      message="Everything you saved is still on this phone."
    >
      <Button label="Try again" icon="refresh" onPress={retry} />
      <EmergencyHelpLink onPress={() => setIsHelpOpen(true)} />
    </MessageScreen>
  );
}
