import type { Task, TaskStatus } from '@tadween/domain/records/task.ts'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { FlatList, Pressable } from 'react-native'
import { useToday } from '#src/app/useClock.ts'
import { AppText } from '#src/components/AppText.tsx'
import { Button } from '#src/components/Button.tsx'
import { Chip } from '#src/components/Chip.tsx'
import { Icon } from '#src/components/Icon.tsx'
import { Row } from '#src/components/Stack.tsx'
import { QueryView } from '#src/components/StateViews.tsx'
import { useDatabaseQuery } from '#src/db/useDatabaseQuery.ts'
import { createStylesHook } from '#src/theme/theme.ts'
import { MIN_TARGET_SIZE, SPACING } from '#src/theme/tokens.ts'
import { listTaskGroups, type TaskFilter, type TaskGroup } from './repository.ts'
import { TaskRow } from './TaskRow.tsx'

const PAGE_SIZE = 20

type ListItem = { key: string } & (
  { type: 'header' | 'more'; group: TaskGroup } | { type: 'task'; task: Task }
)

function listGroupItems(group: TaskGroup): ListItem[] {
  const items: ListItem[] = [
    { key: group.status, type: 'header', group },
    ...group.tasks.map((task) => ({ key: task.id, type: 'task', task }) as const),
  ]
  const hasMore = group.tasks.length > 0 && group.tasks.length < group.taskCount
  return hasMore ? [...items, { key: `${group.status}:more`, type: 'more', group }] : items
}

interface TaskListProps {
  filter: TaskFilter
  emptyState: ReactElement
  /** Drawn after the last group. */
  footer?: ReactElement
}

/** Tasks grouped by status. Each group collapses, and loads a page at a time. */
export function TaskList({ filter, emptyState, footer }: TaskListProps) {
  const { t } = useTranslation()
  const styles = useStyles()
  const today = useToday()
  const [rowCounts, setRowCounts] = useState<Record<TaskStatus, number>>({
    open: PAGE_SIZE,
    in_progress: PAGE_SIZE,
    done: PAGE_SIZE,
  })
  const query = useDatabaseQuery(
    ['taskGroups', filter, today, rowCounts],
    (scope) => listTaskGroups(scope, filter, today, rowCounts),
    { keepsPreviousData: true }
  )

  function renderItem({ item }: { item: ListItem }) {
    if (item.type === 'task') return <TaskRow task={item.task} today={today} />
    const { status, taskCount, tasks } = item.group
    const setRowCount = (rowCount: number) => setRowCounts({ ...rowCounts, [status]: rowCount })
    if (item.type === 'more')
      return (
        <Button
          variant="plain"
          size="compact"
          label={t('tasks.showMore')}
          onPress={() => setRowCount(tasks.length * 3)}
        />
      )
    const isExpanded = tasks.length > 0
    return (
      <Pressable
        role="button"
        aria-expanded={isExpanded}
        onPress={() => setRowCount(isExpanded ? 0 : PAGE_SIZE)}
        style={({ pressed }) => [styles.header, pressed && styles.pressed]}
      >
        <Row isFlexible>
          <AppText variant="bodyStrong">{t(`tasks.statuses.${status}`)}</AppText>
          <Chip label={String(taskCount)} />
        </Row>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} color="textMuted" />
      </Pressable>
    )
  }

  return (
    <QueryView query={query}>
      {(groups) => (
        <FlatList
          data={groups.flatMap(listGroupItems)}
          renderItem={renderItem}
          ListEmptyComponent={emptyState}
          ListFooterComponent={groups.length > 0 ? footer : null}
          initialNumToRender={9}
          windowSize={3}
          contentContainerStyle={styles.content}
        />
      )}
    </QueryView>
  )
}

const useStyles = createStylesHook((colors) => ({
  content: { flexGrow: 1, paddingBottom: SPACING.lg },
  header: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: SPACING.sm,
    paddingHorizontal: SPACING.lg,
  },
  pressed: { backgroundColor: colors.surface },
}))
