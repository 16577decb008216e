import type { ReactNode } from 'react'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message'
import type { ToastAction, ToastKind } from '../lib/feedback'
import { makeStyles, radius, space, type Tone } from '../theme'
import { Button } from './Button'
import { Icon, type IconName } from './Icon'
import { Row } from './Layout'
import { Text } from './Text'

type Shown = ToastConfigParams<{ action?: ToastAction }>

const MARKS: Record<ToastKind, { name: IconName; color: Tone }> = {
  done: { name: 'checkmark-circle', color: 'green' },
  problem: { name: 'alert-circle', color: 'red' },
  note: { name: 'information-circle', color: 'blue' },
}

// A toast slides out from under the bar. Passing over it, it would swallow a tap on the cart.
const BELOW_TOP_BAR = 56

function ToastCard({ type, text1, props: { action }, isVisible, hide }: Shown): ReactNode {
  const styles = useStyles()
  if (!isVisible) return null
  return (
    <Row role="alert" aria-live="polite" style={styles.toast}>
      <Icon {...MARKS[type as ToastKind]} size={22} />
      <Text grow>{text1}</Text>
      {action && (
        <Button
          small
          variant="bare"
          label={action.label}
          onPress={() => {
            hide()
            action.onPress()
          }}
        />
      )}
    </Row>
  )
}

const draw = (shown: Shown): ReactNode => <ToastCard {...shown} />
const CONFIG: ToastConfig = { done: draw, problem: draw, note: draw }

export function ToastHost(): ReactNode {
  const styles = useStyles()
  const top = useSafeAreaInsets().top + BELOW_TOP_BAR
  return (
    <View style={[styles.stage, { top }]}>
      <Toast config={CONFIG} type="note" topOffset={space.sm} />
    </View>
  )
}

const useStyles = makeStyles(({ colors, shadows }) => ({
  stage: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    overflow: 'hidden',
    pointerEvents: 'box-none',
  },
  toast: {
    width: '92%',
    maxWidth: 480,
    minHeight: 54,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.skeleton,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
}))
