import type { FoodInput } from '../../src/content/schemas.js';

export const peanutsAndSeeds: FoodInput[] = [
  {
    id: 'peanut-butter',
    name: 'Peanut butter',
    aliases: [
      'peanut',
      'smooth peanut butter',
      'peanut powder',
      'groundnut paste',
      'beurre de cacahuète',
      'beurre d’arachide',
      'ground peanuts',
    ],
    group: 'protein',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: ['peanut'],
    diet: 'vegan',
    isIronRich: false,
    illustrationId: 'peanut_butter',
    color: '#D28E44',
    servingColor: '#CE9552',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Thin smooth peanut butter with warm water until runny. Start with ¼ teaspoon in a purée.',
        },
      ],
      2: [
        {
          texture: 'mixed',
          cut: 'drizzle',
          text: 'After first tastes, thin 2 teaspoons with 2–3 of warm water and stir into oatmeal.',
        },
        {
          texture: 'finger',
          cut: 'thin_spread',
          text: 'Thin with fruit purée and spread a see-through layer on a toast strip.',
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'mash',
          text: 'Beat a little smooth peanut butter into mashed sweet potato until no streaks remain.',
        },
        {
          texture: 'finger',
          cut: 'thin_spread',
          text: 'Scrape very thinly over toast, then cut into small squares.',
        },
      ],
      4: [
        {
          texture: 'finger',
          cut: 'thin_spread',
          text: 'Keep it smooth and thinly spread, with crushed raspberries in place of jelly.',
        },
        {
          texture: 'mixed',
          cut: 'drizzle',
          text: 'Whisk with warm water and lime into a thin sauce for noodles.',
        },
      ],
    },
    chokingNote:
      'A glob can seal the airway, so never serve it from the spoon or in a thick layer. Use smooth only, thinned or barely spread. Whole peanuts wait until age 5.',
    generalNote:
      'If your baby has severe eczema or an egg allergy, see the doctor before any peanut. At any age, begin with a spoon tip, wait 10 minutes, give the rest slowly and watch for 2 hours. Choose a jar with no honey, sugar or salt.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'whole-peanuts',
    name: 'Whole peanuts',
    aliases: [
      'peanuts',
      'chopped peanuts',
      'crunchy peanut butter',
      'chunky peanut butter',
      'cacahuètes entières',
    ],
    group: 'protein',
    minAgeMonths: 60,
    minAgeReason:
      'A peanut, or half of one, can block a small airway or be breathed into a lung. Whole and chopped peanuts wait until age 5, and so do the pieces in crunchy peanut butter.',
    allergenIds: ['peanut'],
    diet: 'vegan',
    isIronRich: false,
    illustrationId: 'peanut',
    color: '#D9A566',
    servingColor: '#D9A566',
    servingByStage: { 1: [], 2: [], 3: [], 4: [] },
    chokingNote:
      'Look for pieces on noodles and in satay sauce, snack bars and cookies. A cough or wheeze that starts after eating one needs prompt medical care, and trouble breathing is an emergency.',
    generalNote:
      'Peanut itself needn’t wait: smooth peanut butter, thinned, can start at about 6 months. With severe eczema or an egg allergy, see the doctor first.',
    reviewerRole: 'pediatrician',
  },
  {
    id: 'tahini',
    name: 'Tahini',
    aliases: [
      'sesame',
      'sesame paste',
      'ground sesame seeds',
      'tahina',
      'tahin',
      'purée de sésame',
    ],
    group: 'protein',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: ['sesame'],
    diet: 'vegan',
    isIronRich: false,
    illustrationId: 'tahini',
    color: '#E8D1A0',
    servingColor: '#DCC08F',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Whisk with water until pourable, and stir about ¼ teaspoon into a known purée.',
        },
      ],
      2: [
        {
          texture: 'mixed',
          cut: 'drizzle',
          text: 'Build up to a teaspoon, thinned and mixed into banana to hide the bitterness.',
        },
        {
          texture: 'finger',
          cut: 'thin_spread',
          text: 'Brush a thin, watered-down coat over roasted carrot sticks.',
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'mash',
          text: 'Blend into soft eggplant with lemon for a salt-free baba ganoush.',
        },
        {
          texture: 'finger',
          cut: 'thin_spread',
          text: 'Toss small cauliflower pieces, cooked soft, in a thin film of tahini sauce.',
        },
      ],
      4: [
        {
          texture: 'mixed',
          cut: 'drizzle',
          text: 'Thin with lemon and water and let your toddler drizzle it over dinner.',
        },
        {
          texture: 'finger',
          cut: 'thin_spread',
          text: 'Spread a very thin layer on toast and top with crushed fruit.',
        },
      ],
    },
    chokingNote:
      'Straight from the jar it glues itself to the palate. It thickens with the first splash of water, so keep adding until it runs. Grind whole sesame seeds finely.',
    generalNote:
      'Tahini is ground sesame, and an easy way to keep sesame on the menu about twice a week. Stir the oil back in before measuring.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'sunflower-seed-butter',
    name: 'Sunflower seed butter',
    aliases: ['sunflower butter', 'ground sunflower seeds', 'purée de graines de tournesol'],
    group: 'protein',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: [],
    diet: 'vegan',
    isIronRich: false,
    illustrationId: 'sunflower_butter',
    color: '#C4975A',
    servingColor: '#C4A070',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Whisk half a teaspoon with warm water until runny and mix into cereal.',
        },
      ],
      2: [
        {
          texture: 'mixed',
          cut: 'drizzle',
          text: 'Thin well and stir through mashed pear or pumpkin.',
        },
        {
          texture: 'finger',
          cut: 'thin_spread',
          text: 'Cut it with applesauce and brush lightly over a toast strip.',
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'drizzle',
          text: 'Loosen with coconut milk to dress chopped noodles.',
        },
        {
          texture: 'finger',
          cut: 'patty',
          text: 'Bake into soft oat bars and break them into crumbs to pinch.',
        },
      ],
      4: [
        {
          texture: 'finger',
          cut: 'thin_spread',
          text: 'Spread very thinly on toast for a daycare lunch without nuts.',
        },
        {
          texture: 'mixed',
          cut: 'drizzle',
          text: 'Make a runny dip with lime for steamed vegetables.',
        },
      ],
    },
    chokingNote:
      'It is every bit as sticky as peanut butter, so no spoonfuls or thick layers. Whole sunflower seeds are a hazard too.',
    generalNote:
      'Look for an unsweetened jar, and check for shared equipment if your child has a nut allergy. It doesn’t count as a peanut or tree nut exposure. It can turn baked goods green, harmlessly.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'pumpkin-seeds',
    name: 'Pumpkin seeds, ground',
    aliases: ['pepitas', 'pumpkin seed butter', 'graines de courge moulues'],
    group: 'protein',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: [],
    diet: 'vegan',
    isIronRich: true,
    illustrationId: 'seeds',
    color: '#7FA04A',
    servingColor: '#93A65E',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'sprinkle',
          text: 'Mill hulled, unsalted seeds to a powder and stir a pinch into purée.',
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'sprinkle',
          text: 'Add a teaspoon of the meal to porridge for extra iron and zinc.',
        },
        {
          texture: 'finger',
          cut: 'sprinkle',
          text: 'Roll avocado spears in the fine green powder.',
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'drizzle',
          text: 'Blend with cooked tomato into a smooth, mild pipián sauce.',
        },
        {
          texture: 'finger',
          cut: 'patty',
          text: 'Use the ground seeds to firm up soft bean cakes, served in bits.',
        },
      ],
      4: [
        {
          texture: 'mixed',
          cut: 'sprinkle',
          text: 'Keep a jar of it ground for your toddler to stir into soup.',
        },
        {
          texture: 'finger',
          cut: 'thin_spread',
          text: 'Try smooth pumpkin seed butter, barely spread, on toast.',
        },
      ],
    },
    chokingNote:
      'Whole seeds are flat, hard and easy to inhale, and the white shells splinter. Use hulled seeds, finely ground.',
    generalNote: null,
    reviewerRole: 'dietitian',
  },
  {
    id: 'chia-seeds',
    name: 'Chia seeds',
    aliases: ['chia', 'ground chia', 'graines de chia'],
    group: 'fat',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: [],
    diet: 'vegan',
    isIronRich: false,
    illustrationId: 'seed_scoop',
    color: '#5C5763',
    servingColor: '#9A948C',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Soak ½ teaspoon of ground chia in runny fruit purée for 15 minutes.',
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Stir ground chia into crushed berries and wait until it sets like jam.',
        },
        {
          texture: 'finger',
          cut: 'thin_spread',
          text: 'Spread a little well-soaked chia jam on toast fingers.',
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'soft_grains',
          text: 'Soak milled chia overnight in coconut milk and offer a few loose spoonfuls.',
        },
      ],
      4: [
        {
          texture: 'mixed',
          cut: 'soft_grains',
          text: 'Serve a small pudding of milled chia and mango, whisked free of clumps.',
        },
        {
          texture: 'finger',
          cut: 'patty',
          text: 'Use ground, soaked chia to bind egg-free pancakes.',
        },
      ],
    },
    chokingNote:
      'Dry chia swells on contact with saliva and can clump in the throat. Grind it and soak it fully before serving.',
    generalNote: 'Very high in fiber, so a teaspoon or so a day is plenty for a baby.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'flaxseed',
    name: 'Flaxseed, ground',
    aliases: ['linseed', 'flax meal', 'milled flax', 'graines de lin moulues'],
    group: 'fat',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: [],
    diet: 'vegan',
    isIronRich: false,
    illustrationId: 'seeds',
    color: '#A3622F',
    servingColor: '#B48A56',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'sprinkle',
          text: 'Cook a pinch of finely ground flax into cereal, adding water as it thickens.',
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'sprinkle',
          text: 'Simmer half a teaspoon with stewed fruit to thicken its juices.',
        },
        {
          texture: 'finger',
          cut: 'patty',
          text: 'Soak the meal in three times as much water to bind soft fritters.',
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'sprinkle',
          text: 'Stir a little into hot lentils or a vegetable stew.',
        },
        {
          texture: 'finger',
          cut: 'patty',
          text: 'Bake into moist muffins and offer them in small pieces.',
        },
      ],
      4: [
        {
          texture: 'mixed',
          cut: 'sprinkle',
          text: 'Add up to a teaspoon to the morning porridge as it cooks.',
        },
      ],
    },
    chokingNote:
      'Whole flaxseeds are slick and hard, and pass through undigested. Use them finely ground, mixed into wet food or as a thin coat on it.',
    generalNote:
      'A plant source of omega-3 fats that also loosens stools. Keep amounts small, preferably cooked, and store the meal in the fridge.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'hemp-seeds',
    name: 'Hemp seeds',
    aliases: ['hemp hearts', 'hulled hemp', 'graines de chanvre'],
    group: 'fat',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: [],
    diet: 'vegan',
    isIronRich: false,
    illustrationId: 'seed_scoop',
    color: '#CFC592',
    servingColor: '#D5CFA0',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Blend half a teaspoon of hulled hearts into a purée until creamy.',
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'sprinkle',
          text: 'Crush the hearts finely and mash them into banana.',
        },
        {
          texture: 'finger',
          cut: 'sprinkle',
          text: 'Give slippery kiwi or mango a light coat of ground hemp.',
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'sprinkle',
          text: 'Grind and stir into tomato sauce, where they all but vanish.',
        },
      ],
      4: [
        {
          texture: 'mixed',
          cut: 'sprinkle',
          text: 'Let your toddler pinch ground hemp over oatmeal and mix it in.',
        },
        {
          texture: 'finger',
          cut: 'patty',
          text: 'Add a spoonful of milled hearts to soft veggie burgers.',
        },
      ],
    },
    chokingNote:
      'Buy hulled hearts, since whole hemp seeds have a hard shell. Grind them and serve on or in moist food.',
    generalNote:
      'They bring protein, fat and some iron. Hemp hearts sold as food are not intoxicating.',
    reviewerRole: 'dietitian',
  },
];
