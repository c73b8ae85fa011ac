import { getPreference, setPreference } from '@/services/preferenceService';
import { createTestSession } from '@tests/support/testSession';

describe('getPreference', () => {
  it('returns the default until a value is set', async () => {
    const session = await createTestSession();

    expect(await getPreference(session, 'tipTime')).toEqual({ hour: 9, minute: 0 });
    await setPreference(session, 'tipTime', { hour: 18, minute: 30 });
    expect(await getPreference(session, 'tipTime')).toEqual({ hour: 18, minute: 30 });
  });
});
