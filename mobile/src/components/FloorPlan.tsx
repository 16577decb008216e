import {
  formatQuantity,
  highGlassKey,
  PLAN_INKS,
  planLayers,
  planSheet,
  roomLettering,
  type DesignModel,
  type DesignRoom,
} from '@saoek/domain'
import { memo, useMemo, type ReactNode } from 'react'
import { Pressable, ScrollView, StyleSheet, Text, View } from 'react-native'
import Svg, { Path } from 'react-native-svg'
import { useWords } from '../i18n'
import { fonts, radius } from '../theme'
import { Text as ThemedText } from './Text'

interface FloorPlanProps {
  model: DesignModel
  /** 0 for the ground floor. */
  level: number
  /** The points it may take across. A wider house scrolls sideways. */
  width: number
  mirrored?: boolean
  chosenRoomId?: string
  onRoomPress?: (room: DesignRoom) => void
}

export const FloorPlan = memo(function FloorPlan({
  model,
  level,
  width,
  mirrored,
  chosenRoomId,
  onRoomPress,
}: FloorPlanProps): ReactNode {
  const words = useWords('ideas')
  const storey = model.storeys[level]
  const layers = useMemo(() => planLayers(model, level), [model, level])
  const { sheet, scale } = planSheet(model, level, width)
  const size = { width: sheet.width * scale, height: sheet.depth * scale }
  const notes = [size.width > width + 1 && words.widePlan, highGlassKey(model, level, words)]
    .filter(Boolean)
    .join(' ')

  function labelOf(room: DesignRoom): ReactNode {
    const box = {
      [mirrored ? 'right' : 'left']: (room.x - sheet.x) * scale,
      top: (room.y - sheet.y) * scale,
      width: room.width * scale,
      height: room.depth * scale,
    }
    const sides = `${formatQuantity(room.width)}×${formatQuantity(room.depth)}`
    const name = words.rooms[room.kind]
    const { upright, showsSides } = roomLettering(box, name, sides)
    const lettering = room.kind !== 'stair' && room.kind !== 'steps' && (
      <View style={[styles.lettering, upright && styles.upright]}>
        <Text allowFontScaling={false} style={styles.name}>
          {name}
        </Text>
        {showsSides && (
          <Text allowFontScaling={false} style={styles.sides}>
            {sides}
          </Text>
        )}
      </View>
    )
    const shared = {
      'aria-label': `${name} ${sides}`,
      style: [styles.room, box, room.id === chosenRoomId && styles.chosen],
    }
    if (!onRoomPress)
      return (
        <View key={room.id} accessible role="img" {...shared}>
          {lettering}
        </View>
      )
    return (
      <Pressable
        key={room.id}
        role="button"
        testID="plan-room"
        onPress={() => onRoomPress(room)}
        {...shared}
      >
        {lettering}
      </Pressable>
    )
  }

  return (
    <>
      <ScrollView
        horizontal
        tabIndex={0}
        style={styles.paper}
        contentContainerStyle={styles.centred}
      >
        <View style={[size, styles.clipped]}>
          <View aria-hidden style={mirrored && styles.mirrored}>
            <Svg {...size} viewBox={`${sheet.x} ${sheet.y} ${sheet.width} ${sheet.depth}`}>
              {layers.map(({ path, fill = 'none', ...stroke }, index) => (
                <Path key={index} d={path} fill={fill} strokeLinecap="square" {...stroke} />
              ))}
            </Svg>
          </View>
          {storey.rooms.map(labelOf)}
        </View>
      </ScrollView>
      {notes !== '' && (
        <ThemedText variant="caption" color="faint">
          {notes}
        </ThemedText>
      )}
    </>
  )
})

const styles = StyleSheet.create({
  paper: { flexGrow: 0, borderRadius: radius.card, backgroundColor: PLAN_INKS.paper },
  centred: { flexGrow: 1, justifyContent: 'center' },
  clipped: { overflow: 'hidden' },
  mirrored: { transform: [{ scaleX: -1 }] },
  room: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
  chosen: { backgroundColor: 'rgba(62, 207, 142, 0.35)' },
  lettering: { width: 90, alignItems: 'center', pointerEvents: 'none' },
  upright: { transform: [{ rotate: '-90deg' }] },
  name: { fontFamily: fonts.strong, fontSize: 10.5, lineHeight: 16, color: PLAN_INKS.wall },
  sides: { fontFamily: fonts.regular, fontSize: 9.5, lineHeight: 12, color: PLAN_INKS.wall },
})
