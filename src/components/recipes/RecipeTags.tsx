import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Badge } from '@/components/ui/display/Badge';
import type { RecipeListing } from '@/domain/recipes/recipeListing';
import { formatMinutes } from '@/utils/formatMinutes';
import { formatAllergenList } from '@/utils/formatText';
import { TEXTURE_LABELS } from '@/utils/labels';
import { AUDIENCE_LABELS, formatAgeBadge } from './recipeLabels';

const AUDIENCE_ICONS = { baby: 'happy', family: 'people' } as const;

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
        <Badge key={texture} tone="green" label={TEXTURE_LABELS[texture]} />
      ))}
      {recipe.isFreezable && <Badge tone="blue" icon="snow" label="Freezes well" />}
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
