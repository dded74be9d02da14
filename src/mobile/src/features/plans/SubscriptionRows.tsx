import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { useEntitlement } from '#src/api/useServerState.ts'
import { useApp } from '#src/app/AppContext.ts'
import { RowGroup } from '#src/components/Card.tsx'
import { ListRow } from '#src/components/ListRow.tsx'
import { useSession } from '#src/features/auth/useSession.ts'

export function SubscriptionRows() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { feedback, plans, platform } = useApp()
  const { account } = useSession()
  const hasSubscription = useEntitlement().plan !== 'free'

  async function restorePurchases() {
    // Signing in verifies the store's receipts by itself.
    if (!account) return navigation.navigate('Account')
    const plan = await plans.restorePurchases()
    feedback.showToast(
      plan === 'free'
        ? t('plans.nothingToRestore')
        : t('plans.purchased', { plan: t(`plans.names.${plan}`) })
    )
  }

  return (
    <RowGroup footnote={account ? t('plans.note') : `${t('plans.signInNote')} ${t('plans.note')}`}>
      {hasSubscription && (
        <ListRow
          icon="credit-card"
          title={t('plans.manage')}
          onPress={() => platform.billing.openSubscriptionSettings()}
        />
      )}
      <ListRow
        icon="rotate-ccw"
        title={t('plans.restore')}
        trailing={null}
        onPress={restorePurchases}
      />
    </RowGroup>
  )
}
