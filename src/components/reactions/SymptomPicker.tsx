import { useState, type ReactElement } from 'react';
import { CheckboxChips } from '@/components/ui/forms/CheckboxChips';
import { ExpandableRow } from '@/components/ui/layout/ExpandableRow';
import { RowGroup } from '@/components/ui/layout/RowGroup';
import { BODY_AREAS, getSymptomLabel } from '@/domain/reactions/symptoms';
import type { SymptomId } from '@/lib/types';
import { formatSymptoms } from './reactionText';

interface SymptomPickerProps {
  values: SymptomId[];
  onChange: (values: SymptomId[]) => void;
}

/** Shows the chips of one body area at a time. Saved symptoms open as a summary of each area. */
export function SymptomPicker({ values, onChange }: SymptomPickerProps): ReactElement {
  const [expandedIndex, setExpandedIndex] = useState(values.length === 0 ? 0 : null);

  return (
    <RowGroup>
      {BODY_AREAS.map(({ label, symptomIds }, index) => {
        const selectedIds = symptomIds.filter((symptomId) => values.includes(symptomId));
        return (
          <ExpandableRow
            key={label}
            title={label}
            titleColor={selectedIds.length > 0 ? 'coral' : 'text'}
            summary={formatSymptoms(selectedIds) || undefined}
            isExpanded={index === expandedIndex}
            onToggle={() => setExpandedIndex(index === expandedIndex ? null : index)}
          >
            <CheckboxChips
              label={label}
              options={symptomIds.map((value) => ({ value, label: getSymptomLabel(value) }))}
              values={values}
              onChange={onChange}
            />
          </ExpandableRow>
        );
      })}
    </RowGroup>
  );
}
