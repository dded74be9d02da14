import { planSchema, type Plan } from '@tadween/domain/api/entitlement.ts'
import { keepPreviousData, useQuery } from '@tanstack/react-query'
import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'
import { useEntitlement } from '#src/api/useServerState.ts'
import { useApp } from '#src/app/AppContext.ts'
import { useIsOnline } from '#src/app/deviceState.ts'
import { Banner } from '#src/components/Banner.tsx'
import { Button } from '#src/components/Button.tsx'
import { OfflineBanner } from '#src/components/OfflineBanner.tsx'
import { Screen, ScrollContent } from '#src/components/Screen.tsx'
import { Column } from '#src/components/Stack.tsx'
import { SessionExpiredBanner } from '#src/features/auth/SessionExpiredBanner.tsx'
import { PlanOption } from '#src/features/plans/PlanOption.tsx'
import { SubscribeButton } from '#src/features/plans/SubscribeButton.tsx'
import { SubscriptionRows } from '#src/features/plans/SubscriptionRows.tsx'
import { UsageCard } from '#src/features/plans/UsageCard.tsx'
import { useSuggestedPlan } from '#src/features/plans/useSuggestedPlan.ts'
import type { ScreenProps } from '#src/navigation/routes.ts'

export function PlansScreen({ navigation, route }: ScreenProps<'Plans'>) {
  const { t } = useTranslation()
  const { entitlement, plans, platform } = useApp()
  const recordingId = route.params?.recordingId
  const isOnline = useIsOnline()
  const currentPlan = useEntitlement().plan
  const suggestedPlan = useSuggestedPlan(currentPlan, recordingId)
  const [chosenPlan, setChosenPlan] = useState<Plan>()
  const selectedPlan = chosenPlan ?? suggestedPlan
  const { unfinishedPurchase } = useStore(plans.store)
  const prices = useQuery({
    queryKey: ['storePlans', isOnline],
    queryFn: () => platform.billing.listPlans(),
    placeholderData: keepPreviousData,
  })
  const findPrice = (plan: Plan) =>
    prices.data?.find((storePlan) => storePlan.plan === plan)?.displayPrice
  useEffect(() => void entitlement.refreshValue(), [entitlement])

  function returnToRecording() {
    if (recordingId && navigation.isFocused()) navigation.popTo('RecordingDetail', { recordingId })
  }

  function renderAction() {
    if (selectedPlan === currentPlan) return null
    if (selectedPlan === 'free') {
      return (
        <Button
          variant="tinted"
          label={t('plans.cancel')}
          onPress={() => platform.billing.openSubscriptionSettings()}
        />
      )
    }
    return (
      <SubscribeButton
        plan={selectedPlan}
        displayPrice={findPrice(selectedPlan)}
        onPurchased={returnToRecording}
      />
    )
  }

  return (
    <Screen title={t('plans.title')} footer={renderAction()}>
      <ScrollContent>
        <OfflineBanner message={t('plans.offline')} />
        <SessionExpiredBanner />
        {unfinishedPurchase && (
          <Banner
            tone="warning"
            icon="hourglass"
            title={t(`plans.${unfinishedPurchase}.title`)}
            message={t(`plans.${unfinishedPurchase}.message`)}
          />
        )}
        <UsageCard />
        {isOnline && (prices.isError || prices.data?.length === 0) && (
          <Banner
            tone="warning"
            icon="triangle-alert"
            message={t('plans.pricesUnavailable')}
            action={{ label: t('common.retry'), onPress: prices.refetch }}
          />
        )}
        <Column role="radiogroup" aria-label={t('plans.title')} gap="sm">
          {planSchema.options.map((plan) => (
            <PlanOption
              key={plan}
              plan={plan}
              displayPrice={findPrice(plan)}
              isPriceLoading={prices.isPending}
              isCurrent={plan === currentPlan}
              isSelected={plan === selectedPlan}
              onSelect={() => setChosenPlan(plan)}
            />
          ))}
        </Column>
        <SubscriptionRows />
      </ScrollContent>
    </Screen>
  )
}
