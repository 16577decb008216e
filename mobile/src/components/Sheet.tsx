import { useEffect, useMemo, useState, type ReactNode } from 'react'
import { Animated, Easing, PanResponder, Platform, ScrollView, View } from 'react-native'
import { useReducedMotion } from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { confirmDiscard } from '../hooks/forms'
import { useWords } from '../i18n'
import { makeStyles, motion, radius, space } from '../theme'
import { AfterFirstPaint } from './AfterFirstPaint'
import { DialogHost } from './DialogHost'
import { FieldChain } from './FieldChain'
import { Column, Row } from './Layout'
import { Overlay } from './Overlay'
import { RoundButton } from './RoundButton'
import { Text } from './Text'
import { ToastHost } from './ToastHost'
import { useAtDesk } from './useRoom'

interface SheetProps {
  title: string
  onClose: () => void
  children: ReactNode
  /** Pinned below the content and above the keyboard. */
  footer?: ReactNode
  /** Asks before closing. */
  unsaved?: boolean
}

const RISE = 48
const CLOSING_PULL = 90

function settle(translateY: Animated.Value): void {
  Animated.timing(translateY, {
    toValue: 0,
    duration: motion.calm,
    easing: Easing.out(Easing.cubic),
    useNativeDriver: Platform.OS !== 'web',
  }).start()
}

function Panel({ title, onClose, children, footer }: SheetProps): ReactNode {
  const styles = useStyles()
  const words = useWords('common')
  const insets = useSafeAreaInsets()
  const still = useReducedMotion()
  const [translateY] = useState(() => new Animated.Value(still ? 0 : RISE))
  const atDesk = useAtDesk()
  useEffect(() => settle(translateY), [translateY])
  const pull = useMemo(
    () =>
      PanResponder.create({
        onStartShouldSetPanResponder: () => true,
        onPanResponderMove: (_, { dy }) => translateY.setValue(Math.max(0, dy)),
        onPanResponderTerminate: () => settle(translateY),
        onPanResponderRelease: (_, { dy }) => {
          settle(translateY)
          if (dy > CLOSING_PULL) onClose()
        },
      }),
    [translateY, onClose],
  )
  return (
    <Animated.View
      style={[
        styles.sheet,
        atDesk && styles.dialog,
        { paddingBottom: insets.bottom, transform: [{ translateY }] },
      ]}
    >
      <View {...(!atDesk && pull.panHandlers)} style={styles.top}>
        {!atDesk && <View style={styles.grip} />}
        <Row style={styles.head}>
          <Text variant="subtitle" role="heading" maxFontSizeMultiplier={1.5} grow>
            {title}
          </Text>
          <RoundButton icon="close" label={words.close} onPress={onClose} />
        </Row>
      </View>
      <FieldChain>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
        {!!footer && (
          <Column gap="sm" style={styles.footer}>
            {footer}
          </Column>
        )}
      </FieldChain>
    </Animated.View>
  )
}

/** A bottom sheet, or at a desk a dialog, open for as long as it is mounted. */
export function Sheet(props: SheetProps): ReactNode {
  const styles = useStyles()
  const place = useAtDesk() ? styles.middle : styles.bottom

  async function dismiss(): Promise<void> {
    if (!props.unsaved || (await confirmDiscard())) props.onClose()
  }

  return (
    <Overlay label={props.title} onDismiss={dismiss} style={place}>
      <AfterFirstPaint>
        <Panel {...props} onClose={dismiss} />
        <DialogHost />
        <ToastHost />
      </AfterFirstPaint>
    </Overlay>
  )
}

const useStyles = makeStyles(({ colors }) => ({
  bottom: { justifyContent: 'flex-end' },
  middle: { justifyContent: 'center' },
  dialog: { borderRadius: radius.sheet, borderWidth: 1, borderColor: colors.outline },
  top: { paddingTop: space.sm, userSelect: 'none' },
  sheet: {
    width: '100%',
    maxWidth: 640,
    maxHeight: '88%',
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card,
  },
  grip: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    borderRadius: 2,
    backgroundColor: colors.skeleton,
  },
  head: { paddingHorizontal: space.lg, paddingVertical: space.sm },
  content: { padding: space.lg, paddingTop: space.xs, gap: space.md },
  footer: {
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderColor: colors.outline,
  },
}))
