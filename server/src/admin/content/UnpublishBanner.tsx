import type { JSX } from 'hono/jsx/jsx-runtime';
import type { StoredItem } from '../../content/contentTypes.js';
import { Banner } from '../components/Banner.js';
import { formatNounCount } from '../labels.js';
import { getItemPath } from './definition.js';

interface UnpublishBannerProps {
  recipes: StoredItem<'recipes'>[];
  /** The refused submission's intent, which the confirmation repeats. */
  intent: string;
}

export function UnpublishBanner({ recipes, intent }: UnpublishBannerProps): JSX.Element {
  const recipeCount = formatNounCount(recipes.length, 'recipe');
  const reason =
    intent === 'archive'
      ? 'A published recipe can’t use an archived food.'
      : 'The food’s new minimum age is past their stage.';
  return (
    <Banner variant="warning" title={`Not saved yet: this affects ${recipeCount} in the app`}>
      <p>{reason} If you continue, these leave parents’ phones and wait in your drafts.</p>
      <ul>
        {recipes.map(({ type, data }) => (
          <li>
            <a href={getItemPath(type, data.id)} target="_blank">
              {data.title}
            </a>
          </li>
        ))}
      </ul>
      <button class="button" name="intent" value={intent} formaction="?unpublishRecipes=true">
        Continue and unpublish {recipeCount}
      </button>
    </Banner>
  );
}
