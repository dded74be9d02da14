import { StyleSheet, View } from 'react-native'
import { useColors } from '#src/theme/theme.ts'
import { RADII, SPACING, TONES, type Tone } from '#src/theme/tokens.ts'
import { AppText } from './AppText.tsx'
import { Button, type ButtonProps } from './Button.tsx'
import { Icon, type IconName } from './Icon.tsx'
import { Column, Row } from './Stack.tsx'

interface BannerProps {
  message: string
  title?: string
  tone?: Tone
  icon?: IconName
  action?: Pick<ButtonProps, 'label' | 'onPress'>
}

export function Banner({ message, title, tone = 'neutral', icon = 'info', action }: BannerProps) {
  const colors = useColors()
  const { foreground, background } = TONES[tone]
  return (
    <View
      role="status"
      style={[
        styles.banner,
        { backgroundColor: colors[tone === 'neutral' ? 'surface' : background] },
      ]}
    >
      <Row gap="md">
        <Icon name={icon} size={18} color={foreground} />
        <Column isFlexible>
          {title ? (
            <AppText variant="bodyStrong" color={foreground}>
              {title}
            </AppText>
          ) : null}
          <AppText variant="caption" color={title ? 'text' : foreground}>
            {message}
          </AppText>
        </Column>
      </Row>
      {action && <Button {...action} variant="plain" size="compact" style={styles.action} />}
    </View>
  )
}

const styles = StyleSheet.create({
  banner: { padding: SPACING.md, borderRadius: RADII.md },
  action: { alignSelf: 'flex-end', marginBottom: -SPACING.sm },
})
