import { formatReviewStatus } from '@/utils/formatText';

describe('formatReviewStatus', () => {
  it.each([
    [null, 'Dietitian review pending'],
    ['2027-01-04T12:00:00.000Z', 'Reviewed by a dietitian'],
  ])('formats reviewedAt %j as %j', (reviewedAt, expected) => {
    expect(formatReviewStatus({ reviewerRole: 'dietitian', reviewedAt })).toBe(expected);
  });
});
