'use no memo'
import { AddressForm, digitsOf, formatPhone, type Address, type ThaiPlace } from '@saoek/domain'
import { useState, type ReactNode } from 'react'
import { useFormState } from 'react-hook-form'
import { FieldRow } from '../../components/FieldRow'
import { FormText, FormToggle } from '../../components/FormFields'
import { Sheet } from '../../components/Sheet'
import { SubmitButton } from '../../components/SubmitButton'
import { useAddresses, useSaveAddress } from '../../hooks/addresses'
import { useCheckedForm } from '../../hooks/forms'
import { useProfile } from '../../hooks/profile'
import { useWords, type Words } from '../../i18n'
import { PlaceMatches } from './PlaceMatches'

interface AddressSheetProps {
  /** Left out, a new one is added. */
  address?: Address
  onClose: (saved?: Address) => void
}

const BLANK = {
  line: '',
  subdistrict: '',
  district: '',
  province: '',
  postcode: '',
  note: '',
  isDefault: false,
}

function freeLabel(saved: Address[], words: Words<'addresses'>): string {
  if (saved.length === 0) return words.home
  const taken = new Set(saved.map(({ label }) => label))
  let place = saved.length + 1
  while (taken.has(words.numbered(place))) place++
  return words.numbered(place)
}

export function AddressSheet({ address, onClose }: AddressSheetProps): ReactNode {
  const words = useWords('addresses')
  const { displayName, phone } = useProfile()
  const label = freeLabel(useAddresses().data ?? [], words)
  const start = address ?? { ...BLANK, label, recipient: displayName, phone }
  const form = useCheckedForm(AddressForm, { ...start, phone: formatPhone(start.phone) })
  const { control } = form
  const { isDirty } = useFormState({ control })
  const change = useSaveAddress(address?.id)
  const [sought, setSought] = useState('')
  const { fields } = words

  function fillIn(place: ThaiPlace): void {
    for (const [name, value] of Object.entries(place)) {
      if (value)
        form.setValue(name as keyof ThaiPlace, value, { shouldDirty: true, shouldValidate: true })
    }
    setSought('')
    form.setFocus(place.postcode ? 'line' : 'postcode')
  }

  return (
    <Sheet
      title={address ? words.edit : words.add}
      unsaved={isDirty}
      onClose={onClose}
      footer={<SubmitButton form={form} change={change} onDone={onClose} />}
    >
      <FieldRow>
        <FormText
          control={control}
          name="postcode"
          label={fields.postcode}
          inputMode="numeric"
          autoComplete="postal-code"
          tidy={(typed) => digitsOf(typed).slice(0, 5)}
          onChangeText={setSought}
        />
        <FormText
          control={control}
          name="subdistrict"
          label={fields.subdistrict}
          autoCorrect={false}
          onChangeText={setSought}
        />
      </FieldRow>
      <PlaceMatches typed={sought} onPick={fillIn} />
      <FieldRow>
        <FormText control={control} name="district" label={fields.district} />
        <FormText control={control} name="province" label={fields.province} />
      </FieldRow>
      <FormText control={control} name="line" label={fields.line} autoComplete="street-address" />
      <FieldRow>
        <FormText control={control} name="recipient" label={fields.recipient} autoComplete="name" />
        <FormText
          control={control}
          name="phone"
          label={fields.phone}
          inputMode="tel"
          autoComplete="tel"
        />
      </FieldRow>
      <FormText
        control={control}
        name="note"
        label={fields.note}
        placeholder={words.noteExample}
        optional
      />
      <FormText control={control} name="label" label={fields.label} />
      {!address?.isDefault && (
        <FormToggle control={control} name="isDefault" label={words.useAsDefault} />
      )}
    </Sheet>
  )
}
