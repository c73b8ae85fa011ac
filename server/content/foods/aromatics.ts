import type { SparseFoodInput } from '../../src/content/schemas.js';

export const aromatics: SparseFoodInput[] = [
  {
    id: 'lemongrass',
    name: 'Lemongrass',
    aliases: ['lemon grass', 'citronnelle', 'serai', 'tanglad', 'takrai', 'fever grass'],
    group: 'other',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: [],
    isSeasoning: true,
    diet: 'vegan',
    isIronRich: false,
    aisle: 'produce',
    illustrationId: 'lemongrass',
    color: '#A9C65A',
    servingColor: '#D9DDA0',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'left_out',
          text: 'Simmer a bruised stalk with pumpkin, and take it out before blending.',
          foodIds: ['pumpkin'],
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'left_out',
          text: 'Steep a length in warm coconut milk, strain, and mash the liquid into sweet potato.',
          foodIds: ['coconut-milk', 'sweet-potato'],
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'left_out',
          text: 'Tie a stalk in a knot, cook it in a pot of soft rice, and lift it out whole.',
          foodIds: ['rice'],
        },
      ],
      4: [
        {
          texture: 'mixed',
          cut: 'left_out',
          text: 'Poach chicken with lemongrass, then shred it finely into the strained broth.',
          foodIds: ['chicken'],
        },
      ],
    },
    chokingNote:
      'It stays woody and splinters, even when thinly sliced. Use pieces large enough to find again, and strain soups.',
    generalNote:
      'Use it to flavor food only. Lemongrass tea and essential oil aren’t for babies, and ready-made pastes often contain salt, shrimp or whey.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'five-spice',
    name: 'Five-spice',
    aliases: [
      'five-spice powder',
      'Chinese five spice',
      'wu xiang fen',
      'ngũ vị hương',
      'cinq-épices',
    ],
    group: 'other',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: [],
    sourceFoodIds: ['cinnamon', 'fennel'],
    isSeasoning: true,
    diet: 'vegan',
    isIronRich: false,
    aisle: 'pantry',
    isPackaged: true,
    shoppingName: 'Five-spice powder',
    illustrationId: 'five_spice',
    color: '#9A5E36',
    servingColor: '#96623C',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'sprinkle',
          text: 'Stew plums with just enough to cover the tip of a teaspoon handle, and blend.',
          foodIds: ['plum'],
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'sprinkle',
          text: 'Mash a faint dusting into hot, steamed kabocha.',
          foodIds: ['kabocha'],
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'sprinkle',
          text: 'Simmer ground pork with a pinch until tender, and spoon it over soft rice.',
          foodIds: ['pork', 'rice'],
        },
      ],
      4: [
        {
          texture: 'mixed',
          cut: 'sprinkle',
          text: 'Half a teaspoon scents a family-size braise of beef and daikon.',
          foodIds: ['beef', 'daikon'],
        },
        {
          texture: 'finger',
          cut: 'dusted_spear',
          text: 'Pat a little onto oiled tofu fingers and warm them through.',
          foodIds: ['tofu'],
        },
      ],
    },
    chokingNote:
      'Star anise breaks into hard points in a braise. The fine powder avoids that, provided it is mixed in.',
    generalNote:
      'Some supermarket blends are largely salt and sugar. Never give star anise tea for colic, as it has caused seizures in babies.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'allspice',
    name: 'Allspice',
    aliases: [
      'ground allspice',
      'Jamaica pepper',
      'pimento berries',
      'pimienta gorda',
      'bhar helou',
      'piment de la Jamaïque',
    ],
    group: 'other',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: [],
    isSeasoning: true,
    diet: 'vegan',
    isIronRich: false,
    aisle: 'pantry',
    shoppingName: 'Ground allspice',
    illustrationId: 'allspice',
    color: '#74462F',
    servingColor: '#7E5236',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'sprinkle',
          text: 'Blend a speck into boiled ripe plantain for a clove-like warmth.',
          foodIds: ['plantain'],
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'sprinkle',
          text: 'Cook a small pinch into smooth cornmeal and coconut milk.',
          foodIds: ['polenta', 'coconut-milk'],
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'sprinkle',
          text: 'Season ground beef and soft rice with it, the way Lebanese cooks do.',
          foodIds: ['ground-beef', 'rice'],
        },
      ],
      4: [
        {
          texture: 'mixed',
          cut: 'sprinkle',
          text: 'Stew chicken with allspice, thyme and scallion for jerk’s aroma with none of its fire.',
          foodIds: ['chicken', 'thyme', 'scallion'],
        },
      ],
    },
    chokingNote:
      'The dried berries are like hard beads and don’t soften in soup. Tie them in cloth, or choose the powder.',
    generalNote:
      'It is a single spice, not a mixture. Jerk seasoning adds salt and very hot pepper, and often soy sauce.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'bay-leaf',
    name: 'Bay leaf',
    aliases: ['bay leaves', 'laurier', 'feuille de laurier', 'hoja de laurel', 'warak ghar'],
    group: 'other',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: [],
    isSeasoning: true,
    diet: 'vegan',
    isIronRich: false,
    aisle: 'pantry',
    shoppingName: 'Bay leaves',
    illustrationId: 'bay_leaf',
    color: '#7E9E52',
    servingColor: '#D9C79A',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'left_out',
          text: 'Boil one leaf with parsnip, and be sure that it is out before the blender goes in.',
          foodIds: ['parsnip'],
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'left_out',
          text: 'Simmer white beans with a leaf for 15 minutes, remove it, and mash.',
          foodIds: ['white-beans'],
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'left_out',
          text: 'Lay a leaf on top of rice as it steams, where it is easy to retrieve.',
          foodIds: ['rice'],
        },
      ],
      4: [
        {
          texture: 'mixed',
          cut: 'left_out',
          text: 'Let two leaves flavor a stew of diced potato, and find them both before you serve.',
          foodIds: ['potato'],
        },
      ],
    },
    chokingNote:
      'The leaf stays stiff, with edges that can scratch or lodge in the throat. Use it whole, never crumbled, and always take it out.',
    generalNote:
      'Use leaves sold for cooking. Garden hedges called laurel look similar and are poisonous.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'zaatar',
    name: 'Za’atar',
    aliases: ['zaatar', 'zatar', 'zahtar'],
    group: 'other',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: ['sesame'],
    isLowInAllergenProtein: true,
    sourceFoodIds: ['sesame-seeds', 'thyme', 'sumac'],
    isSeasoning: true,
    diet: 'vegan',
    isIronRich: false,
    needsCooking: false,
    aisle: 'pantry',
    isPackaged: true,
    illustrationId: 'zaatar',
    color: '#7C8440',
    servingColor: '#767A3E',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'sprinkle',
          text: 'After sesame seeds have been introduced, grind a salt-free pinch to powder and blend it into zucchini.',
          foodIds: ['zucchini'],
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'sprinkle',
          text: 'Soften a finely ground pinch in olive oil and stir it through mashed chickpeas.',
          foodIds: ['olive-oil', 'chickpeas'],
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'sprinkle',
          text: 'Mix a little, well ground, into thick yogurt for scooping.',
          foodIds: ['yogurt'],
        },
        {
          texture: 'finger',
          cut: 'dusted_pieces',
          text: 'Toss small, soft pieces of roasted carrot in oil and powdered za’atar.',
          foodIds: ['carrot'],
        },
      ],
      4: [
        {
          texture: 'finger',
          cut: 'thin_spread',
          text: 'Brush ground za’atar and oil thinly over toast fingers for a quick manoushe.',
          foodIds: ['bread'],
        },
        {
          texture: 'mixed',
          cut: 'sprinkle',
          text: 'Crush it fine and fold it into soft roasted eggplant.',
          foodIds: ['eggplant'],
        },
      ],
    },
    chokingNote:
      'The dry mix has whole seeds and bits of stalk that can be inhaled. Grind it, and wet it with oil or food.',
    generalNote:
      'It contains sesame, but too little to count as introducing it. Most blends are salted, and some are bulked out with wheat or include nuts. For a baby, you can mix your own.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'sumac',
    name: 'Sumac',
    aliases: ['ground sumac', 'sumak', 'summaq', 'somagh'],
    group: 'other',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: [],
    isSeasoning: true,
    diet: 'vegan',
    isIronRich: false,
    needsCooking: false,
    aisle: 'pantry',
    illustrationId: 'spice_jar',
    color: '#9C2F3E',
    servingColor: '#96343F',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'sprinkle',
          text: 'Give red lentil purée a gentle tang with one fine pinch.',
          foodIds: ['red-lentils'],
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'sprinkle',
          text: 'Stir it into mashed avocado and wait a minute for the flecks to soften.',
          foodIds: ['avocado'],
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'sprinkle',
          text: 'Cook it with meltingly soft onion and minced chicken, as in musakhan.',
          foodIds: ['onion', 'chicken'],
        },
      ],
      4: [
        {
          texture: 'mixed',
          cut: 'sprinkle',
          text: 'Offer a pinch for your toddler to scatter on rice and mix in.',
          foodIds: ['rice'],
        },
      ],
    },
    chokingNote:
      'Coarse sumac can include gritty pieces of seed. Shake it through a tea strainer first.',
    generalNote:
      'Sumac is related to cashew and pistachio, so ask the doctor first if your child is allergic to either. Many brands add salt.',
    reviewerRole: 'dietitian',
  },
];
