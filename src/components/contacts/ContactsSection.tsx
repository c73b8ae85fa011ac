import type { ReactElement } from 'react';
import { IconTile } from '@/components/ui/display/IconTile';
import { ListRow } from '@/components/ui/layout/ListRow';
import { RowGroup } from '@/components/ui/layout/RowGroup';
import { Section } from '@/components/ui/layout/Section';
import { useOpenOverlay } from '@/contexts/OverlayContext';
import type { Contact } from '@/lib/types';
import { ContactRow } from './ContactRow';
import { ContactSheet } from './ContactSheet';

interface ContactsSectionProps {
  contacts: Contact[];
}

export function ContactsSection({ contacts }: ContactsSectionProps): ReactElement {
  const openOverlay = useOpenOverlay();

  return (
    <Section title="Not sure? Ask the family">
      <RowGroup>
        {contacts.map((contact) => (
          <ContactRow key={contact.id} contact={contact} />
        ))}
        <ListRow
          title="Add a phone number"
          titleColor="link"
          leading={<IconTile icon="add" tone="coral" />}
          trailing={null}
          onPress={() => openOverlay(<ContactSheet />)}
        />
      </RowGroup>
    </Section>
  );
}
