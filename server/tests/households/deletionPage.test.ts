import { load, type CheerioAPI } from 'cheerio';
import { describe, expect, it, vi } from 'vitest';
import { MINUTE_MS } from '../../src/time.js';
import { generateEmail, requestCode, signIn, type Account } from '../support/accounts.js';
import { findTablesContaining } from '../support/databaseState.js';
import {
  createOwner,
  createSharedHousehold,
  joinHousehold,
  refreshAccount,
} from '../support/households.js';
import { setUpTestServer } from '../support/testServer.js';

const server = await setUpTestServer({ CODE_LIMIT_PER_EMAIL: '3' });

interface Page {
  status: number;
  headers: Headers;
  title: string;
  $: CheerioAPI;
}

async function postForm(
  path: string,
  values: Record<string, string>,
  origin = server.config.publicUrl,
): Promise<Page> {
  const response = await fetch(server.url + path, {
    method: 'POST',
    headers: { Origin: origin },
    body: new URLSearchParams(values),
  });
  const $ = load(await response.text());
  return { status: response.status, headers: response.headers, title: $('h1').text(), $ };
}

function pressButton(
  { $ }: Page,
  label: string,
  changes: Record<string, string> = {},
): Promise<Page> {
  const button = $(`button:contains("${label}")`);
  const form = button.closest('form');
  const values = Object.fromEntries(new URLSearchParams(form.serialize()));
  return postForm(String(button.attr('formaction') ?? form.attr('action')), {
    ...values,
    ...changes,
  });
}

function submitEmail(email: string): Promise<Page> {
  return postForm('/delete-account', { email });
}

async function openReview(email: string): Promise<Page> {
  const page = await submitEmail(email);
  return pressButton(page, 'Continue', { code: String(server.mailer.findLatestCode(email)) });
}

async function openConfirmation({ user }: Account, choiceLabel?: string): Promise<Page> {
  const page = await openReview(user.email);
  const choice = page.$(`label:contains("${choiceLabel}") input`).attr('value');
  return pressButton(page, 'Delete my account', choice ? { choice } : {});
}

function confirmDeletion(page: Page): Promise<Page> {
  return pressButton(page, 'Delete for good');
}

async function hasAccount({ api }: Account): Promise<boolean> {
  return (await api.get('/account')).status === 200;
}

describe('deleting an account on the web', () => {
  it('erases a sole owner and their household, and tells their phone', async () => {
    const owner = await createOwner(server);
    const confirmation = await openConfirmation(owner);

    const page = await confirmDeletion(confirmation);

    expect(confirmation.$('main').text()).toContain('with every baby, log, reaction');
    expect(page.title).toBe('Your account is deleted');
    expect((await owner.api.get('/account')).body).toMatchObject({ code: 'account_deleted' });
    expect(await findTablesContaining(server.pool, owner.user.email)).toEqual([]);
    expect(await findTablesContaining(server.pool, owner.user.householdId)).toEqual([]);
  });

  it('warns about the subscription, on a page that is neither cached nor framed', async () => {
    const { $, headers } = await openReview((await signIn(server)).user.email);

    expect($('main').text()).toContain('This doesn’t cancel a subscription');
    expect(headers.get('Cache-Control')).toBe('no-store');
    expect(headers.get('Content-Security-Policy')).toContain("frame-ancestors 'none'");
  });

  it('leaves the babies of a member with the family', async () => {
    const { owner, member } = await createSharedHousehold(server);

    await confirmDeletion(await openConfirmation(member));

    expect(await hasAccount(member)).toBe(false);
    expect(await findTablesContaining(server.pool, owner.user.householdId)).toContain('babies');
  });

  it('hands the household to the chosen caregiver', async () => {
    const { owner, member } = await createSharedHousehold(server);
    const confirmation = await openConfirmation(owner, 'Hand it over');

    await confirmDeletion(confirmation);

    expect(confirmation.$('main').text()).toContain('The family keeps its babies and logs');
    expect((await refreshAccount(member)).user).toMatchObject({
      role: 'owner',
      householdId: owner.user.householdId,
    });
  });

  it('deletes the household for everyone, and keeps the accounts of its caregivers', async () => {
    const { owner, member } = await createSharedHousehold(server);

    await confirmDeletion(await openConfirmation(owner, 'Delete it for everyone'));

    expect(await hasAccount(member)).toBe(true);
    expect(await findTablesContaining(server.pool, owner.user.householdId)).toEqual([]);
  });

  it('reports the deletion for a double click and a reload', async () => {
    const confirmation = await openConfirmation(await createOwner(server));

    const pages = await Promise.all([confirmDeletion(confirmation), confirmDeletion(confirmation)]);
    pages.push(await confirmDeletion(confirmation));

    expect(pages.map(({ title }) => title)).toEqual(Array(3).fill('Your account is deleted'));
  });
});

