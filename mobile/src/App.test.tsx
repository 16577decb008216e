import AsyncStorage from '@react-native-async-storage/async-storage'
import { Image } from 'expo-image'
import { Linking } from 'react-native'
import { asOwner, eventually, press, restart, see, signUp, type } from '../test/app'
import { phone } from '../test/phone'
import { TEST_CARDS } from '../../dev/src/standIns/cards'

const ADDRESS = {
  label: 'Home',
  recipient: 'Nok',
  phone: '0812345678',
  line: '1',
  subdistrict: 'ลาดพร้าว',
  district: 'ลาดพร้าว',
  province: 'กรุงเทพมหานคร',
  postcode: '10230',
}

const stored = async () =>
  JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()))

test('the main job: sign in, save an idea, compare two materials and buy one', async () => {
  await signUp()
  await asOwner('post', '/addresses', ADDRESS)
  const [idea] = (await asOwner('get', '/ideas')).items
  const products = (await asOwner('get', '/products?kind=material&limit=2')).items

  await press('Ideas', 'tab')
  await press(new RegExp(idea.title))
  await see('Floor plan')
  await press(`Save ${idea.title}`, 'checkbox')
  await press('Back')

  await press('Shop', 'tab')
  for (const { name } of products) await press(`Compare ${name}`, 'checkbox')
  await press('Compare (2)')
  await press(`Add ${products[1].name} to the cart`)
  await press('Cart, 1')
  await press('Checkout')
  await see('Preferred day')
  await press('Pay')
  await type('Card number', TEST_CARDS.pays)
  await type('Expiry date', `12/${new Date().getFullYear() + 1}`)
  await type('Security code', '123')
  await type('Name on card', 'NOK')
  await press(/^Pay ฿/)
  await see('Order confirmed')

  expect((await asOwner('get', '/saved-idea-ids')).ids).toEqual([idea.id])
  expect((await asOwner('get', '/orders')).items).toMatchObject([
    { status: 'paid', payTHB: products[1].priceTHB },
  ])
  await eventually(() => expect(phone.alerts).toContain('Payment received'))
  expect((await stored()).replaceAll(' ', '')).not.toContain(TEST_CARDS.pays.replaceAll(' ', ''))
})

test('the token is in the keychain alone, outlives a restart, and goes at sign-out', async () => {
  await signUp()
  expect(await stored()).not.toContain(phone.keychain.get('saoek.token'))
  await restart()
  await press('Me', 'tab')
  await press(/Sign out/)
  await see('Sign in with Google')
  await eventually(async () => expect(await stored()).not.toContain('Nok'))
  expect(phone.keychain.size).toBe(0)
  expect(Image.clearDiskCache).toHaveBeenCalled()
})

test('with the camera and alerts denied, a form keeps its draft and the inbox still fills', async () => {
  Object.assign(phone, { cameraAllowed: false, alertsAllowed: false })
  await signUp()
  await press(/Loan/)
  await press('Start an application')
  await type('Amount', '1,500,000')
  await type('Term', '240')
  await type('Monthly income', '60000')
  await press('Take a photo')
  await see(/not allowed to use the camera/)
  await press('Open settings')
  expect(Linking.openSettings).toHaveBeenCalled()
  await press('Submit application')
  await see('Add at least 2')

  await press('Add photos')
  await press('Remove yard.jpg')
  await press('Add photos')
  await press('Remove yard.jpg')
  await press('Submit application')
  await see('฿1,500,000.00')

  const [{ targetId }] = (await asOwner('get', '/notifications')).items
  expect((await asOwner('get', `/loans/${targetId}`)).documents).toMatchObject([
    { name: 'ครัว.jpg' },
    { name: 'ครัว.jpg' },
  ])
  expect(phone.alerts).toEqual([])
})

test('a chat photo waits among the documents until it can be sent', async () => {
  phone.uploadsArrive = false
  await signUp()
  await press(/Ask an expert/)
  await press('New')
  await press(/Extension/)
  await press('Take a photo')
  await see('waiting')
  expect([...phone.files]).toEqual([expect.stringMatching(/^document\/unsent\//)])

  phone.uploadsArrive = true
  await eventually(() => expect(phone.files.size).toBe(0))
  expect((await asOwner('get', '/threads')).items).toMatchObject([
    { lastMessage: { kind: 'photo' } },
  ])
})
