import { rm } from 'node:fs/promises'
import { join } from 'node:path'
import { decideLoan, listIdeas, listProducts } from '@saoek/domain'
import { writeBackup } from '@saoek/server/services/backups'
import manifest from '../../package.json'
import type { Person } from './client'
import { REPOSITORY } from './places'
import { loadSamples } from './samples'
import { applyForSampleLoan, redeemCheapestReward, saveBathroomList } from './ownRecords'
import { fillCart } from './shopping'
import { startTestServer } from './testServer'

async function addRecords(owner: Person, ops: Person): Promise<void> {
  const { items: products } = await owner.call(listProducts, {
    query: { kind: 'material', limit: 2 },
  })
  await fillCart(owner, { [products[0].id]: 2 })
  const loan = await applyForSampleLoan(owner, products)
  await ops.call(decideLoan, { params: loan, body: { status: 'under_review' } })
  await redeemCheapestReward(owner)
  const [bathroom] = (await owner.call(listIdeas, { query: { category: 'bathroom' } })).items
  await saveBathroomList(owner, bathroom.id)
}

// Saves the sample shop as this release stores it. A test then opens it under every later migration.
const file = join(REPOSITORY, `server/test/releases/${manifest.version}.tar.gz`)
const { backend, db, signIn, stop } = await startTestServer({ SMTP_URL: '' })
try {
  await loadSamples({ backend, signIn: (role) => signIn(`${role}@saoek.test`) })
  await addRecords(await signIn('homeowner@saoek.test'), await signIn('ops@saoek.test'))
  // The sample products' pictures would add megabytes and prove nothing more.
  await rm(backend.files.publicDir, { recursive: true, force: true })
  await writeBackup({ db, dataDir: backend.settings.DATA_DIR, report: console.log }, file)
} finally {
  await stop()
}
