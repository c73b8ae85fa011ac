import type { ArticleInput } from '../../src/content/schemas.js';

export const stage3FamilyKitchenArticles: ArticleInput[] = [
  {
    id: 'sharing-your-familys-cooking',
    stage: 3,
    topic: 'everyday_feeding',
    title: 'Dal, congee, beans: sharing your own cooking',
    summary:
      'Your family’s everyday dishes make good baby food. Keep the herbs and mild spices, take a portion out before the salt and heat go in, and soften the texture.',
    body: `Baby food advice can read as though every child lived on oatmeal and pears. Around the world, babies start on whatever the household eats, made softer. The dishes you grew up with are the ones your child will meet most often, so they’re worth learning early.

## One method for any pot

1. Cook the base as you always do, with onion, garlic, ginger, cumin or turmeric.
2. Hold back the salty and fiery things: broth cubes, soy sauce, fish sauce and chili pepper.
3. Lift out a small portion once everything is tender, then season the rest.
4. Mash or mince that portion, feeling for bones and whole spices.

Think through pastes and powders, too. Ground cashew, ghee, sesame oil and dried shrimp are easy to forget, and each carries an allergen that needs its own introduction.

## Places to begin

- **South Asian:** khichdi and soft idli are nearly baby food already. “Rajma chawal” shows how to adapt a bean curry.
- **East and Southeast Asian:** make congee thick, and stir in minced chicken or tofu. “Ginisang munggo” is a gentle way into mung beans.
- **Latin American and Caribbean:** crush black beans with ripe plantain, or make “Picadillo con papas.”
- **African:** moi moi is soft and rich in iron, and so is “Red red.”
- **Middle Eastern:** try “Soft mujaddara,” or hummus made without salt.

Many traditional first foods are thin porridges or broths. They fill a small stomach quickly, so serve them thick, with the beans, meat or vegetables left in.

## Spice and heat

Fragrant spices are a matter of flavor, and a pinch is welcome from the start. Heat is a kind of pain, which people come to enjoy slowly. Let it wait until after the first birthday, then begin with a trace in one part of the meal.

## When elders do it differently

Some customs have to wait, such as a ceremonial taste of honey before age 1, or sips of tea. It helps to pair the no with a request: “Will you teach me your lentils, and we’ll take the baby’s out before the salt?” Most grandparents would like to be asked.

## Where this comes from

The advice on salt and honey is that of the UK National Health Service (NHS). The method and the choice of dishes are Spoonlet’s, and every family will have its own versions.`,
    foodIds: [
      'oats',
      'pear',
      'onion',
      'garlic',
      'ginger',
      'cumin',
      'turmeric',
      'soy-sauce',
      'fish-sauce',
      'chili-pepper',
      'cashew',
      'ghee',
      'sesame-oil',
      'dried-shrimp',
      'khichdi',
      'idli',
      'congee',
      'chicken',
      'tofu',
      'mung-beans',
      'black-beans',
      'plantain',
      'moi-moi',
      'hummus',
      'honey',
      'red-lentils',
    ],
    recipeIds: [
      'rajma-chawal',
      'ginisang-munggo',
      'picadillo-con-papas',
      'ghanaian-red-red',
      'soft-mujaddara',
    ],
    illustrationId: 'pot_of_food',
    reviewerRole: 'dietitian',
    premium: true,
  },
  {
    id: 'feeding-a-baby-on-a-budget',
    stage: 3,
    topic: 'everyday_feeding',
    title: 'Feeding a baby on a budget',
    summary:
      'Lentils, oats, eggs, canned fish and frozen vegetables cover most needs for little money. Share your own meals, serve small to waste less, and never water down formula.',
    body: `The baby aisle suggests that small people need special, costly food. Some of the most nourishing things you can serve are on the bottom shelves elsewhere in the store.

## A short, cheap list

Choose from those that your baby can have:

- **For iron:** red lentils, canned beans, eggs, chicken thighs and store-brand fortified cereal
- **For energy:** oats, potatoes, pasta, canola oil and smooth peanut butter to thin
- **For omega-3 fats:** sardines, canned without added salt
- **For vitamins:** carrots, cabbage, bananas, and frozen peas or spinach
- **For calcium:** a large tub of plain whole-milk yogurt

Ordinary produce, washed well, nourishes a baby as well as organic does.

“Pasta e ceci,” “Pantry vegetable pastina” and “Lemony sardine couscous” come mostly from the cupboard.

## What you can walk past

Pouches, baby puffs and little yogurts cost several times as much, by weight, as the foods they’re made from. Unsweetened applesauce in a big jar is the same thing as the baby kind. Nor do you need a baby food machine, when a fork will do.

## Waste less

The most expensive food is what lands on the floor. Put a tablespoon on the tray, and keep the rest clean in the pan, where it can still be saved. Freeze the other half of a can in spoonfuls. When you want your baby to meet a new vegetable, put it in the family’s dinner, so that none is bought for one bite.

## Where not to save

Make formula exactly as the label says. Stretching it with water, mixing your own or moving to cow’s milk before 12 months can make a baby seriously ill. Leave dented or bulging cans on the shelf, whatever the discount.

## Help is there to be used

In the US, WIC provides food, formula and breastfeeding support for children under 5, and many working families qualify. In the UK, ask about Healthy Start, or Best Start Foods in Scotland. In France, the local PMI center can point you to help. Food banks often have baby supplies as well.

## When to call the doctor

If formula or food may run out before you can buy more, call today and say so plainly. Clinics hear this often, and many can find help quickly.

## Where this comes from

The iron sources and the age for cow’s milk are from the US Centers for Disease Control and Prevention (CDC). The shopping ideas are ours. Assistance programs change, so check their current rules.`,
    foodIds: [
      'red-lentils',
      'egg',
      'chicken',
      'oats',
      'potato',
      'pasta',
      'canola-oil',
      'peanut-butter',
      'sardines',
      'carrot',
      'cabbage',
      'banana',
      'peas',
      'spinach',
      'yogurt',
      'baby-puffs',
      'applesauce',
      'milk-drink',
    ],
    recipeIds: ['pasta-e-ceci', 'pantry-vegetable-pastina', 'lemony-sardine-couscous'],
    illustrationId: 'shopping_cart',
    reviewerRole: 'dietitian',
    premium: false,
  },
];
