import { detectTextDirection, type Direction } from '@tadween/domain/text/direction.ts'
import { Platform, Text, type TextProps } from 'react-native'
import { useColors } from '#src/theme/theme.ts'
import { TYPOGRAPHY, type ColorRole, type TextVariant } from '#src/theme/tokens.ts'
import { useDirection } from './DirectionView.tsx'

const DIRECTIONAL_MARKS: Record<Direction, string> = { ltr: '\u200E', rtl: '\u200F' }

type Alignment = 'start' | 'center' | 'end' | 'content'

export interface AppTextProps extends TextProps {
  variant?: TextVariant
  color?: ColorRole
  /** `start` and `end` follow the layout. `content` is the edge at which this text's script starts. */
  align?: Alignment
}

function getTextAlign(align: Alignment, layoutDirection: Direction, textDirection: Direction) {
  if (align === 'center') return 'center'
  const isAtStart = align === 'content' ? textDirection === layoutDirection : align === 'start'
  // iOS and Android mirror `left` and `right` in a right-to-left layout; browsers do not.
  const isStartOnRight = Platform.OS === 'web' && layoutDirection === 'rtl'
  return isAtStart === isStartOnRight ? 'right' : 'left'
}

export function AppText({
  variant = 'body',
  color = 'text',
  align = 'start',
  style,
  children,
  ...textProps
}: AppTextProps) {
  const colors = useColors()
  const layoutDirection = useDirection()
  const writingDirection =
    (typeof children === 'string' ? detectTextDirection(children) : null) ?? layoutDirection
  const textAlign = getTextAlign(align, layoutDirection, writingDirection)
  // Android ignores `writingDirection` and takes the direction of the first strong character.
  const needsMark = Platform.OS === 'android' && typeof children === 'string' && children !== ''
  return (
    <Text
      {...textProps}
      style={[TYPOGRAPHY[variant], { color: colors[color], writingDirection, textAlign }, style]}
    >
      {needsMark ? children.replace(/^/gm, DIRECTIONAL_MARKS[writingDirection]) : children}
    </Text>
  )
}
