import { grantRole } from '@saoek/server/models/accounts'
import { TEST_ACCOUNTS } from '../accounts'
import { loadCatalogueSamples } from './catalogue'
import { loadCheckoutSamples } from './checkout'
import type { SampleContext } from './context'
import { loadHomeownerSamples } from './homeowner'

async function loadAccounts({ backend, signIn }: SampleContext): Promise<void> {
  for (const { email, role } of TEST_ACCOUNTS) {
    await grantRole(backend.db, email, role)
    await signIn(role)
  }
}

const LOADERS = {
  accounts: loadAccounts,
  catalogue: loadCatalogueSamples,
  orders: loadCheckoutSamples,
  activity: loadHomeownerSamples,
}

/** Loads each set once for a database. The record of that lies outside the product's schema. */
export async function loadSamples(context: SampleContext): Promise<void> {
  const { db } = context.backend
  await db.query('CREATE SCHEMA IF NOT EXISTS dev')
  await db.query('CREATE TABLE IF NOT EXISTS dev.samples (name text PRIMARY KEY)')
  for (const [name, load] of Object.entries(LOADERS)) {
    if ((await db.query('SELECT 1 FROM dev.samples WHERE name = $1', [name])).rowCount) continue
    console.log(`Loading sample ${name}…`)
    await load(context)
    await db.query('INSERT INTO dev.samples VALUES ($1)', [name])
  }
}
