import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Svg, { Path } from 'react-native-svg'
import { useApp } from '#src/app/AppContext.ts'
import { clampFraction } from '#src/components/ProgressBar.tsx'
import { useColors } from '#src/theme/theme.ts'

const BAR_COUNT = 44
const BAR_PITCH = 8
const BAR_WIDTH = 4
const HEIGHT = 96
/** Speech across a meeting table lies in this range. */
const FLOOR_DB = -55
const CEILING_DB = -10

function getBarPath(level: number, index: number): string {
  const height =
    clampFraction((20 * Math.log10(level) - FLOOR_DB) / (CEILING_DB - FLOOR_DB)) *
      (HEIGHT - 2 * BAR_WIDTH) +
    1
  return `M${(index + 0.5) * BAR_PITCH} ${((HEIGHT - height) / 2).toFixed(1)}v${height.toFixed(1)}`
}

/** The input level of the last few seconds, as one path. */
export function LevelMeter({ isActive }: { isActive: boolean }) {
  const { t } = useTranslation()
  const { recorder, deviceState } = useApp()
  const colors = useColors()
  const [levels, setLevels] = useState(() => Array<number>(BAR_COUNT).fill(0))

  useEffect(
    () =>
      recorder.meterStore.subscribe(({ level }) => {
        if (deviceState.getState().isForeground)
          setLevels((previousLevels) => [...previousLevels.slice(1), level])
      }),
    [recorder, deviceState]
  )

  return (
    <View role="img" aria-label={t('recorder.levelMeter')}>
      <Svg width="100%" height={HEIGHT} viewBox={`0 0 ${BAR_COUNT * BAR_PITCH} ${HEIGHT}`}>
        <Path
          d={levels.map(getBarPath).join('')}
          stroke={isActive ? colors.danger : colors.controlBorder}
          strokeWidth={BAR_WIDTH}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  )
}
