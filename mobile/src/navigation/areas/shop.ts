import type { ScreenTable } from '../screenTable'

export type ShopParams = Record<never, never>

export const shopScreens: ScreenTable<ShopParams> = {}

export const ShopScreen = (): null => null
