import { readdir, readFile } from 'node:fs/promises'
import { join } from 'node:path'
import { freePort } from '@saoek/dev/postgres'
import { startMailCatcher } from '@saoek/dev/standIns/mail'
import { expect, onTestFinished, test } from 'vitest'
import { serverForTests } from '../../test/server'
import { addProduct, buyGoods } from '../../test/shop'

const port = await freePort()
const server = serverForTests({ SMTP_URL: `smtp://127.0.0.1:${port}` })

test('a dead mail server delays the confirmation and never the order', async () => {
  const buyer = await server.signIn('buyer@example.com')
  await buyer.patch('/me', { displayName: 'Mali\r\nBcc: other@example.com' })
  const order = await buyGoods(buyer, { [await addProduct(server.db)]: 3 })
  expect(order.status).toBe('paid')
  await expect.poll(() => server.logged.join()).toContain('confirmation not sent')

  const folder = server.standIns.mailFolder
  onTestFinished((await startMailCatcher(folder, port)).stop)
  await expect
    .poll(async () => (await server.db.query('SELECT 1 FROM mail_outbox')).rowCount)
    .toBe(0)
  const [file, ...others] = await readdir(folder)
  const mail = await readFile(join(folder, file), 'utf8')
  expect(others).toEqual([])
  expect(mail).toContain(`Subject: Order ${order.number} is confirmed`)
  expect(mail).toContain('Cement, 3 bags')
  expect(mail.split('\r\n\r\n')[0]).not.toMatch(/^Bcc:/m)
})
