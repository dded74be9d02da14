import { useTranslation } from 'react-i18next'
import { Screen } from '#src/components/Screen.tsx'
import { QueryView } from '#src/components/StateViews.tsx'
import { useDatabaseQuery } from '#src/db/useDatabaseQuery.ts'
import { BrandingEditor } from '#src/features/branding/BrandingEditor.tsx'
import { getBranding } from '#src/features/branding/repository.ts'
import type { ScreenProps } from '#src/navigation/routes.ts'

export function BrandingScreen({ route }: ScreenProps<'Branding'>) {
  const { t } = useTranslation()
  const query = useDatabaseQuery(['branding'], getBranding)
  return (
    <Screen title={t('branding.title')} subtitle={t('branding.autosave')}>
      <QueryView query={query}>
        {(branding) => (
          <BrandingEditor storedBranding={branding} templateId={route.params?.templateId} />
        )}
      </QueryView>
    </Screen>
  )
}
