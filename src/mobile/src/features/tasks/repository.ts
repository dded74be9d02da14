import type { Action } from '@tadween/domain/minutes/schema.ts'
import { createTaskFromAction } from '@tadween/domain/rules/taskFromAction.ts'
import type { Scope } from '#src/db/database.ts'
import { findUpdatedAt, saveRecord } from '#src/db/records.ts'

export async function syncTasksWithActions(
  scope: Scope,
  recordingId: string,
  actions: Action[]
): Promise<void> {
  for (const action of actions) {
    const task = createTaskFromAction(
      recordingId,
      action,
      new Date(scope.serverAdjustedNowMs).toISOString()
    )
    if (!(await findUpdatedAt(scope, 'task', task.id))) await saveRecord(scope, 'task', task)
  }
}
