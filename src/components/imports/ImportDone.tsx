import type { ReactElement } from 'react';
import { formatPauses } from '@/components/reactions/reactionText';
import { Button } from '@/components/ui/buttons/Button';
import { Announcement } from '@/components/ui/feedback/Announcement';
import { Notice } from '@/components/ui/feedback/Notice';
import { ActionFooter } from '@/components/ui/layout/ActionFooter';
import { PageIntro } from '@/components/ui/layout/PageIntro';
import { ScreenContent } from '@/components/ui/layout/ScreenContent';
import { hasPauses } from '@/domain/reactions/pauses';
import { openDashboard } from '@/lib/navigation';
import type { ImportResult } from '@/services/importService';
import { formatCount } from '@/utils/formatText';

interface ImportDoneProps {
  result: ImportResult;
  babyName: string;
  onRestart: () => void;
}

export function ImportDone({
  result: { logCount, pauses },
  babyName,
  onRestart,
}: ImportDoneProps): ReactElement {
  const title = `${formatCount(logCount, 'log')} added`;

  return (
    <>
      <ScreenContent>
        <Announcement message={title}>
          <PageIntro
            pictureId="open_book"
            tone="green"
            title={title}
            message={`The meals are in ${babyName}’s diary, and their foods count as tried.`}
          />
        </Announcement>
        {hasPauses(pauses) && (
          <Notice
            tone="yellow"
            icon="pause-circle"
            title={`Paused after a reaction: ${formatPauses(pauses)}`}
            message="Already cleared by your doctor? Record that visit in Allergens."
          />
        )}
        <Button variant="link" label="Undo, or import another file" onPress={onRestart} />
      </ScreenContent>
      <ActionFooter>
        <Button label="Done" onPress={openDashboard} />
      </ActionFooter>
    </>
  );
}
