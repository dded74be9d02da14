import { createId } from '@tadween/domain/ids.ts'
import { createEmptyTask } from '@tadween/domain/records/task.ts'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { RecordGate } from '#src/components/RecordGate.tsx'
import { TaskEditor } from '#src/features/tasks/TaskEditor.tsx'
import type { ScreenProps } from '#src/navigation/routes.ts'

export function TaskEditorScreen({ route }: ScreenProps<'TaskEditor'>) {
  const { t } = useTranslation()
  const { taskId, recordingId = null } = route.params ?? {}
  const [newTask] = useState(() => ({
    ...createEmptyTask(createId(), new Date().toISOString()),
    recordingId,
  }))
  if (!taskId) return <TaskEditor task={newTask} isNew />
  return (
    <RecordGate
      kind="task"
      id={taskId}
      title={t('tasks.editTitle')}
      missingTitle={t('tasks.missingTitle')}
      keepsDeletedRecord
    >
      {(task) => <TaskEditor task={task} isNew={false} />}
    </RecordGate>
  )
}
