import { z } from 'zod'

const required = z.string({ error: 'is required' }).min(1, 'is required')
const limit = z.coerce.number('must be a whole number, in digits only').int().positive()
const proxy = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.literal('loopback')])

function splitList(text: string): string[] {
  return text
    .split(',')
    .map((entry) => entry.trim())
    .filter(Boolean)
}

const configSchema = z.object({
  DATABASE_URL: required.pipe(z.url({ protocol: /^postgres(ql)?$/, error: 'must be a postgres:// address' })),
  JWT_SECRET: required.min(32, 'must have at least 32 characters'),
  BLOB_DIR: required,
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65535).default(3000),
  CORS_ORIGINS: z.string().transform(splitList).default([]),
  /** The addresses or ranges of the proxies whose X-Forwarded-For is believed. */
  TRUST_PROXY: z
    .string()
    .transform(splitList)
    .refine((list) => list.every((entry) => proxy.safeParse(entry).success), 'must list addresses, ranges or loopback')
    .default(['loopback']),
  LOG_LEVEL: z.enum(['silent', 'fatal', 'error', 'warn', 'info', 'debug', 'trace']).default('info'),
  MAX_BYTES_PER_OWNER: limit.default(20 * 1024 ** 3),
  MAX_NEW_ACCOUNTS_PER_DAY: limit.default(200),
  MAX_REQUESTS_PER_MINUTE: limit.default(6000),
})

export type Config = z.infer<typeof configSchema>

/** A setting that is empty counts as not set. The error names each wrong setting, and never its value. */
export function readConfig(env: Record<string, string | undefined>): Config {
  const parsed = configSchema.safeParse(Object.fromEntries(Object.entries(env).filter(([, value]) => value)))
  if (parsed.success) return parsed.data
  throw new Error(parsed.error.issues.map(({ path, message }) => `${path.join('.')}: ${message}`).join('; '))
}
