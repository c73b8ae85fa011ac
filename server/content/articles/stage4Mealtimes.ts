import type { ArticleInput } from '../../src/content/schemas.js';

export const stage4MealtimesArticles: ArticleInput[] = [
  {
    id: 'joining-the-family-meal',
    stage: 4,
    topic: 'starting_solids',
    title: 'Joining the family meal',
    summary:
      'From age 1, your toddler can share most dinners. Go light on salt, soften and cut the food, and add the heat last. A meal is about ¾ to 1 cup.',
    body: `After the first birthday, food takes over from milk as the main source of nourishment. The good news for the cook is that your toddler can eat most of what you do. Special toddler meals are handy, but never required.

## Three changes to any dinner

1. **Go light on salt.** Toddlers should have no more than about 2 grams of salt a day, which is 800 mg of sodium. Bread and cheese supply a fair share, so season your own plate at the table.
2. **Soften and cut.** Give your toddler’s vegetables a few more minutes, cut meat small, and quarter anything round.
3. **Add the heat last.** Herbs and spices are welcome. Hot sauce can go on after the small portion comes out.

## What that looks like

- **Taco night:** mashed beans, avocado and strips of soft tortilla, with no hard shells
- **Roast chicken:** finely shredded thigh, soft carrots and crushed potato
- **Curry:** a mild spoonful with soft, moist rice
- **Stir-fry:** chopped noodles and well-cooked vegetables, taken out before the soy sauce

“Mild two-bean chili” and “Chicken basquaise” are written for the whole table. Frozen and ready-made dishes can be adapted in the same way. Check the label for allergens and sodium, and add a plain fruit or vegetable.

## Portions

Between 1 and 2 years, a meal is roughly three-quarters of a cup to one cup of food in all. Begin with a tablespoon or two of each dish and let your child ask for more. Three meals and one or two snacks make a typical day, and amounts will swing widely from one to the next.

## When schedules don’t line up

Many toddlers are hungry long before the adults are home. A family meal needs only one grown-up sitting down and eating a little of the same thing. You can also save some of tonight’s dinner for tomorrow’s early sitting, or make breakfast the meal you share.

Expect fingers to do much of the work for a long while yet. Spoons and forks come gradually, mostly from watching you.

## When to call the doctor

Ask for advice if your toddler still relies on purées or mostly on milk, struggles to chew soft pieces, often coughs during meals or isn’t trying to self-feed.

## Where this comes from

The move to family food follows the World Health Organization, and portions follow UNICEF. The salt limit is the one used in the UK. Advice on softening and cutting follows the US Centers for Disease Control and Prevention (CDC).`,
    foodIds: ['bread', 'avocado', 'chicken', 'carrot', 'potato', 'rice'],
    recipeIds: ['mild-two-bean-chili', 'chicken-basquaise'],
    illustrationId: 'pot_of_food',
    reviewerRole: 'dietitian',
    premium: false,
  },
  {
    id: 'four-relaxed-meals-a-day',
    stage: 4,
    topic: 'french_american',
    title: 'Four relaxed meals a day',
    summary:
      'Breakfast, lunch, an afternoon goûter and dinner, with water in between, bring a toddler to the table hungry. Add a morning snack if the wait is too long.',
    body: `A cracker in the morning, half a pouch at the park, some milk at four, and then no interest in dinner. Grazing creeps up on every family. The French custom of four meals offers a gentle way out.

## The shape of the day

- **Breakfast** is simple: milk, bread or cereal, perhaps fruit.
- **Lunch** is the main meal, eaten while a child still has energy for it.
- **Goûter,** said “goo-tay,” comes in mid-afternoon. It’s a real sit-down snack, such as yogurt and fruit compote.
- **Dinner** is lighter, often vegetables with pasta or potato, or a bowl of “Creamy tomato soup.”

In between, there’s water and play. A child who knows that food comes reliably can arrive a little hungry, and appetite makes vegetables much more appealing.

## The American version

US guidance suggests three meals and two or three snacks. That sounds quite different, but it also favors regular times over all-day nibbling. Younger toddlers and early risers often need a mid-morning snack, so add one if the wait for lunch is too long. The predictability matters more than the number.

## Easing into it

1. Start with the afternoon. Serve one filling snack at the table after the nap.
2. Leave about two hours between that and dinner.
3. Move milk to meals and snacks, and offer water at other times.
4. When your toddler asks for food in between, say when it’s coming: “We’ll eat after the park.”

If your child is truly hungry, bring the meal forward. A rhythm is there to help you, and it can bend for travel, illness and growth spurts.

## Small courses, little effort

French meals come in stages, even at daycare. At home, that can be a few soft green beans while the pasta cooks, then the pasta, then some ripe pear. One thing at a time is easier for a toddler to face, and it buys you five minutes.

Switch off screens, sit down too, and talk about something other than how much is being eaten.

## When to call the doctor

Talk to the doctor before spacing out food if your child is gaining weight slowly or has a medical condition that affects eating. Some children need to eat more often.

## Where this comes from

The American pattern follows the Centers for Disease Control and Prevention (CDC). Trusting appetite and keeping screens away follow Santé publique France. The four meals are described here as a custom, not an official rule.`,
    foodIds: ['crackers', 'bread', 'yogurt', 'pasta', 'potato', 'green-beans', 'pear'],
    recipeIds: ['creamy-tomato-soup'],
    illustrationId: 'croissant',
    reviewerRole: 'dietitian',
    premium: true,
  },
  {
    id: 'dessert-without-drama',
    stage: 4,
    topic: 'french_american',
    title: 'Dessert without drama',
    summary:
      'Added sugar waits until age 2, so make fruit or plain yogurt the everyday dessert. Serve one portion however dinner went, and never as a reward.',
    body: `In many French homes, there’s dessert at every lunch and dinner. It’s usually a plain yogurt or a piece of fruit, and it arrives whether or not the beans were eaten. Cake belongs to Sundays and birthdays. That everyday calm is worth borrowing.

## What the guidance says

American advice is to avoid added sugar before age 2, including flavored yogurt, muffins and cookies. French advice is to bring in sweet products as late, and as little, as possible. Both are thinking of new teeth, and of small stomachs with a lot of growing to fuel.

Honey and maple syrup count as added sugar. The sweetness in whole fruit and plain milk doesn’t.

## Everyday endings

- Apple baked until soft, with cinnamon
- Unsweetened compote, from a pan or a jar
- Very ripe peach or mango, cut small
- Plain yogurt with crushed berries, if your child has dairy

For a special day, “Crêpes with applesauce” and “Mango lassi pops” get their sweetness from fruit.

## Take away the bargaining

“Three more bites and you can have dessert” works tonight, but it teaches that dinner is the chore and sweets are the pay. Decide beforehand whether there’s dessert, and serve one child-sized portion however the meal went. If more is requested, try “That’s all for today. There’s still pasta if you’re hungry.”

For the same reason, reach for a hug or a sticker when there’s a scraped knee or a success on the potty.

## Parties and grandparents

A one-year-old doesn’t miss what they haven’t seen, and a few bites of birthday cake won’t undo anything. After 2, children notice what others are having. Let yours join in, sitting down, without comments about being good or bad. Call it cake, not junk.

Soft treats are the ones to choose. Hard candy, gummies, marshmallows and anything with nut pieces are choking hazards, and baked goods often contain allergens.

Relatives who love to spoil may enjoy a special job, like bringing the first strawberries of the season.

## When to call the doctor

See the doctor or dentist if you notice white or brown marks on the teeth, or if eating seems to hurt. Bring any worry about weight to a checkup instead of cutting back food yourself.

## Where this comes from

The sugar advice follows the US Centers for Disease Control and Prevention (CDC) and Santé publique France. The CDC also advises against using food as a reward or a punishment.`,
    foodIds: [
      'yogurt',
      'cake',
      'added-sugar',
      'sweetened-yogurt',
      'cookies',
      'honey',
      'maple-syrup',
      'apple',
      'cinnamon',
      'peach',
      'mango',
      'hard-candy',
      'marshmallow',
      'strawberry',
    ],
    recipeIds: ['crepes-with-applesauce', 'mango-lassi-pops'],
    illustrationId: 'birthday_cake',
    reviewerRole: 'dietitian',
    premium: false,
  },
];
