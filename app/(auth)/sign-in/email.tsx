import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { LegalConsent } from '@/components/auth/LegalConsent';
import { ActionFooter } from '@/components/ui/layout/ActionFooter';
import { Button } from '@/components/ui/buttons/Button';
import { EmailField, INVALID_EMAIL_MESSAGE } from '@/components/ui/forms/EmailField';
import { ErrorNotice } from '@/components/ui/feedback/ErrorNotice';
import { PageIntro } from '@/components/ui/layout/PageIntro';
import { Screen } from '@/components/ui/layout/Screen';
import { ScreenContent } from '@/components/ui/layout/ScreenContent';
import { ScreenHeader } from '@/components/ui/layout/ScreenHeader';
import { useSessionManager } from '@/contexts/SessionContext';
import { useAsyncAction } from '@/hooks/ui/useAsyncAction';
import { hasErrorCode } from '@/lib/apiClient';
import { getErrorMessage, SIGN_IN_FAILURE_MESSAGE } from '@/lib/errorMessages';

export default function EmailScreen(): ReactElement {
  const sessionManager = useSessionManager();
  const [email, setEmail] = useState('');
  const [error, setError] = useState<unknown>(null);
  const isEmailInvalid = hasErrorCode(error, 'invalid_request');

  const requestCode = useAsyncAction(async () => {
    setError(null);
    await sessionManager.requestCode(email);
    router.navigate({ pathname: '/sign-in/code', params: { email: email.trim() } });
  }, setError);

  return (
    <Screen>
      <ScreenHeader />
      <ScreenContent>
        <PageIntro
          pictureId="envelope"
          title="What’s your email?"
          message="We’ll send a code to sign you in or create your account. No password to remember."
        />
        <EmailField
          autoFocus
          value={email}
          onChangeText={setEmail}
          onSubmit={requestCode.run}
          error={isEmailInvalid ? INVALID_EMAIL_MESSAGE : undefined}
        />
        {error !== null && !isEmailInvalid && (
          <ErrorNotice title={SIGN_IN_FAILURE_MESSAGE} message={getErrorMessage(error)} />
        )}
        <LegalConsent />
      </ScreenContent>
      <ActionFooter>
        <Button label="Send code" isLoading={requestCode.isRunning} onPress={requestCode.run} />
      </ActionFooter>
    </Screen>
  );
}
