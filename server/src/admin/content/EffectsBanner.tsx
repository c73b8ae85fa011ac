import type { JSX } from 'hono/jsx/jsx-runtime';
import { computeEffectsDigest, type SaveEffect } from '../../content/saveEffects.js';
import { Banner } from '../components/Banner.js';
import { getItemPath } from './definition.js';
import type { SaveIntent } from './submitItem.js';

function Effect({ description, items }: SaveEffect): JSX.Element {
  return (
    <>
      <p>{description}</p>
      {items.length > 0 && (
        <ul>
          {items.map((item) => (
            <li>
              <a href={getItemPath(item)} target="_blank">
                {item.title}
              </a>
            </li>
          ))}
        </ul>
      )}
    </>
  );
}

interface EffectsBannerProps {
  effects: SaveEffect[];
  /** The unconfirmed submission's intent, which the confirmation repeats. */
  intent: SaveIntent;
}

export function EffectsBanner({ effects, intent }: EffectsBannerProps): JSX.Element {
  const action = `?confirmedEffects=${computeEffectsDigest(effects)}`;
  return (
    <Banner variant="warning" title="Not saved yet: please confirm what else this changes">
      {effects.map((effect) => (
        <Effect {...effect} />
      ))}
      <button class="button" name="intent" value={intent} formaction={action}>
        Continue and {effects.map(({ actionLabel }) => actionLabel).join(' and ')}
      </button>
    </Banner>
  );
}
