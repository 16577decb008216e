import { CHAT_EVENTS, getThread, listMessages, postEstimate, startThread } from '@saoek/domain'
import { beforeEach, describe, expect, it } from 'vitest'
import { statusesOf, uploadPhoto } from '../../test/planning'
import { openSocket, serverForTests } from '../../test/server'
import { requeueAbandonedWork } from '../services/threads'

const server = serverForTests()
let owner

beforeEach(async () => {
  await server.db.query('DELETE FROM available_advisors')
  await server.db.query('DELETE FROM threads')
  owner = await server.signIn()
})

const start = () => owner.call(startThread, { body: { topic: 'general' } })
const heard = (socket, event) => new Promise((resolve) => socket.once(event, resolve))

async function availableAdvisor() {
  const advisor = await server.signIn('advisor')
  await advisor.put('/advisor/availability', { available: true })
  return advisor
}

describe('assignment', () => {
  it('waits until an advisor is free, and then tells the owner', async () => {
    const thread = await start()
    expect(thread.advisorId).toBeNull()
    const assigned = heard(await openSocket(owner), CHAT_EVENTS.assigned)
    const advisor = await availableAdvisor()
    expect(await assigned).toEqual({ threadId: thread.id, advisorId: advisor.id })
  })

  it('prefers the least loaded advisor', async () => {
    const [first, second] = [await availableAdvisor(), await availableAdvisor()]
    expect([await start(), await start(), await start()].map(({ advisorId }) => advisorId)).toEqual(
      [first.id, second.id, first.id],
    )
  })

  it('gives an advisor five at most, and the next when one closes', async () => {
    const advisor = await availableAdvisor()
    const threads = await Promise.all(Array.from({ length: 9 }, start))
    const totals = () =>
      Promise.all(
        ['mine', 'waiting', 'closed'].map(
          async (queue) => (await advisor.get('/advisor/threads', { queue })).body.total,
        ),
      )
    expect(await totals()).toEqual([5, 4, 0])
    await advisor.post(`/advisor/threads/${threads.find(({ advisorId }) => advisorId).id}/close`)
    expect(await totals()).toEqual([5, 3, 1])
  })

  it('gives a thread one advisor when many take it at once', async () => {
    const { id } = await start()
    const advisors = await Promise.all(Array.from({ length: 6 }, () => server.signIn('advisor')))
    const answers = await Promise.all(
      advisors.map((advisor) => advisor.post(`/advisor/threads/${id}/take`)),
    )
    expect(statusesOf(answers)).toEqual([200, 404, 404, 404, 404, 404])
  })

  it('passes on the threads of someone who is no longer an advisor', async () => {
    const [leaver, stayer] = [await availableAdvisor(), await availableAdvisor()]
    const params = await start()
    await server.db.query(`UPDATE accounts SET role = 'homeowner' WHERE id = $1`, [leaver.id])
    await server.db.transaction(requeueAbandonedWork)
    expect((await owner.call(getThread, { params })).advisorId).toBe(stayer.id)
  })
})

describe('messages', () => {
  it('arrive once and in order, by socket or HTTP, and page backwards', async () => {
    const advisor = await availableAdvisor()
    const params = await start()
    const [sender, reader] = [await openSocket(owner), await openSocket(advisor)]
    const received = []
    reader.on(CHAT_EVENTS.message, ({ text }) => received.push(text))

    const texts = ['a', 'b', 'c', 'd', 'e']
    await Promise.all(
      [...texts, ...texts].map((text) =>
        sender.emitWithAck(CHAT_EVENTS.send, { threadId: params.id, clientId: text, text }),
      ),
    )
    await owner.post(`/threads/${params.id}/messages`, { clientId: 'a', text: 'a' })
    await expect.poll(() => received).toEqual(texts)

    const latest = await advisor.call(listMessages, { params, query: { limit: 3 } })
    const earlier = await advisor.call(listMessages, {
      params,
      query: { limit: 3, cursor: latest.nextCursor },
    })
    expect([...earlier.items, ...latest.items].map(({ text }) => text)).toEqual(texts)
    expect([earlier.total, earlier.nextCursor]).toEqual([5, null])
  })

  it('count as unread, with a notification, until the thread is opened', async () => {
    const advisor = await availableAdvisor()
    const params = await start()
    await owner.patch('/me', { notifyPrefs: { chat: false } })
    await advisor.post(`/threads/${params.id}/messages`, {
      clientId: '1',
      photoId: await uploadPhoto(advisor),
    })
    const unread = async () => [
      (await owner.call(getThread, { params })).unread,
      (await owner.get('/notifications/unread')).body.unread,
    ]
    expect(await unread()).toEqual([1, 1])
    await owner.post(`/threads/${params.id}/read`)
    expect(await unread()).toEqual([0, 0])
  })

  it('carry an estimate with its total', async () => {
    const advisor = await availableAdvisor()
    const params = await start()
    const arrived = heard(await openSocket(owner), CHAT_EVENTS.estimate)
    const lines = [
      { name: 'Piles', qty: 4, unitPrice: '12,000' },
      { name: 'Slab', qty: '12.5', unitPrice: '999.99' },
    ]
    await advisor.call(postEstimate, { params, body: { clientId: '1', lines } })
    expect((await arrived).estimate).toMatchObject({ totalTHB: '60499.88', createdBy: advisor.id })
  })

  it('are refused, with the reason, when they cannot be kept', async () => {
    const advisor = await availableAdvisor()
    const { id } = await start()
    const socket = await openSocket(owner)
    const refusalOf = async (change) =>
      (
        await socket.emitWithAck(CHAT_EVENTS.send, {
          threadId: id,
          clientId: 'x',
          text: 'hello',
          ...change,
        })
      ).error?.code
    expect(await refusalOf({ text: ' ' })).toBe('invalid_input')
    expect(await refusalOf({ text: 'x'.repeat(4001) })).toBe('invalid_input')
    expect(await refusalOf({ photoId: await uploadPhoto(advisor) })).toBe('file_not_found')
    expect(await refusalOf({ clientId: 'longest', text: 'x'.repeat(4000) })).toBeUndefined()
    await advisor.post(`/advisor/threads/${id}/close`)
    expect(await refusalOf({})).toBe('thread_closed')
  })
})
