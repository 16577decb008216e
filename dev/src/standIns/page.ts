export function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`)
}

const STYLE = `
  * { box-sizing: border-box; font: inherit; color: inherit; margin: 0 }
  body { font: 15px/1.5 system-ui, sans-serif; color-scheme: light dark; padding: 32px 16px;
    background: light-dark(#f6f6f8, #0b0b0e); color: light-dark(#16161a, #f3f3f5) }
  main, form { display: grid; gap: 12px; max-width: 420px; width: 100%; margin: auto }
  h1 { font-size: 26px; font-weight: 700 }
  p, small { color: light-dark(#5c5c68, #a8a8b3) }
  small { display: block; font-size: 13px }
  b, label { font-weight: 600 }
  button, input, a { min-height: 52px; padding: 12px 16px; border-radius: 16px;
    border: 1px solid light-dark(#d5d5dc, #33333b); background: light-dark(#fff, #141418) }
  button { cursor: pointer }
  button:hover { border-color: #3ecf8e }
  .account { display: flex; gap: 12px; align-items: center; text-align: left }
  .account i { flex: none; width: 42px; line-height: 42px; border-radius: 50%; text-align: center;
    font-weight: 700; background: #004838; color: #c5e966 }
  .main { background: #004838; color: #fff; font-weight: 600; text-align: center;
    text-decoration: none }`

/** The frame of a stand-in's page. `body` is HTML. */
export function standInPage(title: string, body: string): string {
  return `<!doctype html><html lang="en"><meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <link rel="icon" href="data:,"><title>${title}</title><style>${STYLE}</style>
    <main><h1>${title}</h1>${body}</main></html>`
}
