import type { ReactElement } from 'react';
import { IconTile } from '@/components/ui/display/IconTile';
import { ListRow } from '@/components/ui/layout/ListRow';
import { RowGroup } from '@/components/ui/layout/RowGroup';
import { useActiveBaby, useBabies } from '@/contexts/BabiesContext';
import type { PlanContext } from '@/domain/planning/planContext';
import { clearPlan, listPlannedBabyIds, replanWeek } from '@/domain/planning/planEdits';
import { usePlanEditor } from '@/hooks/planning/usePlanEditor';
import { usePrintWeek } from '@/hooks/planning/usePrintWeek';
import type { PlannedWeek } from '@/services/planService';
import { formatList } from '@/utils/formatText';

interface WeekActionsProps {
  context: PlanContext;
  week: PlannedWeek;
}

export function WeekActions({ context, week }: WeekActionsProps): ReactElement {
  const baby = useActiveBaby();
  const { babies } = useBabies();
  const editor = usePlanEditor();
  const printWeek = usePrintWeek(context, week);
  const names = babies
    .filter(({ id }) => listPlannedBabyIds(context).includes(id))
    .map(({ name }) => name);

  return (
    <RowGroup>
      {week.isGenerated && (
        <ListRow
          title={names.length > 1 ? `Plan again for ${formatList(names)}` : 'Plan again'}
          subtitle="Keeps the meals that you chose"
          leading={<IconTile icon="shuffle" tone="coral" />}
          trailing={null}
          onPress={() => editor.run(replanWeek, 'Week planned again')}
        />
      )}
      <ListRow
        title="Print the week"
        subtitle="One page for the fridge door"
        leading={<IconTile icon="print" tone="blue" />}
        trailing={null}
        onPress={printWeek.run}
      />
      <ListRow
        title={`Clear ${baby.name}’s week`}
        subtitle="The diary stays as it is"
        leading={<IconTile icon="trash" tone="gray" />}
        trailing={null}
        onPress={() =>
          editor.run((stored, options) => clearPlan(stored, baby.id, options), 'Week cleared')
        }
      />
    </RowGroup>
  );
}
