import type { ArticleInput } from '../../src/content/schemas.js';

export const stage3StayingWellArticles: ArticleInput[] = [
  {
    id: 'feeding-a-sick-child',
    stage: 3,
    topic: 'everyday_feeding',
    title: 'Feeding a child who is sick',
    summary:
      'With a cold, fever or stomach bug, fluids matter and food can wait. Keep up breast milk or formula in small, frequent feeds, count wet diapers and hold off on new allergens.',
    body: `Appetite is often the first thing to go in an illness and the last to return. A few days of barely eating do no lasting harm to a child who is otherwise growing well. Drinking is the thing to watch.

## Fluids first

Offer breast milk or the usual formula more often, in smaller amounts, and mix formula at its normal strength. Under 12 months, plain water can’t take the place of those feeds. A toddler can have water as well as the usual milk.

For vomiting or diarrhea, ask the doctor or pharmacist about an oral rehydration solution, and give it by the teaspoon. Juice, soda and sports drinks can make diarrhea worse.

## What to offer

- **With a cold:** clear the nose before feeds. Something soft and warm, such as “Caldo de pollo with chayote,” may appeal.
- **With a sore mouth or throat:** go for cool, mild foods that your child already knows, like banana or yogurt.
- **After a stomach bug:** go back to ordinary meals as soon as they’re wanted. There’s no need for days of only rice and toast.

Never give honey for a cough under 12 months. Save first tastes of allergens until your child is well, and return to the tolerated ones as appetite allows.

## A bug or a reaction?

A bug often brings a fever, or goes around the household. Vomiting again and again within about 4 hours of a food may be a reaction, and needs emergency care. So does vomiting with hives, swelling or wheezing.

## When to call the doctor

Call the same day for:

- No wet diaper in about 6 hours, a dry mouth or crying without tears
- Drinks that are refused or won’t stay down
- Blood in the poop, or frequent watery diarrhea
- A fever that is high, lasts more than a day or two, or worries you. Under 6 months, call for any fever, and under 3 months call at once

**Call emergency services** if your child is floppy, hard to wake or struggling to breathe, or has green vomit, a seizure or a rash that doesn’t fade when pressed.

## Afterward

Your child may want only purée or only milk for a while. Bring back the usual mealtimes and textures without pushing. A very hungry week often follows, so be ready with seconds.

## Where this comes from

Keeping first tastes for a well day follows the US National Institute of Allergy and Infectious Diseases, and the honey rule the US Department of Agriculture. The sick-day advice is general medical information.`,
    foodIds: ['caffeinated-drinks', 'banana', 'yogurt', 'rice', 'bread', 'honey'],
    recipeIds: ['caldo-de-pollo'],
    illustrationId: 'thermometer',
    reviewerRole: 'pediatrician',
    premium: false,
  },
  {
    id: 'salt-and-your-baby',
    stage: 3,
    topic: 'nutrition',
    title: 'How much salt is too much?',
    summary:
      'The daily limit is under 1 gram of salt (400 mg of sodium) before age 1, and 2 grams (800 mg) from 1 to 3. Add none, and watch packaged foods. One salty bite does no harm.',
    body: `Once your baby is reaching for your dinner, salt gets harder to avoid. Young kidneys can’t clear much of it, and early meals help set what tastes normal later. You don’t need a calculator, only a sense of where it hides.

## The limits

- **Before 12 months:** less than 1 gram of salt a day, or 400 mg of sodium. Breast milk or formula already supplies part of that.
- **From 1 to 3 years:** up to 2 grams of salt, or 800 mg of sodium.

American labels give sodium, and European ones give salt. Multiply sodium by 2.5 to get salt. For scale, 1 gram is about a sixth of a teaspoon. Sea salt and pink salt count just the same.

## Where it comes from

Most is in food before it reaches your kitchen.

- **Leave out for babies:** broth cubes, gravy, soy sauce, ham, bacon, sausage, olives and takeout.
- **Serve in small amounts:** bread and cheese. One slice of bread can have 100 to 200 mg of sodium.
- **Compare brands:** tomato pasta sauce, breakfast cereal, canned beans and canned fish.

Among cheeses, ricotta and fresh mozzarella usually have much less than feta or halloumi. When you read a label, check the serving size, since your baby may eat a quarter of it.

## Cooking for everyone

Build flavor with garlic, onion, herbs and a squeeze of lemon, and put the salt on the table for the adults. Homemade versions of salty standbys make the biggest difference: try “Freezer turkey and spinach meatballs” or “Soft baked falafel.” Don’t use a potassium salt substitute for a baby.

## If today was salty

The limits describe a habit. A soft bite of pizza or a restaurant lunch isn’t a danger. Make the next meals plain, and keep to the usual milk feeds. Don’t give extra water to flush it out, because too much water is harmful to babies too.

## When to call the doctor

Swallowing salt itself, or a gulp of soy sauce, is different and can poison a small child. Call poison control or emergency services right away. If your child has a kidney or heart condition or cystic fibrosis, the care team’s advice on salt replaces this article.

## Where this comes from

The limits are those used in the UK. The salty foods to leave out are based on the National Health Service (NHS) and the US Centers for Disease Control and Prevention (CDC), with additions of our own.`,
    foodIds: [
      'salt',
      'soy-sauce',
      'ham',
      'bacon',
      'sausage',
      'olives',
      'bread',
      'ricotta',
      'mozzarella',
      'feta',
      'halloumi',
      'garlic',
      'onion',
      'lemon',
      'pizza',
      'pasta-sauce',
    ],
    recipeIds: ['turkey-spinach-meatballs', 'soft-baked-falafel'],
    illustrationId: 'salt',
    reviewerRole: 'dietitian',
    premium: false,
  },
  {
    id: 'leftovers-and-food-hygiene',
    stage: 3,
    topic: 'everyday_feeding',
    title: 'Leftovers: how long do they keep?',
    summary:
      'Chill leftovers within 2 hours, or 1 for rice. Use them within 2 days, or 1 day with meat, fish, egg or rice. Reheat once, until steaming, and discard what was half eaten.',
    body: `Young children get food poisoning more easily than adults, and it hits them harder. That’s why the storage times here are shorter than the ones you may use for yourself. Smell is no guide, since the germs that matter don’t announce themselves.

## How long it keeps

- **Most homemade food:** 2 days in the refrigerator
- **Dishes with meat, fish, egg or rice:** 1 day
- **Cooked spinach, chard or beets:** 1 day
- **Frozen portions:** 1 month
- **Anything thawed:** 24 hours, and it doesn’t go back in the freezer
- **Food from your child’s bowl or tray:** not at all

Set tomorrow’s portion aside before the meal begins, in a shallow container with the date on it. It should be in the refrigerator within 1 to 2 hours. Rice gets just 1 hour, because it can grow a toxin that reheating won’t destroy.

## Cook it through the first time

- **Chicken, turkey and casseroles:** 165 °F (74 °C)
- **Beef, pork, lamb and egg dishes:** 160 °F (71 °C)
- **Fish:** 145 °F (63 °C), when it is opaque and flakes

Push the thermometer into the thickest part. A plain egg is done when both the white and the yolk are firm.

## Warming it up

Take out only what you’ll serve, and heat it until it steams in the middle, at 165 °F (74 °C). Stir, wait, and try a bit against your lip. Food that has been reheated once has used up its turn.

## Around the kitchen

Wash your hands, and your child’s, before meals. Give raw meat its own board and the bottom shelf, and don’t rinse it, which only splashes germs around the sink. Do rinse fruit and vegetables, even those you’ll peel. The high chair’s tray needs hot, soapy water like any other plate.

## When to call the doctor

If your child ate something doubtful and seems fine, just keep an eye out over the next few days. Call for vomiting, diarrhea or fever, and get care right away for blood in the poop or very few wet diapers. Weakness, limpness or trouble breathing is an emergency.

## Where this comes from

The rules for cooling, rice, thawing and reheating are from the UK National Health Service (NHS), and the temperatures from FoodSafety.gov. Where sources give longer storage times, Spoonlet has chosen the cautious end.`,
    foodIds: [
      'egg',
      'rice',
      'spinach',
      'swiss-chard',
      'beet',
      'chicken',
      'turkey',
      'beef',
      'pork',
      'lamb',
    ],
    recipeIds: [],
    illustrationId: 'jar',
    reviewerRole: 'dietitian',
    premium: false,
  },
];
