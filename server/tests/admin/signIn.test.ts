import { describe, expect, it, vi } from 'vitest';
import { addStaffMember } from '../../src/staff/queries.js';
import { DAY_MS } from '../../src/time.js';
import { generateEmail, requestCode } from '../support/accounts.js';
import { EditorClient, listTexts, signInEditor } from '../support/editorClient.js';
import { setUpTestServer } from '../support/testServer.js';

const server = await setUpTestServer({
  PUBLIC_URL: 'https://spoonlet.example',
  CODE_LIMIT_PER_EMAIL: '2',
});

describe('staff sign-in', () => {
  it('sets a cookie that only the editor site receives, over TLS, hidden from scripts', async () => {
    const editor = await signInEditor(server);

    const { headers } = await editor.send('/admin');

    expect(headers.get('Set-Cookie')).toContain('Path=/admin; HttpOnly; Secure; SameSite=Lax');
  });

  it('tells an address that it is not on the staff only after its code', async () => {
    const client = new EditorClient(server);
    const { email } = client;
    const codePage = await client.post('/admin/sign-in', { email });
    const code = String(server.mailer.findLatestCode(email));

    const page = await client.post('/admin/sign-in/code', { email, code });

    expect(listTexts(codePage, 'h1')).toEqual(['Check your email']);
    expect(listTexts(page, '.field-error')).toEqual([
      'This address isn’t on the staff. Ask an editor to add it, or use another email.',
    ]);
    expect(client.cookie).toBe('');
  });

  it('rejects the code that the same address received as a parent', async () => {
    const editor = new EditorClient(server);
    await addStaffMember(server.pool, editor.email, server.clock.now());
    const code = await requestCode(server, editor.email);

    const page = await editor.post('/admin/sign-in/code', { email: editor.email, code });

    expect([page.status, editor.cookie]).toEqual([422, '']);
  });

  it('rejects a code a second time', async () => {
    const { email } = await signInEditor(server);
    const code = String(server.mailer.findLatestCode(email));

    const page = await new EditorClient(server).post('/admin/sign-in/code', { email, code });

    expect(page.status).toBe(422);
  });

  it('explains the rate limit', async () => {
    const editor = await signInEditor(server);
    await editor.post('/admin/sign-in', { email: editor.email });

    const page = await editor.post('/admin/sign-in', { email: editor.email });

    expect([page.status, listTexts(page, 'h1')]).toEqual([429, ['Too many tries']]);
  });

  it('reports a mail failure in the same way for staff and other addresses', async () => {
    const editor = await signInEditor(server);
    vi.spyOn(server.mailer, 'send').mockRejectedValue(new Error('Connection refused'));

    for (const email of [editor.email, generateEmail()]) {
      const page = await editor.post('/admin/sign-in', { email });

      expect([page.status, listTexts(page, 'h1')]).toEqual([503, ['The email wasn’t sent']]);
    }
  });
});

describe('a staff session', () => {
  it('ends on the server at sign-out', async () => {
    const editor = await signInEditor(server);
    const { cookie } = editor;

    await editor.post('/admin/sign-out');

    expect((await editor.send('/admin', undefined, { Cookie: cookie })).status).toBe(303);
  });

  it('expires after 14 unused days', async () => {
    const editor = await signInEditor(server);

    server.clock.advance(14 * DAY_MS);

    expect((await editor.open('/admin')).path).toBe('/admin/sign-in');
  });

  it('is extended by use', async () => {
    const editor = await signInEditor(server);
    server.clock.advance(10 * DAY_MS);
    await editor.open('/admin');

    server.clock.advance(10 * DAY_MS);

    expect((await editor.open('/admin')).path).toBe('/admin');
  });
});
