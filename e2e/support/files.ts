import type { Page } from '@playwright/test'
import sharp from 'sharp'
import { button } from './shopping'

export async function photo(name: string) {
  const buffer = await sharp({
    create: { width: 400, height: 300, channels: 3, background: 'tan' },
  })
    .jpeg()
    .toBuffer()
  return { name, mimeType: 'image/jpeg', buffer }
}

export async function pickFiles(page: Page, label: string, files) {
  const chooser = page.waitForEvent('filechooser')
  await button(page, label).click()
  await (await chooser).setFiles(files)
}
