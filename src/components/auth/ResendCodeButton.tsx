import type { ReactElement } from 'react';
import { Button } from '@/components/ui/buttons/Button';
import { useSessionManager } from '@/contexts/SessionContext';
import { useAsyncAction } from '@/hooks/ui/useAsyncAction';
import { useCountdown } from '@/hooks/auth/useCountdown';
import { showSuccessToast } from '@/lib/toast';

const RESEND_DELAY_SECONDS = 30;

interface ResendCodeButtonProps {
  email: string;
  onResent: () => void;
}

export function ResendCodeButton({ email, onResent }: ResendCodeButtonProps): ReactElement {
  const sessionManager = useSessionManager();
  const countdown = useCountdown(RESEND_DELAY_SECONDS);
  const isWaiting = countdown.remainingSeconds > 0;

  const resendCode = useAsyncAction(async () => {
    await sessionManager.requestCode(email);
    countdown.restart();
    onResent();
    showSuccessToast('We sent you a new code.');
  });

  return (
    <Button
      variant="link"
      label={isWaiting ? `Resend in ${countdown.remainingSeconds} s` : 'Resend code'}
      isDisabled={isWaiting}
      isLoading={resendCode.isRunning}
      onPress={resendCode.run}
    />
  );
}