describe('a confirmation deletes nothing', () => {
  it('after its member has become the owner', async () => {
    const { owner, member } = await createSharedHousehold(server);
    const confirmation = await openConfirmation(member);
    await confirmDeletion(await openConfirmation(owner, 'Hand it over'));

    const page = await confirmDeletion(confirmation);

    expect(page.$('main').text()).toMatch(/Nothing was deleted.*with every baby/);
    expect(await hasAccount(member)).toBe(true);
  });

  it('after its successor has left', async () => {
    const { owner, member } = await createSharedHousehold(server);
    const confirmation = await openConfirmation(owner, 'Hand it over');
    await confirmDeletion(await openConfirmation(member));

    expect((await confirmDeletion(confirmation)).status).toBe(409);
    expect(await hasAccount(owner)).toBe(true);
  });

  it('after a caregiver has joined', async () => {
    const owner = await createOwner(server);
    const confirmation = await openConfirmation(owner);
    await joinHousehold(owner, await signIn(server));

    expect((await confirmDeletion(confirmation)).$('[type=radio]')).toHaveLength(2);
    expect(await hasAccount(owner)).toBe(true);
  });

  it('after 30 minutes', async () => {
    const account = await signIn(server);
    const confirmation = await openConfirmation(account);
    server.clock.advance(30 * MINUTE_MS);

    expect((await confirmDeletion(confirmation)).title).toBe('This page has expired');
    expect(await hasAccount(account)).toBe(true);
  });

  it('after Keep my account and Back', async () => {
    const account = await signIn(server);
    const confirmation = await openConfirmation(account);
    await pressButton(confirmation, 'Keep my account');

    expect((await confirmDeletion(confirmation)).status).toBe(403);
    expect(await hasAccount(account)).toBe(true);
  });
});

describe('verifying the address', () => {
  it('answers alike with and without an account, until the code is right', async () => {
    async function listResponses(email: string): Promise<string[]> {
      const codePage = await submitEmail(email);
      const code = server.mailer.findLatestCode(email) === '000000' ? '000001' : '000000';
      const errorPage = await pressButton(codePage, 'Continue', { code });
      return [codePage, errorPage].map(({ status, $ }) => status + $.html().replaceAll(email, ''));
    }
    const { user } = await signIn(server);

    expect(await listResponses(generateEmail())).toEqual(await listResponses(user.email));
  });

  it('creates no account for an unknown address', async () => {
    const email = generateEmail();

    expect((await openReview(email)).title).toBe('No account uses this email');
    expect(await findTablesContaining(server.pool, email)).toEqual(['sign_in_codes']);
  });

  it('accepts an address and a code as people type them', async () => {
    const { email } = (await signIn(server)).user;
    const codePage = await submitEmail(` ${email.toUpperCase()} `);
    const code = String(server.mailer.findLatestCode(email)).replace(/.../, '$& ');

    expect((await pressButton(codePage, 'Continue', { code })).$('[name=token]')).toHaveLength(1);
  });

  it('keeps deletion codes and sign-in codes apart', async () => {
    const { email } = (await signIn(server)).user;
    const codePage = await submitEmail(email);
    const deletionCode = server.mailer.findLatestCode(email);
    const signInResponse = await server.api.post('/auth/verify', { email, code: deletionCode });

    const page = await pressButton(codePage, 'Continue', {
      code: await requestCode(server, email),
    });

    expect([signInResponse.status, page.status]).toEqual([400, 422]);
  });

  it('gives a token that the API refuses', async () => {
    const { $ } = await openReview((await signIn(server)).user.email);
    const api = server.api.withHeaders({
      Authorization: `Bearer ${$('[name=token]').attr('value')}`,
    });

    expect((await api.get('/account')).status).toBe(401);
  });

  it("shares the rate limit of the app's sign-in", async () => {
    const email = generateEmail();
    for (let index = 0; index < 3; index += 1) await requestCode(server, email);

    expect(await submitEmail(email)).toMatchObject({ status: 429, title: 'Too many tries' });
  });

  it('says when the mail was not sent', async () => {
    vi.spyOn(server.mailer, 'send').mockRejectedValueOnce(new Error('SMTP is down'));

    expect(await submitEmail(generateEmail())).toMatchObject({
      status: 503,
      title: 'The email wasn’t sent',
    });
  });

  it('keeps an invalid address as text, beside its error', async () => {
    const email = '"><b>sam';

    const { status, $ } = await submitEmail(email);

    expect([status, $('#email').val(), $('b').length]).toEqual([422, email, 0]);
  });

  it('refuses a form of another origin', async () => {
    const page = await postForm(
      '/delete-account',
      { email: generateEmail() },
      'https://other.test',
    );

    expect(page.status).toBe(403);
  });

  it.each(['', '/code', '/review', '/confirm', '/cancel'])(
    'refuses NUL values at "%s"',
    async (step) => {
      const page = await postForm(`/delete-account${step}`, {
        email: '\0',
        code: '\0',
        token: '\0',
      });

      expect([403, 422]).toContain(page.status);
    },
  );
});

it.each(['/privacy', '/terms'])('is linked from %s', async (path) => {
  expect((await server.api.get(path)).body).toContain('href="/delete-account"');
});

it.each(['', '/', '/confirm'])('starts at the address for a GET of "%s"', async (step) => {
  const response = await fetch(`${server.url}/delete-account${step}`);

  expect(await response.text()).toContain('Email me a code');
  expect(response.headers.get('Content-Security-Policy')).toContain("default-src 'none'");
});
