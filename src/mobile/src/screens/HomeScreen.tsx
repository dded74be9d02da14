import { useTranslation } from 'react-i18next'
import { Screen } from '#src/components/Screen.tsx'

export function HomeScreen() {
  const { t } = useTranslation()
  return (
    <Screen isTab title={t('common.appName')}>
      {null}
    </Screen>
  )
}
