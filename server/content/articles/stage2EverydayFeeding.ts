import type { ArticleInput } from '../../src/content/schemas.js';

export const stage2EverydayFeedingArticles: ArticleInput[] = [
  {
    id: 'pouches-jars-and-labels',
    stage: 2,
    topic: 'everyday_feeding',
    title: 'Pouches, jars and their labels',
    summary:
      'Choose packs with no added sugar and little sodium, and read the list for allergens. Serve from a spoon or bowl, and use opened food within 1 to 3 days, depending on the kind.',
    body: `Store-bought baby food is quick, portable and there when the refrigerator is empty. Plenty of babies eat it and thrive. Products do vary, though, and the back of the pack tells you more than the front.

## A half-minute label check

1. **Ingredients.** They’re listed from most to least. A “spinach and pear” pouch may be nearly all pear, which is fine as long as you count it as fruit.
2. **Added sugars.** Look for zero. Syrups and juice concentrate sweeten food too.
3. **Sodium.** Between two similar products, take the lower one.
4. **Allergens.** Read the whole list and any “Contains” line. Blends can include milk, wheat, egg or soy.
5. **Iron.** Fruit and vegetable blends have little, so pick up some meat, bean or fortified cereal options as well.

The age printed on the front is the maker’s suggestion. Go by what your baby can do.

## Serving from a pouch

Squeeze it into a bowl or onto a spoon. Sucking from the spout bathes new teeth in fruit sugars and skips the practice of eating. Put the cap out of reach, since it is a choking hazard.

Most pouches are very smooth, and many are sweet. For reasons like these, British guidance suggests keeping bought baby food for occasional use. If it’s your everyday option, you can round it out easily: choose savory flavors often, stir in mashed beans or oatmeal, and put a soft finger food on the side.

## After opening

Take out what you need with a clean spoon, and refrigerate the rest right away. Unless the label gives a shorter time, use it within:

- **2 to 3 days** for fruit or vegetables
- **1 to 2 days** for meat and vegetable mixes
- **1 day** for meat or egg

Throw out anything your baby’s spoon or mouth has touched. Don’t use a pouch that is swollen or leaking, or a jar whose seal has already popped.

When you log a blend, add each food in it. If there’s ever a reaction, you’ll have the full list.

## Where this comes from

Pouch advice follows the UK National Health Service (NHS). Sugar and sodium follow the US Centers for Disease Control and Prevention (CDC), and allergen labeling follows the US Food and Drug Administration. Storage times come from North Dakota State University.`,
    foodIds: ['spinach', 'pear', 'egg', 'oats'],
    recipeIds: [],
    illustrationId: 'pouch',
    reviewerRole: 'dietitian',
    premium: false,
  },
  {
    id: 'batch-cooking-in-an-hour',
    stage: 2,
    topic: 'everyday_feeding',
    title: 'Batch cooking in an hour',
    summary:
      'Cook a few plain foods at once and freeze them in cubes for up to a month. In the refrigerator, allow 2 days, or 1 for foods such as meat, fish, egg and rice. Reheat only once.',
    body: `If you like making baby food but not making it daily, the freezer is your friend. The trick is to cook a few plain building blocks at the same time, then combine them differently through the week.

## One hour, three pans

1. **In the oven:** halve two sweet potatoes or a small squash, and bake at 400 °F (200 °C) for about 45 minutes, until very soft.
2. **In a saucepan:** simmer half a cup of red lentils in a cup and a half of unsalted water for about 15 minutes.
3. **In a steamer:** cook broccoli until a fork crushes it, then do the same with two peeled, cored pears.

Mash or blend each separately, and leave it on the thick side. You can always thin it later. Keep a few soft sticks and florets whole for finger food.

If you add meat, cook poultry to 165 °F (74 °C) and other meat to 160 °F (71 °C).

## Cool and store

Spread the food in shallow dishes so it cools fast, and get it into the refrigerator or freezer within 1 to 2 hours. Rice needs chilling within 1 hour.

Freeze portions in a covered ice cube tray, then tip them into a bag marked with the date and ingredients. As a cautious rule, keep homemade food:

- **2 days** in the refrigerator
- **1 day** if it contains meat, fish, egg, rice, spinach, chard or beets
- **1 month** in the freezer

Freezing is the way to keep it. Home canning isn’t suitable for baby food.

## Thaw and reheat

Move tomorrow’s cubes to the refrigerator overnight, or use the microwave’s defrost setting. Don’t thaw them on the counter.

Heat until steaming throughout, stir well, let it cool and test it before serving. Reheat only once, and discard what’s left in the bowl.

## Mix and match

Lentils with sweet potato make Monday’s lunch. On Tuesday, pair them with broccoli and olive oil. Pear goes into oatmeal for breakfast. Add herbs or mild spices as you serve, and the same cubes become a new dish.

Keep new allergens out of the batch. Stir them into one portion, so that a reaction doesn’t cost you the whole tray.

## Where this comes from

Cooling, thawing and reheating follow the UK National Health Service (NHS). Meat temperatures and the caution on home canning follow FoodSafety.gov. The three storage times are Spoonlet’s own cautious rule.`,
    foodIds: [
      'sweet-potato',
      'red-lentils',
      'broccoli',
      'pear',
      'rice',
      'egg',
      'spinach',
      'swiss-chard',
      'beet',
      'olive-oil',
      'oats',
    ],
    recipeIds: [],
    illustrationId: 'ice',
    reviewerRole: 'dietitian',
    premium: false,
  },
  {
    id: 'constipation-after-starting-solids',
    stage: 2,
    topic: 'nutrition',
    title: 'Constipation and changing diapers',
    summary:
      'Firmer, less frequent poop is normal with solids. For hard pellets, offer pears, prunes, oats and sips of water. Call the doctor if it hurts, lasts or comes with blood.',
    body: `New food in means new things out. Once solids begin, poop gets thicker, darker and smellier, and it may come less often. You might spot bits of carrot, or a startling pink after beets. The gut is learning, just as your baby is.

## Texture matters more than timing

Some babies go three times a day, and others every two or three days. A red face and some grunting are normal too, as long as what arrives is soft.

Signs that suggest constipation include:

- Hard, dry pellets, or unusually large, firm poop
- Crying or seeming in pain while going
- Going much less often than usual, with a smaller appetite

## Foods that can help

- **Pears, prunes, plums and peaches,** puréed or cooked soft. Start with a spoonful or two a day. “Teff porridge with prunes” makes a breakfast of them.
- **Oat or barley cereal** in place of rice cereal.
- **Mashed lentils, beans, peas and broccoli,** added gradually.
- **Sips of water with meals,** about half a cup to one cup over the day.

If the menu has been heavy on rice, banana or cheese, there’s no need to ban them. Just mix in more of the foods above, and give it a few days.

Keep milk feeds as they are, since they supply most of your baby’s fluid. Always make formula exactly as the label says, without extra water.

## Other comforts

Floor play gets the whole body moving, the gut included. You can also pedal your baby’s legs gently, rub the tummy in slow circles or try a warm bath.

Don’t give laxatives, suppositories, herbal teas or juice unless the doctor advises it. Honey is never a remedy under 12 months.

## When to call the doctor

Call if hard poop lasts more than a few days despite these changes, keeps coming back or clearly hurts. Call the same day for blood in the diaper, poop that is black or white, or a baby who is refusing feeds.

Get emergency care for a swollen, hard belly with vomiting, for green vomit, or for constipation along with a weak cry, weak sucking or floppiness.

## Where this comes from

Water amounts follow the American Academy of Pediatrics, and waiting on juice follows the US Centers for Disease Control and Prevention (CDC). The signs and home comforts are general suggestions, not taken from a guideline.`,
    foodIds: [
      'carrot',
      'beet',
      'pear',
      'prune',
      'plum',
      'peach',
      'oats',
      'barley',
      'infant-rice-cereal',
      'red-lentils',
      'peas',
      'broccoli',
      'rice',
      'banana',
      'honey',
    ],
    recipeIds: ['teff-prune-porridge'],
    illustrationId: 'pear',
    reviewerRole: 'pediatrician',
    premium: false,
  },
];
