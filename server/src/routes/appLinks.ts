import type { IRouter } from 'express'
import type { Settings } from '../config/settings'

// These stay in the browser: the web's own sign-in, the bank's return page, and files.
const NOT_FOR_THE_APP = ['/signed-in', '/payment-return', '/api/*', '/files/*', '/pictures/*']

/** The two files by which iOS and Android verify that this origin's links belong to the app. */
export function mountAppLinks(app: IRouter, settings: Settings): void {
  const { IOS_APP_ID, ANDROID_PACKAGE, ANDROID_CERT_FINGERPRINTS } = settings
  if (IOS_APP_ID) {
    const excluded = NOT_FOR_THE_APP.map((path) => ({ '/': path, exclude: true }))
    app.get('/.well-known/apple-app-site-association', (_req, res) => {
      res.json({
        applinks: { details: [{ appIDs: [IOS_APP_ID], components: [...excluded, { '/': '*' }] }] },
        webcredentials: { apps: [IOS_APP_ID] },
      })
    })
  }
  if (ANDROID_PACKAGE) {
    const target = {
      namespace: 'android_app',
      package_name: ANDROID_PACKAGE,
      sha256_cert_fingerprints: ANDROID_CERT_FINGERPRINTS,
    }
    app.get('/.well-known/assetlinks.json', (_req, res) => {
      res.json([{ relation: ['delegate_permission/common.handle_all_urls'], target }])
    })
  }
}
