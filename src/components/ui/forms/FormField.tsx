import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Announcement } from '@/components/ui/feedback/Announcement';
import { AppText } from '@/components/ui/display/AppText';
import { Icon } from '@/components/ui/display/Icon';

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
