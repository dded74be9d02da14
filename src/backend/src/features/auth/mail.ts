import { SIGN_IN_CODE_LIFETIME_MIN } from '@tadween/domain/api/auth.ts'
import { createTransport } from 'nodemailer'
import { z } from 'zod'

/** Shorter than the app's request timeout, so that the user learns the cause. */
const SMTP_TIMEOUT_MS = 10_000

export const mailSettingsSchema = z.object({
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// URL' }),
  MAIL_FROM: z.string().includes('@', 'must contain an email address'),
})

export interface MailMessage {
  to: string
  subject: string
  text: string
  html: string
}

export type MailSender = (message: MailMessage) => Promise<void>

export function createSmtpSender(smtpUrl: string, senderAddress: string): MailSender {
  const transport = createTransport({
    url: smtpUrl,
    dnsTimeout: SMTP_TIMEOUT_MS,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  })
  return async (message) => void (await transport.sendMail({ ...message, from: senderAddress }))
}

/** The subject omits the code, because subjects appear on lock screens and in mail servers' logs. */
export function createCodeMessage(email: string, code: string): MailMessage {
  const headings = ['رمز الدخول إلى تدوين', 'Your Tadween sign-in code']
  const notes = [
    `الرمز صالح لمدة ${SIGN_IN_CODE_LIFETIME_MIN} دقائق ولمرة واحدة. إن لم تطلبه فتجاهل هذه الرسالة.`,
    `The code works once, for ${SIGN_IN_CODE_LIFETIME_MIN} minutes. If you did not ask for it, ignore this message.`,
  ]
  const renderPair = ([arabic, english]: string[], style: string) =>
    `<p dir="rtl" lang="ar" style="${style}">${arabic}</p><p dir="ltr" lang="en" style="${style}">${english}</p>`
  return {
    to: email,
    subject: headings.join(' | '),
    text: [headings.join('\n'), code, ...notes].join('\n\n'),
    html: `<div style="max-width:440px;margin:auto;padding:24px;text-align:center;font-family:Tahoma,Arial,sans-serif">
${renderPair(headings, 'margin:4px;font-size:18px')}
<p dir="ltr" style="margin:24px 0;padding:16px;border-radius:14px;background:#DFF1EB;color:#0B6B57;font-size:34px;font-weight:bold;letter-spacing:8px">${code}</p>
${renderPair(notes, 'margin:8px;font-size:14px;color:#52615C')}
</div>`,
  }
}
