import { useEffect } from 'react'
import { AccessibilityInfo, Pressable, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useApp } from '#src/app/AppContext.ts'
import { createStylesHook } from '#src/theme/theme.ts'
import { DISABLED_OPACITY, MIN_TARGET_SIZE, RADII, SPACING } from '#src/theme/tokens.ts'
import { AppText } from '../AppText.tsx'
import { Row } from '../Stack.tsx'
import { useAsyncAction } from '../useAsyncAction.ts'
import type { ToastRequest } from './feedback.ts'

const DURATION_MS = 5000
const DURATION_WITH_ACTION_MS = 9000
/** Clears the tab bar and a screen's footer. */
const BOTTOM_OFFSET = 88

export function Toast({ toast }: { toast: ToastRequest }) {
  const { store } = useApp().feedback
  const insets = useSafeAreaInsets()
  const styles = useStyles()
  const { runAction } = useAsyncAction(() => {
    store.setState({ toast: null })
    return toast.action?.onPress()
  })

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(toast.message)
    const timer = setTimeout(
      () => store.setState({ toast: null }),
      toast.action ? DURATION_WITH_ACTION_MS : DURATION_MS
    )
    return () => clearTimeout(timer)
  }, [store, toast])

  return (
    <View
      style={[
        styles.container,
        { bottom: insets.bottom + BOTTOM_OFFSET },
        !toast.action && styles.transparentToTouch,
      ]}
    >
      <Row role="alert" style={styles.toast}>
        <AppText variant="label" color="onInverse" style={styles.message}>
          {toast.message}
        </AppText>
        {toast.action && (
          <Pressable
            role="button"
            onPress={runAction}
            style={({ pressed }) => [styles.action, pressed && styles.pressed]}
          >
            <AppText variant="bodyStrong" color="inverseAccent">
              {toast.action.label}
            </AppText>
          </Pressable>
        )}
      </Row>
    </View>
  )
}

const useStyles = createStylesHook((colors) => ({
  container: { position: 'absolute', start: SPACING.lg, end: SPACING.lg, alignItems: 'center' },
  transparentToTouch: { pointerEvents: 'none' },
  toast: {
    width: '100%',
    maxWidth: 480,
    paddingStart: SPACING.lg,
    paddingEnd: SPACING.sm,
    borderRadius: RADII.md,
    backgroundColor: colors.inverse,
  },
  message: { flex: 1, paddingVertical: SPACING.md },
  action: { minHeight: MIN_TARGET_SIZE, justifyContent: 'center', paddingHorizontal: SPACING.sm },
  pressed: { opacity: DISABLED_OPACITY },
}))
