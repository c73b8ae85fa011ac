/** High enough for a test suite that sends all of its requests from one address. */
const DEV_RATE_LIMIT = '100000';

/** The settings of the dev entry and of tests, where the environment gives no other value. */
export const DEV_SETTINGS = {
  DATABASE_URL: 'postgres://postgres:postgres@localhost:5432/spoonlet_dev',
  PUBLIC_URL: `http://localhost:${process.env.PORT ?? 4000}`,
  LOG_LEVEL: 'warn',
  CODE_LIMIT_PER_EMAIL: DEV_RATE_LIMIT,
  CODE_LIMIT_PER_CLIENT: DEV_RATE_LIMIT,
  VERIFY_LIMIT_PER_CLIENT: DEV_RATE_LIMIT,
};
