import { setConfirmedEmpty } from '@tadween/domain/minutes/edits.ts'
import { confirmReviewEntry } from '@tadween/domain/minutes/review.ts'
import { truncateText } from '@tadween/domain/text/truncate.ts'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { FlatList, StyleSheet } from 'react-native'
import { useApp } from '#src/app/AppContext.ts'
import { Button, IconButton } from '#src/components/Button.tsx'
import { Divider } from '#src/components/Card.tsx'
import { ListRow } from '#src/components/ListRow.tsx'
import { Sheet } from '#src/components/Sheet.tsx'
import { Column, Row } from '#src/components/Stack.tsx'
import { EmptyState } from '#src/components/StateViews.tsx'
import { useLanguage } from '#src/i18n/useLanguage.ts'
import { SPACING } from '#src/theme/tokens.ts'
import { canBeNone } from '../document/documentRows.ts'
import type { MinutesView } from '../useMinutesView.ts'
import { describeReviewPoint, findReviewTarget, type ReviewPoint } from './reviewPoints.ts'
import type { EditTarget } from './TargetSheet.tsx'
import { useMinutesEditor } from './useMinutesEditor.ts'

const MAX_TITLE_LENGTH = 140

interface ReviewSheetProps {
  view: MinutesView
  points: ReviewPoint[]
  onOpenTarget: (target: EditTarget | null) => void
  onClose: () => void
  /** The sheet of the open target. */
  children: ReactNode
}

export function ReviewSheet({ view, points, onOpenTarget, onClose, children }: ReviewSheetProps) {
  const { t } = useTranslation()
  const { feedback } = useApp()
  const language = useLanguage()
  const { applyEdit } = useMinutesEditor(view.minutes.id)
  const entries = points.filter((point) => 'flags' in point)

  async function confirmAllEntries() {
    const isConfirmed = await feedback.requestConfirmation({
      title: t('minutes.review.confirmAll'),
      message: t('minutes.review.confirmAllMessage'),
      confirmLabel: t('common.ok'),
    })
    if (isConfirmed) applyEdit((minutes) => entries.reduce(confirmReviewEntry, minutes))
  }

  function renderShortcut(point: ReviewPoint, text: string) {
    if ('flags' in point) {
      return (
        <IconButton
          variant="tinted"
          icon="check"
          iconSize={20}
          label={t('minutes.review.confirmItem', { text })}
          onPress={() => applyEdit((minutes) => confirmReviewEntry(minutes, point))}
        />
      )
    }
    const section = view.template.sections.find(({ id }) => id === point.sectionId)
    if (point.code !== 'required_section_empty' || !section || !canBeNone(section)) return null
    return (
      <Button
        variant="tinted"
        size="compact"
        label={t('minutes.none')}
        accessibilityLabel={t('minutes.confirmNone', { heading: section.heading[language] })}
        onPress={() => applyEdit((minutes) => setConfirmedEmpty(minutes, section.id, true))}
      />
    )
  }

  return (
    <Sheet
      title={t('minutes.review.title')}
      isScrollable={false}
      onClose={onClose}
      footer={
        entries.length > 1 && (
          <Button
            variant="tinted"
            label={t('minutes.review.confirmAll')}
            onPress={confirmAllEntries}
          />
        )
      }
    >
      <FlatList
        data={points}
        keyExtractor={(_, index) => String(index)}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={<EmptyState icon="check-check" title={t('minutes.review.doneTitle')} />}
        renderItem={({ item: point }) => {
          const { title, subtitle } = describeReviewPoint(point, view, language, t)
          const excerpt = truncateText(title, MAX_TITLE_LENGTH)
          const shortcut = renderShortcut(point, excerpt)
          return (
            <Row gap="xxs" style={shortcut && styles.row}>
              <Column isFlexible>
                <ListRow
                  title={excerpt}
                  subtitle={subtitle}
                  trailing={shortcut ? null : undefined}
                  onPress={() => onOpenTarget(findReviewTarget(point, view))}
                />
              </Column>
              {shortcut}
            </Row>
          )
        }}
      />
      {children}
    </Sheet>
  )
}

const styles = StyleSheet.create({ row: { paddingEnd: SPACING.lg } })
