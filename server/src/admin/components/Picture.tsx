import type { JSX } from 'hono/jsx/jsx-runtime';
import { getPictureUrl, type PictureReference } from '../pictures.js';
import { Icon } from './Icon.js';

interface PictureProps extends Omit<PictureReference, 'id'> {
  /** Without one, as in a new form, a placeholder icon shows. */
  id: string | null;
}

/** A decorative picture. */
export function Picture({ id, ...picture }: PictureProps): JSX.Element {
  if (!id) return <Icon name="image-outline" />;
  return <img class="picture" src={getPictureUrl({ ...picture, id })} alt="" loading="lazy" />;
}
