import { useNavigation } from '@react-navigation/native'
import { JOB_STEPS } from '@tadween/domain/api/jobs.ts'
import type { TFunction } from 'i18next'
import { useTranslation } from 'react-i18next'
import { ActivityIndicator } from 'react-native'
import { useApp } from '#src/app/AppContext.ts'
import { AppText } from '#src/components/AppText.tsx'
import { Button, IconButton } from '#src/components/Button.tsx'
import { Icon } from '#src/components/Icon.tsx'
import { ProgressBar } from '#src/components/ProgressBar.tsx'
import { Column, Row } from '#src/components/Stack.tsx'
import { describeError } from '#src/i18n/describeError.ts'
import { useColors } from '#src/theme/theme.ts'
import { useJobStatus, type JobStatus } from './useJobStatus.ts'

function describeJobStatus(
  { kind, phase, step, blocker, error }: JobStatus,
  t: TFunction
): { title: string; detail: string } {
  if (blocker === 'connection')
    return { title: t('home.statuses.waiting'), detail: t('processing.waitingDetail') }
  if (blocker === 'signIn')
    return { title: t('processing.paused'), detail: t('errors.unauthorized') }
  if (blocker === 'error')
    return { title: t('processing.retrying'), detail: describeError(error, t) }
  if (kind === 'translation')
    return { title: t('processing.translating'), detail: t('processing.free') }
  if (phase !== 'running')
    return { title: t(`processing.phases.${phase}`), detail: t(`processing.phaseDetails.${phase}`) }
  const knownStep = JOB_STEPS.find((candidate) => candidate === step) ?? 'minutes'
  return {
    title: t(`processing.steps.${knownStep}`),
    detail: t('processing.stepCount', {
      number: JOB_STEPS.indexOf(knownStep) + 1,
      total: JOB_STEPS.length,
    }),
  }
}

/** Draws nothing when the recording has no job. */
export function JobProgressCard({ recordingId }: { recordingId: string }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { processing, feedback } = useApp()
  const colors = useColors()
  const status = useJobStatus(recordingId)
  if (!status) return null
  const { title, detail } = describeJobStatus(status, t)
  const isCharged = status.kind === 'audio' && status.phase === 'running'

  async function cancelJob() {
    const isConfirmed =
      !isCharged ||
      (await feedback.requestConfirmation({
        title: t('processing.cancelTitle'),
        message: t('processing.cancelMessage'),
        confirmLabel: t('processing.cancel'),
        cancelLabel: t('processing.continue'),
        isDestructive: true,
      }))
    if (isConfirmed) await processing.cancelJobs(recordingId)
  }

  return (
    <Column gap="sm">
      <Row gap="md">
        {status.blocker ? (
          <Icon
            name={status.blocker === 'connection' ? 'wifi-off' : 'triangle-alert'}
            color="warning"
          />
        ) : (
          <ActivityIndicator aria-hidden color={colors.primary} />
        )}
        <Column isFlexible role="status" aria-live="polite">
          <AppText variant="bodyStrong" color={status.blocker ? 'warning' : 'text'}>
            {title}
          </AppText>
          <AppText variant="caption" color="textMuted">
            {detail}
          </AppText>
        </Column>
        <IconButton variant="muted" icon="x" label={t('processing.cancel')} onPress={cancelJob} />
      </Row>
      {!status.blocker && <ProgressBar label={title} fraction={status.fraction} />}
      {status.blocker === 'signIn' && (
        <Button
          variant="tinted"
          label={t('processing.signIn')}
          onPress={() => navigation.navigate('Account')}
        />
      )}
      {status.blocker === 'error' && (
        <Button variant="tinted" label={t('common.retry')} onPress={processing.resumeSending} />
      )}
    </Column>
  )
}
