import { z } from 'zod';
import { OperatorError } from './operatorError.js';
import { SECOND_MS } from './time.js';

type Environment = Record<string, string | undefined>;

/** With 10 connections each, this many fit PostgreSQL's default max_connections of 100. */
const MAX_WORKER_COUNT = 8;

const limitSchema = z.coerce.number().int().positive();

const databaseSettingsSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'expected a postgres:// URL'),
});

const smtpConfigSchema = z
  .object({ SMTP_URL: z.url({ protocol: /^smtps?$/ }), MAIL_FROM: z.string().includes('@') })
  .transform((settings) => ({ smtpUrl: settings.SMTP_URL, mailFrom: settings.MAIL_FROM }));

const configSchema = databaseSettingsSchema
  .extend({
    PUBLIC_URL: z.url({ protocol: /^https?$/ }),
    HOST: z.string().min(1).optional(),
    PORT: z.coerce.number().int().min(0).max(65_535).default(4000),
    WORKER_COUNT: z.coerce.number().int().min(1).max(MAX_WORKER_COUNT).default(1),
    DATABASE_TIMEOUT_SECONDS: z.coerce.number().int().min(1).max(3600).default(10),
    LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
    TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
    CODE_LIMIT_PER_EMAIL: limitSchema.default(10),
    CODE_LIMIT_PER_CLIENT: limitSchema.default(60),
    VERIFY_LIMIT_PER_CLIENT: limitSchema.default(120),
    INVITATION_LIMIT_PER_USER: limitSchema.default(10),
    QUESTION_LIMIT_PER_USER: limitSchema.default(20),
    RECEIPT_LIMIT_PER_USER: limitSchema.default(60),
  })
  .transform((settings) => ({
    databaseUrl: settings.DATABASE_URL,
    publicUrl: settings.PUBLIC_URL,
    host: settings.HOST,
    port: settings.PORT,
    workerCount: settings.WORKER_COUNT,
    databaseTimeoutMs: settings.DATABASE_TIMEOUT_SECONDS * SECOND_MS,
    logLevel: settings.LOG_LEVEL,
    trustedProxyCount: settings.TRUSTED_PROXY_COUNT,
    rateLimits: {
      codesPerEmail: settings.CODE_LIMIT_PER_EMAIL,
      codesPerClient: settings.CODE_LIMIT_PER_CLIENT,
      verificationsPerClient: settings.VERIFY_LIMIT_PER_CLIENT,
      invitationsPerUser: settings.INVITATION_LIMIT_PER_USER,
      questionsPerUser: settings.QUESTION_LIMIT_PER_USER,
      receiptsPerUser: settings.RECEIPT_LIMIT_PER_USER,
    },
  }));

export type Config = z.infer<typeof configSchema>;
export type SmtpConfig = z.infer<typeof smtpConfigSchema>;

/** The error names each invalid setting but not its value, which may contain a password. */
function parseSettings<Settings>(schema: z.ZodType<Settings>, environment: Environment): Settings {
  const result = schema.safeParse(environment, {
    error: (issue) => (issue.input === undefined ? 'required but not set' : undefined),
  });
  if (result.success) return result.data;

  const problems = result.error.issues.map((issue) => `${issue.path.join('.')}: ${issue.message}`);
  throw new OperatorError(`Invalid settings. ${problems.join('; ')}`);
}

export function parseConfig(environment: Environment): Config {
  return parseSettings(configSchema, environment);
}

export function parseProductionConfig(environment: Environment): Config & SmtpConfig {
  return parseSettings(configSchema.and(smtpConfigSchema), environment);
}

export function parseDatabaseUrl(environment: Environment): string {
  return parseSettings(databaseSettingsSchema, environment).DATABASE_URL;
}
