import { createContext, useContext } from 'react'
import { StyleSheet, useWindowDimensions } from 'react-native'
import { space } from './measures'
import { darkPalette, lightPalette, type Palette } from './palette'

export interface Theme {
  scheme: 'light' | 'dark'
  colors: Palette
  /** Values for `boxShadow`. */
  shadows: { card: string; floating: string }
}

export const THEMES: Record<Theme['scheme'], Theme> = {
  light: {
    scheme: 'light',
    colors: lightPalette,
    shadows: { card: '0 1px 8px rgba(0,0,0,0.05)', floating: '0 8px 16px rgba(0,0,0,0.12)' },
  },
  dark: {
    scheme: 'dark',
    colors: darkPalette,
    shadows: { card: '0 1px 8px rgba(0,0,0,0.35)', floating: '0 8px 16px rgba(0,0,0,0.45)' },
  },
}

export const ThemeContext = createContext(THEMES.light)

export function useTheme(): Theme {
  return useContext(ThemeContext)
}

/** Makes a component's style hook. Each theme's sheet is built once, for every instance. */
export function makeStyles<T extends StyleSheet.NamedStyles<T>>(
  build: (theme: Theme) => T,
): () => T {
  const sheets = new Map<Theme, T>()
  return function useStyles(): T {
    const theme = useTheme()
    if (!sheets.has(theme)) sheets.set(theme, StyleSheet.create(build(theme)))
    return sheets.get(theme)!
  }
}

export interface ContentBox {
  width: number
  /** The space on each side of the content. */
  margin: number
}

/** Where a page's content sits. Grids and staff desks may be `wide`. */
export function useContentBox(wide = false): ContentBox {
  const screen = useWindowDimensions().width
  const gutter = screen < 360 ? space.md : space.lg
  const width = Math.min(screen - 2 * gutter, wide ? 1080 : 720)
  return { width, margin: (screen - width) / 2 }
}

/** How many cells fit across a wide page, if each needs `least` points at the usual text size. */
export function useColumns(least: number, onPhone: number): number {
  const { fontScale } = useWindowDimensions()
  const columns = Math.max(onPhone, Math.floor(useContentBox(true).width / least))
  return Math.max(1, Math.round(columns / Math.max(1, fontScale)))
}
