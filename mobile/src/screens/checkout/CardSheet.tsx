import { CardForm, formatBaht, type Order, type OrderRequest } from '@saoek/domain'
import { useState, type ReactNode } from 'react'
import { useFormState } from 'react-hook-form'
import { Keyboard } from 'react-native'
import { ApiFailure, messageOf } from '../../api/failure'
import { Banner } from '../../components/Banner'
import { Button } from '../../components/Button'
import { Icon } from '../../components/Icon'
import { Row } from '../../components/Layout'
import { Sheet } from '../../components/Sheet'
import { Text } from '../../components/Text'
import { useCheckedForm } from '../../hooks/forms'
import { payFor, sameAgain } from '../../hooks/orders'
import { useOneAtATime } from '../../hooks/useOneAtATime'
import { useWords } from '../../i18n'
import { useOnline } from '../../lib/connection'
import { CardFields } from './CardFields'

interface CardSheetProps {
  /** An unpaid order, or what to place one with. */
  target: Order | OrderRequest
  /** Given the order once it is paid, confirming or awaiting the bank. */
  onClose: (order?: Order) => void
}

const BLANK = { number: '', expiry: '', cvc: '', name: '' }

export function CardSheet({ target: first, onClose }: CardSheetProps): ReactNode {
  const { card: words, payAmount, offline } = useWords('checkout')
  const online = useOnline()
  const { control, handleSubmit } = useCheckedForm(CardForm, BLANK)
  const { isDirty, isSubmitting } = useFormState({ control })
  // Held from the opening, so that the amount never changes without a word.
  const [target, setTarget] = useState(first)
  const [failure, setFailure] = useState<{ code?: string; message: string }>()
  const total = formatBaht('id' in target ? target.payTHB : target.expectedPayTHB)
  const repriced = failure?.code === 'total_changed'

  function showFailure(error: unknown): void {
    const { code, reply } =
      error instanceof ApiFailure ? error : { code: undefined, reply: undefined }
    if (code === 'total_changed') setTarget({ ...target, expectedPayTHB: (reply as Order).payTHB })
    if ('id' in target && (code === 'card_declined' || code === 'order_cancelled'))
      setTarget(sameAgain(target))
    setFailure({ code, message: messageOf(error) })
  }

  const submit = useOneAtATime(
    handleSubmit((card) => {
      Keyboard.dismiss()
      setFailure(undefined)
      return payFor(target, card).then(onClose, showFailure)
    }),
  )
  const footer = (
    <>
      {failure && (
        <Banner
          tone={repriced ? 'amber' : 'red'}
          title={
            repriced
              ? words.totalChanged
              : failure.code === 'card_declined'
                ? words.declined
                : words.failed
          }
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
