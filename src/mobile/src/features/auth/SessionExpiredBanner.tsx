import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { Banner } from '#src/components/Banner.tsx'
import { useSession } from './useSession.ts'

export function SessionExpiredBanner() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  if (useSession().status !== 'expired') return null
  return (
    <Banner
      tone="warning"
      icon="key-round"
      title={t('account.expiredTitle')}
      message={t('account.expiredMessage')}
      action={{ label: t('account.signIn'), onPress: () => navigation.navigate('Account') }}
    />
  )
}
