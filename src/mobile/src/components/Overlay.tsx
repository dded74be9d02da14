import { getLanguageDirection } from '@tadween/domain/text/direction.ts'
import type { ReactNode } from 'react'
import {
  KeyboardAvoidingView,
  Modal,
  Pressable,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native'
import { useLanguage } from '#src/i18n/useLanguage.ts'
import { useColors } from '#src/theme/theme.ts'
import { DirectionView } from './DirectionView.tsx'
import { layoutStyles } from './Stack.tsx'

interface OverlayProps {
  label: string
  onClose: () => void
  style: StyleProp<ViewStyle>
  children: ReactNode
}

/** A modal with a dimmed backdrop, in the interface's direction. */
export function Overlay({ label, onClose, style, children }: OverlayProps) {
  const colors = useColors()
  const direction = getLanguageDirection(useLanguage())
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
    >
      <DirectionView
        direction={direction}
        style={[layoutStyles.flexible, { backgroundColor: colors.backdrop }]}
      >
        <KeyboardAvoidingView behavior="padding" style={[layoutStyles.flexible, style]}>
          <Pressable
            accessible={false}
            tabIndex={-1}
            onPress={onClose}
            style={StyleSheet.absoluteFill}
          />
          {children}
        </KeyboardAvoidingView>
      </DirectionView>
    </Modal>
  )
}
