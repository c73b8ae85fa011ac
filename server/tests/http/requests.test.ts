import { describe, expect, it } from 'vitest';
import { signIn } from '../support/accounts.js';
import { createOwner } from '../support/households.js';
import { buildFoodLog } from '../support/records.js';
import { pushRecords } from '../support/sync.js';
import { setUpTestServer } from '../support/testServer.js';

const server = await setUpTestServer();

describe('the size limits', () => {
  it.each([
    { method: 'POST', path: '/questions', byteCount: 256 * 1024, expectedStatus: 400 },
    { method: 'POST', path: '/questions', byteCount: 256 * 1024 + 1, expectedStatus: 413 },
    { method: 'PATCH', path: '/account', byteCount: 256 * 1024 + 1, expectedStatus: 413 },
    { method: 'PUT', path: '/foodlogs', byteCount: 4 * 1024 * 1024, expectedStatus: 400 },
    { method: 'PUT', path: '/foodlogs', byteCount: 4 * 1024 * 1024 + 1, expectedStatus: 413 },
  ])('give $method of $byteCount bytes a $expectedStatus', async (request) => {
    const { api } = await signIn(server);

    const response = await api.sendText(
      request.method,
      request.path,
      ' '.repeat(request.byteCount),
    );

    expect(response.status).toBe(request.expectedStatus);
  });

  it('apply to a chunked body', async () => {
    const request = {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: new Blob([' '.repeat(256 * 1024 + 1)]).stream(),
      duplex: 'half' as const,
    };

    const response = await fetch(`${server.url}/auth/code`, request);

    expect(await response.json()).toEqual({
      code: 'payload_too_large',
      message: 'The request body must be at most 262144 bytes',
    });
  });

  it.each([
    { method: 'POST', path: '/auth/code', objectCount: 50_000, maxCount: 10_000 },
    { method: 'PATCH', path: '/account', objectCount: 50_000, maxCount: 10_000 },
    { method: 'PUT', path: '/foodlogs', objectCount: 1_000_000, maxCount: 250_000 },
    { method: 'PUT', path: '/favorites', objectCount: 1_000_000, maxCount: 250_000 },
  ])('refuse $objectCount objects in $method $path before parsing them', async (request) => {
    const { api } = await signIn(server);
    const truncatedJson = `{"note":"\\\\","items":[${'{},'.repeat(request.objectCount)}`;

    const response = await api.sendText(request.method, request.path, truncatedJson);

    expect(response).toMatchObject({
      status: 413,
      body: { message: `The request body must have at most ${request.maxCount} values` },
    });
  });

  it('count no punctuation inside a string as a value', async () => {
    const { api } = await signIn(server);

    const response = await api.patch('/account', { unknownField: '",[{'.repeat(20_000) });

    expect(response.status).toBe(200);
  });

  it("report only an array's first invalid element", async () => {
    const owner = await createOwner(server);
    const log = { ...buildFoodLog(), symptoms: ['single_vomiting', 1, 2, 3] };

    const [result] = await pushRecords(owner, '/foodlogs', [log]);

    expect(Object.keys(result?.error?.fieldErrors ?? {})).toEqual(['symptoms.1']);
  });

  it('reject an oversized array without validating its elements', async () => {
    const owner = await createOwner(server);
    const log = { ...buildFoodLog(), symptoms: new Array<number>(100_000).fill(0) };

    const [result] = await pushRecords(owner, '/foodlogs', [log]);

    expect(result?.error?.fieldErrors).toEqual({
      symptoms: 'Too big: expected array to have <=22 items',
    });
  });
});

describe('an unknown route', () => {
  it('gets the common error shape', async () => {
    const { api } = await signIn(server);

    expect(await api.get('/meals')).toMatchObject({
      status: 404,
      body: { code: 'not_found', message: 'No route for GET /meals' },
    });
  });
});

describe('the legal pages', () => {
  it.each([
    { path: '/terms', heading: '<h1>Terms of use</h1>' },
    { path: '/privacy', heading: '<h1>Privacy</h1>' },
  ])('serve $path without a session', async ({ path, heading }) => {
    const response = await server.api.get(path);

    expect(response.body).toContain(heading);
    expect(response.headers.get('Content-Security-Policy')).toContain("default-src 'none'");
  });

  it('refer to fonts that the server has', async () => {
    const { body } = await server.api.get<string>('/terms');
    const fontPaths = body.match(/\/admin\/\S+\.woff2/g) ?? [];

    const responses = await Promise.all(fontPaths.map((path) => server.api.get(path)));

    expect(responses.map(({ status }) => status)).toEqual([200, 200, 200]);
  });
});
