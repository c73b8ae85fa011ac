import type { FeedingProfile } from '@/domain/foods/feedingProfile';
import { getVerdict, isRecommendable } from '@/domain/foods/verdict';

/** What is usual to offer in a day. Sources: WHO, UNICEF, the NHS and the AAP. */
export type DailyAmounts = {
  ageRange: string;
  summary: string;
  meals: string;
  portion: string;
  texture: string;
  milk: string;
  water: string;
};

const INFANT_WATER = '½ to 1 cup over the day, in sips from a cup at meals.';

const EARLY_AMOUNTS: DailyAmounts = {
  ageRange: 'Before 6 months',
  summary: 'Milk is still all the food needed',
  meals: 'None needed yet. At most 1, once your baby shows the signs of readiness.',
  portion: 'A few teaspoons.',
  texture: 'Smooth purée.',
  milk: 'Breast milk or formula as usual. It’s the main food.',
  water: 'None needed before solids begin.',
};

const AMOUNTS_BY_AGE: (DailyAmounts & { minMonths: number })[] = [
  {
    minMonths: 6,
    ageRange: 'At about 6 months',
    summary: 'A few spoonfuls a meal, plus the usual milk',
    meals: '1 to 2 at first, then 2 to 3.',
    portion: 'A few teaspoons, building to 2 or 3 tablespoons.',
    texture: 'Purée, mash, or soft sticks as big as your finger.',
    milk: 'Breast milk or formula as usual. It’s still the main food.',
    water: INFANT_WATER,
  },
  {
    minMonths: 7,
    ageRange: 'At 7 and 8 months',
    summary: 'Up to ½ cup a meal, plus the usual milk',
    meals: '2 to 3.',
    portion: 'From a few tablespoons up to ½ cup (120\u00A0ml).',
    texture: 'Lumpy mash and soft finger foods.',
    milk: 'About 4 feeds of breast milk or formula. For formula, UK guidance is about 20 fl oz (600\u00A0ml) a day, and US guidance is higher.',
    water: INFANT_WATER,
  },
  {
    minMonths: 9,
    ageRange: 'From 9 to 11 months',
    summary: 'About ½ cup a meal, plus the usual milk',
    meals: '3 to 4.',
    portion: '½ cup (120\u00A0ml) or more.',
    texture: 'Minced or finely chopped food, and small soft pieces.',
    milk: 'About 3 to 4 feeds of breast milk or formula. For formula, guidance runs from about 14 fl oz (400\u00A0ml) a day in the UK to 24–32 fl oz (710–950\u00A0ml) in the US.',
    water: INFANT_WATER,
  },
  {
    minMonths: 12,
    ageRange: 'From 12 to 23 months',
    summary: '¾ to 1 cup a meal, plus snacks and milk',
    meals: '3 to 4, plus 1 or 2 snacks.',
    portion: '¾ to 1 cup (180–240\u00A0ml).',
    texture: 'The family’s food, cut to prevent choking.',
    milk: 'Breast milk, or 2 to 3 cups (480–720\u00A0ml) of whole milk a day.',
    water: '1 to 4 cups over the day.',
  },
  {
    minMonths: 24,
    ageRange: 'From 2 years',
    summary: '3 meals and 2 snacks, by appetite',
    meals: '3, plus 2 snacks.',
    portion: 'By appetite, which changes from day to day.',
    texture: 'The family’s food, cut to prevent choking.',
    milk: '2 to 2½ cups (480–600\u00A0ml) a day. From age 2, US guidance is 1% or skim.',
    water: '1 to 5 cups over the day.',
  },
];

const DAIRY_DRINK_MONTHS = 12;
const MILK_WITHOUT_DAIRY =
  'Breast milk, or the drink that your doctor advises in place of cow’s milk.';

export function getDailyAmounts(profile: FeedingProfile): DailyAmounts {
  const { feedingMonths } = profile.age;
  const canHaveDairy =
    profile.baby.diet !== 'vegan' &&
    isRecommendable(getVerdict(profile, { foods: [], allergenIds: ['milk'] }));
  const amounts =
    AMOUNTS_BY_AGE.findLast(({ minMonths }) => minMonths <= feedingMonths) ?? EARLY_AMOUNTS;
  const isMilkReplaced = feedingMonths >= DAIRY_DRINK_MONTHS && !canHaveDairy;
  return isMilkReplaced ? { ...amounts, milk: MILK_WITHOUT_DAIRY } : amounts;
}
