import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Chip } from './Chip';
import type { Option } from './option';

interface RadioChipsProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
}

/** Wraps onto several lines, or stays on one inside a HorizontalList. */
export function RadioChips<Value>({
  label,
  options,
  value,
  onChange,
}: RadioChipsProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-2">
      {options.map((option) => (
        <Chip
          key={option.label}
          role="radio"
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}
