import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { EmergencyHelpLink } from '@/components/emergency/EmergencyHelpLink';
import { Button } from '@/components/ui/buttons/Button';
import { MessageScreen } from '@/components/ui/feedback/MessageScreen';
import { useSessionManager } from '@/contexts/SessionContext';
import { useAsyncAction } from '@/hooks/ui/useAsyncAction';
import { useTheme } from '@/contexts/ThemeContext';
import { getErrorMessage, SIGN_IN_FAILURE_MESSAGE } from '@/lib/errorMessages';

export default function FirstSyncScreen(): ReactElement {
  const { colors } = useTheme();
  const sessionManager = useSessionManager();
  const [error, setError] = useState<unknown>(null);
  const completeSignIn = useAsyncAction(() => sessionManager.completeSignIn(), setError);
  const signOut = useAsyncAction(() => sessionManager.signOut());

  const startFirstSync = useEffectEvent(completeSignIn.run);
  useEffect(() => {
    void startFirstSync();
  }, []);

  if (error && !completeSignIn.isRunning) {
    return (
      <MessageScreen
        pictureId="cloud"
        tone="blue"
        title={SIGN_IN_FAILURE_MESSAGE}
        message={getErrorMessage(error)}
      >
        <Button label="Try again" icon="refresh" onPress={completeSignIn.run} />
        <Button variant="link" label="Start over" onPress={signOut.run} />
        <EmergencyHelpLink />
      </MessageScreen>
    );
  }
  return (
    <MessageScreen
      pictureId="bowl_with_spoon"
      title="Setting the table"
      message="We’re bringing everything onto this phone, so it works offline too."
    >
      <ActivityIndicator aria-label="Loading" color={colors.link} />
      <EmergencyHelpLink />
    </MessageScreen>
  );
}
