import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Badge } from '@/components/ui/display/Badge';
import { hasFeature } from '@/domain/recipes/recipeFeatures';
import type { RecipeListing } from '@/domain/recipes/recipeListing';
import { formatMinutes } from '@/utils/formatMinutes';
import { formatAllergenList } from '@/utils/formatText';
import { getLabel, TEXTURE_LABELS } from '@/utils/labels';
import { FEATURE_OPTIONS } from './filterChoices';
import { AUDIENCE_LABELS, formatAgeBadge } from './recipeLabels';

const AUDIENCE_ICONS = { baby: 'happy', family: 'people' } as const;
const FEATURE_ICONS = { ironRich: 'magnet', noCooking: 'flash', freezable: 'snow' } as const;

interface RecipeTagsProps {
  listing: RecipeListing;
}

export function RecipeTags({ listing }: RecipeTagsProps): ReactElement {
  const { recipe, minAgeMonths, allergenIds } = listing;

  return (
    <View className="flex-row flex-wrap gap-1.5">
      <Badge tone="coral" label={formatAgeBadge(minAgeMonths)} />
      <Badge tone="gray" icon="time-outline" label={formatMinutes(recipe.prepMinutes)} />
      <Badge
        tone="purple"
        icon={AUDIENCE_ICONS[recipe.audience]}
        label={AUDIENCE_LABELS[recipe.audience]}
      />
      {recipe.textures.map((texture) => (
        <Badge key={texture} tone="green" label={getLabel(TEXTURE_LABELS, texture)} />
      ))}
      {FEATURE_OPTIONS.filter(({ value }) => hasFeature(listing, value)).map(({ value, label }) => (
        <Badge key={value} tone="blue" icon={FEATURE_ICONS[value]} label={label} />
      ))}
      {allergenIds.map((allergenId) => (
        <Badge
          key={allergenId}
          tone="yellow"
          icon="alert-circle"
          label={`Contains ${formatAllergenList([allergenId])}`}
        />
      ))}
    </View>
  );
}
