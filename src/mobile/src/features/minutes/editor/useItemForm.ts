import { deleteItem, editItem } from '@tadween/domain/minutes/edits.ts'
import {
  getItemValue,
  listItemColumns,
  setItemValue,
  type ItemColumn,
} from '@tadween/domain/minutes/itemColumns.ts'
import { getCollection, getSuggestionCollection, type Item } from '@tadween/domain/minutes/items.ts'
import { isTranslationEdit } from '@tadween/domain/minutes/translation.ts'
import type { Section } from '@tadween/domain/templates/types.ts'
import { useTranslation } from 'react-i18next'
import { useLanguage } from '#src/i18n/useLanguage.ts'
import { isCalculated } from '../document/documentRows.ts'
import type { MinutesView } from '../useMinutesView.ts'
import { useMinutesEditor } from './useMinutesEditor.ts'
import { useValueForm } from './useValueForm.ts'
import { inflectRole } from './valueOptions.ts'

export interface ItemTarget {
  section: Section
  /** As it was when the sheet opened. A new item is stored at its first change. */
  item: Item
  isNew?: boolean
  /** The quote from which the user fills a new row. */
  suggestion?: Item
}

/** Leaves out what cannot apply, such as the proxy of someone who is present. */
function isRelevant({ key }: ItemColumn, item: Item, { template, minutes }: MinutesView): boolean {
  const isAbsent = item.status === 'excused' || item.status === 'absent'
  const relevanceByKey: Record<string, boolean> = {
    absenceReason: isAbsent,
    proxyName: isAbsent,
    isFeminine: minutes.language === 'ar',
    isNonMember: Boolean(template.quorum ?? minutes.identity.quorumRule),
    agendaItemId: minutes.agenda.length > 0,
    decisionId: minutes.decisions.length > 0,
  }
  return Boolean(item.cells) || (relevanceByKey[key] ?? true)
}

/** `item` is the target's item as it is stored now. */
export function useItemForm(view: MinutesView, target: ItemTarget, item: Item) {
  const { section, item: initialItem, isNew, suggestion } = target
  const { t } = useTranslation()
  const heading = section.heading[useLanguage()]
  const { applyEdit, deleteWithUndo } = useMinutesEditor(view.minutes.id)
  const collection = getCollection(section)
  const columns = listItemColumns(section)
    .filter((column) => !isCalculated(section, column))
    .filter((column) => getItemValue(initialItem, column.key) || isRelevant(column, item, view))

  function saveValue(column: ItemColumn, value: string) {
    const isTranslation = isTranslationEdit(initialItem, column)
    const keptFlags = item.needsTranslation && !isTranslation && { needsTranslation: true }
    const applyValue = (stored: Item) => ({
      ...setItemValue(stored, column.key, value),
      ...keptFlags,
    })
    applyEdit((minutes) => editItem(minutes, collection, initialItem, applyValue), isTranslation)
  }
  const form = useValueForm(view.minutes.language, (key) => getItemValue(item, key), saveValue)

  function setInput(column: ItemColumn, input: string) {
    form.setInput(column, input)
    const roleColumn = column.key === 'isFeminine' && columns.find(({ key }) => key === 'role')
    if (!roleColumn) return
    const role = inflectRole(view, form.getInput(roleColumn), input !== '')
    if (role !== form.getInput(roleColumn)) form.setInput(roleColumn, role)
  }

  function removeItem(restorableItem: Item) {
    deleteWithUndo(collection, restorableItem, t('minutes.deleted', { heading }))
  }

  /** Removes an item that was left blank, or else the suggestion that it was filled from. */
  function finishEditing() {
    if (!form.isTouched) return
    const isBlank = columns
      .filter(({ type, subtype }) => item.cells || (type === 'text' && subtype !== 'agendaItem'))
      .every((column) => form.getInput(column).trim() === '')
    if (isBlank && isNew) {
      applyEdit((minutes) =>
        deleteItem(minutes, collection, { ...initialItem, sourceRange: undefined })
      )
    } else if (isBlank) {
      removeItem(initialItem)
    } else if (suggestion) {
      applyEdit((minutes) => deleteItem(minutes, getSuggestionCollection(section.id), suggestion))
    }
  }

  return { columns, form: { ...form, setInput }, removeItem, finishEditing }
}
