import { editItem, swapItems } from '@tadween/domain/minutes/edits.ts'
import type { ItemColumn } from '@tadween/domain/minutes/itemColumns.ts'
import { getCollection, type Item } from '@tadween/domain/minutes/items.ts'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { Button, IconButton } from '#src/components/Button.tsx'
import { Sheet } from '#src/components/Sheet.tsx'
import { Column, layoutStyles, Row } from '#src/components/Stack.tsx'
import { useLanguage } from '#src/i18n/useLanguage.ts'
import { groupItems } from '../document/documentRows.ts'
import type { MinutesView } from '../useMinutesView.ts'
import { ReviewBanner } from './ReviewBanner.tsx'
import { SaveFailureBanner } from './SaveFailureBanner.tsx'
import { SourceQuote } from './SourceQuote.tsx'
import { useItemForm, type ItemTarget } from './useItemForm.ts'
import { useMinutesEditor } from './useMinutesEditor.ts'
import { ValueField } from './ValueField.tsx'

interface ItemSheetProps {
  view: MinutesView
  target: ItemTarget
  onAddAnother: () => void
  onClose: () => void
}

export function ItemSheet({ view, target, onAddAnother, onClose }: ItemSheetProps) {
  const { minutes } = view
  const { section, isNew } = target
  const { t } = useTranslation()
  const heading = section.heading[useLanguage()]
  const { applyEdit } = useMinutesEditor(minutes.id)
  const collection = getCollection(section)
  const isOpenItem = ({ id }: Item) => id === target.item.id
  const siblings =
    groupItems(section, minutes).find(({ items }) => items.some(isOpenItem))?.items ?? []
  const index = siblings.findIndex(isOpenItem)
  const item = siblings[index] ?? target.item
  const { columns, form, removeItem, finishEditing } = useItemForm(view, target, item)
  const countColumns = columns.filter(({ subtype }) => subtype === 'count')
  const hasSiblings = !isNew && siblings.length > 1

  function leaveItem(proceed = onClose) {
    finishEditing()
    proceed()
  }

  function deleteAndClose() {
    removeItem(item)
    onClose()
  }

  function renderField(column: ItemColumn) {
    const hasFocus = isNew && column === columns[0]
    return <ValueField key={column.key} {...{ column, form, view, hasFocus }} />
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

  return (
    <Sheet
      title={
        hasSiblings
          ? t('minutes.itemTitle', { heading, number: index + 1, total: siblings.length })
          : heading
      }
      onClose={() => form.guardDiscard(leaveItem)}
      footer={
        <>
          <SaveFailureBanner />
          <Row>
            {isNew ? (
              <Button
                variant="tinted"
                label={t('minutes.addAnother')}
                isDisabled={!form.isTouched}
                onPress={() => form.proceedIfValid(() => leaveItem(onAddAnother))}
              />
            ) : (
              <IconButton
                variant="dangerTinted"
                icon="trash-2"
                iconSize={20}
                label={t('common.delete')}
                onPress={deleteAndClose}
              />
            )}
            {hasSiblings && renderMoveButton(-1)}
            {hasSiblings && renderMoveButton(1)}
            <Button
              label={t('common.done')}
              onPress={() => form.proceedIfValid(leaveItem)}
              style={layoutStyles.flexible}
            />
          </Row>
        </>
      }
    >
      <ReviewBanner
        value={item}
        onConfirm={() => applyEdit((stored) => editItem(stored, collection, item))}
      />
      {item.sourceRange && (
        <SourceQuote recordingId={minutes.recordingId} sourceRange={item.sourceRange} />
      )}
      {columns.map((column) => {
        if (column.subtype !== 'count') return renderField(column)
        if (column !== countColumns[0]) return null
        return (
          <Row key={column.key} style={styles.counts}>
            {countColumns.map((countColumn) => (
              <Column key={countColumn.key} isFlexible>
                {renderField(countColumn)}
              </Column>
            ))}
          </Row>
        )
      })}
    </Sheet>
  )
}

const styles = StyleSheet.create({ counts: { alignItems: 'flex-start' } })
