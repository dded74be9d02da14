import { Children, Fragment, isValidElement, type ReactNode } from 'react'
import { View, type ViewProps } from 'react-native'
import { createStylesHook } from '#src/theme/theme.ts'
import { RADII, SPACING } from '#src/theme/tokens.ts'
import { AppText } from './AppText.tsx'
import { Column } from './Stack.tsx'

export function Card({ style, ...viewProps }: ViewProps) {
  const styles = useStyles()
  return <View {...viewProps} style={[styles.surface, styles.padded, style]} />
}

export function Divider() {
  return <View style={useStyles().divider} />
}

/** A titled card of `ListRow`s with dividers between them. */
export function RowGroup({
  title,
  footnote,
  children,
}: {
  title?: string
  footnote?: string
  children: ReactNode
}) {
  const styles = useStyles()
  return (
    <Column gap="sm">
      {title ? (
        <AppText role="heading" variant="label" color="textMuted" style={styles.note}>
          {title}
        </AppText>
      ) : null}
      <View style={styles.surface}>
        {Children.toArray(children).map((child, index) => (
          <Fragment key={isValidElement(child) ? child.key : index}>
            {index > 0 && <Divider />}
            {child}
          </Fragment>
        ))}
      </View>
      {footnote ? (
        <AppText variant="caption" color="textMuted" style={styles.note}>
          {footnote}
        </AppText>
      ) : null}
    </Column>
  )
}

const useStyles = createStylesHook((colors) => ({
  surface: { backgroundColor: colors.surface, borderRadius: RADII.lg, overflow: 'hidden' },
  padded: { padding: SPACING.lg, gap: SPACING.md },
  divider: { height: 1, marginHorizontal: SPACING.lg, backgroundColor: colors.border },
  note: { paddingHorizontal: SPACING.xs },
}))
