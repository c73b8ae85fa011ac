import { describe, expect, it } from 'vitest';
import { findStaffMember, listStaff } from '../../src/staff/queries.js';
import {
  getFieldValue,
  listTexts,
  signInEditor,
  type EditorClient,
} from '../support/editorClient.js';
import { setUpTestServer } from '../support/testServer.js';

const server = await setUpTestServer();

async function getRemovalPath({ email }: EditorClient): Promise<string> {
  const member = await findStaffMember(server.pool, email);
  return `/admin/staff/${member?.id}/remove`;
}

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

  it('rejects a duplicate', async () => {
    const editor = await signInEditor(server);

    const page = await editor.post('/admin/staff', { email: editor.email });

    expect(listTexts(page, '.field-error')).toEqual(['This person is already an editor.']);
  });

  it('ends the sessions of a removed member', async () => {
    const [editor, otherEditor] = [await signInEditor(server), await signInEditor(server)];

    await editor.post(await getRemovalPath(otherEditor));

    expect((await otherEditor.open('/admin')).path).toBe('/admin/sign-in');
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
