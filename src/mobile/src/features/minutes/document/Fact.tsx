import { StyleSheet, View } from 'react-native'
import { AppText } from '#src/components/AppText.tsx'
import { Icon, type IconName } from '#src/components/Icon.tsx'
import { layoutStyles, Row } from '#src/components/Stack.tsx'

/** A short secondary line, such as an action's owner. */
export function Fact({ text, icon }: { text: string; icon?: IconName }) {
  return (
    <Row gap="xs" style={styles.fact}>
      {icon && (
        <View style={styles.icon}>
          <Icon name={icon} size={14} color="textMuted" />
        </View>
      )}
      <AppText variant="caption" color="textMuted" style={layoutStyles.shrinkable}>
        {text}
      </AppText>
    </Row>
  )
}

const styles = StyleSheet.create({
  fact: { flexShrink: 1, alignItems: 'flex-start' },
  icon: { paddingTop: 3 },
})
