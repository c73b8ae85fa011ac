import type { ReactElement, ReactNode } from 'react';
import { Button } from '@/components/ui/buttons/Button';
import { AppText } from '@/components/ui/display/AppText';
import { IconTile } from '@/components/ui/display/IconTile';
import { ErrorNotice } from '@/components/ui/feedback/ErrorNotice';
import { ActionFooter } from '@/components/ui/layout/ActionFooter';
import { ListRow } from '@/components/ui/layout/ListRow';
import { PageIntro } from '@/components/ui/layout/PageIntro';
import { RowGroup } from '@/components/ui/layout/RowGroup';
import { ScreenContent } from '@/components/ui/layout/ScreenContent';
import { Section } from '@/components/ui/layout/Section';

const SOURCES = [
  {
    title: 'Huckleberry or Nara',
    subtitle: 'Export your data there, and save the file to this phone.',
    icon: 'phone-portrait',
    tone: 'purple',
  },
  {
    title: 'Your own spreadsheet',
    subtitle: 'Saved as CSV, with a date column and a food column.',
    icon: 'grid',
    tone: 'green',
  },
  {
    title: 'A Spoonlet export',
    subtitle: 'From “All your logs” in Reports.',
    icon: 'document-text',
    tone: 'coral',
  },
] as const;

interface ImportStartProps {
  babyName: string;
  error: string | undefined;
  onChooseFile: () => void;
  /** Shown above the list of sources. */
  children: ReactNode;
}

export function ImportStart({
  babyName,
  error,
  onChooseFile,
  children,
}: ImportStartProps): ReactElement {
  return (
    <>
      <ScreenContent>
        {error === undefined ? (
          <PageIntro
            pictureId="clipboard"
            tone="blue"
            title={`Bring ${babyName}’s history along`}
            message="Past meals, likings and reactions join the diary. You check them before anything is saved."
          />
        ) : (
          <ErrorNotice title="The import stopped" message={error} />
        )}
        {children}
        <Section title="Files that work">
          <RowGroup>
            {SOURCES.map(({ title, subtitle, icon, tone }) => (
              <ListRow
                key={title}
                title={title}
                subtitle={subtitle}
                leading={<IconTile icon={icon} tone={tone} />}
              />
            ))}
          </RowGroup>
        </Section>
        <AppText variant="caption" color="muted" className="text-center">
          The file is read on this phone, and isn’t uploaded.
        </AppText>
      </ScreenContent>
      <ActionFooter>
        <Button icon="folder-open-outline" label="Choose a file" onPress={onChooseFile} />
      </ActionFooter>
    </>
  );
}
