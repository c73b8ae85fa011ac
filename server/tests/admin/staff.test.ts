import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { describe, expect, it, vi } from 'vitest';
import { addStaffMember, findStaffMember, listStaff } from '../../src/staff/queries.js';
import { DAY_MS } from '../../src/time.js';
import { generateEmail, requestCode } from '../support/accounts.js';
import { EditorClient, getFieldValue, listTexts, signInEditor } from '../support/editorClient.js';
import { setUpTestServer } from '../support/testServer.js';

const server = await setUpTestServer({
  PUBLIC_URL: 'https://spoonlet.example',
  CODE_LIMIT_PER_EMAIL: '2',
});

async function getRemovalPath({ email }: EditorClient): Promise<string> {
  const member = await findStaffMember(server.pool, email);
  return `/admin/staff/${member?.id}/remove`;
}

describe('staff sign-in', () => {
  it('sets a cookie that only the editor site receives, over TLS, hidden from scripts', async () => {
    const editor = await signInEditor(server);

    const { headers } = await editor.send('/admin');

    expect(headers.get('Set-Cookie')).toContain('Path=/admin; HttpOnly; Secure; SameSite=Lax');
  });

  it('asks a stranger for a code without mailing one', async () => {
    const stranger = new EditorClient(server);

    const page = await stranger.post('/admin/sign-in', { email: stranger.email });

    expect(listTexts(page, 'h1')).toEqual(['Check your email']);
    expect(server.mailer.listMails(stranger.email)).toEqual([]);
  });

  it('refuses the code that the same address received as a parent', async () => {
    const editor = new EditorClient(server);
    await addStaffMember(server.pool, editor.email, server.clock.now());
    const code = await requestCode(server, editor.email);

    const page = await editor.post('/admin/sign-in/code', { email: editor.email, code });

    expect([page.status, editor.cookie]).toEqual([422, '']);
  });

  it('refuses a code a second time', async () => {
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

  it('says so when the mail cannot be sent', async () => {
    const editor = await signInEditor(server);
    vi.spyOn(server.mailer, 'send').mockRejectedValue(new Error('Connection refused'));

    const page = await editor.post('/admin/sign-in', { email: editor.email });

    expect([page.status, listTexts(page, 'h1')]).toEqual([503, ['The email wasn’t sent']]);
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

describe('the staff page', () => {
  it('adds a member under the normalized address', async () => {
    const editor = await signInEditor(server);

    const page = await editor.post('/admin/staff', { email: ' Camille@Example.com ' });

    expect(listTexts(page, '.item strong')).toContain('camille@example.com');
  });

  it('returns an invalid address as typed', async () => {
    const editor = await signInEditor(server);

    const page = await editor.post('/admin/staff', { email: 'camille@' });

    expect(getFieldValue(page, 'email')).toBe('camille@');
    expect(listTexts(page, '.field-error')).toEqual([
      'Enter an email address, such as name@example.com.',
    ]);
  });

  it('refuses a duplicate', async () => {
    const editor = await signInEditor(server);

    const page = await editor.post('/admin/staff', { email: editor.email });

    expect(listTexts(page, '.field-error')).toEqual(['This person is already an editor.']);
  });

  it('ends the sessions of a removed member', async () => {
    const [editor, colleague] = [await signInEditor(server), await signInEditor(server)];

    await editor.post(await getRemovalPath(colleague));

    expect((await colleague.open('/admin')).path).toBe('/admin/sign-in');
  });

  it('does not let members remove themselves', async () => {
    const editor = await signInEditor(server);

    await editor.post(await getRemovalPath(editor));

    expect((await editor.open('/admin')).path).toBe('/admin');
  });

  it('keeps one of two members who remove each other at once', async () => {
    const [first, second] = [await signInEditor(server), await signInEditor(server)];
    const [firstPath, secondPath] = [await getRemovalPath(first), await getRemovalPath(second)];

    await Promise.all([first.post(secondPath), second.post(firstPath)]);

    const staff = await listStaff(server.pool);
    expect(staff.filter(({ email }) => [first.email, second.email].includes(email))).toHaveLength(
      1,
    );
  });
});

describe('staff:add', () => {
  function runAddStaff(argument: string): Promise<unknown> {
    const env = { ...process.env, DATABASE_URL: server.config.databaseUrl };
    const nodeArguments = ['--import', 'tsx', 'src/commands/addStaff.ts', argument];
    return promisify(execFile)(process.execPath, nodeArguments, { env });
  }

  it('adds a member', async () => {
    const email = generateEmail();

    await runAddStaff(email.toUpperCase());

    expect(await findStaffMember(server.pool, email)).toMatchObject({ email });
  });

  it('fails on an invalid address, and names it', async () => {
    await expect(runAddStaff('camille')).rejects.toThrow('received "camille"');
  });
});
