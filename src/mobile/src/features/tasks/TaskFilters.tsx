import { prioritySchema } from '@tadween/domain/primitives.ts'
import { PRIORITY_LABELS } from '@tadween/domain/templates/labels.ts'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ChipButton } from '#src/components/Chip.tsx'
import { OptionSheet, type SelectOption } from '#src/components/Select.tsx'
import { Row } from '#src/components/Stack.tsx'
import { useDatabaseQuery } from '#src/db/useDatabaseQuery.ts'
import { formatRecordingStart, getRecordingTitle } from '#src/features/recordings/recordingText.ts'
import { useLanguage } from '#src/i18n/useLanguage.ts'
import { DUE_FILTERS, listRecordingsWithTasks, type TaskFilter } from './repository.ts'

interface FilterChipProps<Value> {
  label: string
  value: Value | undefined
  options: SelectOption<Value>[]
  onChange: (value: Value | undefined) => void
  onOpen?: () => void
}

function FilterChip<Value>({ options, onOpen, ...selectProps }: FilterChipProps<Value>) {
  const { t } = useTranslation()
  const [isOpen, setIsOpen] = useState(false)
  const selectedOption = options.find((option) => option.value === selectProps.value)

  function openSheet() {
    onOpen?.()
    setIsOpen(true)
  }

  return (
    <>
      <ChipButton
        label={selectedOption?.label ?? selectProps.label}
        icon="chevron-down"
        isSelected={selectProps.value !== undefined}
        onPress={openSheet}
      />
      {isOpen && (
        <OptionSheet
          {...selectProps}
          options={[{ value: undefined, label: t('tasks.all') }, ...options]}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  )
}

export function usePriorityOptions() {
  const language = useLanguage()
  return prioritySchema.options.map((value) => ({ value, label: PRIORITY_LABELS[value][language] }))
}

export function TaskFilters({
  filter,
  onChange,
}: {
  filter: TaskFilter
  onChange: (filter: TaskFilter) => void
}) {
  const { t } = useTranslation()
  const language = useLanguage()
  const [needsRecordings, setNeedsRecordings] = useState(false)
  const recordingOptions = useDatabaseQuery(
    ['recordingsWithTasks', language],
    async (scope) =>
      (await listRecordingsWithTasks(scope)).map((recording) => ({
        value: recording.id,
        label: getRecordingTitle(recording, t),
        description: formatRecordingStart(recording, language),
      })),
    { isEnabled: needsRecordings }
  )
  return (
    <Row canWrap>
      <FilterChip
        label={t('tasks.priority')}
        value={filter.priority}
        options={usePriorityOptions()}
        onChange={(priority) => onChange({ ...filter, priority })}
      />
      <FilterChip
        label={t('tasks.due')}
        value={filter.due}
        options={DUE_FILTERS.map((value) => ({ value, label: t(`tasks.dueFilters.${value}`) }))}
        onChange={(due) => onChange({ ...filter, due })}
      />
      <FilterChip
        label={t('tasks.recording')}
        value={filter.recordingId}
        options={recordingOptions.data ?? []}
        onOpen={() => setNeedsRecordings(true)}
        onChange={(recordingId) => onChange({ ...filter, recordingId })}
      />
    </Row>
  )
}
