import { memo, type ReactNode } from 'react'
import { View } from 'react-native'
import { Rail } from '../../components/Rail'
import { Tap } from '../../components/Tap'
import { Text } from '../../components/Text'
import { useLanguage, useWords } from '../../i18n'
import { shortDay } from '../../lib/shortDay'
import { makeStyles, radius, space } from '../../theme'

interface DayRailProps {
  days: string[]
  chosenDay: string | undefined
  onChoose: (day: string) => void
}

export const DayRail = memo(function DayRail({
  days,
  chosenDay,
  onChoose,
}: DayRailProps): ReactNode {
  const styles = useStyles()
  const words = useWords('checkout')
  const language = useLanguage()
  return (
    <View role="radiogroup" aria-label={words.day}>
      <Rail>
        {days.map((day) => {
          const chosen = day === chosenDay
          const label = shortDay(day, language)
          const [weekday, date, month] = label.split(' ')
          const soft = chosen ? 'onMain' : 'second'
          return (
            <Tap
              key={day}
              role="radio"
              label={label}
              aria-checked={chosen}
              onPress={() => onChoose(day)}
              style={[styles.day, chosen && styles.chosen]}
            >
              <Text variant="tag" color={soft}>
                {weekday}
              </Text>
              <Text variant="heading" color={chosen ? 'onMain' : 'text'}>
                {date}
              </Text>
              <Text variant="caption" color={soft}>
                {month}
              </Text>
            </Tap>
          )
        })}
      </Rail>
    </View>
  )
})

const useStyles = makeStyles(({ colors }) => ({
  day: {
    minWidth: 56,
    alignItems: 'center',
    padding: space.sm,
    borderRadius: radius.tile,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  chosen: { backgroundColor: colors.main, borderColor: colors.main },
}))
