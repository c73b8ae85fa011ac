import { Redirect, router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { CodeField } from '@/components/auth/CodeField';
import { ResendCodeButton } from '@/components/auth/ResendCodeButton';
import { ActionFooter } from '@/components/ui/layout/ActionFooter';
import { Button } from '@/components/ui/buttons/Button';
import { ErrorNotice } from '@/components/ui/feedback/ErrorNotice';
import { PageIntro } from '@/components/ui/layout/PageIntro';
import { Screen } from '@/components/ui/layout/Screen';
import { ScreenContent } from '@/components/ui/layout/ScreenContent';
import { ScreenHeader } from '@/components/ui/layout/ScreenHeader';
import { useSessionManager } from '@/contexts/SessionContext';
import { useAsyncAction } from '@/hooks/ui/useAsyncAction';
import { hasErrorCode } from '@/lib/apiClient';
import { getErrorMessage, SIGN_IN_FAILURE_MESSAGE } from '@/lib/errorMessages';
import { CODE_LENGTH } from '@shared/accountRules';

function formatFailure(error: unknown): string {
  if (hasErrorCode(error, 'invalid_request')) return `Enter all ${CODE_LENGTH} digits of the code.`;
  if (hasErrorCode(error, 'invalid_code')) return 'That code is wrong or has expired.';
  return getErrorMessage(error);
}

export default function CodeScreen(): ReactElement {
  const { email = '' } = useLocalSearchParams<{ email?: string }>();
  const sessionManager = useSessionManager();
  const [code, setCode] = useState('');
  const [error, setError] = useState<unknown>(null);
  const verifyCode = useAsyncAction(
    (enteredCode: string) => sessionManager.verifyCode(email, enteredCode),
    setError,
  );

  function changeCode(newCode: string): void {
    setCode(newCode);
    setError(null);
    if (newCode.length === CODE_LENGTH && newCode !== code) void verifyCode.run(newCode);
  }

  if (email === '') return <Redirect href="/sign-in/email" />;

  return (
    <Screen>
      <ScreenHeader />
      <ScreenContent>
        <PageIntro
          pictureId="key"
          tone="purple"
          title="Check your email"
          message={`We sent a ${CODE_LENGTH}-digit code to ${email}.`}
        />
        <CodeField code={code} onChange={changeCode} hasError={error !== null} />
        {error !== null && (
          <ErrorNotice title={SIGN_IN_FAILURE_MESSAGE} message={formatFailure(error)} />
        )}
        <View className="flex-row flex-wrap justify-between gap-x-4">
          <ResendCodeButton email={email} onResent={() => changeCode('')} />
          <Button
            variant="link"
            label="Change email"
            onPress={() => router.dismissTo('/sign-in/email')}
          />
        </View>
      </ScreenContent>
      <ActionFooter>
        <Button
          label="Sign in"
          isLoading={verifyCode.isRunning}
          onPress={() => verifyCode.run(code)}
        />
      </ActionFooter>
    </Screen>
  );
}
