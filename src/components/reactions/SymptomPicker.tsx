import { useState, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { CheckboxChips } from '@/components/ui/forms/CheckboxChips';
import { Icon } from '@/components/ui/display/Icon';
import { ListRow } from '@/components/ui/layout/ListRow';
import { RowGroup } from '@/components/ui/layout/RowGroup';
import { BODY_AREAS, getSymptomLabel } from '@/domain/reactions/symptoms';
import type { SymptomId } from '@/lib/types';
import { formatSymptoms } from './reactionText';

interface SymptomPickerProps {
  values: SymptomId[];
  onChange: (values: SymptomId[]) => void;
}

/** Shows the chips of one body area at a time. A collapsed area lists its selection. */
export function SymptomPicker({ values, onChange }: SymptomPickerProps): ReactElement {
  const [expandedIndex, setExpandedIndex] = useState<number | null>(0);

  return (
    <RowGroup>
      {BODY_AREAS.map(({ label, symptomIds }, index) => {
        const isExpanded = index === expandedIndex;
        const selectedIds = symptomIds.filter((symptomId) => values.includes(symptomId));
        const hasSummary = !isExpanded && selectedIds.length > 0;
        return (
          <View key={label}>
            <Pressable
              role="button"
              aria-expanded={isExpanded}
              onPress={() => setExpandedIndex(isExpanded ? null : index)}
              className="active:opacity-60"
            >
              <ListRow
                title={label}
                titleColor={selectedIds.length > 0 ? 'coral' : 'text'}
                subtitle={hasSummary ? formatSymptoms(selectedIds) : undefined}
                trailing={<Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="muted" />}
              />
            </Pressable>
            {isExpanded && (
              <View className="pb-4">
                <CheckboxChips
                  label={label}
                  options={symptomIds.map((value) => ({ value, label: getSymptomLabel(value) }))}
                  values={values}
                  onChange={onChange}
                />
              </View>
            )}
          </View>
        );
      })}
    </RowGroup>
  );
}
