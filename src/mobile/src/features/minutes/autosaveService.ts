import type { MinutesEdit } from '@tadween/domain/minutes/edits.ts'
import { createStore } from 'zustand'
import { createRetryLoop } from '#src/api/retryLoop.ts'
import type { AppCore } from '#src/app/core.ts'
import type { Scope } from '#src/db/database.ts'
import { findRecord } from '#src/db/records.ts'
import { saveMinutesChange } from './repository.ts'

export interface QueuedEdit {
  minutesId: string
  edit: MinutesEdit
  /** See `saveMinutesChange`. */
  isTranslation?: boolean
}

/**
 * Writes each edit at once, with no typing delay, applied to the stored minutes. Edits made during
 * a write share the next one. A failed write is retried, also after the editor has closed.
 */
export function startMinutesAutosave({
  database,
  feedback,
}: Pick<AppCore, 'database' | 'feedback'>) {
  const store = createStore<{ failure: { error: unknown; edits: QueuedEdit[] } | null }>(() => ({
    failure: null,
  }))
  const queue: QueuedEdit[] = []

  /** Saves the leading edits that have the same target, and resolves their number. */
  async function saveBatch(
    scope: Scope,
    { minutesId, isTranslation }: QueuedEdit
  ): Promise<number> {
    const stored = await findRecord(scope, 'minutes', minutesId)
    const endIndex = queue.findIndex(
      (next) => next.minutesId !== minutesId || next.isTranslation !== isTranslation
    )
    const batch = queue.slice(0, endIndex < 0 ? undefined : endIndex)
    if (stored?.approvalStatus === 'draft') {
      const edited = batch.reduce((minutes, { edit }) => edit(minutes), stored)
      await saveMinutesChange(scope, stored, edited, isTranslation)
    }
    return batch.length
  }

  const loop = createRetryLoop(
    async () => {
      while (queue[0]) {
        const firstEdit = queue[0]
        queue.splice(0, await database.write((scope) => saveBatch(scope, firstEdit)))
      }
      if (store.getState().failure) store.setState({ failure: null })
      return null
    },
    (error) => {
      if (!store.getState().failure) feedback.showError(error)
      store.setState({ failure: { error, edits: [...queue] } })
    }
  )

  function queueEdit(edit: QueuedEdit): void {
    queue.push(edit)
    void loop.requestRun()
  }

  /** Resolves once every queued edit is stored, and rejects when the write fails. */
  async function flushEdits(): Promise<void> {
    await loop.requestRun()
    const { failure } = store.getState()
    if (failure) throw failure.error
  }

  return { store, queueEdit, flushEdits }
}
