import type { ReactElement } from 'react';
import { LabelCheckResults } from '@/components/dishes/LabelCheckResults';
import { formatFoodCaption } from '@/components/foods/foodText';
import { FoodTile } from '@/components/foods/FoodTile';
import { VerdictBadge } from '@/components/foods/VerdictBadge';
import { AppText } from '@/components/ui/display/AppText';
import { Notice } from '@/components/ui/feedback/Notice';
import { ListRow } from '@/components/ui/layout/ListRow';
import { RowGroup } from '@/components/ui/layout/RowGroup';
import type { FeedingProfile } from '@/domain/foods/feedingProfile';
import { getFoodVerdict } from '@/domain/foods/verdict';
import { explainLevel } from '@/domain/foods/verdictText';
import { isIngredientList } from '@/domain/labels/labelCheck';
import { useFoodSearch } from '@/hooks/foods/useFoodSearch';
import { openFoodDetail } from '@/lib/navigation';
import { NameCheckNotice } from './NameCheckNotice';

interface FoodCheckResultsProps {
  profile: FeedingProfile;
  query: string;
}

/** The answer for a near match, such as banana for "banana muffin", is not one for the query. */
export function FoodCheckResults({ profile, query }: FoodCheckResultsProps): ReactElement {
  const { foods, isNearMatch, hasExactMatch } = useFoodSearch(profile.catalog, query);
  const isUnknown = isNearMatch || foods.length === 0;

  if (isIngredientList(query) && !hasExactMatch)
    return <LabelCheckResults profile={profile} labelText={query} />;
  return (
    <>
      {!hasExactMatch && <NameCheckNotice profile={profile} name={query} />}
      {isUnknown && (
        <Notice
          tone="yellow"
          icon="help-circle"
          title="We don’t know that food"
          message="Check each of its ingredients, or ask the family before giving it."
        />
      )}
      {isNearMatch && <AppText variant="label">Did you mean</AppText>}
      {foods.length > 0 && (
        <RowGroup>
          {foods.map((food) => {
            const verdict = getFoodVerdict(profile, food);
            return (
              <ListRow
                key={food.id}
                title={food.name}
                titleVariant="item"
                subtitle={explainLevel(verdict, profile.baby.name) ?? formatFoodCaption(food)}
                badge={<VerdictBadge verdict={verdict} />}
                leading={<FoodTile food={food} size="small" />}
                onPress={() => openFoodDetail(food.id)}
              />
            );
          })}
        </RowGroup>
      )}
    </>
  );
}
