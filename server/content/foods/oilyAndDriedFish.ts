import type { SparseFoodInput } from '../../src/content/schemas.js';

export const oilyAndDriedFish: SparseFoodInput[] = [
  {
    id: 'anchovy',
    name: 'Anchovy (fresh)',
    aliases: ['anchovies', 'fresh anchovies', 'anchois', 'anchoa', 'nethili', 'hamsi', 'dilis'],
    group: 'protein',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: ['fish'],
    isSpecies: true,
    diet: 'pescatarian',
    isIronRich: false,
    aisle: 'meat_fish',
    portion: { qty: 25, unit: 'g' },
    shoppingName: 'Fresh anchovies',
    illustrationId: 'anchovy',
    color: '#6F9AA8',
    servingColor: '#CDB8A2',
    servingByStage: {
      '1': [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Bake fresh, unsalted fillets and blend one or two with cooked tomato.',
          foodIds: ['tomato'],
        },
        {
          texture: 'finger',
          cut: 'strip',
          text: 'Open a cooked fresh anchovy, pull away the head, spine and tail, and feel one fillet for fine bones before offering it.',
        },
      ],
      '2': [
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Mellow the strong taste by mashing a cooked fillet into plenty of potato.',
          foodIds: ['potato'],
        },
      ],
      '3': [
        {
          texture: 'finger',
          cut: 'flaked',
          text: 'Grill fresh ones and break the boned fillets into fingertip-size bits.',
        },
      ],
      '4': [
        {
          texture: 'mixed',
          cut: 'blended_in',
          text: 'Rinse one canned fillet, mince it and melt it into a whole family pan of vegetables.',
        },
      ],
    },
    chokingNote:
      'Remove the backbone from fresh ones. Small dried anchovies are stiff and spiky, so use them only ground to a powder.',
    generalNote:
      'Fresh anchovies are very low in mercury. Canned and dried ones are so salty that they are only a seasoning, after 12 months. White anchovies in vinegar are raw.',
    reviewerRole: 'allergist',
  },
  {
    id: 'herring',
    name: 'Herring (fresh)',
    aliases: ['fresh herring', 'Atlantic herring', 'hareng', 'arenque', 'sledz'],
    group: 'protein',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: ['fish'],
    isSpecies: true,
    diet: 'pescatarian',
    isIronRich: false,
    aisle: 'meat_fish',
    portion: { qty: 30, unit: 'g' },
    shoppingName: 'Fresh herring fillet',
    illustrationId: 'herring',
    color: '#4F7FA6',
    servingColor: '#D9C6AE',
    servingByStage: {
      '1': [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Bake a fresh fillet, tease out the bones and blend with cooked beet.',
          foodIds: ['beet'],
        },
        {
          texture: 'finger',
          cut: 'patty',
          text: 'Shred the cooked flesh to find each bone, then shape with mashed potato into a soft cake.',
          foodIds: ['potato'],
        },
      ],
      '2': [
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Cut its richness by mashing boned herring with a spoonful of stewed apple.',
          foodIds: ['apple'],
        },
      ],
      '3': [
        {
          texture: 'finger',
          cut: 'flaked',
          text: 'Broil until opaque and comb through with two forks before offering small flakes.',
        },
      ],
      '4': [
        {
          texture: 'mixed',
          cut: 'flaked',
          text: 'Toss warm, boned flakes with soft diced carrot and a little dill.',
          foodIds: ['carrot', 'dill'],
        },
      ],
    },
    chokingNote:
      'Herring is full of long, hair-like bones that stay in after filleting. Allow a few minutes to pick through a portion.',
    generalNote:
      'It is high in omega-3 fats and vitamin D, and low in mercury. Pickled and matjes herring are uncooked, and kippers are very salty, so stick to fresh.',
    reviewerRole: 'allergist',
  },
  {
    id: 'salt-cod',
    name: 'Salt cod',
    aliases: ['saltfish', 'salted cod', 'bacalao', 'bacalhau', 'baccalà', 'morue salée'],
    group: 'protein',
    minAgeMonths: 12,
    minAgeReason:
      'Even after a long soak, it holds more salt than a baby’s kidneys should handle. Fresh cod can stand in from 6 months.',
    allergenIds: ['fish'],
    sourceFoodIds: ['cod'],
    diet: 'pescatarian',
    isIronRich: false,
    aisle: 'meat_fish',
    portion: { qty: 15, unit: 'g' },
    illustrationId: 'salt_cod',
    color: '#EFE0B8',
    servingColor: '#F3EAD3',
    servingByStage: {
      '1': [],
      '2': [],
      '3': [],
      '4': [
        {
          texture: 'mixed',
          cut: 'flaked',
          text: 'Soak for two days in the fridge, changing the water often. Boil, then flake a spoonful into plantain.',
          foodIds: ['plantain'],
        },
        {
          texture: 'finger',
          cut: 'patty',
          text: 'Stretch a little soaked, boiled salt cod with lots of potato, and bake as soft cakes.',
          foodIds: ['potato'],
        },
      ],
    },
    chokingNote:
      'Curing leaves the flesh stringy and hides bones in the folds. From 12 months, shred it finely by hand after boiling.',
    generalNote:
      'Keep it to a small, occasional serving, and always cook it. Packs labeled saltfish are often pollock or hake, so check the species if your child reacts to one.',
    reviewerRole: 'allergist',
  },
  {
    id: 'stockfish',
    name: 'Stockfish',
    aliases: ['okporoko', 'air-dried cod', 'stoccafisso', 'tørrfisk'],
    group: 'protein',
    minAgeMonths: 9,
    minAgeReason:
      'Air-dried fish stays fibrous after hours of cooking, so we suggest waiting until your baby manages minced food.',
    allergenIds: ['fish'],
    sourceFoodIds: ['cod'],
    diet: 'pescatarian',
    isIronRich: false,
    aisle: 'pantry',
    portion: { qty: 8, unit: 'g' },
    illustrationId: 'stockfish',
    color: '#B99C6B',
    servingColor: '#E3D0AA',
    servingByStage: {
      '1': [],
      '2': [],
      '3': [
        {
          texture: 'mixed',
          cut: 'minced',
          text: 'Soak in the fridge for at least a day, boil until really tender, then bone and mince into a mild soup.',
        },
      ],
      '4': [
        {
          texture: 'mixed',
          cut: 'shredded',
          text: 'Pull the softest part into short, fine shreds and stir into stewed greens.',
        },
      ],
    },
    chokingNote:
      'Hard bones and leathery skin break loose in the pot. Boil it apart from the soup, and add only flesh that you have picked clean.',
    generalNote:
      'True stockfish is cod dried without salt, unlike saltfish. Some is made from haddock, saithe or tusk, so ask which you are buying.',
    reviewerRole: 'allergist',
  },
];
