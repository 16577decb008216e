import type { Language } from '@saoek/domain'
import type { GestureResponderEvent, PressableProps } from 'react-native'

/** A screen reader picks its voice by this. */
export function declareLanguage(language: Language): void {
  document.documentElement.lang = language
}

/** react-native-web lets the space bar press buttons, but no checkbox, switch or tab. */
export function spaceKeyProps({ role = 'button', onPress }: PressableProps): object | undefined {
  if (role === 'button') return undefined
  return {
    onKeyDown(event: GestureResponderEvent & { key: string }): void {
      if (event.key !== ' ') return
      event.preventDefault()
      onPress?.(event)
    },
  }
}
