import { useEffect, useState, type ReactNode } from 'react'
import { Animated, Easing, Platform, ScrollView, View } from 'react-native'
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

function Panel({ title, onClose, children, footer }: SheetProps): ReactNode {
  const styles = useStyles()
  const words = useWords('common')
  const insets = useSafeAreaInsets()
  const still = useReducedMotion()
  const [translateY] = useState(() => new Animated.Value(still ? 0 : RISE))
  useEffect(() => {
    Animated.timing(translateY, {
      toValue: 0,
      duration: motion.calm,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: Platform.OS !== 'web',
    }).start()
  }, [translateY])
  return (
    <Animated.View
      style={[styles.sheet, { paddingBottom: insets.bottom, transform: [{ translateY }] }]}
    >
      <View style={styles.grip} />
      <Row style={styles.head}>
        <Text variant="subtitle" role="heading" maxFontSizeMultiplier={1.5} grow>
          {title}
        </Text>
        <RoundButton icon="close" label={words.close} onPress={onClose} />
      </Row>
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

/** A bottom sheet, open for as long as it is mounted. */
export function Sheet(props: SheetProps): ReactNode {
  const styles = useStyles()

  async function dismiss(): Promise<void> {
    if (!props.unsaved || (await confirmDiscard())) props.onClose()
  }

  return (
    <Overlay label={props.title} onDismiss={dismiss} style={styles.bottom}>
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
    marginTop: space.sm,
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
