import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppTextInput } from './AppTextInput';
import { Icon } from '@/components/ui/display/Icon';
import { IconButton } from '@/components/ui/buttons/IconButton';
import { getInputFrameClasses } from './inputClasses';

interface SearchFieldProps {
  /** Both the placeholder and the accessible name. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  /** Makes the field multiline, so that pasted text keeps its line breaks. */
  lineCount?: number;
}

export function SearchField({
  label,
  value,
  onChangeText,
  lineCount,
}: SearchFieldProps): ReactElement {
  const hasText = value !== '';

  return (
    <View className="justify-center">
      <AppTextInput
        role={lineCount === undefined ? 'searchbox' : undefined}
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChangeText}
        multiline={lineCount !== undefined}
        numberOfLines={lineCount}
        submitBehavior="blurAndSubmit"
        autoCorrect={false}
        enterKeyHint="search"
        className={`py-3 pl-11 focus:border-link ${hasText ? 'pr-11' : 'pr-2'} ${getInputFrameClasses(false)}`}
      />
      <View className="pointer-events-none absolute left-3.5">
        <Icon name="search" color="muted" />
      </View>
      {hasText && (
        <View className="absolute right-0.5">
          <IconButton
            variant="plain"
            icon="close-circle"
            color="muted"
            label="Clear search"
            onPress={() => onChangeText('')}
          />
        </View>
      )}
    </View>
  );
}
