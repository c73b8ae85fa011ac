import { setDisplayName } from '@/services/accountService';
import { createTestSession } from '@tests/support/testSession';

describe('setDisplayName', () => {
  it.each([
    [' Grandma ', 'Grandma'],
    ['  ', null],
  ])('stores %p as %p without a connection', async (input, expected) => {
    const session = await createTestSession({ user: { displayName: 'Sam' } });

    await setDisplayName(session, input);

    expect(session.user.displayName).toBe(expected);
  });

  it('rejects 61 characters', async () => {
    await expect(setDisplayName(await createTestSession(), 'x'.repeat(61))).rejects.toMatchObject({
      fieldErrors: { displayName: 'Your name can have up to 60 characters.' },
    });
  });
});
