import sharp from 'sharp'
import { beforeAll, expect, test, vi } from 'vitest'
import { serverForTests, type Person } from '../../test/server'
import { writePdf } from '../lib/pdf'

const server = serverForTests()
let owner: Person
beforeAll(async () => void (owner = await server.signIn()))

const blank = (background: string) =>
  sharp({ create: { width: 400, height: 300, channels: 4, background } })
const jpeg = await blank('red')
  .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '13/1 45/1 0/1' } })
  .withMetadata({ orientation: 6 })
  .jpeg()
  .toBuffer()
const pdf = await writePdf('Plan', (page) => page.paragraph('แบบบ้าน'))
const open = (url: string) => fetch(server.origin + url)
const picture = async (url: string) => sharp(await (await open(url)).arrayBuffer())

test('a photo is upright at every size, with no location', async () => {
  const { url } = (await owner.upload('/uploads', jpeg, 'site.JPEG')).body
  for (const size of ['', '&w=160', '&w=720']) {
    const { width, height, exif } = await (await picture(url + size)).metadata()
    expect([(width / height).toFixed(2), exif]).toEqual(['0.75', undefined])
  }
})

test('a clear ground turns white', async () => {
  const { url } = (
    await owner.upload('/uploads', await blank('#0000').png().toBuffer(), 'plan.png')
  ).body
  expect((await (await picture(url)).stats()).channels.map(({ min }) => min)).toEqual([
    255, 255, 255,
  ])
})

test('a design file keeps its bytes and its Thai name', async () => {
  const { name, url } = (await owner.upload('/uploads?purpose=design', pdf, 'แบบบ้าน.pdf')).body
  const download = await open(url)
  expect(name).toBe('แบบบ้าน.pdf')
  expect(download.headers.get('Content-Disposition')).toContain(encodeURIComponent(name))
  expect(pdf.equals(Buffer.from(await download.arrayBuffer()))).toBe(true)
})

test.each([
  ['cut.jpg', () => jpeg.subarray(0, -300), 422, 'file_damaged'],
  ['cut.pdf', () => pdf.subarray(0, 900), 422, 'file_damaged'],
  ['photo.pdf', () => jpeg, 422, 'file_mislabelled'],
  ['text.jpg', () => 'words', 422, 'file_mislabelled'],
  ['page.html', () => '<p>', 422, 'file_kind_refused'],
  ['large.jpg', () => Buffer.concat([jpeg], 21 * 2 ** 20), 413, 'file_too_large'],
  ['large.pdf', () => Buffer.concat([pdf], 51 * 2 ** 20), 413, 'file_too_large'],
])('%s is refused by name', async (name, content, status, code) => {
  const answer = await owner.upload('/uploads', content(), name)
  expect(answer).toMatchObject({
    status,
    body: { code, fields: { file: expect.stringContaining(name) } },
  })
})

test('a photo of over 110 megapixels is refused by its header', async () => {
  const vast = Buffer.from(jpeg)
  const size = vast.lastIndexOf('ffc0', undefined, 'hex') + 5
  for (const side of [size, size + 2]) vast.writeUInt16BE(11_000, side)
  expect(await owner.upload('/uploads', vast, 'vast.jpg')).toMatchObject({
    status: 413,
    body: { code: 'photo_too_large' },
  })
})

test('a private link opens one file, for a short time', async () => {
  const [first, second] = [
    (await owner.upload('/uploads', jpeg, 'a.jpg')).body,
    (await owner.upload('/uploads', jpeg, 'b.jpg')).body,
  ]
  expect((await open(first.url.replace(first.id, second.id))).status).toBe(403)
  expect((await open(`/files/${first.id}`)).status).toBe(403)
  expect((await open(`/pictures/uploads/${first.id}.jpg`)).status).toBe(404)
  const clock = vi.spyOn(Date, 'now').mockReturnValue(Date.now() - 16 * 60_000)
  const old = server.backend.files.linkTo(first.id, false)
  clock.mockRestore()
  expect((await open(old)).status).toBe(403)
})

test('only ops publishes a picture, which is cached for good', async () => {
  expect((await owner.upload('/uploads?purpose=public', jpeg, 'a.jpg')).status).toBe(403)
  const { url } = (
    await (await server.signIn('ops')).upload('/uploads?purpose=public', jpeg, 'a.jpg')
  ).body
  expect((await open(`${url}?w=160`)).headers.get('Cache-Control')).toContain('immutable')
})
