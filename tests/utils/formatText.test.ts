import { formatReviewStatus, formatTruncatedList } from '@/utils/formatText';

describe('formatReviewStatus', () => {
  it.each([
    [null, 'Dietitian review pending'],
    ['2027-01-04T12:00:00.000Z', 'Reviewed by a dietitian'],
  ])('formats reviewedAt %j as %j', (reviewedAt, expected) => {
    expect(formatReviewStatus({ reviewerRole: 'dietitian', reviewedAt })).toBe(expected);
  });
});

describe('formatTruncatedList', () => {
  it.each([
    [['pear', 'peas', 'oats'], 'pear, peas and oats'],
    [['pear', 'peas', 'oats', 'egg'], 'pear, peas and 2 more'],
  ])('formats %j in 3 entries as %j', (names, expected) => {
    expect(formatTruncatedList(names, 3)).toBe(expected);
  });
});
