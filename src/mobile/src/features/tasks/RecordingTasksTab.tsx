import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { Button, type ButtonProps } from '#src/components/Button.tsx'
import { EmptyState } from '#src/components/StateViews.tsx'
import { TaskList } from './TaskList.tsx'

export function RecordingTasksTab({ recordingId }: { recordingId: string }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const addAction: ButtonProps = {
    icon: 'plus',
    label: t('tasks.add'),
    onPress: () => navigation.navigate('TaskEditor', { recordingId }),
  }
  return (
    <TaskList
      filter={{ recordingId }}
      emptyState={
        <EmptyState
          icon="square-check-big"
          title={t('tasks.emptyTitle')}
          message={t('tasks.emptyMessage')}
          action={addAction}
        />
      }
      footer={<Button {...addAction} variant="plain" />}
    />
  )
}
