import { nameOf, prepareCall, sendCall, setStage } from '@saoek/dev/examples/index'
import { CHAT_EVENTS, NOTIFICATION_EVENT, Role } from '@saoek/domain'
import { beforeAll, expect, it } from 'vitest'
import { ACCESS_TABLE, OWN } from './accessTable'
import { loanApplication } from './planning'
import { openSocket, serverForTests } from './server'

const server = serverForTests()
const ROWS = ACCESS_TABLE.flatMap(({ routes, answers }) =>
  routes.map((route) => [route, answers] as const),
)
let stage

beforeAll(async () => void (stage = await setStage(server.signIn)))

const strangers = () => Promise.all(Role.options.map((role) => server.signIn(role)))

it('has a row for every route', () => {
  expect(ROWS.map(([route]) => route).sort()).toEqual(server.endpoints.map(nameOf).sort())
})

it.each(ROWS)('%s', async (route, expected) => {
  const owner = await server.signIn()
  const call = await prepareCall(
    server.endpoints.find((endpoint) => nameOf(endpoint) === route),
    { ...stage, owner },
  )
  const got = { nobody: (await sendCall({ ...call, caller: server.nobody })).status }
  for (const caller of await strangers()) {
    const { role } = caller.profile
    const { status, body } = await sendCall({ ...call, caller })
    const named = JSON.stringify(body).match(/(?<="user_?[iI]d":")[^"]+/g) ?? []
    const own = [200, 201, 404, 422].includes(status) && named.every((id) => id === caller.id)
    got[role] = expected[role] === OWN && own ? OWN : status === 201 ? 200 : status
  }
  expect(got).toEqual(expected)
})

it("keeps a thread's events to its owner and its advisor", async () => {
  await expect(openSocket(server.nobody)).rejects.toThrow('not_signed_in')
  const owner = await server.signIn()
  const [own, ...others] = await Promise.all([owner, ...(await strangers())].map(openSocket))
  const [heard, overheard] = [new Set(), []]
  own.onAny((event) => heard.add(event))
  for (const other of others) other.onAny((event) => overheard.push(event))

  const { id } = (await owner.post('/threads', { topic: 'general' })).body
  const message = { threadId: id, clientId: 'a', text: 'Private' }
  await stage.advisor.post(`/advisor/threads/${id}/take`)
  await own.emitWithAck(CHAT_EVENTS.send, message)
  await stage.advisor.post(`/advisor/threads/${id}/estimates`, {
    clientId: 'a',
    lines: [{ name: 'Roof', qty: 1, unitPrice: 1 }],
  })
  const receipts = await Promise.all(
    others.map((other) => other.emitWithAck(CHAT_EVENTS.send, message)),
  )
  await stage.advisor.post(`/advisor/threads/${id}/close`)

  const { send, ...fromServer } = CHAT_EVENTS
  await expect
    .poll(() => heard)
    .toEqual(new Set([...Object.values(fromServer), NOTIFICATION_EVENT]))
  expect(receipts.map(({ status }) => status)).toEqual([404, 404, 404, 404])
  expect(overheard).toEqual([])
})

it('opens a private file by its own unexpired link alone, whoever asks', async () => {
  const owner = await server.signIn()
  const [file, other] = (await owner.post('/loans', await loanApplication(owner))).body.documents
  const forgeries = [
    `/files/${file.id}`,
    file.url.replace(file.id, other.id),
    file.url.replace('expires=', 'expires=9'),
    `/pictures/uploads/${file.id}.jpg`,
  ]
  expect((await fetch(server.origin + file.url)).status).toBe(200)
  for (const { token } of [server.nobody, ...(await strangers())]) {
    const answers = await Promise.all(
      forgeries.map((path) =>
        fetch(server.origin + path, { headers: { Authorization: `Bearer ${token}` } }),
      ),
    )
    expect(answers.map(({ status }) => status)).toEqual([403, 403, 403, 404])
  }
})
