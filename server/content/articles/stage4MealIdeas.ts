import type { ArticleInput } from '../../src/content/schemas.js';

export const stage4MealIdeasArticles: ArticleInput[] = [
  {
    id: 'when-vegetables-are-refused',
    stage: 4,
    topic: 'picky_eating',
    title: 'When every vegetable is a no',
    summary:
      'Going off vegetables is a common phase. Keep tiny portions coming without comment, make them taste good, and let fruit and beans cover the gap meanwhile.',
    body: `At 8 months, your baby ate spinach by the fistful. Now a fleck of parsley can stop a meal. Wariness of new and bitter foods tends to rise during the second year, and vegetables take the worst of it. They are a little bitter, not very filling, and never quite the same twice.

## First, the reassuring part

No nutrient is found only in vegetables. Mango and cantaloupe have the vitamin A of carrots. Strawberries and kiwi have vitamin C, and beans and oats have fiber. That buys you time to be patient.

## Make them worth eating

Taste what’s on your toddler’s plate. If it’s watery and dull to you, it is to them.

- Roast cauliflower or parsnip in olive oil until soft and sweet, or bake a “Provençal vegetable tian.”
- Add garlic, cumin or a little grated cheese, if your child has dairy.
- Begin with the mild ones: sweet potato, butternut squash and flattened peas.

## Start from what already works

Look at the foods your child loves, and borrow their form. A fan of French fries may try soft wedges of another root. A noodle lover may accept “Green monster pasta,” and a child who likes drinking from a cup may sip “Creamy tomato soup.” Change one thing, and wait until that is ordinary before changing the next.

## Should you hide them?

Mixing vegetables into a dish is just cooking. The trouble comes with secrecy, since a child who finds something buried in a favorite may give up the favorite. Let yours see the zucchini go in, or drop it in for you, and answer truthfully when asked.

## A two-week experiment

1. Pick two vegetables that you enjoy yourself.
2. Put one small piece on or near your child’s plate on most days.
3. Eat yours, and talk about something else.
4. Clear the plates without a remark.

Count it as movement if the piece is allowed to stay, gets picked up, or is fed to you. Eating is the last step of many, and it may be months away.

## When to call the doctor

Bring it up if fruit is refused as well, if poop is often hard, or if other food groups are disappearing too. “When picky eating needs a hand” lists the signs to look for.

## Where this comes from

That choosiness is normal, and that repeated offers help, is the view of the US Centers for Disease Control and Prevention (CDC). The experiment is our own suggestion.`,
    foodIds: [
      'spinach',
      'parsley',
      'mango',
      'cantaloupe',
      'carrot',
      'strawberry',
      'kiwi',
      'oats',
      'cauliflower',
      'parsnip',
      'olive-oil',
      'garlic',
      'cumin',
      'sweet-potato',
      'butternut-squash',
      'peas',
      'zucchini',
    ],
    recipeIds: ['provencal-vegetable-tian', 'spinach-walnut-pasta', 'creamy-tomato-soup'],
    illustrationId: 'broccoli',
    reviewerRole: 'feeding_therapist',
    premium: true,
  },
  {
    id: 'snacks-that-last-until-dinner',
    stage: 4,
    topic: 'everyday_feeding',
    title: 'Snacks that last until dinner',
    summary:
      'Pair a fruit or vegetable with something that has fat or protein, and serve it sitting down, about two hours before the next meal.',
    body: `A handful of crackers buys about twenty minutes. Then your toddler is back at the cupboard, and by dinner has had five small snacks and no appetite. One that is more like a little meal breaks the cycle.

## Pick one from each line

Use the foods that your child already eats, cut as you would at any meal.

- **Something fresh:** banana, ripe peach, crushed blueberries, or carrot sticks cooked soft
- **Something lasting:** plain yogurt, hummus, avocado, hard-boiled egg or a thin scrape of peanut butter
- **Something starchy, on hungry days:** toast, pita or a wedge of cooked sweet potato

## When you have ten minutes more

“Green edamame dip with pita” and “Fruit chaat with chickpeas” both put legumes in an afternoon. On a free morning, bake “Soft pear and hazelnut oat rounds.” In summer, “Peach and coconut pops” feel like a treat and are mostly fruit.

A snack doesn’t have to look like one, either. A small bowl of what you’re cooking for dinner does the job, and so does a second go at breakfast.

## From a package

Bought snacks have their place in the diaper bag. Pictures of vegetables on the front often mean a dusting of powder, and fruit chews are closer to candy than to fruit. Choose a short ingredient list, and put something from the second line beside it.

## “Snack! Snack!”

For many toddlers, the word means a particular crunchy thing, or just “I’m bored.” Try using it as the name of a time: “Snack is after the nap.” If the crunchy thing also shows up at lunch now and then, it loses some of its glamour.

Notice when food has become the way to get through a line or a tantrum. Every parent does it sometimes. A song, a job or a small toy kept in your pocket can take over some of those moments.

## Out and about

Find a bench or a patch of grass, and sit down together until the food is gone. Pack one portion instead of the whole box, so that “all gone” is simply true.

## Where this comes from

Regular snack times in place of grazing are advised by the US Centers for Disease Control and Prevention (CDC). The pairings are Spoonlet’s own.`,
    foodIds: [
      'crackers',
      'banana',
      'peach',
      'blueberry',
      'carrot',
      'yogurt',
      'hummus',
      'avocado',
      'egg',
      'peanut-butter',
      'bread',
      'pita',
      'sweet-potato',
    ],
    recipeIds: [
      'edamame-dip-with-pita',
      'toddler-fruit-chaat',
      'hazelnut-pear-oat-rounds',
      'peach-coconut-pops',
    ],
    illustrationId: 'strawberry',
    reviewerRole: 'dietitian',
    premium: true,
  },
  {
    id: 'breakfast-on-busy-mornings',
    stage: 4,
    topic: 'everyday_feeding',
    title: 'Breakfast on busy mornings',
    summary:
      'Rotate three easy breakfasts, each with a grain, a fruit and something filling. Do the work the night before, and don’t worry if your toddler isn’t hungry right away.',
    body: `Between the lost shoe and the daycare bag, breakfast gets about ten minutes. It is also the meal at which many toddlers are hungriest and most agreeable, so a little planning pays well.

## Three is enough

You don’t need a new idea each day. Choose one breakfast from each group below, among those that your child can have, and let them take turns. Changing the fruit keeps any one version from becoming the law.

**Made the night before.** Oats soften by themselves while you sleep. “Peanut butter and raspberry overnight oats” needs only a stir in the morning.

**Made on the weekend.** One “Strawberry sheet-pan pancake” cuts into a stack of portions. For a child who prefers things that aren’t sweet, there are “Savory chickpea breakfast cups.”

**Made in two minutes.** Toast with mashed avocado, yogurt with banana, or a wheat biscuit soaked until soft.

## What about boxed cereal?

It can be a good source of iron. Look for a fortified one with no added sugar, which softens quickly in the bowl. Leave granola and anything with hard clusters or nut pieces to the adults.

## Getting out the door

- Set out the bowl, cup and bib while you clear up dinner.
- Feed first and dress second.
- Choose food that can be held on the days when there’s no time to wash hair.
- Sit down for five minutes with your own breakfast. It’s often faster than urging from across the room.

If time runs out, pack the rest to eat on arrival. It shouldn’t be handed into the car seat or stroller.

## The child who isn’t hungry yet

Some people wake slowly at any age. Try getting everything else done first and eating last. Look, too, at what came earlier: a big cup of milk on waking, or feeds in the night, may have been breakfast already. When daycare serves a morning snack, a few bites at home are plenty.

## The child who wants the same thing daily

Sameness is comforting at the start of a day. Serve the favorite often, with a spoonful of something else beside it, and save bigger changes for a slow weekend.

## Where this comes from

Fortified cereal as a source of iron, and not eating on the move, follow the US Centers for Disease Control and Prevention (CDC). The morning routines are our own.`,
    foodIds: ['oats', 'bread', 'avocado', 'yogurt', 'banana', 'wheat-biscuits', 'granola'],
    recipeIds: [
      'peanut-raspberry-overnight-oats',
      'strawberry-sheet-pan-pancake',
      'chickpea-breakfast-cups',
    ],
    illustrationId: 'pancakes',
    reviewerRole: 'dietitian',
    premium: true,
  },
];
