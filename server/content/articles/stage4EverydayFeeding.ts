import type { ArticleInput } from '../../src/content/schemas.js';

export const stage4EverydayFeedingArticles: ArticleInput[] = [
  {
    id: 'toddler-life-with-a-food-allergy',
    stage: 4,
    topic: 'allergens',
    title: 'Toddler life with a food allergy',
    summary:
      'Give every caregiver the written action plan, keep prescribed epinephrine with your child and read each label. In a severe reaction, use it first, then call emergency services.',
    body: `If a doctor has confirmed a food allergy, the toddler years add a twist: your child can now reach, climb and accept a cracker from a friend. A few steady routines do most of the protecting, and they soon become second nature.

## Have a plan that travels

Ask the doctor for a written action plan, and give a copy to everyone who looks after your child. If epinephrine is prescribed, keep it wherever your child is, never in a hot or freezing car. Practice with the trainer device, and set a reminder for the expiration date.

## At home and away

- Store the allergen out of reach, and give your child an easy-to-spot cup.
- Wash hands with soap and water after handling the food.
- Read labels at every purchase.
- Tell hosts and restaurant staff ahead of time. If they aren’t sure about a dish, skip it.
- Bring a treat to parties, so your child has something to enjoy with everyone else.

## Words for a toddler

Keep it short and calm: “Egg makes your body sick. We ask before we eat.” Listen for a toddler’s way of describing a reaction, such as a “spicy” tongue or a “funny” throat.

## In an emergency

Trouble breathing, a hoarse voice, swelling of the tongue, lips or face, repeated vomiting, hives all over, paleness or floppiness each call for action. So do milder signs in two parts of the body.

1. Give prescribed epinephrine at once. Antihistamines can’t do its job.
2. Call emergency services.
3. Keep your child lying flat, not standing, walking or held upright. Sitting with legs out is fine if breathing is hard. If your child is vomiting or unconscious, roll them onto one side.
4. If there’s no improvement after 5 minutes, use a second epinephrine device if you have one. Start CPR if your child is unresponsive and not breathing normally: 30 chest compressions, then 2 breaths, and repeat.

Your child needs to be observed in the hospital, even after perking up.

## When to call the doctor

Report every reaction, mild ones included, and keep regular follow-up visits. Some allergies fade with age, but never test that yourself, even with a baked form. If your child already eats baked egg, baked milk or certain nuts without trouble, ask promptly about those, since they usually stay. Ask about a dietitian if your child avoids a staple or several foods, and keep serving the allergens your child does tolerate.

## Where this comes from

The emergency steps follow the Australasian Society of Clinical Immunology and Allergy and Food Allergy Research & Education (FARE). Label advice follows FARE. The daily routines are practical suggestions of our own.`,
    foodIds: [],
    recipeIds: [],
    illustrationId: 'shield',
    reviewerRole: 'allergist',
    premium: false,
  },
  {
    id: 'milk-and-drinks-after-one',
    stage: 4,
    topic: 'nutrition',
    title: 'Milk and other drinks after age 1',
    summary:
      'Water and plain milk are all a toddler needs. If it’s cow’s milk, offer 2 to 3 cups of whole a day until age 2. After that it’s 2 to 2½ cups, and US advice changes to 1% or skim.',
    body: `After the first birthday, milk moves from the center of the day to the side of the plate. Water and plain milk are the only drinks a toddler needs. Breastfeeding can carry on to age 2 and beyond, for as long as it suits you both.

## Cow’s milk

If your child tolerates dairy, pasteurized whole milk can now be a drink. Until age 2, offer 2 to 3 cups (480–720 ml) a day.

From the second birthday, 2 to 2½ cups (480–600 ml) is enough, and US advice changes to 1% or skim. Check with the doctor before switching if your child is small or gaining slowly.

Milk is filling and low in iron, so a toddler who drinks a lot of it may eat little else. If yours doesn’t care for it, yogurt and cheese offer similar nourishment.

In France, many toddlers drink fortified growing-up milk, while American advice favors plain cow’s milk. If your child has a milk allergy or uses a special formula, leave any change to the doctor.

## Plant drinks

Fortified, unsweetened soy is the only one that US guidance treats as a stand-in for dairy. France discourages soy before age 3, so ask the doctor what fits your child. Oat, almond and coconut drinks have much less protein. Rice drinks wait until age 5 because of arsenic.

## Water, juice and the rest

Offer water with meals and in between. Anywhere from 1 to 4 cups a day is usual, and a little more after age 2.

Fruit juice is optional. If you serve it, choose pasteurized 100% juice, and no more than half a cup a day. Skip soda, flavored milk, sweetened fruit drinks, anything with caffeine, and raw milk.

## Leaving bottles behind

Long sips from a bottle are hard on teeth, and make it easy to fill up on milk. Go gradually:

1. Replace the midday bottle with a cup at the table.
2. A week or so later, do the same in the morning.
3. Move bedtime milk ahead of toothbrushing, and keep the cuddle and story just as they were.

A few days of protest are normal. Choose a quiet stretch, away from a move or a new sibling.

## When to call the doctor

Ask for advice if your toddler drinks milk in place of most meals, looks pale or tired, or has neither dairy nor a fortified alternative. Call the same day about unusual, constant thirst with much heavier diapers.

## Where this comes from

Milk and water amounts follow the American Academy of Pediatrics and the American Heart Association. Juice and plant drinks follow the US Centers for Disease Control and Prevention (CDC), rice drinks the UK National Health Service, and breastfeeding the World Health Organization. The French view on soy is from Santé publique France.`,
    foodIds: [
      'milk-drink',
      'yogurt',
      'toddler-formula',
      'coconut-drink',
      'rice-drink',
      'caffeinated-drinks',
      'fruit-juice',
    ],
    recipeIds: [],
    illustrationId: 'milk_glass',
    reviewerRole: 'dietitian',
    premium: false,
  },
  {
    id: 'restaurants-and-travel',
    stage: 4,
    topic: 'everyday_feeding',
    title: 'Restaurants, road trips and flights',
    summary:
      'Bring a familiar food, share well-cooked dishes from your plate and stop the car to eat. Keep perishables cold, and save first tastes of allergens for home.',
    body: `Eating out with a toddler is rarely restful, but it can be fun, and it gets easier with practice. Aim for a short, pleasant outing. Nutrition can even out later in the week.

## A small kit

Keep a bag ready with a bib, wipes, a cup, a spoon and one familiar food that doesn’t need chilling. Clean kitchen scissors make quick work of noodles, meat and grapes, though they may need to go in checked luggage.

## At a restaurant

Go early, when the room is quiet and your child isn’t yet starving. Take a walk while the food is cooking, and save the high chair for when it arrives. Move hot dishes, knives and candles out of reach.

You needn’t stick to the children’s menu. Sharing from your plate, or ordering a couple of sides, often works better:

- A baked potato with soft vegetables
- Beans to mash, with avocado
- Pasta with the sauce on the side
- Well-cooked chicken, cut small

Ask for meat, fish and eggs to be cooked through. A restaurant isn’t the place for a first taste of an allergen. If your child has an allergy, tell the staff before ordering and bring any prescribed epinephrine.

## On the road

Plan stops for meals and snacks, since eating in a moving car is a choking risk. Everyone benefits from the stretch. Carry perishable food in a cooler with ice packs, and throw out anything that has sat out for 2 hours, or 1 hour on a hot day.

## In the air

Pack more food than you think you need, in case of delays. Keep it in your carry-on with any medicine, and check the security rules before you leave. Sips of water can ease ears during takeoff and landing.

## Once you arrive

A toddler in a new place may live on bread and bananas for a few days. A familiar breakfast and roughly regular mealtimes help. Abroad, check that dairy is pasteurized, find out whether the tap water is drinkable, and learn the local emergency number.

## When to call the doctor

Get medical advice the same day for diarrhea with blood or fever, or if your child can’t keep drinks down or is peeing much less than usual.

## Where this comes from

Not eating in the car, and choosing pasteurized dairy, follow the US Centers for Disease Control and Prevention (CDC). Thorough cooking follows the US Department of Agriculture. The travel ideas are our own.`,
    foodIds: ['grape', 'potato', 'avocado', 'pasta', 'chicken', 'egg', 'bread', 'banana', 'water'],
    recipeIds: [],
    illustrationId: 'airplane',
    reviewerRole: 'dietitian',
    premium: false,
  },
];
