import { zodResolver } from '@hookform/resolvers/zod'
import type { Task } from '@tadween/domain/records/task.ts'
import { taskFormSchema, type TaskChanges, type TaskForm } from '@tadween/domain/rules/task.ts'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { useApp } from '#src/app/AppContext.ts'
import { Button, IconButton } from '#src/components/Button.tsx'
import { Screen, ScrollContent } from '#src/components/Screen.tsx'
import { useFormExit } from '#src/components/useFormExit.ts'
import { deleteRecord, saveRecord } from '#src/db/records.ts'
import { RecordingLinkRow } from '#src/features/recordings/RecordingLinkRow.tsx'
import { saveTaskChanges } from './repository.ts'
import { TaskFields } from './TaskFields.tsx'

export function TaskEditor({ task, isNew }: { task: Task; isNew: boolean }) {
  const { t } = useTranslation()
  const { database, feedback, reminders } = useApp()
  const { title, owner, priority, due, progress } = task
  const { control, handleSubmit, formState } = useForm<TaskForm>({
    resolver: zodResolver(taskFormSchema),
    defaultValues: { title, owner: owner ?? '', priority, due, progress },
  })
  const { isDirty, dirtyFields } = formState
  const exitForm = useFormExit(isDirty)

  async function saveTask(form: TaskForm) {
    // Only the changed fields are written, so that a change made elsewhere meanwhile survives.
    const changes: TaskChanges = Object.fromEntries(
      Object.entries({ ...form, owner: form.owner || null }).filter(([name]) => name in dirtyFields)
    )
    if (isDirty) await database.write((scope) => saveTaskChanges(scope, task, changes))
    exitForm()
    if (changes.due) await reminders.requestPermission()
  }

  async function deleteTask() {
    await database.write((scope) => deleteRecord(scope, 'task', task.id))
    exitForm()
    feedback.showUndoToast(t('tasks.deleted'), () =>
      database.write((scope) => saveRecord(scope, 'task', task))
    )
  }

  return (
    <Screen
      title={t(isNew ? 'tasks.newTitle' : 'tasks.editTitle')}
      actions={
        !isNew && (
          <IconButton
            variant="muted"
            icon="trash-2"
            label={t('tasks.delete')}
            onPress={deleteTask}
          />
        )
      }
      footer={<Button label={t('common.save')} onPress={handleSubmit(saveTask)} />}
    >
      <ScrollContent>
        {task.recordingId && (
          <RecordingLinkRow recordingId={task.recordingId} sourceRange={task.sourceRange} />
        )}
        <TaskFields control={control} isNew={isNew} />
      </ScrollContent>
    </Screen>
  )
}
