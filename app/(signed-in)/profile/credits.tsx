import type { ReactElement } from 'react';
import { CREDITS, MIT_LICENSE_TEXT } from '@/components/profile/credits';
import { AppText } from '@/components/ui/display/AppText';
import { ListRow } from '@/components/ui/layout/ListRow';
import { Notice } from '@/components/ui/feedback/Notice';
import { RowGroup } from '@/components/ui/layout/RowGroup';
import { Screen } from '@/components/ui/layout/Screen';
import { ScreenContent } from '@/components/ui/layout/ScreenContent';
import { ScreenHeader } from '@/components/ui/layout/ScreenHeader';
import { Section } from '@/components/ui/layout/Section';

export default function CreditsScreen(): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="Credits" />
      <ScreenContent className="gap-4 pb-6">
        <Notice
          tone="blue"
          icon="information-circle"
          title="About our guidance"
          message="Spoonlet’s guidance was written by an AI model from public health sources, and awaits clinical review. Each item says whether it has been reviewed. It never replaces your baby’s doctor."
        />
        <Section title="Pictures and type">
          <RowGroup>
            {CREDITS.map(({ name, notice }) => (
              <ListRow key={name} title={name} subtitle={notice} />
            ))}
          </RowGroup>
        </Section>
        <Section title="MIT License">
          <AppText variant="caption" color="muted">
            {MIT_LICENSE_TEXT}
          </AppText>
        </Section>
      </ScreenContent>
    </Screen>
  );
}
