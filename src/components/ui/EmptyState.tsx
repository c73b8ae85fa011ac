import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Illustration, type PictureId } from '@/components/illustrations/Illustration';
import type { Tone } from '@/lib/theme';
import { AppText } from './AppText';
import { Tile } from './Tile';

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
      <Tile tone={tone} size="hero">
        <Illustration id={pictureId} size={68} />
      </Tile>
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
