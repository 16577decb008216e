import type { ScreenTable } from '../screenTable'

export type CheckoutParams = Record<never, never>

export const checkoutScreens: ScreenTable<CheckoutParams> = {}

export const useCartBadge = (): number => 0
