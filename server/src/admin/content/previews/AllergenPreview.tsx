import type { JSX } from 'hono/jsx/jsx-runtime';
import type { StoredItem } from '../../../content/contentTypes.js';
import { splitLines } from '../../../shared/lines.js';
import { Picture } from '../../components/Picture.js';
import type { PictureReference } from '../../pictures.js';
import type { ItemDrafts } from '../definition.js';
import { PreviewList, PreviewText } from './PreviewParts.js';

interface AllergenPreviewProps {
  allergen: ItemDrafts['allergens'];
  picture: PictureReference;
  stepFoods: StoredItem<'foods'>[];
}

export function AllergenPreview({
  allergen,
  picture,
  stepFoods,
}: AllergenPreviewProps): JSX.Element {
  const amounts = splitLines(allergen.stepAmounts);
  return (
    <>
      <div class="preview-hero" data-tone="purple">
        <Picture {...picture} />
      </div>
      <h3>{allergen.name || 'Unnamed allergen'}</h3>
      <p class="caption">From {allergen.minAgeMonths} months</p>
      <PreviewText title="Start with" text={allergen.startAmount} />
      <PreviewList title="How to introduce it" lines={splitLines(allergen.howTo)} isNumbered />
      <PreviewText title="Afterward" text={allergen.maintenanceInstructions} />
      <PreviewText title="A plan offers" text={stepFoods.map(({ title }) => title).join(', ')} />
      <PreviewList
        title="Amounts in a plan"
        lines={amounts.map((amount, index) => `Day ${index + 1}: ${amount}`)}
      />
    </>
  );
}
