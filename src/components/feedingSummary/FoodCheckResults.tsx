import type { ReactElement } from 'react';
import { LabelCheckResults } from '@/components/dishes/LabelCheckResults';
import { FoodRow } from '@/components/foods/FoodRow';
import { VerdictBadge } from '@/components/foods/VerdictBadge';
import { NearMatchHeading } from '@/components/foods/NearMatchHeading';
import { Notice } from '@/components/ui/feedback/Notice';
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
      {isNearMatch && <NearMatchHeading />}
      {foods.length > 0 && (
        <RowGroup>
          {foods.map((food) => {
            const verdict = getFoodVerdict(profile, food);
            return (
              <FoodRow
                key={food.id}
                food={food}
                subtitle={explainLevel(verdict, profile.baby.name)}
                badge={<VerdictBadge verdict={verdict} />}

                onPress={() => openFoodDetail(food.id)}
              />
            );
          })}
        </RowGroup>
      )}
    </>
  );
}
