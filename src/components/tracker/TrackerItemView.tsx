import type { ReactElement } from 'react';
import { View } from 'react-native';
import { RecipeRow } from '@/components/recipes/RecipeRow';
import { AppText } from '@/components/ui/display/AppText';
import { Badge } from '@/components/ui/display/Badge';
import { Section } from '@/components/ui/layout/Section';
import { memoByValue } from '@/components/ui/memoByValue';
import type { DateFormatter } from '@/utils/formatDate';
import { CardRow } from './CardRow';
import { GridTile } from './GridTile';
import type { TrackerItem } from './trackerItems';
import { TrackerRow } from './TrackerRow';

interface TrackerItemViewProps {
  item: TrackerItem;
  tileWidth: number;
  dateFormatter: DateFormatter;
}

export const TrackerItemView = memoByValue(function TrackerItemView({
  item,
  tileWidth,
  dateFormatter,
}: TrackerItemViewProps): ReactElement {
  switch (item.type) {
    case 'groupHeading':
      return (
        <View className="px-1.5 pb-2 pt-1">
          <Section
            title={item.title}
            action={
              item.triedCount > 0 && (
                <Badge tone="green" icon="checkmark-circle" label={`${item.triedCount} tried`} />
              )
            }
          />
        </View>
      );
    case 'tiles':
      return (
        <View className="flex-row gap-1.5 px-1.5 pb-1.5">
          {item.statuses.map((status, columnIndex) => (
            <GridTile key={columnIndex} status={status} width={tileWidth} />
          ))}
        </View>
      );
    case 'resultHeading':
      return (
        <AppText role="heading" variant="overline" color="muted" className="px-1.5 pb-2 pt-3">
          {item.title}
        </AppText>
      );
    case 'food':
      return (
        <CardRow {...item.position}>
          <TrackerRow status={item.status} dateFormatter={dateFormatter} />
        </CardRow>
      );
    case 'recipe':
      return (
        <CardRow {...item.position}>
          <RecipeRow listing={item.listing} />
        </CardRow>
      );
  }
});
