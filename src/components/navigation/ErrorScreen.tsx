import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/buttons/Button';
import { MessageScreen } from '@/components/ui/feedback/MessageScreen';

export function ErrorScreen({ retry }: ErrorBoundaryProps): ReactElement {
  return (
    <MessageScreen
      pictureId="adhesive_bandage"
      title="Something went wrong"
      message="Everything you saved is still on this phone."
    >
      <Button label="Try again" icon="refresh" onPress={retry} />
    </MessageScreen>
  );
}
