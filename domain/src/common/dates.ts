import { addDays } from 'date-fns/addDays'
import { addHours } from 'date-fns/addHours'
import { getDay } from 'date-fns/getDay'
import { lightFormat } from 'date-fns/lightFormat'
import { parseISO } from 'date-fns/parseISO'
import { COMMON_WORDS } from './i18n'
import type { Language } from './language'

// Both are applied by hand: Hermes leaves time zones and calendars to the phone's settings.
const BANGKOK_HOURS_AHEAD = 7
const BUDDHIST_YEARS_AHEAD = 543

function bangkokClock(moment: string | Date): string {
  return addHours(moment, BANGKOK_HOURS_AHEAD).toISOString()
}

/** The calendar day in Bangkok at a moment: "2027-03-01". */
export function bangkokDay(moment: string | Date): string {
  return bangkokClock(moment).slice(0, 10)
}

export function daysAfter(day: string, days: number): string {
  return lightFormat(addDays(parseISO(day), days), 'yyyy-MM-dd')
}

/** 0 for Sunday. */
export function weekdayOf(day: string): number {
  return getDay(parseISO(day))
}

export function formatWeekday(day: string, language: Language): string {
  return COMMON_WORDS[language].weekdays[weekdayOf(day)]
}

/** "Mar 2027" or "มี.ค. 2570" */
export function formatMonth(day: string, language: Language): string {
  const [year, month] = day.split('-').map(Number)
  const shownYear = language === 'th' ? year + BUDDHIST_YEARS_AHEAD : year
  return `${COMMON_WORDS[language].months[month - 1]} ${shownYear}`
}

/** A calendar day: "1 Mar 2027". */
export function formatDay(day: string, language: Language): string {
  return `${Number(day.slice(8, 10))} ${formatMonth(day, language)}`
}

/** The time in Bangkok: "01:00". */
export function formatClock(moment: string | Date): string {
  return bangkokClock(moment).slice(11, 16)
}

/** "29 ก.พ. 2571, 01:00" */
export function formatMoment(moment: string | Date, language: Language): string {
  return `${formatDay(bangkokDay(moment), language)}, ${formatClock(moment)}`
}
