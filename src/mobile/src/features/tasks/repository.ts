import type { Action } from '@tadween/domain/minutes/schema.ts'
import type { Priority } from '@tadween/domain/primitives.ts'
import { taskStatusSchema, type Task, type TaskStatus } from '@tadween/domain/records/task.ts'
import { applyTaskChanges, type TaskChanges } from '@tadween/domain/rules/task.ts'
import {
  createTaskFromAction,
  isTaskUntouched,
  updateTaskFromAction,
} from '@tadween/domain/rules/taskFromAction.ts'
import { addCalendarDays } from '@tadween/domain/time/zonedTime.ts'
import { and, between, desc, eq, inArray, isNull, lt, ne, sql, type SQL } from 'drizzle-orm'
import { deleteRecordAutomatically, isDeletedByUser } from '#src/db/automaticDeletions.ts'
import type { Scope } from '#src/db/database.ts'
import { findRecord, listRecords, saveRecord } from '#src/db/records.ts'
import { recordings, tasks } from '#src/db/schema.ts'

export const DUE_FILTERS = ['overdue', 'today', 'week', 'none'] as const

export interface TaskFilter {
  priority?: Priority
  due?: (typeof DUE_FILTERS)[number]
  recordingId?: string
}

export interface TaskGroup {
  status: TaskStatus
  taskCount: number
  /** The first tasks of the group. */
  tasks: Task[]
}

const PENDING_ORDER = [
  sql`${tasks.due} nulls last`,
  sql`case ${tasks.priority} when 'high' then 0 when 'medium' then 1 else 2 end`,
  desc(tasks.createdAt),
  tasks.title,
]

function matchFilter({ priority, due, recordingId }: TaskFilter, today: string): SQL | undefined {
  const dueConditions = {
    overdue: and(lt(tasks.due, today), ne(tasks.status, 'done')),
    today: eq(tasks.due, today),
    week: between(tasks.due, today, addCalendarDays(today, 7)),
    none: isNull(tasks.due),
  }
  return and(
    priority && eq(tasks.priority, priority),
    due && dueConditions[due],
    recordingId ? eq(tasks.recordingId, recordingId) : undefined
  )
}

export async function listTaskGroups(
  scope: Scope,
  filter: TaskFilter,
  today: string,
  rowCounts: Record<TaskStatus, number>
): Promise<TaskGroup[]> {
  const groups: TaskGroup[] = []
  for (const status of taskStatusSchema.options) {
    const condition = and(
      eq(tasks.ownerId, scope.ownerId),
      eq(tasks.status, status),
      matchFilter(filter, today)
    )
    const taskCount = await scope.orm.$count(tasks, condition)
    if (taskCount === 0) continue
    const order = status === 'done' ? [desc(tasks.updatedAt)] : PENDING_ORDER
    groups.push({
      status,
      taskCount,
      tasks: await scope.orm
        .select()
        .from(tasks)
        .where(condition)
        .orderBy(...order)
        .limit(rowCounts[status]),
    })
  }
  return groups
}

export function listRecordingsWithTasks({ orm, ownerId }: Scope) {
  const recordingIds = orm
    .select({ id: tasks.recordingId })
    .from(tasks)
    .where(eq(tasks.ownerId, ownerId))
  const { id, title, createdAt, timeZone } = recordings
  return orm
    .select({ id, title, createdAt, timeZone })
    .from(recordings)
    .where(and(eq(recordings.ownerId, ownerId), inArray(id, recordingIds)))
    .orderBy(desc(createdAt))
}

/** Applies `changes` to the stored task, or to `task` when none is stored. */
export async function saveTaskChanges(
  scope: Scope,
  task: Task,
  changes: TaskChanges
): Promise<void> {
  await saveRecord(
    scope,
    'task',
    applyTaskChanges((await findRecord(scope, 'task', task.id)) ?? task, changes)
  )
}

/** Syncs a recording's tasks with `actions`, except the tasks that the user deleted. */
export async function syncTasksWithActions(
  scope: Scope,
  recordingId: string,
  actions: Action[]
): Promise<void> {
  const storedTasks = await listRecords(scope, 'task', eq(tasks.recordingId, recordingId))
  const unmatchedTasks = new Map(
    storedTasks.filter((task) => task.actionId).map((task) => [task.id, task])
  )
  const createdAt = new Date(scope.serverAdjustedNowMs).toISOString()

  for (const action of actions) {
    const actionTask = createTaskFromAction(recordingId, action, createdAt)
    const storedTask = unmatchedTasks.get(actionTask.id)
    unmatchedTasks.delete(actionTask.id)
    if (action.text.trim() === '') continue
    if (storedTask) {
      const updatedTask = updateTaskFromAction(storedTask, actionTask)
      if (updatedTask !== storedTask) await saveRecord(scope, 'task', updatedTask)
    } else if (!(await isDeletedByUser(scope, 'task', actionTask.id))) {
      await saveRecord(scope, 'task', actionTask)
    }
  }
  for (const task of unmatchedTasks.values()) {
    if (isTaskUntouched(task)) await deleteRecordAutomatically(scope, 'task', task.id)
  }
}
