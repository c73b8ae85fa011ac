import { Hono, type Context } from 'hono';
import { csrf } from 'hono/csrf';
import { deleteAccount } from '../../account/deleteAccount.js';
import { wasAccountDeleted } from '../../account/deletedAccounts.js';
import { findUserByEmail } from '../../account/queries.js';
import type { User } from '../../user.js';
import { codeRequestSchema, verificationRequestSchema } from '../../auth/schemas.js';
import {
  consumeSignInCode,
  enforceCodeRequestLimits,
  sendSignInCode,
} from '../../auth/signInCodes.js';
import type { Queryable } from '../../db/pool.js';
import type { AppDependencies } from '../../dependencies.js';
import { listOtherMembers } from '../../households/members.js';
import { limitBodySize } from '../../http/bodySize.js';
import { getClientAddress } from '../../http/clientAddress.js';
import { ApiError } from '../../http/errors.js';
import { enforceRateLimit } from '../../http/rateLimits.js';
import { CodePage } from './CodePage.js';
import { ConfirmationPage } from './ConfirmationPage.js';
import { EmailPage } from './EmailPage.js';
import { createErrorPageHandler } from './errorPages.js';
import {
  DELETION_PATH,
  parseDeletionRequest,
  readDeletionForm,
  type DeletionForm,
  type VerifiedAccount,
} from './forms.js';
import { OutcomePage } from './OutcomePage.js';
import { ReviewPage } from './ReviewPage.js';
import { createDeletionToken, findUserByDeletionToken, revokeDeletionToken } from './tokens.js';

const MAX_FORM_BYTES = 4096;
const EMAIL_ERROR = 'Enter an email address, like name@example.com.';
const CODE_ERROR = 'That code is wrong or has expired. Check it, or send a new one.';

type AccountHandler = (
  c: Context,
  account: VerifiedAccount,
  form: DeletionForm,
) => Response | Promise<Response>;

async function loadAccount(client: Queryable, user: User, token: string): Promise<VerifiedAccount> {
  const successors = user.role === 'owner' ? await listOtherMembers(client, user) : [];
  return { token, user, successors };
}

const repeatReview: AccountHandler = (c, account) =>
  c.html(<ReviewPage account={account} hasHouseholdChanged />, 409);

/** Deletes an account without the app. Mount it at DELETION_PATH. */
export function createAccountDeletionRoutes(dependencies: AppDependencies): Hono {
  const { pool, clock, config, logger } = dependencies;
  const router = new Hono();

  /** Calls `handler` with the current account of the form's token, or says why it has none. */
  function withAccount(handler: AccountHandler): (c: Context) => Promise<Response> {
    return async (c) => {
      const form = await readDeletionForm(c.req);
      const { token = '' } = form;
      const user = await findUserByDeletionToken(pool, token, clock.now());
      if (user) return handler(c, await loadAccount(pool, user, token), form);
      if (await wasAccountDeleted(pool, token, 0)) return c.html(<OutcomePage outcome="deleted" />);
      return c.html(<OutcomePage outcome="expired" />, 403);
    };
  }

  router.onError(createErrorPageHandler(logger));
  router.use(csrf({ origin: new URL(config.publicUrl).origin }), limitBodySize(MAX_FORM_BYTES));
  router.use((c, next) => {
    c.header('Cache-Control', 'no-store');
    return next();
  });

  router.get('/', (c) => c.html(<EmailPage />));
  router.get('*', (c) => c.redirect(DELETION_PATH));

  router.post('/', async (c) => {
    const form = await readDeletionForm(c.req);
    const email = codeRequestSchema.safeParse(form).data?.email;
    if (!email) return c.html(<EmailPage email={form.email} error={EMAIL_ERROR} />, 422);

    // The counters are those of the app's sign-in, so this page adds no guesses at an account.
    const clientAddress = getClientAddress(c, config);
    await enforceCodeRequestLimits(dependencies, { email, purpose: 'parent', clientAddress });
    // Every address gets a code, so that neither latency nor a mail failure reveals an account.
    await sendSignInCode(dependencies, email, 'deletion');
    return c.html(<CodePage email={email} />);
  });

  router.post('/code', async (c) => {
    await enforceRateLimit(dependencies, 'verificationsPerClient', getClientAddress(c, config));
    const form = await readDeletionForm(c.req);
    const { data: attempt } = verificationRequestSchema.safeParse(form);
    const isValid =
      attempt && (await consumeSignInCode(pool, { ...attempt, purpose: 'deletion' }, clock.now()));
    if (!isValid) return c.html(<CodePage email={form.email} error={CODE_ERROR} />, 422);

    const user = await findUserByEmail(pool, attempt.email);
    if (!user) return c.html(<OutcomePage outcome="noAccount" />);
    const token = await createDeletionToken(pool, user.id, clock.now());
    return c.html(<ReviewPage account={await loadAccount(pool, user, token)} />);
  });

  router.post(
    '/review',
    withAccount((c, account, form) => {
      if (!parseDeletionRequest(account, form)) return repeatReview(c, account, form);
      return c.html(<ConfirmationPage account={account} choice={form.choice} />);
    }),
  );

  router.post(
    '/confirm',
    withAccount(async (c, account, form) => {
      const request = parseDeletionRequest(account, form);
      if (!request) return repeatReview(c, account, form);
      try {
        await deleteAccount(pool, account.user, request);
      } catch (error) {
        // Another request changed the household, or deleted the account, before this one's lock.
        if (error instanceof ApiError && error.status < 500) return withAccount(repeatReview)(c);
        throw error;
      }
      return c.html(<OutcomePage outcome="deleted" />);
    }),
  );

  router.post(
    '/cancel',
    withAccount(async (c, { token }) => {
      await revokeDeletionToken(pool, token);
      return c.html(<OutcomePage outcome="kept" />);
    }),
  );

  return router;
}
