import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { buildCutPicture } from '../../src/shared/cuts/cutPicture.js';
import { signIn } from '../support/accounts.js';
import { EditorClient, listTexts, signInEditor } from '../support/editorClient.js';
import { setUpTestServer } from '../support/testServer.js';

const server = await setUpTestServer();
const parent = await signIn(server);
const editor = await signInEditor(server);

const adminRoutes = server.app.routes
  .filter(({ method, path }) => method !== 'ALL' && path.startsWith('/admin'))
  .map(({ method, path }) => ({
    method,
    pattern: path,
    path: path.replace(':id', randomUUID()),
    form: method === 'POST' ? new URLSearchParams({ intent: 'publish' }) : undefined,
  }));
const staffRoutes = adminRoutes.filter(({ path }) => !/^\/admin\/(assets|sign-in)\b/.test(path));
const formRoutes = adminRoutes.filter(({ method }) => method === 'POST');

it('finds the routes of every section', () => {
  const sections = new Set(staffRoutes.map(({ path }) => path.split('/')[2] ?? 'overview'));

  expect([...sections].join(' ')).toBe(
    'overview questions review requests dish-pictures staff tips articles recipes foods allergens health terms sign-out',
  );
});

describe.each([
  { credential: 'no session', headers: {} },
  { credential: 'a parent’s bearer token', headers: { Authorization: `Bearer ${parent.token}` } },
  {
    credential: 'a parent’s token as cookie',
    headers: { Cookie: `staff_session=${parent.token}` },
  },
])('with $credential', ({ headers }) => {
  it.each(staffRoutes)('$method $pattern redirects to sign-in', async ({ path, form }) => {
    const response = await new EditorClient(server).send(path, form, headers);

    expect([response.status, response.headers.get('Location')]).toEqual([303, '/admin/sign-in']);
  });
});

it.each(formRoutes)('POST $pattern refuses a form from another origin', async ({ path, form }) => {
  const headers = { Origin: 'https://other.example', 'Sec-Fetch-Site': 'cross-site' };

  expect((await editor.send(path, form, headers)).status).toBe(403);
});

it('refuses a form without an origin', async () => {
  const response = await fetch(`${server.url}/admin/staff`, {
    method: 'POST',
    headers: { Cookie: editor.cookie },
    body: new URLSearchParams({ email: 'new@example.com' }),
  });

  expect(response.status).toBe(403);
});

it('reads no form from a content type that the origin check skips', async () => {
  const form = new URLSearchParams({ email: 'new@example.com' });
  const headers = { Origin: 'https://other.example', 'Content-Type': 'application/json' };

  expect((await editor.send('/admin/staff', form, headers)).status).toBe(415);
});

it('does not accept a staff token in the parents’ API', async () => {
  const token = editor.cookie.replace('staff_session=', '');
  const api = server.api.withHeaders({ Authorization: `Bearer ${token}` });

  expect((await api.get('/content/tips')).status).toBe(401);
});

it('lets no browser store a staff page', async () => {
  const { headers } = await editor.send('/admin/questions');

  expect(headers.get('Cache-Control')).toBe('no-store');
});

it('allows no inline or foreign script or style', async () => {
  const { headers } = await editor.send('/admin');

  expect(headers.get('Content-Security-Policy')).toBe(
    "default-src 'self'; base-uri 'none'; form-action 'self'; frame-ancestors 'none'; object-src 'none'",
  );
});

it.each([
  '/admin/unknown',
  '/admin/tips/unknown',
  '/admin/tips/a%00b',
  '/admin/allergens/new',
  '/admin/questions/not-a-uuid',
  '/admin/assets/illustrations/pictures/LICENSE',
  '/admin/assets/illustrations/cuts/julienne',
  '/admin/assets/styles/unknown.css',
])('shows the not-found page at %s', async (path) => {
  const page = await editor.open(path);

  expect([page.status, listTexts(page, 'h1')]).toEqual([404, ['Page not found']]);
});

it.each([
  ['%23112233', '<svg color="#112233" '],
  ['%22%3E%3Cscript%3E', '<svg color="#F8A04B" '],
])('tints a picture for color=%s', async (color, expectedStart) => {
  const response = await editor.send(`/admin/assets/illustrations/pictures/beans?color=${color}`);

  expect((await response.text()).slice(0, expectedStart.length)).toBe(expectedStart);
});

it.each([
  ['%23112233', '#112233'],
  ['%22%3E%3Cscript%3E', '#F8A04B'],
])('draws the app’s cut picture for color=%s', async (color, expectedColor) => {
  const response = await editor.send(
    `/admin/assets/illustrations/cuts/dusted_spear?color=${color}&foodId=almond&texture=finger&foodIds=lime,avocado`,
  );

  expect(await response.text()).toBe(
    buildCutPicture({
      cut: 'dusted_spear',
      color: expectedColor,
      foodId: 'almond',
      texture: 'finger',
      foodIds: ['lime', 'avocado'],
    }),
  );
});
