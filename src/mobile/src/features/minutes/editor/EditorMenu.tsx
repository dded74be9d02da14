import { hasSectionContent } from '@tadween/domain/minutes/sectionValues.ts'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useApp } from '#src/app/AppContext.ts'
import { IconButton } from '#src/components/Button.tsx'
import { ListRow } from '#src/components/ListRow.tsx'
import { MenuButton } from '#src/components/MenuButton.tsx'
import { Sheet } from '#src/components/Sheet.tsx'
import { useJobStatus } from '#src/features/processing/useJobStatus.ts'
import type { LocalRecording } from '#src/features/recordings/repository.ts'
import { useLanguage } from '#src/i18n/useLanguage.ts'
import { ReplaceAllSheet } from '../ReplaceAllSheet.tsx'
import { PreviousMeetingSheet } from '../setup/PreviousMeetingSheet.tsx'
import type { MinutesView } from '../useMinutesView.ts'

interface EditorMenuProps {
  recording: LocalRecording
  view: MinutesView
  onSelectSection: (sectionId: string) => void
}

export function EditorMenu({
  recording,
  view: { template, minutes },
  onSelectSection,
}: EditorMenuProps) {
  const { t } = useTranslation()
  const { processing } = useApp()
  const language = useLanguage()
  const hasJob = useJobStatus(recording.id) !== null
  const [openSheet, setOpenSheet] = useState<'contents' | 'previous' | 'replace' | null>(null)
  const closeSheet = () => setOpenSheet(null)
  return (
    <>
      <IconButton
        icon="list"
        label={t('minutes.contents')}
        onPress={() => setOpenSheet('contents')}
      />
      {minutes.approvalStatus === 'draft' && (
        <MenuButton
          title={t('minutes.title')}
          items={[
            {
              icon: 'history',
              title: t('minutes.setup.previous'),
              onPress: () => setOpenSheet('previous'),
            },
            {
              icon: 'replace-all',
              title: t('detail.replaceAll'),
              subtitle: t('detail.replaceAllHint'),
              onPress: () => setOpenSheet('replace'),
            },
            recording.status === 'ready' && {
              icon: 'refresh-cw',
              title: t('templates.fill'),
              subtitle: t('processing.rerunHint'),
              isDisabled: hasJob,
              onPress: () => processing.enqueueRerun(recording.id),
            },
          ]}
        />
      )}
      {openSheet === 'contents' && (
        <Sheet title={t('minutes.contents')} hasPadding={false} onClose={closeSheet}>
          {template.sections.map((section) => {
            const isFilled =
              hasSectionContent(section, minutes) || minutes.sections[section.id]?.isConfirmedEmpty
            return (
              <ListRow
                key={section.id}
                title={section.heading[language]}
                value={isFilled ? undefined : t('minutes.emptySection')}
                trailing={null}
                onPress={() => {
                  closeSheet()
                  onSelectSection(section.id)
                }}
              />
            )
          })}
        </Sheet>
      )}
      {openSheet === 'previous' && (
        <PreviousMeetingSheet recording={recording} onClose={closeSheet} />
      )}
      {openSheet === 'replace' && (
        <ReplaceAllSheet recordingId={recording.id} onClose={closeSheet} />
      )}
    </>
  )
}
