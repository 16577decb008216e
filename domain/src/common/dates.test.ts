import { afterEach, describe, expect, it, vi } from 'vitest'
import { daysAfter, formatDay, formatMoment, formatWeekday } from '.'

afterEach(() => vi.unstubAllEnvs())

describe.each(['Asia/Bangkok', 'UTC', 'America/Los_Angeles'])('on a phone in %s', (zone) => {
  it('shows a moment in Bangkok time, with the Buddhist year in Thai', () => {
    vi.stubEnv('TZ', zone)
    expect(formatMoment('2028-02-28T18:00:00Z', 'th')).toBe('29 ก.พ. 2571, 01:00')
    expect(formatMoment('2027-12-31T17:00:00Z', 'en')).toBe('1 Jan 2028, 00:00')
  })

  it('keeps a calendar day the same', () => {
    vi.stubEnv('TZ', zone)
    expect(formatDay('2027-03-01', 'en')).toBe('1 Mar 2027')
    expect(formatWeekday('2027-03-01', 'en')).toBe('Mon')
    expect(daysAfter('2027-03-13', 2)).toBe('2027-03-15')
  })
})
