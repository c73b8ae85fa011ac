import { BottomSheetTextInput, useBottomSheetInternal } from '@gorhom/bottom-sheet';
import { cssInterop } from 'nativewind';
import type { ReactElement } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { useTheme } from '@/contexts/ThemeContext';

cssInterop(BottomSheetTextInput, { className: 'style' });

const variantClasses = {
  singleLine: 'font-regular text-input',
  multiline: 'font-regular text-body',
  code: 'text-center font-strong text-code-input tracking-[8px]',
};

interface AppTextInputProps extends TextInputProps {
  variant?: keyof typeof variantClasses;
}

/** A themed input. Inside a sheet it also tells the sheet to make room for the keyboard. */
export function AppTextInput({
  variant = 'singleLine',
  className = '',
  ...inputProps
}: AppTextInputProps): ReactElement {
  const { colors } = useTheme();
  const isInSheet = useBottomSheetInternal(true) !== null;
  const Input = isInSheet ? BottomSheetTextInput : TextInput;

  return (
    <Input
      placeholderTextColor={colors.muted}
      cursorColor={colors.link}
      className={`text-text ${variantClasses[variant]} ${className}`}
      {...inputProps}
    />
  );
}
