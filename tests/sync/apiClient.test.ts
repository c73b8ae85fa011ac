import { once } from 'node:events';
import { createServer, type RequestListener, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import {
  API_MARKER_HEADER,
  createApiClient,
  isOfflineError,
  isPermanentError,
} from '@/lib/apiClient';

const SERVER_HEADERS = { [API_MARKER_HEADER]: '1' };

let server: Server;

async function createClient(handleRequest: RequestListener, onUnauthorized?: () => void) {
  server = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  return createApiClient({ baseURL: `http://127.0.0.1:${port}` }, { token: 'abc', onUnauthorized });
}

function respondWith(status: number, body: string): RequestListener {
  return (_request, response) => response.writeHead(status, SERVER_HEADERS).end(body);
}

afterEach(() => once(server.close(), 'close'));

describe('createApiClient', () => {
  it('sends the bearer token and the query', async () => {
    const client = await createClient(({ headers, url }, response) => {
      response.writeHead(200, SERVER_HEADERS).end(JSON.stringify([headers.authorization, url]));
    });

    expect(await client.get('/content/tips', { query: { since: '0' } })).toEqual([
      'Bearer abc',
      '/content/tips?since=0',
    ]);
  });

  it('encodes a path parameter', async () => {
    const client = await createClient(({ url }, response) =>
      response.writeHead(200, SERVER_HEADERS).end(JSON.stringify({ url })),
    );

    const body = await client.get('/health/{conditionCode}', { path: { conditionCode: 'a/b?' } });

    expect(body).toEqual({ url: '/health/a%2Fb%3F' });
  });

  it('rejects with the fields of the server’s error', async () => {
    const body = {
      code: 'invalid_request',
      message: 'Invalid',
      fieldErrors: { email: 'Required' },
    };
    const client = await createClient(respondWith(400, JSON.stringify(body)));

    await expect(client.post('/auth/code', { body: { email: '' } })).rejects.toMatchObject({
      status: 400,
      ...body,
    });
  });

  it.each([200, 502])('rejects an HTML page with status %d as unexpected', async (status) => {
    const client = await createClient(respondWith(status, '<html></html>'));

    await expect(client.get('/account')).rejects.toMatchObject({
      status,
      code: 'unexpected_response',
    });
  });

  it('reports a dropped connection as offline', async () => {
    const client = await createClient((request) => request.destroy());

    expect(await client.get('/account').catch(isOfflineError)).toBe(true);
  });

  it('calls onUnauthorized for a 401', async () => {
    const onUnauthorized = jest.fn();
    const client = await createClient(respondWith(401, '{}'), onUnauthorized);

    await expect(client.get('/account')).rejects.toMatchObject({ status: 401 });
    expect(onUnauthorized).toHaveBeenCalledTimes(1);
  });

  it.each([
    [400, true],
    [401, false],
    [408, false],
    [413, true],
    [429, false],
    [500, false],
  ])('classifies status %d as isPermanentError = %s', async (status, expected) => {
    const client = await createClient(respondWith(status, '{}'));

    expect(await client.get('/account').catch(isPermanentError)).toBe(expected);
  });
});
