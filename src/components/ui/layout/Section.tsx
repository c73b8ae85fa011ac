import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/display/AppText';

interface SectionProps {
  title: string;
  /** A link or control beside the title. */
  action?: ReactNode;
  children?: ReactNode;
}

export function Section({ title, action, children }: SectionProps): ReactElement {
  return (
    <View className="gap-2 pt-1">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <AppText role="heading" variant="section" className="shrink">
          {title}
        </AppText>
        {action}
      </View>
      {children}
    </View>
  );
}
