import { useController, type Control } from 'react-hook-form'
import { useImperativeHandle, useRef, type ReactNode, type RefObject } from 'react'
import type { TextInput } from 'react-native'
import type { z } from 'zod'
import {
  cardBrandOf,
  digitsOf,
  groupCardNumber,
  groupExpiry,
  isCardNumber,
  type CardForm,
  type PaymentCard,
} from '@saoek/domain'
import { FieldRow } from '../../components/FieldRow'
import { FormText } from '../../components/FormFields'
import { Icon } from '../../components/Icon'
import { Tag } from '../../components/Tag'
import { TextField, type TextFieldProps } from '../../components/TextField'
import { useWords } from '../../i18n'

type CardControl = Control<z.input<typeof CardForm>, unknown, PaymentCard>
type DigitsField = Omit<TextFieldProps, 'label'> & {
  ref: RefObject<TextInput | null>
  value: string
}

/** A number pad has no Next key, so `onTidied` moves the focus, before the next digit lands. */
function useDigitsField(
  control: CardControl,
  name: 'number' | 'expiry' | 'cvc',
  tidy: (typed: string) => string,
  onTidied?: (text: string) => unknown,
): DigitsField {
  const {
    field: { ref: register, value, onChange },
    fieldState,
  } = useController({ control, name })
  const ref = useRef<TextInput>(null)
  useImperativeHandle(register, () => ref.current)

  function onChangeText(typed: string): void {
    onChange(tidy(typed))
    onTidied?.(tidy(typed))
  }

  return { ref, value, onChangeText, error: fieldState.error?.message, inputMode: 'numeric' }
}

// "20" may be the start of a year of four digits.
const WHOLE_EXPIRY = /\/(?!20)\d\d$/

export function CardFields({ control }: { control: CardControl }): ReactNode {
  const { card: words } = useWords('checkout')
  const cvc = useDigitsField(control, 'cvc', (typed) => digitsOf(typed).slice(0, 4))
  const expiry = useDigitsField(
    control,
    'expiry',
    groupExpiry,
    (text) => WHOLE_EXPIRY.test(text) && cvc.ref.current?.focus(),
  )
  const number = useDigitsField(control, 'number', groupCardNumber, (text) => {
    if (cardBrandOf(text) !== 'Card' && isCardNumber(digitsOf(text))) expiry.ref.current?.focus()
  })
  const brand = cardBrandOf(number.value)
  return (
    <>
      <TextField
        {...number}
        label={words.number}
        autoComplete="cc-number"
        autoFocus
        suffix={
          brand === 'Card' ? (
            <Icon name="card-outline" color="faint" />
          ) : (
            <Tag tone="blue" icon="card" label={brand} />
          )
        }
      />
      <FieldRow>
        <TextField
          {...expiry}
          label={words.expiry}
          placeholder={words.expiryExample}
          autoComplete="cc-exp"
        />
        <TextField {...cvc} label={words.cvc} placeholder="CVC" autoComplete="cc-csc" />
      </FieldRow>
      <FormText
        control={control}
        name="name"
        label={words.name}
        autoComplete="cc-name"
        autoCapitalize="characters"
        autoCorrect={false}
        enterKeyHint="done"
      />
    </>
  )
}
