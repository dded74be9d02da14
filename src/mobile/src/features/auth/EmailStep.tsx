import { zodResolver } from '@hookform/resolvers/zod'
import { codeRequestSchema } from '@tadween/domain/api/auth.ts'
import { Controller, useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useApp } from '#src/app/AppContext.ts'
import { Button } from '#src/components/Button.tsx'
import { RowGroup } from '#src/components/Card.tsx'
import { OfflineBanner } from '#src/components/OfflineBanner.tsx'
import { Screen, ScrollContent } from '#src/components/Screen.tsx'
import { TextField } from '#src/components/TextField.tsx'
import { useAsyncAction } from '#src/components/useAsyncAction.ts'
import { describeError } from '#src/i18n/describeError.ts'
import { AccountBenefits } from './AccountBenefits.tsx'
import { FeatureIntro } from './FeatureIntro.tsx'
import { SignOutRow } from './SignOutRow.tsx'
import { useSession } from './useSession.ts'

interface EmailStepProps {
  initialEmail: string
  onCodeSent: (email: string) => void
}

export function EmailStep({ initialEmail, onCodeSent }: EmailStepProps) {
  const { t } = useTranslation()
  const { account } = useApp()
  const isExpired = useSession().status === 'expired'
  const form = useForm({
    resolver: zodResolver(codeRequestSchema),
    defaultValues: { email: initialEmail },
  })
  const { runAction: submitEmail } = useAsyncAction(
    form.handleSubmit(({ email }) =>
      account.requestCode(email).then(
        () => onCodeSent(email),
        (error: unknown) =>
          form.setError('email', { type: 'server', message: describeError(error, t) })
      )
    )
  )

  return (
    <Screen
      title={t('account.title')}
      footer={<Button label={t('account.sendCode')} onPress={submitEmail} />}
    >
      <ScrollContent>
        <OfflineBanner message={t('account.offline')} />
        {isExpired ? (
          <FeatureIntro
            icon="key-round"
            tone="warning"
            title={t('account.expiredTitle')}
            message={t('account.expiredMessage')}
          />
        ) : (
          <FeatureIntro
            icon="user-round"
            title={t('account.signInTitle')}
            message={t('account.signInMessage')}
          />
        )}
        <Controller
          control={form.control}
          name="email"
          render={({ field, fieldState: { error } }) => (
            <TextField
              label={t('account.email')}
              error={error && (error.type === 'server' ? error.message : t('account.invalidEmail'))}
              placeholder="name@example.com"
              value={field.value}
              onChangeText={field.onChange}
              onSubmitEditing={() => submitEmail()}
              inputMode="email"
              autoComplete="email"
              autoCapitalize="none"
              autoCorrect={false}
              enterKeyHint="send"
              style={styles.input}
            />
          )}
        />
        {isExpired ? (
          <RowGroup>
            <SignOutRow />
          </RowGroup>
        ) : (
          <AccountBenefits names={['backup', 'restore', 'plans']} />
        )}
      </ScrollContent>
    </Screen>
  )
}

const styles = StyleSheet.create({ input: { writingDirection: 'ltr', textAlign: 'left' } })
