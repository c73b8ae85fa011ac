import type { JSX } from 'hono/jsx/jsx-runtime';
import type { StoredItem } from '../../../content/contentTypes.js';
import {
  DIET_LABELS,
  FOOD_GROUP_LABELS,
  formatNounCount,
  STAGE_LABELS,
  TEXTURE_LABELS,
} from '../../../content/labels.js';
import { STAGES, type Stage } from '../../../content/vocabulary.js';
import { getCutHeading } from '../../../shared/cuts/cutShapes.js';
import { AllergenBadges } from '../../components/AllergenBadges.js';
import { Facts } from '../../components/Facts.js';
import { Picture } from '../../components/Picture.js';
import type { ItemDrafts } from '../definition.js';
import { PreviewCaption, PreviewText } from './PreviewParts.js';

interface StageServingsProps {
  foodId: string;
  food: ItemDrafts['foods'];
  stage: Stage;
}

function StageServings({ foodId, food, stage }: StageServingsProps): JSX.Element | null {
  const servings = food.servingByStage[stage];
  if (servings.length === 0) return null;
  return (
    <div class="preview-section">
      <h4>{STAGE_LABELS[stage]}</h4>
      {servings.map(({ texture, cut, text, foodIds }) => (
        <div class="preview-serving">
          <Picture
            set="cuts"
            id={cut}
            color={food.servingColor}
            context={{ foodId, texture: texture ?? 'finger', foodIds }}
          />
          <p>
            <strong>
              {[texture && TEXTURE_LABELS[texture], cut && getCutHeading(cut)]
                .filter(Boolean)
                .join(' · ')}
            </strong>
            {text}
          </p>
        </div>
      ))}
    </div>
  );
}

interface FoodPreviewProps {
  /** Empty for a new food. */
  foodId: string;
  food: ItemDrafts['foods'];
  sourceFoods: StoredItem<'foods'>[];
  recipeCount: number;
}

export function FoodPreview({
  foodId,
  food,
  sourceFoods,
  recipeCount,
}: FoodPreviewProps): JSX.Element {
  const { group, diet, isIronRich } = food;
  const valuesByLabel = {
    Allergens: <AllergenBadges allergenIds={food.allergenIds} />,
    'Minimum age': `${food.minAgeMonths} months`,
    'Also called': food.aliases.join(', '),
    'Made from': sourceFoods.map(({ title }) => title).join(', '),
    'Used in': formatNounCount(recipeCount, 'recipe'),
  };
  return (
    <>
      <div class="preview-hero" data-tone="green">
        <Picture id={food.illustrationId} color={food.color} />
      </div>
      <h3>{food.name || 'Unnamed food'}</h3>
      <PreviewCaption
        parts={[
          group && FOOD_GROUP_LABELS[group],
          diet && DIET_LABELS[diet],
          isIronRich && 'Rich in iron',
        ]}
      />
      <Facts valuesByLabel={valuesByLabel} />
      <PreviewText title="Why it waits" text={food.minAgeReason} tone="coral" />
      <PreviewText title="Choking safety" text={food.chokingNote} tone="yellow" />
      {STAGES.map((stage) => (
        <StageServings foodId={foodId} food={food} stage={stage} />
      ))}
      <PreviewText title="Good to know" text={food.generalNote} />
    </>
  );
}
