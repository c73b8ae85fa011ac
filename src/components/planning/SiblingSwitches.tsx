import type { ReactNode } from 'react';
import { SwitchRow } from '@/components/ui/forms/SwitchRow';
import { RowGroup } from '@/components/ui/layout/RowGroup';
import type { Baby } from '@/lib/types';
import { toggleItem } from '@/utils/collections';

interface SiblingSwitchesProps {
  siblings: Baby[];
  selectedIds: string[];
  onChange: (selectedIds: string[]) => void;
}

export function SiblingSwitches({
  siblings,
  selectedIds,
  onChange,
}: SiblingSwitchesProps): ReactNode {
  if (siblings.length === 0) return null;
  return (
    <RowGroup>
      {siblings.map(({ id, name }) => (
        <SwitchRow
          key={id}
          title={`Also for ${name}`}
          isOn={selectedIds.includes(id)}
          onChange={() => onChange(toggleItem(selectedIds, id))}
        />
      ))}
    </RowGroup>
  );
}
