import type { SparseFoodInput } from '../../src/content/schemas.js';

export const mildSeaFish: SparseFoodInput[] = [
  {
    id: 'hake',
    name: 'Hake',
    aliases: ['hake fillet', 'merluza', 'merlu', 'pescada', 'nasello'],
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
    shoppingName: 'Hake fillet',
    illustrationId: 'hake',
    color: '#8D97A8',
    servingColor: '#F6F0E4',
    servingByStage: {
      '1': [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Simmer with leek and potato and blend, for a first taste that many Spanish babies know.',
          foodIds: ['leek', 'potato'],
        },
        {
          texture: 'finger',
          cut: 'strip',
          text: 'Steam a thick strip of loin. Expect it to crumble in your baby’s fist.',
        },
      ],
      '2': [
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Mash the poached flesh with a thread of olive oil to keep it from turning cottony.',
          foodIds: ['olive-oil'],
        },
      ],
      '3': [
        {
          texture: 'mixed',
          cut: 'flaked',
          text: 'Break into soft, chopped green beans with a spoonful of the poaching water.',
          foodIds: ['green-beans'],
        },
      ],
      '4': [
        {
          texture: 'finger',
          cut: 'patty',
          text: 'Pat cooked hake and mashed sweet potato into small cakes and warm them in a pan.',
          foodIds: ['sweet-potato'],
        },
      ],
    },
    chokingNote:
      'Hake has few bones, but round steaks keep the backbone and a ring of skin. Take both away before you flake it.',
    generalNote: 'It is lean and low in mercury, and plain frozen fillets work as well as fresh.',
    reviewerRole: 'allergist',
  },
  {
    id: 'flounder',
    name: 'Flounder',
    aliases: ['flounder fillet', 'fluke', 'summer flounder', 'platija', 'karei'],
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
    shoppingName: 'Flounder fillet',
    illustrationId: 'flounder',
    color: '#94805E',
    servingColor: '#F8F2E6',
    servingByStage: {
      '1': [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'The thin fillets steam through in about five minutes. Blend one with cauliflower.',
          foodIds: ['cauliflower'],
        },
        {
          texture: 'finger',
          cut: 'strip',
          text: 'Fold a fillet double before baking, so a strip is thick enough to hold.',
        },
      ],
      '2': [
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Press with the back of a spoon into butternut squash. The fine flakes all but vanish.',
          foodIds: ['butternut-squash'],
        },
      ],
      '3': [
        {
          texture: 'finger',
          cut: 'flaked',
          text: 'Pinch the cooked flesh into little clumps along the tray.',
        },
      ],
      '4': [
        {
          texture: 'mixed',
          cut: 'flaked',
          text: 'Pan-cook in olive oil, add a squeeze of lemon and flake over soft rice.',
          foodIds: ['olive-oil', 'lemon', 'rice'],
        },
      ],
    },
    chokingNote:
      'A fringe of tiny bones runs around the edge, where the fins were. Cut that border off each fillet.',
    generalNote:
      'This is one of the lower-mercury fish. Ready-stuffed flounder usually has crab, wheat and egg inside.',
    reviewerRole: 'allergist',
  },
  {
    id: 'plaice',
    name: 'Plaice',
    aliases: ['plaice fillet', 'carrelet', 'plie', 'Scholle', 'solla'],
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
    shoppingName: 'Plaice fillet',
    illustrationId: 'plaice',
    color: '#7F7650',
    servingColor: '#F7F1E7',
    servingByStage: {
      '1': [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Cook between two plates over a pan of simmering water, then blend with wilted spinach.',
          foodIds: ['spinach'],
        },
        {
          texture: 'finger',
          cut: 'strip',
          text: 'Lift a long piece off the skin once baked, and offer it from your hand as it is fragile.',
        },
      ],
      '2': [
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Fork the soft, wet flesh together with well-cooked broccoli tops.',
          foodIds: ['broccoli'],
        },
      ],
      '3': [
        {
          texture: 'mixed',
          cut: 'flaked',
          text: 'Stir small flakes into mashed rutabaga for a gently lumpy spoonful.',
          foodIds: ['rutabaga'],
        },
      ],
      '4': [
        {
          texture: 'finger',
          cut: 'crumbed_strip',
          text: 'Roll strips in fine breadcrumbs and bake until just golden, for homemade goujons.',
          foodIds: ['breadcrumbs'],
        },
        {
          texture: 'mixed',
          cut: 'flaked',
          text: 'Grill, flake and serve over leeks that have been cooked until silky.',
          foodIds: ['leek'],
        },
      ],
    },
    chokingNote:
      'The spotted skin peels off in one clingy sheet, so remove it all. Feel near the head end for short rib bones.',
    generalNote:
      'Plaice is a lean, low-mercury flatfish. It is a different species from sole, so treat the first serving as a new fish.',
    reviewerRole: 'allergist',
  },
  {
    id: 'whiting',
    name: 'Whiting',
    aliases: ['whiting fillet', 'merlan', 'merlano', 'mezgit'],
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
    shoppingName: 'Whiting fillet',
    illustrationId: 'whiting',
    color: '#B7AE8E',
    servingColor: '#F7F2E9',
    servingByStage: {
      '1': [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Poach for a few minutes, until white all through, and blend with tender fennel.',
          foodIds: ['fennel'],
        },
        {
          texture: 'finger',
          cut: 'patty',
          text: 'Too delicate to hold alone, it does well boned and pressed into a soft potato cake.',
          foodIds: ['potato'],
        },
      ],
      '2': [
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Crush with steamed carrot, adding cooking water until it drops off the spoon.',
          foodIds: ['carrot'],
        },
      ],
      '3': [
        {
          texture: 'finger',
          cut: 'flaked',
          text: 'Leave a small heap of cooled flakes for your baby to rake up.',
        },
      ],
      '4': [
        {
          texture: 'mixed',
          cut: 'flaked',
          text: 'Bake on a bed of sliced zucchini and chop the two together.',
          foodIds: ['zucchini'],
        },
      ],
    },
    chokingNote:
      'Its bones are fine and nearly see-through, so trust your fingers more than your eyes. Butterflied fillets often keep a strip of fin.',
    generalNote:
      'Several small, low-mercury fish are sold as whiting, and in the US it is often a kind of hake. It spoils fast: cook it the day you buy it.',
    reviewerRole: 'allergist',
  },
  {
    id: 'sea-bass',
    name: 'Sea bass',
    aliases: ['seabass', 'branzino', 'European sea bass', 'loup de mer', 'lubina', 'levrek'],
    group: 'protein',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: ['fish'],
    isSpecies: true,
    diet: 'pescatarian',
    isIronRich: false,
    aisle: 'meat_fish',
    portion: { qty: 30, unit: 'g' },
    shoppingName: 'Sea bass fillet',
    illustrationId: 'sea_bass',
    color: '#8496A6',
    servingColor: '#F4EDE0',
    servingByStage: {
      '1': [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Bake a fillet in a paper parcel and blend the skinned flesh with its juices and some celeriac.',
          foodIds: ['celeriac'],
        },
        {
          texture: 'finger',
          cut: 'strip',
          text: 'Take a finger of cooked flesh from the tail end, where bones are fewest, and check it anyway.',
        },
      ],
      '2': [
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Steam, bone and mash with a spoonful of soft white beans.',
          foodIds: ['white-beans'],
        },
      ],
      '3': [
        {
          texture: 'mixed',
          cut: 'flaked',
          text: 'Set aside a few flakes of the family’s steamed bass before the sauce is poured on.',
        },
      ],
      '4': [
        {
          texture: 'finger',
          cut: 'large_flakes',
          text: 'Serve large, soft flakes from under the skin, and keep the crisp part for the adults.',
        },
      ],
    },
    chokingNote:
      'Stiff pin bones sit at the front of each fillet, and stray scales stick to the flesh. Look for both under a good light.',
    generalNote:
      'Farmed branzino is the one to buy, and it is best taken in turn with fish such as salmon or cod. Chilean sea bass and wild striped bass are other species with more mercury.',
    reviewerRole: 'allergist',
  },
  {
    id: 'sea-bream',
    name: 'Sea bream',
    aliases: ['gilt-head bream', 'dorade', 'daurade', 'dorada', 'orata', 'tsipoura'],
    group: 'protein',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: ['fish'],
    isSpecies: true,
    diet: 'pescatarian',
    isIronRich: false,
    aisle: 'meat_fish',
    portion: { qty: 30, unit: 'g' },
    shoppingName: 'Sea bream fillet',
    illustrationId: 'sea_bream',
    color: '#A3AEBB',
    servingColor: '#F3EBDD',
    servingByStage: {
      '1': [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Roast until the flesh leaves the bone, pick it over and blend with peeled, roasted bell pepper.',
          foodIds: ['bell-pepper'],
        },
        {
          texture: 'finger',
          cut: 'strip',
          text: 'The thick back makes a juicy strip to hold, once skinned and searched for bones.',
        },
      ],
      '2': [
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Mash with the soft inside of a baked eggplant.',
          foodIds: ['eggplant'],
        },
      ],
      '3': [
        {
          texture: 'finger',
          cut: 'flaked',
          text: 'Share the tender cheek and a few small, boned flakes from a whole baked bream.',
        },
      ],
      '4': [
        {
          texture: 'mixed',
          cut: 'flaked',
          text: 'Moisten with grated tomato and spoon over soft quinoa.',
          foodIds: ['tomato', 'quinoa'],
        },
      ],
    },
    chokingNote:
      'The ribs and fin spines are hard and needle-sharp. Fillet it well away from your child’s plate.',
    generalNote:
      'Most is farmed, and fine in rotation with other fish. One baked in a salt crust takes up too much salt for a baby.',
    reviewerRole: 'allergist',
  },
  {
    id: 'pomfret',
    name: 'Pomfret',
    aliases: [
      'silver pomfret',
      'white pomfret',
      'paplet',
      'vavval',
      'bawal putih',
      'changyu',
      'zubaidi',
    ],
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
    shoppingName: 'White pomfret',
    illustrationId: 'pomfret',
    color: '#B4C0CF',
    servingColor: '#F7F1E6',
    servingByStage: {
      '1': [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Steam whole, ease the top fillet off the frame and blend with runny moong dal.',
          foodIds: ['mung-beans'],
        },
        {
          texture: 'finger',
          cut: 'strip',
          text: 'Offer a skinless length of the steamed flesh, which is buttery and holds together.',
        },
      ],
      '2': [
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Work boned pomfret into soft rice with your fingertips, feeling for anything sharp.',
          foodIds: ['rice'],
        },
      ],
      '3': [
        {
          texture: 'mixed',
          cut: 'flaked',
          text: 'Simmer in thin coconut milk and flake a portion before the masala is added.',
          foodIds: ['coconut-milk'],
        },
      ],
      '4': [
        {
          texture: 'finger',
          cut: 'flaked',
          text: 'Rub with turmeric, cook on a griddle and give the moist middle in bite-size flakes.',
          foodIds: ['turmeric'],
        },
      ],
    },
    chokingNote:
      'The central bone lifts out in one piece, but small ones line the fins and belly. Use the flesh from the middle.',
    generalNote:
      'Silver pomfret is low in mercury. Black pomfret and golden pompano are different species, so each is a new fish for your baby.',
    reviewerRole: 'allergist',
  },
];
