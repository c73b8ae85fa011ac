import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  createApiScenario,
  listApiOperations,
  sendOperation,
  type ApiRequest,
} from '../support/apiOperations.js';
import { corruptRecord, corruptValue } from '../support/arbitraries.js';
import { setUpTestServer } from '../support/testServer.js';

const server = await setUpTestServer({
  INVITATION_LIMIT_PER_USER: '100000',
  QUESTION_LIMIT_PER_USER: '100000',
  RECEIPT_LIMIT_PER_USER: '100000',
});

const PROPERTY_OPTIONS = { seed: 20270109, numRuns: 200 };

function corruptRequest({
  params,
  query = { unexpected: '' },
  body,
}: ApiRequest = {}): fc.Arbitrary<ApiRequest> {
  if (body) return fc.record({ params: fc.constant(params), body: corruptValue(body) });
  if (params) return fc.record({ params: corruptRecord(params) });
  return fc.record({ query: corruptRecord(query) });
}

describe('malformed input', () => {
  it.each(listApiOperations())('causes no 5xx in %s', async (operation) => {
    const { owner, requests } = await createApiScenario(server);

    const property = fc.asyncProperty(corruptRequest(requests[operation]), async (request) => {
      expect(await sendOperation(owner.api, operation, request)).toBeLessThan(500);
    });

    await fc.assert(property, PROPERTY_OPTIONS);
  });

  it.each([
    { problem: 'empty', text: '' },
    { problem: 'truncated', text: '{"email":' },
    { problem: 'not an object', text: 'null' },
    { problem: 'deeply nested', text: `{"email":${'['.repeat(9_000)}${']'.repeat(9_000)}}` },
  ])('gets a 400 when the body is $problem', async ({ text }) => {
    const response = await server.api.sendText('POST', '/auth/code', text);

    expect(response).toMatchObject({ status: 400, body: { code: 'invalid_request' } });
  });

  it('gets a 415 when the body is not JSON', async () => {
    const api = server.api.withHeaders({ 'Content-Type': 'text/plain' });

    const response = await api.sendText('POST', '/auth/code', 'camille@example.com');

    expect(response).toMatchObject({ status: 415, body: { code: 'invalid_request' } });
  });
});
