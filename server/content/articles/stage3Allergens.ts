import type { ArticleInput } from '../../src/content/schemas.js';

export const stage3AllergensArticles: ArticleInput[] = [
  {
    id: 'finding-hidden-allergens',
    stage: 3,
    topic: 'allergens',
    title: 'Finding hidden allergens',
    summary:
      'Read the ingredient list and the “Contains” line each time you buy. Learn the other names, such as whey, semolina and tahini. A missing “may contain” warning proves nothing.',
    body: `As your baby shares more family food, ingredient lists get longer. Knowing where allergens turn up helps whether you’re avoiding one or just haven’t introduced it yet.

## Reading a US label

Packaged food must name the nine major allergens, either in the ingredient list or in a “Contains” line. Read both, since not every pack has the second. Check each time you buy, because recipes change.

“May contain” warnings are voluntary, so their absence proves nothing. Food from a bakery counter or restaurant may have no label at all, and other countries use different lists. When in doubt, ask.

## Where to look

- **Egg:** mayonnaise, meringue, egg noodles and albumin. Often in pancakes, meatballs, fresh pasta and glazed bread.
- **Peanut:** satay, mixed nuts, groundnut and arachis. Sometimes in curry paste, cereal and baked goods.
- **Milk:** butter, ghee, cream, whey and casein, plus goat and sheep milk. Often in bread and margarine.
- **Wheat:** couscous, semolina, farina, bulgur, spelt, seitan and breadcrumbs. Usually in soy sauce.
- **Sesame:** tahini, hummus, halvah and sesame oil. Often in falafel, crackers and dressings.
- **Tree nuts:** pesto, marzipan, praline, and nut milks, flours and oils.
- **Soy:** tofu, edamame, tempeh, miso, tamari and soy protein.
- **Fish:** fish sauce and imitation crab. Often in Worcestershire sauce and Caesar dressing.
- **Shellfish:** shrimp paste and oyster sauce. Sometimes in soup bases and stir-fry sauces.

US allergen rules cover shrimp, crab and lobster, but not clams, mussels or oysters. Look for those by name.

## Names that mislead

Nutmeg, butternut squash and water chestnut aren’t tree nuts. Since 2025, coconut no longer counts as one on US labels, though older packs may still list it that way.

## In your own kitchen

A knife that went from the peanut butter to the jam carries some along. If your baby must avoid a food, prepare that meal first, with clean hands, board and utensils. Picking the allergen out of a finished dish isn’t enough.

## When to call the doctor

If your baby eats something they must avoid, follow the action plan if you have one, watch closely and call for advice. Call emergency services for trouble breathing, swollen lips or face, repeated vomiting, widespread hives, floppiness, or signs in two parts of the body.

## Where this comes from

Labeling rules follow the US Food and Drug Administration and Food Allergy Research & Education (FARE). The food lists draw on several sources, including FARE and Food Standards Australia New Zealand, and aren’t complete.`,
    foodIds: [
      'egg',
      'mayonnaise',
      'egg-noodles',
      'pancake',
      'meatballs',
      'bread',
      'butter',
      'ghee',
      'couscous',
      'semolina',
      'bulgur',
      'spelt',
      'breadcrumbs',
      'soy-sauce',
      'tahini',
      'hummus',
      'halva',
      'sesame-oil',
      'falafel',
      'crackers',
      'pesto',
      'tofu',
      'edamame',
      'tempeh',
      'miso',
      'fish-sauce',
      'crab',
      'shrimp',
      'oyster-sauce',
      'lobster',
      'clams',
      'mussels',
      'oysters',
      'nutmeg',
      'butternut-squash',
      'water-chestnut',
      'coconut',
      'peanut-butter',
    ],
    recipeIds: [],
    illustrationId: 'magnifying_glass',
    reviewerRole: 'allergist',
    premium: false,
  },
  {
    id: 'nuts-fish-and-shellfish-one-by-one',
    stage: 3,
    topic: 'allergens',
    title: 'Nuts, fish and shellfish, one by one',
    summary:
      'Treat each nut, fish and shellfish as its own first taste. After a reaction, stop that one, try no new ones and ask the doctor promptly about those already eaten.',
    body: `Egg is one food, but “tree nuts” is a whole shelf. A child can eat one nut happily and react to another, so each gets its own small first taste at home. It’s sensible to treat fish and shellfish the same way.

You don’t have to cover every kind. Begin with those your family eats, since they’re the ones you can keep serving.

## Tree nuts

The group includes almond, cashew, hazelnut, walnut, pecan, pistachio, macadamia, Brazil nut and pine nut. Peanut is a legume and is counted separately.

Some are close relatives. A child who reacts to cashew often reacts to pistachio, and the same goes for walnut and pecan.

Use a smooth, single-nut butter thinned with water, or grind the nut to a fine powder and stir it into fruit. “Almond with pear” shows how. Start with about ¼ teaspoon. Save mixed butters and pesto until each allergen in them has been tried. Whole and chopped nuts are choking hazards.

## Fish

Salmon, cod, pollock, haddock and tilapia are all lower in mercury. Choose canned light tuna instead of albacore tuna. Cook fish until it flakes, check for bones with your fingers and mash it with something moist. After the first small tastes, a serving is about 1 ounce. “Fish with potato” is sized for a first try.

## Shellfish

Doing well with fish tells you nothing about shellfish. Shrimp and crab are the easiest to start with. They’re springy even when well cooked, so mince them very finely or purée them, as in “Shrimp with carrot.” Clams, mussels and scallops each count as another first taste, and are never served raw.

## If the first birthday is close

The aim is to offer the major allergens by 12 months, but no door slams on that day. Keep going at a steady pace, one new food at a time, and watch for 2 hours after each. The Allergens tab shows which members of each group your baby has tried.

## When to call the doctor

After a reaction to one nut, fish or shellfish, stop that one and try no new ones in its group until the doctor has advised you. Ask promptly about those your baby already eats without trouble, which usually stay on the menu.

Breathing trouble, swelling of the face or tongue, repeated vomiting, hives all over or with vomiting, or a pale, limp baby means calling emergency services.

## Where this comes from

The tree nut list and fish choices follow the US Food and Drug Administration. Ways to serve nuts follow the UK National Health Service (NHS), and waiting on new nuts after a reaction follows Food Allergy Research & Education. Trying each fish and shellfish separately is our own precaution.`,
    foodIds: [
      'almond',
      'cashew',
      'hazelnut',
      'walnut',
      'pecan',
      'pistachio',
      'macadamia',
      'brazil-nut',
      'pine-nut',
      'pesto',
      'whole-nuts',
      'salmon',
      'cod',
      'pollock',
      'haddock',
      'tilapia',
      'canned-light-tuna',
      'shrimp',
      'crab',
      'clams',
      'mussels',
      'scallops',
      'albacore-tuna',
    ],
    recipeIds: ['first-almond-with-pear', 'first-fish-with-potato', 'first-shrimp-with-carrot'],
    illustrationId: 'fish',
    reviewerRole: 'allergist',
    premium: false,
  },
];
