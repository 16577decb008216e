import { formatMoment, type Job, type JobSummary } from '@saoek/domain'
import type { ReactNode } from 'react'
import { Banner } from '../../components/Banner'
import { Card } from '../../components/Card'
import { ContactLine } from '../../components/ContactLine'
import { DangerLink } from '../../components/DangerLink'
import type { Fetchable } from '../../components/Fetched'
import { FetchedRecord, Remainder } from '../../components/FetchedRecord'
import { Line } from '../../components/Line'
import { Page } from '../../components/Page'
import { Passage } from '../../components/Passage'
import { Section } from '../../components/Section'
import { TimelineCardSkeleton } from '../../components/Timeline'
import { listedJob, useCancelJob, useJob } from '../../hooks/jobs'
import { useProfile } from '../../hooks/profile'
import { useLanguage, useWords } from '../../i18n'
import type { RouteProps } from '../../navigation/routes'
import { awaitsPayment, PayQuoteButton, QuoteCard } from '../design/QuoteCard'
import { JobCard } from './JobCard'
import { JobControls } from './JobControls'
import { Milestones } from './Milestones'

function JobDetail({ job, query }: { job: JobSummary; query: Fetchable<Job> }): ReactNode {
  const words = useWords('projects')
  const cancellation = useCancelJob(job.id)
  const editable = useProfile().role === 'ops' && job.status !== 'cancelled'
  const requested = job.status === 'requested'
  return (
    <>
      <JobCard job={job} />
      {!editable && requested && !job.quoteTHB && (
        <Banner icon="time-outline" message={words.awaitingQuote} />
      )}
      {!!job.staffNote && (
        <Banner icon="chatbox-ellipses-outline" title={words.staffNote} message={job.staffNote} />
      )}
      {!job.paid && <QuoteCard work={job} />}
      <Section title={words.milestones}>
        <Remainder query={query} skeleton={<TimelineCardSkeleton />}>
          {(whole) => <Milestones job={whole} editable={editable} />}
        </Remainder>
      </Section>
      <Section title={words.details}>
        {job.paid && <QuoteCard work={job} />}
        <Card>
          <ContactLine label={words.customer} record={job} />
          <Line label={words.requestedOn} value={formatMoment(job.createdAt, useLanguage())} />
          <Passage label={words.address} text={job.address} />
          <Passage label={words.notes} text={job.notes} />
        </Card>
      </Section>
      {!job.orderId && (requested || editable) && (
        <DangerLink label={words.cancel} question={words.cancelTitle} change={cancellation} />
      )}
    </>
  )
}

export function JobScreen({ route, navigation }: RouteProps<'Job'>): ReactNode {
  const { id } = route.params
  const query = useJob(id)
  const profile = useProfile()
  const row = listedJob(id)
  const known = query.data ?? row

  function footerOf(job: JobSummary): ReactNode {
    const payable = job.userId === profile.id && awaitsPayment(job)
    const editable = profile.role === 'ops' && job.status !== 'cancelled'
    const accept = (): void => navigation.navigate('Checkout', { jobId: id })
    return (
      (payable || editable) && (
        <>
          {editable && <JobControls job={job} />}
          {payable && <PayQuoteButton orderId={job.orderId} onAccept={accept} />}
        </>
      )
    )
  }

  return (
    <Page
      title={useWords('projects').project}
      onRefresh={query.refetch}
      footer={known && footerOf(known)}
    >
      <FetchedRecord query={query} row={row}>
        {(job) => <JobDetail job={job} query={query} />}
      </FetchedRecord>
    </Page>
  )
}
