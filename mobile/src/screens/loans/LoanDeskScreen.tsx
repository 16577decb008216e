import type { LoanStatus } from '@saoek/domain'
import { useState, type ReactNode } from 'react'
import { ListPage } from '../../components/ListPage'
import { RecordsSkeleton } from '../../components/RecordsSkeleton'
import { StatusFilter } from '../../components/StatusFilter'
import { useLoanQueue } from '../../hooks/loans'
import { useWords } from '../../i18n'
import type { RouteProps } from '../../navigation/routes'
import { EmptyQueue } from '../workbench/EmptyQueue'
import { LoanCard } from './LoanCard'

export function LoanDeskScreen({ navigation }: RouteProps<'OpsLoans'>): ReactNode {
  const { desk: words, statuses } = useWords('loans')
  const [status, setStatus] = useState<LoanStatus>()
  return (
    <ListPage
      title={words.title}
      header={<StatusFilter statuses={statuses} value={status} onChange={setStatus} />}
      query={useLoanQueue(status)}
      skeleton={<RecordsSkeleton />}
      renderItem={(loan) => (
        <LoanCard loan={loan} onPress={() => navigation.navigate('Loan', { id: loan.id })} />
      )}
      empty={
        <EmptyQueue
          icon="wallet-outline"
          title={words.empty}
          onShowAll={status && (() => setStatus(undefined))}
        />
      }
    />
  )
}
