import { DELETION_PATH } from './accountDeletion/forms.js';
import type { LegalDocument } from './LegalPage.js';

export const terms: LegalDocument = {
  title: 'Terms of use',
  summary:
    'Spoonlet offers general guidance and keeps your feeding records. It is not medical care. In an emergency, call your local emergency number.',
  sections: [
    {
      heading: 'Guidance, not a diagnosis',
      paragraphs: [
        'Spoonlet doesn’t diagnose or treat allergies or any other condition. Talk to your baby’s doctor about reactions, growth and anything that worries you, and follow their advice over ours.',
        'Our starter library was written by an AI model from public health guidance. An item says “Reviewed by” only after our staff have marked it as reviewed. Until then it says that its review is pending.',
        'Allergen tags describe typical ingredients. Plans, suggestions and warnings rely on what your family has recorded, and the label check reads only the text you give it and can miss an ingredient. Always read the label of what you serve, and stay with your baby while they eat.',
      ],
    },
    {
      heading: 'Questions',
      paragraphs: [
        'Questions that you send are not for emergencies, and we can’t promise when they will be answered. An answer is general advice from someone who hasn’t examined your baby.',
      ],
    },
    {
      heading: 'Your account and family',
      paragraphs: [
        'You sign in with a code sent to your email address, so anyone who can read your email can open your account.',
        'Caregivers you invite can see and edit your babies’ records. Only the family’s owner can merge babies, delete one that someone else added, remove a known allergy or manage caregivers. If you join a family, your babies and their records move into it, and stay there if you leave.',
      ],
    },
    {
      heading: 'Subscriptions',
      paragraphs: [
        'The food tracker, allergen timeline, emergency information, meal plans, shopping list, sharing, imports and reports are free. A subscription unlocks premium tips, articles and recipes for everyone in your family.',
        'Where subscriptions are offered, your app store bills them monthly or yearly, and they renew until you cancel. You can cancel at any time in the store’s subscription settings, which Profile opens. Refunds follow the store’s rules.',
        'When a subscription ends, only premium content locks. Your history and exports stay.',
      ],
    },
    {
      heading: 'Leaving',
      paragraphs: [
        'You can export your logs in the app, and delete your account there or on this site, at any time. Deleting your account doesn’t cancel a store subscription, so cancel that first.',
      ],
      link: { label: 'Delete your account', path: DELETION_PATH },
    },
  ],
};
