import {
  getCallUrl,
  normalizeContactDraft,
  validateContactDraft,
} from '@/domain/contacts/contactDraft';

it.each([
  [' (212) 555-0142 ', 'tel:2125550142'],
  ['\u202A+1\u00A0212\u2011555\u20110142\u202C', 'tel:+12125550142'],
  ['+44 (0)20 7946 0018', 'tel:+442079460018'],
  ['01.99.00.12.34', 'tel:0199001234'],
])('accepts %j and calls %s', (phoneNumber, expected) => {
  const draft = { name: 'Mom', phoneNumber };

  expect(validateContactDraft(draft)).toEqual({});
  expect(getCallUrl(normalizeContactDraft(draft).phoneNumber)).toBe(expected);
});

it.each([
  ['', 'Enter the phone number'],
  ['555-0142 x12', 'Use only digits'],
  ['*21*5550142#', 'Use only digits'],
  ['5'.repeat(31), 'up to 30 characters'],
])('refuses the number %j', (phoneNumber, expected) => {
  expect(validateContactDraft({ name: 'Mom', phoneNumber }).phoneNumber).toContain(expected);
});
