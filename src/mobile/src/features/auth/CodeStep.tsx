import { zodResolver } from '@hookform/resolvers/zod'
import { signInCodeSchema, verifyRequestSchema } from '@tadween/domain/api/auth.ts'
import { isolateText } from '@tadween/domain/text/direction.ts'
import { useEffect, useState } from 'react'
import { Controller, useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useApp } from '#src/app/AppContext.ts'
import { AppText } from '#src/components/AppText.tsx'
import { Button } from '#src/components/Button.tsx'
import { OfflineBanner } from '#src/components/OfflineBanner.tsx'
import { Screen, ScrollContent } from '#src/components/Screen.tsx'
import { Column } from '#src/components/Stack.tsx'
import { TextField } from '#src/components/TextField.tsx'
import { useAsyncAction } from '#src/components/useAsyncAction.ts'
import { describeError } from '#src/i18n/describeError.ts'
import { MIN_TARGET_SIZE, SPACING, TYPOGRAPHY } from '#src/theme/tokens.ts'
import { FeatureIntro } from './FeatureIntro.tsx'

const RESEND_DELAY_SEC = 30

interface CodeStepProps {
  email: string
  onChangeEmail: () => void
  onSignedIn: () => void
}

function ResendButton({ onPress }: { onPress: () => unknown }) {
  const { t } = useTranslation()
  const [remainingSec, setRemainingSec] = useState(RESEND_DELAY_SEC)
  useEffect(() => {
    // Timers stall while the user is in the mail app, so the ticks cannot be counted.
    const deadlineMs = Date.now() + RESEND_DELAY_SEC * 1000
    const timer = setInterval(
      () => setRemainingSec(Math.max(0, Math.round((deadlineMs - Date.now()) / 1000))),
      1000
    )
    return () => clearInterval(timer)
  }, [])
  if (remainingSec === 0)
    return <Button variant="plain" size="compact" label={t('account.resend')} onPress={onPress} />
  return (
    <Column style={styles.countdown}>
      <AppText variant="label" color="textMuted" align="center">
        {t('account.resendIn', { count: remainingSec })}
      </AppText>
    </Column>
  )
}

export function CodeStep({ email, onChangeEmail, onSignedIn }: CodeStepProps) {
  const { t } = useTranslation()
  const { account, feedback } = useApp()
  const [resendCount, setResendCount] = useState(0)
  const form = useForm({
    resolver: zodResolver(verifyRequestSchema),
    defaultValues: { email, code: '' },
    reValidateMode: 'onSubmit',
  })
  const showServerError = (error: unknown) =>
    form.setError('code', { type: 'server', message: describeError(error, t) })
  const { runAction: submitCode } = useAsyncAction(
    form.handleSubmit((values) => account.signIn(values).then(onSignedIn, showServerError))
  )

  async function resendCode() {
    await account.requestCode(email)
    form.reset()
    setResendCount(resendCount + 1)
    feedback.showToast(t('account.codeResent'))
  }

  function changeCode(code: string) {
    form.setValue('code', code)
    form.clearErrors()
    if (signInCodeSchema.safeParse(code).success) void submitCode()
  }

  return (
    <Screen
      title={t('account.title')}
      footer={
        <Button
          label={t(form.formState.isSubmitting ? 'account.verifying' : 'account.signIn')}
          onPress={submitCode}
        />
      }
    >
      <ScrollContent>
        <OfflineBanner message={t('account.offline')} />
        <FeatureIntro
          icon="mail-open"
          title={t('account.codeTitle')}
          message={t('account.codeMessage', { email: isolateText(email) })}
        />
        <Controller
          control={form.control}
          name="code"
          render={({ field, fieldState: { error } }) => (
            <TextField
              label={t('account.code')}
              hint={t('account.codeHint')}
              error={
                error && (error.type === 'server' ? error.message : t('account.incompleteCode'))
              }
              value={field.value}
              onChangeText={changeCode}
              onSubmitEditing={() => submitCode()}
              inputMode="numeric"
              autoComplete="one-time-code"
              autoFocus
              style={styles.input}
            />
          )}
        />
        <Column>
          <ResendButton key={resendCount} onPress={() => resendCode().catch(showServerError)} />
          <Button
            variant="plain"
            size="compact"
            label={t('account.changeEmail')}
            onPress={onChangeEmail}
          />
        </Column>
      </ScrollContent>
    </Screen>
  )
}

const styles = StyleSheet.create({
  countdown: { minHeight: MIN_TARGET_SIZE, justifyContent: 'center' },
  input: {
    minHeight: 58,
    fontFamily: TYPOGRAPHY.heading.fontFamily,
    fontSize: TYPOGRAPHY.title.fontSize,
    letterSpacing: SPACING.md,
    writingDirection: 'ltr',
    textAlign: 'center',
  },
})
