import type { SparseFoodInput } from '../../src/content/schemas.js';

export const soyFoods: SparseFoodInput[] = [
  {
    id: 'tofu',
    name: 'Tofu',
    aliases: [
      'bean curd',
      'silken tofu',
      'firm tofu',
      'tofu soyeux',
      'soy',
      'soya',
      'doufu',
      'tokwa',
      'tahu',
      'dau hu',
      'dubu',
      'awara',
    ],
    group: 'protein',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: ['soy'],
    sourceFoodIds: ['edamame'],
    diet: 'vegan',
    isIronRich: true,
    isCommon: true,
    mealTypes: ['lunch', 'dinner'],
    flavor: 'neutral',
    aisle: 'produce',
    portion: { qty: 30, unit: 'g' },
    illustrationId: 'tofu',
    color: '#FBF3DE',
    servingColor: '#F6EFD9',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'stirred_in',
          text: 'Steam silken tofu, cool, and blend about ¼ teaspoon into a familiar fruit to start.',
        },
        {
          texture: 'finger',
          cut: 'strip',
          text: 'After first tastes, steam finger-wide strips of medium tofu and pat them dry.',
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Warm soft tofu through and crush it with pumpkin or avocado.',
          foodIds: ['pumpkin', 'avocado'],
        },
        {
          texture: 'finger',
          cut: 'strip',
          text: 'Pan-warm firm strips in a little oil, stopping before a chewy skin forms.',
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'minced',
          text: 'Crumble and scramble with turmeric and finely chopped tomato.',
          foodIds: ['turmeric', 'tomato'],
        },
        {
          texture: 'finger',
          cut: 'thin_pieces',
          text: 'Simmer, then cut into small, flat tiles that squash between your fingers.',
        },
      ],
      4: [
        {
          texture: 'finger',
          cut: 'strip',
          text: 'Bake thin strips with ginger and garlic, keeping the middle tender.',
          foodIds: ['ginger', 'garlic'],
        },
        {
          texture: 'mixed',
          cut: 'diced',
          text: 'Slip tiny, soft cubes into noodles or a mild coconut curry.',
          foodIds: ['pasta', 'coconut'],
        },
      ],
    },
    chokingNote:
      'Deep-fried and pressed tofu are rubbery, and big slippery cubes can go down whole. Keep it tender, in strips or small flat pieces.',
    generalNote:
      'US advice is to offer soy early like other allergens, while France discourages it before age 3 because of its isoflavones. Your doctor can help you choose.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'edamame',
    name: 'Edamame',
    aliases: ['soybeans', 'soya beans', 'green soybeans', 'fèves de soja', 'maodou'],
    group: 'protein',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: ['soy'],
    diet: 'vegan',
    isIronRich: true,
    mealTypes: ['lunch', 'dinner', 'snack'],
    aisle: 'frozen',
    portion: { qty: 30, unit: 'g' },
    shoppingName: 'Shelled edamame',
    illustrationId: 'edamame',
    color: '#86C440',
    servingColor: '#9CC964',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'spoon_tip',
          text: 'Boil shelled beans for 10 minutes, slip off the skins and blend with water. If soy is new, start with about ¼ teaspoon.',
        },
        {
          texture: 'finger',
          cut: 'log',
          text: 'After first tastes of soy, blend boiled, skinned beans smooth and shape with potato into soft logs.',
          foodIds: ['potato'],
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Pulse in a processor with avocado, as they are too firm for a fork.',
          foodIds: ['avocado'],
        },
        {
          texture: 'finger',
          cut: 'thin_spread',
          text: 'Blend with oil and lemon into a green spread for toast.',
          foodIds: ['lemon', 'bread'],
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'minced',
          text: 'Chop well-boiled beans finely and crush into soft rice.',
          foodIds: ['rice'],
        },
        {
          texture: 'finger',
          cut: 'flattened',
          text: 'Cook until very soft, split each bean in two and squash the halves.',
        },
      ],
      4: [
        {
          texture: 'finger',
          cut: 'flattened',
          text: 'Pop them from the pod yourself, then crush each one before it reaches the plate.',
        },
        {
          texture: 'mixed',
          cut: 'mash',
          text: 'Smash soft-boiled beans until none is whole and toss through noodles.',
          foodIds: ['pasta'],
        },
      ],
    },
    chokingNote:
      'Firmer and slicker than other beans, whole edamame are a hazard until at least age 4. Never offer the pod, which shoots beans into the mouth.',
    generalNote:
      'These are young soybeans, so buy them unsalted and treat them as a soy exposure. French guidance holds soy foods until age 3, while US guidance includes them from the start.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'tempeh',
    name: 'Tempeh',
    aliases: ['tempe', 'fermented soybean cake', 'tempeh de soja'],
    group: 'protein',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: ['soy'],
    sourceFoodIds: ['edamame'],
    diet: 'vegan',
    isIronRich: true,
    mealTypes: ['lunch', 'dinner'],
    aisle: 'produce',
    isPackaged: true,
    portion: { qty: 25, unit: 'g' },
    illustrationId: 'tempeh',
    color: '#DFB878',
    servingColor: '#D2B080',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Once soy is familiar, steam for 15 minutes to remove the bitterness, then blend with squash and water.',
          foodIds: ['butternut-squash'],
        },
        {
          texture: 'finger',
          cut: 'patty',
          text: 'When soy has gone well, steam it through, grind finely and bind with pumpkin into soft patties.',
          foodIds: ['pumpkin'],
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'minced',
          text: 'Grate, simmer in coconut milk and mash until no whole beans are left.',
          foodIds: ['coconut-milk'],
        },
        {
          texture: 'finger',
          cut: 'log',
          text: 'Grind steamed tempeh with sweet potato and shape into soft fingers.',
          foodIds: ['sweet-potato'],
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'minced',
          text: 'Mince and stew in tomato sauce, like a meatless ragù.',
          foodIds: ['tomato'],
        },
        { texture: 'finger', cut: 'flattened', text: 'Braise, crumble and press the crumbs flat.' },
      ],
      4: [
        {
          texture: 'finger',
          cut: 'thin_slice',
          text: 'Slice very thinly, so the beans are cut through, and simmer until tender.',
        },
        {
          texture: 'mixed',
          cut: 'minced',
          text: 'Cook fine crumbles with mild spices and plenty of sauce for tacos.',
          foodIds: ['corn-tortilla'],
        },
      ],
    },
    chokingNote:
      'It breaks apart into whole, firm soybeans and fries up hard. Steam it first, then grate, mince or thinly slice.',
    generalNote:
      'Always cook it through. Marinated and multigrain kinds can add salt, wheat or sesame. France advises against soy before age 3, unlike the US, so ask your doctor if you are unsure.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'soy-yogurt',
    name: 'Soy yogurt',
    aliases: ['soya yoghurt', 'soya yogurt', 'yaourt au soja', 'dessert au soja nature'],
    group: 'dairy',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: ['soy'],
    sourceFoodIds: ['edamame'],
    diet: 'vegan',
    isIronRich: false,
    mealTypes: ['breakfast', 'snack'],
    flavor: 'neutral',
    needsCooking: false,
    aisle: 'dairy_eggs',
    isPackaged: true,
    portion: { qty: 60, unit: 'g' },
    shoppingName: 'Plain soy yogurt',
    illustrationId: 'yogurt_cup',
    color: '#86C440',
    servingColor: '#F6EFDC',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'spoon_tip',
          text: 'Use about ¼ teaspoon of the plain, unsweetened kind as an easy first taste of soy.',
        },
        {
          texture: 'finger',
          cut: 'dipped_wedge',
          text: 'Once soy has gone well, dunk a soft, steamed apple wedge in it for your baby to hold.',
          foodIds: ['apple'],
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Thicken with mashed banana, since it is often too runny to stay on a spoon.',
          foodIds: ['banana'],
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'mash',
          text: 'Soak oats in it overnight in the fridge and add minced fruit.',
          foodIds: ['oats'],
        },
        {
          texture: 'finger',
          cut: 'baked_pieces',
          text: 'Bake a spoonful into a muffin to keep it moist, and break off small pieces.',
          foodIds: ['egg', 'wheat-flour'],
        },
      ],
      4: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Serve a small bowl with a spoon, or as a cool topping for dal.',
          foodIds: ['red-lentils'],
        },
        {
          texture: 'mixed',
          cut: 'mash',
          text: 'Stir roughly mashed ripe fruit through a small bowlful for breakfast or a snack.',
        },
      ],
    },
    chokingNote:
      'Smooth and low risk on its own. Check fruit-on-the-bottom cups for whole berries or firm chunks.',
    generalNote:
      'Pick one with added calcium and no sugar. Some babies with a milk allergy also react to soy, so ask the doctor first in that case. French guidance discourages soy before age 3, while US guidance doesn’t.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'soy-milk',
    name: 'Soy milk',
    aliases: [
      'soya milk',
      'soy drink',
      'soy beverage',
      'lait de soja',
      'boisson au soja',
      'doujiang',
      'leche de soya',
    ],
    group: 'dairy',
    minAgeMonths: 12,
    minAgeReason:
      'No plant drink has the nourishment a baby gets from breast milk or formula, so it waits until the first birthday.',
    allergenIds: ['soy'],
    sourceFoodIds: ['edamame'],
    diet: 'vegan',
    isIronRich: false,
    flavor: 'neutral',
    needsCooking: false,
    aisle: 'dairy_eggs',
    isPackaged: true,
    shoppingName: 'Unsweetened soy milk',
    illustrationId: 'soy_milk',
    color: '#86C440',
    servingColor: '#F5ECD6',
    servingByStage: {
      1: [],
      2: [],
      3: [],
      4: [
        {
          texture: 'puree',
          cut: 'cup',
          text: 'Offer fortified, unsweetened soy milk in a cup with meals. Shake it, as calcium settles.',
        },
        {
          texture: 'mixed',
          cut: 'soft_grains',
          text: 'Cook porridge or a sauce with it, in place of dairy.',
          foodIds: ['oats'],
        },
      ],
    },
    chokingNote:
      'Thin drinks flow fast. From 12 months, pour a little at a time and have your toddler sit down to drink.',
    generalNote:
      'In US guidance, fortified soy is the only plant drink that can stand in for dairy. France discourages soy before age 3 because of its isoflavones, so talk with your doctor before making it the daily drink. It is not the same as soy formula.',
    reviewerRole: 'pediatrician',
  },
];
