import type { SparseFoodInput } from '../../src/content/schemas.js';

export const largeFish: SparseFoodInput[] = [
  {
    id: 'halibut',
    name: 'Halibut',
    aliases: ['halibut fillet', 'Pacific halibut', 'flétan', 'fletán'],
    group: 'protein',
    minAgeMonths: 12,
    minAgeReason:
      'Halibut grows large and carries more mercury than cod or flounder. We suggest those in the first year, and halibut only once in a while afterward.',
    allergenIds: ['fish'],
    isSpecies: true,
    diet: 'pescatarian',
    isIronRich: false,
    aisle: 'meat_fish',
    portion: { qty: 30, unit: 'g' },
    illustrationId: 'halibut',
    color: '#838C7E',
    servingColor: '#F8F4EC',
    servingByStage: {
      '1': [],
      '2': [],
      '3': [],
      '4': [
        {
          texture: 'finger',
          cut: 'flaked',
          text: 'Poach gently until opaque and separate a 1-ounce (30 g) piece into thin flakes.',
        },
        {
          texture: 'mixed',
          cut: 'minced',
          text: 'Chop leftovers finely and revive them in a vegetable soup.',
        },
      ],
    },
    chokingNote:
      'It is so lean that overcooking turns it into dry, tight chunks. From 12 months, serve it moist, and cut the big central bone out of a steak.',
    generalNote:
      'In a week when your toddler has halibut, let it be the only fish. Smaller Pacific halibut tend to have less mercury.',
    reviewerRole: 'pediatrician',
  },
  {
    id: 'snapper',
    name: 'Snapper',
    aliases: ['red snapper', 'huachinango', 'pargo', 'chillo', 'vivaneau'],
    group: 'protein',
    minAgeMonths: 12,
    minAgeReason:
      'Snapper has a moderate amount of mercury, so we suggest saving it for after the first birthday. Tilapia cooks the same way and has far less.',
    allergenIds: ['fish'],
    isSpecies: true,
    diet: 'pescatarian',
    isIronRich: false,
    aisle: 'meat_fish',
    portion: { qty: 30, unit: 'g' },
    illustrationId: 'snapper',
    color: '#EE6F62',
    servingColor: '#F6EADF',
    servingByStage: {
      '1': [],
      '2': [],
      '3': [],
      '4': [
        {
          texture: 'mixed',
          cut: 'flaked',
          text: 'Steam with okra and pumpkin, then bone a small share and flake it back over the vegetables.',
          foodIds: ['okra', 'pumpkin'],
        },
        {
          texture: 'finger',
          cut: 'flaked',
          text: 'From a whole baked snapper, pick a few plump flakes off the back.',
        },
      ],
    },
    chokingNote:
      'Whole snapper has tough scales and strong, pointed bones, and frying makes the fins brittle. After the first birthday, serve only flesh that has been through your fingers.',
    generalNote:
      'Make it an occasional meal and choose plate-size fish. Big snapper from tropical reefs can carry ciguatera, a toxin that survives cooking.',
    reviewerRole: 'pediatrician',
  },
  {
    id: 'mahi-mahi',
    name: 'Mahi-mahi',
    aliases: ['mahi', 'dolphinfish', 'dorado', 'coryphène', 'lampuki'],
    group: 'protein',
    minAgeMonths: 12,
    minAgeReason:
      'This ocean hunter is in the middle range for mercury. We suggest lower-mercury fish, such as pollock or salmon, until 12 months.',
    allergenIds: ['fish'],
    isSpecies: true,
    diet: 'pescatarian',
    isIronRich: false,
    aisle: 'meat_fish',
    portion: { qty: 30, unit: 'g' },
    illustrationId: 'mahi_mahi',
    color: '#4DB58A',
    servingColor: '#EFE0CB',
    servingByStage: {
      '1': [],
      '2': [],
      '3': [],
      '4': [
        {
          texture: 'mixed',
          cut: 'flaked',
          text: 'Bake, flake finely and mix with mashed avocado and a drop of lime.',
          foodIds: ['avocado', 'lime'],
        },
        {
          texture: 'finger',
          cut: 'shredded',
          text: 'Pull the inside of a grilled piece into thin shreds, leaving the charred crust behind.',
        },
      ],
    },
    chokingNote:
      'The flesh is as firm as chicken, so cubes from a skewer can lodge whole. When you start it, at 12 months or later, shred it and check the dark center line for bones.',
    generalNote:
      'Serve it now and then, not every week. Keep it very cold until cooking: poorly chilled mahi-mahi builds up histamine, which can cause flushing that looks like an allergy.',
    reviewerRole: 'pediatrician',
  },
  {
    id: 'fresh-tuna',
    name: 'Fresh tuna',
    aliases: ['tuna steak', 'yellowfin tuna', 'ahi tuna', 'thon frais', 'atún fresco'],
    group: 'protein',
    minAgeMonths: 48,
    minAgeReason:
      'Steaks are cut from big tuna such as yellowfin, with roughly three times the mercury of the small skipjack in cans. We suggest canned light tuna instead until age 4.',
    allergenIds: ['fish'],
    isSpecies: true,
    diet: 'pescatarian',
    isIronRich: false,
    aisle: 'meat_fish',
    illustrationId: 'tuna_steak',
    color: '#C9424F',
    servingColor: '#D9BFA9',
    servingByStage: { '1': [], '2': [], '3': [], '4': [] },
    chokingNote:
      'Cooked through, a steak is dense and dry. Seared or in sushi and poke, it is raw and comes in slippery cubes.',
    generalNote:
      'Bigeye and bluefin have more mercury still, and menus rarely say which kind it is. One stray bite of cooked tuna is nothing to worry about.',
    reviewerRole: 'pediatrician',
  },
  {
    id: 'king-mackerel',
    name: 'King mackerel',
    aliases: ['kingfish', 'carite', 'thazard', 'surmai', 'seer fish'],
    group: 'protein',
    minAgeMonths: 192,
    minAgeReason:
      'King mackerel is among the fish highest in mercury, which damages a growing nervous system. Leave it out for the whole of childhood.',
    allergenIds: ['fish'],
    isSpecies: true,
    diet: 'pescatarian',
    isIronRich: false,
    aisle: 'meat_fish',
    illustrationId: 'king_mackerel',
    color: '#5E7F94',
    servingColor: '#DCCBB4',
    servingByStage: { '1': [], '2': [], '3': [], '4': [] },
    chokingNote:
      'The round steaks have a bone in the middle and firm flesh, though it is the mercury that rules them out.',
    generalNote:
      'Small Atlantic mackerel is a different, low-mercury fish and a good swap. Surmai, or seer fish, is a large close relative often sold under this name, and we suggest skipping it too.',
    reviewerRole: 'pediatrician',
  },
  {
    id: 'shark',
    name: 'Shark',
    aliases: [
      'shark steak',
      'dogfish',
      'rock salmon',
      'huss',
      'cazón',
      'tiburón',
      'requin',
      'saumonette',
    ],
    group: 'protein',
    minAgeMonths: 192,
    minAgeReason:
      'Sharks live for decades at the top of the food chain and store a great deal of mercury. No trimming or cooking lowers it, so children should have none.',
    allergenIds: ['fish'],
    isSpecies: true,
    diet: 'pescatarian',
    isIronRich: false,
    aisle: 'meat_fish',
    illustrationId: 'shark',
    color: '#7C93AB',
    servingColor: '#EADBCB',
    servingByStage: { '1': [], '2': [], '3': [], '4': [] },
    chokingNote:
      'Having no small bones makes it look ideal for children, but no way of cutting it solves the mercury.',
    generalNote:
      'It often goes by other names: flake in Australia, rock or huss in British chip shops, and roussette in France. Ask what is under the batter.',
    reviewerRole: 'pediatrician',
  },
  {
    id: 'marlin',
    name: 'Marlin',
    aliases: ['blue marlin', 'striped marlin', 'smoked marlin', 'kajiki', 'makaire'],
    group: 'protein',
    minAgeMonths: 192,
    minAgeReason:
      'A marlin eats other fish for many years and keeps their mercury. The level is too high for a developing brain, so it stays off children’s plates.',
    allergenIds: ['fish'],
    isSpecies: true,
    diet: 'pescatarian',
    isIronRich: false,
    aisle: 'meat_fish',
    illustrationId: 'marlin',
    color: '#4380CE',
    servingColor: '#E2C7AE',
    servingByStage: { '1': [], '2': [], '3': [], '4': [] },
    chokingNote:
      'Its steaks are tough and meaty. Mincing would fix that, but leaves the mercury just as it was.',
    generalNote:
      'Watch for it smoked in tacos and dips, or raw in poke. Canned light tuna works in the same recipes. If your child has been eating it regularly, tell the doctor.',
    reviewerRole: 'pediatrician',
  },
];
