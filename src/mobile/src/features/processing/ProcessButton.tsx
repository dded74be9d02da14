import { useNavigation } from '@react-navigation/native'
import { MAX_AUDIO_SEC } from '@tadween/domain/limits.ts'
import { computeChargeMin, getRemainingMin } from '@tadween/domain/rules/allowance.ts'
import { useTranslation } from 'react-i18next'
import { useEntitlement } from '#src/api/useServerState.ts'
import { useApp } from '#src/app/AppContext.ts'
import { AppText } from '#src/components/AppText.tsx'
import { Banner } from '#src/components/Banner.tsx'
import { Button } from '#src/components/Button.tsx'
import type { LocalRecording } from '#src/features/recordings/repository.ts'
import { describeErrorCode } from '#src/i18n/describeError.ts'

/** Process or Retry, with the estimate, the reason for a failure and the upgrade prompt. */
export function ProcessButton({ recording }: { recording: LocalRecording }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { processing, feedback, entitlement } = useApp()
  const remainingMin = getRemainingMin(useEntitlement())
  const { id: recordingId, durationSec, minutesCharged, status, failReason } = recording
  const chargeMin = minutesCharged > 0 ? 0 : computeChargeMin(durationSec)
  const formatMinutes = (count: number) => t('common.minuteCount', { count })
  const balanceText = t('processing.remaining', { minutes: formatMinutes(remainingMin) })
  const costText =
    durationSec === 0
      ? t('processing.unknownEstimate')
      : t('processing.estimate', { minutes: formatMinutes(chargeMin) })
  const openPlans = () => navigation.navigate('Plans', { recordingId })

  async function processRecording() {
    // After an earlier job only the server knows whether this recording is already paid for.
    const mayBeCharged = status === 'processing' || failReason === 'cancelled'
    if (chargeMin <= remainingMin || mayBeCharged) return processing.enqueueAudioJob(recordingId)
    void entitlement.refreshValue()
    const isConfirmed = await feedback.requestConfirmation({
      title: t('processing.upgradeTitle'),
      message: `${costText}\n${balanceText}\n\n${t('processing.upgradeMessage')}`,
      confirmLabel: t('processing.viewPlans'),
      cancelLabel: t('processing.notNow'),
    })
    if (isConfirmed) openPlans()
  }

  return (
    <>
      {status === 'failed' && (
        <Banner
          tone="warning"
          icon="triangle-alert"
          title={describeErrorCode(failReason ?? '', t)}
          message={t('processing.failureReassurance')}
        />
      )}
      {failReason === 'allowance_exceeded' && (chargeMin > remainingMin || durationSec === 0) && (
        <Banner
          tone="warning"
          icon="gauge"
          message={t('errors.allowance_exceeded')}
          action={{ label: t('processing.viewPlans'), onPress: openPlans }}
        />
      )}
      {durationSec <= MAX_AUDIO_SEC && (
        <>
          <Button
            icon={status === 'failed' ? 'refresh-cw' : 'sparkles'}
            label={t(status === 'failed' ? 'common.retry' : 'processing.process')}
            onPress={processRecording}
          />
          <AppText variant="caption" color="textMuted" align="center">
            {chargeMin === 0 ? t('processing.alreadyCharged') : `${costText} · ${balanceText}`}
          </AppText>
        </>
      )}
    </>
  )
}
