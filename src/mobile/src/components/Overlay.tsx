import { useIsFocused } from '@react-navigation/native'
import { getLanguageDirection } from '@tadween/domain/text/direction.ts'
import type { ReactNode } from 'react'
import { KeyboardAvoidingView, Modal, type StyleProp, type ViewStyle } from 'react-native'
import { useApp } from '#src/app/AppContext.ts'
import { useLanguage } from '#src/i18n/useLanguage.ts'
import { Backdrop } from './Backdrop.tsx'
import { DirectionView } from './DirectionView.tsx'
import { layoutStyles } from './Stack.tsx'
import { useCanPresentModal } from './useCanPresentModal.ts'

interface OverlayProps {
  label: string
  onClose: () => void
  style: StyleProp<ViewStyle>
  children: ReactNode
}

/** A modal with a dimmed backdrop, in the interface's direction. */
export function Overlay({ label, onClose, style, children }: OverlayProps) {
  const { feedback } = useApp()
  const direction = getLanguageDirection(useLanguage())
  const canPresent = useCanPresentModal()
  // A widget or a reminder can open another screen, which a native modal would cover.
  const isScreenFocused = useIsFocused()

  function handleBackPress() {
    const [confirmation] = feedback.store.getState().confirmations
    if (confirmation) confirmation.resolve(false)
    else onClose()
  }

  return (
    <Modal
      visible={canPresent && isScreenFocused}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={handleBackPress}
    >
      <DirectionView direction={direction} style={layoutStyles.flexible}>
        <KeyboardAvoidingView behavior="padding" style={[layoutStyles.flexible, style]}>
          <Backdrop onPress={onClose} />
          {children}
        </KeyboardAvoidingView>
      </DirectionView>
    </Modal>
  )
}
