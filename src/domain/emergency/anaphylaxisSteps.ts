import type { FirstAidStep } from './firstAidSteps';

/** The Urgent Notice and the daycare sheet both print these, so the wording fits any caregiver. */
export const ANAPHYLAXIS_STEPS: FirstAidStep[] = [
  {
    title: 'Give epinephrine first, if prescribed',
    instruction:
      'Use the epinephrine (adrenaline) device at once. Antihistamines don’t treat a severe reaction.',
  },
  {
    title: 'Call for an ambulance',
    instruction: 'Call even if things seem better. The child needs to be watched in a hospital.',
  },
  {
    title: 'Keep the child lying flat',
    instruction: 'Never held upright, standing or walking.',
    position: 'lyingFlat',
    exceptions: [
      { instruction: 'Vomiting or unconscious: on one side.', position: 'lyingOnSide' },
      { instruction: 'Hard to breathe: sitting with legs out.', position: 'sittingWithLegsOut' },
    ],
  },
  {
    title: 'Repeat epinephrine after 5 minutes',
    instruction: 'If the child is no better by then, use a second device if you have one.',
  },
  {
    title: 'Be ready to give CPR',
    instruction: 'Start at once if the child is unresponsive and not breathing normally.',
  },
];
