import { formatPostalAddress, JobRequestForm, JobType, type Product } from '@saoek/domain'
import type { ReactNode } from 'react'
import { Banner } from '../../components/Banner'
import { Card } from '../../components/Card'
import { Chip } from '../../components/Chip'
import { ChipCloud } from '../../components/Choices'
import { FetchedForm } from '../../components/FetchedForm'
import { FormChoices, FormText } from '../../components/FormFields'
import { FormPage } from '../../components/FormPage'
import { Labelled } from '../../components/Labelled'
import { useAddresses } from '../../hooks/addresses'
import { useCheckedForm } from '../../hooks/forms'
import { useRequestJob } from '../../hooks/jobs'
import { useProduct } from '../../hooks/products'
import { useWords } from '../../i18n'
import { useStack } from '../../navigation/hooks'
import type { RouteProps } from '../../navigation/routes'

function QuoteRequest({ service }: { service: Product }): ReactNode {
  const words = useWords('projects')
  const { jobTypes } = useWords('common')
  const stack = useStack()
  const addresses = useAddresses().data ?? []
  const form = useCheckedForm(JobRequestForm, {
    productId: service.id,
    type: JobType.catch('repair').parse(service.category),
    address: '',
    notes: '',
  })
  const { control } = form
  return (
    <FormPage
      title={words.requestQuote}
      caption={service.name}
      captionIcon="construct-outline"
      form={form}
      change={useRequestJob()}
      submitLabel={words.requestQuote}
      doneMessage={words.requested}
      onDone={({ id }) => stack.replace('Job', { id })}
    >
      <Card>
        <FormChoices control={control} name="type" label={words.type} options={jobTypes} />
        <FormText control={control} name="address" label={words.address} multiline />
        {addresses.length > 0 && (
          <Labelled label={words.savedAddress}>
            <ChipCloud>
              {addresses.map((address) => (
                <Chip
                  key={address.id}
                  icon="location-outline"
                  label={address.label}
                  onPress={() =>
                    form.setValue('address', formatPostalAddress(address), {
                      shouldValidate: true,
                      shouldDirty: true,
                    })
                  }
                />
              ))}
            </ChipCloud>
          </Labelled>
        )}
        <FormText control={control} name="notes" label={words.notes} multiline optional />
      </Card>
      <Banner message={words.noCharge} />
    </FormPage>
  )
}

export function RequestQuoteScreen({ route }: RouteProps<'RequestQuote'>): ReactNode {
  return (
    <FetchedForm
      title={useWords('projects').requestQuote}
      query={useProduct(route.params.productId)}
    >
      {(service) => <QuoteRequest service={service} />}
    </FetchedForm>
  )
}
