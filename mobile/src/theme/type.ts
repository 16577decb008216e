import { NotoSansThai_400Regular } from '@expo-google-fonts/noto-sans-thai/400Regular'
import { NotoSansThai_600SemiBold } from '@expo-google-fonts/noto-sans-thai/600SemiBold'
import { NotoSansThai_700Bold } from '@expo-google-fonts/noto-sans-thai/700Bold'
import { Platform } from 'react-native'

export const FONT_FILES = {
  NotoSansThai_400Regular,
  NotoSansThai_600SemiBold,
  NotoSansThai_700Bold,
}

// The font has no "²", which a browser would otherwise take from a serif.
function family(name: keyof typeof FONT_FILES): string {
  return Platform.OS === 'web' ? `${name}, system-ui, sans-serif` : name
}

export const fonts = {
  regular: family('NotoSansThai_400Regular'),
  strong: family('NotoSansThai_600SemiBold'),
  bold: family('NotoSansThai_700Bold'),
}

// Lines are 1.5 times the size, or Android clips stacked Thai marks.
export const typeScale = {
  figure: { fontFamily: fonts.bold, fontSize: 30, lineHeight: 45 },
  title: { fontFamily: fonts.bold, fontSize: 28, lineHeight: 42 },
  subtitle: { fontFamily: fonts.bold, fontSize: 22, lineHeight: 33 },
  heading: { fontFamily: fonts.strong, fontSize: 17, lineHeight: 26 },
  button: { fontFamily: fonts.strong, fontSize: 16, lineHeight: 24 },
  input: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 24 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 23 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 20 },
  tag: { fontFamily: fonts.strong, fontSize: 12, lineHeight: 18 },
}

export type TypeVariant = keyof typeof typeScale
