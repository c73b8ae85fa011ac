import { defineTerms, listEntries } from './defineTerms.js';

const fishTerms = defineTerms({ allergenIds: ['fish'], diet: 'pescatarian', isSpecies: true }, [
  {
    name: 'Fish',
    isSpecies: false,
    aliases: `whitefish, whitebait, poisson, pescado, fisch, roe, caviar, tobiko, masago, bottarga,
      tarama, isinglass`,
  },
  {
    name: 'Fish sauce',
    group: 'compound',
    isSpecies: false,
    isLowInAllergenProtein: true,
    possibleAllergenIds: ['shellfish'],
    aliases: 'nam pla, nuoc mam, garum, dashi',
  },
  { name: 'Salmon', foodId: 'salmon', aliases: 'sockeye, coho, saumon, salmo salar, lox, gravlax' },
  { name: 'Cod', foodId: 'cod', aliases: 'cod fish, codfish, cabillaud, bacalao, gadus morhua' },
  { name: 'Haddock', foodId: 'haddock', aliases: 'melanogrammus aeglefinus' },
  {
    name: 'Pollock',
    foodId: 'pollock',
    aliases: 'pollack, coley, saithe, theragra chalcogramma, gadus chalcogrammus',
  },
  { name: 'Sole', foodId: 'sole', aliases: 'lemon sole, dover sole, yellowfin sole' },
  { name: 'Tilapia', foodId: 'tilapia' },
  { name: 'Trout', foodId: 'trout', aliases: 'rainbow trout, steelhead' },
  { name: 'Sardine', foodId: 'sardines', aliases: 'pilchard, sardinella, sardina pilchardus' },
  {
    name: 'Mackerel',
    foodId: 'atlantic-mackerel',
    aliases: 'atlantic mackerel, maquereau, scomber scombrus',
  },
  {
    name: 'Tuna',
    foodId: 'canned-light-tuna',
    aliases: 'tuna fish, tunafish, skipjack, thon, atún, tonno, katsuwonus pelamis',
  },
  {
    name: 'Albacore tuna',
    foodId: 'albacore-tuna',
    aliases: 'albacore, white tuna, yellowfin, yellowfin tuna, thunnus',
  },
  { name: 'Anchovy', aliases: 'anchovy fish, anchois, engraulis' },
  { name: 'Herring', aliases: 'kipper, sild, clupea harengus' },
  { name: 'Sprat', aliases: 'brisling' },
  { name: 'Bonito', aliases: 'katsuobushi' },
  { name: 'Bass', aliases: 'seabass, branzino' },
  { name: 'Bream', aliases: 'seabream, dorade' },
  { name: 'Catfish', aliases: 'basa, swai, pangasius' },
  { name: 'Mahi-mahi', aliases: 'mahi, mahimahi' },
  ...listEntries(`Arctic char, Barramundi, Bluefish, Capelin, Carp, Croaker, Eel, Flounder, Grouper,
    Gurnard, Hake, Halibut, Hoki, John Dory, Kingfish, Lumpfish, Menhaden, Milkfish, Monkfish, Mullet,
    Perch, Pike, Plaice, Pomfret, Pompano, Redfish, Rockfish, Sablefish, Saury, Skate, Smelt, Snapper,
    Sturgeon, Threadfin, Turbot, Walleye, Whiting, Yellowtail, Zander`),
  ...listEntries(
    'Swordfish, Shark, Marlin, King mackerel, Bigeye tuna, Orange roughy, Tilefish',
  ).map((entry) => ({ ...entry, foodId: 'swordfish' })),
]);

const shellfishTerms = defineTerms(
  { allergenIds: ['shellfish'], diet: 'pescatarian', isSpecies: true },
  [
    {
      name: 'Shellfish',
      isSpecies: false,
      aliases:
        'shell fish, crustacean, crustacea, crustacé, crustacean shellfish, mollusc, mollusk',
    },
    { name: 'Seafood', isSpecies: false, allergenIds: ['fish', 'shellfish'], aliases: 'sea food' },
    {
      name: 'Shrimp',
      foodId: 'shrimp',
      aliases: 'prawn, crevette, gambas, belacan, terasi, penaeus, litopenaeus, pandalus',
    },
    { name: 'Crab', foodId: 'crab', aliases: 'crabmeat, crab meat, crabe' },
    { name: 'Mussel', foodId: 'mussels', aliases: 'mussel meat, mytilus' },
    { name: 'Scallop', foodId: 'scallops', aliases: 'noix de saint-jacques' },
    { name: 'Lobster', aliases: 'lobster meat, homard' },
    { name: 'Langoustine', aliases: 'scampi, langostino' },
    { name: 'Crayfish', aliases: 'crawfish, crawdad' },
    { name: 'Clam', aliases: 'clam meat, quahog, geoduck, vongole' },
    { name: 'Squid', aliases: 'calamari, calamar' },
    { name: 'Cuttlefish', aliases: 'cuttle fish' },
    { name: 'Snail', aliases: 'escargot' },
    { name: 'Periwinkle', aliases: 'winkle' },
    ...listEntries('Abalone, Cockle, Conch, Krill, Limpet, Octopus, Oyster, Whelk'),
  ],
);

export const seafoodTerms = [...fishTerms, ...shellfishTerms];
