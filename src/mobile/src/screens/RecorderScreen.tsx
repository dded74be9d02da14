import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { useApp } from '#src/app/AppContext.ts'
import { Screen, ScrollContent } from '#src/components/Screen.tsx'
import { TextField } from '#src/components/TextField.tsx'
import { LanguageHintField } from '#src/features/recorder/LanguageHintField.tsx'
import { RecorderControls } from '#src/features/recorder/RecorderControls.tsx'
import { RecorderStatus } from '#src/features/recorder/RecorderStatus.tsx'
import { useRecorderState } from '#src/features/recorder/useRecorderState.ts'
import type { ScreenProps } from '#src/navigation/routes.ts'

export function RecorderScreen({ navigation }: ScreenProps<'Recorder'>) {
  const { t } = useTranslation()
  const { recorder } = useApp()

  // A recording also ends from the notification, at the length limit and when storage runs low.
  useEffect(
    () =>
      recorder.store.subscribe(({ phase, savedRecordingId }, previousState) => {
        if (previousState.phase !== 'saving' || phase !== 'idle') return
        if (savedRecordingId)
          navigation.replace('RecordingDetail', { recordingId: savedRecordingId })
        else navigation.popToTop()
      }),
    [navigation, recorder]
  )

  return (
    <Screen title={t('recorder.title')} footer={<RecorderControls />}>
      <ScrollContent>
        <RecorderStatus />
        <TextField
          label={t('recorder.titleLabel')}
          placeholder={t('recorder.titlePlaceholder')}
          value={useRecorderState('title')}
          onChangeText={(title) => recorder.updateDetails({ title })}
          enterKeyHint="done"
        />
        <LanguageHintField
          value={useRecorderState('languageHint')}
          onChange={(languageHint) => recorder.updateDetails({ languageHint })}
        />
      </ScrollContent>
    </Screen>
  )
}
