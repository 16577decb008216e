import { z } from 'zod'
import { Done, endpoint } from '../common'

export const exportMyData = endpoint({
  method: 'get',
  path: '/me/export',
  summary: 'Everything stored about me, as a JSON file with short-lived links to my uploads',
  access: 'signed_in',
  reply: z.record(z.string(), z.unknown()),
})

export const deleteMe = endpoint({
  method: 'delete',
  path: '/me',
  summary: 'Erase my account and files. Orders stay, without the person',
  access: 'signed_in',
  reply: Done,
})
