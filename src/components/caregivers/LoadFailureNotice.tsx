import type { ReactElement } from 'react';
import { Button } from '@/components/ui/buttons/Button';
import { Notice } from '@/components/ui/feedback/Notice';

interface LoadFailureNoticeProps {
  title: string;
  message: string;
  onRetry: () => void;
}

export function LoadFailureNotice({
  title,
  message,
  onRetry,
}: LoadFailureNoticeProps): ReactElement {
  return (
    <Notice tone="blue" icon="cloud-offline-outline" title={title} message={message}>
      <Button variant="link" label="Try again" className="self-start" onPress={onRetry} />
    </Notice>
  );
}
