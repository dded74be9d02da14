import { useRef, useState } from 'react'
import { View, type GestureResponderEvent } from 'react-native'
import { createStylesHook } from '#src/theme/theme.ts'
import { MIN_TARGET_SIZE, RADII } from '#src/theme/tokens.ts'
import { useDirection } from './DirectionView.tsx'
import { clampFraction, ProgressTrack } from './ProgressBar.tsx'

const THUMB_SIZE = 18
const ACCESSIBILITY_STEP_COUNT = 20

interface SliderProps {
  label: string
  value: number
  maximum: number
  step?: number
  /** What a screen reader announces for `value`. */
  valueText?: string
  /** Called while the thumb moves. */
  onDrag?: (value: number) => void
  onChange: (value: number) => void
}

export function Slider({
  label,
  value,
  maximum,
  step = 1,
  valueText,
  onDrag,
  onChange,
}: SliderProps) {
  const styles = useStyles()
  const direction = useDirection()
  const boundsRef = useRef({ left: 0, width: 1 })
  const [dragValue, setDragValue] = useState<number | null>(null)
  const fraction = clampFraction((dragValue ?? value) / maximum)

  function getValueAt(valueFraction: number): number {
    return Math.round((clampFraction(valueFraction) * maximum) / step) * step
  }

  function getTouchValue({ nativeEvent }: GestureResponderEvent): number {
    const { left, width } = boundsRef.current
    const fractionFromLeft = (nativeEvent.pageX - left - THUMB_SIZE / 2) / (width - THUMB_SIZE)
    return getValueAt(direction === 'rtl' ? 1 - fractionFromLeft : fractionFromLeft)
  }

  function handleMove(event: GestureResponderEvent) {
    setDragValue(getTouchValue(event))
    onDrag?.(getTouchValue(event))
  }

  function finishDrag(finalValue: number) {
    onChange(finalValue)
    setDragValue(null)
  }

  return (
    <View
      accessible
      role="slider"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={Math.round(maximum)}
      aria-valuenow={Math.round(value)}
      aria-valuetext={valueText}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={({ nativeEvent }) => {
        const sign = nativeEvent.actionName === 'increment' ? 1 : -1
        onChange(getValueAt(fraction + sign / ACCESSIBILITY_STEP_COUNT))
      }}
      onLayout={({ nativeEvent }) => (boundsRef.current.width = nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={(event) => {
        boundsRef.current.left = event.nativeEvent.pageX - event.nativeEvent.locationX
        handleMove(event)
        // True keeps an enclosing Android scroll view from taking the gesture.
        return true
      }}
      onResponderMove={handleMove}
      onResponderRelease={(event) => finishDrag(getTouchValue(event))}
      onResponderTerminate={() => finishDrag(dragValue ?? value)}
      style={styles.target}
    >
      <View style={styles.track}>
        <ProgressTrack fraction={fraction} />
        <View style={[styles.thumb, { start: `${fraction * 100}%` }]} />
      </View>
    </View>
  )
}

const useStyles = createStylesHook((colors) => ({
  target: { height: MIN_TARGET_SIZE, justifyContent: 'center', paddingHorizontal: THUMB_SIZE / 2 },
  track: { justifyContent: 'center', pointerEvents: 'none' },
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    marginStart: -THUMB_SIZE / 2,
    borderRadius: RADII.full,
    backgroundColor: colors.primary,
  },
}))
