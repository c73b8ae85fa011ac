import { createHash } from 'node:crypto';
import type { ItemKey } from './contentTypes.js';

/** A consequence of a save beyond its own item, which the editor must confirm. */
export interface SaveEffect {
  /** Addressed to the editor. */
  description: string;
  /** Completes the button label "Continue and …". */
  actionLabel: string;
  /** The other items that it changes, if any. */
  items: (ItemKey & { title: string })[];
}

/** A confirmation carries the digest of the effects that it showed, and holds for no others. */
export function computeEffectsDigest(effects: SaveEffect[]): string {
  const identities = effects.map(({ description, actionLabel, items }) => [
    description,
    actionLabel,
    items.map(({ type, id }) => `${type}/${id}`).toSorted(),
  ]);
  return createHash('sha256').update(JSON.stringify(identities)).digest('base64url');
}
