import axios from 'axios'

// One pixel.
const PNG = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==',
  'base64',
)

/** What the phone's own services hold and answer, for a test to set and read. */
export const phone = {
  keychain: new Map<string, string>(),
  email: '',
  cameraAllowed: true,
  alertsAllowed: true,
  alerts: [] as string[],
  /** The paths that the app has copied files to. */
  files: new Set<string>(),
  uploadsArrive: true,
}

/** Plays the browser in which someone picks the account `phone.email`. */
export async function openAuthSessionAsync(address: string, returnsTo: string) {
  const { searchParams } = new URL(address)
  const { data } = await axios.post(new URL('token', address).href, {
    email: phone.email,
    nonce: searchParams.get('nonce'),
  })
  return {
    type: 'success',
    url: `${returnsTo}#id_token=${data.idToken}&state=${searchParams.get('state')}`,
  }
}

export class PhoneFile {
  uri: string
  constructor(...parts) {
    this.uri = parts.map((part) => part?.uri ?? part).join('/')
  }
  get exists() {
    return phone.files.has(this.uri)
  }
  create() {}
  async copy(target: PhoneFile) {
    phone.files.add(target.uri)
  }
  delete() {
    phone.files.delete(this.uri)
  }
  async upload(address: string, { headers, fieldName, parameters }) {
    if (!phone.uploadsArrive) throw new Error('The network connection was lost')
    const part = (disposition: string) =>
      `--cut\r\nContent-Disposition: form-data; ${disposition}\r\n\r\n`
    const head = `${part('name="name"')}${parameters.name}\r\n${part(`name="${fieldName}"; filename="8f3a.png"`)}`
    const form = Buffer.concat([Buffer.from(head), PNG, Buffer.from('\r\n--cut--\r\n')])
    const { status, data } = await axios.post(address, form, {
      headers: { ...headers, 'Content-Type': 'multipart/form-data; boundary=cut' },
      validateStatus: null,
    })
    return { status, body: JSON.stringify(data) }
  }
}
