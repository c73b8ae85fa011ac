import type { FoodInput } from '../../src/content/schemas.js';

export const rootVegetables: FoodInput[] = [
  {
    id: 'carrot',
    name: 'Carrot',
    aliases: ['carrots', 'carotte', 'baby carrots'],
    group: 'vegetable',
    minAgeMonths: 4,
    minAgeReason: null,
    allergenIds: [],
    diet: 'vegan',
    isIronRich: false,
    illustrationId: 'carrot',
    color: '#FF8A33',
    servingColor: '#F58A34',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Peel, slice and boil for 15–20 minutes, then blend with water until glossy.',
        },
        {
          texture: 'finger',
          cut: 'spear',
          text: 'From 6 months, quarter a fat carrot lengthwise and steam until it squashes easily.',
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Boil until very tender and crush with a teaspoon of oil.',
        },
        {
          texture: 'finger',
          cut: 'spear',
          text: 'Roast batons under foil for 35 minutes, until the core is as soft as the outside.',
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'minced',
          text: 'Chop well-cooked carrot finely into lentils or a meat sauce.',
        },
        {
          texture: 'finger',
          cut: 'diced',
          text: 'Cut soft-boiled sticks into pea-size cubes rather than coins.',
        },
      ],
      4: [
        {
          texture: 'finger',
          cut: 'spear',
          text: 'Braise sticks in a little water and oil until a fork goes through with no push.',
        },
        {
          texture: 'mixed',
          cut: 'grated',
          text: 'Grate finely, steam for 3 minutes until limp and dress with oil for soft carottes râpées.',
        },
      ],
    },
    chokingNote:
      'Raw sticks, rounds and baby carrots are hard enough to block an airway until at least age 4. Cook pieces until a fork crushes them.',
    generalNote: null,
    reviewerRole: 'dietitian',
  },
  {
    id: 'sweet-potato',
    name: 'Sweet potato',
    aliases: ['sweet potatoes', 'garnet yam', 'patate douce', 'kumara'],
    group: 'vegetable',
    minAgeMonths: 4,
    minAgeReason: null,
    allergenIds: [],
    diet: 'vegan',
    isIronRich: false,
    illustrationId: 'sweet_potato',
    color: '#FF7F3F',
    servingColor: '#F28C42',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Steam peeled chunks for 15 minutes and blend, thinning well as it is dense.',
        },
        {
          texture: 'finger',
          cut: 'wedge',
          text: 'From 6 months, bake peeled wedges two fingers wide until soft right through.',
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Bake whole for about 50 minutes, then scoop out and fluff with a fork.',
        },
        {
          texture: 'finger',
          cut: 'wedge',
          text: 'Toss skinless wedges in oil and mild paprika and roast until tender, not crisp.',
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'mash',
          text: 'Crush together with mashed black beans and a splash of water.',
        },
        {
          texture: 'finger',
          cut: 'diced',
          text: 'Steam little cubes for 8 minutes. They are tacky enough to pick up easily.',
        },
      ],
      4: [
        {
          texture: 'finger',
          cut: 'spear',
          text: 'Cut oven fries and bake until soft in the middle, snapping off any hard tips.',
        },
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Split a small baked one, let it cool and hand over a spoon for digging.',
        },
      ],
    },
    chokingNote:
      'Roasted skin turns leathery and a thick mash can stick to the palate. Peel it, pull out any long fibers and keep it moist.',
    generalNote: null,
    reviewerRole: 'dietitian',
  },
  {
    id: 'potato',
    name: 'Potato',
    aliases: ['potatoes', 'pomme de terre', 'jacket potato', 'plain mashed potato'],
    group: 'vegetable',
    minAgeMonths: 4,
    minAgeReason: null,
    allergenIds: [],
    diet: 'vegan',
    isIronRich: false,
    illustrationId: 'potato',
    color: '#D9A77A',
    servingColor: '#F3E3B3',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Boil for 20 minutes, press through a sieve and thin. A blender turns it gluey.',
        },
        {
          texture: 'finger',
          cut: 'wedge',
          text: 'From 6 months, boil big, peeled wedges until they crumble under light pressure.',
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Mash loosely with olive oil and some cooking water, with no salt.',
        },
        {
          texture: 'finger',
          cut: 'patty',
          text: 'Pat cooled mash into soft logs and warm them through in the oven.',
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'mash',
          text: 'Crush with cooked leek or peas, keeping it moist and a little lumpy.',
        },
        {
          texture: 'finger',
          cut: 'diced',
          text: 'Simmer small, peeled cubes of a yellow variety until they smear when pressed.',
        },
      ],
      4: [
        {
          texture: 'finger',
          cut: 'wedge',
          text: 'Bake wedges until fluffy. Quarter new potatoes lengthwise.',
        },
        {
          texture: 'mixed',
          cut: 'thin_slice',
          text: 'Layer thin slices in a gratin and bake until a spoon cuts through.',
        },
      ],
    },
    chokingNote:
      'Dry potato clumps in the mouth, and whole baby potatoes are too round. Potato chips are sharp and wait until at least age 4.',
    generalNote:
      'Cut away sprouts, and discard potatoes that have turned green. Family and store-bought mash usually contains milk or butter, so log that too.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'parsnip',
    name: 'Parsnip',
    aliases: ['parsnips', 'panais'],
    group: 'vegetable',
    minAgeMonths: 4,
    minAgeReason: null,
    allergenIds: [],
    diet: 'vegan',
    isIronRich: false,
    illustrationId: 'parsnip',
    color: '#F4DFAC',
    servingColor: '#F2E4BC',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Peel, core and steam for 15 minutes, then blend to a sweet, creamy purée.',
        },
        {
          texture: 'finger',
          cut: 'spear',
          text: 'From 6 months, steam batons from the thick end until they crush between fingers.',
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Boil with a piece of apple and mash the two together.',
        },
        {
          texture: 'finger',
          cut: 'spear',
          text: 'Parboil cored sticks, then roast for 15 minutes without letting them crisp.',
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'mash',
          text: 'Crush coarsely with carrot and a scrape of nutmeg.',
        },
        {
          texture: 'finger',
          cut: 'diced',
          text: 'Simmer small cubes of the outer flesh for about 10 minutes.',
        },
      ],
      4: [
        {
          texture: 'finger',
          cut: 'spear',
          text: 'Roast in oil until soft. They turn sweet with no glaze at all.',
        },
        {
          texture: 'mixed',
          cut: 'diced',
          text: 'Let chopped parsnip soften in a winter stew or pot-au-feu.',
        },
      ],
    },
    chokingNote:
      'Large parsnips have a woody core that never softens, and thin tips roast hard. Cut both away.',
    generalNote: null,
    reviewerRole: 'dietitian',
  },
  {
    id: 'beet',
    name: 'Beet',
    aliases: ['beets', 'beetroot', 'golden beet', 'betterave'],
    group: 'vegetable',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: [],
    diet: 'vegan',
    isIronRich: false,
    illustrationId: 'beet',
    color: '#A3225C',
    servingColor: '#B02A5B',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Boil whole for about 45 minutes, rub off the skin and blend with potato.',
        },
        {
          texture: 'finger',
          cut: 'wedge',
          text: 'Cook a large beet until truly squashable and cut a thick, peeled wedge.',
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'grated',
          text: 'Finely grate cooked beet into a mash and watch it turn pink.',
        },
        {
          texture: 'finger',
          cut: 'spear',
          text: 'Roast in foil for an hour or more, then peel and cut into soft sticks.',
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'minced',
          text: 'Mince tender beet and stir it through soft quinoa with dill.',
        },
        {
          texture: 'finger',
          cut: 'grated',
          text: 'Coarsely grate cooked beet into small heaps for grabbing.',
        },
      ],
      4: [
        {
          texture: 'finger',
          cut: 'thin_slice',
          text: 'Cut well-cooked beets into thin half-moons and dress with olive oil.',
        },
        {
          texture: 'mixed',
          cut: 'diced',
          text: 'Dice finely and simmer in a thick, mild borscht.',
        },
      ],
    },
    chokingNote:
      'Beets stay firm and slippery longer than other roots, and vacuum-packed ones often need more cooking. Never serve baby beets whole.',
    generalNote:
      'Pink pee or red poop for a day or two is normal after beets. They are high in nitrates, so keep portions small at first, chill leftovers promptly and use them within a day.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'celeriac',
    name: 'Celeriac',
    aliases: ['celery root', 'céleri-rave'],
    group: 'vegetable',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: [],
    diet: 'vegan',
    isIronRich: false,
    illustrationId: 'celeriac',
    color: '#E3CD9C',
    servingColor: '#EFE6C8',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Pare thickly, boil cubes for 20 minutes and blend with a little pear.',
        },
        {
          texture: 'finger',
          cut: 'spear',
          text: 'Cut chunky sticks from the center and steam until soft, about 18 minutes.',
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Mash half and half with potato for a mild celery flavor.',
        },
        {
          texture: 'finger',
          cut: 'spear',
          text: 'Braise batons in a covered dish with oil and water until they bend.',
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'minced',
          text: 'Chop cooked celeriac into soft lentils with thyme.',
        },
        {
          texture: 'finger',
          cut: 'diced',
          text: 'Boil small cubes with a squeeze of lemon to keep them pale and tender.',
        },
      ],
      4: [
        {
          texture: 'finger',
          cut: 'wedge',
          text: 'Bake it whole until a knife slides in, then peel and cut slim wedges.',
        },
        {
          texture: 'mixed',
          cut: 'grated',
          text: 'Blanch grated celeriac until limp and dress it for a soft rémoulade.',
        },
      ],
    },
    chokingNote:
      'Raw celeriac, including the deli salad, is tough and wiry. Trim off all the knobbly skin and any spongy center, then cook it soft.',
    generalNote:
      'It is a form of celery, which European labels list as an allergen. Reactions in babies are uncommon.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'turnip',
    name: 'Turnip',
    aliases: ['turnips', 'white turnip', 'navet'],
    group: 'vegetable',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: [],
    diet: 'vegan',
    isIronRich: false,
    illustrationId: 'turnip',
    color: '#FBF3E4',
    servingColor: '#F4EEDC',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Choose small, young turnips. Peel, steam for 15 minutes and blend with carrot.',
        },
        {
          texture: 'finger',
          cut: 'wedge',
          text: 'Simmer big, peeled wedges until translucent and easy to crush.',
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Drain very well, as turnip is watery, and mash with a starchy potato.',
        },
        {
          texture: 'finger',
          cut: 'wedge',
          text: 'Braise wedges in oil and a splash of water to mellow the peppery taste.',
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'minced',
          text: 'Lift one from an unsalted stew and chop it finely with some broth.',
        },
        {
          texture: 'finger',
          cut: 'diced',
          text: 'Steam little cubes for 10 minutes and blot them dry.',
        },
      ],
      4: [
        {
          texture: 'finger',
          cut: 'quartered',
          text: 'Quarter baby turnips lengthwise and roast, covered, until melting.',
        },
        {
          texture: 'mixed',
          cut: 'diced',
          text: 'Cook in small pieces with the other vegetables for couscous.',
        },
      ],
    },
    chokingNote:
      'A fibrous layer lies just under the skin, so peel deeply. Baby turnips are too round to serve whole.',
    generalNote: null,
    reviewerRole: 'dietitian',
  },
  {
    id: 'rutabaga',
    name: 'Rutabaga',
    aliases: ['swede', 'neeps', 'yellow turnip', 'chou-navet'],
    group: 'vegetable',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: [],
    diet: 'vegan',
    isIronRich: false,
    illustrationId: 'turnip',
    color: '#F3D183',
    servingColor: '#F2C46B',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Cut off the waxed skin, boil for 30 minutes and blend with sweet potato.',
        },
        {
          texture: 'finger',
          cut: 'spear',
          text: 'Boil thick fingers until deep gold and soft. They take longer than carrots.',
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Crush well with carrot and oil, hunting down any firm lumps.',
        },
        {
          texture: 'finger',
          cut: 'spear',
          text: 'Steam sticks until tender, then warm them in the oven with rosemary.',
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'mash',
          text: 'Fold rough mash through saucy ground meat or lentils.',
        },
        {
          texture: 'finger',
          cut: 'diced',
          text: 'Cut pea-size cubes and simmer for 20 minutes before the squash test.',
        },
      ],
      4: [
        { texture: 'finger', cut: 'spear', text: 'Parboil and bake as soft, golden oven fries.' },
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Use it as a sweeter topping on the family’s shepherd’s pie.',
        },
      ],
    },
    chokingNote:
      'One of the densest roots, it can seem done outside while still hard within. Squash a piece from the middle of the pot to be sure.',
    generalNote: null,
    reviewerRole: 'dietitian',
  },
  {
    id: 'radish',
    name: 'Radish',
    aliases: ['radishes', 'daikon', 'mooli', 'radis'],
    group: 'vegetable',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: [],
    diet: 'vegan',
    isIronRich: false,
    illustrationId: 'radish',
    color: '#EE3A62',
    servingColor: '#F5CFD4',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Steam for 15 minutes, which takes away the heat, and blend with potato.',
        },
        {
          texture: 'finger',
          cut: 'spear',
          text: 'Simmer a peeled baton of daikon for 25 minutes, until it crushes easily.',
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Roast red radishes under foil until soft, then mash them thoroughly.',
        },
        {
          texture: 'finger',
          cut: 'spear',
          text: 'Braise daikon sticks with a slice of ginger until translucent.',
        },
      ],
      3: [
        { texture: 'mixed', cut: 'minced', text: 'Chop cooked radish finely into rice porridge.' },
        {
          texture: 'finger',
          cut: 'diced',
          text: 'Dice braised radish small. It turns juicy and mild, like turnip.',
        },
      ],
      4: [
        {
          texture: 'finger',
          cut: 'quartered',
          text: 'Quarter lengthwise and cook in a covered pan until no crunch remains.',
        },
        {
          texture: 'mixed',
          cut: 'grated',
          text: 'Grate finely, blanch until limp and stir into mashed avocado for a peppery taste.',
        },
      ],
    },
    chokingNote:
      'A raw radish is hard and round, a risky pair. Don’t serve it whole or in chunks, even for teething.',
    generalNote: null,
    reviewerRole: 'dietitian',
  },
  {
    id: 'taro',
    name: 'Taro',
    aliases: ['dasheen', 'eddo', 'cocoyam', 'poi', 'arbi'],
    group: 'vegetable',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: [],
    diet: 'vegan',
    isIronRich: false,
    illustrationId: 'taro',
    color: '#94664A',
    servingColor: '#DCCFDC',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Peel, boil for 30 minutes and blend with lots of water, as for a thin poi.',
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Mash hot taro with coconut milk until loose and no longer gummy.',
        },
        {
          texture: 'finger',
          cut: 'spear',
          text: 'Steam thick sticks until they crumble, and moisten them with oil.',
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'mash',
          text: 'Crush into a brothy soup so that each spoonful is wet.',
        },
        {
          texture: 'finger',
          cut: 'diced',
          text: 'Offer a few small, thoroughly boiled cubes, with sips of water.',
        },
      ],
      4: [
        {
          texture: 'finger',
          cut: 'patty',
          text: 'Shape moist mash into thin cakes and warm them in a pan.',
        },
        {
          texture: 'mixed',
          cut: 'diced',
          text: 'Stew small pieces in a mild curry until their edges dissolve.',
        },
      ],
    },
    chokingNote:
      'Taro is dry and pasty once cooked, and small whole ones are slippery. Cut it up and add plenty of liquid.',
    generalNote:
      'Raw or undercooked taro has crystals that burn the mouth and throat. Cook it right through, and wear gloves to peel it.',
    reviewerRole: 'dietitian',
  },
];
