import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/buttons/Button';
import { MessageScreen } from '@/components/ui/feedback/MessageScreen';

export default function NotFoundScreen(): ReactElement {
  return (
    <MessageScreen
      pictureId="compass"
      tone="purple"
      title="We can’t find that page"
      message="The link may be old or incomplete."
    >
      <Button label="Back to Spoonlet" onPress={() => router.dismissTo('/')} />
    </MessageScreen>
  );
}
