import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { Button } from '@/components/ui/buttons/Button';
import { MessageScreen } from '@/components/ui/feedback/MessageScreen';
import { useManualSync } from '@/hooks/session/useManualSync';
import { useTheme } from '@/contexts/ThemeContext';

interface PurchaseConfirmationProps {
  /** True once an attempt to send the receipt has failed. */
  isDelayed: boolean;
}

/** Covers the time between the store's payment and the download of the premium content. */
export function PurchaseConfirmation({ isDelayed }: PurchaseConfirmationProps): ReactElement {
  const { colors } = useTheme();
  const manualSync = useManualSync();

  if (isDelayed) {
    return (
      <MessageScreen
        pictureId="cloud"
        tone="blue"
        title="Your purchase is saved"
        message="We couldn’t confirm it just yet. Spoonlet keeps trying and opens Premium as soon as it can. You won’t be charged again."
      >
        <Button
          label="Try again now"
          icon="refresh"
          isLoading={manualSync.isRunning}
          onPress={manualSync.run}
        />
      </MessageScreen>
    );
  }
  return (
    <MessageScreen
      pictureId="sparkles"
      tone="yellow"
      title="Opening Premium"
      message="We’re confirming your purchase and bringing every recipe onto this phone."
    >
      <ActivityIndicator aria-label="Loading" color={colors.link} />
    </MessageScreen>
  );
}
