import { once } from 'node:events'
import type { AddressInfo } from 'node:net'
import { buffer } from 'node:stream/consumers'
import PostalMime from 'postal-mime'
import { SMTPServer } from 'smtp-server'

export interface MailMessage {
  id: number
  recipient: string
  subject: string
  text: string
  signInCode: string | null
}

interface Mailbox {
  smtpUrl: string
  /** Newest first. */
  messages: MailMessage[]
  close(): Promise<void>
}

/** An SMTP server on a free loopback port. It keeps each message in memory and relays none. */
export async function startMailbox(): Promise<Mailbox> {
  const messages: MailMessage[] = []

  async function storeMessage(stream: NodeJS.ReadableStream) {
    const { to, subject = '', text = '' } = await PostalMime.parse(await buffer(stream))
    const recipient = to?.[0]?.address ?? ''
    const signInCode = /\b\d{6}\b/.exec(text)?.[0] ?? null
    messages.unshift({ id: messages.length, recipient, subject, text, signInCode })
  }

  const smtpServer = new SMTPServer({
    authOptional: true,
    disableReverseLookup: true,
    disabledCommands: ['STARTTLS'],
    closeTimeout: 1,
    onData: (stream, _session, callback) =>
      void storeMessage(stream).then(() => callback(), callback),
  })
  // A client that drops its connection raises an error event.
  smtpServer.on('error', () => {})
  const listener = smtpServer.listen(0, '127.0.0.1')
  await once(listener, 'listening')

  return {
    smtpUrl: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    messages,
    close: () => new Promise((resolve) => smtpServer.close(() => resolve())),
  }
}
