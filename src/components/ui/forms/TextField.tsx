import type { ReactElement } from 'react';
import type { TextInputProps } from 'react-native';
import { countCharacters } from '@/utils/text';
import { AppText } from '@/components/ui/display/AppText';
import { AppTextInput } from './AppTextInput';
import { FormField } from './FormField';
import { getInputFrameClasses } from './inputClasses';

interface TextFieldProps extends TextInputProps {
  label: string;
  value: string;
  hint?: string;
  error?: string;
  /** Shows a counter. Longer text is kept, so that validation can report it. */
  characterLimit?: number;
}

export function TextField({
  label,
  hint,
  error,
  characterLimit,
  ...inputProps
}: TextFieldProps): ReactElement {
  const characterCount = countCharacters(inputProps.value);
  const heightClass = inputProps.multiline ? 'h-32' : '';

  return (
    <FormField label={label} hint={hint} error={error}>
      <AppTextInput
        variant={inputProps.multiline ? 'multiline' : 'singleLine'}
        aria-label={label}
        textAlignVertical={inputProps.multiline ? 'top' : 'center'}
        className={`px-3.5 py-3 focus:border-link ${getInputFrameClasses(error !== undefined)} ${heightClass}`}
        {...inputProps}
      />
      {characterLimit !== undefined && (
        <AppText
          variant="caption"
          color={characterCount > characterLimit ? 'red' : 'muted'}
          className="self-end"
        >
          {characterCount} / {characterLimit}
        </AppText>
      )}
    </FormField>
  );
}
