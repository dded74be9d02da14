import type { Direction } from '@tadween/domain/text/direction.ts'
import { createContext, use } from 'react'
import { View, type ViewProps } from 'react-native'

const DirectionContext = createContext<Direction>('rtl')

export function useDirection(): Direction {
  return use(DirectionContext)
}

/** Lays out its children in `direction`. `I18nManager` cannot do that without a restart. */
export function DirectionView({
  direction,
  style,
  ...viewProps
}: ViewProps & { direction: Direction }) {
  // React Native reads the `direction` style and react-native-web reads the `dir` prop.
  const directionProps = { dir: direction, style: [style, { direction }] }
  return (
    <DirectionContext value={direction}>
      <View {...viewProps} {...directionProps} />
    </DirectionContext>
  )
}
