import type { ReactElement } from 'react';
import type { PictureId } from '@/components/illustrations/Illustration';
import { AppText } from '@/components/ui/display/AppText';
import { Button } from '@/components/ui/buttons/Button';
import { Card } from '@/components/ui/layout/Card';
import { ListRow } from '@/components/ui/layout/ListRow';
import { PictureTile } from '@/components/ui/display/PictureTile';
import { useAsyncAction } from '@/hooks/ui/useAsyncAction';
import type { Tone } from '@/lib/theme';

interface ReportCardProps {
  pictureId: PictureId;
  tone: Tone;
  title: string;
  format: string;
  description: string;
  actionLabel: string;
  onShare: () => Promise<void>;
}

export function ReportCard({
  pictureId,
  tone,
  title,
  format,
  description,
  actionLabel,
  onShare,
}: ReportCardProps): ReactElement {
  const shareReport = useAsyncAction(onShare);

  return (
    <Card padding="none" className="px-4 pb-4 pt-1">
      <ListRow
        title={title}
        titleVariant="item"
        subtitle={format}
        leading={<PictureTile pictureId={pictureId} tone={tone} />}
      />
      <AppText color="muted" className="mb-3">
        {description}
      </AppText>
      <Button
        variant="tinted"
        icon="share-outline"
        label={actionLabel}
        isLoading={shareReport.isRunning}
        onPress={shareReport.run}
      />
    </Card>
  );
}
