import {
  designBounds,
  growRect,
  isIndoorRoom,
  rectPath,
  type DesignModel,
  type DesignRoom,
} from '@saoek/domain'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import Svg, { Path } from 'react-native-svg'
import { Text } from '../../components/Text'
import { useWords } from '../../i18n'
import { makeStyles, useTheme } from '../../theme'

interface PlotDrawingProps {
  model: DesignModel
  width: number
  depth: number
  setback: number
  fits: boolean
}

/** The house from above, on a plot, as near to the road as it may stand. */
export function PlotDrawing({ model, width, depth, setback, fits }: PlotDrawingProps): ReactNode {
  const styles = useStyles()
  const { land: words } = useWords('ideas')
  const { colors } = useTheme()
  const house = designBounds(model)
  const plot = {
    x: house.x + (house.width - width) / 2,
    y: house.y + house.depth + setback - depth,
    width,
    depth,
  }
  const [left, top] = [Math.min(plot.x, house.x), Math.min(plot.y, house.y)]
  const view = growRect(
    { x: left, y: top, width: Math.max(width, house.width), depth: plot.y + depth - top },
    0.4,
  )
  const line = Math.max(view.width, view.depth) / 160
  const rooms = model.storeys.flatMap((storey) => storey.rooms)
  const outline = (some: DesignRoom[]): string => some.map(rectPath).join('')
  const tone = fits ? 'green' : 'red'
  return (
    <View aria-hidden>
      <Svg
        width="100%"
        height={200}
        viewBox={`${view.x} ${view.y} ${view.width} ${view.depth}`}
        preserveAspectRatio="xMidYMax meet"
      >
        <Path
          d={rectPath(plot)}
          fill={colors[`${tone}Tint`]}
          stroke={colors[tone]}
          strokeWidth={line}
        />
        <Path d={outline(rooms)} fill={colors.control} fillOpacity={0.45} />
        <Path d={outline(rooms.filter(isIndoorRoom))} fill={colors.main} />
        {Math.min(width, depth) > 2 * setback && (
          <Path
            d={rectPath(growRect(plot, -setback))}
            fill="none"
            stroke={colors[tone]}
            strokeWidth={line}
            strokeDasharray={[line * 4, line * 4]}
          />
        )}
      </Svg>
      <View style={styles.road}>
        <Text variant="tag" color="second">
          {words.road}
        </Text>
      </View>
    </View>
  )
}

const useStyles = makeStyles(({ colors }) => ({
  road: {
    alignItems: 'center',
    paddingVertical: 3,
    borderRadius: 6,
    backgroundColor: colors.greyTint,
  },
}))
