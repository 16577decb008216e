import type { Baht } from '@saoek/domain'
import type { ReactNode } from 'react'
import { usePainted } from '../../components/AfterFirstPaint'
import type { Fetchable } from '../../components/Fetched'
import { Notice } from '../../components/Notice'
import { useCart } from '../../hooks/cart'
import { useDesignRequest } from '../../hooks/designRequests'
import { useJob } from '../../hooks/jobs'
import { useProfile } from '../../hooks/profile'
import { useWords } from '../../i18n'
import type { RouteProps } from '../../navigation/routes'
import { EmptyCart } from '../cart/EmptyCart'
import { CheckoutForm, type QuotedWork } from './CheckoutForm'

function CartCheckout(): ReactNode {
  const cart = useCart()
  // The first frame shows no lines, so it need not add them up.
  const lines = usePainted() ? cart.data?.items : undefined
  return (
    <CheckoutForm
      items={{ ...cart, data: lines }}
      pointsAvailable={cart.data?.pointsAvailable ?? 0}
      empty={<EmptyCart />}
    />
  )
}

interface QuoteCheckoutProps {
  work: QuotedWork
  name: string
  quote: Fetchable<{ quoteTHB: Baht | null }>
}

function QuoteCheckout({
  work,
  name,
  quote: { data, error, refetch },
}: QuoteCheckoutProps): ReactNode {
  const words = useWords('checkout')
  const { pointsBalance } = useProfile()
  const line = { productId: null, sku: null, unit: null, picture: null, qty: 1, name }
  const lines = data && (data.quoteTHB ? [{ ...line, unitPrice: data.quoteTHB }] : [])
  return (
    <CheckoutForm
      work={work}
      items={{ data: lines, error, refetch }}
      pointsAvailable={pointsBalance}
      empty={<Notice icon="time-outline" title={words.noQuoteTitle} body={words.noQuoteBody} />}
    />
  )
}

function JobCheckout({ jobId }: { jobId: string }): ReactNode {
  const { jobTypes } = useWords('common')
  const job = useJob(jobId)
  const name = job.data ? (job.data.serviceName ?? jobTypes[job.data.type]) : ''
  return <QuoteCheckout work={{ jobId }} name={name} quote={job} />
}

function DesignCheckout({ designRequestId }: { designRequestId: string }): ReactNode {
  const { designWork } = useWords('checkout')
  return (
    <QuoteCheckout
      work={{ designRequestId }}
      name={designWork}
      quote={useDesignRequest(designRequestId)}
    />
  )
}

export function CheckoutScreen({ route }: RouteProps<'Checkout'>): ReactNode {
  const { jobId, designRequestId } = route.params ?? {}
  if (jobId) return <JobCheckout jobId={jobId} />
  return designRequestId ? <DesignCheckout designRequestId={designRequestId} /> : <CartCheckout />
}
