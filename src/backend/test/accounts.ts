import { randomUUID } from 'node:crypto'
import { signInSchema, type SignIn } from '@tadween/domain/api/auth.ts'
import type { MailMessage } from '#src/features/auth/mail.ts'
import type { ApiClient } from './ApiClient.ts'

const latestMessages = new Map<string, MailMessage>()

/** The test server's default `sendMail`. */
export async function collectMail(message: MailMessage): Promise<void> {
  latestMessages.set(message.to, message)
}

export function readSignInCode(email: string): string {
  const code = latestMessages.get(email)?.text.match(/\d{6}/)?.[0]
  if (!code) throw new Error(`No sign-in code was sent to ${email}`)
  return code
}

export function createEmailAddress(): string {
  return `${randomUUID()}@example.com`
}

/** Signs `client` in with a code from `collectMail`. It does not adopt the guest's data. */
export async function signIn(client: ApiClient, email = createEmailAddress()): Promise<SignIn> {
  client.accessToken = undefined
  await client.requestJson('POST', '/auth/code', { json: { email } })
  const json = { email, code: readSignInCode(email) }
  const result = signInSchema.parse(await client.requestJson('POST', '/auth/verify', { json }))
  client.accessToken = result.accessToken
  return result
}
