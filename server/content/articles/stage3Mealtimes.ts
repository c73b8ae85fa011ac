import type { ArticleInput } from '../../src/content/schemas.js';

export const stage3MealtimesArticles: ArticleInput[] = [
  {
    id: 'settling-into-three-meals',
    stage: 3,
    topic: 'starting_solids',
    title: 'A day’s meals and milk from 9 to 11 months',
    summary:
      'From 9 to 11 months, offer 3 to 4 meals of about ½ cup, with 3 to 4 feeds of breast milk or formula a day. Milk eases off by itself as meals grow.',
    body: `Somewhere between 9 and 11 months, tasting turns into eating. Your baby may shout at the sight of the bowl and finish what’s in it. Milk is still important, but the day starts to arrange itself around breakfast, lunch and dinner.

## A sample day

Move things around to suit naps and work.

- **On waking:** breast milk or formula
- **Breakfast:** fortified oatmeal with crushed raspberries
- **Lunch:** minced chicken or mashed beans, soft zucchini pieces and potato
- **Mid-afternoon:** a milk feed, perhaps with soft fruit
- **Dinner:** the family meal, unsalted and finely chopped
- **Before bed:** a milk feed, then toothbrushing

Offer water in a cup with each meal, ½ to 1 cup over the day. “Apple pie baked oatmeal” and “Soft ratatouille” are two dishes that the whole table can share.

## What happens to milk

Feeds tend to shrink by themselves as meals grow. Many babies now have about 3 to 4 a day. For formula, guidance differs widely: about 14 fl oz (400 ml) a day from 10 months in the UK, and 24–32 fl oz (710–950 ml) in the US. Breastfed babies adjust on their own. There’s no need to cut feeds to match a number.

## How much food?

Offer 3 to 4 meals, with about ½ cup (120 ml) at each as a starting point. Serve less than you expect to be eaten, and offer seconds. One big meal and two small ones is a common pattern.

On snacks, advice differs. American guidance includes two or three a day, while British guidance says that babies under 1 don’t need any. If your baby is content between meals, you can skip them.

## Handing over the job

Babies now begin to pick things up between finger and thumb, so small, soft pieces become interesting. Offer some at each meal, even if you’re also using a spoon. Minced and finely chopped food can gradually take the place of mash.

If you started late or lost a few weeks to illness, begin from what your baby can do today. The order of the steps matters more than the dates.

## When to call the doctor

Check in if your baby still eats only a taste or two a day, doesn’t bring food to the mouth, can’t sit steadily, or seems not to be gaining weight. It’s a good moment to ask about iron as well.

## Where this comes from

Meal frequency follows the World Health Organization, portions follow UNICEF, the British milk figures follow the National Health Service (NHS), and the American ones Strong4Life. The two views on snacks are those of the NHS and the US Centers for Disease Control and Prevention (CDC).`,
    foodIds: ['oats', 'raspberry', 'chicken', 'zucchini', 'potato'],
    recipeIds: ['apple-pie-baked-oatmeal', 'soft-ratatouille'],
    illustrationId: 'spoon',
    reviewerRole: 'dietitian',
    premium: false,
  },
  {
    id: 'small-pieces-and-quick-hands',
    stage: 3,
    topic: 'gagging_choking',
    title: 'Small pieces and quick hands',
    summary:
      'Pieces can now be fingernail size, but must still squash easily. To prevent choking, quarter or flatten round foods, offer a few at a time and keep your baby seated.',
    body: `By now your baby probably gags less and eats with more confidence. The new finger-and-thumb grip also means that anything small can reach the mouth in a second. A few habits keep up with these skills.

## Smaller, but still soft

You can move from long sticks to pieces about the size of your little fingernail. They should still squash easily, because the teeth that grind food haven’t arrived.

- **Grapes and cherry tomatoes:** quarter them lengthwise.
- **Blueberries, beans and chickpeas:** flatten or mash them.
- **Meat:** cook until tender, then mince or shred finely.
- **Cheese:** grate it instead of cutting cubes.
- **Apple and carrot:** keep cooking them. Front teeth can snap off a chunk that gums can’t crush.

Popcorn, nuts, whole raisins and candy stay off the tray.

## Stuffing and storing

Many babies push in one piece after another while they learn how much a mouth holds. Put out just a couple at a time. If the cheeks are already full, say calmly, “Too much, spit it out,” and hold your hand under the chin. Don’t go digging with a finger.

Check that the mouth is empty before your baby leaves the chair, especially ahead of a nap or a car ride.

## Beyond the high chair

Food is for sitting down, however much your baby would like to crawl off with it. Look over the floor from your baby’s height for dropped snacks, pet food, coins and small toy parts. Ask older children to keep their food at the table.

## If your baby chokes

A weak cough, no cry, high-pitched breaths or silence is choking, and needs help at once. Have someone call emergency services. Give 5 back blows with your baby face down and the head low, then turn your baby over for 5 chest thrusts with the heel of one hand. Repeat until the object is out. If you’re alone, call on speakerphone after the first round. If your baby stops responding, give CPR: 30 chest compressions, then 2 breaths, and repeat.

## When to call the doctor

Always get a medical check after choking. If your baby may have swallowed a button battery or a magnet, go for emergency care even without symptoms. Mention it at a visit if food often stays in the cheeks long after meals.

## Where this comes from

The list of food hazards follows the US Centers for Disease Control and Prevention (CDC), with cutting suggestions of our own. First aid follows the 2025 guidelines of the American Heart Association and the American Academy of Pediatrics.`,
    foodIds: [
      'grape',
      'cherry-tomato',
      'blueberry',
      'chickpeas',
      'apple',
      'carrot',
      'popcorn',
      'raisins',
    ],
    recipeIds: [],
    illustrationId: 'blueberry',
    reviewerRole: 'pediatrician',
    premium: false,
  },
  {
    id: 'throwing-food-and-refusing-the-spoon',
    stage: 3,
    topic: 'picky_eating',
    title: 'Throwing food and refusing the spoon',
    summary:
      'It usually means “let me,” “too much” or “I’m finished.” Hand over the spoon, serve a few pieces at a time, keep your response dull and end the meal kindly.',
    body: `Last month your baby opened up for everything. Now the spoon gets swatted and the broccoli goes over the side. It can look like the start of picky eating, but more often it’s a baby discovering that they can make things happen.

## “I want to do it”

Refusing the spoon is seldom about what’s on it. Try handing over some control:

- Load the spoon and leave it on the tray.
- Turn the mash into soft patties or pieces, like “Chickpea and pumpkin patties.”
- Take turns, and let your baby feed you a bite.

Less may be eaten for a while, and more will be worn. Milk feeds cover the difference.

## “What happens if I drop this?”

It falls, it splats, and a grown-up makes an interesting noise. From your baby’s side, that’s well worth repeating. Babies this age aren’t being naughty, and scolding only adds to the show.

Keep your face neutral and use the same few words each time. Leave the food on the floor until the meal is over, so it doesn’t become a game of fetch. If you have a dog, another room at mealtimes removes a very appreciative audience.

## “This is too much”

A crowded tray often gets cleared with one sweep of the arm. Put down a few pieces and keep the rest on your side of the table.

## “I’m finished”

When throwing starts after several minutes of good eating, your baby is probably full. Say “All done,” add a hand sign if you like, and end the meal kindly. Over time the sign can replace the throw.

## “Only the banana, please”

Favorites appear around now. Serve a modest amount with the rest of the meal, instead of bringing it out after something is refused. That way, your baby doesn’t learn to hold out for a better offer. Keep the less popular foods coming in tiny portions.

## When to call the doctor

A few off days with teething or a cold are expected. Call if eating stays much lower for more than a week or two, if swallowing seems painful, or if your baby loses a feeding skill or loses weight. Call the same day if drinks are refused too.

## Where this comes from

Reading fullness cues, and never using food as a reward or a punishment, follow the US Centers for Disease Control and Prevention (CDC). The responses to throwing are practical suggestions of our own.`,
    foodIds: ['broccoli', 'banana'],
    recipeIds: ['chickpea-pumpkin-patties'],
    illustrationId: 'banana',
    reviewerRole: 'feeding_therapist',
    premium: true,
  },
  {
    id: 'herbs-butter-and-cheese',
    stage: 3,
    topic: 'french_american',
    title: 'Herbs, butter and cheese',
    summary:
      'Flavor your baby’s food with herbs, mild spices and a little fat instead of salt. Once milk is introduced, choose pasteurized cheese. Runny egg and rare meat have to wait.',
    body: `French home cooking assumes that a baby’s food should taste good. American guidance asks that it have no added salt or sugar. Happily, you can do both.

## Flavor without salt

Start with a little onion, shallot or leek, cooked slowly until it melts. Then add one herb or spice, finely chopped or ground:

- Thyme with carrots or lentils
- Basil with zucchini and tomato
- Mint with mashed peas
- Cinnamon with sweet potato
- Mild paprika with mashed black beans

Remove bay leaves and woody stems, and check spice blends for salt.

## A little fat

Babies need plenty of fat to grow. French guidance adds some to each homemade dish, and to store-bought ones that have none. A small drizzle of olive oil or canola oil is enough. Once milk has been introduced, a dab of unsalted butter makes a nice change.

## The cheese course

If your baby does well with milk, pasteurized cheese can be on the menu. Stir ricotta into vegetables, or grate a little Swiss or mild cheddar over a mash. Keep portions small, since cheese is salty, and avoid cubes, which can cause choking.

Two kinds need care:

- **Raw-milk cheese,** labeled *au lait cru* or unpasteurized, can carry harmful bacteria. France advises waiting until age 5, except for hard, cooked cheeses: Comté, Gruyère and Emmental. US advice makes no exception, so we suggest pasteurized versions of those too.
- **Brie, camembert, ripened goat cheese and soft blue cheese** can carry listeria even when pasteurized. We suggest waiting until age 1, then serving them only cooked through.

## Classics that wait

Chocolate mousse, homemade mayonnaise and soft-boiled eggs contain raw or runny egg. Steak tartare and pink meat are undercooked for a small child. Ham and dry sausage are very salty, and *pain d’épices* is made with honey.

That leaves a great deal: ratatouille, leek and potato soup, soft lentils, fish with spinach, fruit compote. Begin with “Soft ratatouille” or “French lentils with Swiss chard.”

## How much meat?

French parents are usually advised to serve about 2 teaspoons of meat or fish a day before age 1. American advice puts more weight on getting enough iron. A middle path is to offer something rich in iron daily, from meat or plants, and let appetite settle the amount.

## When to call the doctor

If your baby has eaten a raw-milk or undercooked food and then has a fever, vomiting or diarrhea, call promptly and say what was eaten. Bloody diarrhea needs care right away.

## Where this comes from

Added fat and the raw-milk age follow Santé publique France. The cautions on soft cheese, egg and salt follow the UK National Health Service (NHS). The emphasis on iron follows the US Department of Agriculture.`,
    foodIds: [
      'onion',
      'shallot',
      'leek',
      'thyme',
      'carrot',
      'red-lentils',
      'basil',
      'zucchini',
      'tomato',
      'mint',
      'peas',
      'cinnamon',
      'sweet-potato',
      'paprika',
      'black-beans',
      'bay-leaf',
      'canola-oil',
      'butter',
      'ricotta',
      'cheddar',
      'raw-milk-cheese',
      'milk-drink',
      'gruyere',
      'brie',
      'blue-cheese',
      'raw-egg',
      'ham',
      'sausage',
      'honey',
      'potato',
      'spinach',
      'olive-oil',
    ],
    recipeIds: ['soft-ratatouille', 'braised-green-lentils'],
    illustrationId: 'herb',
    reviewerRole: 'dietitian',
    premium: false,
  },
];
