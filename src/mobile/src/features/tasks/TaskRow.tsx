import { useNavigation } from '@react-navigation/native'
import type { Task } from '@tadween/domain/records/task.ts'
import { isTaskOverdue } from '@tadween/domain/rules/task.ts'
import { isolateText } from '@tadween/domain/text/direction.ts'
import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, View } from 'react-native'
import { useApp } from '#src/app/AppContext.ts'
import { AppText } from '#src/components/AppText.tsx'
import { Chip } from '#src/components/Chip.tsx'
import { Icon, type IconName } from '#src/components/Icon.tsx'
import { ProgressTrack } from '#src/components/ProgressBar.tsx'
import { Column, layoutStyles, Row } from '#src/components/Stack.tsx'
import { formatRelativeDate } from '#src/features/calendar/calendarText.ts'
import { useLanguage } from '#src/i18n/useLanguage.ts'
import { createStylesHook } from '#src/theme/theme.ts'
import { RADII, SPACING } from '#src/theme/tokens.ts'
import { saveTaskChanges } from './repository.ts'

function TaskFact({ icon, text }: { icon: IconName; text: string }) {
  return (
    <Row gap="xs" style={layoutStyles.shrinkable}>
      <Icon name={icon} size={14} color="textMuted" />
      <AppText
        variant="caption"
        color="textMuted"
        numberOfLines={1}
        style={layoutStyles.shrinkable}
      >
        {text}
      </AppText>
    </Row>
  )
}

export const TaskRow = memo(function TaskRow({ task, today }: { task: Task; today: string }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { database, feedback } = useApp()
  const language = useLanguage()
  const styles = useStyles()
  const isDone = task.status === 'done'
  const dueText = task.due && formatRelativeDate(task.due, today, language, t)
  const setProgress = (progress: number) =>
    database.write((scope) => saveTaskChanges(scope, task, { progress }))

  async function toggleCompletion() {
    await setProgress(isDone ? 0 : 100)
    if (!isDone) feedback.showUndoToast(t('tasks.completed'), () => setProgress(task.progress))
  }

  return (
    <View style={styles.row}>
      <Pressable
        role="checkbox"
        aria-checked={isDone}
        aria-label={t('tasks.complete', { title: isolateText(task.title) })}
        onPress={() => toggleCompletion().catch(feedback.showError)}
        style={({ pressed }) => [styles.checkbox, pressed && styles.pressed]}
      >
        <Icon
          name={isDone ? 'circle-check' : 'circle'}
          size={24}
          color={isDone ? 'primary' : 'textMuted'}
        />
      </Pressable>
      <Pressable
        role="button"
        onPress={() => navigation.navigate('TaskEditor', { taskId: task.id })}
        style={({ pressed }) => [styles.body, pressed && styles.pressed]}
      >
        <AppText
          color={isDone ? 'textMuted' : 'text'}
          numberOfLines={3}
          style={isDone && styles.doneTitle}
        >
          {task.title}
        </AppText>
        <View style={styles.facts}>
          {dueText &&
            (isTaskOverdue(task, today) ? (
              <Chip
                tone="warning"
                icon="clock-alert"
                label={`${t('tasks.overdue')} · ${dueText}`}
              />
            ) : (
              <TaskFact icon="calendar" text={dueText} />
            ))}
          {task.owner ? <TaskFact icon="user" text={task.owner} /> : null}
          {task.priority === 'high' && !isDone && (
            <Chip tone="primary" icon="flag" label={t('tasks.highPriority')} />
          )}
        </View>
        {task.status === 'in_progress' && (
          <Row>
            <Column isFlexible>
              <ProgressTrack fraction={task.progress / 100} />
            </Column>
            <AppText variant="small" color="primary">{`${task.progress}%`}</AppText>
          </Row>
        )}
      </Pressable>
    </View>
  )
})

const useStyles = createStylesHook((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    paddingStart: SPACING.xs,
    paddingEnd: SPACING.lg,
  },
  checkbox: { padding: SPACING.md, borderRadius: RADII.full },
  body: {
    flex: 1,
    paddingVertical: SPACING.md,
    gap: SPACING.xxs,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  facts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.md,
    rowGap: SPACING.xxs,
  },
  doneTitle: { textDecorationLine: 'line-through' },
  pressed: { backgroundColor: colors.surface },
}))
