import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/display/AppText';
import { PictureTile } from '@/components/ui/display/PictureTile';
import { Card } from '@/components/ui/layout/Card';
import { ListRow } from '@/components/ui/layout/ListRow';
import type { ImportPreview } from '@/domain/imports/importPreview';
import { IMPORT_SOURCE_LABELS } from '@/domain/imports/importText';
import { useDateFormatter } from '@/hooks/ui/useDateFormatter';
import { removeDuplicates } from '@/utils/collections';

interface ImportSummaryCardProps {
  preview: ImportPreview;
  babyName: string;
}

export function ImportSummaryCard({ preview, babyName }: ImportSummaryCardProps): ReactElement {
  const { formatDate } = useDateFormatter();
  const { source, child, period, meals, logCount, foodCount } = preview;
  const sourceText = child
    ? `${IMPORT_SOURCE_LABELS[source]} (${child})`
    : IMPORT_SOURCE_LABELS[source];
  const dates = period ? removeDuplicates([period.firstDate, period.lastDate]) : [];

  return (
    <Card padding="none" className="px-4 pb-4 pt-1">
      <ListRow
        title={`For ${babyName}’s diary`}
        titleVariant="item"
        subtitle={`${sourceText}\n${dates.map((date) => formatDate(date)).join(' to ')}`}
        leading={<PictureTile pictureId="clipboard" tone="blue" />}
      />
      <View className="flex-row flex-wrap gap-2">
        {Object.entries({ meal: meals.length, log: logCount, food: foodCount }).map(
          ([noun, count]) => (
            <View
              key={noun}
              accessible
              className="min-w-[72px] grow items-center rounded-control bg-coral-tint p-2"
            >
              <AppText variant="section">{count}</AppText>
              <AppText variant="caption">{count === 1 ? noun : `${noun}s`}</AppText>
            </View>
          ),
        )}
      </View>
    </Card>
  );
}
