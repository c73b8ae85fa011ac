import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Announcement } from './Announcement';
import { AppText } from './AppText';
import { Icon } from './Icon';

interface FormFieldProps {
  label: string;
  hint?: string;
  error?: string;
  children: ReactNode;
}

export function FormField({ label, hint, error, children }: FormFieldProps): ReactElement {
  return (
    <View className="gap-2">
      <View>
        <AppText variant="label">{label}</AppText>
        {hint !== undefined && (
          <AppText variant="caption" color="muted">
            {hint}
          </AppText>
        )}
      </View>
      {children}
      {error !== undefined && (
        <Announcement message={error}>
          <View className="flex-row gap-1.5">
            <Icon name="alert-circle" size={17} color="red" />
            <AppText variant="captionStrong" color="red" className="flex-1">
              {error}
            </AppText>
          </View>
        </Announcement>
      )}
    </View>
  );
}
