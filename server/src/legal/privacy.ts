import { INVITATION_LIFETIME_DAYS } from '../shared/accountRules.js';
import { DELETION_PATH } from './accountDeletion/forms.js';
import type { LegalDocument } from './LegalPage.js';

export const privacy: LegalDocument = {
  title: 'Privacy',
  summary:
    'We keep what you enter so that it reaches your other phones and the caregivers you invite. Spoonlet has no ads, analytics or trackers.',
  sections: [
    {
      heading: 'What our server stores',
      paragraphs: [
        'About you: your email address, the name you choose to show, your daily tip setting, your favorite recipes, your questions, the addresses you invite, and when you joined or left a family.',
        'About your babies: name, birth date, due date, feeding preferences, diet, eczema and allergies, with the meals, reactions, treatments, notes, allergen steps, doctor’s visits and tried or avoided foods you record. Each log includes its time, your phone’s time zone offset and who entered it.',
        'About your family: its own foods, dishes and products, its meal plans and their settings, such as daycare days, its shopping list, and the names and phone numbers you type in for caregivers to call.',
        'Photos you add to a reaction, with the time you added them. Your phone makes each one smaller and removes its location and camera details before it is saved.',
        'Meals you import, with the file’s format and the time of the import. The file itself is read on your phone and isn’t uploaded.',
        'About a subscription: the store’s latest receipt, its transaction number and the date it ends. We check the receipt with the store to confirm a purchase or renewal, and never receive your payment details.',
      ],
    },
    {
      heading: 'What your phone stores',
      paragraphs: [
        'The app keeps a copy of your family’s records and photos so that it works offline. That copy is left out of your phone’s backups, and is removed when you sign out or delete the app. If you are signed out without asking for it, the copy stays, out of view, until you sign in with the same email.',
        'Searches and label checks run on your phone. Reports, exports and shared lists are made there too, and go only where you send them. The latest exported file stays in the app until you make another or sign out.',
        'The daily tip is scheduled on your phone. It can name your baby and an allergen, and may show on your lock screen.',
        'Spoonlet asks for the camera only when you take a photo of a reaction, and receives only the photos and files you choose. It doesn’t ask for your location, microphone or address book.',
      ],
    },
    {
      heading: 'Who can see it',
      paragraphs: [
        'Everyone in your family sees its babies, records, photos, plans, shopping list and phone numbers, each other’s names and email addresses, and when the family’s subscription ends. They don’t see your favorites or questions.',
        'When you ask a question, the app sends your baby’s age and corrected age, feeding style, diet, eczema and allergies with it, and the foods that are paused, avoided or waiting for a doctor’s advice, with the reason. Our editors see these beside its text. They don’t see your logs or photos. Nor do they see your name, your baby’s name or your email address, unless you write them in the question or in the name of one of those foods.',
        'The people who run our server can access its database and backups. Codes and invitations pass through our email provider.',
      ],
    },
    {
      heading: 'Joining and leaving a family',
      paragraphs: [
        'Someone you invite sees your name and email address. Before they join, they can also see your caregivers’ names, and the name of any baby of yours who could be the same child as theirs, with whether the birth dates match.',
        'When you join a family, your babies, their records, photos and plans, and your foods, phone numbers and shopping list move into it. A food of yours that differs from one of theirs with the same name gets your name added, as in “Dal (Sam)”, until someone renames it.',
        'If you leave or are removed, everything you added or brought stays with the family. Your phone erases its copy the next time it connects. If that is within 14 days, it first sends the family what you had recorded before you left.',
      ],
    },
    {
      heading: 'How long we keep it',
      paragraphs: [
        'Records stay until you delete them. Deleting a baby erases their details, logs, photos, tried foods, allergen steps, meal plans and doctor’s visits from our database. Your questions stay, without the baby’s details that were sent with them.',
        'A single deleted log, visit or planned meal is hidden, and stays stored until that baby is deleted. So do the meals of an import that you undo. A removed food, phone number or shopping item stays stored until the family is deleted.',
        'Removing a photo or its reaction erases the photo from our database as soon as your phone syncs, and from your family’s other phones when they do. So that you can undo a deleted reaction, a phone keeps its photos hidden for 10 minutes, and erases them at its next sync.',
        `An emailed code works once, for 10 minutes, and an invitation for ${INVITATION_LIFETIME_DAYS} days. You are signed out after about 90 days without using the app. We store codes and sessions only in hashed form, and erase all three about an hour after they expire.`,
        'To limit abuse, we count requests under a hash of your account, email address or network address, for up to about a day. Our application logs contain no names, email addresses or notes.',
        'Erased data can remain in our server’s backups for up to 30 days.',
      ],
    },
    {
      heading: 'Deleting your account',
      paragraphs: [
        'You can delete your account in the app, under Profile, or on this site. It is erased from our database right away, with your favorites, questions and receipts. This doesn’t cancel a store subscription.',
        'Your family’s records are erased too, unless the family continues with another caregiver. In that case what you added or brought stays with it, no longer linked to you.',
        'So that your phones know to erase their copy, we keep the date of the deletion and hashes of the account’s random number and sessions, with no name or email address.',
      ],
      link: { label: 'Delete your account', path: DELETION_PATH },
    },
  ],
};
