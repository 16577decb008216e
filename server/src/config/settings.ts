import { resolve } from 'node:path'
import { z } from 'zod'

const commaList = z
  .string({ error: 'is required' })
  .transform((text) => text.split(/[\s,]+/).filter(Boolean))
const path = z.string().transform((text) => resolve(text))
const address = (protocol: RegExp, example: string): z.ZodURL =>
  z.url({ protocol, error: `must be an address such as ${example}` })
const webAddress = address(/^https?$/, 'https://shop.example.com')

const Environment = z.object({
  PUBLIC_ORIGIN: webAddress.transform((url) => new URL(url).origin),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number('must be a port number').int().min(0).max(65_535).default(3000),
  TRUST_PROXY: commaList.default(['loopback']),
  DATA_DIR: path.prefault('saoek-data'),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must be an address such as postgres://user@host/saoek')
    .optional(),
  WEB_DIR: path.optional(),
  GOOGLE_CLIENT_IDS: commaList,
  OPENID_ISSUER: webAddress.default('https://accounts.google.com'),
  OPENID_AUTHORIZATION_URL: webAddress.default('https://accounts.google.com/o/oauth2/v2/auth'),
  OPENID_KEYS_URL: webAddress.default('https://www.googleapis.com/oauth2/v3/certs'),
  IOS_APP_ID: z.string().optional(),
  ANDROID_PACKAGE: z.string().optional(),
  ANDROID_CERT_FINGERPRINTS: commaList.default([]),
  PAYMENT_ADAPTER: path.optional(),
  PAYMENT_TIMEOUT_SECONDS: z.coerce.number('must be a number').positive().max(120).default(20),
  VAT_RATE: z
    .string()
    .regex(/^\d{1,2}(\.\d{1,2})?$/, 'must be a percentage such as 7')
    .default('7'),
  SELLER_NAME: z.string().default('Saoek'),
  SELLER_ADDRESS: z.string().optional(),
  SELLER_TAX_ID: z
    .string()
    .regex(/^\d{13}$/, 'must be 13 digits')
    .optional(),
  SMTP_URL: address(/^smtps?$/, 'smtps://user:password@mail.example.com').optional(),
  MAIL_FROM: z.string().optional(),
  SENTRY_DSN: webAddress.optional(),
  RATE_LIMITS: z.enum(['on', 'off'], 'must be on or off').default('on'),
  LOG_LEVEL: z
    .enum(
      ['debug', 'info', 'warn', 'error', 'silent'],
      'must be debug, info, warn, error or silent',
    )
    .default('info'),
})
const StorageEnvironment = Environment.pick({ DATA_DIR: true, DATABASE_URL: true })

export type Settings = z.infer<typeof Environment>
export type StorageSettings = z.infer<typeof StorageEnvironment>
export type Variables = Record<string, string | undefined>

/** A fault that whoever runs the server can mend, so it is printed without a stack. */
export class SetupError extends Error {}

function read<Shape>(schema: z.ZodType<Shape>, variables: Variables): Shape {
  const given = Object.entries(variables).filter(([, value]) => value?.trim())
  const result = schema.safeParse(Object.fromEntries(given))
  if (result.success) return result.data
  const faults = result.error.issues.map((issue) => `  ${issue.path.join('.')} ${issue.message}`)
  throw new SetupError(['These settings are missing or wrong:', ...faults].join('\n'))
}

export function readSettings(variables: Variables): Settings {
  return read(Environment, variables)
}

/** For commands that touch only the data, such as backup. */
export function readStorageSettings(variables: Variables): StorageSettings {
  return read(StorageEnvironment, variables)
}
