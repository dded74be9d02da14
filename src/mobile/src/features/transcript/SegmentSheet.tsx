import type { Segment } from '@tadween/domain/records/transcript.ts'
import { isolateText } from '@tadween/domain/text/direction.ts'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useApp } from '#src/app/AppContext.ts'
import { RowGroup } from '#src/components/Card.tsx'
import { ChipButton } from '#src/components/Chip.tsx'
import { FormSheet } from '#src/components/FormSheet.tsx'
import { Row } from '#src/components/Stack.tsx'
import { SwitchRow } from '#src/components/SwitchRow.tsx'
import { TextField } from '#src/components/TextField.tsx'
import { SourceButton } from '#src/features/player/SourceButton.tsx'
import { getSpeakerName } from '#src/features/recordings/recordingText.ts'
import { editSegment } from './repository.ts'
import type { IndexedSegment } from './SegmentRow.tsx'

interface SegmentSheetProps extends IndexedSegment {
  recordingId: string
  segments: Segment[]
  onClose: () => void
}

export function SegmentSheet({
  recordingId,
  segments,
  segment,
  index,
  onClose,
}: SegmentSheetProps) {
  const { t } = useTranslation()
  const { database } = useApp()
  const initialName = getSpeakerName(segment, t)
  const [text, setText] = useState(segment.text)
  const [name, setName] = useState(initialName)
  const [renameChoice, setRenameChoice] = useState<boolean | null>(null)
  const [speakersByName] = useState(
    () =>
      new Map(
        segments
          .filter((other) => other.speaker)
          .map((other) => [getSpeakerName(other, t), other.speaker])
      )
  )
  const isSpeakerChanged = name.trim() !== initialName
  // A new name usually names the speaker; an existing one usually corrects this line alone.
  const renamesSpeaker = renameChoice ?? (name.trim() !== '' && !speakersByName.has(name.trim()))

  function saveSegment() {
    const speaker = speakersByName.get(name.trim()) ?? (name.trim() || null)
    return database.write((scope) =>
      editSegment(scope, recordingId, { index, text: text.trim(), speaker, renamesSpeaker })
    )
  }

  return (
    <FormSheet
      title={t('detail.editLine')}
      hasChanges={isSpeakerChanged || text.trim() !== segment.text}
      onSave={saveSegment}
      onClose={onClose}
    >
      <Row>
        <SourceButton sourceRange={segment} />
      </Row>
      <TextField label={t('detail.lineText')} value={text} onChangeText={setText} multiline />
      <TextField label={t('detail.speaker')} value={name} onChangeText={setName} />
      {speakersByName.size > 0 && (
        <Row canWrap gap="xs">
          {[...speakersByName.keys()].map((knownName) => (
            <ChipButton
              key={knownName}
              label={knownName}
              isSelected={knownName === name}
              onPress={() => setName(knownName)}
            />
          ))}
        </Row>
      )}
      {initialName !== '' && isSpeakerChanged && (
        <RowGroup>
          <SwitchRow
            title={t('detail.renameSpeaker', { name: isolateText(initialName) })}
            value={renamesSpeaker}
            onChange={setRenameChoice}
          />
        </RowGroup>
      )}
    </FormSheet>
  )
}
