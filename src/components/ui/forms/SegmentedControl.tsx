import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { AppText } from '@/components/ui/display/AppText';
import type { Option } from './option';

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
  disabledValues?: readonly Value[];
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  disabledValues = [],
}: SegmentedControlProps<Value>): ReactElement {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="flex-row flex-wrap rounded-button bg-gray-tint p-0.5"
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        const isDisabled = disabledValues.includes(option.value);
        const fillClasses = isSelected
          ? 'border-track bg-surface'
          : 'border-transparent bg-transparent';
        const opacityClass = isDisabled ? 'opacity-40' : 'opacity-100';
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            disabled={isDisabled}
            onPress={() => onChange(option.value)}
            className={`min-h-11 min-w-11 max-w-full grow items-center justify-center rounded-control border px-1 active:opacity-70 ${fillClasses} ${opacityClass}`}
          >
            <AppText
              variant="control"
              color={isSelected ? 'text' : 'muted'}
              className="max-w-full text-center"
            >
              {option.label}
            </AppText>
          </Pressable>
        );
      })}
    </View>
  );
}
