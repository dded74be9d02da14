import { AccountOverview } from '#src/features/auth/AccountOverview.tsx'
import { SignInFlow } from '#src/features/auth/SignInFlow.tsx'
import { useSession } from '#src/features/auth/useSession.ts'
import type { ScreenProps } from '#src/navigation/routes.ts'

export function AccountScreen({ navigation }: ScreenProps<'Account'>) {
  const { account, status } = useSession()

  /** Every screen but the tabs opens this one in order to continue after a sign-in. */
  function returnToOpener() {
    const opener = navigation.getState().routes.at(-2)
    if (navigation.isFocused() && opener && opener.name !== 'Tabs') navigation.goBack()
  }

  if (account && status !== 'expired') return <AccountOverview email={account.email} />
  return <SignInFlow initialEmail={account?.email} onSignedIn={returnToOpener} />
}
