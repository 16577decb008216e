import type { Language } from '@saoek/domain'
import { getLocales } from 'expo-localization'
import { phoneStore } from './stored'

export type Appearance = 'system' | 'light' | 'dark'

interface Preferences {
  language: Language
  /** Until a language is chosen in the app, it follows the phone's. */
  languageChosen: boolean
  appearance: Appearance
}

export const usePreferences = phoneStore<Preferences>(
  'preferences',
  () => ({
    language: getLocales()[0].languageCode === 'th' ? 'th' : 'en',
    languageChosen: false,
    appearance: 'system',
  }),
  (state) => (state.languageChosen ? state : { appearance: state.appearance }),
)

export function useLanguage(): Language {
  return usePreferences((state) => state.language)
}

/** Each in its own script, so that anyone can find theirs. */
export const LANGUAGE_NAMES: Record<Language, string> = { th: 'ไทย', en: 'English' }

export function chooseLanguage(language: Language): void {
  usePreferences.setState({ language, languageChosen: true })
}
