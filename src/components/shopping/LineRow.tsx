import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { FoodIllustration } from '@/components/illustrations/FoodIllustration';
import { Illustration } from '@/components/illustrations/Illustration';
import { IconButton } from '@/components/ui/buttons/IconButton';
import { AppText } from '@/components/ui/display/AppText';
import { Icon } from '@/components/ui/display/Icon';
import { useOpenOverlay } from '@/contexts/OverlayContext';
import type { MeasurementSystem } from '@/domain/measures/amounts';
import type { ShoppingLine } from '@/domain/shopping/lines';
import { formatLineAmount, formatLineMeals, listLineNotes } from '@/domain/shopping/lineText';
import { useToggleLine } from '@/hooks/shopping/useShoppingItems';
import { useIsCompactLayout } from '@/hooks/ui/useIsCompactLayout';
import type { IsoDate } from '@/utils/dates';
import { LineNotes } from './LineNotes';
import { PlannedLineSheet } from './PlannedLineSheet';
import { TypedItemSheet } from './TypedItemSheet';

export const LINE_PICTURE_SIZE = 32;
const MIN_PICTURE_WIDTH = 350;

interface LineRowProps {
  line: ShoppingLine;
  system: MeasurementSystem;
  formatWeekday: (date: IsoDate) => string;
}

export function LineRow({ line, system, formatWeekday }: LineRowProps): ReactElement {
  const { name, food, isChecked } = line;
  const openOverlay = useOpenOverlay();
  const toggleLine = useToggleLine(line);
  const isCompact = useIsCompactLayout();
  const hasPicture = !useIsCompactLayout(MIN_PICTURE_WIDTH);
  const isPlanned = line.type === 'planned';
  const amount = isPlanned ? formatLineAmount(line, system) : '';
  const textColor = isChecked ? 'muted' : 'text';
  const decorationClass = isChecked ? 'line-through' : 'no-underline';
  const wrapClass = isCompact ? 'flex-wrap' : 'flex-nowrap';
  const picture = food ? (
    <FoodIllustration food={food} size={LINE_PICTURE_SIZE} />
  ) : (
    <Illustration id="shopping_cart" size={LINE_PICTURE_SIZE} />
  );

  return (
    <View className="-mr-3 flex-row items-center">
      <Pressable
        role="checkbox"
        aria-label={[name, amount, ...listLineNotes(line)].filter(Boolean).join(', ')}
        aria-checked={isChecked}
        onPress={() => toggleLine.run()}
        className="min-h-14 flex-1 flex-row items-center gap-2.5 py-2.5 active:opacity-60"
      >
        <Icon
          name={isChecked ? 'checkmark-circle' : 'ellipse-outline'}
          size={26}
          color={isChecked ? 'green' : 'muted'}
        />
        {hasPicture && picture}
        <View className="flex-1 items-start gap-0.5">
          <View className={`w-full flex-row justify-between gap-x-3 ${wrapClass}`}>
            <AppText
              variant="label"
              color={textColor}
              className={`max-w-full shrink ${decorationClass}`}
            >
              {name}
            </AppText>
            {amount !== '' && (
              <AppText variant="label" color={textColor} className="max-w-[60%] shrink-0">
                {amount}
              </AppText>
            )}
          </View>
          {isPlanned && (
            <AppText variant="caption" color="muted" numberOfLines={2} className="max-w-full">
              {formatLineMeals(line, formatWeekday)}
            </AppText>
          )}
          <LineNotes line={line} />
        </View>
      </Pressable>
      <IconButton
        variant="plain"
        icon="ellipsis-vertical"
        color="muted"
        label={isPlanned ? `Meals with ${name}` : `Edit ${name}`}
        onPress={() =>
          openOverlay(isPlanned ? <PlannedLineSheet line={line} /> : <TypedItemSheet line={line} />)
        }
      />
    </View>
  );
}
