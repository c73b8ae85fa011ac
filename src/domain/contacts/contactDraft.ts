import { MAX_CONTACT_NAME_LENGTH, MAX_PHONE_NUMBER_LENGTH } from '@shared/contactLimits';
import type { Contact } from '@/lib/types';
import { countCharacters, sanitizeText } from '@/utils/text';
import { collectFieldErrors, type FieldErrors } from '@/utils/validation';

const MIN_DIGIT_COUNT = 3;

export type ContactDraft = Pick<Contact, 'name' | 'phoneNumber'>;

/** A number that is copied from a phone's contacts has direction marks and typographic dashes. */
export function normalizeContactDraft({ name, phoneNumber }: ContactDraft): ContactDraft {
  const plainNumber = phoneNumber
    .normalize('NFKC')
    .replace(/[\u200E\u200F\u202A-\u202E\u2066-\u2069]/g, '')
    .replace(/[\u2010-\u2015]/g, '-');
  return { name: sanitizeText(name), phoneNumber: sanitizeText(plainNumber) };
}

export function validateContactDraft(draft: ContactDraft): FieldErrors<ContactDraft> {
  const { name, phoneNumber } = normalizeContactDraft(draft);
  return collectFieldErrors<ContactDraft>({
    name: validateName(name),
    phoneNumber: validatePhoneNumber(phoneNumber),
  });
}

/** The "(0)" of "+44 (0)20 …" is dialed only without the country code. */
export function getCallUrl(phoneNumber: string): string {
  const withoutTrunkPrefix = phoneNumber.replace(/^(\+\d+ *)\(0\)/, '$1');
  return `tel:${withoutTrunkPrefix.replace(/[^\d+]/g, '')}`;
}

function validateName(name: string): string | undefined {
  if (name === '') return 'Enter whose number this is.';
  if (countCharacters(name) > MAX_CONTACT_NAME_LENGTH) {
    return `Name can have up to ${MAX_CONTACT_NAME_LENGTH} characters.`;
  }
  return undefined;
}

function validatePhoneNumber(phoneNumber: string): string | undefined {
  if (phoneNumber.length > MAX_PHONE_NUMBER_LENGTH) {
    return `Phone number can have up to ${MAX_PHONE_NUMBER_LENGTH} characters.`;
  }
  if (!/^\(?\+?[\d ()./-]*$/.test(phoneNumber)) {
    return 'Use only digits, spaces and + ( ) -. An extension can go in the name.';
  }
  if (phoneNumber.replace(/\D/g, '').length < MIN_DIGIT_COUNT) return 'Enter the phone number.';
  return undefined;
}
