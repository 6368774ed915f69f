import { z } from 'zod';

const LOOPBACK_HOSTNAME = /^(localhost|127(\.\d+){3}|\[::1\])$/;

const originSchema = z
  .url({ protocol: /^https?$/, error: 'must be an http or https URL', abort: true })
  .transform((value) => new URL(value))
  .refine((url) => url.href === `${url.origin}/`, 'must be an origin, with no path or query')
  .transform((url) => url.origin);

function createListSchema(itemSchema: z.ZodType<string, string>) {
  return z
    .string()
    .transform((value) => value.split(/[\s,]+/).filter(Boolean))
    .pipe(z.array(itemSchema))
    .default([]);
}

function createIntegerSchema(min: number, max: number) {
  return z.coerce.number(`must be an integer from ${min} to ${max}`).int().min(min).max(max);
}

/** Tokens are sent upstream, so plain HTTP is accepted on loopback only. */
function isSecureUpstream(template: string): boolean {
  const url = URL.parse(template.replace('{host}', 'example.com'));
  if (!url) return false;
  return url.protocol === 'http:'
    ? LOOPBACK_HOSTNAME.test(url.hostname)
    : url.protocol === 'https:';
}

const rateLimitSchema = createIntegerSchema(1, 1_000_000_000);

const environmentSchema = z.object({
  DATABASE_URL: z
    .string('is required, such as postgresql://vitrine@localhost/vitrine')
    .regex(/^postgres(ql)?:\/\//, 'must start with postgresql://'),
  HOST: z.string().default('127.0.0.1'),
  PORT: createIntegerSchema(0, 65_535).default(3000),
  PUBLIC_URL: originSchema.optional(),
  UPSTREAM_URL: z
    .string()
    .includes('{host}', 'must contain {host}')
    .refine(isSecureUpstream, 'must be an https URL, or an http URL on loopback')
    .transform((template) => template.replace(/\/$/, ''))
    .default('https://{host}'),
  TRUSTED_PROXIES: createListSchema(
    z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], 'must list IP addresses or CIDR ranges'),
  ),
  CORS_ORIGINS: createListSchema(originSchema),
  LOG_LEVEL: z
    .string()
    .toLowerCase()
    .pipe(z.enum(['fatal', 'error', 'warn', 'info', 'debug', 'trace', 'silent']))
    .default('info'),
  RATE_LIMIT_PER_ADDRESS: rateLimitSchema.default(60_000),
  RATE_LIMIT_PER_PLAYER: rateLimitSchema.default(600),
  APP_LINK_PREFIX: z
    .string()
    .regex(
      /^[a-z][a-z\d+.-]*:\/\/(\S*\/)?$/i,
      'must be a URL prefix ending in /, such as vitrine://',
    )
    .default('vitrine://'),
  IOS_APP_ID: z
    .string()
    .regex(/^[A-Z\d]{10}\.[\w.-]+$/, 'must be <team id>.<bundle id>')
    .optional(),
  ANDROID_PACKAGE: z
    .string()
    .regex(/^\w+(\.\w+)+$/, 'must be an Android application id')
    .default('app.vitrine.mobile'),
  ANDROID_CERT_FINGERPRINTS: createListSchema(
    z
      .string()
      .toUpperCase()
      .regex(/^[\dA-F]{2}(:[\dA-F]{2}){31}$/, 'must list colon-separated SHA-256 fingerprints'),
  ),
});

export type Settings = ReturnType<typeof parseSettings>;

/** Throws one error that names every invalid variable. A blank variable counts as unset. */
export function parseSettings(environment: Record<string, string | undefined>) {
  const result = environmentSchema.safeParse(
    Object.fromEntries(
      Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined]),
    ),
  );
  if (!result.success) {
    const lines = result.error.issues.map(
      ({ path, message }) => `  ${String(path[0])}: ${message}`,
    );
    throw new Error(['Invalid settings:', ...lines].join('\n'));
  }

  const variables = result.data;
  return {
    databaseUrl: variables.DATABASE_URL,
    host: variables.HOST,
    port: variables.PORT,
    publicUrl: variables.PUBLIC_URL ?? `http://127.0.0.1:${variables.PORT}`,
    upstreamUrl: variables.UPSTREAM_URL,
    trustedProxies: variables.TRUSTED_PROXIES,
    corsOrigins: variables.CORS_ORIGINS,
    logLevel: variables.LOG_LEVEL,
    rateLimitPerAddress: variables.RATE_LIMIT_PER_ADDRESS,
    rateLimitPerPlayer: variables.RATE_LIMIT_PER_PLAYER,
    appLinkPrefix: variables.APP_LINK_PREFIX,
    iosAppId: variables.IOS_APP_ID,
    androidPackage: variables.ANDROID_PACKAGE,
    androidCertFingerprints: variables.ANDROID_CERT_FINGERPRINTS,
  };
}
