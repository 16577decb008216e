import { createAddress, listAddresses, suggestPlaces } from '@saoek/domain'
import { expect, test } from 'vitest'
import { serverForTests } from '../../test/server'
import { SAMPLE_ADDRESS } from '../../test/shop'

const server = serverForTests()

test('there is always exactly one default, and it comes first', async () => {
  const buyer = await server.signIn()
  const add = (label: string) => buyer.call(createAddress, { body: { ...SAMPLE_ADDRESS, label } })
  const listed = async () =>
    (await buyer.call(listAddresses)).items.map(
      ({ label, isDefault }) => label + (isDefault ? '*' : ''),
    )
  const [, , site] = [await add('home'), await add('office'), await add('site')]
  expect(await listed()).toEqual(['home*', 'office', 'site'])
  await buyer.put(`/addresses/${site.id}`, { ...site, isDefault: true })
  expect(await listed()).toEqual(['site*', 'home', 'office'])
  await buyer.delete(`/addresses/${site.id}`)
  expect(await listed()).toEqual(['home*', 'office'])
})

test('an address that the data lacks is saved as typed, and is nobody else’s', async () => {
  const [buyer, stranger] = [await server.signIn(), await server.signIn()]
  const body = {
    ...SAMPLE_ADDRESS,
    subdistrict: 'บางเสาธง',
    postcode: '๑๐๕๗๐',
    phone: '+66 81 234 5678',
  }
  const saved = await buyer.call(createAddress, { body })
  expect(saved).toMatchObject({ subdistrict: 'บางเสาธง', postcode: '10570', phone: '0812345678' })
  const path = `/addresses/${saved.id}`
  const answers = [
    await stranger.get(path),
    await stranger.put(path, SAMPLE_ADDRESS),
    await stranger.delete(path),
  ]
  expect(answers.map(({ status }) => status)).toEqual([404, 404, 404])
  expect((await buyer.get(path)).body).toEqual(saved)
})

test('a postcode or a name offers every match, in the script that was typed', async () => {
  const buyer = (await server.signIn()).in('th')
  const find = async (q: string) =>
    (await buyer.call(suggestPlaces, { query: { q, limit: 100 } })).items
  expect((await find('๓๐๐๐๐')).length).toBeGreaterThan(15)
  expect(
    (await find('หนองบัว')).filter((place) => place.subdistrict === 'หนองบัว').length,
  ).toBeGreaterThan(20)
  expect(await find('ต.ศรีภูมิ')).toContainEqual({
    subdistrict: 'ศรีภูมิ',
    district: 'เมืองเชียงใหม่',
    province: 'เชียงใหม่',
    postcode: '50200',
  })
  expect(await find('huahin')).toContainEqual(
    expect.objectContaining({ subdistrict: 'Hua Hin', postcode: '77110' }),
  )
  expect(new Set((await find('หนองบัว เลย')).map(({ province }) => province))).toEqual(
    new Set(['เลย']),
  )
  expect(await find('%(')).toEqual([])
})
