import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs'
import { useContext, useEffect, type ReactNode } from 'react'
import { Animated, KeyboardAvoidingView, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useWords } from '../i18n'
import { useStack } from '../navigation/hooks'
import { makeStyles, space, TAB_BAR_ROOM, useContentBox } from '../theme'
import { AfterFirstPaint } from './AfterFirstPaint'
import { FieldChain } from './FieldChain'
import { Icon, type IconName } from './Icon'
import { Column, Row } from './Layout'
import { OfflineBanner } from './OfflineBanner'
import { RoundButton } from './RoundButton'
import { Text } from './Text'

export interface FrameProps {
  title: string
  caption?: string
  captionIcon?: IconName
  /** Round buttons at the top right. */
  actions?: ReactNode
  /** Keeps the title small beside the back button, for a page that opens with a picture or a table. */
  compact?: boolean
  /** Pinned below the content and above the keyboard. On a tab it floats over the tab bar. */
  footer?: ReactNode
  wide?: boolean
}

const TITLE_FADE = { inputRange: [24, 48], outputRange: [0, 1], extrapolate: 'clamp' as const }

function useTabBarHeight(): number | undefined {
  return useContext(BottomTabBarHeightContext)
}

/** How far a page's content must end above the bottom of its scroller. */
export function useEndRoom(hasFooter: boolean): number {
  const { bottom } = useSafeAreaInsets()
  if (useTabBarHeight() !== undefined) return TAB_BAR_ROOM + bottom + (hasFooter ? 72 : 0)
  return space.xl + (hasFooter ? 0 : bottom)
}

function WindowTitle({ title }: { title: string }): null {
  const stack = useStack()
  useEffect(() => stack.setOptions({ title }), [stack, title])
  return null
}

/** What stays still while a page scrolls. `Page` and `ListPage` stand in it. */
export function PageFrame(
  props: FrameProps & { scrolled?: Animated.Value; children: ReactNode },
): ReactNode {
  const { title, actions, compact, footer, wide, scrolled, children } = props
  const styles = useStyles()
  const words = useWords('common')
  const insets = useSafeAreaInsets()
  const sides = { paddingHorizontal: useContentBox(wide).margin }
  const tabBarHeight = useTabBarHeight()
  const stack = useStack()
  const echo = scrolled && !compact
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.frame, { paddingTop: insets.top }]}>
      <OfflineBanner />
      {tabBarHeight === undefined && (
        <Row style={[styles.bar, sides]}>
          <RoundButton icon="chevron-back" label={words.back} onPress={() => stack.goBack()} />
          <Animated.View
            aria-hidden={echo}
            style={[styles.barTitle, echo && { opacity: scrolled.interpolate(TITLE_FADE) }]}
          >
            <Text variant="heading" role={echo ? undefined : 'heading'} numberOfLines={1}>
              {title}
            </Text>
          </Animated.View>
          {actions}
        </Row>
      )}
      <AfterFirstPaint>
        <WindowTitle title={title} />
        <FieldChain>
          <View style={styles.body}>{children}</View>
          {!!footer && (
            <Column
              gap="sm"
              style={[
                sides,
                tabBarHeight === undefined
                  ? [styles.footer, { paddingBottom: space.md + insets.bottom }]
                  : [styles.floating, { bottom: tabBarHeight + space.sm }],
              ]}
            >
              {footer}
            </Column>
          )}
        </FieldChain>
      </AfterFirstPaint>
    </KeyboardAvoidingView>
  )
}

/** The large title, which scrolls away with the content. */
export function LargeTitle({
  title,
  caption,
  captionIcon,
  actions,
  compact,
}: FrameProps): ReactNode {
  const styles = useStyles()
  const onTab = useTabBarHeight() !== undefined
  if (compact) return null
  return (
    <View style={onTab && styles.tabTitle}>
      <Row>
        <Text
          variant={title.length > 26 ? 'subtitle' : 'title'}
          role="heading"
          maxFontSizeMultiplier={1.5}
          grow
        >
          {title}
        </Text>
        {onTab && actions}
      </Row>
      {!!caption && (
        <Row>
          {captionIcon && <Icon name={captionIcon} size={16} color="green" />}
          <Text variant="caption" color="second" grow>
            {caption}
          </Text>
        </Row>
      )}
    </View>
  )
}

const useStyles = makeStyles(({ colors }) => ({
  frame: { flex: 1, backgroundColor: colors.page },
  bar: { paddingVertical: space.sm },
  barTitle: { flex: 1, paddingLeft: space.xs },
  body: { flex: 1, overflow: 'hidden' },
  tabTitle: { paddingTop: space.md },
  footer: {
    paddingTop: space.md,
    borderTopWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  floating: { position: 'absolute', left: 0, right: 0, pointerEvents: 'box-none' },
}))
