import { WORDING } from '@tadween/domain/document/wording.ts'
import { listReviewFlags } from '@tadween/domain/minutes/edits.ts'
import type { Item } from '@tadween/domain/minutes/items.ts'
import type { FieldValue } from '@tadween/domain/minutes/schema.ts'
import { formatValue } from '@tadween/domain/minutes/values.ts'
import { isCustomSection, type Column } from '@tadween/domain/templates/types.ts'
import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { AppText } from '#src/components/AppText.tsx'
import { Button, IconButton } from '#src/components/Button.tsx'
import { Chip } from '#src/components/Chip.tsx'
import { layoutStyles, Row } from '#src/components/Stack.tsx'
import { SourceButton } from '#src/features/player/SourceButton.tsx'
import { useLanguage } from '#src/i18n/useLanguage.ts'
import { createStylesHook } from '#src/theme/theme.ts'
import { MIN_TARGET_SIZE, RADII, SPACING } from '#src/theme/tokens.ts'
import { getChoiceTone } from './describeItem.ts'
import { DocumentLine } from './DocumentLine.tsx'
import { isCalculated } from './documentRows.ts'
import { Fact } from './Fact.tsx'
import { LabelledValue } from './LabelledValue.tsx'
import { ReviewChips } from './ReviewChips.tsx'
import type { SectionRowProps } from './types.ts'

export const HeadingRow = memo(function HeadingRow(
  props: SectionRowProps & { canConfirmEmpty: boolean }
) {
  const { section, language, actions, canConfirmEmpty } = props
  const { t } = useTranslation()
  const styles = useStyles()
  const heading = section.heading[useLanguage()]
  return (
    <Row gap="xxs" style={styles.heading}>
      <Row canWrap isFlexible style={styles.headingText}>
        <AppText role="heading" variant="heading" style={layoutStyles.shrinkable}>
          {section.heading[language]}
        </AppText>
        {section.isHidden && <Chip icon="eye-off" label={t('minutes.hidden', { lng: language })} />}
        {isCustomSection(section) && section.isPrivate && (
          <Chip icon="lock" label={t('minutes.private', { lng: language })} />
        )}
      </Row>
      {actions && canConfirmEmpty && (
        <Button
          variant="muted"
          size="compact"
          icon="square"
          iconSize={16}
          label={t('minutes.none', { lng: language })}
          accessibilityLabel={t('minutes.confirmNone', { heading })}
          onPress={() => actions.setConfirmedEmpty(section, true)}
        />
      )}
      {actions && section.kind !== 'fields' && (
        <IconButton
          icon="plus"
          label={t('minutes.addTo', { heading })}
          onPress={() => actions.openItem(section)}
          style={styles.addButton}
        />
      )}
    </Row>
  )
})

export const EmptyRow = memo(function EmptyRow(props: SectionRowProps & { isConfirmed: boolean }) {
  const { section, language, actions, isConfirmed } = props
  const { t } = useTranslation()
  const styles = useStyles()
  const heading = section.heading[useLanguage()]
  if (!isConfirmed) {
    return (
      <DocumentLine onPress={actions && (() => actions.openItem(section))}>
        <AppText variant="caption" color="textMuted">
          {section.hint?.[language]}
        </AppText>
      </DocumentLine>
    )
  }
  return (
    <Row style={styles.confirmed}>
      <AppText style={layoutStyles.flexible}>{WORDING.none[language]}</AppText>
      {actions && (
        <IconButton
          variant="muted"
          icon="undo-2"
          iconSize={18}
          label={t('minutes.withdrawNone', { heading })}
          onPress={() => actions.setConfirmedEmpty(section, false)}
        />
      )}
    </Row>
  )
})

interface FieldRowProps extends SectionRowProps {
  column: Column
  field?: FieldValue
  decisionLabels?: ReadonlyMap<string, string>
}

export const FieldRow = memo(function FieldRow(props: FieldRowProps) {
  const { section, column, field, language, decisionLabels, actions } = props
  const { t } = useTranslation()
  const isReadOnly = isCalculated(section, column)
  const value = field?.value ?? ''
  const text = value && formatValue(column, value, language, decisionLabels)
  return (
    <DocumentLine
      sourceRange={text ? field?.sourceRange : undefined}
      onPress={
        actions && !isReadOnly ? () => actions.openFields(section.id, column.key) : undefined
      }
    >
      <LabelledValue
        label={column.label[language]}
        {...(isReadOnly && !text
          ? { text: t('minutes.calculated', { lng: language }), tone: 'neutral' }
          : { text, tone: getChoiceTone(column, value) })}
      />
      <ReviewChips flags={listReviewFlags(field)} language={language} />
    </DocumentLine>
  )
})

export const SuggestionRow = memo(function SuggestionRow(props: SectionRowProps & { item: Item }) {
  const { section, item, language, actions } = props
  const { t } = useTranslation()
  const styles = useStyles()
  return (
    <View style={styles.suggestion}>
      <Fact icon="quote" text={t('minutes.suggestion', { lng: language })} />
      <AppText align="content">{item.text}</AppText>
      <Row canWrap gap="xxs" style={styles.suggestionButtons}>
        <SourceButton sourceRange={item.sourceRange} />
        <View style={layoutStyles.flexible} />
        <Button
          variant="muted"
          size="compact"
          label={t('minutes.dismissSuggestion', { lng: language })}
          onPress={() => actions?.dismissSuggestion(section, item)}
        />
        <Button
          variant="plain"
          size="compact"
          label={t('minutes.acceptSuggestion', { lng: language })}
          onPress={() => actions?.acceptSuggestion(section, item)}
        />
      </Row>
    </View>
  )
})

const useStyles = createStylesHook((colors) => ({
  heading: {
    minHeight: MIN_TARGET_SIZE,
    marginTop: SPACING.lg,
    marginBottom: SPACING.xxs,
    marginHorizontal: SPACING.lg,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  headingText: { rowGap: 0, paddingVertical: SPACING.xs },
  addButton: { marginEnd: -SPACING.sm },
  confirmed: { minHeight: MIN_TARGET_SIZE, paddingStart: SPACING.lg, paddingEnd: SPACING.sm },
  suggestion: {
    gap: SPACING.xxs,
    marginTop: SPACING.sm,
    marginHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    paddingHorizontal: SPACING.md,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.controlBorder,
    borderRadius: RADII.md,
  },
  suggestionButtons: { marginHorizontal: -SPACING.sm },
}))
