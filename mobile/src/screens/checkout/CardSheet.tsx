'use no memo'
import { CardForm, formatBaht, type Order } from '@saoek/domain'
import type { ReactNode } from 'react'
import { useFormState } from 'react-hook-form'
import { Keyboard } from 'react-native'
import { Banner } from '../../components/Banner'
import { Button } from '../../components/Button'
import { Icon } from '../../components/Icon'
import { Row } from '../../components/Layout'
import { Sheet } from '../../components/Sheet'
import { Text } from '../../components/Text'
import { useCheckedForm } from '../../hooks/forms'
import { usePayment, type Payable } from '../../hooks/payment'
import { useOneAtATime } from '../../hooks/useOneAtATime'
import { useWords } from '../../i18n'
import { useOnline } from '../../lib/connection'
import { CardFields } from './CardFields'

interface CardSheetProps {
  target: Payable
  /** Given the order once it is paid, confirming or awaiting the bank. */
  onClose: (order?: Order) => void
}

const BLANK = { number: '', expiry: '', cvc: '', name: '' }

export function CardSheet({ target, onClose }: CardSheetProps): ReactNode {
  const { card: words, payAmount, offline } = useWords('checkout')
  const online = useOnline()
  const { control, handleSubmit } = useCheckedForm(CardForm, BLANK)
  const { isDirty, isSubmitting } = useFormState({ control })
  const { totalTHB, failure, pay } = usePayment(target)
  const total = formatBaht(totalTHB)
  const repriced = failure?.code === 'total_changed'
  const refused = failure?.code === 'card_declined' ? words.declined : words.failed

  const submit = useOneAtATime(
    handleSubmit(async (card) => {
      Keyboard.dismiss()
      const order = await pay(card)
      if (order) onClose(order)
    }),
  )
  const footer = (
    <>
      {failure && (
        <Banner
          tone={repriced ? 'amber' : 'red'}
          title={repriced ? words.totalChanged : refused}
          message={failure.message}
        />
      )}
      {!online && !failure && <Banner tone="amber" message={offline} />}
      <Button
        icon="lock-closed"
        label={failure && !repriced ? words.retry(total) : payAmount(total)}
        busy={isSubmitting}
        disabled={!online}
        onPress={submit}
      />
    </>
  )
  return (
    <Sheet
      title={words.title}
      unsaved={isDirty && !isSubmitting}
      onClose={() => isSubmitting || onClose()}
      footer={footer}
    >
      <CardFields control={control} />
      <Row>
        <Icon name="shield-checkmark-outline" size={16} color="green" />
        <Text variant="caption" color="second" grow>
          {words.kept}
        </Text>
      </Row>
    </Sheet>
  )
}
