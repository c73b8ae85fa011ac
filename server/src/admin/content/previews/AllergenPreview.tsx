import type { JSX } from 'hono/jsx/jsx-runtime';
import { Picture } from '../../components/Picture.js';
import type { FormValues } from '../../forms/fields.js';
import { getText, splitLines } from '../../forms/formValues.js';
import type { PictureReference } from '../../pictures.js';

interface AllergenPreviewProps {
  values: FormValues;
  picture: PictureReference | null;
}

export function AllergenPreview({ values, picture }: AllergenPreviewProps): JSX.Element {
  return (
    <>
      <div class="preview-hero" data-tone="purple">
        {picture && <Picture {...picture} />}
      </div>
      <h3>{values.get('name') || 'Unnamed allergen'}</h3>
      <p class="eyebrow">Start with</p>
      <p>{values.get('startAmount')}</p>
      <p class="eyebrow">How to introduce it</p>
      <div class="prose">
        <ol>
          {splitLines(getText(values, 'howTo')).map((step) => (
            <li>{step}</li>
          ))}
        </ol>
      </div>
      <p class="eyebrow">Afterward</p>
      <p>{values.get('maintenanceInstructions')}</p>
    </>
  );
}
