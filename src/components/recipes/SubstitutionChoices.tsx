import type { ReactNode } from 'react';
import { RadioChips } from '@/components/ui/forms/RadioChips';
import { Card } from '@/components/ui/layout/Card';
import { Section } from '@/components/ui/layout/Section';
import { FormField } from '@/components/ui/forms/FormField';
import { getPlainFoodName } from '@/domain/foods/catalog';
import type { RecipeDetail } from '@/domain/recipes/recipeDetail';
import { showRecipeVariant } from '@/lib/recipeNavigation';
import { capitalizeText } from '@/utils/text';

const ORIGINAL_OPTION = { value: null, label: 'Keep it' };

interface SubstitutionChoicesProps {
  detail: RecipeDetail;
}

export function SubstitutionChoices({ detail }: SubstitutionChoicesProps): ReactNode {
  const { appliedSubstitutions } = detail.recipe;

  if (detail.substitutionChoices.length === 0) return null;
  return (
    <Section title="Swaps">
      <Card className="gap-4">
        {detail.substitutionChoices.map(({ food, substitutions }) => {
          const name = getPlainFoodName(food);
          const others = appliedSubstitutions.filter((row) => row.replacedFoodId !== food.id);
          const options = substitutions.map((row) => ({
            value: row,
            label: capitalizeText(row.term),
          }));
          return (
            <FormField key={food.id} label={name}>
              <RadioChips
                label={`Swap for ${name}`}
                options={[ORIGINAL_OPTION, ...options]}
                value={appliedSubstitutions.find((row) => row.replacedFoodId === food.id) ?? null}
                onChange={(row) => showRecipeVariant(row ? [...others, row] : others)}
              />
            </FormField>
          );
        })}
      </Card>
    </Section>
  );
}
