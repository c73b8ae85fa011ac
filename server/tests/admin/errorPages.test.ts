import { describe, expect, it, vi } from 'vitest';
import { listTexts, signInEditor } from '../support/editorClient.js';
import { setUpTestServer } from '../support/testServer.js';

const server = await setUpTestServer();
const editor = await signInEditor(server);

describe('a form over 1 MiB', () => {
  it('gets a 413 page', async () => {
    const page = await editor.post('/admin/articles/new', { body: 'a'.repeat(1024 * 1024) });

    expect([page.status, listTexts(page, 'h1')]).toEqual([413, ['That’s too much text']]);
  });
});

describe('an unexpected error', () => {
  it('gets a 500 page, and only the log has its message', async () => {
    vi.spyOn(server.pool, 'query').mockRejectedValueOnce(new Error('Connection terminated'));

    const page = await editor.open('/admin');

    expect([page.status, listTexts(page, 'h1')]).toEqual([500, ['Something went wrong']]);
    expect(page.$.html()).not.toContain('Connection terminated');
    expect(server.logLines.join('')).toContain('Connection terminated');
  });
});
