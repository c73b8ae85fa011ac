import { EMPTY_BABY_DRAFT, validateBabyDraft } from '@/domain/babies/babyDraft';
import { buildBaby, TODAY } from '@tests/support/factories';

describe('validateBabyDraft', () => {
  it('names each missing field', () => {
    expect(validateBabyDraft(EMPTY_BABY_DRAFT, TODAY)).toEqual({
      name: 'Enter your baby’s name.',
      birthDate: 'Choose a birth date.',
    });
  });

  it.each([
    { name: 'x'.repeat(30) },
    { birthDate: TODAY },
    { birthDate: '2024-01-09' },
    { dueDate: '2026-08-25' },
  ])('accepts %j', (overrides) => {
    expect(validateBabyDraft(buildBaby(overrides), TODAY)).toStrictEqual({});
  });

  it.each([
    { name: '   ' },
    { name: 'x'.repeat(31) },
    { birthDate: '2027-01-10' },
    { birthDate: '2024-01-08' },
    { birthDate: '2026-02-30' },
    { dueDate: '2027-05-25' },
    { dueDate: '2025-05-25' },
  ])('rejects %j', (overrides) => {
    const errors = validateBabyDraft(buildBaby(overrides), TODAY);

    expect(Object.keys(errors)).toEqual(Object.keys(overrides));
  });

  it('keeps a child past 36 months editable', () => {
    const baby = buildBaby({ birthDate: '2023-12-01' });

    expect(validateBabyDraft({ ...baby, name: 'Zoé' }, TODAY, baby)).toEqual({});
  });

  it('applies the 36-month limit to a changed birth date', () => {
    const baby = buildBaby({ birthDate: '2023-12-01' });

    expect(validateBabyDraft({ ...baby, birthDate: '2023-12-02' }, TODAY, baby)).toEqual({
      birthDate: 'Birth date must be within the last 36 months.',
    });
  });
});
