import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Chip } from './Chip';
import type { Option } from './option';

interface RadioChipsProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
  /** Required inside a HorizontalList, where a rounding error in Yoga can wrap the last chip. */
  isSingleLine?: boolean;
}

export function RadioChips<Value>({
  label,
  options,
  value,
  onChange,
  isSingleLine = false,
}: RadioChipsProps<Value>): ReactElement {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className={`flex-row gap-2 ${isSingleLine ? 'flex-nowrap' : 'flex-wrap'}`}
    >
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
