import { randomUUID } from 'node:crypto'
import { rm } from 'node:fs/promises'
import { join } from 'node:path'
import {
  applyForLoan,
  decideLoan,
  listIdeas,
  listProducts,
  listRewards,
  redeemReward,
  saveMaterialList,
} from '@saoek/domain'
import { writeBackup } from '@saoek/server/services/backups'
import manifest from '../../package.json'
import type { Person } from './client'
import { REPOSITORY } from './places'
import { loadSamples } from './samples'
import { copyPicture } from './samples/pictures'
import { fillCart } from './shopping'
import { startTestServer } from './testServer'

/** The records that the samples leave for a person to make. */
async function addRecords(owner: Person, ops: Person): Promise<void> {
  const { items: products } = await owner.call(listProducts, {
    query: { kind: 'material', limit: 2 },
  })
  await fillCart(owner, { [products[0].id]: 2 })
  const photos = await Promise.all(products.map((one) => copyPicture(owner, one, 'photo')))
  const loan = await owner.call(applyForLoan, {
    body: {
      purpose: 'build',
      amountTHB: 1_500_000,
      termMonths: 240,
      monthlyIncomeTHB: 52_000,
      employment: 'salaried',
      docIds: photos.flat(),
    },
  })
  await ops.call(decideLoan, { params: loan, body: { status: 'under_review' } })

  const [cheapest] = (await owner.call(listRewards)).items
  await owner.call(redeemReward, { body: { rewardId: cheapest.id } })

  const [bathroom] = (await owner.call(listIdeas, { query: { category: 'bathroom' } })).items
  await owner.call(saveMaterialList, {
    params: { id: randomUUID() },
    body: { name: 'ห้องน้ำชั้นล่าง', ideaId: bathroom.id, selection: { tier: 'standard' } },
  })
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
