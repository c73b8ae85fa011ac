import type { Tone } from '@/lib/theme';
import type { ArticleTopic } from '@/lib/types';

export const ARTICLE_TOPICS: Record<ArticleTopic, { label: string; tone: Tone }> = {
  starting_solids: { label: 'Starting solids', tone: 'coral' },
  gagging_choking: { label: 'Gagging vs choking', tone: 'yellow' },
  allergens: { label: 'Allergens', tone: 'blue' },
  nutrition: { label: 'Nutrition', tone: 'green' },
  picky_eating: { label: 'Picky eating', tone: 'purple' },
  french_american: { label: 'The French-American approach', tone: 'coral' },
  everyday_feeding: { label: 'Everyday feeding', tone: 'blue' },
};
