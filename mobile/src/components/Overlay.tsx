import type { ReactNode } from 'react'
import {
  KeyboardAvoidingView,
  Modal,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native'
import { useReducedMotion } from 'react-native-reanimated'
import { makeStyles } from '../theme'

interface OverlayProps {
  label: string
  onDismiss: () => void
  style?: StyleProp<ViewStyle>
  children: ReactNode
}

/** Dims the screen behind a sheet, dialog or viewer. A tap outside or the back button dismisses it. */
export function Overlay({ label, onDismiss, style, children }: OverlayProps): ReactNode {
  const styles = useStyles()
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      animationType={useReducedMotion() ? 'none' : 'fade'}
      onRequestClose={onDismiss}
    >
      <KeyboardAvoidingView behavior="padding" style={[styles.scrim, style]}>
        <View
          style={StyleSheet.absoluteFill}
          onStartShouldSetResponder={() => true}
          onResponderRelease={onDismiss}
        />
        {children}
      </KeyboardAvoidingView>
    </Modal>
  )
}

const useStyles = makeStyles(({ colors }) => ({
  scrim: { flex: 1, alignItems: 'center', backgroundColor: colors.scrim },
}))
