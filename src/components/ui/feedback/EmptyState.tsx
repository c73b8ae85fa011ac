import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { PictureId } from '@/components/illustrations/Illustration';
import type { Tone } from '@/lib/theme';
import { AppText } from '@/components/ui/display/AppText';
import { PictureTile } from '@/components/ui/display/PictureTile';

export interface EmptyStateProps {
  pictureId: PictureId;
  title: string;
  message: string;
  tone?: Tone;
  /** Buttons for the next step. */
  children?: ReactNode;
}

export function EmptyState({
  pictureId,
  title,
  message,
  tone = 'coral',
  children,
}: EmptyStateProps): ReactElement {
  return (
    <View className="grow items-center justify-center gap-2 px-4 py-8">
      <PictureTile pictureId={pictureId} tone={tone} size="hero" />
      <AppText role="heading" variant="section" className="mt-2 text-center">
        {title}
      </AppText>
      <AppText color="muted" className="mb-2 max-w-80 text-center">
        {message}
      </AppText>
      {children}
    </View>
  );
}
