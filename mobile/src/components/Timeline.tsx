import type { ReactNode } from 'react'
import { View } from 'react-native'
import { makeStyles, space, type ColorName } from '../theme'
import { Card } from './Card'
import { Icon, type IconName } from './Icon'
import { Column, Row } from './Layout'
import { Bone, Skeleton } from './Skeleton'
import { Text } from './Text'

const MARKS = {
  done: { name: 'checkmark-circle', color: 'green' },
  current: { name: 'radio-button-on', color: 'blue' },
  waiting: { name: 'alert-circle', color: 'amber' },
  stopped: { name: 'close-circle', color: 'red' },
  ahead: { name: 'ellipse-outline', color: 'control' },
} satisfies Record<string, { name: IconName; color: ColorName }>

export interface TimelineStep {
  title: string
  state: keyof typeof MARKS
  caption?: string
  detail?: ReactNode
  /** A round button at the right. */
  action?: ReactNode
}

export function Timeline({ steps }: { steps: TimelineStep[] }): ReactNode {
  const styles = useStyles()
  return (
    <View role="list">
      {steps.map(({ title, state, caption, detail, action }, index) => {
        const last = index === steps.length - 1
        return (
          <View key={index} role="listitem" style={styles.step}>
            <View style={styles.track}>
              <Icon {...MARKS[state]} size={23} />
              {!last && <View style={[styles.thread, state === 'done' && styles.passed]} />}
            </View>
            <Column gap="none" grow style={!last && styles.spaced}>
              <Text strong color={state === 'ahead' ? 'second' : 'text'}>
                {title}
              </Text>
              {!!caption && (
                <Text variant="caption" color="second">
                  {caption}
                </Text>
              )}
              {detail}
            </Column>
            {!!action && <View style={styles.action}>{action}</View>}
          </View>
        )
      })}
    </View>
  )
}

export function TimelineSkeleton(): ReactNode {
  return (
    <Skeleton>
      {(['55%', '40%', '60%', '45%'] as const).map((width) => (
        <Row key={width} top gap="md">
          <Bone width={23} height={23} />
          <Column gap="xs" grow>
            <Bone width={width} height={16} />
            <Bone width="30%" height={10} />
          </Column>
        </Row>
      ))}
    </Skeleton>
  )
}

export function TimelineCardSkeleton(): ReactNode {
  return (
    <Card>
      <TimelineSkeleton />
    </Card>
  )
}

const useStyles = makeStyles(({ colors }) => ({
  step: { flexDirection: 'row', gap: space.md },
  track: { alignItems: 'center' },
  thread: { flex: 1, width: 2, borderRadius: 1, backgroundColor: colors.skeleton },
  passed: { backgroundColor: colors.emerald },
  action: { marginHorizontal: -space.sm },
  spaced: { paddingBottom: space.lg },
}))
