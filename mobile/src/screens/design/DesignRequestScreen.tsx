import {
  formatQuantity,
  isBeforeAcceptance,
  takesDeliverables,
  type DesignRequest,
} from '@saoek/domain'
import type { ReactNode } from 'react'
import { Attachments } from '../../components/Attachments'
import { Banner } from '../../components/Banner'
import { Card } from '../../components/Card'
import { ContactLine } from '../../components/ContactLine'
import { DangerLink } from '../../components/DangerLink'
import { Fetched } from '../../components/Fetched'
import { Line } from '../../components/Line'
import { Page } from '../../components/Page'
import { Section } from '../../components/Section'
import { SheetButton } from '../../components/SheetButton'
import { Tag } from '../../components/Tag'
import { Text } from '../../components/Text'
import { useCancelDesignRequest, useDesignRequest } from '../../hooks/designRequests'
import { useProfile } from '../../hooks/profile'
import { useWords } from '../../i18n'
import type { RouteProps } from '../../navigation/routes'
import { DeliverablesSheet, DesignQuoteSheet } from './DesignerSheets'
import { IdeaReference } from './IdeaReference'
import { QuoteCard } from './QuoteCard'
import { REQUEST_TONES } from './RequestCard'

function Brief({ request }: { request: DesignRequest }): ReactNode {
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
        {!!request.notes && <Text selectable>{request.notes}</Text>}
        <Attachments files={request.photos} />
      </Card>
    </Section>
  )
}

function DesignerAction({ request }: { request: DesignRequest }): ReactNode {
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
  const own = query.data?.userId === useProfile().id
  return (
    <Page
      title={words.request}
      onRefresh={query.refetch}
      footer={query.data && !own && <DesignerAction request={query.data} />}
    >
      <Fetched query={query}>
        {(request) => (
          <>
            <Tag label={words.statuses[request.status]} tone={REQUEST_TONES[request.status]} />
            {own && request.status === 'submitted' && (
              <Banner icon="time-outline" message={words.awaitingQuote} />
            )}
            <QuoteCard
              work={request}
              paid={takesDeliverables(request.status)}
              onAccept={() => navigation.navigate('Checkout', { designRequestId: id })}
            />
            {request.deliverables.length > 0 && (
              <Section title={words.files}>
                <Card>
                  <Attachments files={request.deliverables} />
                </Card>
              </Section>
            )}
            <Brief request={request} />
            {own && isBeforeAcceptance(request.status) && (
              <DangerLink label={words.cancel} question={words.cancelTitle} change={cancellation} />
            )}
          </>
        )}
      </Fetched>
    </Page>
  )
}
