import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { IconButton } from '#src/components/Button.tsx'
import { Screen, ScreenToolbar } from '#src/components/Screen.tsx'
import { EmptyState } from '#src/components/StateViews.tsx'
import type { TaskFilter } from '#src/features/tasks/repository.ts'
import { TaskFilters } from '#src/features/tasks/TaskFilters.tsx'
import { TaskList } from '#src/features/tasks/TaskList.tsx'

export function TasksScreen() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const [filter, setFilter] = useState<TaskFilter>({})
  return (
    <Screen
      isTab
      title={t('common.tabs.Tasks')}
      actions={
        <IconButton
          variant="primary"
          icon="plus"
          label={t('tasks.add')}
          onPress={() => navigation.navigate('TaskEditor')}
        />
      }
    >
      <ScreenToolbar>
        <TaskFilters filter={filter} onChange={setFilter} />
      </ScreenToolbar>
      <TaskList
        filter={filter}
        emptyState={
          Object.values(filter).some(Boolean) ? (
            <EmptyState
              icon="search-x"
              title={t('tasks.noMatchTitle')}
              action={{ label: t('tasks.clearFilters'), onPress: () => setFilter({}) }}
            />
          ) : (
            <EmptyState
              icon="square-check-big"
              title={t('tasks.emptyTitle')}
              message={t('tasks.emptyMessage')}
            />
          )
        }
      />
    </Screen>
  )
}
