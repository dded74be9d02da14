import { Pressable, StyleSheet } from 'react-native'
import { useColors } from '#src/theme/theme.ts'

export function Backdrop({ onPress }: { onPress: () => void }) {
  const style = [StyleSheet.absoluteFill, { backgroundColor: useColors().backdrop }]
  return <Pressable accessible={false} tabIndex={-1} onPress={onPress} style={style} />
}
