import { deleteItem, editItem, swapItems } from '@tadween/domain/minutes/edits.ts'
import {
  getItemValue,
  listItemColumns,
  setItemValue,
  type ItemColumn,
} from '@tadween/domain/minutes/itemColumns.ts'
import { getCollection, getSuggestionCollection, type Item } from '@tadween/domain/minutes/items.ts'
import type { Section } from '@tadween/domain/templates/types.ts'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { Button, IconButton } from '#src/components/Button.tsx'
import { Sheet } from '#src/components/Sheet.tsx'
import { Column, layoutStyles, Row } from '#src/components/Stack.tsx'
import { useLanguage } from '#src/i18n/useLanguage.ts'
import { groupItems, isCalculated } from '../document/documentRows.ts'
import type { MinutesView } from '../useMinutesView.ts'
import { ReviewBanner } from './ReviewBanner.tsx'
import { SaveFailureBanner } from './SaveFailureBanner.tsx'
import { SourceQuote } from './SourceQuote.tsx'
import { awaitsTranslation, useMinutesEditor } from './useMinutesEditor.ts'
import { useValueForm } from './useValueForm.ts'
import { ValueField } from './ValueField.tsx'
import { inflectRole } from './valueOptions.ts'

export interface ItemTarget {
  section: Section
  /** As it was when the sheet opened. A new item is stored at its first change. */
  item: Item
  isNew?: boolean
  /** The quote from which the user fills a new row. */
  suggestion?: Item
}

interface ItemSheetProps extends ItemTarget {
  view: MinutesView
  onAddAnother: () => void
  onClose: () => void
}

export function ItemSheet(props: ItemSheetProps) {
  const { view, section, item: initialItem, isNew, suggestion, onAddAnother, onClose } = props
  const { minutes } = view
  const { t } = useTranslation()
  const heading = section.heading[useLanguage()]
  const { applyEdit, deleteWithUndo } = useMinutesEditor(minutes.id)
  const collection = getCollection(section)
  const isOpenItem = ({ id }: Item) => id === initialItem.id
  const siblings =
    groupItems(section, minutes).find(({ items }) => items.some(isOpenItem))?.items ?? []
  const index = siblings.findIndex(isOpenItem)
  const item = siblings[index] ?? initialItem
  const columns = listItemColumns(section).filter((column) => !isCalculated(section, column))
  const countColumns = columns.filter(({ subtype }) => subtype === 'count')

  function changeItem(change?: (storedItem: Item) => Item) {
    applyEdit(
      (stored) => editItem(stored, collection, initialItem, change),
      awaitsTranslation(initialItem)
    )
  }

  const form = useValueForm(
    minutes.language,
    (key) => getItemValue(item, key),
    (key, value) =>
      changeItem((storedItem) => {
        const changedItem = setItemValue(storedItem, key, value)
        if (key !== 'isFeminine' || !changedItem.role) return changedItem
        return { ...changedItem, role: inflectRole(view, changedItem.role, value !== '') }
      })
  )

  function removeItem(restorableItem: Item) {
    deleteWithUndo(collection, restorableItem, t('minutes.deleted', { heading }))
  }

  function finishEditing(proceed: () => void) {
    const isBlank = columns
      .filter(({ type, subtype }) => item.cells || (type === 'text' && subtype !== 'agendaItem'))
      .every((column) => form.getInput(column).trim() === '')
    if (form.isTouched && isBlank) {
      if (isNew) applyEdit((stored) => deleteItem(stored, collection, initialItem))
      else removeItem(initialItem)
    } else if (form.isTouched && suggestion) {
      applyEdit((stored) => deleteItem(stored, getSuggestionCollection(section.id), suggestion))
    }
    proceed()
  }

  function renderField(column: ItemColumn) {
    const hasFocus = isNew && column === columns[0]
    return (
      <ValueField key={column.key} column={column} form={form} view={view} hasFocus={hasFocus} />
    )
  }

  function renderMoveButton(offset: -1 | 1) {
    const neighbour = siblings[index + offset]
    return (
      <IconButton
        icon={offset < 0 ? 'arrow-up' : 'arrow-down'}
        label={t(offset < 0 ? 'minutes.moveUp' : 'minutes.moveDown')}
        isDisabled={!neighbour}
        onPress={() =>
          neighbour && applyEdit((stored) => swapItems(stored, collection, item.id, neighbour.id))
        }
      />
    )
  }

  const hasSiblings = !isNew && siblings.length > 1
  return (
    <Sheet
      title={
        hasSiblings
          ? t('minutes.itemTitle', { heading, number: index + 1, total: siblings.length })
          : heading
      }
      onClose={() => form.guardDiscard(() => finishEditing(onClose))}
      footer={
        <>
          <SaveFailureBanner />
          <Row>
            {isNew ? (
              <Button
                variant="tinted"
                label={t('minutes.addAnother')}
                isDisabled={!form.isTouched}
                onPress={() => form.proceedIfValid(() => finishEditing(onAddAnother))}
              />
            ) : (
              <IconButton
                variant="dangerTinted"
                icon="trash-2"
                iconSize={20}
                label={t('common.delete')}
                onPress={() => {
                  removeItem(item)
                  onClose()
                }}
              />
            )}
            {hasSiblings && renderMoveButton(-1)}
            {hasSiblings && renderMoveButton(1)}
            <Button
              label={t('common.done')}
              onPress={() => form.proceedIfValid(() => finishEditing(onClose))}
              style={layoutStyles.flexible}
            />
          </Row>
        </>
      }
    >
      <ReviewBanner value={item} onConfirm={() => changeItem()} />
      {item.sourceRange && (
        <SourceQuote recordingId={minutes.recordingId} sourceRange={item.sourceRange} />
      )}
      {columns.map((column) => {
        if (column.subtype !== 'count') return renderField(column)
        return (
          column === countColumns[0] && (
            <Row key={column.key} style={styles.counts}>
              {countColumns.map((countColumn) => (
                <Column key={countColumn.key} isFlexible>
                  {renderField(countColumn)}
                </Column>
              ))}
            </Row>
          )
        )
      })}
    </Sheet>
  )
}

const styles = StyleSheet.create({ counts: { alignItems: 'flex-start' } })
