import type { ReactElement } from 'react';
import { View } from 'react-native';
import { toggleItem } from '@/utils/collections';
import { Chip } from './Chip';
import type { Option } from './option';

interface CheckboxChipsProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  values: Value[];
  onChange: (values: Value[]) => void;
  lockedValues?: readonly Value[];
}

export function CheckboxChips<Value>({
  label,
  options,
  values,
  onChange,
  lockedValues = [],
}: CheckboxChipsProps<Value>): ReactElement {
  return (
    <View role="group" aria-label={label} className="flex-row flex-wrap gap-2">
      {options.map((option) => {
        const isLocked = lockedValues.includes(option.value);
        return (
          <Chip
            key={option.label}
            role="checkbox"
            label={option.label}
            isSelected={values.includes(option.value)}
            isDisabled={isLocked}
            trailingIcon={isLocked ? 'lock-closed' : undefined}
            onPress={() => onChange(toggleItem(values, option.value))}
          />
        );
      })}
    </View>
  );
}
