import { MAX_VOCABULARY_TERM_LENGTH, MAX_VOCABULARY_TERMS } from '@tadween/domain/limits.ts'
import type { Recording } from '@tadween/domain/records/recording.ts'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useApp } from '#src/app/AppContext.ts'
import { Button } from '#src/components/Button.tsx'
import { Sheet } from '#src/components/Sheet.tsx'
import { TextField } from '#src/components/TextField.tsx'
import { useDiscardGuard } from '#src/components/useDiscardGuard.ts'
import { updateRecord } from '#src/db/records.ts'

export function VocabularySheet({
  recording,
  onClose,
}: {
  recording: Recording
  onClose: () => void
}) {
  const { t } = useTranslation()
  const { database } = useApp()
  const storedText = recording.vocabulary.join('\n')
  const [text, setText] = useState(storedText)
  const vocabulary = [...new Set(text.split(/[\n,،;؛]/).flatMap((term) => term.trim() || []))]
  const guardDiscard = useDiscardGuard(vocabulary.join('\n') !== storedText)

  function findError(): string | undefined {
    if (vocabulary.length > MAX_VOCABULARY_TERMS) {
      return t('minutes.setup.tooManyTerms', { limit: MAX_VOCABULARY_TERMS })
    }
    const hasLongTerm = vocabulary.some((term) => term.length > MAX_VOCABULARY_TERM_LENGTH)
    return hasLongTerm
      ? t('minutes.setup.termTooLong', { limit: MAX_VOCABULARY_TERM_LENGTH })
      : undefined
  }

  async function saveVocabulary() {
    await database.write((scope) => updateRecord(scope, 'recording', recording.id, { vocabulary }))
    onClose()
  }

  const error = findError()
  return (
    <Sheet
      title={t('minutes.setup.vocabulary')}
      onClose={() => guardDiscard(onClose)}
      footer={
        <Button
          label={t('common.save')}
          isDisabled={error !== undefined}
          onPress={saveVocabulary}
        />
      }
    >
      <TextField
        label={t('minutes.setup.vocabularySummary')}
        hint={t('minutes.setup.vocabularyHint')}
        error={error}
        value={text}
        onChangeText={setText}
        multiline
        autoFocus
      />
    </Sheet>
  )
}
