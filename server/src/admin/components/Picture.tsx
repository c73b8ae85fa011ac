import type { JSX } from 'hono/jsx/jsx-runtime';
import { getPictureUrl, type PictureReference } from '../pictures.js';
import { Icon } from './Icon.js';

/** A decorative picture. An empty id, as in a new form, shows a placeholder icon. */
export function Picture(picture: PictureReference): JSX.Element {
  if (picture.id === '') return <Icon name="image-outline" />;
  return <img class="picture" src={getPictureUrl(picture)} alt="" loading="lazy" />;
}
