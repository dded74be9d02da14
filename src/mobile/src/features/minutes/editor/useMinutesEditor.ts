import { deleteItem, restoreItem, type MinutesEdit } from '@tadween/domain/minutes/edits.ts'
import { listItems, type Item } from '@tadween/domain/minutes/items.ts'
import type { Provenance } from '@tadween/domain/minutes/schema.ts'
import { useMemo } from 'react'
import { useApp } from '#src/app/AppContext.ts'

/** Whether an edit to `value` brings it level with the other language, and so leaves that current. */
export function awaitsTranslation(value: Provenance | undefined): boolean {
  return Boolean(value?.needsTranslation || value?.isOutOfDate)
}

export function useMinutesEditor(minutesId: string) {
  const { minutesAutosave, feedback } = useApp()
  return useMemo(() => {
    function applyEdit(edit: MinutesEdit, isTranslation = false): void {
      minutesAutosave.queueEdit({ minutesId, edit, isTranslation })
    }

    function deleteWithUndo(collection: string, item: Item, message: string): void {
      let index = 0
      applyEdit((minutes) => {
        index = listItems(minutes, collection).findIndex(({ id }) => id === item.id)
        return deleteItem(minutes, collection, item)
      })
      feedback.showUndoToast(message, () =>
        applyEdit((minutes) => restoreItem(minutes, collection, item, index))
      )
    }

    return { applyEdit, deleteWithUndo }
  }, [minutesAutosave, feedback, minutesId])
}
