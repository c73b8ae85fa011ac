import { describe, expect, it } from 'vitest';
import { MINUTE_MS } from '../../src/time.js';
import { signIn } from '../support/accounts.js';
import { createSharedHousehold } from '../support/households.js';
import { setUpTestServer } from '../support/testServer.js';

const server = await setUpTestServer();

describe('a favorite', () => {
  it('keeps its first time when it is added again', async () => {
    const { api } = await signIn(server);
    const createdAt = server.clock.now().toISOString();
    await api.put('/favorites', { recipeId: 'pear-puree' });
    server.clock.advance(MINUTE_MS);

    await api.put('/favorites', { recipeId: 'pear-puree' });

    const { body } = await api.get('/favorites');
    expect(body).toEqual({ items: [{ recipeId: 'pear-puree', createdAt }] });
  });

  it('can be removed twice, without affecting others', async () => {
    const { api } = await signIn(server);
    await api.put('/favorites', { recipeId: 'pear-puree' });
    await api.put('/favorites', { recipeId: 'omelet' });

    await api.delete('/favorites?recipeId=pear-puree');
    const retry = await api.delete('/favorites?recipeId=pear-puree');

    expect(retry.status).toBe(204);
    expect(await api.get('/favorites')).toMatchObject({
      body: { items: [{ recipeId: 'omelet' }] },
    });
  });

  it('is not shared with the household', async () => {
    const { owner, member } = await createSharedHousehold(server);

    await owner.api.put('/favorites', { recipeId: 'pear-puree' });

    expect(await member.api.get('/favorites')).toMatchObject({ body: { items: [] } });
  });
});
