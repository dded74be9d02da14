import { z } from 'zod'
import { uuidSchema } from '../primitives.ts'
import { normalizeDigits } from '../text/normalize.ts'

export const SIGN_IN_CODE_LENGTH = 6
export const SIGN_IN_CODE_LIFETIME_MIN = 10

/** Removes the directional marks that come with text copied from right-to-left mail. */
function normalizeTypedText(text: string): string {
  return normalizeDigits(text.normalize('NFKC')).replace(/\p{Cf}/gu, '')
}

export const emailSchema = z
  .string()
  .overwrite(normalizeTypedText)
  .trim()
  .toLowerCase()
  .max(254, { abort: true })
  .regex(z.regexes.html5Email, 'must be an email address')
  .regex(/\.[^.@]{2,}$/, 'must end with a top-level domain')

export const signInCodeSchema = z
  .string()
  .overwrite((code) => normalizeTypedText(code).replace(/[\s-]/g, ''))
  .regex(new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}$`), `must be ${SIGN_IN_CODE_LENGTH} digits`)

export const codeRequestSchema = z.object({ email: emailSchema })
export const verifyRequestSchema = z.object({ email: emailSchema, code: signInCodeSchema })
export const refreshRequestSchema = z.object({ refreshToken: z.string().max(256) })

const accountSchema = z.object({ id: uuidSchema, email: z.string() })
export const tokenPairSchema = z.object({ accessToken: z.string(), refreshToken: z.string() })
export const signInSchema = tokenPairSchema.extend({ account: accountSchema })

export type Account = z.infer<typeof accountSchema>
export type TokenPair = z.infer<typeof tokenPairSchema>
export type SignIn = z.infer<typeof signInSchema>
