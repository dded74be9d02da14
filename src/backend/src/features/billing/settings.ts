import { createPrivateKey, X509Certificate } from 'node:crypto'
import { readFileSync } from 'node:fs'
import { z } from 'zod'
import { parseSettings } from '#src/configuration.ts'
import { createAppStoreVerifier } from './appStore.ts'
import { createGooglePlayVerifier } from './googlePlay.ts'
import type { StoreVerifier, StoreVerifiers } from './StoreVerifier.ts'

function defineFileSetting<Value>(description: string, parseContent: (content: Buffer) => Value) {
  return z.string().transform((path, context) => {
    try {
      return parseContent(readFileSync(path))
    } catch {
      context.addIssue(`${path} must be a readable file that holds ${description}`)
      return z.NEVER
    }
  })
}

const serviceAccountSchema = z.object({
  client_email: z.string(),
  private_key: z.string().transform((key) => createPrivateKey(key)),
  token_uri: z.url(),
})

const storeSettingsSchema = z.object({ ALLOW_TEST_PURCHASES: z.stringbool().default(false) })

const appStoreSettingsSchema = storeSettingsSchema.extend({
  APP_STORE_BUNDLE_ID: z.string(),
  APP_STORE_APP_ID: z.coerce.number().int().positive(),
  APP_STORE_ISSUER_ID: z.string(),
  APP_STORE_KEY_ID: z.string(),
  APP_STORE_KEY_FILE: defineFileSetting('a private key', createPrivateKey),
  APP_STORE_ROOT_CERTIFICATE_FILE: defineFileSetting(
    'a certificate',
    (content) => new X509Certificate(content).raw
  ),
})

const googlePlaySettingsSchema = storeSettingsSchema.extend({
  GOOGLE_PLAY_PACKAGE_NAME: z.string(),
  GOOGLE_PLAY_KEY_FILE: defineFileSetting("a service account's JSON key", (content) =>
    serviceAccountSchema.parse(JSON.parse(content.toString()))
  ),
})

function loadAppStoreVerifier(environment: NodeJS.ProcessEnv): StoreVerifier {
  const settings = parseSettings(appStoreSettingsSchema, environment)
  return createAppStoreVerifier({
    bundleId: settings.APP_STORE_BUNDLE_ID,
    appAppleId: settings.APP_STORE_APP_ID,
    issuerId: settings.APP_STORE_ISSUER_ID,
    keyId: settings.APP_STORE_KEY_ID,
    privateKey: settings.APP_STORE_KEY_FILE,
    rootCertificate: settings.APP_STORE_ROOT_CERTIFICATE_FILE,
    allowsTestPurchases: settings.ALLOW_TEST_PURCHASES,
    apiUrls: {
      production: 'https://api.storekit.apple.com',
      sandbox: 'https://api.storekit-sandbox.apple.com',
    },
  })
}

function loadGooglePlayVerifier(environment: NodeJS.ProcessEnv): StoreVerifier {
  const settings = parseSettings(googlePlaySettingsSchema, environment)
  return createGooglePlayVerifier({
    packageName: settings.GOOGLE_PLAY_PACKAGE_NAME,
    clientEmail: settings.GOOGLE_PLAY_KEY_FILE.client_email,
    privateKey: settings.GOOGLE_PLAY_KEY_FILE.private_key,
    tokenUrl: settings.GOOGLE_PLAY_KEY_FILE.token_uri,
    allowsTestPurchases: settings.ALLOW_TEST_PURCHASES,
    apiUrl: 'https://androidpublisher.googleapis.com',
  })
}

/** A store is disabled when all its settings are unset. Setting any makes all of them required. */
export function loadStoreVerifiers(environment: NodeJS.ProcessEnv = process.env): StoreVerifiers {
  const hasSettings = (prefix: string) =>
    Object.entries(environment).some(([name, value]) => name.startsWith(prefix) && value?.trim())
  return {
    ...(hasSettings('APP_STORE_') && { app_store: loadAppStoreVerifier(environment) }),
    ...(hasSettings('GOOGLE_PLAY_') && { google_play: loadGooglePlayVerifier(environment) }),
  }
}
