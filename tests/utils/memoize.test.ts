import { memoizeByIdentity } from '@/utils/memoize';

describe('memoizeByIdentity', () => {
  const items = [1];
  const appendItem = memoizeByIdentity((list: number[], item: number | null) => [...list, item]);

  it('returns the same output for identical arguments, also after other calls', () => {
    const output = appendItem(items, 2);

    expect(appendItem(items, null)).toEqual([1, null]);
    expect(appendItem(items, 2)).toBe(output);
  });

  it('computes again for an equal object', () => {
    expect(appendItem([1], 2)).not.toBe(appendItem(items, 2));
  });

  it('computes again after a failure', () => {
    const compute = jest.fn((list: number[]) => list.length);
    const countItems = memoizeByIdentity(compute);
    compute.mockImplementationOnce(() => {
      throw new Error('Interrupted');
    });

    expect(() => countItems(items)).toThrow('Interrupted');
    expect(countItems(items)).toBe(1);
  });
});
