import * as Linking from 'expo-linking';
import { useEffect, useState, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { AppText } from '@/components/ui/display/AppText';
import { ErrorNotice } from '@/components/ui/feedback/ErrorNotice';
import { Icon } from '@/components/ui/display/Icon';
import { Notice } from '@/components/ui/feedback/Notice';
import { useEmergencyNumber } from '@/hooks/emergency/useEmergencyNumber';
import { useIsCompactLayout } from '@/hooks/ui/useIsCompactLayout';
import { hideToast } from '@/lib/toast';

const UNKNOWN_NUMBER_TEXT = 'Call your local emergency number';

/** The phone's settings can differ from where the family is, so the local number is named too. */
export function EmergencyCallButton(): ReactElement {
  const [hasCallFailed, setHasCallFailed] = useState(false);
  const phoneNumber = useEmergencyNumber();
  const isCompact = useIsCompactLayout();

  // A toast from an earlier action could cover this button.
  useEffect(hideToast, []);

  // Not a useAsyncAction: an attempt that never settles must not block the next one.
  function startCall(): void {
    setHasCallFailed(false);
    Linking.openURL(`tel:${phoneNumber}`).catch(() => setHasCallFailed(true));
  }

  if (phoneNumber === null) {
    return isCompact ? (
      <Notice tone="red" icon="call" message={UNKNOWN_NUMBER_TEXT} />
    ) : (
      <Notice
        tone="red"
        icon="call"
        title={UNKNOWN_NUMBER_TEXT}
        message="Dial it from any phone and ask for an ambulance."
      />
    );
  }
  return (
    <View className="gap-1">
      <Pressable
        role="button"
        aria-label={`Call ${phoneNumber}`}
        onPress={startCall}
        className="min-h-[60px] flex-row items-center justify-center gap-2.5 rounded-button bg-emergency px-5 py-2 active:opacity-70"
      >
        <Icon name="call" size={24} color="on-emergency" />
        <AppText variant="section" color="on-emergency">
          Call {phoneNumber}
        </AppText>
      </Pressable>
      {hasCallFailed ? (
        <ErrorNotice
          title={`Dial ${phoneNumber} from any phone`}
          message="The call didn’t start. You can also dial your local emergency number."
        />
      ) : (
        <AppText variant="caption" color="muted" className="text-center">
          {isCompact ? 'or your local number' : 'or your local emergency number'}
        </AppText>
      )}
    </View>
  );
}
