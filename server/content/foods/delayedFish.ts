import type { SparseFoodInput } from '../../src/content/schemas.js';

export const delayedFish: SparseFoodInput[] = [
  {
    id: 'fish-sticks',
    name: 'Fish sticks',
    aliases: [
      'fish fingers',
      'breaded fish',
      'poisson pané',
      'bâtonnets de poisson',
      'palitos de pescado',
    ],
    group: 'protein',
    minAgeMonths: 12,
    minAgeReason:
      'The coating is salty and can bake hard, so these fit better after the first birthday. Plain fish is fine from 6 months.',
    allergenIds: ['fish', 'wheat'],
    sourceFoodIds: ['breadcrumbs'],
    diet: 'pescatarian',
    isIronRich: false,
    aisle: 'frozen',
    isPackaged: true,
    portion: { qty: 1, unit: '' },
    illustrationId: 'fish_sticks',
    color: '#EDA240',
    servingColor: '#E8B05C',
    servingByStage: {
      1: [],
      2: [],
      3: [],
      4: [
        {
          texture: 'finger',
          cut: 'strip',
          text: 'Bake until hot in the center, cool, and split lengthwise. Trim hard corners.',
        },
        {
          texture: 'mixed',
          cut: 'flaked',
          text: 'Break one up into mashed potato or crushed peas to soften the coating.',
          foodIds: ['potato', 'peas'],
        },
      ],
    },
    chokingNote:
      'Toddlers tend to push in a whole stick, and an overbaked crust is sharp. From 12 months, split them and glance inside for bones.',
    generalNote:
      'The breading often has egg, milk or soy as well as wheat, so read each box. Most are made of pollock or cod, both low in mercury.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'smoked-salmon',
    name: 'Smoked or raw salmon',
    aliases: [
      'smoked salmon',
      'lox',
      'gravlax',
      'salmon sushi',
      'saumon fumé',
      'saumon cru',
      'salmon sashimi',
      'salmón ahumado',
    ],
    group: 'protein',
    minAgeMonths: 60,
    minAgeReason:
      'Cold-smoked, cured and raw fish are never cooked, so they can carry Listeria or parasites. Wait until about age 5. Fully cooked fresh salmon is fine from 6 months.',
    allergenIds: ['fish'],
    sourceFoodIds: ['salmon'],
    diet: 'pescatarian',
    isIronRich: false,
    needsCooking: false,
    aisle: 'meat_fish',
    illustrationId: 'smoked_salmon',
    color: '#F26B45',
    servingColor: '#F58B6A',
    servingByStage: { 1: [], 2: [], 3: [], 4: [] },
    chokingNote:
      'The silky slices stretch instead of breaking up, and sushi adds chewy seaweed and tightly packed rice.',
    generalNote:
      'Cooking smoked salmon until steaming deals with the germs, but it is still very salty.',
    reviewerRole: 'pediatrician',
  },
  {
    id: 'albacore-tuna',
    name: 'Albacore tuna',
    aliases: [
      'white tuna',
      'thon blanc',
      'thon germon',
      'canned tuna (white)',
      'atún blanco',
      'bonito del norte',
    ],
    group: 'protein',
    minAgeMonths: 48,
    minAgeReason:
      'Albacore and yellowfin carry about three times the mercury of canned light tuna. We suggest choosing light tuna or salmon instead through the toddler years.',
    allergenIds: ['fish'],
    isSpecies: true,
    diet: 'pescatarian',
    isIronRich: false,
    aisle: 'meat_fish',
    illustrationId: 'canned_fish',
    color: '#3FA58A',
    servingColor: '#EBD3BE',
    servingByStage: { 1: [], 2: [], 3: [], 4: [] },
    chokingNote:
      'Solid white tuna and tuna steaks break into dry, dense chunks that are hard for a young child to chew.',
    generalNote:
      'A serving eaten by accident is no cause for alarm. Just pick low-mercury fish next time. Steaks sold as ahi may be bigeye, which is higher still.',
    reviewerRole: 'pediatrician',
  },
  {
    id: 'swordfish',
    name: 'Swordfish and high-mercury fish',
    aliases: ['bigeye tuna', 'orange roughy', 'tilefish', 'espadon'],
    group: 'protein',
    minAgeMonths: 192,
    minAgeReason:
      'These large, long-lived fish build up mercury, which harms the developing brain and nerves. Cooking doesn’t remove it, so leave them out throughout childhood.',
    allergenIds: ['fish'],
    diet: 'pescatarian',
    isIronRich: false,
    aisle: 'meat_fish',
    illustrationId: 'swordfish',
    color: '#5684C4',
    servingColor: '#E8D5BE',
    servingByStage: { 1: [], 2: [], 3: [], 4: [] },
    chokingNote:
      'The dense steaks are hard to chew, but mercury is the main concern, and no cut or texture changes that.',
    generalNote:
      'The list is swordfish, shark, marlin, king mackerel, bigeye tuna, orange roughy and Gulf of Mexico tilefish. Salmon, cod and sardines are good swaps. The harm comes from mercury adding up over time, so if your child had a bite, just mention it to the doctor.',
    reviewerRole: 'pediatrician',
  },
];
