import * as Linking from 'expo-linking';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/buttons/IconButton';
import { IconTile } from '@/components/ui/display/IconTile';
import { ListRow } from '@/components/ui/layout/ListRow';
import { useOpenOverlay } from '@/contexts/OverlayContext';
import { getCallUrl } from '@/domain/contacts/contactDraft';
import { showErrorToast } from '@/lib/toast';
import type { Contact } from '@/lib/types';
import { ContactSheet } from './ContactSheet';

interface ContactRowProps {
  contact: Contact;
}

export function ContactRow({ contact }: ContactRowProps): ReactElement {
  const { name, phoneNumber } = contact;
  const openOverlay = useOpenOverlay();

  function startCall(): void {
    Linking.openURL(getCallUrl(phoneNumber)).catch(() =>
      showErrorToast(`The call didn’t start. Dial ${phoneNumber} from any phone.`),
    );
  }

  return (
    <View className="-mr-2 flex-row items-center">
      <View className="flex-1">
        <ListRow
          title={`Call ${name}`}
          subtitle={phoneNumber}
          leading={<IconTile icon="call" tone="green" />}
          trailing={null}
          onPress={startCall}
        />
      </View>
      <IconButton
        variant="plain"
        icon="create-outline"
        color="muted"
        label={`Edit ${name}`}
        onPress={() => openOverlay(<ContactSheet contact={contact} />)}
      />
    </View>
  );
}
