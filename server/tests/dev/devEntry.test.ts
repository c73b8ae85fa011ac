import { describe, expect, it, onTestFinished } from 'vitest';
import { createTemporaryDatabase, dropDatabase } from '../../dev/databases.js';
import { connectToEntry, spawnEntry } from '../support/serverProcess.js';

describe('the dev entry', () => {
  it('creates its database, and signs the demo account in with a printed code', async () => {
    const databaseUrl = await createTemporaryDatabase();
    await dropDatabase(databaseUrl);
    onTestFinished(() => dropDatabase(databaseUrl));
    const entry = spawnEntry('dev/main.ts', { DATABASE_URL: databaseUrl, PORT: '0' });
    const api = await connectToEntry(entry, /dev server: http:\/\/localhost:(\d+)\n/);
    const email = 'demo@spoonlet.test';

    await api.post('/auth/code', { email });
    const { body: mailed } = await api.get<{ code: string }>(`/dev/codes/${email}`);
    const { body: session } = await api.post<{ token: string }>('/auth/verify', {
      email,
      ...mailed,
    });
    const babies = await api
      .withHeaders({ Authorization: `Bearer ${session.token}` })
      .get('/babies');

    expect(babies.body).toMatchObject({ items: [{ name: 'Léa' }] });
    expect(babies.headers.get('Access-Control-Allow-Origin')).toBe('*');
    expect(entry.getOutput()).toContain(`Mail to ${email}: ${mailed.code}`);
  });
});
