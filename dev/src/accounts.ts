import type { Role } from '@saoek/domain'

export interface TestAccount {
  role: Role
  email: string
  displayName: string
  phone: string
  does: string
}

function account(role: Role, displayName: string, phone: string, does: string): TestAccount {
  return { role, email: `${role}@saoek.test`, displayName, phone, does }
}

export const TEST_ACCOUNTS = [
  account('homeowner', 'Mali', '0812345678', 'Homeowner: browses, plans and buys'),
  account('advisor', 'Anan', '0812345679', 'Advisor: answers consultations'),
  account('designer', 'Dao', '0812345680', 'Designer: quotes and delivers designs'),
  account('ops', 'Orn', '0812345681', 'Operations: catalogue, orders, jobs and loans'),
]
