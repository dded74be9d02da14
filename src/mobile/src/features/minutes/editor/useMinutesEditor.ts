import { deleteItem, restoreItem, type MinutesEdit } from '@tadween/domain/minutes/edits.ts'
import { listItems, type Item } from '@tadween/domain/minutes/items.ts'
import { useMemo } from 'react'
import { useApp } from '#src/app/AppContext.ts'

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
