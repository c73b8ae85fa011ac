import type { SparseFoodInput } from '../../src/content/schemas.js';

export const smallGrains: SparseFoodInput[] = [
  {
    id: 'buckwheat',
    name: 'Buckwheat',
    aliases: [
      'kasha',
      'buckwheat flour',
      'sarrasin',
      'blé noir',
      'kuttu',
      'alforfón',
      'qiaomai',
      'grechka',
    ],
    group: 'grain',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: [],
    diet: 'vegan',
    isIronRich: false,
    mealTypes: ['breakfast', 'lunch', 'dinner'],
    flavor: 'neutral',
    aisle: 'pantry',
    portion: { qty: 15, unit: 'g' },
    illustrationId: 'grain_bowl',
    color: '#A6774E',
    servingColor: '#BFA184',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Grind the groats and whisk into simmering water for 8 minutes, until creamy.',
        },
        {
          texture: 'finger',
          cut: 'bar',
          text: 'Simmer ground groats until thick, spread in a dish to set and slice into soft sticks.',
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Cook groats until they burst and mash with pear to soften the earthy taste.',
          foodIds: ['pear'],
        },
        {
          texture: 'finger',
          cut: 'griddled_strip',
          text: 'Make a thick, tender pancake from the flour and cut it into fingers.',
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'soft_grains',
          text: 'Crush soft kasha with slow-cooked onion and a spoonful of broth.',
          foodIds: ['onion'],
        },
        {
          texture: 'finger',
          cut: 'baked_pieces',
          text: 'Tear a moist buckwheat pancake into pinchable scraps.',
        },
      ],
      4: [
        {
          texture: 'finger',
          cut: 'griddled_strip',
          text: 'Slice a soft Breton galette into ribbons, leaving off the brittle rim.',
        },
        {
          texture: 'mixed',
          cut: 'soft_grains',
          text: 'Serve well-cooked groats lightly mashed under a stew.',
        },
      ],
    },
    chokingNote:
      'Dry or toasted groats are hard little pyramids. Cook them to a porridge and mash, and never use them as a crunchy topping.',
    generalNote:
      'Buckwheat is a seed unrelated to wheat, though it can rarely cause an allergy of its own. Soba noodles and pancake mixes usually include wheat too.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'millet',
    name: 'Millet',
    aliases: ['millet flakes', 'mil', 'mijo', 'xiaomi', 'millet porridge', 'xiaomi zhou'],
    group: 'grain',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: [],
    diet: 'vegan',
    isIronRich: false,
    mealTypes: ['breakfast', 'lunch', 'dinner'],
    flavor: 'neutral',
    aisle: 'pantry',
    portion: { qty: 15, unit: 'g' },
    illustrationId: 'seed_bowl',
    color: '#F1CE62',
    servingColor: '#EED68E',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Whisk millet flour into water and simmer for 10 minutes for a mild porridge.',
        },
        {
          texture: 'finger',
          cut: 'log',
          text: 'Mash very soft millet with banana and bake it as moist fingers.',
          foodIds: ['banana'],
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Cook one part millet in four of water for 30 minutes, then mash with fruit.',
        },
        {
          texture: 'finger',
          cut: 'bar',
          text: 'Let thick millet porridge set in a dish and slice it into soft bars.',
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'soft_grains',
          text: 'Stir burst, creamy grains into pumpkin or a loose dal.',
          foodIds: ['pumpkin', 'red-lentils'],
        },
        {
          texture: 'finger',
          cut: 'diced',
          text: 'Cut set porridge into small cubes and warm them with a little oil.',
        },
      ],
      4: [
        {
          texture: 'mixed',
          cut: 'soft_grains',
          text: 'Serve in place of rice, crushed into plenty of sauce.',
        },
        {
          texture: 'finger',
          cut: 'patty',
          text: 'Shape with grated carrot into tender baked croquettes, pressed flat.',
          foodIds: ['carrot'],
        },
      ],
    },
    chokingNote:
      'Millet dries into loose beads as it cools. Cook it with extra water and mash it into something moist.',
    generalNote: null,
    reviewerRole: 'dietitian',
  },
  {
    id: 'quinoa',
    name: 'Quinoa',
    aliases: ['white quinoa', 'quinoa flakes', 'flocons de quinoa', 'quinua'],
    group: 'grain',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: [],
    diet: 'vegan',
    isIronRich: false,
    isCommon: true,
    mealTypes: ['lunch', 'dinner'],
    flavor: 'neutral',
    aisle: 'pantry',
    portion: { qty: 15, unit: 'g' },
    illustrationId: 'seed_bowl',
    color: '#E4C896',
    servingColor: '#E6D5A8',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Rinse well, simmer for 20 minutes and blend with a sweet vegetable.',
        },
        {
          texture: 'finger',
          cut: 'patty',
          text: 'Mash well-cooked quinoa into pumpkin and bake as soft, flat cakes the size of your palm.',
          foodIds: ['pumpkin'],
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Mash soft quinoa into avocado so the grains hold together.',
          foodIds: ['avocado'],
        },
        {
          texture: 'finger',
          cut: 'log',
          text: 'Bind with sweet potato and bake into soft fingers.',
          foodIds: ['sweet-potato'],
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'soft_grains',
          text: 'Cook in coconut milk until the little tails uncurl and it turns creamy.',
          foodIds: ['coconut-milk'],
        },
        {
          texture: 'finger',
          cut: 'baked_pieces',
          text: 'Crumble a moist quinoa cake into pieces, which is tidier than loose grains.',
        },
      ],
      4: [
        {
          texture: 'mixed',
          cut: 'soft_grains',
          text: 'Mix with crushed beans and tomato for a scoopable bowl.',
          foodIds: ['white-beans', 'tomato'],
        },
        {
          texture: 'finger',
          cut: 'patty',
          text: 'Pan-cook small quinoa and broccoli fritters until just set.',
          foodIds: ['broccoli', 'egg', 'wheat-flour'],
        },
      ],
    },
    chokingNote:
      'Dry grains scatter across the tongue and can set off coughing. White quinoa cooks softer than red or black. Serve it moist.',
    generalNote:
      'Rinsing removes its bitter coating. It is normal to see the grains again in the diaper.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'teff',
    name: 'Teff',
    aliases: ['teff flour', 'teff porridge', 'farine de teff', 'tef'],
    group: 'grain',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: [],
    diet: 'vegan',
    isIronRich: true,
    mealTypes: ['breakfast'],
    flavor: 'neutral',
    aisle: 'pantry',
    portion: { qty: 15, unit: 'g' },
    illustrationId: 'fine_grain_bowl',
    color: '#A67852',
    servingColor: '#A9805E',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Whisk the flour into cold water, then simmer for 8 minutes to a thin, malty cream.',
        },
        {
          texture: 'finger',
          cut: 'bar',
          text: 'Stir mashed pear into thick teff porridge, and cut it into fingers while it is only just set.',
          foodIds: ['pear'],
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Cook the tiny grains for 20 minutes and beat in some ripe banana.',
          foodIds: ['banana'],
        },
        {
          texture: 'finger',
          cut: 'griddled_strip',
          text: 'Make soft, spongy teff pancakes and cut them into wide ribbons.',
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'soft_grains',
          text: 'Serve as a savory porridge under mild red lentils.',
          foodIds: ['red-lentils'],
        },
        {
          texture: 'finger',
          cut: 'baked_pieces',
          text: 'Bake the flour into a moist pumpkin loaf and break off small bits.',
          foodIds: ['pumpkin'],
        },
      ],
      4: [
        {
          texture: 'mixed',
          cut: 'stirred_in',
          text: 'Stir a spoonful into the morning oats as they cook, for extra iron.',
          foodIds: ['oats'],
        },
        {
          texture: 'finger',
          cut: 'triangle',
          text: 'Let the porridge set like polenta and warm it in thin wedges.',
        },
      ],
    },
    chokingNote:
      'The grains are as small as poppy seeds, but the porridge sets into a firm gel. Whisk in water to loosen leftovers.',
    generalNote:
      'Teff has no gluten, but injera from shops and restaurants is often made with wheat or barley as well.',
    reviewerRole: 'dietitian',
  },
];
