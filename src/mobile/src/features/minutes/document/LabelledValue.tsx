import { StyleSheet, View } from 'react-native'
import { AppText } from '#src/components/AppText.tsx'
import { Chip } from '#src/components/Chip.tsx'
import { Row } from '#src/components/Stack.tsx'
import { useColors } from '#src/theme/theme.ts'
import { RADII, SPACING, type Tone } from '#src/theme/tokens.ts'

/** A longer value goes below its label, where it has the full width. */
const MAX_INLINE_LENGTH = 30

interface LabelledValueProps {
  label: string
  /** An empty value is drawn as a blank line to fill in. */
  text: string
  tone?: Tone
}

export function LabelledValue({ label, text, tone }: LabelledValueProps) {
  const colors = useColors()
  const isInline = text.length <= MAX_INLINE_LENGTH
  return (
    <View style={isInline && styles.inline}>
      <AppText variant="caption" color="textMuted" style={isInline && styles.label}>
        {label}
      </AppText>
      <View style={isInline && styles.value}>
        {text === '' && <View style={[styles.blank, { borderColor: colors.controlBorder }]} />}
        {text !== '' && !tone && <AppText>{text}</AppText>}
        {tone && (
          <Row>
            <Chip label={text} tone={tone} />
          </Row>
        )}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  inline: { flexDirection: 'row', gap: SPACING.sm },
  // A fixed width aligns the values of rows with and without a play button.
  label: { width: 120, maxWidth: '50%', paddingTop: SPACING.xxs },
  value: { flex: 1 },
  blank: {
    height: 26,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: RADII.sm,
    opacity: 0.6,
  },
})
