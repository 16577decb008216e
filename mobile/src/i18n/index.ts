import { useLanguage, usePreferences } from '../store/preferences'
import { checkoutWords } from './checkoutWords'
import { homeownerWords } from './homeownerWords'
import { shopWords } from './shopWords'

export { useLanguage }

const AREAS = { ...homeownerWords, ...shopWords, ...checkoutWords }

export type Area = keyof typeof AREAS
export type Words<A extends Area> = (typeof AREAS)[A]['en']

export function useWords<A extends Area>(area: A): Words<A> {
  return AREAS[area][useLanguage()]
}

/** For code that runs outside a component. */
export function wordsNow<A extends Area>(area: A): Words<A> {
  return AREAS[area][usePreferences.getState().language]
}
