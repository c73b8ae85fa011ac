import { describe, expect, it } from 'vitest';
import { sendSignInCode } from '../../src/auth/signInCodes.js';
import { MINUTE_MS } from '../../src/time.js';
import { generateEmail, requestCode, signIn } from '../support/accounts.js';
import { setUpTestServer } from '../support/testServer.js';

const server = await setUpTestServer();

function getWrongCode(code: string): string {
  return code === '000000' ? '000001' : '000000';
}

async function verifyCode(email: string, code: string | undefined): Promise<number> {
  const response = await server.api.post('/auth/verify', { email, code });
  return response.status;
}

function verifyConcurrently(email: string, code: string, requestCount: number): Promise<number[]> {
  return Promise.all(Array.from({ length: requestCount }, () => verifyCode(email, code)));
}

describe('POST /auth/code', () => {
  it('responds in the same way to a known and an unknown address', async () => {
    const { user } = await signIn(server);

    const known = await server.api.post('/auth/code', { email: user.email });
    const unknown = await server.api.post('/auth/code', { email: generateEmail() });

    expect(known).toMatchObject({ status: 204, body: '' });
    expect(unknown).toMatchObject({ status: 204, body: '' });
  });

  it('names the field and the value of an invalid address', async () => {
    const response = await server.api.post('/auth/code', { email: 'camille' });

    expect(response.status).toBe(400);
    expect(response.body).toEqual({
      code: 'invalid_request',
      message: 'email is "camille" (Invalid email address)',
      fieldErrors: { email: 'Invalid email address' },
    });
  });

  it('stores only a hash of the code', async () => {
    const email = generateEmail();
    const code = await requestCode(server, email);

    const { rows } = await server.pool.query('SELECT * FROM sign_in_codes WHERE email = $1', [
      email,
    ]);

    expect(JSON.stringify(rows)).toMatch(/"code_hash":"[0-9a-f]{64}"/);
    expect(JSON.stringify(rows)).not.toContain(`"${code}"`);
  });
});

describe('POST /auth/verify', () => {
  it('creates the owner of a new household on the first sign-in', async () => {
    const { user } = await signIn(server, 'first@example.com');

    expect(user).toMatchObject({
      email: 'first@example.com',
      displayName: null,
      role: 'owner',
      tipNotifications: false,
      createdAt: server.clock.now().toISOString(),
    });
  });

  it('finds the same account whatever the case and spacing of the address', async () => {
    const { user } = await signIn(server, 'camille@example.com');
    await server.api.post('/auth/code', { email: ' Camille@Example.com ' });
    const code = server.mailer.findLatestCode('camille@example.com');

    const response = await server.api.post('/auth/verify', { email: 'CAMILLE@example.com', code });

    expect(response.body).toMatchObject({ user });
  });

  it.each([' ', '-'])('accepts a code typed in two groups with "%s"', async (separator) => {
    const email = generateEmail();
    const code = await requestCode(server, email);

    expect(await verifyCode(email, code.slice(0, 3) + separator + code.slice(3))).toBe(200);
  });

  it('forbids caching of the token', async () => {
    const email = generateEmail();
    const code = await requestCode(server, email);

    const { headers } = await server.api.post('/auth/verify', { email, code });

    expect(headers.get('Cache-Control')).toBe('no-store');
  });

  it('rejects a wrong code', async () => {
    const email = generateEmail();
    const code = getWrongCode(await requestCode(server, email));

    const response = await server.api.post('/auth/verify', { email, code });

    expect(response).toMatchObject({ status: 400, body: { code: 'invalid_code' } });
  });

  it.each([
    { elapsedMs: 10 * MINUTE_MS - 1, expectedStatus: 200 },
    { elapsedMs: 10 * MINUTE_MS, expectedStatus: 400 },
  ])('responds $expectedStatus after $elapsedMs ms', async ({ elapsedMs, expectedStatus }) => {
    const email = generateEmail();
    const code = await requestCode(server, email);

    server.clock.advance(elapsedMs);

    expect(await verifyCode(email, code)).toBe(expectedStatus);
  });

  it.each([
    { wrongCount: 4, expectedStatus: 200 },
    { wrongCount: 5, expectedStatus: 400 },
  ])(
    'responds $expectedStatus after $wrongCount wrong codes',
    async ({ wrongCount, expectedStatus }) => {
      const email = generateEmail();
      const code = await requestCode(server, email);

      await verifyConcurrently(email, getWrongCode(code), wrongCount);

      expect(await verifyCode(email, code)).toBe(expectedStatus);
    },
  );

  it('accepts a new code after the attempts of the previous one are used up', async () => {
    const email = generateEmail();
    await verifyConcurrently(email, getWrongCode(await requestCode(server, email)), 5);

    expect(await verifyCode(email, await requestCode(server, email))).toBe(200);
  });

  it('accepts a code once among 50 concurrent requests', async () => {
    const email = generateEmail();

    const statuses = await verifyConcurrently(email, await requestCode(server, email), 50);

    expect(statuses.filter((status) => status !== 400)).toEqual([200]);
  });

  it("rejects another address's code", async () => {
    const code = await requestCode(server, generateEmail());

    expect(await verifyCode(generateEmail(), code)).toBe(400);
  });

  it('rejects a staff code', async () => {
    const email = generateEmail();
    await sendSignInCode(server, email, 'staff');
    const code = server.mailer.findLatestCode(email);

    const response = await server.api.post('/auth/verify', { email, code });

    expect(response.body).toMatchObject({ code: 'invalid_code' });
  });
});
