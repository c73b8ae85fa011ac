import { describe, expect, it, vi } from 'vitest';
import { STAFF_SESSION_LIFETIME_MS } from '../../src/staff/sessions.js';
import { getFieldValue, listTexts, signInEditor } from '../support/editorClient.js';
import { setUpTestServer } from '../support/testServer.js';

const server = await setUpTestServer();
const editor = await signInEditor(server);

describe('a form over 1 MiB', () => {
  it('gets a 413 page', async () => {
    const page = await editor.post('/admin/articles/new', { body: 'a'.repeat(1024 * 1024) });

    expect([page.status, listTexts(page, 'h1')]).toEqual([413, ['That’s too much text']]);
  });
});

describe('a form with over 5,000 values', () => {
  it('gets a 413 page', async () => {
    const values = Object.fromEntries(Array.from({ length: 5001 }, (_, index) => [index, '']));

    const page = await editor.post('/admin/articles/new', values);

    expect(page.status).toBe(413);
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

describe('a save that cannot be handled', () => {
  const tip = { body: 'Offer “water”\nin a <b>cup</b>.', stage: '2' };

  it('keeps its text through an unexpected error', async () => {
    const form = await editor.open('/admin/tips/new');
    vi.spyOn(server.pool, 'query').mockRejectedValueOnce(new Error('Connection terminated'));

    const errorPage = await editor.pressButton(form, 'Publish', tip);
    const page = await editor.pressButton(errorPage, 'Save again');

    expect([errorPage.status, listTexts(errorPage, 'textarea')]).toEqual([500, [tip.body]]);
    expect(getFieldValue(page, 'body')).toBe(tip.body);
    expect(listTexts(page, '.status-card .badge')).toEqual(['Published']);
  });

  it('keeps its text until the editor has signed in again', async () => {
    const author = await signInEditor(server);
    const form = await author.open('/admin/tips/new');
    server.clock.advance(STAFF_SESSION_LIFETIME_MS + 1);

    const firstPage = await author.pressButton(form, 'Save draft', tip);
    const secondPage = await author.pressButton(firstPage, 'Save again');
    const page = await (await signInEditor(server)).pressButton(secondPage, 'Save again');

    expect([secondPage.status, listTexts(secondPage, 'h1')]).toEqual([401, ['Sign in to save']]);
    expect(getFieldValue(page, 'body')).toBe(tip.body);
    expect(listTexts(page, '.status-card .badge')).toEqual(['Draft']);
  });
});
