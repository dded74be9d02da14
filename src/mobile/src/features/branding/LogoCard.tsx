import { useTranslation } from 'react-i18next'
import { Image, View } from 'react-native'
import { useApp } from '#src/app/AppContext.ts'
import { AppText } from '#src/components/AppText.tsx'
import { Button, IconButton } from '#src/components/Button.tsx'
import { Card } from '#src/components/Card.tsx'
import { Icon } from '#src/components/Icon.tsx'
import { Column, layoutStyles, Row } from '#src/components/Stack.tsx'
import { createStylesHook } from '#src/theme/theme.ts'
import { PALETTES, RADII, SPACING } from '#src/theme/tokens.ts'
import type { BrandingFieldsProps } from './brandingDraft.ts'
import { importLogo } from './importLogo.ts'

export function LogoCard({ branding: { logo }, draft }: BrandingFieldsProps) {
  const { t } = useTranslation()
  const app = useApp()
  const styles = useStyles()

  async function chooseLogo() {
    const importedLogo = await importLogo(app)
    if (importedLogo) draft.applyEdit({ logo: importedLogo })
  }

  function removeLogo() {
    app.feedback.showUndoToast(t('branding.logoRemoved'), () => draft.applyEdit({ logo }))
    draft.applyEdit({ logo: null })
  }

  return (
    <Card>
      <Row gap="lg">
        <View style={[styles.frame, logo ? styles.paper : styles.emptyFrame]}>
          {logo ? (
            <Image
              aria-label={t('branding.logo')}
              source={{ uri: `data:${logo.mediaType};base64,${logo.base64}` }}
              resizeMode="contain"
              style={styles.image}
            />
          ) : (
            <Icon name="image" size={28} color="textMuted" />
          )}
        </View>
        <Column isFlexible gap="sm">
          <Row gap="xs">
            <Button
              size="compact"
              variant={logo ? 'tinted' : 'primary'}
              label={t(logo ? 'branding.changeLogo' : 'branding.chooseLogo')}
              onPress={chooseLogo}
              style={layoutStyles.flexible}
            />
            {logo && (
              <IconButton
                icon="trash-2"
                variant="muted"
                label={t('branding.removeLogo')}
                onPress={removeLogo}
              />
            )}
          </Row>
          <AppText variant="caption" color="textMuted">
            {t('branding.logoHint')}
          </AppText>
        </Column>
      </Row>
    </Card>
  )
}

const useStyles = createStylesHook((colors) => ({
  frame: {
    width: 80,
    height: 80,
    padding: SPACING.sm,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: RADII.md,
  },
  paper: { borderColor: colors.border, backgroundColor: PALETTES.light.background },
  emptyFrame: { borderColor: colors.controlBorder, borderStyle: 'dashed' },
  image: { width: '100%', height: '100%' },
}))
