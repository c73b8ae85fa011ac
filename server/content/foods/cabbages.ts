import type { SparseFoodInput } from '../../src/content/schemas.js';

export const cabbages: SparseFoodInput[] = [
  {
    id: 'kale',
    name: 'Kale',
    aliases: ['cavolo nero', 'curly kale', 'chou kale', 'chou frisé', 'col rizada'],
    group: 'vegetable',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: [],
    sourceFoodIds: ['collard-greens'],
    diet: 'vegan',
    isIronRich: true,
    mealTypes: ['lunch', 'dinner'],
    aisle: 'produce',
    portion: { qty: 20, unit: 'g' },
    illustrationId: 'kale',
    color: '#2F8A5B',
    servingColor: '#3E7A4A',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Strip from the ribs, boil for 10 minutes and blend with sweet potato.',
          foodIds: ['sweet-potato'],
        },
        {
          texture: 'finger',
          cut: 'log',
          text: 'Boil and mince the leaves, mix them with potato and bake as soft, speckled fingers.',
          foodIds: ['potato'],
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'minced',
          text: 'Mince well-cooked leaves to specks and mix into mashed white beans.',
          foodIds: ['white-beans'],
        },
        {
          texture: 'finger',
          cut: 'patty',
          text: 'Fold finely chopped, boiled kale through soft squash cakes.',
          foodIds: ['butternut-squash'],
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'minced',
          text: 'Braise with garlic for 20 minutes and chop into potato for colcannon.',
          foodIds: ['garlic', 'potato'],
        },
        {
          texture: 'finger',
          cut: 'minced',
          text: 'Offer pinches of soft, minced kale glossed with olive oil.',
          foodIds: ['olive-oil'],
        },
      ],
      4: [
        {
          texture: 'mixed',
          cut: 'shredded',
          text: 'Simmer short, fine ribbons in a bean soup until silky.',
          foodIds: ['white-beans'],
        },
        {
          texture: 'finger',
          cut: 'thin_spread',
          text: 'Blend blanched leaves with oil and lemon and spread thinly on toast.',
          foodIds: ['lemon', 'bread'],
        },
      ],
    },
    chokingNote:
      'The ribs stay tough, and kale chips shatter into dry flakes that catch in the throat. Use only the leaf, cooked soft and chopped.',
    generalNote: null,
    reviewerRole: 'dietitian',
  },
  {
    id: 'bok-choy',
    name: 'Bok choy',
    aliases: [
      'pak choi',
      'pak choy',
      'baby bok choy',
      'chou pak-choï',
      'xiao baicai',
      'qingcai',
      'pechay',
      'cai thia',
    ],
    group: 'vegetable',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: [],
    diet: 'vegan',
    isIronRich: false,
    mealTypes: ['lunch', 'dinner'],
    aisle: 'produce',
    portion: { qty: 40, unit: 'g' },
    illustrationId: 'bok_choy',
    color: '#4FAA48',
    servingColor: '#8FC276',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Rinse out the grit, steam for 8 minutes and blend into rice porridge.',
          foodIds: ['rice'],
        },
        {
          texture: 'finger',
          cut: 'patty',
          text: 'Steam until limp, mince across the fibers and press with sweet potato into soft cakes.',
          foodIds: ['sweet-potato'],
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'minced',
          text: 'Mince soft stems and leaves and mix them into mashed pumpkin.',
          foodIds: ['pumpkin'],
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'minced',
          text: 'Braise with ginger until limp and chop finely over soft noodles.',
          foodIds: ['ginger', 'pasta'],
        },
        {
          texture: 'finger',
          cut: 'diced',
          text: 'Cut the juicy white stems across the grain and steam until squashable.',
        },
      ],
      4: [
        {
          texture: 'finger',
          cut: 'thin_slice',
          text: 'Slice stems thinly crosswise and cook a few minutes longer than your own.',
        },
        {
          texture: 'mixed',
          cut: 'shredded',
          text: 'Snip the leaves into short shreds and wilt them in unsalted broth.',
        },
      ],
    },
    chokingNote:
      'A whole cooked leaf trails long fibers, so part can be swallowed while the rest is still in the mouth. Cut across the stem into short pieces.',
    generalNote: null,
    reviewerRole: 'dietitian',
  },
  {
    id: 'cabbage',
    name: 'Cabbage',
    aliases: [
      'green cabbage',
      'red cabbage',
      'Savoy cabbage',
      'chou vert',
      'chou rouge',
      'patta gobhi',
      'repollo',
      'juanxincai',
      'repolyo',
      'malfouf',
    ],
    group: 'vegetable',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: [],
    diet: 'vegan',
    isIronRich: false,
    mealTypes: ['lunch', 'dinner'],
    aisle: 'produce',
    portion: { qty: 40, unit: 'g' },
    illustrationId: 'cabbage',
    color: '#9CD066',
    servingColor: '#C3DB94',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Steam tender inner leaves for 12 minutes and blend with apple or potato.',
          foodIds: ['apple', 'potato'],
        },
        {
          texture: 'finger',
          cut: 'log',
          text: 'Mince well-braised cabbage into mashed parsnip and shape logs as long as your finger.',
          foodIds: ['parsnip'],
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'minced',
          text: 'Braise until silky, mince, and fold into a root vegetable mash.',
        },
        {
          texture: 'finger',
          cut: 'patty',
          text: 'Mix finely chopped, cooked cabbage with potato for soft bubble and squeak.',
          foodIds: ['potato'],
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'minced',
          text: 'Stew with tomato and ground meat, like a chopped-up cabbage roll.',
          foodIds: ['tomato', 'beef'],
        },
        {
          texture: 'finger',
          cut: 'shredded',
          text: 'Cook fine shreds until floppy and cut them fingertip short.',
        },
      ],
      4: [
        {
          texture: 'finger',
          cut: 'shredded',
          text: 'Offer a tangle of short, slow-cooked cabbage ribbons, green or red.',
        },
        {
          texture: 'mixed',
          cut: 'thin_pieces',
          text: 'Simmer small squares in a country soup for half an hour.',
        },
      ],
    },
    chokingNote:
      'Raw cabbage and coleslaw are too crunchy to break down without molars. Cut out the core and thick ribs, and cook the rest soft.',
    generalNote:
      'Some extra gas is normal. Sauerkraut and kimchi are very salty, so plain cabbage suits babies better.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'brussels-sprouts',
    name: 'Brussels sprouts',
    aliases: ['Brussel sprouts', 'choux de Bruxelles', 'coles de Bruselas'],
    group: 'vegetable',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: [],
    diet: 'vegan',
    isIronRich: false,
    mealTypes: ['lunch', 'dinner'],
    aisle: 'produce',
    portion: { qty: 40, unit: 'g' },
    illustrationId: 'brussels_sprouts',
    color: '#7DBF48',
    servingColor: '#94BC5E',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Trim, halve and steam for 12 minutes, then blend with parsnip to sweeten.',
          foodIds: ['parsnip'],
        },
        {
          texture: 'finger',
          cut: 'patty',
          text: 'Steam until very soft, chop finely and bind with sweet potato into flat cakes to hold.',
          foodIds: ['sweet-potato'],
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Cook until very soft, chop, then mash with oil so no whole leaves remain.',
        },
        {
          texture: 'finger',
          cut: 'patty',
          text: 'Crush cooked sprouts into leftover mash and pat into small cakes.',
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'shredded',
          text: 'Shred finely and braise in a covered pan for 10 minutes.',
        },
        {
          texture: 'finger',
          cut: 'diced',
          text: 'Quarter soft sprouts, cut out the stem and chop once more.',
        },
      ],
      4: [
        {
          texture: 'finger',
          cut: 'quartered',
          text: 'Quarter lengthwise, steam, then roast briefly. Pull off any brittle leaves.',
        },
        {
          texture: 'mixed',
          cut: 'minced',
          text: 'Chop roasted sprouts into a creamy pasta or grain dish.',
          foodIds: ['pasta', 'whole-milk'],
        },
      ],
    },
    chokingNote:
      'A whole sprout is a firm ball, and halves are still bulky. Cook until the center is soft and cut into quarters or smaller.',
    generalNote: null,
    reviewerRole: 'dietitian',
  },
];
