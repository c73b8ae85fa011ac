import type { FoodInput } from '../../src/content/schemas.js';

export const berries: FoodInput[] = [
  {
    id: 'strawberry',
    name: 'Strawberry',
    aliases: ['strawberries', 'fraise'],
    group: 'fruit',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: [],
    diet: 'vegan',
    isIronRich: false,
    illustrationId: 'strawberry',
    color: '#EE2B57',
    servingColor: '#EE5A62',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Hull and blend ripe berries, alone or with banana to soften the tang.',
        },
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Crush a deep red berry to a pulp, leaving out any firm white core.',
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Fork-crush and ripple through oatmeal. The tiny seeds can stay.',
        },
        {
          texture: 'finger',
          cut: 'thin_spread',
          text: 'Smear crushed berry over a toast finger, like a fresh jam.',
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'minced',
          text: 'Chop finely and leave for 5 minutes to turn juicy, then spoon over cereal.',
        },
        {
          texture: 'finger',
          cut: 'thin_slice',
          text: 'Slice soft berries thinly from top to tip, so each piece lies flat.',
        },
      ],
      4: [
        {
          texture: 'finger',
          cut: 'quartered',
          text: 'Quarter ripe berries lengthwise, and slice big or firm ones thinner.',
        },
        {
          texture: 'mixed',
          cut: 'diced',
          text: 'Dice small with a shred of mint for a spoonable fruit salad.',
        },
      ],
    },
    chokingNote:
      'A whole strawberry, especially a small or firm one, can lodge in the airway. Mash it or cut it lengthwise into thin pieces.',
    generalNote:
      'The juice often leaves flat redness where it touched, which fades on its own. Raised hives, swelling or vomiting are different: stop and get medical advice.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'blueberry',
    name: 'Blueberry',
    aliases: ['blueberries', 'bilberry', 'myrtille', 'bleuet'],
    group: 'fruit',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: [],
    diet: 'vegan',
    isIronRich: false,
    illustrationId: 'blueberry',
    color: '#6B55C4',
    servingColor: '#6B5CA5',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Simmer for 5 minutes until they burst, then blend well to break down the skins.',
        },
        {
          texture: 'mixed',
          cut: 'mash',
          text: 'Cook until jammy, crush every berry and stir into smooth porridge.',
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Thaw or warm the berries and crush them into banana, leaving none whole.',
        },
        {
          texture: 'finger',
          cut: 'patty',
          text: 'Mash into an oat batter and cook as soft little pancakes to hold.',
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'mash',
          text: 'Spoon a crushed, unsweetened compote over breakfast. Expect purple hands.',
        },
        {
          texture: 'finger',
          cut: 'flattened',
          text: 'Press each ripe berry into a flat disc between your finger and thumb.',
        },
      ],
      4: [
        {
          texture: 'finger',
          cut: 'quartered',
          text: 'Quarter the big ones and keep flattening the small ones, in lunch boxes too.',
        },
        {
          texture: 'mixed',
          cut: 'flattened',
          text: 'Squash a handful into oatmeal. Toddlers love to help with the popping.',
        },
      ],
    },
    chokingNote:
      'Round, smooth and just the size of an airway. Flatten or quarter every berry until at least age 4, and never serve them frozen.',
    generalNote: 'Dark blue poop and bits of skin in the diaper are normal the next day.',
    reviewerRole: 'dietitian',
  },
];
