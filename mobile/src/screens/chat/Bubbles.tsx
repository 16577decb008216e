import {
  bangkokDay,
  formatBaht,
  formatClock,
  formatDay,
  formatPrice,
  formatQuantity,
  totalOfLines,
  type ChatMessage,
  type EstimateCard,
} from '@saoek/domain'
import { useState, type ReactNode } from 'react'
import { View } from 'react-native'
import { Attachments } from '../../components/Attachments'
import { Banner } from '../../components/Banner'
import { Button } from '../../components/Button'
import { Card } from '../../components/Card'
import { IconSquare } from '../../components/Icon'
import { Column, Divider, Row } from '../../components/Layout'
import { Line } from '../../components/Line'
import { Text } from '../../components/Text'
import { saveLinesAsBudget } from '../../hooks/budget'
import { dropQueuedMessage, useSentShares } from '../../hooks/outbox'
import { useProfile } from '../../hooks/profile'
import { useLanguage, useWords } from '../../i18n'
import type { UnsentMessage } from '../../store/unsent'
import { makeStyles, radius, space } from '../../theme'
import { KeptPhoto } from './KeptPhoto'

const PHOTO_SIDE = 180

interface BubbleProps {
  own: boolean
  text: string
  photo: ReactNode
  note: string
}

function Bubble({ own, text, photo, note }: BubbleProps): ReactNode {
  const styles = useStyles()
  return (
    <View testID="bubble" style={[styles.bubble, own ? styles.own : styles.other]}>
      {photo}
      {!!text && (
        <Text selectable color={own ? 'onEmerald' : 'text'}>
          {text}
        </Text>
      )}
      <Text variant="caption" align="right" color={own ? 'onEmerald' : 'second'}>
        {note}
      </Text>
    </View>
  )
}

function Estimate({
  estimate,
  own,
  day,
}: {
  estimate: EstimateCard
  own: boolean
  day: string
}): ReactNode {
  const words = useWords('chat')
  const { total } = useWords('budget')
  const { saved: savedLabel } = useWords('common')
  const [saved, setSaved] = useState(false)

  function save(): void {
    setSaved(true)
    saveLinesAsBudget(words.estimateName(day), estimate.lines)
  }

  return (
    <Card>
      <Row>
        <IconSquare name="calculator-outline" />
        <Text variant="heading" grow>
          {words.kinds.estimate}
        </Text>
      </Row>
      {estimate.lines.map((line, index) => (
        <Line
          key={index}
          label={line.name}
          hint={`${formatQuantity(line.qty, 3)} × ${formatPrice(line.unitPrice)}`}
          value={formatBaht(totalOfLines([line]))}
        />
      ))}
      <Divider />
      <Line total label={total} value={formatBaht(estimate.totalTHB)} color="green" />
      {!own && (
        <Button
          small
          label={saved ? savedLabel : words.saveAsBudget}
          disabled={saved}
          onPress={save}
        />
      )}
    </Card>
  )
}

export function SentMessage({
  message,
  opensDay,
}: {
  message: ChatMessage
  opensDay: boolean
}): ReactNode {
  const styles = useStyles()
  const own = message.senderId === useProfile().id
  const day = formatDay(bangkokDay(message.createdAt), useLanguage())
  return (
    <Column gap="sm">
      {opensDay && (
        <Text variant="tag" color="second" style={styles.day}>
          {day}
        </Text>
      )}
      {message.estimate ? (
        <Estimate estimate={message.estimate} own={own} day={day} />
      ) : (
        <Bubble
          own={own}
          text={message.text}
          photo={message.photo && <Attachments files={[message.photo]} side={PHOTO_SIDE} />}
          note={formatClock(message.createdAt)}
        />
      )}
    </Column>
  )
}

export function QueuedMessage({ message }: { message: UnsentMessage }): ReactNode {
  const words = useWords('chat')
  const { clientId, text, picked, refusal } = message
  const share = useSentShares((shares) => shares[clientId])
  const standing = share === undefined ? words.waiting : words.sending(Math.round(share * 100))
  return (
    <Column gap="xs">
      <Bubble
        own
        text={text}
        photo={picked && <KeptPhoto fileKey={clientId} label={picked.name} side={PHOTO_SIDE} />}
        note={refusal ? words.notSent : standing}
      />
      {!!refusal && (
        <Banner
          tone="red"
          message={refusal}
          action={{ label: words.discard, onPress: () => dropQueuedMessage(message) }}
        />
      )}
    </Column>
  )
}

const useStyles = makeStyles(({ colors }) => ({
  bubble: {
    maxWidth: '78%',
    paddingHorizontal: 14,
    paddingTop: 10,
    paddingBottom: 6,
    borderRadius: 20,
  },
  own: { alignSelf: 'flex-end', borderBottomRightRadius: 6, backgroundColor: colors.emerald },
  other: {
    alignSelf: 'flex-start',
    borderBottomLeftRadius: 6,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  day: {
    alignSelf: 'center',
    paddingHorizontal: space.md,
    paddingVertical: 3,
    borderRadius: radius.tile,
    overflow: 'hidden',
    backgroundColor: colors.greyTint,
  },
}))
