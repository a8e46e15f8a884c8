import { createPrivateKey, type KeyObject } from 'node:crypto';
import { attempt, pickBy } from 'es-toolkit';
import type { LevelWithSilent } from 'pino';
import { z } from 'zod';
import type { AppleConfiguration, SmtpConfiguration } from './features/accounts';
import type { AppLinks } from './features/partners';

const MIN_SECRET_LENGTH = 32;
const MAX_PORT = 65_535;
const LOG_LEVELS = ['fatal', 'error', 'warn', 'info', 'debug', 'trace', 'silent'] as const;

/** The variables whose values may appear in an error message. */
const PUBLIC_VARIABLES = new Set(['PORT', 'LOG_LEVEL', 'TRUSTED_PROXIES']);

export type Environment = Record<string, string | undefined>;

export interface Configuration {
  databaseUrl: string;
  host: string;
  port: number;
  photoDirectory: string;
  sessionSecret: string;
  logLevel: LevelWithSilent;
  trustedProxies?: string[];
  apple?: AppleConfiguration;
  google?: { webClientId: string };
  smtp?: SmtpConfiguration;
  appLinks: AppLinks;
}

function parsePrivateKey(pem: string): KeyObject | null {
  const [, key] = attempt(() => createPrivateKey(pem));
  return key?.asymmetricKeyType === 'ec' ? key : null;
}

export function splitList(list: string): string[] {
  return list.split(',').map((entry) => entry.trim());
}

// Each message completes the phrase "expected ...".
const PORT_RANGE = `an integer from 1 to ${MAX_PORT}`;
export const portSchema = z.coerce.number(PORT_RANGE).int().min(1).max(MAX_PORT);
export const databaseUrlSchema = z.url({ protocol: /^postgres(ql)?$/, error: 'a postgres:// URL' });

const proxySchema = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], {
  error: 'IP addresses or CIDR ranges, separated by commas',
});

const baseSchema = z.object({
  DATABASE_URL: databaseUrlSchema,
  HOST: z.string().default('0.0.0.0'),
  PORT: portSchema.default(3000),
  PHOTO_DIRECTORY: z.string('a directory path'),
  SESSION_SECRET: z.string(`at least ${MIN_SECRET_LENGTH} characters`).min(MIN_SECRET_LENGTH),
  LOG_LEVEL: z.enum(LOG_LEVELS, `one of ${LOG_LEVELS.join(', ')}`).default('info'),
  TRUSTED_PROXIES: z.string().transform(splitList).pipe(z.array(proxySchema)).optional(),
  GOOGLE_WEB_CLIENT_ID: z.string().optional(),
  APP_STORE_URL: z.url({ protocol: /^https$/, error: 'an https:// URL' }).optional(),
});

const PRIVATE_KEY_FORMAT = 'the PEM text of a .p8 key';
export const privateKeySchema = z
  .string(PRIVATE_KEY_FORMAT)
  .transform(parsePrivateKey)
  .pipe(z.custom<KeyObject>((key) => key !== null, PRIVATE_KEY_FORMAT));

const appleSchema = z.object({
  APPLE_BUNDLE_ID: z.string("the app's bundle identifier"),
  APPLE_TEAM_ID: z.string('the Apple developer team ID'),
  APPLE_KEY_ID: z.string('the ID of the Sign in with Apple key'),
  APPLE_PRIVATE_KEY: privateKeySchema,
  APPLE_TOKEN_ENCRYPTION_KEY: z.string('64 hexadecimal digits').regex(/^[\da-f]{64}$/i),
});

const smtpSchema = z.object({
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'an smtp:// or smtps:// URL' }),
  SMTP_SENDER_ADDRESS: z.string('the From address of sign-in emails'),
});

const FINGERPRINT_FORMAT = 'SHA-256 fingerprints such as 14:6D:...:E5, separated by commas';
const androidSchema = z.object({
  ANDROID_PACKAGE_NAME: z.string("the app's package name").regex(/^\w+(\.\w+)+$/),
  ANDROID_CERTIFICATE_FINGERPRINTS: z
    .string(FINGERPRINT_FORMAT)
    .transform(splitList)
    .pipe(z.array(z.string(FINGERPRINT_FORMAT).regex(/^[\dA-F]{2}(:[\dA-F]{2}){31}$/))),
});

function describeIssue(issue: z.core.$ZodIssue, environment: Environment): string {
  const name = String(issue.path[0]);
  const value = environment[name];
  if (!value) return `Missing ${name}: expected ${issue.message}`;
  const quotedValue = PUBLIC_VARIABLES.has(name) ? ` "${value}"` : '';
  return `Invalid ${name}${quotedValue}: expected ${issue.message}`;
}

/** Treats an empty variable as unset. Throws an error that lists every problem. */
export function parseVariables<Values>(
  schema: z.ZodType<Values>,
  environment: Environment,
): Values {
  const result = schema.safeParse(pickBy(environment, Boolean));
  if (result.success) return result.data;
  const messages = result.error.issues.map((issue) => describeIssue(issue, environment));
  throw new Error(messages.join('\n'));
}

export function hasAnyVariable(schema: z.ZodObject, environment: Environment): boolean {
  return Object.keys(schema.shape).some((name) => environment[name]);
}

function readApple(environment: Environment): AppleConfiguration | undefined {
  if (!hasAnyVariable(appleSchema, environment)) return undefined;
  const variables = parseVariables(appleSchema, environment);
  return {
    bundleId: variables.APPLE_BUNDLE_ID,
    teamId: variables.APPLE_TEAM_ID,
    keyId: variables.APPLE_KEY_ID,
    privateKey: variables.APPLE_PRIVATE_KEY,
    tokenEncryptionKey: Buffer.from(variables.APPLE_TOKEN_ENCRYPTION_KEY, 'hex'),
  };
}

function readSmtp(environment: Environment): SmtpConfiguration | undefined {
  if (!hasAnyVariable(smtpSchema, environment)) return undefined;
  const variables = parseVariables(smtpSchema, environment);
  return { url: variables.SMTP_URL, senderAddress: variables.SMTP_SENDER_ADDRESS };
}

function readAndroid(environment: Environment): AppLinks['android'] {
  if (!hasAnyVariable(androidSchema, environment)) return undefined;
  const variables = parseVariables(androidSchema, environment);
  return {
    packageName: variables.ANDROID_PACKAGE_NAME,
    certificateFingerprints: variables.ANDROID_CERTIFICATE_FINGERPRINTS,
  };
}

export function readConfiguration(environment: Environment): Configuration {
  const variables = parseVariables(baseSchema, environment);
  const apple = readApple(environment);
  const smtp = readSmtp(environment);
  const webClientId = variables.GOOGLE_WEB_CLIENT_ID;
  if (!apple && !smtp && !webClientId) {
    throw new Error(
      'No sign-in provider: expected APPLE_BUNDLE_ID, GOOGLE_WEB_CLIENT_ID or SMTP_URL',
    );
  }
  return {
    databaseUrl: variables.DATABASE_URL,
    host: variables.HOST,
    port: variables.PORT,
    photoDirectory: variables.PHOTO_DIRECTORY,
    sessionSecret: variables.SESSION_SECRET,
    logLevel: variables.LOG_LEVEL,
    trustedProxies: variables.TRUSTED_PROXIES,
    apple,
    google: webClientId ? { webClientId } : undefined,
    smtp,
    appLinks: {
      appleAppId: apple && `${apple.teamId}.${apple.bundleId}`,
      appStoreUrl: variables.APP_STORE_URL,
      android: readAndroid(environment),
    },
  };
}
