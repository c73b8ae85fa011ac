import type { SparseFoodInput } from '../../src/content/schemas.js';

export const freshwaterFish: SparseFoodInput[] = [
  {
    id: 'catfish',
    name: 'Catfish',
    aliases: ['catfish fillet', 'channel catfish', 'bagre', 'eja aro', 'poisson-chat'],
    group: 'protein',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: ['fish'],
    isSpecies: true,
    diet: 'pescatarian',
    isIronRich: false,
    mealTypes: ['lunch', 'dinner'],
    aisle: 'meat_fish',
    portion: { qty: 30, unit: 'g' },
    shoppingName: 'Catfish fillet',
    illustrationId: 'catfish',
    color: '#77879A',
    servingColor: '#F1E6D6',
    servingByStage: {
      '1': [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Poach a skinless piece until opaque and whiz with sweet potato and a little of the liquid.',
          foodIds: ['sweet-potato'],
        },
        {
          texture: 'finger',
          cut: 'strip',
          text: 'Bake plain and hand over a moist piece as long as your finger, felt all over for bones.',
        },
      ],
      '2': [
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Crush the cooked flesh into loose, unsalted grits.',
          foodIds: ['polenta'],
        },
      ],
      '3': [
        {
          texture: 'finger',
          cut: 'flaked',
          text: 'Pull a baked fillet into small flakes and put down two or three at a time.',
        },
      ],
      '4': [
        {
          texture: 'mixed',
          cut: 'flaked',
          text: 'Stew gently with tomato and okra, then flake your toddler’s piece on a separate plate.',
          foodIds: ['tomato', 'okra'],
        },
      ],
    },
    chokingNote:
      'Steaks cut for soup still hold the spine and ribs, and loose bones sink into the broth. Start from a fillet, and peel off the rubbery skin.',
    generalNote:
      'Farmed catfish is low in mercury. For one you caught yourself, look up the local advisory first. Fried catfish is often dipped in egg, milk and wheat.',
    reviewerRole: 'allergist',
  },
  {
    id: 'basa',
    name: 'Basa',
    aliases: ['basa fillet', 'swai', 'pangasius', 'river cobbler', 'panga', 'cá basa'],
    group: 'protein',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: ['fish'],
    isSpecies: true,
    diet: 'pescatarian',
    isIronRich: false,
    mealTypes: ['lunch', 'dinner'],
    aisle: 'meat_fish',
    portion: { qty: 30, unit: 'g' },
    shoppingName: 'Basa fillet',
    illustrationId: 'fish_fillet',
    color: '#F7DDD3',
    servingColor: '#F7EEE4',
    servingByStage: {
      '1': [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Steam until it falls apart and blend with zucchini, which is wet enough to thin it.',
          foodIds: ['zucchini'],
        },
        {
          texture: 'finger',
          cut: 'strip',
          text: 'Cut a wide strip from a steamed fillet. It is tender enough to gum.',
        },
      ],
      '2': [
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Mash into thick congee that was simmered with a slice of ginger.',
          foodIds: ['rice', 'ginger'],
        },
      ],
      '3': [
        {
          texture: 'finger',
          cut: 'flaked',
          text: 'Pat the cooked flakes dry, so small fingers can get hold of them.',
        },
      ],
      '4': [
        {
          texture: 'mixed',
          cut: 'flaked',
          text: 'Poach in coconut milk with a pinch of turmeric and break it up in the sauce.',
          foodIds: ['coconut-milk', 'turmeric'],
        },
      ],
    },
    chokingNote:
      'Fillets are sold boneless, though a stray one turns up. Trim the thin edges, which go leathery in a pan.',
    generalNote:
      'This mild, farmed catfish is low in mercury. Frozen fillets are often plumped with salt and phosphates, so look for a bag that lists only fish.',
    reviewerRole: 'allergist',
  },
  {
    id: 'rohu',
    name: 'Rohu',
    aliases: ['rui', 'rui maach', 'rohu fish', 'rahu machli'],
    group: 'protein',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: ['fish'],
    isSpecies: true,
    diet: 'pescatarian',
    isIronRich: false,
    aisle: 'meat_fish',
    portion: { qty: 30, unit: 'g' },
    illustrationId: 'rohu',
    color: '#8C9AA3',
    servingColor: '#EFE2CF',
    servingByStage: {
      '1': [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Steam a belly piece, rub every bit between your fingers for bones, then blend with soft rice.',
          foodIds: ['rice'],
        },
        {
          texture: 'finger',
          cut: 'patty',
          text: 'Once you are sure of every bone, knead the steamed flesh with potato into a soft, flat round.',
          foodIds: ['potato'],
        },
      ],
      '2': [
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Pick over the cooked flesh twice and mash it with potato from an unsalted jhol.',
          foodIds: ['potato'],
        },
      ],
      '3': [
        {
          texture: 'mixed',
          cut: 'minced',
          text: 'Crumble boned rohu very finely into soft, wet rice, checking again as you go.',
          foodIds: ['rice'],
        },
      ],
      '4': [
        {
          texture: 'finger',
          cut: 'flaked',
          text: 'Cook with turmeric and set out small flakes that you have already pressed flat and boned.',
          foodIds: ['turmeric'],
        },
      ],
    },
    chokingNote:
      'The back and tail are threaded with fine, forked bones that a blender won’t remove. The belly cut (peti) has larger ones that are easier to find.',
    generalNote:
      'Most rohu is farmed and low in mercury. Cook it right through, as river fish can carry parasites, and discard the gallbladder, which is poisonous.',
    reviewerRole: 'allergist',
  },
  {
    id: 'carp',
    name: 'Carp',
    aliases: ['common carp', 'carpe', 'carpa', 'karp', 'liyu', 'Karpfen'],
    group: 'protein',
    minAgeMonths: 12,
    minAgeReason:
      'Mercury and other pollutants vary a lot from one carp to the next, and its bones are unusually hard to find. We suggest trout or tilapia in the first year.',
    allergenIds: ['fish'],
    isSpecies: true,
    diet: 'pescatarian',
    isIronRich: false,
    aisle: 'meat_fish',
    portion: { qty: 30, unit: 'g' },
    illustrationId: 'carp',
    color: '#C59A4A',
    servingColor: '#EBDAC3',
    servingByStage: {
      '1': [],
      '2': [],
      '3': [],
      '4': [
        {
          texture: 'mixed',
          cut: 'flaked',
          text: 'Steam with ginger, and bone each flake by hand before it goes on the rice.',
          foodIds: ['ginger', 'rice'],
        },
      ],
    },
    chokingNote:
      'Rows of Y-shaped bones float in the muscle, even in a fillet. From 12 months, hand over only what you have pulled apart yourself.',
    generalNote:
      'Choose farmed carp and serve it now and then, since wild ones can gather pollutants from the riverbed. Gefilte fish adds egg, wheat and salt.',
    reviewerRole: 'allergist',
  },
  {
    id: 'milkfish',
    name: 'Milkfish',
    aliases: ['bangus', 'boneless bangus', 'bandeng', 'shimuyu'],
    group: 'protein',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: ['fish'],
    isSpecies: true,
    diet: 'pescatarian',
    isIronRich: false,
    aisle: 'meat_fish',
    portion: { qty: 30, unit: 'g' },
    shoppingName: 'Boneless milkfish (plain)',
    illustrationId: 'milkfish',
    color: '#8FB4C9',
    servingColor: '#F0E6D8',
    servingByStage: {
      '1': [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Simmer plain, deboned belly, search it for leftover bones and blend with kabocha.',
          foodIds: ['kabocha'],
        },
        {
          texture: 'finger',
          cut: 'patty',
          text: 'Press cooked, hand-picked shreds into mashed sweet potato to make one tender little cake.',
          foodIds: ['sweet-potato'],
        },
      ],
      '2': [
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Shred finely with your fingertips and mash into lugaw, the soft rice porridge.',
          foodIds: ['rice'],
        },
      ],
      '3': [
        {
          texture: 'mixed',
          cut: 'minced',
          text: 'Cook with chopped, skinned tomato until juicy, then bone and mince.',
          foodIds: ['tomato'],
        },
      ],
      '4': [
        {
          texture: 'finger',
          cut: 'flaked',
          text: 'Grill unmarinated bangus and pass over the soft inner flakes, one checked pinch at a time.',
        },
      ],
    },
    chokingNote:
      'A milkfish has well over a hundred hair-thin bones, and packs marked boneless still hide a few. Go through each portion by hand.',
    generalNote:
      'It is low in mercury. Daing, tinapa and other marinated, dried or smoked kinds are heavily salted, so buy it plain.',
    reviewerRole: 'allergist',
  },
  {
    id: 'arctic-char',
    name: 'Arctic char',
    aliases: ['Arctic charr', 'char fillet', 'omble chevalier', 'iqaluk'],
    group: 'protein',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: ['fish'],
    isSpecies: true,
    diet: 'pescatarian',
    isIronRich: false,
    mealTypes: ['lunch', 'dinner'],
    aisle: 'meat_fish',
    portion: { qty: 30, unit: 'g' },
    shoppingName: 'Arctic char fillet',
    illustrationId: 'arctic_char',
    color: '#5F8583',
    servingColor: '#F5B596',
    servingByStage: {
      '1': [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Bake in foil, slip off the skin and blend the pink flesh with cooked parsnip.',
          foodIds: ['parsnip'],
        },
        {
          texture: 'finger',
          cut: 'strip',
          text: 'Cool a baked piece two fingers wide, pull any pin bones and let your baby grab it.',
        },
      ],
      '2': [
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Its oil keeps it moist, so simply fork it into crushed peas.',
          foodIds: ['peas'],
        },
      ],
      '3': [
        {
          texture: 'finger',
          cut: 'flaked',
          text: 'Slide the cooked layers apart into petals for pincer practice.',
        },
      ],
      '4': [
        {
          texture: 'mixed',
          cut: 'flaked',
          text: 'Fold through warm, crushed potato with a little chopped dill.',
          foodIds: ['potato', 'dill'],
        },
      ],
    },
    chokingNote:
      'A line of soft pin bones runs along the thick part of the fillet. Stroke it from head to tail to raise them, and tweeze them out.',
    generalNote:
      'A milder relative of salmon and trout, it is rich in omega-3 fats and usually low in mercury when farmed. Serve it cooked through, never cured or frozen raw.',
    reviewerRole: 'allergist',
  },
];
