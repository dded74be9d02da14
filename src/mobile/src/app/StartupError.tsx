import { StyleSheet, View } from 'react-native'
import { AppText } from '#src/components/AppText.tsx'
import { Icon } from '#src/components/Icon.tsx'
import { RESOURCES } from '#src/i18n/resources.ts'
import { PALETTES, SPACING } from '#src/theme/tokens.ts'

/** Shown in both languages, because the settings may be what failed to load. */
export function StartupError() {
  return (
    <View role="alert" style={styles.container}>
      <Icon name="triangle-alert" size={40} color="warning" />
      <AppText align="center">{RESOURCES.ar.errors.startup_failed}</AppText>
      <AppText align="center">{RESOURCES.en.errors.startup_failed}</AppText>
    </View>
  )
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.lg,
    padding: SPACING.xxl,
    backgroundColor: PALETTES.light.background,
  },
})
