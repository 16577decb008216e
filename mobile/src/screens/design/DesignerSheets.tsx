import {
  DeliverablesForm,
  DesignQuoteForm,
  formatForField,
  type DesignRequestSummary,
} from '@saoek/domain'
import { useState, type ReactNode } from 'react'
import { FormText } from '../../components/FormFields'
import { FormSheet } from '../../components/FormSheet'
import { FormUploads } from '../../components/FormUploads'
import { useDeliverDesign, useQuoteDesign } from '../../hooks/designRequests'
import { useCheckedForm } from '../../hooks/forms'
import { useWords } from '../../i18n'

interface DesignerSheetProps {
  request: DesignRequestSummary
  onClose: () => void
}

export function DesignQuoteSheet({ request, onClose }: DesignerSheetProps): ReactNode {
  const words = useWords('design')
  const { sendQuote, quoteSent } = words.desk
  const form = useCheckedForm(DesignQuoteForm, {
    quoteTHB: request.quoteTHB ? formatForField(request.quoteTHB) : '',
    quoteDays: request.quoteDays ?? '',
  })
  return (
    <FormSheet
      title={words.quote}
      form={form}
      change={useQuoteDesign(request.id)}
      submitLabel={sendQuote}
      doneMessage={quoteSent}
      onClose={onClose}
    >
      <FormText
        control={form.control}
        name="quoteTHB"
        label={words.amount}
        suffix="฿"
        inputMode="decimal"
      />
      <FormText control={form.control} name="quoteDays" label={words.days} inputMode="numeric" />
    </FormSheet>
  )
}

export function DeliverablesSheet({ request, onClose }: DesignerSheetProps): ReactNode {
  const { desk: words, files } = useWords('design')
  const [uploading, setUploading] = useState(false)
  const form = useCheckedForm(DeliverablesForm, { fileIds: [] })
  return (
    <FormSheet
      title={words.upload}
      form={form}
      change={useDeliverDesign(request.id)}
      waiting={uploading}
      submitLabel={words.deliver}
      doneMessage={words.delivered}
      onClose={onClose}
    >
      <FormUploads
        control={form.control}
        name="fileIds"
        purpose="design"
        label={files}
        hint={words.filesHint}
        onBusyChange={setUploading}
      />
    </FormSheet>
  )
}
