import type { MailMessage } from '../../server/mailbox.ts'
import { Section } from '../controls/controls.tsx'
import { useText } from '../controls/text.ts'

export function MailboxSection({ messages }: { messages: MailMessage[] | null }) {
  const t = useText()
  return (
    <Section textKey="mailbox">
      {!messages?.length && <p>{t(messages ? 'mailboxEmpty' : 'mailboxExternal')}</p>}
      {messages?.map(({ id, recipient, subject, text, signInCode }) => (
        <details key={id} className="message">
          <summary>
            <bdi>{recipient}</bdi>
            <code>{signInCode}</code>
          </summary>
          <p dir="auto">{`${subject}\n\n${text}`}</p>
        </details>
      ))}
    </Section>
  )
}
