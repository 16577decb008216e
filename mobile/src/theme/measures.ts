export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const
export type Space = keyof typeof space

export const radius = { tile: 12, card: 16, sheet: 22, bar: 24, page: 28, capsule: 999 } as const

/** The least side of anything that can be tapped. */
export const TARGET = 44

/** Room that a tab's content leaves for the floating tab bar. */
export const TAB_BAR_ROOM = 120

export const motion = { quick: 120, calm: 240 } as const
