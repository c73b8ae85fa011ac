import type { ReactElement } from 'react';
import { Button } from '@/components/ui/buttons/Button';
import { Notice } from '@/components/ui/feedback/Notice';

interface PhotoLoadFailureProps {
  onRetry: () => void;
}

export function PhotoLoadFailure({ onRetry }: PhotoLoadFailureProps): ReactElement {
  return (
    <Notice tone="yellow" icon="alert-circle-outline" message="Photos couldn’t be loaded.">
      <Button variant="link" label="Try again" className="self-start" onPress={onRetry} />
    </Notice>
  );
}
