import type { ArticleInput } from '../../src/content/schemas.js';

export const stage2NutritionArticles: ArticleInput[] = [
  {
    id: 'a-day-at-seven-and-eight-months',
    stage: 2,
    topic: 'nutrition',
    title: 'A day’s meals and milk at 7 and 8 months',
    summary:
      'Offer 2 or 3 meals of up to ½ cup, with lumps and soft finger foods. Breast milk or formula, at about 4 feeds a day, is still the main food.',
    body: `Meals are turning into a habit now, though their size can change wildly from one day to the next. Think of these figures as a picture of what’s usual. They aren’t a quota.

## The day at a glance

- **Meals:** 2 to 3.
- **Each meal:** from a few tablespoons up to ½ cup (120 ml).
- **Textures:** lumpy mash and soft finger foods.
- **Milk:** about 4 feeds of breast milk or formula.
- **Water:** ½ to 1 cup in all, from a cup at the table.

## How much formula?

UK guidance is about 20 fl oz (600 ml) a day at this age. US guidance is higher, and still gives 24–32 fl oz (710–950 ml) at 9 to 12 months. With that much room between two countries, your baby’s hunger is the better guide. Breastfed babies often feed more than four times, nights included.

## One way it can go

- **On waking:** milk
- **Breakfast:** thick oatmeal with crushed blueberries
- **Late morning:** milk
- **Lunch:** chicken mashed with sweet potato, and a soft zucchini stick
- **Mid-afternoon:** milk
- **Dinner, if your baby is up for it:** mashed black beans and a spear of avocado
- **Bedtime:** milk, then a brush for any teeth

“Pear and blueberry porridge” and “Chicken and sweet potato mash” would cover the first two meals. Swap out anything that your baby avoids.

## What goes on the tray

Try for one food with iron, one fruit or vegetable, and something to hold. Allergens that have gone well come back about twice a week. Snacks aren’t needed yet, because milk fills the gaps.

## Adding the third meal

Your baby is ready when two meals are met with enthusiasm and the milk feeds are still going well. Put the new one at least an hour before bedtime, while there’s energy left for chewing. On a day of short naps, go back to two.

## When to call the doctor

Ask for a visit if hardly any food is being swallowed by 8 months, or if your baby loves solids so much that milk has dropped sharply. A weight check will usually settle the question.

## Where this comes from

Meals follow the World Health Organization, their size UNICEF, and water the American Academy of Pediatrics. The British milk figures are from the National Health Service (NHS), and the American range from Strong4Life.`,
    foodIds: ['oats', 'blueberry', 'chicken', 'sweet-potato', 'zucchini', 'black-beans', 'avocado'],
    recipeIds: ['pear-blueberry-porridge', 'chicken-sweet-potato-mash'],
    illustrationId: 'clock',
    reviewerRole: 'dietitian',
    premium: false,
  },
  {
    id: 'heavy-metals-in-baby-food',
    stage: 2,
    topic: 'nutrition',
    title: 'Heavy metals in baby food',
    summary:
      'Traces of arsenic, lead, cadmium and mercury are in many foods, homemade and organic too. Vary the menu, rotate rice with other grains, skip juice and pick low-mercury fish.',
    body: `Headlines about metals in baby food are frightening to read with a spoon in your hand. The concern is real, since these metals can affect a developing brain. It is about exposure that adds up over months, though, and an ordinary bowl of cereal is no emergency.

## How they get there

Plants take up metals from soil and water. So an organic carrot, or one that you purée yourself, can hold as much as one from a jar. Nobody can get to zero. What you can do is keep any one source from being on the menu all the time.

## Five habits that help

1. **Rotate grains.** Rice absorbs more arsenic than other crops. Let it take turns with oats, barley, quinoa and millet, and count rice cakes, baby puffs and teething wafers as rice when they’re made from it.
2. **Leave out rice drinks** until age 5, and skip snacks sweetened with brown rice syrup.
3. **Choose fish by kind.** Salmon, cod and pollock are low in mercury. Shark, swordfish, marlin, king mackerel and bigeye tuna are among those to avoid.
4. **Serve soft fruit instead of fruit juice.**
5. **Vary the vegetables.** Sweet potato, carrot and spinach can carry a little more lead or cadmium. They are still well worth eating, in turn with others.

When you cook rice, boil it in plenty of water and drain it like pasta, which removes some of the arsenic. Keep up iron-rich foods as well, because a child who is short of iron absorbs more lead.

## Look beyond the plate

For lead, the home often matters more than the menu. The usual sources are flaking paint in older buildings, old pipes, and some glazed pottery, imported spices, cosmetics and traditional remedies. Have well water tested, especially if you make formula with it, and check recall notices now and then.

## When to call the doctor

Ask about a blood test for lead if you live in an older home, if your child has eaten a recalled product, or if any of those sources sounds familiar. Children with raised levels usually look well. Never give a “detox” product.

## Where this comes from

Rotating cereals and the fish to avoid follow the US Centers for Disease Control and Prevention (CDC). Lower-mercury fish are from the US Food and Drug Administration’s list, and the age for rice drinks is from the UK National Health Service (NHS). The points on lead, cadmium and cooking rice are general public health information.`,
    foodIds: [
      'carrot',
      'rice',
      'oats',
      'barley',
      'quinoa',
      'millet',
      'rice-cakes',
      'baby-puffs',
      'teething-wafers',
      'rice-drink',
      'salmon',
      'cod',
      'pollock',
      'shark',
      'marlin',
      'king-mackerel',
      'swordfish',
      'sweet-potato',
      'spinach',
      'fruit-juice',
    ],
    recipeIds: [],
    illustrationId: 'magnifying_glass',
    reviewerRole: 'dietitian',
    premium: false,
  },
];
