import type { FoodInput } from '../../src/content/schemas.js';

export const wholeGrains: FoodInput[] = [
  {
    id: 'oats',
    name: 'Oats',
    aliases: ['oatmeal', 'porridge', 'rolled oats', 'oat flour', 'flocons d’avoine', 'avoine'],
    group: 'grain',
    minAgeMonths: 4,
    minAgeReason: null,
    allergenIds: [],
    diet: 'vegan',
    isIronRich: false,
    illustrationId: 'oats',
    color: '#E6CB98',
    servingColor: '#E6D3AC',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Grind to a powder and simmer in water for 5 minutes, until thin and smooth.',
        },
        {
          texture: 'finger',
          cut: 'strip',
          text: 'From 6 months, bake oats with mashed banana and cut into soft, moist fingers.',
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Cook quick oats until creamy, thick enough to cling to a preloaded spoon.',
        },
        {
          texture: 'finger',
          cut: 'strip',
          text: 'Chill thick porridge in a shallow dish, then slice it into soft bars.',
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'soft_grains',
          text: 'Simmer rolled oats for 10 minutes and stir in crushed fruit.',
        },
        {
          texture: 'finger',
          cut: 'diced',
          text: 'Break tender baked oatmeal into small, crumbly bites.',
        },
      ],
      4: [
        {
          texture: 'mixed',
          cut: 'soft_grains',
          text: 'Serve warm porridge, or oats soaked overnight in the fridge, with your toddler’s own spoon.',
        },
        {
          texture: 'finger',
          cut: 'patty',
          text: 'Make small oat and banana griddle cakes, and freeze some for busy mornings.',
        },
      ],
    },
    chokingNote:
      'Porridge stiffens as it cools, so loosen it if it turns gluey. Granola, dry muesli and chewy oat bars are choking hazards.',
    generalNote:
      'If you make porridge with milk, log the milk too. Oats are not wheat but are often milled beside it, so check the label if your child has a wheat allergy. Rarely, oats cause repeated vomiting 1–4 hours later, which needs emergency care.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'rice',
    name: 'Rice',
    aliases: ['white rice', 'brown rice', 'basmati', 'baby rice', 'rice cereal', 'riz'],
    group: 'grain',
    minAgeMonths: 4,
    minAgeReason: null,
    allergenIds: [],
    diet: 'vegan',
    isIronRich: false,
    illustrationId: 'rice',
    color: '#F7F2E8',
    servingColor: '#F5F0E1',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Simmer in plenty of water for 30 minutes and blend to a smooth, runny cream.',
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Cook as congee, until the grains burst, and mash in a vegetable.',
        },
        {
          texture: 'finger',
          cut: 'patty',
          text: 'Mash soft rice with squash and press it into flat, moist cakes.',
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'soft_grains',
          text: 'Make a loose, unsalted risotto and crush the grains with a fork.',
        },
        {
          texture: 'finger',
          cut: 'flattened',
          text: 'Mash moist rice lightly and offer it in small, flattened clumps.',
        },
      ],
      4: [
        {
          texture: 'mixed',
          cut: 'soft_grains',
          text: 'Moisten the family’s rice with sauce or dal and give it a quick mash.',
        },
        {
          texture: 'finger',
          cut: 'patty',
          text: 'Crush fresh risotto into thin patties and warm them without forming a crust.',
        },
      ],
    },
    chokingNote:
      'Loose, dry grains are easy to inhale, and tight balls of sticky rice are hard to clear. Mash and moisten it. Mochi is too chewy at any stage.',
    generalNote:
      'Rice takes up arsenic from soil, so rotate it with other grains. Boxed rice cereal can contain milk or soy. Chill leftovers within an hour and use within 24 hours. Repeated vomiting 1–4 hours after rice is rare and needs emergency care.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'barley',
    name: 'Barley',
    aliases: ['pearl barley', 'barley flakes', 'orge', 'orge perlé'],
    group: 'grain',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: [],
    diet: 'vegan',
    isIronRich: false,
    illustrationId: 'grain_bowl',
    color: '#DDBE85',
    servingColor: '#DFCBA0',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Simmer barley flakes for 15 minutes and blend into a smooth porridge.',
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Cook pearl barley for an hour, then pulse with vegetables until no grain is whole.',
        },
        {
          texture: 'finger',
          cut: 'patty',
          text: 'Grind cooked barley with mushroom and shape into soft, flat cakes.',
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'mash',
          text: 'Crush swollen grains into a thick soup with a potato masher.',
        },
        {
          texture: 'finger',
          cut: 'flattened',
          text: 'Press very soft, saucy grains flat and offer them in little clumps.',
        },
      ],
      4: [
        {
          texture: 'mixed',
          cut: 'soft_grains',
          text: 'Cook like risotto until the grains split, and mash your toddler’s share.',
        },
        {
          texture: 'finger',
          cut: 'patty',
          text: 'Bind mashed barley and beans into tender burgers.',
        },
      ],
    },
    chokingNote:
      'The kernels stay plump and chewy, and are a choking hazard when whole. Cook them very soft, then mash or grind and moisten.',
    generalNote:
      'Barley is not wheat, but it does contain gluten. If your child has a wheat allergy or celiac disease, ask the doctor first.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'buckwheat',
    name: 'Buckwheat',
    aliases: ['kasha', 'buckwheat flour', 'sarrasin', 'blé noir'],
    group: 'grain',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: [],
    diet: 'vegan',
    isIronRich: false,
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
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Cook groats until they burst and mash with pear to soften the earthy taste.',
        },
        {
          texture: 'finger',
          cut: 'strip',
          text: 'Make a thick, tender pancake from the flour and cut it into fingers.',
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'soft_grains',
          text: 'Crush soft kasha with slow-cooked onion and a spoonful of broth.',
        },
        {
          texture: 'finger',
          cut: 'patty',
          text: 'Tear a moist buckwheat pancake into pinchable scraps.',
        },
      ],
      4: [
        {
          texture: 'finger',
          cut: 'strip',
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
    id: 'bulgur',
    name: 'Bulgur',
    aliases: ['bulgur wheat', 'bulghur', 'cracked wheat', 'boulgour'],
    group: 'grain',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: ['wheat'],
    diet: 'vegan',
    isIronRich: false,
    illustrationId: 'grain_bowl',
    color: '#D6A45C',
    servingColor: '#D5B27A',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Simmer fine bulgur with red lentils for 20 minutes and blend into a thick soup.',
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Boil the fine grade until mushy, rather than just soaking it, and mash with squash.',
        },
        {
          texture: 'finger',
          cut: 'patty',
          text: 'Knead soft bulgur with cooked lentils into moist, finger-shaped köfte.',
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'soft_grains',
          text: 'Cook in plenty of tomato sauce and crush with the back of a spoon.',
        },
        {
          texture: 'finger',
          cut: 'patty',
          text: 'Break a tender bulgur and vegetable patty into small bites.',
        },
      ],
      4: [
        {
          texture: 'mixed',
          cut: 'soft_grains',
          text: 'Make a juicy tabbouleh with well-cooked fine bulgur and minced herbs.',
        },
        {
          texture: 'finger',
          cut: 'patty',
          text: 'Bake with ground lamb as flat, soft kibbeh, without the pine nuts.',
        },
      ],
    },
    chokingNote:
      'Coarse or soaked-only bulgur is gritty and scatters in the mouth. Choose a fine grade, boil it soft and keep it moist.',
    generalNote: null,
    reviewerRole: 'dietitian',
  },
  {
    id: 'millet',
    name: 'Millet',
    aliases: ['millet flakes', 'ragi', 'bajra', 'mil'],
    group: 'grain',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: [],
    diet: 'vegan',
    isIronRich: false,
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
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Cook one part millet in four of water for 30 minutes, then mash with fruit.',
        },
        {
          texture: 'finger',
          cut: 'strip',
          text: 'Let thick millet porridge set in a dish and slice it into soft bars.',
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'soft_grains',
          text: 'Stir burst, creamy grains into pumpkin or a loose dal.',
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
    aliases: ['white quinoa', 'quinoa flakes', 'flocons de quinoa'],
    group: 'grain',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: [],
    diet: 'vegan',
    isIronRich: false,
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
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Mash soft quinoa into avocado so the grains hold together.',
        },
        {
          texture: 'finger',
          cut: 'patty',
          text: 'Bind with sweet potato and bake into soft fingers.',
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'soft_grains',
          text: 'Cook in coconut milk until the little tails uncurl and it turns creamy.',
        },
        {
          texture: 'finger',
          cut: 'patty',
          text: 'Crumble a moist quinoa cake into pieces, which is tidier than loose grains.',
        },
      ],
      4: [
        {
          texture: 'mixed',
          cut: 'soft_grains',
          text: 'Mix with crushed beans and tomato for a scoopable bowl.',
        },
        {
          texture: 'finger',
          cut: 'patty',
          text: 'Pan-cook small quinoa and broccoli fritters until just set.',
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
    id: 'polenta',
    name: 'Polenta',
    aliases: ['cornmeal', 'grits', 'maize meal', 'semoule de maïs'],
    group: 'grain',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: [],
    diet: 'vegan',
    isIronRich: false,
    illustrationId: 'fine_grain_bowl',
    color: '#FFCB3D',
    servingColor: '#F6D062',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Whisk fine cornmeal into five times as much water and cook until smooth and loose.',
        },
        {
          texture: 'finger',
          cut: 'strip',
          text: 'Let a thicker batch set, then cut soft fingers and serve them just warm.',
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Serve creamy, with a spoonful of mashed vegetables swirled in.',
        },
        {
          texture: 'finger',
          cut: 'strip',
          text: 'Brush set sticks with oil and bake for 10 minutes, without crisping them.',
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'mash',
          text: 'Use as a soft bed for finely chopped ragù or ratatouille.',
        },
        { texture: 'finger', cut: 'diced', text: 'Cut cooled polenta into small, tender cubes.' },
      ],
      4: [
        {
          texture: 'finger',
          cut: 'wedge',
          text: 'Top thin triangles with tomato sauce, like soft pizza slices.',
        },
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'A thick bowlful clings to the spoon, which helps new self-feeders.',
        },
      ],
    },
    chokingNote: 'Whisk out lumps, and trim the rubbery skin that forms as it sets.',
    generalNote: 'Polenta holds heat for a long time. Stir and test the center before serving.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'popcorn',
    name: 'Popcorn',
    aliases: ['kettle corn', 'pop-corn', 'maïs soufflé', 'maïs éclaté'],
    group: 'grain',
    minAgeMonths: 60,
    minAgeReason:
      'Popcorn is light enough to breathe in and doesn’t dissolve. It is a hazard until at least age 4, and we follow the more cautious advice of age 5.',
    allergenIds: [],
    diet: 'vegan',
    isIronRich: false,
    illustrationId: 'popcorn',
    color: '#FBE7B5',
    servingColor: '#FAF0D0',
    servingByStage: { 1: [], 2: [], 3: [], 4: [] },
    chokingNote:
      'Hulls, half-popped kernels and even the fluffy parts can lodge in the airway, and no way of preparing it fixes that. Coughing or wheezing after eating some needs prompt medical care.',
    generalNote:
      'For a shared movie snack, try melt-in-the-mouth puffs or soft fruit, eaten sitting up.',
    reviewerRole: 'pediatrician',
  },
  {
    id: 'teff',
    name: 'Teff',
    aliases: ['teff flour', 'teff porridge', 'farine de teff'],
    group: 'grain',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: [],
    diet: 'vegan',
    isIronRich: true,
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
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Cook the tiny grains for 20 minutes and beat in some ripe banana.',
        },
        {
          texture: 'finger',
          cut: 'strip',
          text: 'Make soft, spongy teff pancakes and cut them into wide ribbons.',
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'soft_grains',
          text: 'Serve as a savory porridge under mild red lentils.',
        },
        {
          texture: 'finger',
          cut: 'diced',
          text: 'Bake the flour into a moist pumpkin loaf and break off small bits.',
        },
      ],
      4: [
        {
          texture: 'mixed',
          cut: 'soft_grains',
          text: 'Stir a spoonful into the morning oats as they cook, for extra iron.',
        },
        {
          texture: 'finger',
          cut: 'wedge',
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
