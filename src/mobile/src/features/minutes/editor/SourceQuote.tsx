import type { SourceRange } from '@tadween/domain/primitives.ts'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { AppText } from '#src/components/AppText.tsx'
import { layoutStyles, Row } from '#src/components/Stack.tsx'
import { SourceButton } from '#src/features/player/SourceButton.tsx'
import { useTranscript } from '#src/features/recordings/queries.ts'
import { createStylesHook } from '#src/theme/theme.ts'
import { RADII, SPACING } from '#src/theme/tokens.ts'

/** The transcript lines and the audio behind an item, to check it against. */
export function SourceQuote({
  recordingId,
  sourceRange,
}: {
  recordingId: string
  sourceRange: SourceRange
}) {
  const { t } = useTranslation()
  const styles = useStyles()
  const text = useTranscript(recordingId)
    .data?.segments.filter(
      ({ startMs, endMs }) => startMs < sourceRange.endMs && sourceRange.startMs < endMs
    )
    .map((segment) => segment.text)
    .join(' ')
  return (
    <View style={styles.quote}>
      <Row>
        <AppText variant="small" color="textMuted" style={layoutStyles.flexible}>
          {t('minutes.source')}
        </AppText>
        <SourceButton sourceRange={sourceRange} />
      </Row>
      {text ? (
        <AppText variant="caption" align="content" numberOfLines={6} selectable style={styles.text}>
          {text}
        </AppText>
      ) : null}
    </View>
  )
}

const useStyles = createStylesHook((colors) => ({
  quote: {
    paddingStart: SPACING.md,
    paddingEnd: SPACING.xs,
    borderRadius: RADII.md,
    backgroundColor: colors.surface,
  },
  text: { marginBottom: SPACING.md, marginHorizontal: SPACING.xxs },
}))
