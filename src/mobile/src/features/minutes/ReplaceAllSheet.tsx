import { createWordReplacer, isNameHomograph } from '@tadween/domain/minutes/replaceAll.ts'
import { useDeferredValue, useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useApp } from '#src/app/AppContext.ts'
import { AppText } from '#src/components/AppText.tsx'
import { Banner } from '#src/components/Banner.tsx'
import { Button } from '#src/components/Button.tsx'
import { RowGroup } from '#src/components/Card.tsx'
import { Sheet } from '#src/components/Sheet.tsx'
import { SwitchRow } from '#src/components/SwitchRow.tsx'
import { TextField } from '#src/components/TextField.tsx'
import { useDatabaseQuery } from '#src/db/useDatabaseQuery.ts'
import { countSpellings, listRecordingTexts, replaceInRecording } from './replaceInRecording.ts'

export function ReplaceAllSheet({
  recordingId,
  onClose,
}: {
  recordingId: string
  onClose: () => void
}) {
  const { t } = useTranslation()
  const { database, feedback, minutesAutosave } = useApp()
  const [typedQuery, setTypedQuery] = useState('')
  const [replacement, setReplacement] = useState('')
  const [choices, setChoices] = useState(new Map<string, boolean>())
  const query = useDeferredValue(typedQuery)
  const { data } = useDatabaseQuery(['recordingTexts', recordingId], (scope) =>
    listRecordingTexts(scope, recordingId)
  )
  const spellings = useMemo(() => countSpellings(data?.texts ?? [], query), [data, query])
  const isIncluded = (spelling: string) =>
    choices.get(spelling) ?? !isNameHomograph(spelling, query)
  const count = spellings.reduce(
    (sum, [spelling, matchCount]) => sum + (isIncluded(spelling) ? matchCount : 0),
    0
  )

  async function replaceMatches() {
    await minutesAutosave.flushEdits()
    const mapText = createWordReplacer(query, replacement.trim(), isIncluded)
    const undo = await database.write((scope) => replaceInRecording(scope, recordingId, mapText))
    onClose()
    feedback.showUndoToast(t('minutes.replace.done', { count }), () => database.write(undo))
  }

  return (
    <Sheet
      title={t('detail.replaceAll')}
      onClose={onClose}
      footer={
        <Button
          label={count > 0 ? t('minutes.replace.submit', { count }) : t('detail.replaceAll')}
          isDisabled={count === 0 || replacement.trim() === '' || query !== typedQuery}
          onPress={replaceMatches}
        />
      }
    >
      <TextField
        label={t('minutes.replace.find')}
        hint={t('minutes.replace.findHint')}
        value={typedQuery}
        onChangeText={setTypedQuery}
        autoCorrect={false}
        autoFocus
      />
      <TextField
        label={t('minutes.replace.replacement')}
        value={replacement}
        onChangeText={setReplacement}
        autoCorrect={false}
      />
      {data?.hasApprovedMinutes && <Banner icon="lock" message={t('minutes.replace.approved')} />}
      {spellings.length > 0 && (
        <RowGroup title={t('minutes.replace.spellings')} footnote={t('minutes.replace.scope')}>
          {spellings.map(([spelling, matchCount]) => (
            <SwitchRow
              key={spelling}
              title={spelling}
              subtitle={t('minutes.replace.matchCount', { count: matchCount })}
              value={isIncluded(spelling)}
              onChange={(value) => setChoices(new Map(choices).set(spelling, value))}
            />
          ))}
        </RowGroup>
      )}
      {data && spellings.length === 0 && query.trim() !== '' && (
        <AppText role="status" color="textMuted" align="center">
          {t('minutes.replace.noMatches')}
        </AppText>
      )}
    </Sheet>
  )
}
