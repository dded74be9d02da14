import { useNavigation } from '@react-navigation/native'
import type { PaidPlan } from '@tadween/domain/api/entitlement.ts'
import { isolateText } from '@tadween/domain/text/direction.ts'
import { useEffect, useRef } from 'react'
import { useTranslation } from 'react-i18next'
import { useApp } from '#src/app/AppContext.ts'
import { useIsOnline } from '#src/app/deviceState.ts'
import { AppText } from '#src/components/AppText.tsx'
import { Button } from '#src/components/Button.tsx'
import { useAsyncAction } from '#src/components/useAsyncAction.ts'

interface SubscribeButtonProps {
  plan: PaidPlan
  displayPrice?: string
  onPurchased: () => void
}

export function SubscribeButton({ plan, displayPrice, onPurchased }: SubscribeButtonProps) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { entitlement, feedback, plans, session } = useApp()
  const isOnline = useIsOnline()
  const isAwaitingSignInRef = useRef(false)
  const checkSignedIn = () => ['adopting', 'signedIn'].includes(session.store.getState().status)

  const { runAction: purchasePlan, isPending } = useAsyncAction(async () => {
    if (!checkSignedIn()) {
      isAwaitingSignInRef.current = true
      return navigation.navigate('Account')
    }
    if ((await plans.purchasePlan(plan)) !== 'verified') return
    // The stores apply a change to a smaller plan at the next renewal.
    const isActive = entitlement.store.getState().value?.plan === plan
    feedback.showToast(
      t(isActive ? 'plans.purchased' : 'plans.changeScheduled', { plan: t(`plans.names.${plan}`) })
    )
    onPurchased()
  })

  useEffect(() =>
    navigation.addListener('focus', () => {
      if (isAwaitingSignInRef.current && checkSignedIn()) void purchasePlan()
      isAwaitingSignInRef.current = false
    })
  )

  return (
    <>
      <Button
        label={
          isPending
            ? t('plans.purchasing')
            : t('plans.subscribe', { plan: t(`plans.names.${plan}`) })
        }
        isDisabled={!displayPrice || !isOnline}
        onPress={purchasePlan}
      />
      {displayPrice ? (
        <AppText variant="caption" color="textMuted" align="center">
          {t('plans.terms', { price: isolateText(displayPrice) })}
        </AppText>
      ) : null}
    </>
  )
}
