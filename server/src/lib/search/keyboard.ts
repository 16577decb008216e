// The same keys, in the US and Thai Kedmanee layouts.
const LATIN = "1234567890-=qwertyuiop[]\\asdfghjkl;'zxcvbnm,./^&EROPTYUIASDFGHJKL:CVBN<>?{"
const THAI = 'ๅ/-ภถุึคตจขชๆไำพะัีรนยบลฃฟหกดเ้่าสวงผปแอิืทมใฝู฿ฎฑฯญธํ๊ณฤฆฏโฌ็๋ษศซฉฮฺ์ฒฬฦฐ'

/** What the same key presses would have typed in the other layout. */
export function onOtherLayout(typed: string): string {
  const [from, to] = /[ก-๙]/.test(typed) ? [THAI, LATIN] : [LATIN, THAI]
  return [...typed.replace(/[‘’]/g, "'")].map((key) => to[from.indexOf(key)] ?? key).join('')
}
