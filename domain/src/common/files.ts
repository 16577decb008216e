import { z } from 'zod'

/** A public picture, cached for good. `url` is a path on the server; `thumbhash` is base64. */
export const Picture = z.object({ url: z.string(), thumbhash: z.string().nullable() })
export type Picture = z.infer<typeof Picture>

/** An upload. The link to a private one is signed and short-lived. */
export const StoredFile = z.object({
  id: z.uuid(),
  url: z.string(),
  name: z.string(),
  contentType: z.string(),
  thumbhash: z.string().nullable(),
})
export type StoredFile = z.infer<typeof StoredFile>

/** The widths in pixels that the server derives, asked for with `w`. */
export const PICTURE_WIDTHS = [160, 320, 480, 720] as const

/** The link to the smallest size that fills `pixels`, or to the whole picture. */
export function pictureAt(url: string, pixels: number): string {
  const width = PICTURE_WIDTHS.find((offered) => offered >= pixels)
  return width ? `${url}${url.includes('?') ? '&' : '?'}w=${width}` : url
}
