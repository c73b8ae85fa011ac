import type { LegalDocument } from './LegalPage.js';

export const privacy: LegalDocument = {
  title: 'Privacy',
  summary:
    'We keep what you enter so that it reaches your other phones and the caregivers you invite. Spoonlet has no ads, analytics or trackers.',
  sections: [
    {
      heading: 'What we store',
      paragraphs: [
        'About you: your email address, the name you choose to show, your daily tip setting, your favorite recipes, your questions and the addresses you invite.',
        'About your babies: name, birth date, due date, feeding preferences, eczema and allergies, along with the foods, reactions, notes, allergen steps, meal plans and doctor’s visits you record. Each log includes its time and your phone’s time zone offset.',
        'The foods and allergens you mark as already tried, and the meals you import from a file. The file is read on your phone and isn’t uploaded.',
        'Photos you add to a reaction, with the time you added them. Your phone makes each one smaller and removes its location and camera details before it is saved. Our editors never see them.',
        'The names and phone numbers you add for caregivers to call. Everyone in your household sees them. A removed number is hidden, and stays stored until the household is deleted.',
        'Your shopping list: what you type and what you tick. Everyone in your household sees it. A removed item is hidden, and stays stored until the household is deleted.',
        'About a subscription: the store’s receipt, its transaction number and the date it ends. We never receive your payment details.',
      ],
    },
    {
      heading: 'Who can see it',
      paragraphs: [
        'Everyone in your household sees its babies and their records and photos, each other’s names and email addresses, and when the household’s subscription ends. They don’t see your favorites or questions. Someone you invite sees your name and email address. If they have a baby, they also see your caregivers’ names, and the name of any baby of yours who could be the same child, with whether the birth dates match.',
        'When you join a household, your babies, their records and photos, and your foods, phone numbers and shopping list move into it. A food of yours that differs from one of theirs with the same name gets your name added, as in “Dal (Sam)”, until someone renames it.',
        'When you ask a question, the app sends your baby’s age, feeding style, diet, eczema, allergies and paused or avoided foods with it, and our editors see them beside its text. They don’t see your name, your baby’s name or your email address, unless you write them in the question or in the name of one of those foods.',
        'The people who run our server can access its database. Sign-in codes and invitations pass through our email provider.',
      ],
    },
    {
      heading: 'On your phone',
      paragraphs: [
        'The app keeps a copy of your records and photos so that it works offline, and removes it when you sign out. Reports and exports are made on your phone and go only where you send them. The daily tip is scheduled on your phone too.',
        'Spoonlet asks for the camera only when you take a photo of a reaction, and receives only the photos you choose from your library. It doesn’t ask for your location or contacts.',
      ],
    },
    {
      heading: 'Security',
      paragraphs: [
        'A sign-in code works once, for 10 minutes. You are signed out after about 90 days without using the app. We store codes and sessions only in hashed form.',
        'To limit abuse, we count requests under a hash of your account, email address or network address, for up to about a day. Our application logs contain no names, email addresses or notes.',
        'If you are signed out without asking for it, your records stay on your phone, out of view, until you sign in with the same email.',
        'So that all your phones know when to erase their copy, we note when you leave a household. After you delete your account, we keep the date and hashes of its random number and sessions, with no name or email address.',
      ],
    },
    {
      heading: 'Deleting your data',
      paragraphs: [
        'Deleting a baby erases their details, logs, photos, tried foods, allergen steps, meal plans and doctor’s visits from our database. A single deleted log or visit is hidden, and stays stored until that baby is deleted. Foods you added stay with the household, and questions with the account that asked them, without the baby’s details that were sent with them.',
        'Removing a photo or its reaction erases the photo from our database as soon as your phone syncs, and from your household’s other phones when they do. So that you can undo a deleted reaction, a phone keeps its photos hidden for 10 minutes, and erases them when the app is next open.',
        'If you leave a household or are removed from it, the babies, records and photos you added or brought stay with it.',
        'Deleting your account erases it from our database right away, with your favorites and questions. Your household’s records are erased too, unless the household continues with another caregiver. In that case the babies, records and photos you added or brought stay with it, no longer linked to you.',
        'Erased data can remain in a backup until that backup is deleted.',
      ],
    },
  ],
};
