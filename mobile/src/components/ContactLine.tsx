import { formatPhone, type Contact } from '@saoek/domain'
import type { ReactNode } from 'react'
import { useProfile } from '../hooks/profile'
import { Line } from './Line'

/** Tells staff whose record this is. Its owner does not need telling. */
export function ContactLine({
  label,
  record,
}: {
  label: string
  record: { userId: string; owner: Contact }
}): ReactNode {
  if (record.userId === useProfile().id) return null
  return (
    <Line label={label} value={`${record.owner.displayName}\n${formatPhone(record.owner.phone)}`} />
  )
}
