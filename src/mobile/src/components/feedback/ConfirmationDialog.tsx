import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { BackHandler, Keyboard, Platform, ScrollView, View } from 'react-native'
import { createStylesHook } from '#src/theme/theme.ts'
import { RADII, SPACING } from '#src/theme/tokens.ts'
import { AppText } from '../AppText.tsx'
import { Button } from '../Button.tsx'
import { Backdrop } from '../Backdrop.tsx'
import { Row } from '../Stack.tsx'
import type { PendingConfirmation } from './feedback.ts'

/** Not a native modal: iOS drops one that is presented over, or dismissed together with, another. */
export function ConfirmationDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  resolve,
}: PendingConfirmation) {
  const { t } = useTranslation()
  const styles = useStyles()

  useEffect(() => {
    Keyboard.dismiss()
    if (Platform.OS !== 'android') return
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      resolve(false)
      return true
    })
    return () => subscription.remove()
  }, [resolve])

  return (
    <View role="dialog" aria-modal aria-label={title} style={styles.overlay}>
      <Backdrop onPress={() => resolve(false)} />
      <View style={styles.dialog}>
        <AppText role="heading" variant="heading">
          {title}
        </AppText>
        <ScrollView>
          <AppText color="textMuted">{message}</AppText>
        </ScrollView>
        <Row canWrap style={styles.buttons}>
          {cancelLabel !== null && (
            <Button
              variant="neutral"
              label={cancelLabel ?? t('common.cancel')}
              onPress={() => resolve(false)}
              style={styles.button}
            />
          )}
          <Button
            variant={isDestructive ? 'danger' : 'primary'}
            label={confirmLabel}
            onPress={() => resolve(true)}
            style={styles.button}
          />
        </Row>
      </View>
    </View>
  )
}

const useStyles = createStylesHook((colors) => ({
  overlay: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xl,
  },
  dialog: {
    width: '100%',
    maxWidth: 420,
    maxHeight: '85%',
    padding: 20,
    gap: SPACING.sm,
    borderRadius: RADII.xl,
    backgroundColor: colors.elevated,
  },
  buttons: { marginTop: SPACING.md },
  button: { flexGrow: 1, maxWidth: '100%' },
}))
