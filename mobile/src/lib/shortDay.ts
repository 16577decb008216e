import { formatDay, formatWeekday, type Language } from '@saoek/domain'

/** "Sat 9 Jan", for a day so near that its year is plain. */
export function shortDay(day: string, language: Language): string {
  return `${formatWeekday(day, language)} ${formatDay(day, language).replace(/ \d{4}$/, '')}`
}
