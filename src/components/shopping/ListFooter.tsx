import type { ReactElement } from 'react';
import { View } from 'react-native';
import { MeasurementSwitch } from '@/components/recipes/MeasurementSwitch';
import { Button } from '@/components/ui/buttons/Button';
import { Notice } from '@/components/ui/feedback/Notice';
import { countOpenLines } from '@/domain/shopping/householdList';
import type { ShoppingLine } from '@/domain/shopping/lines';
import { useShoppingActions } from '@/hooks/shopping/useShoppingActions';
import { useAsyncAction } from '@/hooks/ui/useAsyncAction';
import { formatCount } from '@/utils/formatText';

interface ListFooterProps {
  lines: ShoppingLine[];
}

export function ListFooter({ lines }: ListFooterProps): ReactElement {
  const actions = useShoppingActions();
  const checkedLines = lines.filter(({ isChecked }) => isChecked);
  const clearableIds = checkedLines.filter(({ type }) => type === 'typed').map(({ id }) => id);

  const clearItems = useAsyncAction(() => actions.deleteItems(clearableIds));

  return (
    <View className="gap-3 px-1.5 pt-4">
      {checkedLines.length > 0 && countOpenLines(lines) === 0 && (
        <Notice
          tone="green"
          icon="checkmark-circle"
          title="That’s everything"
          message="If the plan changes, what you still need shows up here."
        />
      )}
      {clearableIds.length > 0 && (
        <Button
          variant="tinted"
          label={`Clear ${formatCount(clearableIds.length, 'ticked item')} you added`}
          onPress={clearItems.run}
        />
      )}
      {lines.some(({ type }) => type === 'planned') && <MeasurementSwitch />}
    </View>
  );
}
