import type { Role } from '@saoek/domain'
import { z } from 'zod'
import { SetupError } from '../config/settings'
import { grantRole, listStaff } from '../models/accounts'
import { withMigratedStorage } from './storage'

export async function setRole(email: string, role: Role): Promise<void> {
  if (!z.email().safeParse(email.trim()).success)
    throw new SetupError(`${email} is no e-mail address.`)
  const applied = await withMigratedStorage(({ db }) => grantRole(db, email, role))
  console.log(
    applied ? `${email} now has the role ${role}.` : `${email} gets the role ${role} at sign-in.`,
  )
}

export async function printStaff(): Promise<void> {
  for (const { email, role, signedIn } of await withMigratedStorage(({ db }) => listStaff(db))) {
    console.log(`${role.padEnd(10)}${email}${signedIn ? '' : '  (has not signed in)'}`)
  }
}
