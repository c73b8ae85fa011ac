import type { ArticleInput } from '../../src/content/schemas.js';

export const stage1NutritionArticles: ArticleInput[] = [
  {
    id: 'foods-that-wait',
    stage: 1,
    topic: 'nutrition',
    title: 'Foods to avoid in the first year',
    summary:
      'No honey, juice or cow’s milk as a drink before age 1, and no added salt or sugar. Leave out unpasteurized and undercooked foods, high-mercury fish and choking hazards.',
    body: `From about 6 months, babies can share most of what a family eats, as long as the texture is right. These are the exceptions.

## Until the first birthday

- **Honey,** raw or cooked. It can cause infant botulism.
- **Cow, goat or sheep milk as a drink.** It is low in iron and hard on young kidneys. Plain yogurt, pasteurized cheese and milk in cooking can start at about 6 months, introduced as an allergen.
- **Plant drinks and fruit juice.** They take the place of more nourishing feeds. Rice drinks wait until age 5 because of arsenic.

## Salt, sugar and caffeine

Add no salt, and leave out salty foods such as broth cubes, gravy, bacon, sausages and deli meat. Added sugar and sweeteners wait until age 2. Tea, coffee and cola aren’t for young children.

## Foods that can carry germs

These stay off the menu through the toddler years too:

- Unpasteurized milk, cheese, yogurt or juice
- Brie, camembert, ripened goat cheese and soft blue cheese, though from age 1 they can be served cooked through
- Raw or runny egg, including mousse and homemade mayonnaise
- Raw or undercooked meat, fish and shellfish
- Raw sprouts, such as alfalfa

Babies also shouldn’t have home-canned food, or anything from a damaged can.

## Fish high in mercury

Skip shark, swordfish, marlin, king mackerel, orange roughy, bigeye tuna and Gulf of Mexico tilefish. Salmon, cod and pollock are lower-mercury choices.

## Choking hazards

Leave out whole or chopped nuts, popcorn, marshmallows and hard or gummy candy. Other foods just need a change: cook hard fruit and vegetables until soft, quarter grapes, mash beans and berries, and thin nut butters.

## When to call the doctor

One salty bite or a lick of frosting is no cause for worry. If your baby has had honey or one of the raw foods above, call for advice, and call promptly for fever, vomiting or diarrhea afterward.

Infant botulism is rare, but a weak cry, weak sucking, unusual floppiness or trouble breathing needs emergency care.

## Where this comes from

The list of foods follows the US Centers for Disease Control and Prevention (CDC), the US Department of Agriculture and the UK National Health Service (NHS). Lower-mercury fish follow the US Food and Drug Administration.`,
    foodIds: [
      'honey',
      'yogurt',
      'whole-milk',
      'rice-drink',
      'bacon',
      'sausage',
      'deli-meat',
      'added-sugar',
      'brie',
      'blue-cheese',
      'raw-egg',
      'raw-sprouts',
      'shark',
      'marlin',
      'king-mackerel',
      'swordfish',
      'salmon',
      'cod',
      'pollock',
      'whole-nuts',
      'popcorn',
      'marshmallow',
      'hard-candy',
      'grape',
      'milk-drink',
      'fruit-juice',
      'salt',
      'caffeinated-drinks',
    ],
    recipeIds: [],
    illustrationId: 'honey',
    reviewerRole: 'pediatrician',
    premium: false,
  },
  {
    id: 'iron-from-the-first-bites',
    stage: 1,
    topic: 'nutrition',
    title: 'Iron from the first bites',
    summary:
      'From about 6 months, offer meat, lentils, beans or fortified cereal every day. A fruit or vegetable with vitamin C helps the body absorb iron from plants.',
    body: `Babies are born with a store of iron, and by about 6 months it is running low. They need it to make blood and to build a fast-growing brain. Since first meals are so small, it helps to make iron part of them from the start.

There is nothing to count. Offering an iron-rich food every day is a good habit, and your baby decides how much goes in.

## Where to find it

The body absorbs iron most easily from animal foods:

- Beef, lamb and pork
- Chicken and turkey
- Egg and seafood, once introduced as allergens

Plant foods and fortified foods count too:

- Iron-fortified infant cereal
- Lentils and beans
- Tofu, once soy is introduced
- Dark leafy greens

## Give plant iron a partner

Vitamin C helps the body take up iron from plants when both are in the same meal. Broccoli, sweet potato, tomato, berries and citrus all provide it. Try:

- Oat cereal with puréed strawberries
- Red lentils blended with sweet potato
- White beans mashed smooth with broccoli

## Making it easy to eat

For a spoon-fed baby, cook meat thoroughly and blend it with a vegetable and some unsalted cooking liquid. On its own it can be grainy. A jar of meat or bean purée does the same job. To make your own, follow “Beef and sweet potato purée.”

For a baby who self-feeds, from about 6 months, shape mashed beans or ground meat into soft, moist fingers and cook them through, as in “White bean and broccoli fingers” or “Steamed chicken and carrot fingers.” Thick infant cereal on a preloaded spoon works well too.

If cereal is your mainstay, rotate oat, barley and multigrain instead of serving only rice, which contains more arsenic. Check the label for wheat, milk and soy.

## When to call the doctor

Ask about iron if your baby was born early or small, eats no animal foods, or is taking very little solid food by 7 months. Mention it if your baby seems unusually pale or low in energy over time.

Give iron drops only on the doctor’s advice, and store all supplements out of reach. Too much iron is poisonous, so call poison control or emergency services if a child swallows extra.

## Where this comes from

The food sources, the vitamin C pairing and the advice to vary cereals follow the US Centers for Disease Control and Prevention (CDC).`,
    foodIds: [
      'beef',
      'lamb',
      'pork',
      'chicken',
      'turkey',
      'egg',
      'red-lentils',
      'tofu',
      'broccoli',
      'sweet-potato',
      'tomato',
      'oats',
      'strawberry',
      'white-beans',
      'barley',
      'rice',
    ],
    recipeIds: ['beef-sweet-potato-puree', 'white-bean-broccoli-fingers', 'chicken-carrot-fingers'],
    illustrationId: 'spinach',
    reviewerRole: 'dietitian',
    premium: false,
  },
];
