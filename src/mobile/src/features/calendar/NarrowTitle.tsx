import { StyleSheet } from 'react-native'
import { AppText } from '#src/components/AppText.tsx'
import { Column } from '#src/components/Stack.tsx'
import type { ColorRole } from '#src/theme/tokens.ts'

/** One word per line, because wrapping in a column of the week would break words apart. */
export function NarrowTitle({
  title,
  lineCount,
  color,
}: {
  title: string
  lineCount: number
  color: ColorRole
}) {
  const words = title.match(/\S+\s*/g) ?? []
  const lines = [...words.slice(0, lineCount - 1), words.slice(lineCount - 1).join('')]
  return (
    <Column isFlexible>
      {lines.filter(Boolean).map((line, index) => (
        <AppText
          key={index}
          variant="small"
          color={color}
          numberOfLines={1}
          maxFontSizeMultiplier={1.2}
          style={styles.line}
        >
          {line}
        </AppText>
      ))}
    </Column>
  )
}

const styles = StyleSheet.create({ line: { fontSize: 11 } })
