import type { ReactNode } from 'react'
import { Button } from '../../components/Button'
import { ListPage } from '../../components/ListPage'
import { Notice } from '../../components/Notice'
import { RecordsSkeleton } from '../../components/RecordsSkeleton'
import { useDesignRequests } from '../../hooks/designRequests'
import { useWords } from '../../i18n'
import type { RouteProps } from '../../navigation/routes'
import { RequestCard } from './RequestCard'

export function DesignRequestsScreen({ navigation }: RouteProps<'DesignRequests'>): ReactNode {
  const words = useWords('design')
  return (
    <ListPage
      title={words.title}
      caption={words.caption}
      captionIcon="color-palette-outline"
      query={useDesignRequests()}
      skeleton={<RecordsSkeleton />}
      renderItem={(request) => (
        <RequestCard
          request={request}
          onPress={() => navigation.navigate('DesignRequest', { id: request.id })}
        />
      )}
      empty={
        <Notice icon="color-palette-outline" title={words.emptyTitle} body={words.emptyBody} />
      }
      footer={
        <Button
          icon="add"
          label={words.start}
          onPress={() => navigation.navigate('NewDesignRequest')}
        />
      }
    />
  )
}
