import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { useIsCompactLayout } from '@/hooks/ui/useIsCompactLayout';
import { AppText } from '@/components/ui/display/AppText';
import type { Option } from './option';
import { getSelectionClasses } from './selectionClasses';

interface ChoiceCardsProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
  renderPicture: (value: Value) => ReactNode;
}

export function ChoiceCards<Value extends string>({
  label,
  options,
  value,
  onChange,
  renderPicture,
}: ChoiceCardsProps<Value>): ReactElement {
  const isCompact = useIsCompactLayout();
  const layoutClasses = isCompact ? 'flex-row gap-3 px-3' : 'flex-1 gap-1.5 px-0.5';

  return (
    <View
      role="radiogroup"
      aria-label={label}
      className={`gap-2 ${isCompact ? 'flex-col' : 'flex-row'}`}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            className={`items-center rounded-button py-2.5 active:opacity-70 ${layoutClasses} ${getSelectionClasses(isSelected)}`}
          >
            {renderPicture(option.value)}
            <AppText
              variant="captionStrong"
              color={isSelected ? 'coral' : 'text'}
              className="shrink text-center"
            >
              {option.label}
            </AppText>
          </Pressable>
        );
      })}
    </View>
  );
}
