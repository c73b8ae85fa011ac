import type { ArticleInput } from '../../src/content/schemas.js';

export const stage2MealtimesArticles: ArticleInput[] = [
  {
    id: 'moving-on-to-lumps',
    stage: 2,
    topic: 'starting_solids',
    title: 'From smooth to lumpy',
    summary:
      'At 7 and 8 months, go from thick purée to fork mash to soft finger food. No teeth are needed. Ask the doctor if your baby accepts no lumps by about 9 months.',
    body: `At 7 and 8 months, most babies are ready to do more than swallow. They’re learning to move food sideways with the tongue and mash it with their gums. Teeth aren’t needed, only practice.

## Four small steps

1. **Thicker purée.** Use less liquid, until it holds its shape on the spoon.
2. **Even texture.** Blend for a shorter time, or stir in well-cooked oatmeal or red lentils.
3. **Fork mash.** Crush soft foods such as banana, squash or potato, leaving small, tender lumps.
4. **Soft finger food.** Put a stick of the same food next to the bowl.

Spend a few days or a couple of weeks on each. If your baby began with finger foods, you can travel the other way and offer mash on a preloaded spoon.

## Why some lumps are harder

A thin purée with firm bits floating in it is one of the trickiest textures. The liquid says “swallow” while the lump says “chew.” A thick mash that is soft all the way through is easier to understand. “Chicken and sweet potato mash” is a good one to practice on. If a chunky jar causes trouble, crush the pieces with a fork.

## If your baby objects

Some spitting and a little gagging are part of learning. To make it easier:

- Try the new texture at the start of the meal, when energy is highest.
- Keep the old texture on the plate beside it.
- Let fingers explore first, so the mouth knows what’s coming.
- Go back a step during a cold or teething, then move on again.

## How much, and how often

Two or three meals a day suit most babies now. Start with a few tablespoons, and offer up to about half a cup if your baby wants it. Amounts often dip when the texture changes, because chewing is slower. Breast milk or formula, at around four feeds a day, is still the main source of nourishment.

## When to call the doctor

Ask for advice if your baby accepts no lumps at all by about 9 months, regularly vomits with textured food, or coughs or sounds gurgly at most meals.

## Where this comes from

Textures and meal frequency follow the World Health Organization and the UK National Health Service (NHS). The half-cup guide comes from UNICEF. The four steps are Spoonlet’s own suggestion.`,
    foodIds: ['oats', 'red-lentils', 'banana', 'potato'],
    recipeIds: ['chicken-sweet-potato-mash'],
    illustrationId: 'sweet_potato',
    reviewerRole: 'feeding_therapist',
    premium: false,
  },
  {
    id: 'shaping-first-finger-foods',
    stage: 2,
    topic: 'gagging_choking',
    title: 'Shaping first finger foods',
    summary:
      'To lower the risk of choking, serve pieces the size of your finger that squash easily. Cook what is hard, mash what is round and thin what is sticky.',
    body: `The same carrot can be a choking hazard or a lovely first finger food. The difference is how you cook and cut it. Run through three checks before anything goes on the tray.

## Is it soft?

Press a piece between your finger and thumb. If it squashes easily, gums can manage it. Test the thickest part, since the middle cooks last.

Ripe banana and avocado pass as they are. Apple, carrot and other hard produce need steaming, simmering or baking first. Pears and peaches depend on the day, so test each one. “Steamed carrot batons” and “Soft sweet potato wedges” give the cooking times.

## Is it the right shape?

At this age, babies grab with the whole fist and eat the part that sticks out. A piece about the size of an adult finger works well.

Small, round shapes are the ones that can plug an airway. Cut sticks instead of coins. Mash beans, peas and berries, and purée corn. Never serve grapes or cherry tomatoes whole. Take out pits, bones and tough skin.

## Will it stick?

Some soft foods turn gluey in the mouth. Fresh, doughy bread can form a ball, so toast it lightly and cut it into strips. Nut and seed butters should be smooth, and thinned or spread very thinly. Mash and moisten cooked grains. Remember that wheat, nuts and sesame are allergens, each with its own introduction.

## At the table

- Keep your baby upright in the high chair, with you watching.
- Let your baby pick up the food and put it in. Don’t place pieces in the mouth.
- If too big a bite comes off, give your baby a moment to push it out. You can show how by sticking out your own tongue.

Gagging, with a strong cough or retch, is common with new shapes. A weak cough, no cry, high-pitched breaths or silence is choking. Have someone call emergency services while you alternate 5 back blows with 5 chest thrusts, using the heel of one hand. If your baby stops responding, give CPR: 30 chest compressions, then 2 breaths, and repeat.

## When to call the doctor

A baby who has choked needs a medical check, even after recovering. Get care right away, too, if a cough or wheeze lingers after a coughing fit at a meal.

## Where this comes from

The main hazards follow the US Centers for Disease Control and Prevention (CDC), and finger-food size follows the UK National Health Service (NHS). The notes on bread and peas are extra precautions of our own. First aid follows the American Heart Association’s 2025 guidelines.`,
    foodIds: [
      'carrot',
      'banana',
      'avocado',
      'apple',
      'pear',
      'peach',
      'peas',
      'corn',
      'grape',
      'cherry-tomato',
      'bread',
    ],
    recipeIds: ['steamed-carrot-batons', 'roasted-sweet-potato-wedges'],
    illustrationId: 'carrot',
    reviewerRole: 'feeding_therapist',
    premium: false,
  },
  {
    id: 'why-ten-tries',
    stage: 2,
    topic: 'picky_eating',
    title: 'Why it can take ten tries',
    summary:
      'Babies often need ten or more tastes to like a food. Offer a tiny amount every few days, without pressure. Retry only dislikes, never a food that caused a reaction.',
    body: `After three refusals, most of us would decide that a baby just doesn’t like spinach. It’s a reasonable conclusion, and usually an early one. Babies often need ten or more tastes before a food feels familiar enough to enjoy.

## Liking is learned

Babies arrive with a taste for sweet things and a wariness of bitter ones. That’s why pear is an instant hit and greens take longer. What changes their minds is meeting the food again and again, with nothing bad happening.

In one study, parents kept offering a vegetable their baby disliked. By the eighth time, the babies were accepting it much more readily.

## What counts as a try

A try can be very small. A lick counts, and so does a spoonful that comes back out. Even a day of only squeezing the food makes it less strange. Offer once or twice in a meal, and if the answer is no, move on cheerfully.

## Offering again without waste

- Freeze the food in teaspoon-sized portions and thaw one at a time.
- Take a little from your own dinner before you salt it.
- Leave a few days between tries.
- Serve it next to something your baby already likes.
- Mix it with a favorite at first, then gradually use less of the favorite.

When you log a food as refused or neutral, Spoonlet adds it to To Retry, so you don’t have to keep track.

## Ten isn’t a deadline

Some foods click on the second try and some on the twentieth. A few may never be loved, just as you have your own short list. No single vegetable is essential, and a refusal isn’t a review of your cooking.

## When to call the doctor

Trying again is for dislikes, never for reactions. If a food was followed by hives, a new rash or vomiting, stop it and get medical advice first. Call emergency services for swollen lips or face, trouble breathing, repeated vomiting, floppiness, or hives that spread or come with vomiting.

It’s also worth a call if your baby refuses nearly everything for more than a week or two.

## Where this comes from

The advice on repeated tries follows the UK National Health Service (NHS) and the US Centers for Disease Control and Prevention (CDC). The vegetable study is reported by Maier-Nöth and colleagues in PLOS ONE, 2016. Two of its authors worked for Nestlé.`,
    foodIds: ['spinach', 'pear'],
    recipeIds: [],
    illustrationId: 'pea_pod',
    reviewerRole: 'feeding_therapist',
    premium: false,
  },
  {
    id: 'a-different-vegetable-daily',
    stage: 2,
    topic: 'french_american',
    title: 'A different vegetable daily',
    summary:
      'Changing the vegetable from day to day seems to help babies accept new foods. Five or six in a loop is enough, sometimes served alone with a drizzle of oil.',
    body: `Look along a French baby-food shelf and you’ll find leek, artichoke and fennel beside the carrots. The thinking is that babies are at their most open-minded now, so this is the time to show them around.

## Why change so often?

Research from Dijon and elsewhere in Europe suggests that babies who get a different vegetable from one day to the next take to new foods more easily. They seem to learn that lunch is sometimes a surprise, and that surprises are fine.

American guidance starts more slowly, with 3 to 5 days between new foods, so that any reaction is easy to trace. You can take something from both: rotate everyday vegetables freely, and slow down for the nine major allergens, one at a time. If your baby has already reacted to a food, ask the doctor what pace to keep.

## A sample week

- **Monday:** carrot with a pinch of cumin
- **Tuesday:** zucchini mashed with olive oil
- **Wednesday:** the white of a leek, blended with potato
- **Thursday:** very soft broccoli florets
- **Friday:** butternut squash with thyme
- **Saturday:** puréed green beans
- **Sunday:** whichever one got the biggest frown

Different doesn’t have to mean new. Five or six vegetables going around in a loop give both variety and repetition. “Silky zucchini purée” and “Roasted butternut purée” can be two of them.

## Keep the flavors clear

When everything is blended with apple, everything tastes of apple. Serve a vegetable by itself some of the time. If it’s strong or watery, a little potato softens the flavor and adds body without hiding it.

Finish with a small drizzle of oil. French guidance adds fat to every homemade dish, and to jars that contain none.

## Shortcuts

Nobody needs to cook seven times. Steam two vegetables on the weekend and freeze them separately, then fill the gaps with plain frozen vegetables or single-vegetable jars. Put something rich in iron alongside, such as lentils or meat, and lunch is done.

And if it’s carrots three days running, that’s a fine week too.

## Where this comes from

The findings on variety come from the European HabEat research project. The advice on added fat follows Santé publique France, and the 3-to-5-day interval is that of the US Centers for Disease Control and Prevention (CDC). Combining them is Spoonlet’s suggestion.`,
    foodIds: [
      'leek',
      'artichoke',
      'fennel',
      'carrot',
      'cumin',
      'zucchini',
      'olive-oil',
      'potato',
      'broccoli',
      'butternut-squash',
      'thyme',
      'green-beans',
      'apple',
      'red-lentils',
    ],
    recipeIds: ['silky-zucchini-puree', 'roasted-butternut-puree'],
    illustrationId: 'broccoli',
    reviewerRole: 'dietitian',
    premium: true,
  },
];
