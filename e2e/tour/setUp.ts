import type { FullConfig } from '@playwright/test'
import { signInAt } from '../../dev/src/client'
import { prepareRecords } from './records'

/** Makes the missing records before the workers start, or each would make its own. */
export default async function setUp({ projects: [{ use }] }: FullConfig) {
  await prepareRecords(await signInAt(use.baseURL!, 'homeowner@saoek.test'))
}
