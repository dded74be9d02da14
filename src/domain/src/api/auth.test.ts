import { expect, test } from 'vitest'
import { emailSchema, signInCodeSchema } from './auth.ts'

test.each(['045678', '٠٤٥٦٧٨', '۰۴۵۶۷۸', ' 045 678\n', '\u200f045-678\u200e'])(
  'the code %j keeps its leading zero',
  (code) => {
    expect(signInCodeSchema.parse(code)).toBe('045678')
  }
)

test.each(['45678', '0456789', '04567a'])('the code %j is refused', (code) => {
  expect(signInCodeSchema.safeParse(code).success).toBe(false)
})

test('an email address ignores case, outer spaces, directional marks and digit style', () => {
  expect(emailSchema.parse(' \u202aHind.Ali+٢@Example.edu.SA\u202c ')).toBe(
    'hind.ali+2@example.edu.sa'
  )
})
