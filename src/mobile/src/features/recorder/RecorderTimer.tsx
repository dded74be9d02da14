import { formatDuration } from '@tadween/domain/time/format.ts'
import { StyleSheet } from 'react-native'
import { useStore } from 'zustand'
import { useApp } from '#src/app/AppContext.ts'
import { AppText, type AppTextProps } from '#src/components/AppText.tsx'

export function RecorderTimer(textProps: AppTextProps) {
  const time = useStore(useApp().recorder.meterStore, (state) => formatDuration(state.elapsedMs))
  return (
    <AppText role="timer" maxFontSizeMultiplier={1.3} {...textProps} style={styles.digits}>
      {time}
    </AppText>
  )
}

const styles = StyleSheet.create({ digits: { fontVariant: ['tabular-nums'] } })
