import { useState } from 'react'
import { CodeStep } from './CodeStep.tsx'
import { EmailStep } from './EmailStep.tsx'

interface SignInFlowProps {
  initialEmail?: string
  onSignedIn: () => void
}

export function SignInFlow({ initialEmail = '', onSignedIn }: SignInFlowProps) {
  const [{ email, isCodeSent }, setState] = useState({ email: initialEmail, isCodeSent: false })
  return isCodeSent ? (
    <CodeStep
      email={email}
      onChangeEmail={() => setState({ email, isCodeSent: false })}
      onSignedIn={onSignedIn}
    />
  ) : (
    <EmailStep
      initialEmail={email}
      onCodeSent={(sentEmail) => setState({ email: sentEmail, isCodeSent: true })}
    />
  )
}
