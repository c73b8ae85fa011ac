import type { ArticleInput } from '../../src/content/schemas.js';

export const stage4NutritionArticles: ArticleInput[] = [
  {
    id: 'a-toddlers-day',
    stage: 4,
    topic: 'nutrition',
    title: 'A day’s meals and milk from 1 to 3 years',
    summary:
      'Offer about 3 meals and 1 or 2 snacks, with water. If your child has cow’s milk, 2 to 3 cups a day is enough before age 2, and 2 to 2½ after. Appetite decides the rest.',
    body: `A toddler’s stomach is small and the days are busy, so food comes around every two or three hours. Your part is to keep that rhythm going. Some of those sittings will be all but ignored, and that’s expected.

## From 12 to 23 months

- **Meals:** 3 to 4, plus 1 or 2 snacks.
- **Each meal:** ¾ to 1 cup (180–240 ml) of the family’s food, cut to prevent choking.
- **Milk:** breast milk, or 2 to 3 cups (480–720 ml) of whole milk a day.
- **Water:** 1 to 4 cups over the day.

## From 2 years

- **Meals:** 3, plus 2 snacks.
- **Each meal:** by appetite, still cut with the same care.
- **Milk:** 2 to 2½ cups (480–600 ml) a day. In the US, the advice from this birthday is 1% or skim, unless the doctor prefers whole for your child.
- **Water:** 1 to 5 cups over the day.

A child who eats plenty of yogurt and cheese, or nurses often, needs less milk in a cup. If yours doesn’t have dairy, use the drink that the doctor advises.

## One way it can go

- **7:00, breakfast:** oatmeal with crushed raspberries, and milk
- **9:30, snack:** thin slices of ripe pear
- **12:00, lunch:** mashed beans on strips of toast, soft carrots and water
- **3:00, snack:** banana and milk
- **5:30, dinner:** pasta with a meat or lentil sauce, and well-cooked broccoli
- **Before toothbrushing:** a breastfeed or a small cup of milk

Two recipes that fit this day are “Homemade beans on toast” and “Red lentil bolognese.” Change whatever doesn’t suit your child’s diet or allergies.

## Across the day

Aim to offer something rich in iron twice, a fruit or vegetable at most sittings, and a starchy food at each meal. Pour the milk once eating is under way, so that it doesn’t take the edge off hunger first. When two naps become one, an early lunch before the nap usually goes better than a late one after it.

## When to call the doctor

Get advice if milk regularly goes well past these amounts and you can’t bring it down, or if your child seems hungry all the time, or never.

## Where this comes from

The number of meals is from the World Health Organization and the UK National Health Service (NHS), and their size from UNICEF. Drinks follow the joint advice of the American Academy of Pediatrics, the American Heart Association and others. The clock times are just an example.`,
    foodIds: [
      'yogurt',
      'oats',
      'raspberry',
      'pear',
      'bread',
      'carrot',
      'banana',
      'pasta',
      'red-lentils',
      'broccoli',
    ],
    recipeIds: ['homemade-beans-on-toast', 'red-lentil-bolognese'],
    illustrationId: 'clock',
    reviewerRole: 'dietitian',
    premium: false,
  },
  {
    id: 'is-my-toddler-eating-enough',
    stage: 4,
    topic: 'nutrition',
    title: 'Is my toddler eating enough?',
    summary:
      'Probably, if your child is lively, has regular wet diapers and is following their own growth curve. Appetite drops after age 1, so judge by the week and ask for a weight check if unsure.',
    body: `A baby roughly triples in weight during the first year. In the whole of the second, a child adds only about 4 to 6 pounds (2 to 3 kg). So a toddler can be bigger and busier than last spring and still want less dinner.

## Better signs than the plate

- There’s energy for play, and new skills keep coming.
- Diapers are wet through the day, and poop is soft.
- Shoes and sleeves are slowly being outgrown.
- The doctor is happy with the growth chart.

## Reading the chart

A percentile is not a grade. A child who has always been near the 10th can be as healthy as one near the 90th. What doctors look for is a line that keeps roughly to its own path. One odd point may just be a wriggle on the scale or a recent cold, which is also why weighing at home tends to add worry.

## Where the food goes

Adults often picture too large a portion. For a toddler, half a slice of bread is a serving, and so are a couple of tablespoons of peas. For three days, log everything, including drinks, daycare meals and bites on the way home. The total is often a surprise, and so is how much of it is milk.

## If the doctor wants more weight on

Make each bite richer instead of asking for more bites. Among the foods that your child can have:

- Stir olive oil or butter into vegetables and grains.
- Add avocado or full-fat yogurt to snacks.
- Blend smooth peanut butter or tahini into porridge, as in “Apricot and tahini oatmeal.”

Keep to regular sittings, since all-day nibbling usually lowers the total. Chasing with a spoon or feeding in front of a screen tends to backfire. Use supplement drinks only if they are prescribed.

## If your child seems to eat too much

Big appetites vary as much as small ones. Go on offering seconds at meals, with water to drink, and don’t put a toddler on a diet.

## When to call the doctor

Book a visit for weight loss, for clothes that fit the same for many months, or for low energy. Ongoing diarrhea, vomiting, constipation or pain with eating should be looked at too. You can ask for a weight check at any time, without waiting for the next routine one.

## Where this comes from

Slower growth after 12 months, and looking at a week of eating, follow the US Centers for Disease Control and Prevention (CDC). The weight figures and other signs are general medical information.`,
    foodIds: [
      'bread',
      'peas',
      'olive-oil',
      'butter',
      'avocado',
      'yogurt',
      'peanut-butter',
      'tahini',
    ],
    recipeIds: ['apricot-tahini-oatmeal'],
    illustrationId: 'seedling',
    reviewerRole: 'pediatrician',
    premium: false,
  },
  {
    id: 'when-a-toddler-wont-eat-meat',
    stage: 4,
    topic: 'nutrition',
    title: 'When a toddler won’t eat meat',
    summary:
      'Protein is rarely the problem, since toddlers need little. Iron is the thing to cover, with beans, lentils, egg or fortified cereal. Meat goes down best moist and finely cut.',
    body: `Meat is hard work. It has to be ground between back teeth that a toddler may not have yet, and it turns dry the longer it’s chewed. A child who spits out a gray wad of chicken may like the taste perfectly well.

## Protein is easier than you think

From 1 to 3 years, a child needs only about 13 grams a day. An egg has around 6, a cup of cow’s milk 8, and a quarter cup of cooked lentils 4. Even bread and pasta chip in. Most toddlers get there without any meat, and none needs protein powder.

## Iron takes more thought

Dairy has almost no iron, and a lot of milk leaves less room for foods that do. Each day, offer a couple of these, if they suit your child:

- Iron-fortified cereal
- Mashed black beans, chickpeas or hummus
- Tofu
- Well-cooked egg
- Sardines, mashed

Put strawberries, orange, tomato or broccoli in the same meal, for the vitamin C that helps plant iron along. “Mild two-bean chili” and “Red lentil and apple pancakes” are two ways in.

## Making meat easier

1. **Choose forgiving cuts.** Thigh stays juicier than breast, and ground beef is half chewed already.
2. **Cook it low and slow,** until it falls apart, as in “Slow-cooker pork with apples.”
3. **Cut across the grain,** so that the fibers are short.
4. **Keep it wet.** A saucy dish like “Keema matar” needs little chewing.

Serve a piece the size of a pea beside foods that your child likes, and say nothing about it. Ham, hot dogs and chicken nuggets are popular because they’re soft and predictable. They are salty too, and hot dogs are a choking hazard, so they make poor everyday stand-ins.

## When to call the doctor

Ask whether an iron test makes sense if your child eats few of the foods above, looks pale, tires easily or eats things that aren’t food. Don’t start iron on your own. If eggs, fish and dairy are off the menu as well, ask about vitamin B12. And if all chewy foods come back out, a feeding therapist can check how your child chews.

## Where this comes from

The iron-rich foods and the pairing with vitamin C are based on the US Centers for Disease Control and Prevention (CDC). The protein figures are rounded, general nutrition information, and the cooking ideas are ours.`,
    foodIds: [
      'chicken',
      'egg',
      'milk-drink',
      'red-lentils',
      'bread',
      'pasta',
      'black-beans',
      'chickpeas',
      'hummus',
      'tofu',
      'sardines',
      'strawberry',
      'orange',
      'tomato',
      'broccoli',
      'ground-beef',
      'ham',
      'hot-dog',
      'chicken-nuggets',
    ],
    recipeIds: [
      'mild-two-bean-chili',
      'red-lentil-apple-pancakes',
      'apple-pulled-pork',
      'keema-matar',
    ],
    illustrationId: 'drumstick',
    reviewerRole: 'dietitian',
    premium: false,
  },
];
