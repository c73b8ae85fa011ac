import { getBabyAge } from '@/domain/babies/age';
import { buildBaby } from '@tests/support/factories';
import { setTimeZone } from '@tests/support/timeZone';

describe('getBabyAge', () => {
  it.each([
    'UTC',
    'America/Los_Angeles',
    'America/Santiago',
    'Pacific/Kiritimati',
    'Asia/Kathmandu',
  ])('counts months from the 31st by calendar date in %s', (timeZone) => {
    setTimeZone(timeZone);
    const baby = buildBaby({ birthDate: '2026-08-31' });

    expect(getBabyAge(baby, '2027-02-27').actual.months).toBe(5);
    expect(getBabyAge(baby, '2027-02-28').actual.months).toBe(6);
    expect(getBabyAge(baby, '2027-03-30').stage).toBe(1);
    expect(getBabyAge(baby, '2027-03-31').stage).toBe(2);
  });

  it('puts a baby of 6 months and 2 weeks in stage 1', () => {
    expect(getBabyAge(buildBaby({ birthDate: '2026-06-26' }), '2027-01-09')).toMatchObject({
      actual: { months: 6, weeks: 2 },
      stage: 1,
    });
  });

  it.each([
    ['2026-05-14', 1, 'not_ready'],
    ['2026-05-15', 1, 'early'],
    ['2026-07-14', 1, 'early'],
    ['2026-07-15', 1, 'ready'],
    ['2026-08-15', 2, 'ready'],
    ['2026-10-14', 2, 'ready'],
    ['2026-10-15', 3, 'ready'],
    ['2027-01-14', 3, 'ready'],
    ['2027-01-15', 4, 'ready'],
  ])('on %s puts a baby born 2026-01-15 in stage %i, phase %s', (today, stage, phase) => {
    expect(getBabyAge(buildBaby({ birthDate: '2026-01-15' }), today)).toMatchObject({
      stage,
      phase,
    });
  });

  it('keeps a child past 36 months in stage 4', () => {
    expect(getBabyAge(buildBaby({ birthDate: '2023-12-01' }), '2027-01-09')).toMatchObject({
      feedingMonths: 37,
      stage: 4,
    });
  });
});

describe('corrected age', () => {
  const pretermBaby = buildBaby({ birthDate: '2026-07-01', dueDate: '2026-08-19' });

  it('decides the stage, and is reported with the actual age', () => {
    expect(getBabyAge(pretermBaby, '2027-02-01')).toMatchObject({
      actual: { months: 7, weeks: 0 },
      corrected: { months: 5, weeks: 1 },
      feedingMonths: 5,
      stage: 1,
    });
  });

  it.each([
    ['2026-07-22', 7],
    ['2026-07-23', 6],
  ])('applies only more than 3 weeks early: due %s gives %i months', (dueDate, months) => {
    expect(getBabyAge({ ...pretermBaby, dueDate }, '2027-02-01').feedingMonths).toBe(months);
  });

  it('ends at 24 months', () => {
    expect(getBabyAge(pretermBaby, '2028-06-30').feedingMonths).toBe(22);
    expect(getBabyAge(pretermBaby, '2028-07-01')).toMatchObject({
      corrected: null,
      feedingMonths: 24,
    });
  });

  it('is zero before the due date', () => {
    expect(getBabyAge(pretermBaby, '2026-07-10').corrected).toEqual({ months: 0, weeks: 0 });
  });
});
