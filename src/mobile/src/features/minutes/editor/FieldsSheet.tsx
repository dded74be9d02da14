import { deleteItem, editField } from '@tadween/domain/minutes/edits.ts'
import { listItemColumns, type ItemColumn } from '@tadween/domain/minutes/itemColumns.ts'
import { getFields, getSuggestionCollection, type Item } from '@tadween/domain/minutes/items.ts'
import { isTranslationEdit } from '@tadween/domain/minutes/translation.ts'
import { calendarDateSchema } from '@tadween/domain/primitives.ts'
import { IDENTITY_COLUMNS } from '@tadween/domain/templates/labels.ts'
import type { Template } from '@tadween/domain/templates/types.ts'
import { formatHijriDate } from '@tadween/domain/time/format.ts'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '#src/components/Button.tsx'
import { Sheet } from '#src/components/Sheet.tsx'
import { Column } from '#src/components/Stack.tsx'
import { useLanguage } from '#src/i18n/useLanguage.ts'
import { isCalculated } from '../document/documentRows.ts'
import type { MinutesView } from '../useMinutesView.ts'
import { ReviewBanner } from './ReviewBanner.tsx'
import { SaveFailureBanner } from './SaveFailureBanner.tsx'
import { SourceQuote } from './SourceQuote.tsx'
import { useMinutesEditor } from './useMinutesEditor.ts'
import { useValueForm } from './useValueForm.ts'
import { ValueField } from './ValueField.tsx'

export interface FieldsTarget {
  /** `IDENTITY_GROUP` or the id of a `fields` section. */
  group: string
  focusedKey?: string
  /** The quote from which the user fills the fields. */
  suggestion?: Item
}

const QUORUM_KEYS = ['memberCount', 'quorumRule']
const IDENTITY_OPTIONS: Record<string, Partial<ItemColumn>> = {
  gregorianDate: { isRequired: true },
  chairName: { subtype: 'person' },
  secretaryName: { subtype: 'person' },
  classification: { isRequired: true },
  memberCount: { subtype: 'count' },
}

/** A template counts either shares or members, and offers only the matching rules. */
function listIdentityColumns(template: Template, focusedKey = ''): ItemColumn[] {
  const isByShares = template.quorum?.rule === 'shares'
  return Object.values(IDENTITY_COLUMNS)
    .filter(({ key }) => !QUORUM_KEYS.includes(focusedKey) || QUORUM_KEYS.includes(key))
    .filter(({ key }) => key !== 'memberCount' || !isByShares)
    .map((column) => {
      if (column.key !== 'quorumRule')
        return { ...column, subtype: 'line', ...IDENTITY_OPTIONS[column.key] }
      const choices = column.choices?.filter(
        ({ value }) => value === 'none' || (value === 'shares') === isByShares
      )
      return { ...column, choices, isRequired: true }
    })
}

export function FieldsSheet(props: FieldsTarget & { view: MinutesView; onClose: () => void }) {
  const { view, group, focusedKey, suggestion, onClose } = props
  const { template, minutes } = view
  const { t } = useTranslation()
  const uiLanguage = useLanguage()
  const { applyEdit } = useMinutesEditor(minutes.id)
  const fields = getFields(minutes, group)
  const [initialFields] = useState(fields)
  const section = template.sections.find(({ id }) => id === group)
  const columns = section
    ? listItemColumns(section).filter((column) => !isCalculated(section, column))
    : listIdentityColumns(template, focusedKey)
  const defaults: Record<string, string> = section
    ? {}
    : {
        classification: template.classification ?? 'none',
        quorumRule: template.quorum?.rule ?? 'none',
      }

  function saveValue(column: ItemColumn, value?: string) {
    applyEdit(
      (stored) => editField(stored, group, column.key, value),
      isTranslationEdit(initialFields[column.key], column)
    )
  }
  const form = useValueForm(
    minutes.language,
    (key) => fields[key]?.value || (defaults[key] ?? ''),
    saveValue
  )

  function finishEditing() {
    if (suggestion && form.isTouched) {
      applyEdit((stored) => deleteItem(stored, getSuggestionCollection(group), suggestion))
    }
    onClose()
  }

  const date = calendarDateSchema.safeParse(minutes.identity.gregorianDate?.value).data
  const hijriProps = {
    hint: t('minutes.hijriHint'),
    placeholder: date && formatHijriDate(date, minutes.language),
  }
  const renderQuote = ({ sourceRange }: Partial<Item> = {}) =>
    sourceRange && <SourceQuote recordingId={minutes.recordingId} sourceRange={sourceRange} />
  return (
    <Sheet
      title={
        section?.heading[uiLanguage] ??
        t(QUORUM_KEYS.includes(focusedKey ?? '') ? 'minutes.quorum.title' : 'minutes.identity')
      }
      onClose={() => form.guardDiscard(finishEditing)}
      footer={
        <>
          <SaveFailureBanner />
          <Button label={t('common.done')} onPress={() => form.proceedIfValid(finishEditing)} />
        </>
      }
    >
      {renderQuote(suggestion)}
      {columns.map((column) => (
        <Column key={column.key} gap="sm">
          <ValueField
            column={column}
            form={form}
            view={view}
            hasFocus={column.key === focusedKey}
            {...(column.key === 'hijriDate' && hijriProps)}
          />
          {(!section || column.key === focusedKey) && renderQuote(fields[column.key])}
          <ReviewBanner value={fields[column.key]} onConfirm={() => saveValue(column)} />
        </Column>
      ))}
    </Sheet>
  )
}
