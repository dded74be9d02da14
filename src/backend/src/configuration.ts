import proxyAddress from 'proxy-addr'
import { z } from 'zod'
import { analyzerSettingsSchema } from '#src/ai/analysis/settings.ts'
import { speechSettingsSchema } from '#src/ai/speech/settings.ts'
import { ConfigurationError } from '#src/ConfigurationError.ts'
import { DEFAULT_USAGE_LIMITS } from '#src/dependencies.ts'
import { mailSettingsSchema } from '#src/features/auth/mail.ts'
import { DEFAULT_WORKER_OPTIONS } from '#src/worker/context.ts'

function isProxyList(addresses: string[]): boolean {
  try {
    proxyAddress.compile(addresses)
    return true
  } catch {
    return false
  }
}

const positiveIntegerSchema = z.coerce.number().int().positive()

export const sharedSettingsSchema = z.object({
  ROLE: z.enum(['all', 'api', 'worker']).default('all'),
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
  DATABASE_POOL_SIZE: positiveIntegerSchema.min(2).optional(),
  MEDIA_DIRECTORY: z.string(),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  ...analyzerSettingsSchema.shape,
})

export const apiSettingsSchema = z.object({
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(8787),
  TRUSTED_PROXIES: z
    .string()
    .transform((list) => list.split(/[\s,]+/).filter(Boolean))
    .refine(isProxyList, 'must be IP addresses or CIDR ranges, separated by commas')
    .default([]),
  GUEST_STORAGE_BYTES: positiveIntegerSchema.default(DEFAULT_USAGE_LIMITS.guestStorageBytes),
  ACCOUNT_STORAGE_BYTES: positiveIntegerSchema.default(DEFAULT_USAGE_LIMITS.accountStorageBytes),
  NEW_DEVICES_PER_ADDRESS: positiveIntegerSchema.default(DEFAULT_USAGE_LIMITS.newDevicesPerAddress),
  ...mailSettingsSchema.shape,
})

export const workerSettingsSchema = z.object({
  ANALYSIS_CONCURRENCY: positiveIntegerSchema.default(DEFAULT_WORKER_OPTIONS.analysisConcurrency),
  ...speechSettingsSchema.shape,
})

/** Values are trimmed, and an empty variable counts as unset. */
export function parseSettings<Schema extends z.ZodType>(
  schema: Schema,
  environment: NodeJS.ProcessEnv = process.env
): z.output<Schema> {
  const values = Object.fromEntries(
    Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined])
  )
  const result = schema.safeParse(values)
  if (result.success) return result.data
  const descriptions = result.error.issues.map(({ path, code, message }) => {
    const name = String(path[0])
    return values[name] || code === 'custom' ? `${name}: ${message}` : `${name} is required`
  })
  throw new ConfigurationError(descriptions.join('\n'))
}
