import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { RecordGate } from '#src/components/RecordGate.tsx'
import type { LocalRecording } from './repository.ts'

interface RecordingGateProps {
  recordingId: string
  children: (recording: LocalRecording) => ReactNode
}

export function RecordingGate({ recordingId, children }: RecordingGateProps) {
  const { t } = useTranslation()
  return (
    <RecordGate
      kind="recording"
      id={recordingId}
      title={t('detail.title')}
      missingTitle={t('detail.missingTitle')}
    >
      {children}
    </RecordGate>
  )
}
