import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { PictureId } from '@/components/illustrations/Illustration';
import type { Tone } from '@/lib/theme';
import { AppText } from '@/components/ui/display/AppText';
import { PictureTile } from '@/components/ui/display/PictureTile';

interface PageIntroProps {
  pictureId: PictureId;
  title: string;
  message: string;
  tone?: Tone;
}

/** Opens a screen that has a single task. */
export function PageIntro({
  pictureId,
  title,
  message,
  tone = 'coral',
}: PageIntroProps): ReactElement {
  return (
    <View className="gap-1 py-2">
      <PictureTile pictureId={pictureId} tone={tone} size="large" />
      <AppText role="heading" variant="title" color="heading" className="mt-3">
        {title}
      </AppText>
      <AppText color="muted">{message}</AppText>
    </View>
  );
}
