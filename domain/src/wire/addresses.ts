import { z } from 'zod'
import { DeliveryRule, DeliveryZone } from '../checkout/delivery'
import { TypedDigits } from '../checkout/digits'
import { complaint } from '../checkout/i18n'
import { ThaiPlace } from '../checkout/postalAddress'
import {
  Done,
  endpoint,
  IdParams,
  LIMITS,
  optionalText,
  pageOf,
  PageQuery,
  Phone,
  requiredText,
  typedBaht,
  wholeNumber,
} from '../common'

export const AddressForm = z.object({
  label: requiredText(60),
  recipient: requiredText(120),
  phone: Phone,
  line: requiredText(300),
  subdistrict: requiredText(100),
  district: requiredText(100),
  province: requiredText(100),
  postcode: TypedDigits.refine((digits) => /^\d{5}$/.test(digits), complaint('postcode')),
  note: optionalText(300).default(''),
  isDefault: z.boolean().default(false),
})
export type AddressForm = z.infer<typeof AddressForm>

/** What an order copies. `note` is for the driver. */
export const DeliveryAddress = ThaiPlace.extend({
  label: z.string(),
  recipient: z.string(),
  phone: z.string(),
  line: z.string(),
  note: z.string(),
})
export type DeliveryAddress = z.infer<typeof DeliveryAddress>

export const Address = DeliveryAddress.extend({
  id: z.uuid(),
  userId: z.uuid(),
  zone: DeliveryZone,
  isDefault: z.boolean(),
})
export type Address = z.infer<typeof Address>

const fee = typedBaht({ max: 1_000_000 })

export const DeliveryRuleForm = z.object({
  baseFeeTHB: fee,
  includedKg: wholeNumber({ min: 0, max: 1_000_000 }),
  per100KgTHB: fee,
  freeFromTHB: z
    .union([z.string(), z.number(), z.null()])
    .transform((typed) => (String(typed).trim() === '' ? null : typed))
    .pipe(typedBaht().nullable()),
  leadDays: wholeNumber({ min: 0, max: 60 }),
})
export type DeliveryRuleForm = z.infer<typeof DeliveryRuleForm>

export const listAddresses = endpoint({
  method: 'get',
  path: '/addresses',
  summary: 'My saved addresses, the default first',
  access: 'signed_in',
  query: PageQuery,
  reply: pageOf(Address),
})

export const getAddress = endpoint({
  method: 'get',
  path: '/addresses/:id',
  summary: 'One of my addresses',
  access: 'signed_in',
  params: IdParams,
  reply: Address,
})

export const createAddress = endpoint({
  method: 'post',
  path: '/addresses',
  summary: 'Save an address. The first becomes the default',
  access: 'signed_in',
  idempotent: true,
  body: AddressForm,
  reply: Address,
})

export const updateAddress = endpoint({
  method: 'put',
  path: '/addresses/:id',
  summary: 'Change an address. Orders keep the copy they were placed with',
  access: 'signed_in',
  params: IdParams,
  body: AddressForm,
  reply: Address,
})

export const deleteAddress = endpoint({
  method: 'delete',
  path: '/addresses/:id',
  summary: 'Delete an address',
  access: 'signed_in',
  params: IdParams,
  reply: Done,
})

export const suggestPlaces = endpoint({
  method: 'get',
  path: '/places',
  summary: 'Thai sub-districts that match a postcode or a name, exact matches first',
  access: 'signed_in',
  query: PageQuery.extend({ q: requiredText(LIMITS.searchLength) }),
  reply: pageOf(ThaiPlace),
})

export const listDeliveryRules = endpoint({
  method: 'get',
  path: '/delivery-rules',
  summary: 'The fee and lead days of each zone',
  access: 'signed_in',
  reply: pageOf(DeliveryRule),
})

export const updateDeliveryRule = endpoint({
  method: 'put',
  path: '/ops/delivery-rules/:zone',
  summary: 'Set the fee and lead days of a zone',
  access: ['ops'],
  params: z.object({ zone: DeliveryZone }),
  body: DeliveryRuleForm,
  reply: DeliveryRule,
})
