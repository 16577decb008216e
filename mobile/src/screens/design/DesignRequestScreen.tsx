import {
  formatQuantity,
  isBeforeAcceptance,
  takesDeliverables,
  type DesignRequestSummary,
} from '@saoek/domain'
import type { ReactNode } from 'react'
import { Attachments } from '../../components/Attachments'
import { Banner } from '../../components/Banner'
import { Card } from '../../components/Card'
import { ContactLine } from '../../components/ContactLine'
import { DangerLink } from '../../components/DangerLink'
import { FetchedRecord, Remainder } from '../../components/FetchedRecord'
import { Line } from '../../components/Line'
import { Page } from '../../components/Page'
import { Passage } from '../../components/Passage'
import { Section } from '../../components/Section'
import { SheetButton } from '../../components/SheetButton'
import { Bone, Skeleton } from '../../components/Skeleton'
import {
  listedDesignRequest,
  useCancelDesignRequest,
  useDesignRequest,
} from '../../hooks/designRequests'
import { useProfile } from '../../hooks/profile'
import { useWords } from '../../i18n'
import type { RouteProps } from '../../navigation/routes'
import { DeliverablesSheet, DesignQuoteSheet } from './DesignerSheets'
import { IdeaReference } from './IdeaReference'
import { awaitsPayment, PayQuoteButton, QuoteCard } from './QuoteCard'
import { RequestCard } from './RequestCard'

function withPayment(request: DesignRequestSummary): DesignRequestSummary & { paid: boolean } {
  return { ...request, paid: takesDeliverables(request.status) }
}

function Brief({
  request,
  photos,
}: {
  request: DesignRequestSummary
  photos: ReactNode
}): ReactNode {
  const words = useWords('design')
  const { squareMetres } = useWords('common')
  return (
    <Section title={words.brief}>
      {!!request.ideaId && <IdeaReference id={request.ideaId} />}
      <Card>
        <ContactLine label={words.requestedBy} record={request} />
        <Line label={words.scope} value={words.scopes[request.scope]} />
        <Line label={words.size} value={`${formatQuantity(request.sizeM2)} ${squareMetres}`} />
        <Line label={words.household} value={String(request.householdSize)} />
        <Passage label={words.notes} text={request.notes} />
        {photos}
      </Card>
    </Section>
  )
}

function DesignerAction({ request }: { request: DesignRequestSummary }): ReactNode {
  const { desk: words } = useWords('design')
  if (isBeforeAcceptance(request.status))
    return (
      <SheetButton
        label={words.sendQuote}
        sheet={(close) => <DesignQuoteSheet request={request} onClose={close} />}
      />
    )
  return (
    <SheetButton
      label={words.upload}
      disabled={!takesDeliverables(request.status)}
      sheet={(close) => <DeliverablesSheet request={request} onClose={close} />}
    />
  )
}

export function DesignRequestScreen({ route, navigation }: RouteProps<'DesignRequest'>): ReactNode {
  const { id } = route.params
  const words = useWords('design')
  const query = useDesignRequest(id)
  const cancellation = useCancelDesignRequest(id)
  const row = listedDesignRequest(id)
  const known = query.data ?? row
  const own = known?.userId === useProfile().id

  function footerOf(request: DesignRequestSummary): ReactNode {
    if (!own) return request.status !== 'cancelled' && <DesignerAction request={request} />
    const accept = (): void => navigation.navigate('Checkout', { designRequestId: id })
    return (
      awaitsPayment(withPayment(request)) && (
        <PayQuoteButton orderId={request.orderId} onAccept={accept} />
      )
    )
  }

  return (
    <Page title={words.request} onRefresh={query.refetch} footer={known && footerOf(known)}>
      <FetchedRecord query={query} row={row}>
        {(request) => (
          <>
            <RequestCard request={request} />
            {own && request.status === 'submitted' && (
              <Banner icon="time-outline" message={words.awaitingQuote} />
            )}
            <QuoteCard work={withPayment(request)} />
            {request.status === 'delivered' && (
              <Section title={words.files}>
                <Card>
                  <Remainder
                    query={query}
                    skeleton={
                      <Skeleton>
                        <Bone height={44} />
                      </Skeleton>
                    }
                  >
                    {(whole) => <Attachments files={whole.deliverables} />}
                  </Remainder>
                </Card>
              </Section>
            )}
            <Brief
              request={request}
              photos={
                <Remainder query={query} skeleton={null}>
                  {(whole) => <Attachments files={whole.photos} />}
                </Remainder>
              }
            />
            {own && isBeforeAcceptance(request.status) && (
              <DangerLink label={words.cancel} question={words.cancelTitle} change={cancellation} />
            )}
          </>
        )}
      </FetchedRecord>
    </Page>
  )
}
