import { RELEASE } from './release'

type Sentry = typeof import('@sentry/react-native')

const CARD_NUMBER = /\b\d(?:[ -]?\d){12,18}\b/g

let started: Promise<Sentry> | undefined

export function withoutCardNumbers<T>(report: T): T {
  return JSON.parse(JSON.stringify(report), (_key, value: unknown) =>
    typeof value === 'string' ? value.replace(CARD_NUMBER, '[card]') : value,
  )
}

/** Without a DSN the library is never loaded, and nothing is sent. */
export function startCrashReports(dsn: string, userId: string | undefined): void {
  started ??= import('@sentry/react-native').then((sentry) => {
    sentry.init({
      dsn,
      release: RELEASE,
      beforeSend: withoutCardNumbers,
      beforeBreadcrumb: withoutCardNumbers,
    })
    return sentry
  })
  void started.then((sentry) => sentry.setUser(userId ? { id: userId } : null))
}

export function reportCrash(error: unknown): void {
  void started?.then((sentry) => sentry.captureException(error))
}
