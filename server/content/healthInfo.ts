import type { HealthInfoInput } from '../src/content/schemas.js';

export const starterHealthInfo: HealthInfoInput[] = [
  {
    id: 'Z91.0120',
    title: 'About egg allergy',
    summary: `In an egg allergy, the immune system reacts to proteins in egg. Signs usually begin within minutes to 2 hours and can include hives, a new rash, puffy eyes or vomiting. Only a doctor can tell whether egg caused what you saw.

Call emergency services for trouble breathing, a swollen tongue, lips or face, repeated vomiting, hives all over, or a baby who is pale or floppy. Do the same for signs in two parts of the body, such as hives with vomiting. If epinephrine has been prescribed, give it at once.

After a milder reaction, stop the form of egg that your baby reacted to, try no new ones, and talk to your baby’s doctor. If your baby already eats egg baked into food without trouble, ask the doctor promptly about that, since it usually stays in the diet. Ask about peanut too: babies with an egg allergy should see the doctor before their first taste.

While you wait, look for egg in mayonnaise, pancakes, muffins, meatballs, fresh pasta and custard. On a label, albumin means egg. Duck and quail eggs count as well.`,
    sourceName: 'Nemours KidsHealth',
    url: 'https://kidshealth.org/en/parents/egg-allergy.html',
    reviewerRole: 'allergist',
  },
  {
    id: 'Z91.010',
    title: 'About peanut allergy',
    summary: `A peanut allergy means the body treats peanut protein as a threat. A reaction tends to show within 2 hours, often as a rash or a few hives on the face. A severe reaction at a baby’s first taste is very rare.

It is an emergency if your child wheezes, struggles to breathe, keeps coughing or vomiting, has a swollen face, lips or tongue, or turns pale or floppy. So are hives all over, or signs in two parts of the body, such as a few hives with vomiting. Give epinephrine if it has been prescribed, and call emergency services right away.

A mild reaction doesn’t predict the next one, so stop peanut and talk to your child’s doctor, who can work out whether this is an allergy. A photo of the skin, the amount eaten and the timing all help.

Until then, check labels for peanut, groundnut and arachis. It is in satay, mixed nuts and cold-pressed peanut oil, and sometimes in cereal, baked goods, curry paste and pesto.`,
    sourceName: 'Nemours KidsHealth',
    url: 'https://kidshealth.org/en/parents/nut-peanut-allergy.html',
    reviewerRole: 'allergist',
  },
  {
    id: 'Z91.0110',
    title: 'About milk allergy',
    summary: `A milk allergy is an immune reaction to proteins in cow’s milk. It can be quick, with hives or vomiting within 2 hours, or slow, with worse eczema or tummy trouble up to 3 days later. These signs have many other causes, so it takes a doctor to sort them out.

Call emergency services if breathing is hard or noisy, the face, lips or tongue swell, hives spread over the body, or your baby vomits again and again or goes pale or limp. Call too for signs in two parts of the body, such as a rash with vomiting. Use prescribed epinephrine right away. For blood in the poop, call the doctor today.

For anything milder, stop the food that came before the reaction and talk to your baby’s doctor. If your baby drinks formula, call the same day to ask about feeds. Milk is a staple, so lasting changes are a decision to make together.

Milk protein is also in butter, ghee, cream, cheese, yogurt, whey and casein. Goat and sheep milk can cause the same reaction.`,
    sourceName: 'Nemours KidsHealth',
    url: 'https://kidshealth.org/en/parents/milk-allergy.html',
    reviewerRole: 'allergist',
  },
  {
    id: 'Z91.013',
    title: 'About fish and shellfish allergies',
    summary: `Fish, such as salmon and cod, and shellfish, such as shrimp and crab, are separate allergens. A child may react to one group and not the other. Signs such as hives, an itchy rash or vomiting usually start within minutes to 2 hours.

Get emergency help for wheezing or trouble breathing, a hoarse cry, swelling of the lips, tongue or face, repeated vomiting, widespread hives, or a pale, floppy child. Two kinds of signs together, such as a rash and vomiting, also count. Give epinephrine at once if your child has a prescription.

After any reaction, stop that food and try no new ones in its group until you have talked to your child’s doctor, who can find out whether it is an allergy. Ask the doctor promptly about the kinds your child already eats. Note exactly which kind was served.

Fish turns up in fish sauce, imitation crab, Worcestershire sauce and Caesar dressing. Shellfish can be in shrimp paste, oyster sauce and soup bases. US labels don’t have to flag clams, mussels or oysters as allergens, so read the whole ingredient list.`,
    sourceName: 'MedlinePlus, US National Library of Medicine',
    url: 'https://medlineplus.gov/foodallergy.html',
    reviewerRole: 'allergist',
  },
  {
    id: 'Z91.018',
    title: 'About food allergies',
    summary: `A food allergy happens when the immune system overreacts to something eaten. Tree nuts, sesame, soy and wheat are among the common causes, but foods outside the nine major allergens can do it too. Signs such as hives, puffy eyes or vomiting usually appear within 2 hours.

Call emergency services for trouble breathing or swallowing, a swollen face, lips or tongue, hives all over, repeated vomiting, or a child who is pale, floppy or hard to wake. Call too when two parts of the body react, such as skin and tummy. If you have prescribed epinephrine, give it without waiting.

Not every red patch is an allergy. Tomato, citrus and berries can leave flat redness just where they touched, which fades and doesn’t bother the child. Raised hives are different.

For anything beyond that flat redness, stop the food and talk to your child’s doctor before offering it again. If it was a tree nut, try no new nuts, and ask the doctor promptly about those your child already eats. Only a doctor can say whether it is an allergy, and a list of everything in the meal will help.`,
    sourceName: 'MedlinePlus, US National Library of Medicine',
    url: 'https://medlineplus.gov/foodallergy.html',
    reviewerRole: 'allergist',
  },
  {
    id: 'K52.21',
    title: 'About FPIES, a delayed food reaction',
    summary: `FPIES, short for food protein-induced enterocolitis syndrome, is a kind of food allergy that affects the gut. A child vomits again and again about 1 to 4 hours after eating, and may turn pale, sleepy or limp. Diarrhea can follow. It doesn’t cause hives or wheezing.

Call emergency services for repeated vomiting after a food, above all if your baby is pale, floppy or hard to wake. Babies can lose fluid quickly and go into shock. Tell the medical team what was eaten and when.

Common triggers include milk, soy, rice and oats, so a food that isn’t a major allergen can still be the cause.

A stomach bug can look much the same, and only a doctor can tell them apart. Don’t offer the food again to find out. Talk to your baby’s doctor first, and bring your record of the meal and the time the vomiting began.`,
    sourceName: 'Yale Medicine',
    url: 'https://yalemedicine.org/clinical-keywords/food-protein-induced-enterocolitis-syndrome',
    reviewerRole: 'allergist',
  },
];
