import type { Segment } from '@tadween/domain/records/transcript.ts'
import { detectTextDirection } from '@tadween/domain/text/direction.ts'
import { formatDuration } from '@tadween/domain/time/format.ts'
import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable } from 'react-native'
import { AppText } from '#src/components/AppText.tsx'
import { IconButton } from '#src/components/Button.tsx'
import { Chip } from '#src/components/Chip.tsx'
import { DirectionView, useDirection } from '#src/components/DirectionView.tsx'
import { layoutStyles, Row } from '#src/components/Stack.tsx'
import { useIsRangeCurrent, usePlayer } from '#src/features/player/PlayerProvider.tsx'
import { getSpeakerName } from '#src/features/recordings/recordingText.ts'
import { createStylesHook } from '#src/theme/theme.ts'
import { RADII, SPACING } from '#src/theme/tokens.ts'

export interface IndexedSegment {
  segment: Segment
  index: number
}

export const SegmentRow = memo(function SegmentRow({
  segment,
  index,
  onEdit,
}: IndexedSegment & { onEdit?: (row: IndexedSegment) => void }) {
  const { t } = useTranslation()
  const player = usePlayer()
  const styles = useStyles()
  const layoutDirection = useDirection()
  const isCurrent = useIsRangeCurrent(segment)
  const time = formatDuration(segment.startMs)
  return (
    <DirectionView
      direction={detectTextDirection(segment.text) ?? layoutDirection}
      style={[styles.row, isCurrent && styles.current]}
    >
      <Pressable
        role="button"
        accessibilityHint={t('detail.playFrom', { time })}
        onPress={() => player.playFrom(segment.startMs)}
        style={({ pressed }) => [styles.body, pressed && styles.pressed]}
      >
        <Row canWrap>
          <AppText variant="small" color="primary">
            {time}
          </AppText>
          {segment.speaker ? (
            <AppText variant="small" color="textMuted" style={layoutStyles.shrinkable}>
              {getSpeakerName(segment, t)}
            </AppText>
          ) : null}
          {segment.isUnclear && <Chip tone="warning" label={t('detail.unclear')} />}
        </Row>
        <AppText>{segment.text}</AppText>
      </Pressable>
      {onEdit && (
        <IconButton
          variant="muted"
          icon="pencil"
          iconSize={16}
          label={t('detail.editLineAt', { time })}
          onPress={() => onEdit({ segment, index })}
        />
      )}
    </DirectionView>
  )
})

const useStyles = createStylesHook((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    marginHorizontal: SPACING.sm,
    borderRadius: RADII.md,
  },
  current: { backgroundColor: colors.primaryTint },
  body: { flex: 1, padding: SPACING.sm, borderRadius: RADII.md },
  pressed: { backgroundColor: colors.surfacePressed },
}))
