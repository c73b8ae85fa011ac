import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { IconTile } from '@/components/ui/display/IconTile';
import { ListRow } from '@/components/ui/layout/ListRow';
import { RowGroup } from '@/components/ui/layout/RowGroup';
import { Section } from '@/components/ui/layout/Section';
import { useOpenLegalPage } from '@/hooks/content/useOpenLegalPage';

export function AboutSection(): ReactElement {
  const openLegalPage = useOpenLegalPage();

  return (
    <Section title="About">
      <RowGroup>
        <ListRow
          title="Terms of use"
          leading={<IconTile icon="reader-outline" tone="gray" />}
          onPress={() => openLegalPage('terms')}
        />
        <ListRow
          title="Privacy policy"
          leading={<IconTile icon="lock-closed-outline" tone="gray" />}
          onPress={() => openLegalPage('privacy')}
        />
        <ListRow
          title="Credits"
          leading={<IconTile icon="heart-outline" tone="gray" />}
          onPress={() => router.navigate('/profile/credits')}
        />
      </RowGroup>
    </Section>
  );
}
