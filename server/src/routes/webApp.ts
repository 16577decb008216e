import type { IRouter } from 'express'
import servePrecompressed from 'express-static-gzip'

const HASHED_NAME = /[0-9a-f]{32}/

/** The app's web build: its files, and its one page for the address of any screen. */
export function mountWebApp(app: IRouter, root: string): void {
  app.use(
    servePrecompressed(root, {
      index: false,
      enableBrotli: true,
      orderPreference: ['br'],
      serveStatic: {
        index: false,
        redirect: false,
        setHeaders: (res) => {
          const lasting = HASHED_NAME.test(res.req.url ?? '')
          res.setHeader(
            'Cache-Control',
            lasting ? 'public, max-age=31536000, immutable' : 'no-cache',
          )
        },
      },
    }),
  )
  app.get(/^\/(?!_expo\/|assets\/|pictures\/|files\/|\.well-known\/)/, (req, res) => {
    // The page that sign-in returns to must be able to reach the window that opened it.
    if (!req.path.startsWith('/signed-in')) {
      res.setHeader('Cross-Origin-Opener-Policy', 'same-origin-allow-popups')
    }
    res.sendFile('index.html', { root, headers: { 'Cache-Control': 'no-store' } })
  })
}
