import type { JSX } from 'hono/jsx/jsx-runtime';
import {
  allergenIdSchema,
  STAGES,
  textureSchema,
  type Stage,
} from '../../../content/vocabulary.js';
import { AllergenBadges } from '../../components/AllergenBadges.js';
import { Facts } from '../../components/Facts.js';
import { Picture } from '../../components/Picture.js';
import type { FormValues } from '../../forms/fields.js';
import { getText } from '../../forms/formValues.js';
import { formatNounCount, STAGE_LABELS } from '../../labels.js';

interface StageServingsProps {
  values: FormValues;
  stage: Stage;
}

function StageServings({ values, stage }: StageServingsProps): JSX.Element | null {
  const color = getText(values, 'servingColor');
  const servingPaths = textureSchema.options
    .map((_, index) => `servingByStage.${stage}.${index}`)
    .filter((path) => values.get(`${path}.text`));
  if (servingPaths.length === 0) return null;
  return (
    <>
      <p class="eyebrow">{STAGE_LABELS[stage]}</p>
      {servingPaths.map((path) => (
        <div class="preview-serving">
          <Picture set="cuts" id={getText(values, `${path}.cut`)} color={color} />
          <p>{values.get(`${path}.text`)}</p>
        </div>
      ))}
    </>
  );
}

interface FoodPreviewProps {
  values: FormValues;
  recipeCount: number;
}

export function FoodPreview({ values, recipeCount }: FoodPreviewProps): JSX.Element {
  const allergenIds = allergenIdSchema.options.filter((id) => values.has('allergenIds', id));
  const valuesByLabel = {
    Allergens: <AllergenBadges allergenIds={allergenIds} />,
    'Used in': formatNounCount(recipeCount, 'recipe'),
  };
  return (
    <>
      <div class="preview-hero" data-tone="green">
        <Picture id={getText(values, 'illustrationId')} color={getText(values, 'color')} />
      </div>
      <h3>{values.get('name') || 'Unnamed food'}</h3>
      <Facts valuesByLabel={valuesByLabel} />
      {STAGES.map((stage) => (
        <StageServings values={values} stage={stage} />
      ))}
    </>
  );
}
