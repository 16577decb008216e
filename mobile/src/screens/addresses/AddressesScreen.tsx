import type { Address } from '@saoek/domain'
import { useState, type ReactNode } from 'react'
import { Button } from '../../components/Button'
import { Fetched } from '../../components/Fetched'
import { Column, Row } from '../../components/Layout'
import { Notice } from '../../components/Notice'
import { Page } from '../../components/Page'
import { RecordsSkeleton } from '../../components/RecordsSkeleton'
import { RoundButton } from '../../components/RoundButton'
import { useAddresses, useDeleteAddress, useSaveAddress } from '../../hooks/addresses'
import { useWords } from '../../i18n'
import { useOnline } from '../../lib/connection'
import { confirm } from '../../store/dialog'
import { AddressSheet } from './AddressSheet'
import { AddressCard } from './AddressText'

function SavedAddress({ address, onEdit }: { address: Address; onEdit: () => void }): ReactNode {
  const words = useWords('addresses')
  const common = useWords('common')
  const offline = !useOnline()
  const save = useSaveAddress(address.id)
  const remove = useDeleteAddress(address.id)

  async function askToDelete(): Promise<void> {
    const question = { title: words.deleteTitle(address.label), body: words.deleteBody }
    if (await confirm({ ...question, confirmLabel: common.delete, danger: true })) remove.mutate()
  }

  return (
    <AddressCard address={address}>
      <Row wrap>
        <Button
          small
          variant="outlined"
          label={common.edit}
          spoken={`${common.edit} ${address.label}`}
          onPress={onEdit}
        />
        {!address.isDefault && (
          <Button
            small
            variant="bare"
            label={words.makeDefault}
            busy={save.isPending}
            disabled={offline}
            onPress={() => save.mutate({ ...address, isDefault: true })}
          />
        )}
        <Column grow />
        <RoundButton
          variant="bare"
          icon="trash-outline"
          label={`${common.delete} ${address.label}`}
          disabled={offline || remove.isPending}
          onPress={askToDelete}
        />
      </Row>
    </AddressCard>
  )
}

export function AddressesScreen(): ReactNode {
  const words = useWords('addresses')
  const query = useAddresses()
  const [editing, setEditing] = useState<{ address?: Address }>()
  return (
    <Page
      title={words.title}
      caption={words.caption}
      captionIcon="location-outline"
      onRefresh={query.refetch}
      footer={<Button icon="add" label={words.add} onPress={() => setEditing({})} />}
    >
      <Fetched query={query} skeleton={<RecordsSkeleton rows={2} square={36} foot={44} />}>
        {(addresses) =>
          addresses.length === 0 ? (
            <Notice icon="location-outline" title={words.emptyTitle} body={words.emptyBody} />
          ) : (
            addresses.map((address) => (
              <SavedAddress
                key={address.id}
                address={address}
                onEdit={() => setEditing({ address })}
              />
            ))
          )
        }
      </Fetched>
      {editing && <AddressSheet {...editing} onClose={() => setEditing(undefined)} />}
    </Page>
  )
}
