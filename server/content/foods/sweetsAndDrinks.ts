import type { SparseFoodInput } from '../../src/content/schemas.js';

export const sweetsAndDrinks: SparseFoodInput[] = [
  {
    id: 'honey',
    name: 'Honey',
    aliases: ['raw honey', 'manuka honey', 'miel', 'shahad', 'fengmi', 'asal', 'miel de abeja'],
    group: 'other',
    minAgeMonths: 12,
    minAgeReason:
      'Honey can carry spores that cause infant botulism, a rare but serious illness. Cooking and baking don’t destroy them, so even a taste waits until the first birthday.',
    allergenIds: [],
    diet: 'vegetarian',
    isIronRich: false,
    illustrationId: 'honey',
    color: '#F2AE2E',
    servingColor: '#E9AE35',
    servingByStage: {
      1: [],
      2: [],
      3: [],
      4: [
        {
          texture: 'mixed',
          cut: 'drizzle',
          text: 'It is an added sugar, so best kept for after age 2. Then stir a few drops into food.',
        },
        {
          texture: 'finger',
          cut: 'thin_spread',
          text: 'If you do use it, a faint scrape of runny honey on toast is enough.',
          foodIds: ['bread'],
        },
      ],
    },
    chokingNote:
      'A spoonful of thick or set honey is sticky and hard to swallow, and honeycomb forms a waxy lump. Use only a little of the runny kind.',
    generalNote:
      'Check bread, cereal, graham crackers and cough syrups for it. If your baby had some before 12 months, call the doctor for advice. Weak sucking, a weak cry, floppiness or trouble breathing needs emergency care.',
    reviewerRole: 'pediatrician',
  },
  {
    id: 'maple-syrup',
    name: 'Maple syrup',
    aliases: ['sirop d’érable', 'jarabe de arce'],
    group: 'other',
    minAgeMonths: 24,
    minAgeReason:
      'Natural or not, it is an added sugar, and those are best left until age 2 to protect new teeth and leave room for nourishing food. Mashed fruit sweetens well until then.',
    allergenIds: [],
    diet: 'vegan',
    isIronRich: false,
    illustrationId: 'maple_syrup',
    color: '#C9701F',
    servingColor: '#C47A2C',
    servingByStage: {
      1: [],
      2: [],
      3: [],
      4: [
        {
          texture: 'mixed',
          cut: 'drizzle',
          text: 'From age 2, stir about half a teaspoon into oatmeal now and then.',
          foodIds: ['oats'],
        },
        {
          texture: 'finger',
          cut: 'thin_spread',
          text: 'After the second birthday, brush a little over pancake strips rather than pouring.',
          foodIds: ['pancake'],
        },
      ],
    },
    chokingNote:
      'The syrup is low risk, but maple candy and taffy are hard or sticky enough to choke on.',
    generalNote:
      'The same age goes for table sugar, agave and other syrups. A taste of birthday cake before then is no cause for worry.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'fruit-juice',
    name: 'Fruit juice',
    aliases: [
      'apple juice',
      'orange juice',
      'jus de fruits',
      'jus de pomme',
      'jus d’orange',
      'jugo',
      'zumo',
    ],
    group: 'other',
    minAgeMonths: 12,
    minAgeReason:
      'Juice has the sugar of fruit without the fiber, and fills a small stomach that needs milk and food. Babies don’t need any before 12 months.',
    allergenIds: [],
    diet: 'vegan',
    isIronRich: false,
    illustrationId: 'juice_box',
    color: '#FFA53A',
    servingColor: '#FBB040',
    servingByStage: {
      1: [],
      2: [],
      3: [],
      4: [
        {
          texture: 'puree',
          cut: 'cup',
          text: 'Optional: at most 4 fl oz (120 ml) of 100% juice a day, in an open cup with a meal.',
        },
      ],
    },
    chokingNote:
      'Serve it seated. Small juice box straws and bottle caps can come loose in the mouth.',
    generalNote:
      'Choose pasteurized juice, and water it down if you like. Sipping it from a bottle or at bedtime harms teeth.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'rice-drink',
    name: 'Rice drink',
    aliases: ['rice milk', 'rice beverage', 'lait de riz', 'boisson au riz', 'bebida de arroz'],
    group: 'other',
    minAgeMonths: 60,
    minAgeReason:
      'Rice drinks can contain more arsenic than is good for a small body, and they offer very little protein or fat. They wait until age 5.',
    allergenIds: [],
    sourceFoodIds: ['rice'],
    diet: 'vegan',
    isIronRich: false,
    illustrationId: 'rice_drink',
    color: '#D9B26A',
    servingColor: '#F7F3E8',
    servingByStage: { 1: [], 2: [], 3: [], 4: [] },
    chokingNote:
      'Choking is not the issue with this drink. Arsenic is, and cooking with it doesn’t lower the amount.',
    generalNote:
      'Rice as a food is still fine in rotation with other grains. If your child has had some, there is no immediate danger. Ask the doctor about other dairy-free drinks.',
    reviewerRole: 'pediatrician',
  },
  {
    id: 'oat-drink',
    name: 'Oat drink',
    aliases: ['oat milk', 'oat beverage', 'lait d’avoine', 'boisson à l’avoine', 'bebida de avena'],
    group: 'other',
    minAgeMonths: 12,
    minAgeReason:
      'Oat drink is mostly water and starch, and would take the place of the breast milk or formula that a baby grows on. It waits until the first birthday.',
    allergenIds: [],
    sourceFoodIds: ['oats'],
    diet: 'vegan',
    isIronRich: false,
    illustrationId: 'milk_carton',
    color: '#C9A66B',
    servingColor: '#EADBC0',
    servingByStage: {
      1: [],
      2: [],
      3: [],
      4: [
        {
          texture: 'puree',
          cut: 'cup',
          text: 'Offer a small cup of an unsweetened, fortified one now and then, with a meal.',
        },
      ],
    },
    chokingNote:
      'Have your toddler sit down to drink it, and put the carton’s small screw cap out of reach.',
    generalNote:
      'It has too little protein to stand in for dairy, so ask the doctor before making it a daily drink. Blends can include nuts, soy or rice.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'chocolate',
    name: 'Chocolate',
    aliases: ['milk chocolate', 'dark chocolate', 'chocolate chips', 'hot chocolate', 'chocolat'],
    group: 'other',
    minAgeMonths: 24,
    minAgeReason:
      'Chocolate brings both added sugar and caffeine, and each is best left until age 2.',
    allergenIds: ['milk', 'soy'],
    isLowInAllergenProtein: true,
    sourceFoodIds: ['whole-milk'],
    diet: 'vegetarian',
    isIronRich: false,
    illustrationId: 'chocolate',
    color: '#7A4A3A',
    servingColor: '#6B4130',
    servingByStage: {
      1: [],
      2: [],
      3: [],
      4: [
        {
          texture: 'mixed',
          cut: 'grated',
          text: 'From age 2, grate a little over warm pear or porridge so that it melts.',
          foodIds: ['pear', 'oats'],
        },
        {
          texture: 'finger',
          cut: 'thin_slice',
          text: 'After the second birthday, offer a small, wafer-thin piece of plain chocolate.',
        },
      ],
    },
    chokingNote:
      'Mini eggs, candy-coated pieces, thick chunks and anything with nuts or caramel are hazards until at least age 4. Keep it thin, grated or melted.',
    generalNote:
      'Most contains milk and soy lecithin, and even dark bars often have traces of milk, peanut or tree nuts. Read each wrapper.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'marshmallow',
    name: 'Marshmallow',
    aliases: ['marshmallows', 'mini marshmallows', 'guimauve', 'chamallow', 'malvavisco'],
    group: 'other',
    minAgeMonths: 60,
    minAgeReason:
      'A marshmallow squeezes into the airway, then swells and sticks, which makes it very hard to dislodge. Wait until age 5.',
    allergenIds: [],
    diet: 'omnivore',
    isIronRich: false,
    illustrationId: 'marshmallow',
    color: '#FFD9E2',
    servingColor: '#FBE9EC',
    servingByStage: { 1: [], 2: [], 3: [], 4: [] },
    chokingNote:
      'Mini, toasted and cut-up marshmallows still clump into a plug. Look for them in cereal, hot chocolate and party bags.',
    generalNote: 'Most are set with animal gelatin, and some contain egg white.',
    reviewerRole: 'pediatrician',
  },
  {
    id: 'hard-candy',
    name: 'Hard or gummy candy',
    aliases: [
      'boiled sweets',
      'lollipop',
      'gummies',
      'jelly beans',
      'chewing gum',
      'bonbon',
      'sucette',
    ],
    group: 'other',
    minAgeMonths: 60,
    minAgeReason:
      'Hard, gummy and sticky candies are among the foods that children choke on most often. They are a hazard until at least age 4, and we suggest waiting until 5.',
    allergenIds: [],
    diet: 'omnivore',
    isIronRich: false,
    illustrationId: 'candy',
    color: '#E5384F',
    servingColor: '#F0647C',
    servingByStage: { 1: [], 2: [], 3: [], 4: [] },
    chokingNote:
      'Candy gets slicker as it is sucked, and lollipops come off their sticks. Cutting doesn’t remove the risk, so ask older children not to share.',
    generalNote:
      'Gummies often contain gelatin. Gummy vitamins, fruit snacks and cough drops carry the same choking risk.',
    reviewerRole: 'pediatrician',
  },
  {
    id: 'added-sugar',
    name: 'Added sugar',
    aliases: [
      'sugar',
      'brown sugar',
      'cane sugar',
      'agave syrup',
      'sucre',
      'pancake syrup',
      'caster sugar',
      'golden syrup',
      'azúcar',
      'cheeni',
    ],
    group: 'other',
    minAgeMonths: 24,
    minAgeReason:
      'Sugar decays new teeth and takes up room in a very small appetite, so it is best left until age 2. The sugars in whole fruit and plain dairy don’t count.',
    allergenIds: [],
    isSeasoning: true,
    diet: 'vegan',
    isIronRich: false,
    illustrationId: 'sugar',
    color: '#F7B6C8',
    servingColor: '#EFD3A0',
    servingByStage: {
      1: [],
      2: [],
      3: [],
      4: [
        {
          texture: 'mixed',
          cut: 'sprinkle',
          text: 'From age 2, use a light sprinkle where it matters, such as in a tart compote.',
        },
        {
          texture: 'finger',
          cut: 'patty',
          text: 'After the second birthday, serve a little soft cake with a meal, without fuss.',
          foodIds: ['egg', 'wheat-flour'],
        },
      ],
    },
    chokingNote:
      'Sugar cubes, pearl decorations and lumps of fondant are hard or sticky, so pick them off.',
    generalNote:
      'It hides in cereals, cookies and sauces, also as syrup or juice concentrate. Sugar-free sweeteners wait until 2 as well. Cakes and cookies usually contain egg, milk and wheat, so log those too.',
    reviewerRole: 'pediatrician',
  },
  {
    id: 'caffeinated-drinks',
    name: 'Cola, tea and coffee',
    aliases: ['soda', 'iced tea', 'green tea', 'energy drink', 'café', 'thé'],
    group: 'other',
    minAgeMonths: 60,
    minAgeReason:
      'No amount of caffeine is known to suit babies and toddlers, and these drinks are often sugary too. We suggest leaving them out through the preschool years.',
    allergenIds: [],
    diet: 'vegan',
    isIronRich: false,
    illustrationId: 'cup_with_straw',
    color: '#E5384F',
    servingColor: '#7A4A34',
    servingByStage: { 1: [], 2: [], 3: [], 4: [] },
    chokingNote:
      'Ice cubes and bubble tea pearls can block a small airway. Keep hot cups well out of reach too, as they can still scald after many minutes.',
    generalNote:
      'Tea and coffee also make it harder to absorb iron. A toddler who wants to join in is often happy with water in a special cup.',
    reviewerRole: 'pediatrician',
  },
];
