import {
  useCallback,
  useState,
  type Dispatch,
  type ReactElement,
  type SetStateAction,
} from 'react';
import { View } from 'react-native';
import { ContentList } from '@/components/content/ContentList';
import { useDishSheets } from '@/components/dishes/useDishSheets';
import { useGridLayout } from '@/components/foods/useGridLayout';
import { Button } from '@/components/ui/buttons/Button';
import { Section } from '@/components/ui/layout/Section';
import type { FoodOptions } from '@/domain/triedFoods/foodOptions';
import {
  addOwnFood,
  resolveListName,
  setFoodsSelected,
  type TriedDraft,
} from '@/domain/triedFoods/triedDraft';
import { listReportedFoodIds } from '@/domain/triedFoods/triedReport';
import type { FoodGroup } from '@/lib/types';
import { FOOD_GROUP_LABELS } from '@/utils/labels';
import { listGridItems, type GridItem } from './gridItems';
import { GroupHeading } from './GroupHeading';
import { TriedFoodTile } from './TriedFoodTile';
import { UnmatchedNameCard } from './UnmatchedNameCard';

interface TriedFoodGridProps {
  foodOptions: FoodOptions;
  draft: TriedDraft;
  onDraftChange: Dispatch<SetStateAction<TriedDraft>>;
  header: ReactElement;
}

export function TriedFoodGrid({
  foodOptions,
  draft,
  onDraftChange,
  header,
}: TriedFoodGridProps): ReactElement {
  const { columnCount, tileWidth } = useGridLayout();
  const { openNewDish } = useDishSheets();
  const [expandedGroups, setExpandedGroups] = useState<FoodGroup[]>([]);
  const selectedIds = new Set(listReportedFoodIds(draft.report));

  const selectFoods = useCallback(
    (foodIds: string[], isSelected: boolean) =>
      onDraftChange((current) => setFoodsSelected(current, foodIds, isSelected)),
    [onDraftChange],
  );

  function selectCandidate(name: string, foodId: string): void {
    onDraftChange((current) =>
      resolveListName(setFoodsSelected(current, [foodId], true), name, foodId),
    );
  }

  function requestOwnFood(name: string): void {
    openNewDish({
      saveLabel: 'Add as tried',
      initialValues: { name },
      newFoods: draft.newFoods,
      onCreate: (food) =>
        onDraftChange((current) => resolveListName(addOwnFood(current, food), name, food.id)),
    });
  }

  function renderShowAllButton(group: FoodGroup, foodCount: number): ReactElement {
    return (
      <Button
        variant="link"
        icon="chevron-down"
        label={`Show all ${foodCount}`}
        accessibilityLabel={`Show all ${foodCount}: ${FOOD_GROUP_LABELS[group]}`}
        onPress={() => setExpandedGroups([...expandedGroups, group])}
      />
    );
  }

  function renderItem(item: GridItem): ReactElement {
    switch (item.type) {
      case 'groupHeading':
        return (
          <GroupHeading
            title={item.title}
            options={item.options}
            selectedIds={selectedIds}
            onSelect={selectFoods}
          />
        );
      case 'heading':
        return <Section title={item.title} />;
      case 'tiles':
        return (
          <View className="flex-row gap-1.5">
            {item.options.map((option, columnIndex) => (
              <TriedFoodTile
                key={columnIndex}
                option={option}
                width={tileWidth}
                isSelected={selectedIds.has(option.food.id)}
                onSelect={selectFoods}
              />
            ))}
          </View>
        );
      case 'showAll':
        return renderShowAllButton(item.group, item.foodCount);
      case 'collapsedGroup':
        return (
          <Section
            title={FOOD_GROUP_LABELS[item.group]}
            action={renderShowAllButton(item.group, item.foodCount)}
          />
        );
      case 'unmatchedName':
        return (
          <UnmatchedNameCard
            name={item.name}
            foodOptions={foodOptions}
            onSelect={selectCandidate}
            onAddOwnFood={requestOwnFood}
          />
        );
      case 'ownFood':
        return (
          <Button
            variant="tinted"
            icon="add"
            label="Add as your own food"
            className="mt-1.5"
            onPress={() => requestOwnFood(item.name)}
          />
        );
    }
  }

  return (
    <ContentList
      // Another column count invalidates every measured row and the scroll offset.
      key={columnCount}
      data={listGridItems(foodOptions, draft, expandedGroups, columnCount)}
      renderItem={({ item }) => <View className="px-1.5 pb-1.5">{renderItem(item)}</View>}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      ListHeaderComponent={header}
    />
  );
}
