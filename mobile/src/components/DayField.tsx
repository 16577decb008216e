import {
  bangkokDay,
  daysAfter,
  formatDay,
  formatMonth,
  formatWeekday,
  weekdayOf,
} from '@saoek/domain'
import { useState, type ReactNode } from 'react'
import { View } from 'react-native'
import { useLanguage, useWords } from '../i18n'
import { makeStyles, radius } from '../theme'
import { Button } from './Button'
import { Icon } from './Icon'
import { Labelled, type LabelledProps } from './Labelled'
import { Row } from './Layout'
import { RoundButton } from './RoundButton'
import { Tap } from './Tap'
import { Text } from './Text'
import { useFieldStyles } from './TextField'

interface DayChoice {
  value: string | null | undefined
  onChange: (day: string | null) => void
}

const firstOfMonth = (day: string): string => `${day.slice(0, 8)}01`

function Calendar({ value, onChange }: DayChoice): ReactNode {
  const styles = useStyles()
  const { calendar: words } = useWords('common')
  const language = useLanguage()
  const [first, setFirst] = useState(() => firstOfMonth(value ?? bangkokDay(new Date())))
  const days = Array.from({ length: 42 }, (_, cell) => daysAfter(first, cell - weekdayOf(first)))
  return (
    <View>
      <Row between>
        <RoundButton
          variant="bare"
          icon="chevron-back"
          label={words.previous}
          onPress={() => setFirst(firstOfMonth(daysAfter(first, -1)))}
        />
        <Text strong>{formatMonth(first, language)}</Text>
        <RoundButton
          variant="bare"
          icon="chevron-forward"
          label={words.next}
          onPress={() => setFirst(firstOfMonth(daysAfter(first, 31)))}
        />
      </Row>
      <Row wrap gap="none">
        {days.slice(0, 7).map((day) => (
          <Text key={day} variant="tag" color="faint" align="center" style={styles.cell}>
            {formatWeekday(day, language)}
          </Text>
        ))}
        {days.map((day) =>
          firstOfMonth(day) === first ? (
            <Tap
              key={day}
              label={formatDay(day, language)}
              onPress={() => onChange(day)}
              style={[styles.cell, day === value && styles.chosen]}
            >
              <Text align="center" color={day === value ? 'onEmerald' : 'text'}>
                {Number(day.slice(8))}
              </Text>
            </Tap>
          ) : (
            <View key={day} style={styles.cell} />
          ),
        )}
      </Row>
      <Button small variant="bare" label={words.none} onPress={() => onChange(null)} />
    </View>
  )
}

/** A calendar day. The phone's own picker would bring its time zone and calendar with it. */
export function DayField({ value, onChange, ...labelled }: DayChoice & LabelledProps): ReactNode {
  const field = useFieldStyles()
  const { calendar: words } = useWords('common')
  const language = useLanguage()
  const [open, setOpen] = useState(false)

  function choose(day: string | null): void {
    onChange(day)
    setOpen(false)
  }

  return (
    <Labelled {...labelled}>
      <Tap
        aria-expanded={open}
        onPress={() => setOpen(!open)}
        style={[field.box, open && field.focused]}
      >
        <Text variant="input" color={value ? 'text' : 'faint'} grow>
          {value ? formatDay(value, language) : words.choose}
        </Text>
        <Icon name="calendar-outline" color="second" />
      </Tap>
      {open && <Calendar value={value} onChange={choose} />}
    </Labelled>
  )
}

const useStyles = makeStyles(({ colors }) => ({
  cell: { width: '14.28%', minWidth: 0, justifyContent: 'center', borderRadius: radius.tile },
  chosen: { backgroundColor: colors.emerald },
}))
