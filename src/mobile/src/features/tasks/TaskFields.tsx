import { taskStatusSchema } from '@tadween/domain/records/task.ts'
import {
  getProgressForStatus,
  getStatusForProgress,
  type TaskForm,
} from '@tadween/domain/rules/task.ts'
import { useController, type Control } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { AppText } from '#src/components/AppText.tsx'
import { DateField } from '#src/components/DateField.tsx'
import { Field } from '#src/components/Field.tsx'
import { SegmentedControl } from '#src/components/SegmentedControl.tsx'
import { Slider } from '#src/components/Slider.tsx'
import { Column, Row } from '#src/components/Stack.tsx'
import { TextField } from '#src/components/TextField.tsx'
import { usePriorityOptions } from './TaskFilters.tsx'

export function TaskFields({ control, isNew }: { control: Control<TaskForm>; isNew: boolean }) {
  const { t } = useTranslation()
  const { field: title, fieldState: titleState } = useController({ control, name: 'title' })
  const { field: owner } = useController({ control, name: 'owner' })
  const { field: due } = useController({ control, name: 'due' })
  const { field: priority } = useController({ control, name: 'priority' })
  const { field: progress } = useController({ control, name: 'progress' })
  return (
    <>
      <TextField
        label={t('tasks.titleLabel')}
        value={title.value}
        onChangeText={title.onChange}
        error={titleState.error && t('tasks.titleRequired')}
        autoFocus={isNew}
        multiline
        style={styles.title}
      />
      <TextField label={t('tasks.owner')} value={owner.value} onChangeText={owner.onChange} />
      <DateField label={t('tasks.due')} value={due.value} onChange={due.onChange} isClearable />
      <Field label={t('tasks.priority')}>
        <SegmentedControl
          label={t('tasks.priority')}
          value={priority.value}
          options={usePriorityOptions()}
          onChange={priority.onChange}
        />
      </Field>
      <Field label={t('tasks.progress')}>
        <SegmentedControl
          label={t('tasks.status')}
          value={getStatusForProgress(progress.value)}
          options={taskStatusSchema.options.map((value) => ({
            value,
            label: t(`tasks.statuses.${value}`),
          }))}
          onChange={(status) => progress.onChange(getProgressForStatus(status, progress.value))}
        />
        <Row>
          <Column isFlexible>
            <Slider
              label={t('tasks.progress')}
              value={progress.value}
              maximum={100}
              step={5}
              onDrag={progress.onChange}
              onChange={progress.onChange}
            />
          </Column>
          <AppText
            variant="bodyStrong"
            color="primary"
            align="end"
            style={styles.percent}
          >{`${progress.value}%`}</AppText>
        </Row>
      </Field>
    </>
  )
}

const styles = StyleSheet.create({ title: { minHeight: 72 }, percent: { minWidth: 48 } })
