import type { SparseFoodInput } from '../../src/content/schemas.js';

export const crunchySnacks: SparseFoodInput[] = [
  {
    id: 'crackers',
    name: 'Crackers',
    aliases: ['saltines', 'cream crackers', 'water biscuits', 'soda crackers', 'galletas saladas'],
    group: 'grain',
    minAgeMonths: 12,
    minAgeReason:
      'Most crackers are salty, and they snap into dry, pointed pieces. Thin, plain ones are easier after the first birthday.',
    allergenIds: ['wheat'],
    sourceFoodIds: ['wheat-flour'],
    diet: 'vegan',
    isIronRich: false,
    flavor: 'neutral',
    needsCooking: false,
    aisle: 'pantry',
    isPackaged: true,
    illustrationId: 'crackers',
    color: '#EDC27E',
    servingColor: '#E8C688',
    servingByStage: {
      1: [],
      2: [],
      3: [],
      4: [
        {
          texture: 'finger',
          cut: 'diced',
          text: 'Pick a thin, low-sodium kind that goes soft on your tongue, and break it into small squares.',
        },
        {
          texture: 'mixed',
          cut: 'minced_spoonful',
          text: 'Crumble one into mashed avocado and give it a minute to lose its crunch.',
          foodIds: ['avocado'],
        },
      ],
    },
    chokingNote:
      'Leave out woven, thick or very hard crackers, and any with seeds or nut pieces, until age 4. Offer sips of water so that crumbs don’t pack into the cheeks.',
    generalNote:
      'Cheese and buttery kinds contain milk, and others have sesame or soy. The little fish and bunny shapes are as salty as the grown-up ones.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'rice-cakes',
    name: 'Rice cakes',
    aliases: [
      'puffed rice cakes',
      'baby rice cakes',
      'galettes de riz soufflé',
      'tortitas de arroz',
    ],
    group: 'grain',
    minAgeMonths: 9,
    minAgeReason:
      'Puffed grains break off dry and don’t melt right away. Babies cope better once they munch up and down, at around 9 months.',
    allergenIds: [],
    sourceFoodIds: ['rice'],
    diet: 'vegan',
    isIronRich: false,
    flavor: 'neutral',
    needsCooking: false,
    aisle: 'pantry',
    isPackaged: true,
    illustrationId: 'rice_cakes',
    color: '#F3E4C4',
    servingColor: '#F1E5CA',
    servingByStage: {
      1: [],
      2: [],
      3: [
        {
          texture: 'finger',
          cut: 'diced',
          text: 'Snap a thin, unsalted one into small bits and dampen them with fruit purée.',
        },
      ],
      4: [
        {
          texture: 'finger',
          cut: 'coated_triangle',
          text: 'Quarter a thin one and coat each piece with a little mashed banana.',
          foodIds: ['banana'],
        },
      ],
    },
    chokingNote:
      'Thick adult rice cakes shed hard bits of husk, and stale ones turn leathery. Use the thin kind from a freshly opened pack.',
    generalNote:
      'These are the dry, puffed kind: chewy Korean and Chinese rice cakes are under Mochi. Flavored ones may add milk, soy or sesame. Rice carries some arsenic, so vary the snacks.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'pretzels',
    name: 'Pretzels',
    aliases: ['hard pretzels', 'pretzel sticks', 'bretzels'],
    group: 'grain',
    minAgeMonths: 48,
    minAgeReason:
      'Hard pretzels splinter into pieces that a young child can’t grind down, and they are covered in salt. They wait until age 4.',
    allergenIds: ['wheat'],
    sourceFoodIds: ['wheat-flour'],
    diet: 'vegan',
    isIronRich: false,
    needsCooking: false,
    aisle: 'pantry',
    isPackaged: true,
    illustrationId: 'pretzel',
    color: '#B9692F',
    servingColor: '#C47C3E',
    servingByStage: { 1: [], 2: [], 3: [], 4: [] },
    chokingNote:
      'Sticks, twists and nuggets all break into rigid, airway-size lengths. Big soft pretzels are no easier, because the dough is so dense and chewy.',
    generalNote:
      'Filled or coated ones can hold peanut, milk or honey. For something to dip, try a finger of toast.',
    reviewerRole: 'pediatrician',
  },
  {
    id: 'potato-chips',
    name: 'Potato chips',
    aliases: ['crisps', 'potato crisps', 'kettle chips'],
    group: 'other',
    minAgeMonths: 48,
    minAgeReason:
      'Chips shatter into sharp flakes that stay hard in the mouth, and a small bag holds a lot of salt. Keep them for age 4 and up.',
    allergenIds: [],
    sourceFoodIds: ['potato'],
    diet: 'vegan',
    isIronRich: false,
    needsCooking: false,
    aisle: 'pantry',
    isPackaged: true,
    illustrationId: 'potato_chips',
    color: '#F4CE6A',
    servingColor: '#F1D183',
    servingByStage: { 1: [], 2: [], 3: [], 4: [] },
    chokingNote:
      'A shard can lodge flat across the throat or be breathed in during a laugh. Tortilla, plantain and vegetable chips behave the same way.',
    generalNote:
      'Seasonings often contain milk, and stacked chips in a tube usually have wheat. At parties, move the bowl off low tables.',
    reviewerRole: 'pediatrician',
  },
];
