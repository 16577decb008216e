import type { ReactNode } from 'react'
import { Button } from '../../components/Button'
import { ListPage } from '../../components/ListPage'
import { Notice } from '../../components/Notice'
import { RecordsSkeleton } from '../../components/RecordsSkeleton'
import { useLoans } from '../../hooks/loans'
import { useWords } from '../../i18n'
import type { RouteProps } from '../../navigation/routes'
import { LoanCard } from './LoanCard'

export function LoansScreen({ navigation }: RouteProps<'Loans'>): ReactNode {
  const words = useWords('loans')
  return (
    <ListPage
      title={words.title}
      caption={words.caption}
      captionIcon="wallet-outline"
      query={useLoans()}
      skeleton={<RecordsSkeleton rows={1} />}
      renderItem={(loan) => (
        <LoanCard loan={loan} onPress={() => navigation.navigate('Loan', { id: loan.id })} />
      )}
      empty={<Notice icon="wallet-outline" title={words.emptyTitle} body={words.emptyBody} />}
      footer={<Button label={words.start} onPress={() => navigation.navigate('NewLoan')} />}
    />
  )
}
