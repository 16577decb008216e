import { formatPhone, formatPostalAddress, type DeliveryAddress } from '@saoek/domain'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { Card } from '../../components/Card'
import { IconSquare } from '../../components/Icon'
import { Column, Row } from '../../components/Layout'
import { Tag } from '../../components/Tag'
import { Text } from '../../components/Text'
import { useWords } from '../../i18n'

export function AddressText({
  address,
}: {
  address: DeliveryAddress & { isDefault?: boolean }
}): ReactNode {
  const words = useWords('addresses')
  return (
    <Column gap="none" grow>
      <Row wrap>
        <Text strong style={styles.label}>
          {address.label}
        </Text>
        {address.isDefault && <Tag tone="green" label={words.isDefault} />}
      </Row>
      <Text color="second">{`${address.recipient} · ${formatPhone(address.phone)}`}</Text>
      <Text color="second">{formatPostalAddress(address)}</Text>
      {!!address.note && (
        <Text variant="caption" color="faint">{`${words.fields.note}: ${address.note}`}</Text>
      )}
    </Column>
  )
}

export function AddressCard({
  address,
  children,
}: {
  address: DeliveryAddress
  children?: ReactNode
}): ReactNode {
  return (
    <Card>
      <Row top gap="md">
        <IconSquare name="location-outline" />
        <AddressText address={address} />
      </Row>
      {children}
    </Card>
  )
}

const styles = StyleSheet.create({ label: { flexShrink: 1 } })
