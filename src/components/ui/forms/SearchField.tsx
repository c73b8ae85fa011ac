import { useState, type ReactElement } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { IconButton } from '@/components/ui/buttons/IconButton';
import { usePlatformServices } from '@/contexts/PlatformServicesContext';
import { IconTextInput, INPUT_FRAME_WIDTH } from './IconTextInput';

/** Of the input's font at 100% text, rounded up. */
const AVERAGE_CHARACTER_WIDTH = 7.6;

interface SearchFieldProps {
  /** The accessible name and, where it fits, the placeholder. */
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
  const { systemSettings } = usePlatformServices();
  const [isLabelTooWide, setIsLabelTooWide] = useState(false);
  const isMultiline = lineCount !== undefined;
  const shortLabel = isMultiline ? 'Search or paste' : 'Search';

  function checkLabelWidth({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const labelWidth = label.length * AVERAGE_CHARACTER_WIDTH * systemSettings.getFontScale();
    // A hidden input has no width.
    if (layout.width > 0) setIsLabelTooWide(labelWidth > layout.width - INPUT_FRAME_WIDTH);
  }

  return (
    <IconTextInput
      icon="search"
      role={isMultiline ? undefined : 'searchbox'}
      aria-label={label}
      placeholder={isLabelTooWide ? shortLabel : label}
      value={value}
      onChangeText={onChangeText}
      onLayout={checkLabelWidth}
      multiline={isMultiline}
      numberOfLines={lineCount}
      submitBehavior="blurAndSubmit"
      autoCorrect={false}
      enterKeyHint="search"
      button={
        value !== '' && (
          <IconButton
            variant="plain"
            icon="close-circle"
            color="muted"
            label="Clear search"
            onPress={() => onChangeText('')}
          />
        )
      }
    />
  );
}
