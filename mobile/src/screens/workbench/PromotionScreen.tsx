import { PromotionForm, sendPromotion } from '@saoek/domain'
import type { ReactNode } from 'react'
import { call } from '../../api/client'
import { Banner } from '../../components/Banner'
import { Card } from '../../components/Card'
import { FormText } from '../../components/FormFields'
import { FormPage } from '../../components/FormPage'
import { useCheckedForm } from '../../hooks/forms'
import { useCreate } from '../../hooks/useChange'
import { useWords } from '../../i18n'

export function PromotionScreen(): ReactNode {
  const { promotion: words, tools } = useWords('workbench')
  const form = useCheckedForm(PromotionForm, { titleTh: '', bodyTh: '', titleEn: '', bodyEn: '' })
  const sending = useCreate((body: PromotionForm, idempotencyKey) =>
    call(sendPromotion, { body, idempotencyKey }),
  )
  return (
    <FormPage
      title={tools.OpsPromotion.label}
      form={form}
      change={sending}
      submitLabel={words.send}
      doneMessage={words.sent}
    >
      <Banner tone="amber" message={words.warning} />
      <Card>
        {PromotionForm.keyof().options.map((name) => (
          <FormText
            key={name}
            control={form.control}
            name={name}
            label={words[name]}
            multiline={name.startsWith('body')}
          />
        ))}
      </Card>
    </FormPage>
  )
}
