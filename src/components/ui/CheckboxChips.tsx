import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Chip } from './Chip';
import type { Option } from './option';

interface CheckboxChipsProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  values: readonly Value[];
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
  function toggleValue(toggledValue: Value): void {
    const isSelected = values.includes(toggledValue);
    onChange(
      isSelected ? values.filter((value) => value !== toggledValue) : [...values, toggledValue],
    );
  }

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
            onPress={() => toggleValue(option.value)}
          />
        );
      })}
    </View>
  );
}
