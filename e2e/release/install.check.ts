import { execFile } from 'node:child_process'
import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { promisify } from 'node:util'
import { expect, test } from '@playwright/test'
import { glob } from 'tinyglobby'
import { signInAt } from '../../dev/src/client'
import { REPOSITORY } from '../../dev/src/places'
import { freePort } from '../../dev/src/postgres'
import { spawnServer } from '../../dev/src/serverProcess'
import { fillCart } from '../../dev/src/shopping'
import { startStandIns } from '../../dev/src/standIns'
import { button, heading, payByCard } from '../support/shopping'

// As in a new shell: not the settings of this run, nor the project of the npm that started it.
const INHERITED =
  /^(DATABASE_URL|DATA_DIR|PORT|INIT_CWD|npm_(command|package_.*|lifecycle_.*|config_local_prefix))$/
const env = Object.fromEntries(
  Object.entries(process.env).filter(([name]) => !INHERITED.test(name)),
)

async function run(cwd: string, program: string, ...options: string[]) {
  return (
    await promisify(execFile)(program, options, { cwd, env, maxBuffer: 2 ** 26 })
  ).stdout.trim()
}

const SOURCES: Record<string, (folder: string) => Promise<string>> = {
  'a packed tarball': async (folder) => {
    const packed = await run(
      REPOSITORY,
      'npm',
      'pack',
      '--loglevel=warn',
      '--pack-destination',
      folder,
    )
    return join(folder, packed.split('\n').at(-1)!)
  },
  'a git URL': async (folder) => {
    const clone = join(folder, 'saoek.git')
    const author = [
      '-c',
      'user.name=Saoek',
      '-c',
      'user.email=release@example.com',
      '-c',
      'commit.gpgsign=false',
    ]
    const git = (...options: string[]) =>
      run(REPOSITORY, 'git', ...author, `--git-dir=${clone}`, '--work-tree=.', ...options)
    await run(folder, 'git', 'init', '--bare', clone)
    await git('add', '--all')
    await git('commit', '--quiet', '--no-verify', '--message=Release')
    return `git+file://${clone}`
  },
}

const PRICE_LIST =
  'sku,kind,category,name_th,unit,price,stock\nCEM-01,material,cement,ปูนซีเมนต์,bag,145,80\n'
const undo: (() => Promise<unknown>)[] = []

test.afterEach(async () => {
  for (const step of undo.splice(0).reverse()) await step()
})

for (const [name, provide] of Object.entries(SOURCES)) {
  test(`installed from ${name}, a shop opens, sells, and moves with its backup`, async ({
    page,
  }) => {
    const folder = await mkdtemp(join(tmpdir(), 'saoek-install-'))
    const standIns = await startStandIns(folder)
    undo.push(() => rm(folder, { recursive: true }), standIns.stop)
    const shop = join(folder, 'shop')
    await mkdir(shop)
    await run(shop, 'npm', 'init', '--yes')
    await run(shop, 'npm', 'install', '--no-audit', '--prefer-offline', await provide(folder))
    expect(
      await glob(['dev/**', '**/*.test.*'], { cwd: join(shop, 'node_modules/saoek') }),
    ).toEqual([])

    const command = join(shop, 'node_modules/.bin/saoek')
    const saoek = (...options: string[]) => run(shop, command, ...options)
    expect(await saoek('--version')).toMatch(/^\d+\.\d+\.\d+$/)
    expect(await saoek('--help')).toMatch(/start.*staff.*import.*backup.*restore/s)
    await expect(saoek('start')).rejects.toThrow(/PUBLIC_ORIGIN.*GOOGLE_CLIENT_IDS/s)

    const PORT = String(await freePort())
    const origin = `http://127.0.0.1:${PORT}`
    const useData = async (DATA_DIR: string) => {
      const settings = Object.entries({
        PORT,
        PUBLIC_ORIGIN: origin,
        DATA_DIR,
        ...standIns.variables,
      })
      await writeFile(join(shop, '.env'), settings.map((pair) => pair.join('=')).join('\n'))
    }
    const start = async () => {
      const server = await spawnServer({}, [command], { cwd: shop, env })
      undo.push(server.stop)
      return server
    }
    await useData('first')
    await saoek('staff', 'add', 'owner@example.com', 'ops')
    const server = await start()
    await writeFile(join(shop, 'prices.csv'), PRICE_LIST)
    expect(await saoek('import', 'prices.csv')).toContain('Imported 1 new')

    const buyer = await signInAt(origin, 'homeowner@saoek.test')
    const ideas = (await buyer.get('/ideas', { category: 'house' })).body
    expect(ideas.total).toBeGreaterThan(200)
    expect((await fetch(new URL(ideas.items[0].pictures[0].url, origin))).status).toBe(200)
    const { items, total } = (await buyer.get('/products')).body
    expect(total).toBe(1)
    await fillCart(buyer, { [items[0].id]: 2 })

    await page.goto(origin)
    const [picker] = await Promise.all([
      page.waitForEvent('popup'),
      button(page, 'Sign in with Google').click(),
    ])
    await button(picker, /^homeowner@/).click({ noWaitAfter: true })
    await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible()
    await page.goto(`${origin}/checkout`)
    await button(page, 'Pay').click()
    await payByCard(page)
    await expect(heading(page, 'Order confirmed')).toBeVisible()
    await expect.poll(() => glob('*.eml', { cwd: standIns.mailFolder })).toHaveLength(1)

    await saoek('backup', 'shop.tar.gz')
    expect(await server.stop()).toBe(0)
    await useData('second')
    await saoek('restore', 'shop.tar.gz')
    await start()
    const [order] = (await (await signInAt(origin, 'owner@example.com')).get('/ops/orders')).body
      .items
    expect(order).toMatchObject({ status: 'paid', payTHB: '290.00' })
    expect((await buyer.get(`/orders/${order.id}/receipt`)).status).toBe(200)
  })
}
