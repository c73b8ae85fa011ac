import type { ReactElement } from 'react';
import { useConfirmPauseEnd } from '@/components/reactions/useConfirmPauseEnd';
import { Button } from '@/components/ui/buttons/Button';
import { QueryView } from '@/components/ui/feedback/QueryView';
import { ListRow } from '@/components/ui/layout/ListRow';
import { useConfirm } from '@/components/ui/overlays/useConfirm';
import { IMPORT_SOURCE_LABELS } from '@/domain/imports/importText';
import { usePastImports } from '@/hooks/imports/useImportFlow';
import { useAsyncAction } from '@/hooks/ui/useAsyncAction';
import { useDateFormatter } from '@/hooks/ui/useDateFormatter';
import type { PastImport } from '@/services/importUndoService';
import type { ConfirmPauseEnd } from '@/services/mealService';
import { formatCount } from '@/utils/formatText';
import { PagedSection } from './PagedSection';

interface PastImportsProps {
  babyId: string;
  onUndo: (pastImport: PastImport, confirmPauseEnd: ConfirmPauseEnd) => void;
}

export function PastImports({ babyId, onUndo }: PastImportsProps): ReactElement {
  const importsQuery = usePastImports(babyId);
  const { formatInstant } = useDateFormatter();
  const requestConfirmation = useConfirm();
  const confirmPauseEnd = useConfirmPauseEnd('Undo and end the pause');

  const requestUndo = useAsyncAction(async (pastImport: PastImport) => {
    const isConfirmed = await requestConfirmation({
      title: 'Undo this import?',
      message: `This removes ${formatCount(pastImport.logCount, 'log')} from the diary, for the whole family. Logs that someone has changed since stay.`,
      confirmLabel: 'Undo the import',
      isDestructive: true,
    });
    if (isConfirmed) onUndo(pastImport, confirmPauseEnd);
  });

  function renderImport(pastImport: PastImport): ReactElement {
    const timeText = formatInstant(pastImport.importedAt);
    return (
      <ListRow
        key={pastImport.importedAt}
        title={IMPORT_SOURCE_LABELS[pastImport.source]}
        subtitle={`${formatCount(pastImport.logCount, 'log')} · ${timeText}`}
        trailing={
          <Button
            variant="link"
            label="Undo"
            accessibilityLabel={`Undo the import of ${timeText}`}
            onPress={() => requestUndo.run(pastImport)}
          />
        }
      />
    );
  }

  return (
    <QueryView query={importsQuery}>
      {(imports) => <PagedSection title="Past imports" items={imports} renderRow={renderImport} />}
    </QueryView>
  );
}
