import type { Template } from '@tadween/domain/templates/types.ts'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useApp } from '#src/app/AppContext.ts'
import { Screen } from '#src/components/Screen.tsx'
import { QueryView } from '#src/components/StateViews.tsx'
import { useDatabaseQuery } from '#src/db/useDatabaseQuery.ts'
import { findCurrentMinutes } from '#src/features/minutes/repository.ts'
import { offerSectionFill } from '#src/features/minutes/setup/offerSectionFill.ts'
import { setTemplate } from '#src/features/minutes/setup/repository.ts'
import { RecordingGate } from '#src/features/recordings/RecordingGate.tsx'
import type { LocalRecording } from '#src/features/recordings/repository.ts'
import { useSetting } from '#src/features/settings/useSetting.ts'
import { TemplateList } from '#src/features/templates/TemplateList.tsx'
import { TemplateSheet } from '#src/features/templates/TemplateSheet.tsx'
import { useLanguage } from '#src/i18n/useLanguage.ts'
import type { ScreenProps } from '#src/navigation/routes.ts'

type Props = ScreenProps<'TemplatePicker'>

function TemplatePicker({ recording, navigation }: Props & { recording?: LocalRecording }) {
  const { t } = useTranslation()
  const app = useApp()
  const uiLanguage = useLanguage()
  const defaultTemplateId = useSetting('defaultTemplateId')
  const [openTemplate, setOpenTemplate] = useState<Template | null>(null)
  const minutesQuery = useDatabaseQuery(['templatePickerMinutes', recording?.id], async (scope) =>
    recording ? findCurrentMinutes(scope, recording.id) : null
  )
  const minutes = minutesQuery.data ?? null

  async function selectTemplate(templateId: string) {
    if (recording) await app.database.write((scope) => setTemplate(scope, recording.id, templateId))
    else await app.settings.updateSetting('defaultTemplateId', templateId)
    await offerSectionFill(app, minutes, templateId)
    setOpenTemplate(null)
    navigation.goBack()
  }

  return (
    <Screen title={t(recording ? 'templates.title' : 'templates.defaultTitle')}>
      <QueryView query={minutesQuery}>
        {() => (
          <TemplateList
            currentTemplateId={minutes?.templateId ?? recording?.templateId ?? defaultTemplateId}
            onOpen={setOpenTemplate}
          />
        )}
      </QueryView>
      {openTemplate && (
        <TemplateSheet
          template={openTemplate}
          initialLanguage={minutes?.language ?? uiLanguage}
          isLocked={minutes?.approvalStatus === 'approved'}
          onUse={() => selectTemplate(openTemplate.id)}
          onClose={() => setOpenTemplate(null)}
        />
      )}
    </Screen>
  )
}

export function TemplatePickerScreen(props: Props) {
  const recordingId = props.route.params?.recordingId
  if (!recordingId) return <TemplatePicker {...props} />
  return (
    <RecordingGate recordingId={recordingId}>
      {(recording) => <TemplatePicker {...props} recording={recording} />}
    </RecordingGate>
  )
}
