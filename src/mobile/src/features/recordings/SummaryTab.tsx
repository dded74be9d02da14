import { getLanguageDirection } from '@tadween/domain/text/direction.ts'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { AppText } from '#src/components/AppText.tsx'
import { Banner } from '#src/components/Banner.tsx'
import { RowGroup } from '#src/components/Card.tsx'
import { DirectionView } from '#src/components/DirectionView.tsx'
import { Icon, type IconName } from '#src/components/Icon.tsx'
import { ScrollContent } from '#src/components/Screen.tsx'
import { Column, Row } from '#src/components/Stack.tsx'
import { EmptyState, QueryView } from '#src/components/StateViews.tsx'
import { SourceLine } from '#src/features/player/SourceButton.tsx'
import { SPACING } from '#src/theme/tokens.ts'
import { useSummary } from './queries.ts'
import type { SummaryGroup } from './recordingText.ts'
import type { LocalRecording } from './repository.ts'

const GROUP_ICONS: Record<SummaryGroup['key'], IconName> = {
  insights: 'lightbulb',
  decisions: 'gavel',
  actions: 'square-check-big',
}

export function SummaryTab({ recording }: { recording: LocalRecording }) {
  const { t } = useTranslation()
  const emptyMessage = t(
    recording.status === 'ready' ? 'detail.nothingToSummarise' : 'detail.noSummaryMessage'
  )
  return (
    <QueryView query={useSummary(recording.id)}>
      {({ groups, language, isQuoted }) => (
        <ScrollContent>
          {groups.length === 0 && (
            <EmptyState
              icon="lightbulb"
              title={t('detail.noSummaryTitle')}
              message={emptyMessage}
            />
          )}
          {groups.map(({ key, lines }) => (
            <DirectionView
              key={key}
              direction={getLanguageDirection(language)}
              style={styles.group}
            >
              <Row>
                <Icon name={GROUP_ICONS[key]} size={18} color="primary" />
                <AppText role="heading" variant="bodyStrong">
                  {t(`detail.summaryGroups.${key}`, { lng: language })}
                </AppText>
              </Row>
              <RowGroup>
                {lines.map(({ text, detail, sourceRange }, index) => (
                  <SourceLine key={index} sourceRange={sourceRange}>
                    <Column isFlexible>
                      <AppText align="content">{text}</AppText>
                      {detail ? (
                        <AppText variant="caption" color="textMuted">
                          {detail}
                        </AppText>
                      ) : null}
                    </Column>
                  </SourceLine>
                ))}
              </RowGroup>
            </DirectionView>
          ))}
          {isQuoted && groups.length > 0 && (
            <Banner icon="quote" message={t('detail.quotedNotice')} />
          )}
        </ScrollContent>
      )}
    </QueryView>
  )
}

const styles = StyleSheet.create({ group: { gap: SPACING.sm } })
