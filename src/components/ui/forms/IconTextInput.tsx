import type { ReactElement, ReactNode } from 'react';
import { View, type TextInputProps } from 'react-native';
import { Icon, type IconName } from '@/components/ui/display/Icon';
import { AppTextInput } from './AppTextInput';
import { getInputFrameClasses } from './inputClasses';

/** The borders and the horizontal padding of an input without a button. */
export const INPUT_FRAME_WIDTH = 54;

interface IconTextInputProps extends TextInputProps {
  icon: IconName;
  /** An IconButton at the end of the field. */
  button: ReactNode;
  hasError?: boolean;
}

export function IconTextInput({
  icon,
  button,
  hasError = false,
  ...inputProps
}: IconTextInputProps): ReactElement {
  return (
    <View className="justify-center">
      <AppTextInput
        className={`py-3 pl-11 focus:border-link ${button ? 'pr-11' : 'pr-2'} ${getInputFrameClasses(hasError)}`}
        {...inputProps}
      />
      <View className="pointer-events-none absolute left-3.5">
        <Icon name={icon} color="muted" />
      </View>
      {button && <View className="absolute right-0.5">{button}</View>}
    </View>
  );
}
