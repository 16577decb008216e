'use no memo'
import { TaxInvoiceRequest } from '@saoek/domain'
import { useState, type ReactNode } from 'react'
import { useFormState } from 'react-hook-form'
import { Button } from '../../components/Button'
import { FormText } from '../../components/FormFields'
import { Row } from '../../components/Layout'
import { Menu, MenuRow } from '../../components/Menu'
import { Sheet } from '../../components/Sheet'
import { useCheckedForm } from '../../hooks/forms'
import { useWords } from '../../i18n'
import { accountStore } from '../../store/stored'

interface InvoiceProps {
  invoice: TaxInvoiceRequest | undefined
  onChange: (invoice: TaxInvoiceRequest | undefined) => void
}

// A business asks on every order, and should type its details once.
const useLastInvoice = accountStore<TaxInvoiceRequest>('taxInvoice', () => ({
  name: '',
  address: '',
  taxId: '',
  branch: '00000',
}))

function TaxInvoiceSheet({ invoice, onChange }: InvoiceProps): ReactNode {
  const { invoice: words } = useWords('checkout')
  const { save } = useWords('common')
  const { control, handleSubmit } = useCheckedForm(TaxInvoiceRequest, useLastInvoice())
  const { isDirty } = useFormState({ control })
  const submit = handleSubmit((values) => {
    useLastInvoice.setState(values)
    onChange(values)
  })
  const footer = (
    <Row>
      {invoice && (
        <Button grow variant="outlined" label={words.drop} onPress={() => onChange(undefined)} />
      )}
      <Button grow label={save} onPress={submit} />
    </Row>
  )
  return (
    <Sheet title={words.title} unsaved={isDirty} onClose={() => onChange(invoice)} footer={footer}>
      <FormText control={control} name="name" label={words.name} />
      <FormText control={control} name="taxId" label={words.taxId} inputMode="numeric" />
      <FormText
        control={control}
        name="branch"
        label={words.branch}
        hint={words.headOffice}
        inputMode="numeric"
      />
      <FormText control={control} name="address" label={words.address} multiline />
    </Sheet>
  )
}

export function TaxInvoiceRow({ invoice, onChange }: InvoiceProps): ReactNode {
  const { invoice: words } = useWords('checkout')
  const [editing, setEditing] = useState(false)

  function finish(next: TaxInvoiceRequest | undefined): void {
    setEditing(false)
    onChange(next)
  }

  return (
    <>
      <Menu>
        <MenuRow
          icon={invoice ? 'checkmark-circle' : 'document-text-outline'}
          label={invoice ? words.title : words.ask}
          hint={invoice ? `${invoice.name} · ${invoice.taxId}` : words.hint}
          onPress={() => setEditing(true)}
        />
      </Menu>
      {editing && <TaxInvoiceSheet invoice={invoice} onChange={finish} />}
    </>
  )
}
