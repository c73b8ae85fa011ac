import type { JSX } from 'hono/jsx/jsx-runtime';
import type { PictureReference } from '../pictures.js';
import { Picture } from './Picture.js';

export const LOGO: PictureReference = { id: 'puree_bowl' };

export function Brand(): JSX.Element {
  return (
    <p class="brand">
      <Picture {...LOGO} />
      <span>
        Spoonlet <small>Editors</small>
      </span>
    </p>
  );
}
