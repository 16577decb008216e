import type { Language } from '@saoek/domain'
import type { PressableProps } from 'react-native'

// A phone does both of these by itself.

export function declareLanguage(_language: Language): void {}

export function spaceKeyProps(_control: PressableProps): object | undefined {
  return undefined
}
